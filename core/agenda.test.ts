import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { agendasOf, splitByDay } from "./agenda";
import { addDays, consecutiveDays, MINUTE } from "./dates";
import { minutesOf, spanFrom } from "./spans";
import { dayNearClockChange } from "./testing/clock-changes";
import { at, BERLIN, MONDAY, workshop } from "./testing/workshop";
import { clockChangeOn } from "./time-grid";
import { dayAt, instantAt, minuteAt } from "./zones";

const itself = (span) => span;

describe("splitting by day", () => {
  const extents = (span) =>
    splitByDay([span], itself, consecutiveDays(MONDAY, 3), BERLIN).map((pieces) =>
      pieces.map(({ start, end }) => [start, end]),
    );

  test("a job over midnight is on each day that it touches", () => {
    expect(extents(spanFrom(at("22:00"), 27 * 60))).toEqual([[[1320, 1440]], [[0, 1440]], [[0, 60]]]);
  });

  test("a job that ends at midnight is not on the next day", () => {
    expect(extents(spanFrom(at("22:00"), 120))).toEqual([[[1320, 1440]], [], []]);
  });

  test("agrees with a walk through the job's minutes", () => {
    const offset = fc.integer({ min: -1440, max: 1439 });
    const duration = fc.oneof(fc.integer({ min: 5, max: 120 }), fc.integer({ min: 5, max: 3000 }));
    fc.assert(
      fc.property(dayNearClockChange, offset, duration, ({ timeZone, day }, minutes, durationMin) => {
        const job = spanFrom(instantAt(day, 0, timeZone) + minutes * MINUTE, durationMin);
        const instants = Array.from({ length: durationMin }, (_, minute) => job.start + minute * MINUTE);
        const daysOfInstants = instants.map((instant) => dayAt(instant, timeZone));
        const days = consecutiveDays(addDays(day, -2), 7);

        splitByDay([job], itself, days, timeZone).forEach((pieces, index) => {
          const onDay = instants.filter((_, minute) => daysOfInstants[minute] === days[index]);
          expect(pieces).toHaveLength(onDay.length > 0 ? 1 : 0);
          for (const piece of pieces) {
            expect(piece.start).toBe(minuteAt(onDay[0], timeZone));
            expect(piece.start < piece.end && piece.end <= 1440).toBe(true);
            if (!clockChangeOn(days[index], timeZone)) expect(piece.end - piece.start).toBe(onDay.length);
            expect(minutesOf(piece.span)).toBe(durationMin);
          }
        });
      }),
      { seed: 44, numRuns: 300 },
    );
  });
});

describe("a day's load", () => {
  const iso = (clock) => new Date(at(clock)).toISOString();
  const job = (clock, durationMin, status = "scheduled") => ({ start: iso(clock), durationMin, status });
  const loadOf = (jobs, { timeOff = [], ...business } = {}) =>
    agendasOf(workshop({ open: "08:00", close: "12:00", ...business }), [MONDAY], jobs, timeOff)[0].load;

  test("is the share of all bays' working time that jobs take or took", () => {
    expect(loadOf([job("08:00", 60), job("08:00", 60, "completed")], { capacity: 2 })).toBe(0.25);
  });

  test("leaves out what was called off, and work outside the hours", () => {
    expect(loadOf([job("08:00", 60, "cancelled"), job("09:00", 60, "no_show"), job("11:00", 180)])).toBe(0.25);
  });

  test("is not full while an hour is free, however overbooked the others are", () => {
    expect(loadOf([job("08:00", 180), job("08:00", 180)])).toBe(0.75);
  });

  test("counts only the time that is not time off, and is absent without any", () => {
    const until = (end) => [{ start: iso("07:00"), end: iso(end) }];
    expect(loadOf([job("10:00", 60)], { timeOff: until("10:00") })).toBe(0.5);
    expect(loadOf([job("10:00", 60)], { timeOff: until("12:00") })).toBeNull();
    expect(loadOf([job("10:00", 60)], { closedOn: [1] })).toBeNull();
  });
});
