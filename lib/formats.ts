import moment from "moment";

import { addDays, clockOfMinute, daysBetween, startOfPeriod, utcMidnight, type Day, type Period } from "@/core/dates";
import { moneyFor, type Money } from "@/core/money";
import type { Span } from "@/core/spans";
import { dayAt, minuteAt } from "@/core/zones";
import { deviceLocale } from "./device/locale";

const DAY_PATTERNS = {
  weekday: "ddd",
  dayAndMonth: "D MMM",
  short: "ddd D MMM",
  long: "dddd D MMMM",
  withYear: "ddd D MMM YYYY",
  full: "dddd D MMMM YYYY",
  month: "MMMM YYYY",
} as const;

/** Every job of a day asks for the same text, and moment is slow to make it. */
const dayTexts = new Map<string, string>();

export function formatDay(day: Day, style: keyof typeof DAY_PATTERNS = "short"): string {
  const text = dayTexts.get(day + style) ?? moment.utc(utcMidnight(day)).format(DAY_PATTERNS[style]);
  dayTexts.set(day + style, text);
  return text;
}

/** "Today", "Tomorrow", "Thu 7 Jan", and with the year where that is not this one. */
export function formatDayFrom(today: Day, day: Day): string {
  if (day === today) return "Today";
  if (day === addDays(today, 1)) return "Tomorrow";
  if (day === addDays(today, -1)) return "Yesterday";
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? "short" : "withYear");
}

/** The same, but never without its date: "Today, Wed 6 Jan". */
export function formatDayInFull(today: Day, day: Day): string {
  const name = formatDayFrom(today, day);
  return Math.abs(daysBetween(today, day)) <= 1 ? `${name}, ${formatDay(day)}` : name;
}

/** The period that holds `day`: "Thu 7 Jan 2027", "4 – 10 Jan 2027", "January 2027", "2027". */
export function formatPeriod(day: Day, period: Period): string {
  if (period === "day") return formatDay(day, "withYear");
  if (period === "month") return formatDay(day, "month");
  if (period === "year") return day.slice(0, 4);
  const monday = startOfPeriod(day, "week");
  const sunday = addDays(monday, 6);
  const from = monday.slice(0, 7) === sunday.slice(0, 7) ? Number(monday.slice(8)) : formatDay(monday, "dayAndMonth");
  return `${from} – ${formatDay(sunday, "dayAndMonth")} ${sunday.slice(0, 4)}`;
}

/** Minutes after 00:00 in the device's habit: "14:30" or "2:30 PM". */
export function formatClock(minute: number): string {
  if (deviceLocale().uses24Hours) return clockOfMinute(minute);
  const hour = Math.floor(minute / 60) % 24;
  return `${hour % 12 || 12}${clockOfMinute(minute).slice(2)} ${hour < 12 ? "AM" : "PM"}`;
}

/** How one business's times and amounts read on this device. */
export interface Formats {
  money: Money;
  time(instant: number): string;
  /** "Thu 7 Jan, 09:00" */
  dayAndTime(instant: number): string;
  /** The time of a span's end, with its day where that is not the day of the start. */
  end(span: Span): string;
  /** "09:00 – 10:15" */
  times(span: Span): string;
}

export function formatsFor(timeZone: string, currency: string): Formats {
  const time = (instant: number) => formatClock(minuteAt(instant, timeZone));
  const dayAndTime = (instant: number) => `${formatDay(dayAt(instant, timeZone))}, ${time(instant)}`;
  const end = (span: Span) =>
    dayAt(span.end - 1, timeZone) === dayAt(span.start, timeZone) ? time(span.end) : dayAndTime(span.end);
  return {
    money: moneyFor(currency, deviceLocale().tag),
    time,
    dayAndTime,
    end,
    times: (span) => `${time(span.start)} – ${end(span)}`,
  };
}
