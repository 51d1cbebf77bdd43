import { expect, test, vi } from "vitest";

import { createMemoryNotifier } from "./memory-notifier";
import { reconcilerFor } from "./reconcile";

const notification = (appointmentId, fireAt = 1000, title = "09:00") => ({
  appointmentId,
  fireAt,
  text: { title, body: "Oil change" },
});

function setUp() {
  const notifier = createMemoryNotifier();
  const schedule = vi.spyOn(notifier, "schedule");
  return { notifier, schedule, reconcile: reconcilerFor(notifier), pending: () => [...notifier.pending.values()] };
}

test("only what changed is scheduled again, and what is no longer wanted is cancelled", async () => {
  const { schedule, reconcile, pending } = setUp();
  await reconcile(["same", "moved", "reworded", "gone"].map((id) => notification(id)));
  schedule.mockClear();

  const wanted = [notification("same"), notification("moved", 2000), notification("reworded", 1000, "10:00")];
  await reconcile(wanted);
  expect(pending()).toEqual(wanted);
  expect(schedule.mock.calls.map(([id]) => id)).toEqual(["moved", "reworded"]);
});

test("what an earlier run of the app left is cancelled or scheduled afresh", async () => {
  const { notifier, schedule, reconcile, pending } = setUp();
  await reconcilerFor(notifier)([notification("kept"), notification("gone")]);
  schedule.mockClear();

  await reconcile([notification("kept")]);
  expect(pending()).toEqual([notification("kept")]);
  expect(schedule).toHaveBeenCalledOnce();
});

test("one that was cancelled comes back when it is wanted again", async () => {
  const { reconcile, pending } = setUp();
  for (const wanted of [[notification("rebooked")], [], [notification("rebooked")]]) await reconcile(wanted);
  expect(pending()).toEqual([notification("rebooked")]);
});

test("one that the system refuses holds up no other, and is tried again", async () => {
  const { notifier, schedule, reconcile } = setUp();
  const wanted = [notification("refused"), notification("other")];
  schedule.mockRejectedValueOnce(new Error("Refused."));

  await reconcile(wanted);
  expect(await notifier.pendingIds()).toEqual(["other"]);
  await reconcile(wanted);
  expect(await notifier.pendingIds()).toEqual(["other", "refused"]);
});
