import { z } from "zod";

import { isDay, MINUTE } from "../dates";
import { DURATION_RULE } from "../durations";
import { LIMITS } from "../limits";

/** NUL cuts text short in SQLite's functions, and half a surrogate pair has no UTF-8 form. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

const YEAR_RULE = `Use a year from ${LIMITS.firstYear} to ${LIMITS.lastYear}.`;
const isAllowedYear = (date: string) => {
  const year = Number(date.slice(0, 4));
  return year >= LIMITS.firstYear && year <= LIMITS.lastYear;
};

export const text = (max: number = LIMITS.text, missing = "Enter some text.") =>
  z
    .string(missing)
    .trim()
    .refine((value) => value.length <= max || [...value].length <= max, `Use at most ${max} characters.`)
    .refine((value) => !UNSTORABLE.test(value), "This holds a character that can't be stored.");

export const requiredText = (missing: string, max?: number) => text(max, missing).min(1, missing);

/** Blank means absent. */
export const optionalText = (max?: number) =>
  text(max)
    .transform((value) => value || null)
    .nullish();

export const wholeNumber = (min: number, max: number, rule = `Use a whole number from ${min} to ${max}.`) =>
  z.number(rule).int(rule).min(min, rule).max(max, rule);

const EMAIL_RULE = "Enter an email address, such as name@example.com.";

/** One plain address: nothing that a mail header could read as a second address or a display name. */
export const isEmail = (value: string): boolean =>
  value.length <= LIMITS.text &&
  /^[^\s\p{C}@,;:<>()[\]\\"]+@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u.test(value);

export const email = text(LIMITS.text, EMAIL_RULE).refine(isEmail, EMAIL_RULE);

export const optionalEmail = optionalText().refine((value) => !value || isEmail(value), EMAIL_RULE);

export const id = (missing = "Use a UUID.") => z.guid(missing).toLowerCase();

export const flag = z.boolean("Use true or false.");

export const note = optionalText(LIMITS.note);

export const amount = (min = 0) =>
  z
    .number("Enter an amount.")
    .max(LIMITS.amountMinor, "That amount is too large.")
    .int("Use whole minor units.")
    .min(min, min === 0 ? "An amount can't be negative." : "Enter an amount above zero.");

export const duration = wholeNumber(LIMITS.minDurationMin, LIMITS.maxDurationMin, DURATION_RULE);

const INSTANT_RULE = "Use an ISO 8601 time with an offset, such as 2030-07-01T09:00:00Z.";

/** Instants are compared as text, in which the year 10000 would come first. */
const LAST_INSTANT = Date.UTC(9999, 11, 31);

export const instantOfAnyYear = z
  .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })], INSTANT_RULE)
  .transform((value) => new Date(Math.min(Date.parse(value), LAST_INSTANT)).toISOString());

export const instant = instantOfAnyYear.refine(isAllowedYear, YEAR_RULE);

export const wholeMinuteInstant = instant.refine((value) => Date.parse(value) % MINUTE === 0, "Use a whole minute.");

const DAY_RULE = "Use a date, such as 2030-07-01.";

export const day = z.string(DAY_RULE).refine(isDay, DAY_RULE).refine(isAllowedYear, YEAR_RULE);

/** The length is checked before the entries, so that a huge list is refused quickly. */
export const lineList = <Entry extends z.ZodType>(entry: Entry) =>
  z
    .array(z.any(), "Pick at least one service.")
    .min(1, "Pick at least one service.")
    .max(LIMITS.lines, `Pick at most ${LIMITS.lines} services.`)
    .pipe(z.array(entry));
