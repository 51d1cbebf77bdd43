import { MINUTE } from "./dates";
import type { Appointment, Business } from "./records";

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MOST_PENDING = 60;

type Job = Pick<Appointment, "start" | "status">;

/** The appointments that the owner is still to be notified of and when, the nearest first. */
export function upcomingNotifications<Item extends Job>(
  { ownReminderMin }: Pick<Business, "ownReminderMin">,
  appointments: Iterable<Item>,
  now: number,
): { appointment: Item; fireAt: number }[] {
  return [...appointments]
    .filter(({ status }) => status === "scheduled")
    .map((appointment) => ({ appointment, fireAt: Date.parse(appointment.start) - ownReminderMin * MINUTE }))
    .filter(({ fireAt }) => fireAt > now)
    .sort((a, b) => a.fireAt - b.fireAt)
    .slice(0, MOST_PENDING);
}
