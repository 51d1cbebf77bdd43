import { addDays, daysBetween, type Day } from "./dates";
import { openSpan } from "./hours";
import { fullSpans } from "./load";
import { suggestSlots, type DaySlots, type SlotQuery } from "./slots";
import { minutesOf, spansOutside, type Span } from "./spans";
import { dayAt } from "./zones";

export const LOOK_AHEAD_DAYS = 60;

/** A job and a workshop, with the days left open. */
export type FitQuery = Omit<SlotQuery, "from" | "days">;

/** The days that have a slot, looking ahead from `from`, or from today if that is later. */
export function nextDaysThatFit(query: FitQuery, from?: Day): DaySlots[] {
  const today = dayAt(query.now, query.business.timeZone);
  const days = suggestSlots({ ...query, from: from && from > today ? from : today, days: LOOK_AHEAD_DAYS + 1 });
  return days.filter(({ starts }) => starts.length > 0);
}

/** The slots closest to a wanted start, one on either side. */
export function nearestFits(query: FitQuery, wanted: number): { earlier?: number; later?: number } {
  const { timeZone } = query.business;
  const day = dayAt(wanted, timeZone);
  const daysBack = Math.max(0, Math.min(LOOK_AHEAD_DAYS, daysBetween(dayAt(query.now, timeZone), day)));
  const before = suggestSlots({ ...query, from: addDays(day, -daysBack), days: daysBack + 1 });
  const startsOf = (days: DaySlots[]) => days.flatMap(({ starts }) => starts);
  return {
    earlier: startsOf(before)
      .filter((start) => start < wanted)
      .at(-1),
    later: startsOf(nextDaysThatFit(query, day)).find((start) => start > wanted),
  };
}

export type NoSlot =
  { reason: "closed" | "over" | "too_long" | "time_off" } | { reason: "full"; longestGap: Span | undefined };

/** Why a day has no slot: the first obstacle that would be enough by itself. */
export function whyNoSlot(query: FitQuery, day: Day): NoSlot {
  const { business, busy, durationMin, now } = query;
  const open = openSpan(business, day);
  if (!open) return { reason: "closed" };
  if (open.end <= now) return { reason: "over" };
  if (minutesOf(open) < durationMin) return { reason: "too_long" };

  const fitsBeside = (some: FitQuery["busy"]) =>
    suggestSlots({ ...query, busy: some, from: day, days: 1 }).some(({ starts }) => starts.length > 0);
  if (!fitsBeside([])) return { reason: "over" };
  if (!fitsBeside(busy.filter(({ allBays }) => allBays))) return { reason: "time_off" };

  const gaps = spansOutside({ start: Math.max(open.start, now), end: open.end }, fullSpans(busy, business.capacity));
  return { reason: "full", longestGap: gaps.sort((a, b) => minutesOf(b) - minutesOf(a))[0] };
}
