import fc from "fast-check";
import { expect, test } from "vitest";

import { agendasOf } from "./agenda";
import { clockOfMinute } from "./dates";
import { layOutDay, SHORTEST_BLOCK_MIN } from "./day-layout";
import { overlaps } from "./spans";
import { STATUSES } from "./statuses";
import { at, MONDAY, workshop } from "./testing/workshop";

const PHONE_DAY = 344;
const PHONE_WEEK = 47;

const job = (clock, durationMin = 60, status = "scheduled") => ({
  start: new Date(at(clock)).toISOString(),
  durationMin,
  status,
});

const several = (count, ...fields) => Array.from({ length: count }, () => job(...fields));

const layOut = (jobs, capacity, width) =>
  layOutDay(agendasOf(workshop({ capacity }), [MONDAY], jobs, [])[0], capacity, width);

const takenWidth = ({ blocks, counts }) => [...blocks, ...counts].reduce((sum, { width }) => sum + width, 0);

test("each bay has a lane, so a free one shows beside the jobs", () => {
  const { blocks } = layOut(several(2, "10:00"), 4, PHONE_DAY);
  expect(blocks.map(({ left, width }) => [left, width])).toEqual([
    [0, 86],
    [86, 86],
  ]);
});

test("jobs at one time fill the column exactly when no bay is free", () => {
  const width = fc.integer({ min: 36, max: 1240 });
  const number = fc.integer({ min: 1, max: 20 });
  fc.assert(
    fc.property(number, number, width, (count, capacity, column) => {
      const free = column - takenWidth(layOut(several(count, "10:00"), capacity, column));
      if (count >= capacity) expect(free).toBeCloseTo(0);
      else expect(free).toBeGreaterThanOrEqual(Math.min(32, column / 8) - 1e-6);
    }),
    { seed: 48, numRuns: 500 },
  );
});

test("cancelled jobs and no-shows leave the bay free", () => {
  const layout = layOut([job("10:00", 60, "cancelled"), job("10:00", 60, "no_show")], 1, PHONE_DAY);
  expect(layout.blocks).toHaveLength(2);
  expect(Math.min(...layout.blocks.map(({ left }) => left))).toBeGreaterThan(0.8 * PHONE_DAY);
});

test("a phone's week shows three lanes, and beyond them a count", () => {
  expect(layOut(several(3, "10:00"), 4, PHONE_WEEK).counts).toEqual([]);
  const { blocks, counts } = layOut(several(4, "10:00"), 4, PHONE_WEEK);
  expect([blocks.length, counts.map(({ jobs }) => jobs.length)]).toEqual([2, [2]]);
});

test("every job is in one block or count, and these are tappable, inside the column and clear of each other", () => {
  const jobs = fc.array(
    fc
      .tuple(
        fc.oneof(fc.nat(1439), fc.integer({ min: 540, max: 660 })),
        fc.constantFrom(5, 15, 45, 200),
        fc.constantFrom("scheduled", "scheduled", ...STATUSES),
      )
      .map(([minute, durationMin, status]) => job(clockOfMinute(minute), durationMin, status)),
    { maxLength: 40, size: "max" },
  );
  const across = ({ left, width }) => ({ start: left + 1e-6, end: left + width - 1e-6 });

  fc.assert(
    fc.property(jobs, fc.integer({ min: 1, max: 20 }), fc.integer({ min: 36, max: 1240 }), (all, capacity, column) => {
      const { blocks, counts } = layOut(all, capacity, column);
      const reached = [...blocks.map((block) => block.job), ...counts.flatMap((count) => count.jobs)];
      expect([reached.length, new Set(reached).size]).toEqual([all.length, all.length]);

      const boxes = [...blocks, ...counts];
      for (const box of boxes) {
        expect(box.end - box.start).toBeGreaterThanOrEqual(SHORTEST_BLOCK_MIN);
        expect(box.start >= 0 && box.end <= 1440 && across(box).start > 0 && across(box).end < column).toBe(true);
        expect(boxes.filter((other) => overlaps(box, other) && overlaps(across(box), across(other)))).toHaveLength(1);
      }
    }),
    { seed: 49, numRuns: 300 },
  );
});
