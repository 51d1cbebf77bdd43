import moment from "moment";

/** A day on the wall calendar, `YYYY-MM-DD`. It belongs to no zone, so its arithmetic is done in UTC. */
export type Day = string;

export type Period = "day" | "week" | "month" | "year";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Weekday numbers in the order that they are shown. */
export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

const twoDigits = (value: number) => String(value).padStart(2, "0");

export const utcMidnight = (day: Day): number => Date.parse(day);

export function utcDay(instant: number): Day {
  const date = new Date(instant);
  return `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
}

export const isDay = (text: string): boolean => /^\d{4}-\d\d-\d\d$/.test(text) && utcDay(utcMidnight(text)) === text;

export const addDays = (day: Day, count: number): Day => utcDay(utcMidnight(day) + count * DAY);

export const daysBetween = (from: Day, to: Day): number => (utcMidnight(to) - utcMidnight(from)) / DAY;

export const consecutiveDays = (from: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => addDays(from, index));

export const weekdayOf = (day: Day): number => new Date(utcMidnight(day)).getUTCDay();

export const weekdayName = (weekday: number): string => moment.weekdays(weekday);

export function startOfPeriod(day: Day, period: Period): Day {
  const unit = period === "week" ? "isoWeek" : period;
  return utcDay(moment.utc(utcMidnight(day)).startOf(unit).valueOf());
}

export const addPeriods = (day: Day, count: number, period: Period): Day =>
  utcDay(moment.utc(utcMidnight(day)).add(count, period).valueOf());

/** The whole weeks, Monday first, that cover the month of `day`. */
export function weeksOfMonth(day: Day): Day[][] {
  const first = startOfPeriod(day, "month");
  const monday = startOfPeriod(first, "week");
  const weeks = Math.ceil(daysBetween(monday, addPeriods(first, 1, "month")) / 7);
  return Array.from({ length: weeks }, (_, week) => consecutiveDays(addDays(monday, week * 7), 7));
}

/** "08:15" → 495 */
export const minuteOfClock = (clock: string): number => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));

/** 495 → "08:15" */
export const clockOfMinute = (minute: number): string =>
  `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;
