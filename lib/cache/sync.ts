import type { Changes } from "@/core/changes";
import type { Appointment, Page } from "@/core/records";
import type { Span } from "@/core/spans";
import { failedWith, unreachable } from "../api/error";
import { get } from "../api/request";
import { useConnection } from "../connection";
import { oneAtATime } from "../one-at-a-time";
import { withAnswer, withChanges, withRecords } from "./apply";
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

/** Only a refresh tries a server that is away. Other reads would each wait out a timeout, and hold up the next. */
const whileOnline = <Result>(read: () => Promise<Result>): Promise<Result> =>
  inTurn(() => (useConnection.getState().isOffline ? Promise.reject(unreachable()) : read()));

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
export const loadAppointmentPage = (filter: object): Promise<Page<Appointment>> => whileOnline(() => fetchPage(filter));

export const loadAppointment = (id: string): Promise<void> =>
  whileOnline(async () => hold([await get<Appointment>(`/appointments/${encodeURIComponent(id)}`)]));

/** Makes sure that the cache knows every appointment in `span`. */
export const loadSpan = (span: Span): Promise<void> =>
  whileOnline(async () => {
    for (const month of missingMonths(useCache.getState(), span)) {
      const { start, end } = spanOfMonth(month);
      const range = { from: new Date(start).toISOString(), to: new Date(end).toISOString(), limit: 1000 };
      let cursor: string | null | undefined;
      while (cursor !== null) cursor = (await fetchPage({ ...range, cursor })).nextCursor;
      useCache.setState(({ olderMonths }) => ({ olderMonths: [...olderMonths, month] }));
    }
  });

/** Asks the server, and keeps the answer under `key` for the next time and for when it is away. */
export const loadAnswer = (key: string, extent: number, ask: () => Promise<unknown>): Promise<void> =>
  whileOnline(async () => {
    const answer = await ask();
    useCache.setState((cache) => withAnswer(cache, key, extent, answer));
  });
