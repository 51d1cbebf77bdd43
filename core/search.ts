import { withAsciiDigits } from "./text";

/** Letters that Unicode does not split into a base letter and an accent. */
const FOLDED_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ŧ: "t",
  ŋ: "n",
  ı: "i",
  ə: "e",
  ς: "σ",
  ʻ: "",
  ʼ: "",
};

/** Text without what a search ignores: case, accents, spaces and punctuation. */
export function fold(text: string): string {
  // Most names and every phone number are ASCII, which spares thousands of clients the Unicode work.
  if (/^[ -~]*$/.test(text)) return text.toLowerCase().replace(/[^a-z0-9]/g, "");
  return withAsciiDigits(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "")
    .replace(/[^a-z0-9]/g, (letter) => FOLDED_LETTERS[letter] ?? letter);
}

/**
 * What a record is found by: it matches a search when its key contains `fold(search)`.
 * A folded search has no spaces, so it never matches across two fields.
 */
export const searchKey = (...fields: (string | null | undefined)[]): string =>
  fields.map((field) => fold(field ?? "")).join(" ");

/** A test of search keys. An empty search matches all. */
export function matcherFor(search: string): (key: string) => boolean {
  const folded = fold(search);
  return (key) => key.includes(folded);
}
