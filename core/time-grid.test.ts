import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { addDays, MINUTE } from "./dates";
import { SLOT_STEPS } from "./limits";
import { spanFrom } from "./spans";
import { dayNearClockChange } from "./testing/clock-changes";
import { at, BERLIN, clockAt, MONDAY, workshop } from "./testing/workshop";
import { clockChangeOn, draggedStart, extentOn, openingMinute, positionOf, startAt } from "./time-grid";
import { isSkippedTime, minuteAt, spanOfDays } from "./zones";

const TUESDAY = addDays(MONDAY, 1);
const SPRING = "2030-03-31";
const AUTUMN = "2030-10-27";

const position = fc.double({ min: 0, max: 1439.9, noNaN: true });
const step = fc.constantFrom(...SLOT_STEPS);

describe("position to time", () => {
  test("steps count from the opening time, as suggested slots do", () => {
    const business = workshop({ open: "08:15", slotStepMin: 30 });
    expect(clockAt(startAt(business, MONDAY, 10 * 60 + 20))).toBe("10:15");
    expect(clockAt(startAt(business, MONDAY, 10 * 60 + 14))).toBe("09:45");
    expect(startAt(business, MONDAY, 3)).toBe(at("00:15"));
  });

  test("a skipped time moves past the gap, and a repeated one is its first occurrence", () => {
    expect(startAt(workshop(), SPRING, 150)).toBe(Date.parse("2030-03-31T03:00+02:00"));
    expect(startAt(workshop(), AUTUMN, 150)).toBe(Date.parse("2030-10-27T02:30+02:00"));
  });

  test("a time is drawn within one step above the position that gave it", () => {
    fc.assert(
      fc.property(dayNearClockChange, step, position, ({ timeZone, day }, slotStepMin, minute) => {
        fc.pre(!isSkippedTime(day, Math.floor(minute), timeZone));
        const drawnAt = positionOf(startAt(workshop({ timeZone, slotStepMin }), day, minute), day, timeZone);
        expect(drawnAt).toBe(Math.floor(minute / slotStepMin) * slotStepMin);
      }),
      { seed: 41, numRuns: 1000 },
    );
  });

  test("lower on the grid is never earlier, and never another day", () => {
    const nearNight = fc.oneof(position, fc.integer({ min: 0, max: 240 }));
    fc.assert(
      fc.property(dayNearClockChange, step, nearNight, nearNight, ({ timeZone, day }, slotStepMin, a, b) => {
        const business = workshop({ timeZone, slotStepMin });
        const [upper, lower] = [Math.min(a, b), Math.max(a, b)].map((minute) => startAt(business, day, minute));
        const { start, end } = spanOfDays(day, 1, timeZone);
        expect(start <= upper && upper <= lower && lower < end).toBe(true);
      }),
      { seed: 42, numRuns: 1000 },
    );
  });
});

describe("time to position", () => {
  const extent = (day, start, minutes) => extentOn(spanOfDays(day, 1, BERLIN), spanFrom(start, minutes), BERLIN);

  test("a job is drawn at its clock times on the days that the clocks change", () => {
    expect(extent(SPRING, at("09:00", SPRING), 60)).toEqual({ start: 540, end: 600 });
    expect(extent(AUTUMN, at("09:00", AUTUMN), 60)).toEqual({ start: 540, end: 600 });
    expect(extent(SPRING, at("01:30", SPRING), 60)).toEqual({ start: 90, end: 210 });
    expect(extent(SPRING, at("01:00", SPRING), 60)).toEqual({ start: 60, end: 120 });
  });

  test("a job that ends earlier on the clock than it began keeps its length", () => {
    expect(extent(AUTUMN, at("02:30", AUTUMN), 45)).toEqual({ start: 150, end: 195 });
  });

  test("the marked hour is the one that the clocks skip or show twice", () => {
    fc.assert(
      fc.property(dayNearClockChange, ({ timeZone, day }) => {
        const { start, end } = spanOfDays(day, 1, timeZone);
        const timesShown = Array(1440).fill(0);
        for (let instant = start; instant < end; instant += MINUTE) timesShown[minuteAt(instant, timeZone)]++;
        const first = timesShown.findIndex((times) => times !== 1);
        const last = timesShown.findLastIndex((times) => times !== 1);
        const expected = first === -1 ? null : { start: first, end: last + 1, isSkipped: timesShown[first] === 0 };
        expect(clockChangeOn(day, timeZone)).toEqual(expected);
      }),
      { seed: 43, numRuns: 150 },
    );
  });
});

describe("a dragged job", () => {
  const dragged = (start, minutes, from = MONDAY, to = from) => draggedStart(workshop(), start, { from, to, minutes });

  test("snaps to the nearest step, on any day", () => {
    expect(dragged(at("09:00"), 307)).toBe(at("14:00"));
    expect(dragged(at("09:00"), 308)).toBe(at("14:15"));
    expect(dragged(at("09:00", "2030-03-30"), 0, "2030-03-30", SPRING)).toBe(at("09:00", SPRING));
  });

  test("keeps a start that is off the step until it is really moved", () => {
    expect(dragged(at("09:07"), 4)).toBe(at("09:07"));
    expect(dragged(at("09:07"), 10)).toBe(at("09:15"));
  });

  test("stays on the day of the column", () => {
    expect(dragged(at("01:00"), -300)).toBe(at("00:00"));
    expect(dragged(at("22:00"), 300)).toBe(at("23:45"));
  });

  test("moves as a whole when it is held by its part after midnight", () => {
    expect(dragged(at("22:00"), 60, TUESDAY)).toBe(at("23:00"));
    expect(dragged(at("22:00"), 180, TUESDAY)).toBe(at("01:00", TUESDAY));
    expect(dragged(at("22:00"), 0, TUESDAY, addDays(TUESDAY, 1))).toBe(at("22:00", TUESDAY));
  });
});

test("the grid opens at the first opening of its days, or of any day if they are closed", () => {
  const business = workshop({ open: "09:00", closedOn: [0] });
  business.workingHours[2].start = "07:30";
  business.workingHours[0].start = "05:00";
  expect(openingMinute(business, [MONDAY])).toBe(540);
  expect(openingMinute(business, [MONDAY, TUESDAY])).toBe(450);
  expect(openingMinute(business, [addDays(MONDAY, -1)])).toBe(450);
});
