import { expect, test } from "vitest";

import { addPeriods, isDay, startOfPeriod, weeksOfMonth } from "./dates";
import { minutesOf } from "./spans";
import { BERLIN } from "./testing/workshop";
import { readWallTime, wallTimeAt, wholeDaysOf } from "./wall-time";
import { knownZoneName, spanOfDays } from "./zones";

test("a time is read and shown in the business's zone", () => {
  const picked = { day: "2030-07-01", clock: "00:30" };
  expect(readWallTime(picked, BERLIN)).toEqual({ value: Date.parse("2030-06-30T22:30Z") });
  expect(wallTimeAt(Date.parse("2030-06-30T22:30Z"), BERLIN)).toEqual(picked);
});

test("a time that daylight saving skips is refused with the reason", () => {
  expect(readWallTime({ day: "2030-03-31", clock: "02:30" }, BERLIN).error).toMatch(/clocks go forward/);
  expect(readWallTime({ day: "2030-03-31", clock: "03:00" }, BERLIN).value).toBe(Date.parse("2030-03-31T01:00Z"));
});

test("a repeated time means its first occurrence", () => {
  expect(readWallTime({ day: "2030-10-27", clock: "02:30" }, BERLIN).value).toBe(Date.parse("2030-10-27T00:30Z"));
});

test.each([
  [{ day: "", clock: "09:00" }, /date/],
  [{ day: "0002-07-01", clock: "09:00" }, /date|year/],
  [{ day: "2101-01-01", clock: "09:00" }, /year/],
  [{ day: "2030-07-01", clock: "" }, /time/],
])("%j is refused", (picked, cause) => expect(readWallTime(picked, BERLIN).error).toMatch(cause));

test("days are as long as the clocks make them", () => {
  expect(["2030-03-31", "2030-10-27"].map((day) => minutesOf(spanOfDays(day, 1, BERLIN)) / 60)).toEqual([23, 25]);
  const weekend = spanOfDays("2030-10-26", 2, BERLIN);
  expect(wholeDaysOf(weekend, BERLIN)).toEqual({ first: "2030-10-26", last: "2030-10-27" });
  expect(wholeDaysOf(weekend, "Europe/London")).toBeNull();
});

test("weeks start on Monday, and months keep to their last day", () => {
  expect(startOfPeriod("2030-07-07", "week")).toBe("2030-07-01");
  expect(addPeriods("2030-01-31", 1, "month")).toBe("2030-02-28");
  expect(weeksOfMonth("2030-09-15").map(([monday]) => monday.slice(5))).toEqual([
    "08-26",
    "09-02",
    "09-09",
    "09-16",
    "09-23",
    "09-30",
  ]);
  expect(["2028-02-29", "2030-02-29", "2030-7-1"].map(isDay)).toEqual([true, false, false]);
});

test("a zone is known in any case, and an object's property is no zone", () => {
  expect(["europe/berlin", "Mars/Olympus", "constructor"].map(knownZoneName)).toEqual([BERLIN, undefined, undefined]);
});
