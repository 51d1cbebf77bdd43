import { expect, test } from "vitest";

import { goesWithClient, historyGroupOf } from "./client-history";

const NOW = Date.parse("2030-07-01T10:00Z");

test.each([
  ["scheduled", "10:00", "upcoming", true],
  ["scheduled", "09:01", "upcoming", false],
  ["scheduled", "09:00", "overdue", false],
  ["completed", "08:00", "visits", false],
  ["completed", "12:00", "visits", false],
  ["cancelled", "12:00", "missed", true],
  ["no_show", "08:00", "missed", false],
])("at 10:00, a %s hour from %s is under %s, and goes with its client: %s", (status, clock, group, goes) => {
  const job = { status, start: `2030-07-01T${clock}:00.000Z`, durationMin: 60 };
  expect(historyGroupOf(job, NOW)).toBe(group);
  expect(goesWithClient(job, NOW)).toBe(goes);
});
