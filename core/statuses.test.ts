import { expect, test } from "vitest";

import { canBecome, isOverdue, STATUSES } from "./statuses";

test("only the five transitions exist", () => {
  const allowed = STATUSES.flatMap((from) =>
    STATUSES.filter((to) => canBecome(from, to)).map((to) => `${from} → ${to}`),
  );
  expect(allowed).toEqual([
    "scheduled → completed",
    "scheduled → cancelled",
    "scheduled → no_show",
    "completed → scheduled",
    "cancelled → scheduled",
  ]);
});

test("a scheduled job is overdue from its end", () => {
  const job = { status: "scheduled", start: "2030-07-01T08:00:00.000Z", durationMin: 60 };
  const end = Date.parse("2030-07-01T09:00Z");
  expect([isOverdue(job, end - 1), isOverdue(job, end), isOverdue({ ...job, status: "cancelled" }, end)]).toEqual([
    false,
    true,
    false,
  ]);
});
