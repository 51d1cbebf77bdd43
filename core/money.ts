import { code as isoCurrency } from "currency-codes";

import { LIMITS } from "./limits";
import { counted, withAsciiDigits, type Reading } from "./text";

/** From ISO 4217, because `Intl` differs for HUF, IDR and others. Undefined for an unknown code. */
export const currencyDecimals = (currency: string): number | undefined => isoCurrency(currency)?.digits;

export interface Money {
  decimals: number;
  /** How the locale writes the currency: "€", "zł", "CHF". */
  symbol: string;
  /** "€1,234.50" */
  format(minor: number): string;
  /** What a field shows for editing, which `read` takes back: "1234.50". */
  editable(minor: number): string;
  read(typed: string): Reading<number>;
}

/** Writes and reads amounts of one currency in the habit of one locale. */
export function moneyFor(currency: string, locale: string): Money {
  const decimals = currencyDecimals(currency);
  if (decimals === undefined) throw new RangeError(`Unknown currency: ${currency}`);

  const formatter = new Intl.NumberFormat(locale, {
    style: "currency",
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  // Hermes has no `formatToParts` on iOS, so the marks are read off a sample.
  const sample = withAsciiDigits(new Intl.NumberFormat(locale).format(1234567.5));
  const groupMark = sample.at(-6) ?? "";
  const decimalMark = sample.at(-2) === "," ? "," : ".";
  const symbol = withAsciiDigits(formatter.format(0))
    .replace(/0([.,]0+)?|[\u200e\u200f]/g, "")
    .trim();

  return {
    decimals,
    symbol,
    format: (minor) => formatter.format(decimalText(minor, decimals)),
    editable: (minor) => decimalText(minor, decimals).replace(".", decimalMark),
    read: (typed) => readAmount(withoutCurrency(typed, [currency, symbol]), decimals, groupMark),
  };
}

function decimalText(minor: number, decimals: number): `${number}` {
  const digits = String(Math.abs(minor)).padStart(decimals + 1, "0");
  const unsigned = decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
  return `${minor < 0 ? "-" : ""}${unsigned}` as `${number}`;
}

function withoutCurrency(typed: string, names: string[]): string {
  let text = withAsciiDigits(typed)
    .replace(/[\u200e\u200f]/g, "")
    .trim()
    .toUpperCase();
  for (const name of names.map((known) => known.toUpperCase())) {
    if (text.startsWith(name)) text = text.slice(name.length);
    else if (text.endsWith(name)) text = text.slice(0, text.length - name.length);
  }
  return text
    .replace(/^[$€£¥₹]|[$€£¥₹]$/, "")
    .trim()
    .replace(/[.,][-–]$/, ""); // "40,-" is a whole amount in much of Europe.
}

/** Groups of three with one kind of mark; India groups in twos before the last three. */
const GROUPED = /^[1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\1)*\d{3}$/;

function readAmount(text: string, decimals: number, groupMark: string): Reading<number> {
  if (text === "") return { error: "Enter an amount." };
  if (/^[-−–]/.test(text)) return { error: "An amount can't be negative." };

  // A lone point or comma before three digits is ambiguous, and only the locale can settle it.
  const loneMark = /^\d+([.,])\d+$/.exec(text)?.[1];
  const isWhole = GROUPED.test(text) && (loneMark === undefined || loneMark === groupMark);
  const [, whole = text, mark = "", fraction = ""] = (isWhole ? null : /^(.*)([.,])(\d*)$/.exec(text)) ?? [];

  const isNumber = /^\d*$/.test(whole) || (GROUPED.test(whole) && !(mark && whole.includes(mark)));
  if (!isNumber || whole + fraction === "") return { error: "Enter a number, such as 40 or 1200." };

  // Spare zeros are harmless, unless there are three digits and they might have meant thousands.
  const significant = fraction.length === 3 ? fraction : fraction.replace(/0+$/, "");
  if (significant.length > decimals) {
    return { error: `Too many decimals: this currency has ${decimals === 0 ? "none" : counted(decimals, "decimal")}.` };
  }

  const value = Number(whole.replace(/\D/g, "") + significant.padEnd(decimals, "0"));
  return value > LIMITS.amountMinor ? { error: "That amount is too large." } : { value };
}
