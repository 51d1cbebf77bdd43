import { useMemo } from "react";

import { historyGroupOf, type HistoryGroup } from "@/core/client-history";
import { groupBy } from "@/core/lists";
import type { Appointment } from "@/core/records";
import { useNow } from "@/hooks/use-now";
import { usePagedAnswer } from "@/hooks/use-paged-answer";
import { byLatestStart, spanOf } from "@/lib/cache/derived";
import { useCache } from "@/lib/cache/store";

/** A client's appointments over all time: the cache has the recent and future ones, and the server the rest. */
export function useClientHistory(clientId: string) {
  const now = useNow();
  const cached = useCache((cache) => cache.appointments);
  const cachedFrom = useCache((cache) => cache.appointmentsFrom);
  const filter = { clientId, to: new Date(cachedFrom).toISOString(), order: "desc" };
  const { items: older, ...paging } = usePagedAnswer<Appointment>("/appointments", filter);

  const groups = useMemo((): Record<HistoryGroup, Appointment[]> => {
    const recent = [...cached.values()].filter((job) => job.clientId === clientId && spanOf(job).end > cachedFrom);
    // A job can be in both, and the cache's copy is the newer.
    const jobs = new Map([...older, ...recent].map((job) => [job.id, job]));
    const grouped = groupBy([...jobs.values()].sort(byLatestStart), (job) => historyGroupOf(job, now));
    return {
      upcoming: grouped.get("upcoming")?.reverse() ?? [],
      overdue: grouped.get("overdue") ?? [],
      visits: grouped.get("visits") ?? [],
      missed: grouped.get("missed") ?? [],
    };
  }, [cached, cachedFrom, clientId, older, now]);

  return { groups, paging };
}
