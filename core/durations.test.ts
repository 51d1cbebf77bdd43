import { expect, test } from "vitest";

import { formatDuration, readDuration } from "./durations";

test.each([
  "90",
  "90 min",
  "1h30",
  "1 h 30 min",
  "1:30",
  "1.5h",
  "1,5 h",
  " 90 Minutes ",
  "1 hour 30",
  "01:30",
  "90m.",
])("%j is 90 minutes", (typed) => expect(readDuration(typed)).toEqual({ value: 90 }));

test("decimal hours are exact", () => expect(readDuration("4.1h")).toEqual({ value: 246 }));

test.each(["1.5", "3", "25h", "1441", "0.01h", "0"])("%j is not whole minutes from 5 to 1440", (typed) => {
  expect(readDuration(typed).error).toBe("Use whole minutes, 5 to 1440.");
});

test.each(["", "soon", "-30", "1 30", "1:3", "1:75", "1h90", "1e2"])("%j is no duration", (typed) => {
  expect(readDuration(typed).error).toMatch(/such as/);
});

test("every duration reads back from how it is written", () => {
  expect([75, 120, 150].map(formatDuration)).toEqual(["75 min", "2 h", "2 h 30 min"]);
  for (let value = 5; value <= 1440; value++) expect(readDuration(formatDuration(value))).toEqual({ value });
});
