import type { Changes } from "@/core/changes";
import type { Appointment, Page } from "@/core/records";
import type { Span } from "@/core/spans";
import { failedWith } from "../api/error";
import { get } from "../api/request";
import { useConnection } from "../connection";
import { oneAtATime } from "../one-at-a-time";
import { withChanges, withRecords } from "./apply";
import { missingMonths, spanOfMonth } from "./months";
import { EMPTY_CACHE, useCache } from "./store";

/**
 * Reads that fill the cache take turns. Each is then at least as new as the one before it,
 * so a late answer cannot overwrite a newer one or bring back what was deleted.
 */
const inTurn = oneAtATime();

let waitingRefresh: Promise<void> | undefined;

/** Brings the cache up to date. It never rejects: a failure shows as being offline or signed out. */
export function refresh(): Promise<void> {
  waitingRefresh ??= inTurn(async () => {
    waitingRefresh = undefined;
    try {
      const changes = await get<Changes>("/changes", { since: useCache.getState().cursor ?? undefined });
      useCache.setState((cache) => withChanges(cache, changes), true);
    } catch (error) {
      if (!failedWith(error, "setup_required")) {
        if (!failedWith(error, "unauthorized")) useConnection.setState({ isOffline: true });
        return;
      }
      useCache.setState({ ...EMPTY_CACHE, needsSetup: true }, true);
    }
    useConnection.setState({ isOffline: false, refreshedAt: Date.now() });
  });
  return waitingRefresh;
}

/** Adds appointments to the cache, where the change feed keeps them right from then on. */
function hold(appointments: Appointment[]): void {
  useCache.setState((cache) => {
    const unknown = appointments.filter(({ id, version }) => cache.appointments.get(id)?.version !== version);
    return unknown.length === 0 ? cache : { appointments: withRecords(cache.appointments, unknown) };
  });
}

async function fetchPage(filter: object): Promise<Page<Appointment>> {
  const page = await get<Page<Appointment>>("/appointments", filter);
  hold(page.items);
  return page;
}

/** One page of `GET /appointments`, whose appointments are in the cache afterwards. */
export const loadAppointmentPage = (filter: object): Promise<Page<Appointment>> => inTurn(() => fetchPage(filter));

export const loadAppointment = (id: string): Promise<void> =>
  inTurn(async () => hold([await get<Appointment>(`/appointments/${encodeURIComponent(id)}`)]));

/** Makes sure that the cache knows every appointment in `span`. */
export const loadSpan = (span: Span): Promise<void> =>
  inTurn(async () => {
    for (const month of missingMonths(useCache.getState(), span)) {
      const { start, end } = spanOfMonth(month);
      const range = { from: new Date(start).toISOString(), to: new Date(end).toISOString(), limit: 1000 };
      let cursor: string | null | undefined;
      while (cursor !== null) cursor = (await fetchPage({ ...range, cursor })).nextCursor;
      useCache.setState(({ olderMonths }) => ({ olderMonths: [...olderMonths, month] }));
    }
  });

const ANSWERS_KEPT = 40;

/** Asks the server, and keeps the answer under `key` for the next time and for when it is away. */
export async function loadAnswer(key: string, ask: () => Promise<unknown>): Promise<void> {
  await inTurn(async () => {
    const answer = await ask();
    useCache.setState(({ answers }) => {
      const others = [...answers].filter(([other]) => other !== key);
      return { answers: new Map([...others.slice(1 - ANSWERS_KEPT), [key, answer]]) };
    });
  });
}
