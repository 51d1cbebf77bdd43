import type { Day } from "./dates";
import { openSpan } from "./hours";
import { loadOverTime } from "./load";
import type { Appointment, Business, Status, TimeOff } from "./records";
import { intersection, minutesOf, overlaps, spanOfJob, spanOfTimeOff, spansOutside, type Span } from "./spans";
import { extentOn, type Extent } from "./time-grid";
import { spanOfDays } from "./zones";

/** The part of a job, or of time off, that falls on one day. */
export interface Piece<Item> extends Extent {
  item: Item;
  /** The whole of it, on whichever days. */
  span: Span;
}

/** For each day, what touches it, in the order given. */
export function splitByDay<Item>(
  items: readonly Item[],
  spanOf: (item: Item) => Span,
  days: readonly Day[],
  timeZone: string,
): Piece<Item>[][] {
  const wholes = items.map((item) => ({ item, span: spanOf(item) }));
  return days.map((day) => {
    const daySpan = spanOfDays(day, 1, timeZone);
    return wholes
      .filter(({ span }) => overlaps(span, daySpan))
      .map((whole) => ({ ...whole, ...extentOn(daySpan, whole.span, timeZone) }));
  });
}

/** Whether the car comes, or came. The calendar gives a bay to these jobs alone. */
export const isInWorkshop = (status: Status): boolean => status === "scheduled" || status === "completed";

export interface DayAgenda {
  day: Day;
  span: Span;
  open: Span | null;
  /** The scheduled and the completed jobs. */
  work: Piece<Appointment>[];
  /** The cancelled jobs and the no-shows. */
  calledOff: Piece<Appointment>[];
  timeOff: Piece<TimeOff>[];
  /** The part of the bays' working time that is taken, 0 to 1. Null if the day is closed or all time off. */
  load: number | null;
}

type Workshop = Pick<Business, "timeZone" | "workingHours" | "capacity">;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

function loadOf(working: Span[], jobs: Span[], capacity: number): number | null {
  if (working.length === 0) return null;
  const bayMinutes = loadOverTime(jobs, capacity).flatMap((load) =>
    working
      .filter((span) => overlaps(span, load))
      // An overbooked hour must not hide a free one.
      .map((span) => minutesOf(intersection(span, load)) * Math.min(load.taken, capacity)),
  );
  return sum(bayMinutes) / (sum(working.map(minutesOf)) * capacity);
}

/** What each of the days holds. */
export function agendasOf(
  business: Workshop,
  days: readonly Day[],
  appointments: readonly Appointment[],
  allTimeOff: readonly TimeOff[],
): DayAgenda[] {
  const jobsByDay = splitByDay(appointments, spanOfJob, days, business.timeZone);
  const timeOffByDay = splitByDay(allTimeOff, spanOfTimeOff, days, business.timeZone);

  return days.map((day, index) => {
    const jobs = jobsByDay[index] ?? [];
    const timeOff = timeOffByDay[index] ?? [];
    const work = jobs.filter(({ item }) => isInWorkshop(item.status));
    const open = openSpan(business, day);
    const away = timeOff.map(({ span }) => span).sort((a, b) => a.start - b.start);
    return {
      day,
      span: spanOfDays(day, 1, business.timeZone),
      open,
      work,
      calledOff: jobs.filter(({ item }) => !isInWorkshop(item.status)),
      timeOff,
      load: loadOf(
        open ? spansOutside(open, away) : [],
        work.map(({ span }) => span),
        business.capacity,
      ),
    };
  });
}
