import { useMemo, useState } from "react";

import type { Day } from "@/core/dates";
import type { Appointment } from "@/core/records";
import { matcherFor } from "@/core/search";
import { isOverdue } from "@/core/statuses";
import { dayAt, instantAt } from "@/core/zones";
import { useBusiness } from "@/hooks/use-business";
import { useToday } from "@/hooks/use-now";
import { byLatestStart, clientKey, spanOf, vehicleKey } from "@/lib/cache/derived";
import { useCache, type ById } from "@/lib/cache/store";
import { memoEach } from "@/lib/memo";
import { useHistory, type ListFilter } from "./use-history";

export type Row =
  | { kind: "job"; key: string; job: Appointment }
  | { kind: "day"; key: string; day: Day }
  | { kind: "earlier"; key: string };

/** Rows are made, and fetched, this many ahead of the reader. */
const BATCH = 40;

const latestFirst = memoEach((appointments: ById<Appointment>) => [...appointments.values()].sort(byLatestStart));

/** The cached appointments that pass the filter, the latest first. The server's search reads the same keys. */
function useMatches({ status, search }: ListFilter): Appointment[] {
  const appointments = useCache((cache) => cache.appointments);
  const clients = useCache((cache) => cache.clients);
  const vehicles = useCache((cache) => cache.vehicles);

  return useMemo(() => {
    const matches = matcherFor(search);
    const isFound = ({ clientId, vehicleId }: Appointment) => {
      const client = clients.get(clientId ?? "");
      const vehicle = vehicles.get(vehicleId ?? "");
      return (client && matches(clientKey(client))) || (vehicle && matches(vehicleKey(vehicle)));
    };
    const findsAll = matches("");
    return latestFirst(appointments).filter((job) => (!status || job.status === status) && (findsAll || isFound(job)));
  }, [appointments, clients, vehicles, status, search]);
}

function underDays(jobs: Appointment[], timeZone: string, part: string): Row[] {
  const days = jobs.map((job) => dayAt(spanOf(job).start, timeZone));
  return jobs.flatMap((job, index): Row[] => {
    const day = days[index];
    const row: Row = { kind: "job", key: job.id, job };
    return day && day !== days[index - 1] ? [{ kind: "day", key: `${part} ${day}`, day }, row] : [row];
  });
}

/** The list: from today onward, and then back through the earlier days. `skipsUpcoming` starts it at those. */
export function useListing(filter: ListFilter, skipsUpcoming: boolean) {
  const { timeZone } = useBusiness();
  const dayStart = instantAt(useToday(), 0, timeZone);
  const matches = useMatches(filter);
  // A job that came in over midnight still belongs to today.
  const upcoming = skipsUpcoming ? [] : matches.filter((job) => spanOf(job).end > dayStart).reverse();
  const earlier = matches.filter((job) => spanOf(job).end <= dayStart);
  const earlierFrom = (instant: number) => earlier.filter((job) => spanOf(job).start >= instant);

  const key = JSON.stringify([filter.status, filter.search, skipsUpcoming]);
  const [read, setRead] = useState({ key, length: BATCH });
  const length = read.key === key ? read.length : BATCH;
  const history = useHistory(filter, (heldFrom) => upcoming.length + earlierFrom(heldFrom).length <= length);

  // Stray old jobs in the cache would jump about as the pages between them arrive. Offline they are all there is.
  const reached = history.hasFailed ? earlier : earlierFrom(history.heldFrom);
  const shownUpcoming = upcoming.slice(0, length);
  const shownEarlier = reached.slice(0, length - shownUpcoming.length);
  const shown = shownUpcoming.length + shownEarlier.length;
  const divider: Row[] = shownEarlier.length > 0 && !skipsUpcoming ? [{ kind: "earlier", key: "earlier" }] : [];
  const isAllShown = shown === upcoming.length + reached.length;

  return {
    key,
    rows: [
      ...underDays(shownUpcoming, timeZone, "upcoming"),
      ...divider,
      ...underDays(shownEarlier, timeZone, "earlier"),
    ],
    hasUpcoming: upcoming.length > 0,
    mayHaveEarlier: earlier.length > 0 || !history.isComplete,
    overdue: earlier.filter((job) => isOverdue(job, dayStart)).length,
    ending: isAllShown && history.isComplete ? "end" : isAllShown && history.hasFailed ? "unavailable" : "more",
    showMore: () => setRead({ key, length: shown + BATCH }),
  } as const;
}
