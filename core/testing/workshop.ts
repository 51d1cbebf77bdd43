import { clockOfMinute, minuteOfClock } from "../dates";
import { instantAt, minuteAt } from "../zones";

export const BERLIN = "Europe/Berlin";
export const MONDAY = "2030-07-01";

export const at = (clock, day = MONDAY, timeZone = BERLIN) => instantAt(day, minuteOfClock(clock), timeZone);

export const clockAt = (instant, timeZone = BERLIN) => clockOfMinute(minuteAt(instant, timeZone));

export const between = (from, until, fields = {}) => ({ start: at(from), end: at(until), ...fields });

export const workshop = ({ open = "09:00", close = "12:00", closedOn = [], ...fields } = {}) => ({
  timeZone: BERLIN,
  slotStepMin: 15,
  capacity: 1,
  workingHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    isOpen: !closedOn.includes(weekday),
    start: open,
    end: close,
  })),
  ...fields,
});
