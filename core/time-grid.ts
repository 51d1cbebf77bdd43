import { addDays, daysBetween, MINUTE, minuteOfClock, weekdayOf, type Day } from "./dates";
import type { Business } from "./records";
import { intersection, minutesOf, type Span } from "./spans";
import { clockChangeIn, dayAt, instantAt, minuteAt, spanOfDays } from "./zones";

/**
 * Position and time on the calendar's grid. The grid is the face of the business's clock: every day has
 * 24 hour lines, so that a week's days line up even when one of them lasts 23 or 25 hours.
 */

export const DAY_MINUTES = 1440;

/** A stretch of one day's column, in minutes after 00:00 on the clock. */
export type Extent = Span;

type Grid = Pick<Business, "timeZone" | "slotStepMin" | "workingHours">;

/** Where `span` is drawn on a day that it touches. */
export function extentOn(day: Span, span: Span, timeZone: string): Extent {
  const part = intersection(day, span);
  const start = minuteAt(part.start, timeZone);
  const end = part.end === day.end ? DAY_MINUTES : minuteAt(part.end - MINUTE, timeZone) + 1;
  // When the clocks go back, a job can end earlier on the clock than it began.
  return { start, end: end > start ? end : Math.min(start + minutesOf(part), DAY_MINUTES) };
}

/** The stretch of a day's column that the clocks skip, or show twice. */
export function clockChangeOn(day: Day, timeZone: string): (Extent & { isSkipped: boolean }) | null {
  const { start, end } = spanOfDays(day, 1, timeZone);
  const change = clockChangeIn({ start, end: end + 1 }, timeZone);
  if (!change) return null;
  const isSkipped = change.minutes > 0;
  const setTo = positionOf(change.at, day, timeZone);
  const from = isSkipped ? setTo - change.minutes : setTo;
  // A change at midnight is found from the days on both sides of it.
  return from >= 0 && from < DAY_MINUTES ? { start: from, end: from + Math.abs(change.minutes), isSkipped } : null;
}

/** In minutes down the column of `day`: negative on the days before it, 1440 and more on those after. */
export const positionOf = (instant: number, day: Day, timeZone: string): number =>
  daysBetween(day, dayAt(instant, timeZone)) * DAY_MINUTES + minuteAt(instant, timeZone);

/**
 * The last start on the step at or above a position. Steps count from the day's opening, as suggested slots do.
 * Inside an hour that the clocks skip, it is the first start after that hour.
 */
export function startAt({ timeZone, slotStepMin: step, workingHours }: Grid, column: Day, position: number): number {
  const daysOver = Math.floor(position / DAY_MINUTES);
  const day = addDays(column, daysOver);
  const weekday = weekdayOf(day);
  const opening = workingHours.find((hours) => hours.weekday === weekday && hours.isOpen)?.start ?? "00:00";
  const firstStep = minuteOfClock(opening) % step;
  const steps = Math.max(0, Math.floor((position - daysOver * DAY_MINUTES - firstStep) / step));
  let minute = firstStep + steps * step;

  const change = clockChangeOn(day, timeZone);
  while (change?.isSkipped && change.start <= minute && minute < change.end) minute += step;
  return instantAt(day, minute, timeZone);
}

/** Where a job starts that was taken hold of in the column `from`, and is now `minutes` lower in the column `to`. */
export function draggedStart(grid: Grid, start: number, drag: { from: Day; to: Day; minutes: number }): number {
  const halfStep = grid.slotStepMin / 2;
  // A job that starts off the step keeps its time until it is really moved.
  if (drag.from === drag.to && Math.abs(drag.minutes) < halfStep) return start;
  const before = positionOf(start, drag.from, grid.timeZone);
  const after = Math.min(before + drag.minutes + halfStep, DAY_MINUTES - 1);
  // Only a job that came in from an earlier day may start above the column.
  return startAt(grid, drag.to, before < 0 ? after : Math.max(after, 0));
}

/** When the first of these days opens, or if all are closed, the earliest day of any week. */
export function openingMinute({ workingHours }: Pick<Business, "workingHours">, days: readonly Day[]): number {
  const weekdays = days.map(weekdayOf);
  const open = workingHours.filter(({ isOpen }) => isOpen);
  const shown = open.filter(({ weekday }) => weekdays.includes(weekday));
  const candidates = [shown, open].find(({ length }) => length > 0) ?? workingHours;
  return Math.min(...candidates.map(({ start }) => minuteOfClock(start)));
}
