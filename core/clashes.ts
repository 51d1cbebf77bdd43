import { fullSpans, loadOverTime, type BusyRecord } from "./load";
import type { Appointment } from "./records";
import { intersection, overlaps, type Span } from "./spans";

export interface Clash {
  /** The parts of the job for which no bay is free. */
  spans: Span[];
  appointmentIds: string[];
  timeOffIds: string[];
}

/** What stands in a job's way. A job that is already booked passes its `id`, so as not to clash with itself. */
export function findClash(job: Span & { id?: string }, busy: readonly BusyRecord[], capacity: number): Clash | null {
  const nearby = busy.filter((other) => other.id !== job.id && overlaps(other, job));
  const spans = fullSpans(nearby, capacity)
    .filter((full) => overlaps(full, job))
    .map((full) => intersection(full, job));
  if (spans.length === 0) return null;

  const jobs = nearby.filter(({ allBays }) => !allBays);
  const fullOfJobs = fullSpans(jobs, capacity).filter((full) => overlaps(full, job));
  return {
    spans,
    appointmentIds: jobs.filter((other) => fullOfJobs.some((full) => overlaps(full, other))).map(({ id }) => id),
    timeOffIds: nearby.filter(({ allBays }) => allBays).map(({ id }) => id),
  };
}

/** The jobs that at some moment are more than the bays hold, or stand in time off. */
export function overbookedIds(busy: readonly BusyRecord[], capacity: number): Set<string> {
  const overfull = loadOverTime(busy, capacity).filter(({ taken }) => taken > capacity);
  const jobs = busy.filter((job) => !job.allBays && overfull.some((span) => overlaps(span, job)));
  return new Set(jobs.map(({ id }) => id));
}

type Booking = Pick<Appointment, "start" | "durationMin" | "status">;

/** Whether a save asks for a bay at a time when the appointment held none. Only then can it clash. */
export function claimsNewTime(before: Booking | undefined, after: Booking): boolean {
  if (after.status !== "scheduled") return false;
  if (before?.status !== "scheduled") return true;
  return after.start !== before.start || after.durationMin > before.durationMin;
}
