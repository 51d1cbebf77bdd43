import { describe, expect, test } from "vitest";

import { nearestFits, nextDaysThatFit, whyNoSlot } from "./availability";
import { timeNotices } from "./hours";
import { at, between, MONDAY, workshop } from "./testing/workshop";

const query = (fields = {}) => ({
  business: workshop({ closedOn: [0, 6] }),
  busy: [],
  durationMin: 75,
  now: at("07:00"),
  ...fields,
});

describe("whyNoSlot", () => {
  test.each([
    ["closed", {}, "2030-07-06"],
    ["over", { now: at("12:00") }, MONDAY],
    ["over", { now: at("11:00") }, MONDAY],
    ["over", { durationMin: 500 }, "2030-06-28"],
    ["too_long", { durationMin: 185 }, MONDAY],
    ["time_off", { busy: [between("10:00", "11:00", { allBays: true })] }, MONDAY],
  ])("%s", (reason, fields, day) => {
    expect(whyNoSlot(query(fields), day)).toEqual({ reason });
  });

  test("a full day gives its longest gap from now on", () => {
    const busy = [between("10:10", "11:00")];
    expect(whyNoSlot(query({ busy }), MONDAY)).toEqual({ reason: "full", longestGap: between("09:00", "10:10") });
    expect(whyNoSlot(query({ busy, now: at("09:30") }), MONDAY).longestGap).toEqual(between("11:00", "12:00"));
    expect(whyNoSlot(query({ busy: [between("08:00", "13:00")] }), MONDAY).longestGap).toBeUndefined();
  });

  test("time off that leaves room is not the reason", () => {
    const busy = [between("09:00", "09:30", { allBays: true }), between("10:00", "11:30")];
    expect(whyNoSlot(query({ busy }), MONDAY).reason).toBe("full");
  });
});

describe("nextDaysThatFit", () => {
  const awayUntil = (day) => query({ busy: [{ start: 0, end: at("00:00", day), allBays: true }] });

  test("skips full and closed days, and never looks back", () => {
    const days = nextDaysThatFit(awayUntil("2030-07-05"), 3, "2030-06-01").map(({ date }) => date);
    expect(days).toEqual(["2030-07-05", "2030-07-08", "2030-07-09"]);
  });

  test("looks 60 days ahead and no further", () => {
    expect(nextDaysThatFit(awayUntil("2030-08-30"), 3).map(({ date }) => date)).toEqual(["2030-08-30"]);
    expect(nextDaysThatFit(awayUntil("2030-08-31"), 3)).toEqual([]);
  });
});

describe("nearestFits", () => {
  test("gives the closest slot on either side", () => {
    const fits = nearestFits(query({ durationMin: 30, busy: [between("10:00", "11:00")] }), at("10:15"));
    expect(fits).toEqual({ earlier: at("09:30"), later: at("11:00") });
  });

  test("crosses to other days, but offers nothing in the past", () => {
    const busy = [{ start: at("08:00", "2030-07-02"), end: at("13:00", "2030-07-02") }];
    const wanted = at("10:00", "2030-07-02");
    expect(nearestFits(query({ busy }), wanted)).toEqual({ earlier: at("10:45"), later: at("09:00", "2030-07-03") });
    expect(nearestFits(query({ busy, now: at("11:00") }), wanted).earlier).toBeUndefined();
  });
});

test.each([
  [between("09:00", "12:00"), at("09:00"), []],
  [between("09:00", "10:00"), at("09:01"), ["past"]],
  [between("11:30", "12:30"), 0, ["outside_hours"]],
  [between("08:45", "09:45"), at("10:00"), ["past", "outside_hours"]],
  [{ start: at("10:00", "2030-07-07"), end: at("11:00", "2030-07-07") }, 0, ["closed_day"]],
])("timeNotices %#", (job, now, notices) => {
  expect(timeNotices(workshop({ closedOn: [0] }), job, now)).toEqual(notices);
});
