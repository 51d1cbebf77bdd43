import { minuteOfClock, weekdayOf, type Day } from "./dates";
import type { Business } from "./records";
import { contains, type Span } from "./spans";
import { dayAt, instantAt } from "./zones";

type Opening = Pick<Business, "timeZone" | "workingHours">;

/** From opening to closing, or null on a closed day. */
export function openSpan({ timeZone, workingHours }: Opening, day: Day): Span | null {
  const weekday = weekdayOf(day);
  const hours = workingHours.find((candidate) => candidate.weekday === weekday);
  if (!hours?.isOpen) return null;
  return {
    start: instantAt(day, minuteOfClock(hours.start), timeZone),
    end: instantAt(day, minuteOfClock(hours.end), timeZone),
  };
}

export type TimeNotice = "past" | "closed_day" | "outside_hours";

/** What is unusual about a time. Unlike a clash, none of it stops a booking. */
export function timeNotices(business: Opening, job: Span, now: number): TimeNotice[] {
  const notices: TimeNotice[] = job.start < now ? ["past"] : [];
  const open = openSpan(business, dayAt(job.start, business.timeZone));
  if (!open) notices.push("closed_day");
  else if (!contains(open, job)) notices.push("outside_hours");
  return notices;
}
