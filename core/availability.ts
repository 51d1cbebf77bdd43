import { addDays, daysBetween, type Day } from "./dates";
import { openSpan } from "./hours";
import { fullSpans } from "./load";
import { slotSweep, suggestSlots, type DaySlots, type FitQuery } from "./slots";
import { minutesOf, spansOutside, type Span } from "./spans";
import { dayAt } from "./zones";

export const LOOK_AHEAD_DAYS = 60;

/** The first `count` days that have a slot, looking ahead from `from`, or from today if that is later. */
export function nextDaysThatFit(query: FitQuery, count: number, from?: Day): DaySlots[] {
  const today = dayAt(query.now, query.business.timeZone);
  const first = from && from > today ? from : today;
  const slotsOn = slotSweep(query);
  const days: DaySlots[] = [];
  for (let ahead = 0; ahead <= LOOK_AHEAD_DAYS && days.length < count; ahead++) {
    const slots = slotsOn(addDays(first, ahead));
    if (slots.starts.length > 0) days.push(slots);
  }
  return days;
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
    later: startsOf(nextDaysThatFit(query, 2, day)).find((start) => start > wanted),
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
