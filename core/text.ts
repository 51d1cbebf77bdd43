/** Full-width, Arabic and Persian digits, and the Arabic decimal and thousands marks, as ASCII. */
export const withAsciiDigits = (text: string): string =>
  text
    .normalize("NFKC")
    // Both ranges start at a multiple of 16.
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, ".")
    .replace(/\u066c/g, ",");

/** "1 job", "2 jobs" */
export const counted = (count: number, noun: string, plural = `${noun}s`): string =>
  `${count} ${count === 1 ? noun : plural}`;

/** What a person typed, as a value or as the reason why it is none. */
export type Reading<Value> = { value: Value; error?: undefined } | { value?: undefined; error: string };
