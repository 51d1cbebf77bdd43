import type { Appointment, Status } from "./records";
import { spanOfJob } from "./spans";

export const STATUSES = ["scheduled", "completed", "cancelled", "no_show"] as const satisfies readonly Status[];

export const STATUS_NAMES: Record<Status, string> = {
  scheduled: "Scheduled",
  completed: "Completed",
  cancelled: "Cancelled",
  no_show: "No-show",
};

const NEXT_STATUSES: Record<Status, readonly Status[]> = {
  scheduled: ["completed", "cancelled", "no_show"],
  completed: ["scheduled"],
  cancelled: ["scheduled"],
  no_show: [],
};

export const canBecome = (from: Status, to: Status): boolean => NEXT_STATUSES[from].includes(to);

/** Still scheduled though its time is over. */
export const isOverdue = (job: Pick<Appointment, "status" | "start" | "durationMin">, now: number): boolean =>
  job.status === "scheduled" && spanOfJob(job).end <= now;
