import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { claimsNewTime, findClash, overbookedIds } from "./clashes";
import { MINUTE } from "./dates";
import { busyRecords } from "./load";
import { suggestSlots } from "./slots";
import { at, between, MONDAY, workshop } from "./testing/workshop";

describe("findClash", () => {
  test("a job that ends at 10:00 does not clash with one that starts at 10:00", () => {
    const busy = [between("10:00", "11:00", { id: "a" })];
    expect(findClash(between("09:00", "10:00"), busy, 1)).toBeNull();
    expect(findClash(between("11:00", "12:00"), busy, 1)).toBeNull();
    expect(findClash(between("09:00", "10:01"), busy, 1).spans).toEqual([between("10:00", "10:01")]);
  });

  test("load is the peak at one moment, not the number of jobs touched", () => {
    const busy = [between("09:00", "10:00", { id: "a" }), between("10:00", "11:00", { id: "b" })];
    expect(findClash(between("09:00", "11:00"), busy, 2)).toBeNull();
  });

  test("an appointment never clashes with itself", () => {
    expect(findClash(between("09:30", "10:30", { id: "a" }), [between("09:00", "10:00", { id: "a" })], 1)).toBeNull();
  });

  test("names the full minutes, and only the jobs that fill them", () => {
    const busy = [
      between("09:00", "09:30", { id: "early" }),
      between("10:00", "11:00", { id: "a" }),
      between("10:30", "12:00", { id: "b" }),
    ];
    expect(findClash(between("09:00", "12:00"), busy, 2)).toEqual({
      spans: [between("10:30", "11:00")],
      appointmentIds: ["a", "b"],
      timeOffIds: [],
    });
  });

  test("time off clashes however many bays are free, and blames no job", () => {
    const busy = [between("10:00", "11:00", { id: "away", allBays: true }), between("10:00", "11:00", { id: "a" })];
    expect(findClash(between("10:30", "12:00"), busy, 20)).toEqual({
      spans: [between("10:30", "11:00")],
      appointmentIds: [],
      timeOffIds: ["away"],
    });
  });

  test("a candidate is suggested exactly when it does not clash", () => {
    const job = fc.record({ from: fc.nat(240), length: fc.integer({ min: 5, max: 120 }), kind: fc.nat(9) });
    fc.assert(
      fc.property(fc.array(job), fc.integer({ min: 1, max: 3 }), (jobs, capacity) => {
        const busy = jobs.map(({ from, length, kind }, index) => {
          const start = at("08:00") + from * MINUTE;
          return { id: String(index), start, end: start + length * MINUTE, allBays: kind === 5 };
        });
        const query = { business: workshop({ capacity }), from: MONDAY, days: 1, durationMin: 40, now: 0 };
        const candidates = suggestSlots({ ...query, busy: [] })[0].starts;
        const clear = candidates.filter((start) => !findClash({ start, end: start + 40 * MINUTE }, busy, capacity));
        expect(suggestSlots({ ...query, busy })[0].starts).toEqual(clear);
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});

test("only scheduled appointments hold a bay", () => {
  const jobs = ["scheduled", "completed", "cancelled", "no_show"].map((status) => ({
    id: status,
    status,
    start: new Date(at("09:00")).toISOString(),
    durationMin: 60,
  }));
  expect(busyRecords(jobs, [])).toEqual([between("09:00", "10:00", { id: "scheduled" })]);
});

test("jobs that overflow the bays or stand in time off are overbooked", () => {
  const busy = [
    between("08:00", "09:00", { id: "fits" }),
    between("09:00", "10:00", { id: "a" }),
    between("09:30", "10:30", { id: "b" }),
    between("13:00", "14:00", { id: "inside" }),
    between("12:00", "18:00", { id: "away", allBays: true }),
  ];
  expect([...overbookedIds(busy, 1)]).toEqual(["a", "b", "inside"]);
  expect([...overbookedIds(busy, 2)]).toEqual(["inside"]);
});

describe("claimsNewTime", () => {
  const booked = { start: "2030-07-01T08:00:00.000Z", durationMin: 60, status: "scheduled" };
  test.each([
    ["created", undefined, {}, true],
    ["moved", {}, { start: "2030-07-01T08:15:00.000Z" }, true],
    ["lengthened", {}, { durationMin: 61 }, true],
    ["rebooked", { status: "cancelled" }, {}, true],
    ["un-completed", { status: "completed" }, {}, true],
    ["shortened", {}, { durationMin: 30 }, false],
    ["left in place", {}, {}, false],
    ["lengthened as it is completed", {}, { durationMin: 90, status: "completed" }, false],
  ])("%s", (_, before, after, expected) => {
    expect(claimsNewTime(before && { ...booked, ...before }, { ...booked, ...after })).toBe(expected);
  });
});
