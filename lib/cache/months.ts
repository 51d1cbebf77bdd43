import { recentAppointmentsFrom } from "@/core/changes";
import { addPeriods, utcDay, utcMidnight } from "@/core/dates";
import { overlaps, spanOfJob, type Span } from "@/core/spans";
import type { Cache, Month } from "./store";

const OLDER_MONTHS_KEPT = 12;

const monthAt = (instant: number): Month => utcDay(instant).slice(0, 7);

export const spanOfMonth = (month: Month): Span => ({
  start: utcMidnight(`${month}-01`),
  end: utcMidnight(addPeriods(`${month}-01`, 1, "month")),
});

/** The months that must be fetched before the cache knows every appointment in `span`. */
export function missingMonths(cache: Pick<Cache, "appointmentsFrom" | "olderMonths">, span: Span): Month[] {
  const months: Month[] = [];
  for (let at = span.start; at < Math.min(span.end, cache.appointmentsFrom); at = spanOfMonth(monthAt(at)).end) {
    months.push(monthAt(at));
  }
  return months.filter((month) => !cache.olderMonths.includes(month));
}

/** Lets go of the history that nobody has looked at lately, which keeps start-up flat over the years. */
export function withoutOldHistory(cache: Cache, now: number): Cache {
  const appointmentsFrom = Math.max(cache.appointmentsFrom, recentAppointmentsFrom(now));
  const olderMonths = cache.olderMonths.slice(-OLDER_MONTHS_KEPT);
  const held = [{ start: appointmentsFrom, end: Infinity }, ...olderMonths.map(spanOfMonth)];
  const kept = [...cache.appointments].filter(([, job]) => held.some((span) => overlaps(span, spanOfJob(job))));
  return { ...cache, appointmentsFrom, olderMonths, appointments: new Map(kept) };
}
