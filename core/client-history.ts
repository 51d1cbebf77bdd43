import type { Appointment } from "./records";
import { isOverdue } from "./statuses";

type Job = Pick<Appointment, "status" | "start" | "durationMin">;

export type HistoryGroup = "upcoming" | "overdue" | "visits" | "missed";

/** Where an appointment stands on its client's page. A job in progress is still upcoming. */
export function historyGroupOf(job: Job, now: number): HistoryGroup {
  if (job.status === "scheduled") return isOverdue(job, now) ? "overdue" : "upcoming";
  return job.status === "completed" ? "visits" : "missed";
}

/** Whether deleting the client removes this appointment too. */
export const goesWithClient = (job: Job, now: number): boolean =>
  job.status !== "completed" && Date.parse(job.start) >= now;
