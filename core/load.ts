import type { Appointment, TimeOff } from "./records";
import { joinSpans, spanOfJob, spanOfTimeOff, type Span } from "./spans";

/** A scheduled job, which takes one bay, or time off, which takes all. */
export interface Busy extends Span {
  allBays?: boolean;
}

export interface BusyRecord extends Busy {
  id: string;
}

/** A stretch of time over which the number of taken bays does not change. */
export interface Load extends Span {
  taken: number;
}

export function busyRecords(
  appointments: readonly Pick<Appointment, "id" | "start" | "durationMin" | "status">[],
  timeOff: readonly Pick<TimeOff, "id" | "start" | "end">[],
): BusyRecord[] {
  return [
    ...appointments.filter(({ status }) => status === "scheduled").map((job) => ({ id: job.id, ...spanOfJob(job) })),
    ...timeOff.map((away) => ({ id: away.id, allBays: true, ...spanOfTimeOff(away) })),
  ];
}

/** The workshop's load in order of time, leaving out the stretches when it is empty. */
export function loadOverTime(busy: readonly Busy[], capacity: number): Load[] {
  const edges: { at: number; change: number }[] = [];
  for (const { start, end, allBays } of busy) {
    const bays = allBays ? capacity : 1;
    edges.push({ at: start, change: bays }, { at: end, change: -bays });
  }
  edges.sort((a, b) => a.at - b.at);

  const loads: Load[] = [];
  let taken = 0;
  let since = -Infinity;
  for (const { at, change } of edges) {
    if (taken > 0 && at > since) loads.push({ start: since, end: at, taken });
    taken += change;
    since = at;
  }
  return loads;
}

/** When no bay is free, in order of time. */
export const fullSpans = (busy: readonly Busy[], capacity: number): Span[] =>
  joinSpans(loadOverTime(busy, capacity).filter(({ taken }) => taken >= capacity));
