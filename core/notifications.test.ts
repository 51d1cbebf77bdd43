import { expect, test } from "vitest";

import { MINUTE } from "./dates";
import { upcomingNotifications } from "./notifications";

const NOW = Date.parse("2030-07-01T05:00:00Z");

const jobIn = (minutes, status = "scheduled") => ({ start: new Date(NOW + minutes * MINUTE).toISOString(), status });

const minutesUntil = (jobs) =>
  upcomingNotifications({ ownReminderMin: 30 }, jobs, NOW).map(({ fireAt }) => (fireAt - NOW) / MINUTE);

test("only a scheduled appointment is notified of, the lead time before its start", () => {
  const others = ["completed", "cancelled", "no_show"].map((status) => jobIn(200, status));
  expect(minutesUntil([jobIn(120), ...others])).toEqual([90]);
});

test("a notification whose time has come is skipped, though its job is still ahead", () => {
  expect(minutesUntil([jobIn(-60), jobIn(29), jobIn(30), jobIn(31)])).toEqual([1]);
});

test("the nearest 60 are kept, and those that are past or called off take no place", () => {
  const ahead = Array.from({ length: 100 }, (_, index) => jobIn(130 - index));
  const nearest = Array.from({ length: 60 }, (_, index) => index + 1);
  expect(minutesUntil([jobIn(10), jobIn(40, "cancelled"), ...ahead])).toEqual(nearest);
});
