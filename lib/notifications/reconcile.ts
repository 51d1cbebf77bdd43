import type { Notifier, OwnerNotification } from "./notifier";

/**
 * Gives a function that makes `wanted` the notifier's pending notifications, with the fewest calls.
 * It trusts only what it scheduled itself: after a forced stop, Android still lists alarms that it has dropped.
 */
export function reconcilerFor(notifier: Notifier): (wanted: readonly OwnerNotification[]) => Promise<void> {
  const scheduled = new Map<string, string>();

  async function schedule(notification: OwnerNotification): Promise<void> {
    await notifier.schedule(notification.appointmentId, notification.fireAt, notification.text);
    scheduled.set(notification.appointmentId, JSON.stringify(notification));
  }

  return async (wanted) => {
    const pending = await notifier.pendingIds();
    for (const id of scheduled.keys()) if (!pending.includes(id)) scheduled.delete(id);

    // Cancelling comes first, to make room.
    const unwanted = pending.filter((id) => !wanted.some(({ appointmentId }) => appointmentId === id));
    await Promise.all(unwanted.map(notifier.cancel));

    // iOS refuses one whose time comes during the call. That must not hold up the others, and the next run retries.
    const changed = wanted.filter((each) => scheduled.get(each.appointmentId) !== JSON.stringify(each));
    await Promise.allSettled(changed.map(schedule));
  };
}
