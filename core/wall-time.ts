import { clockOfMinute, daysBetween, minuteOfClock, type Day } from "./dates";
import { day as daySchema } from "./schemas/fields";
import type { Span } from "./spans";
import type { Reading } from "./text";
import { dayAt, instantAt, isSkippedTime, minuteAt, spanOfDays } from "./zones";

/** A date and a time as the pickers hold them. */
export interface WallTime {
  day: Day;
  /** `HH:mm` */
  clock: string;
}

export const wallTimeAt = (instant: number, timeZone: string): WallTime => ({
  day: dayAt(instant, timeZone),
  clock: clockOfMinute(minuteAt(instant, timeZone)),
});

/** The instant of a picked date and time. One that daylight saving repeats means its first occurrence. */
export function readWallTime({ day, clock }: WallTime, timeZone: string): Reading<number> {
  const [issue] = daySchema.safeParse(day).error?.issues ?? [];
  if (issue) return { error: issue.message };
  if (!/^\d\d:\d\d$/.test(clock)) return { error: "Enter a time." };

  const minute = minuteOfClock(clock);
  if (isSkippedTime(day, minute, timeZone)) {
    return { error: "That time does not exist on this day: the clocks go forward past it." };
  }
  return { value: instantAt(day, minute, timeZone) };
}

/** The first and last day of a span that runs from midnight to midnight, else null. */
export function wholeDaysOf(span: Span, timeZone: string): { first: Day; last: Day } | null {
  const [first, last] = [dayAt(span.start, timeZone), dayAt(span.end - 1, timeZone)];
  const whole = spanOfDays(first, daysBetween(first, last) + 1, timeZone);
  return whole.start === span.start && whole.end === span.end ? { first, last } : null;
}
