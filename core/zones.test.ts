import { expect, test } from "vitest";

import { movedToDay } from "./zones";

test.each([
  [
    "keeps the very instant on its own day",
    "2030-10-27T01:30:42.500Z",
    "2030-10-27",
    "Europe/Berlin",
    "2030-10-27T01:30:42.500Z",
  ],
  [
    "keeps the clock time across a change of offset",
    "2030-07-01T07:00:00.000Z",
    "2030-01-15",
    "Europe/Berlin",
    "2030-01-15T08:00:00.000Z",
  ],
  [
    "stays on a day whose last hour is skipped",
    "2030-03-02T01:30:00.000Z",
    "2030-03-30",
    "America/Nuuk",
    "2030-03-31T00:59:00.000Z",
  ],
])("moving to a day %s", (_, from, day, zone, to) => {
  expect(new Date(movedToDay(Date.parse(from), day, zone)).toISOString()).toBe(to);
});
