import moment from "moment-timezone";

import { addDays, DAY, MINUTE, utcDay, utcMidnight, type Day } from "./dates";
import type { Span } from "./spans";

export const zoneNames = (): string[] => moment.tz.names();

/** The zone database's spelling of a name typed in any case. */
export const knownZoneName = (name: string): string | undefined =>
  zoneNames().find((known) => known.toLowerCase() === name.toLowerCase());

/** moment tidies the name on every call, which costs more than the arithmetic that follows. */
const zonesByName = new Map<string, moment.MomentZone>();

function zoneNamed(name: string) {
  const zone = zonesByName.get(name) ?? moment.tz.zone(name);
  if (!zone) throw new RangeError(`Unknown time zone: ${name}`);
  zonesByName.set(name, zone);
  return zone;
}

/** The instant moved so that its UTC fields read what the zone's clocks show. */
const wallTime = (instant: number, timeZone: string) => instant - zoneNamed(timeZone).utcOffset(instant) * MINUTE;

export const dayAt = (instant: number, timeZone: string): Day => utcDay(wallTime(instant, timeZone));

/** What the zone's clocks show, in minutes after 00:00. */
export const minuteAt = (instant: number, timeZone: string): number =>
  Math.floor((wallTime(instant, timeZone) % DAY) / MINUTE);

/**
 * When the zone's clocks show `minute` on `day`; 1440 is the day's end.
 * A repeated time means its first occurrence, and a skipped one moves forward by the gap.
 */
export function instantAt(day: Day, minute: number, timeZone: string): number {
  const wall = utcMidnight(day) + minute * MINUTE;
  return wall + zoneNamed(timeZone).parse(wall) * MINUTE;
}

/** Whether daylight saving jumps over this time, so that no clock ever shows it. */
export const isSkippedTime = (day: Day, minute: number, timeZone: string): boolean =>
  wallTime(instantAt(day, minute, timeZone), timeZone) !== utcMidnight(day) + minute * MINUTE;

export const spanOfDays = (from: Day, count: number, timeZone: string): Span => ({
  start: instantAt(from, 0, timeZone),
  end: instantAt(addDays(from, count), 0, timeZone),
});

/** The first moment in `span` at which the zone's clocks are set, and by how many minutes forward. */
export function clockChangeIn(span: Span, timeZone: string): { at: number; minutes: number } | null {
  const zone = zoneNamed(timeZone);
  const at = zone.untils.find((until) => until >= span.start) ?? Infinity;
  return at < span.end ? { at, minutes: zone.utcOffset(at - 1) - zone.utcOffset(at) } : null;
}

/** The same time of day on `day`, or the very same instant if it is on that day already. */
export function movedToDay(instant: number, day: Day, timeZone: string): number {
  if (dayAt(instant, timeZone) === day) return instant;
  const moved = instantAt(day, minuteAt(instant, timeZone), timeZone);
  // Where clocks skip the day's last hour, a time in it would slide into the next day.
  return Math.min(moved, spanOfDays(day, 1, timeZone).end - MINUTE);
}
