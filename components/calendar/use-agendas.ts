import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import { agendasOf, type DayAgenda } from "@/core/agenda";
import { addPeriods, consecutiveDays, daysBetween, startOfPeriod, type Day } from "@/core/dates";
import { spanOfDays } from "@/core/zones";
import { useBusiness } from "@/hooks/use-business";
import { useKnownSpan, type Knowledge } from "@/hooks/use-loaded";
import { appointmentsIn } from "@/lib/cache/derived";
import { missingMonths } from "@/lib/cache/months";
import { useCache } from "@/lib/cache/store";
import type { CalendarView } from "@/lib/routes";

export interface CalendarDay extends DayAgenda {
  /** Until it is "known" the day may hold more than the cache does, and must not look free. */
  knowledge: Knowledge;
}

/** The days of the period around `date`, with what they hold. Older months are fetched as they come into view. */
export function useAgendas(view: CalendarView, date: Day): CalendarDay[] {
  const business = useBusiness();
  const first = startOfPeriod(date, view);
  const count = daysBetween(first, addPeriods(first, 1, view));
  const span = useMemo(() => spanOfDays(first, count, business.timeZone), [first, count, business.timeZone]);
  const knowledge = useKnownSpan(span);
  const held = useCache(
    useShallow(({ appointments, timeOff, appointmentsFrom, olderMonths }) => ({
      appointments,
      timeOff,
      appointmentsFrom,
      olderMonths,
    })),
  );

  return useMemo(() => {
    const jobs = appointmentsIn(held.appointments, span);
    return agendasOf(business, consecutiveDays(first, count), jobs, [...held.timeOff.values()]).map((agenda) => ({
      ...agenda,
      knowledge: missingMonths(held, agenda.span).length === 0 ? "known" : knowledge,
    }));
  }, [business, first, count, span, held, knowledge]);
}
