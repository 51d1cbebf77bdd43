import { z } from "zod";

import { LIMITS, SLOT_STEPS } from "../limits";
import { currencyDecimals } from "../money";
import { knownZoneName } from "../zones";
import { flag, requiredText, wholeMinuteInstant, wholeNumber } from "./fields";

const CLOCK_RULE = "Use a time, such as 08:30.";
const CURRENCY_RULE = "Choose an ISO 4217 currency, such as EUR.";
const ZONE_RULE = "Choose a time zone, such as Europe/Berlin.";
const WEEK_RULE = "Give each of the 7 weekdays once.";
const STEP_RULE = `Use one of ${SLOT_STEPS.join(", ")}.`;

const workingHoursSchema = z
  .object({
    weekday: wholeNumber(0, 6),
    isOpen: flag,
    start: z.string(CLOCK_RULE).regex(/^([01]\d|2[0-3]):[0-5]\d$/, CLOCK_RULE),
    end: z.string(CLOCK_RULE).regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, CLOCK_RULE),
  })
  // A closed day's times are hidden, so they must not be able to block a save.
  .refine(({ isOpen, start, end }) => !isOpen || end > start, {
    path: ["end"],
    error: "Closing must be after opening.",
  });

export const businessSchema = z.object({
  name: requiredText("Enter the business's name."),
  currency: z
    .string(CURRENCY_RULE)
    .trim()
    .toUpperCase()
    .refine((code) => currencyDecimals(code) !== undefined, CURRENCY_RULE),
  timeZone: z
    .string(ZONE_RULE)
    .trim()
    .transform((name) => knownZoneName(name))
    .pipe(z.string(ZONE_RULE)),
  slotStepMin: z.number(STEP_RULE).refine((step): boolean => SLOT_STEPS.some((known) => known === step), STEP_RULE),
  capacity: wholeNumber(1, LIMITS.maxBays),
  clientReminderHours: wholeNumber(1, 72),
  ownReminderMin: wholeNumber(5, 240),
  senderName: requiredText("Enter the name that emails come from."),
  workingHours: z
    .array(z.unknown(), WEEK_RULE)
    .length(7, WEEK_RULE)
    .pipe(z.array(workingHoursSchema))
    .refine((week) => new Set(week.map(({ weekday }) => weekday)).size === 7, WEEK_RULE),
});

export const timeOffFields = z.object({
  start: wholeMinuteInstant,
  end: wholeMinuteInstant,
  label: requiredText("Say what the time off is for."),
});

export const timeOffSchema = timeOffFields.refine(({ start, end }) => end > start, {
  path: ["end"],
  error: "The end must be after the start.",
});

export type BusinessInput = z.output<typeof businessSchema>;
export type TimeOffInput = z.output<typeof timeOffSchema>;
