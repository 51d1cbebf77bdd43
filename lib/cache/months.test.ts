import { expect, test } from "vitest";

import { addPeriods } from "@/core/dates";
import { missingMonths, withoutOldHistory } from "./months";
import { EMPTY_CACHE } from "./store";

const NOW = Date.parse("2030-07-15");

const span = (from, to) => ({ start: Date.parse(from), end: Date.parse(to) });

const holding = (starts, more) => ({
  ...EMPTY_CACHE,
  appointments: new Map(starts.map((start) => [start, { start, durationMin: 120 }])),
  ...more,
});

test("only the months before the recent ones that were never loaded are missing", () => {
  const cache = { appointmentsFrom: Date.parse("2030-06-01"), olderMonths: ["2030-04"] };
  expect(missingMonths(cache, span("2030-03-31", "2030-08-01"))).toEqual(["2030-03", "2030-05"]);
  expect(missingMonths(cache, span("2030-06-01", "2031-01-01"))).toEqual([]);
});

test("history before last month is let go, and is then known to be missing", () => {
  const starts = ["2030-05-10T08:00Z", "2030-05-31T23:00Z", "2030-06-10T08:00Z"];
  const cache = withoutOldHistory(holding(starts, { appointmentsFrom: Date.parse("2030-01-01") }), NOW);
  expect([...cache.appointments.keys()]).toEqual(starts.slice(1));
  expect(missingMonths(cache, span("2030-05-10", "2030-05-11"))).toEqual(["2030-05"]);
});

test("the twelve older months that were loaded last are kept", () => {
  const olderMonths = Array.from({ length: 13 }, (_, index) => addPeriods("2025-01-01", index, "month").slice(0, 7));
  const starts = olderMonths.map((month) => `${month}-10T08:00Z`);
  const cache = withoutOldHistory(holding(starts, { appointmentsFrom: Date.parse("2030-06-01"), olderMonths }), NOW);
  expect(cache.olderMonths).toEqual(olderMonths.slice(1));
  expect([...cache.appointments.keys()]).toEqual(starts.slice(1));
});
