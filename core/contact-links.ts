import { withAsciiDigits } from "./text";

/** Dials the first number in the text and nothing else: no extension, and no `*` or `#` code. */
export function callLink(phone: string): string | undefined {
  const number = /(\+[\s(]*)?\d[\d\s()./\p{Pd}\p{Cf}]*/u.exec(withAsciiDigits(phone))?.[0];
  // In "+44 (0)20 …" the zero is for callers at home.
  return number && `tel:${number.replace(/^(\+[^(]*)\(0\)/, "$1").replace(/[^+\d]/g, "")}`;
}

/** An address may hold `?`, `&` and `%`, which a mail app would otherwise read as further fields. */
export const writeLink = (email: string): string => `mailto:${email.split("@").map(encodeURIComponent).join("@")}`;
