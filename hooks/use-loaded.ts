import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import type { Span } from "@/core/spans";
import { missingMonths } from "@/lib/cache/months";
import { useCache, type Cache } from "@/lib/cache/store";
import { loadAnswer, loadAppointment, loadSpan } from "@/lib/cache/sync";
import { useConnection } from "@/lib/connection";

/**
 * Runs `load` whenever `key` changes, and not at all while it is null. What `load` fetches goes into the cache,
 * so only its failure is returned. After a failure it tries again with each refresh that gets through.
 */
export function useLoad(key: string | null, load: () => Promise<void>): unknown {
  const [failure, setFailure] = useState<{ key: string; error: unknown; refreshedAt: number | null }>();
  const isRetryDue = useConnection(({ refreshedAt }) => failure?.key === key && failure.refreshedAt !== refreshedAt);
  const hasFailed = failure?.key === key && !isRetryDue;

  // Not `useEffectEvent`: inside a `memo` component, React 19.2 keeps the function of the first render.
  const latestLoad = useRef(load);
  useEffect(() => void (latestLoad.current = load));
  useEffect(() => {
    if (key === null || hasFailed) return;
    latestLoad.current().then(
      () => setFailure(undefined),
      (error: unknown) => setFailure({ key, error, refreshedAt: useConnection.getState().refreshedAt }),
    );
  }, [key, hasFailed]);

  return hasFailed ? failure.error : undefined;
}

export type Knowledge = "known" | "loading" | "unavailable";

/** Whether the cache holds every appointment in `span`, fetching them if not. Only known time may look free. */
export function useKnownSpan(span: Span): Knowledge {
  const missing = useCache((cache) => missingMonths(cache, span).join());
  const error = useLoad(missing || null, () => loadSpan(span));
  if (!missing) return "known";
  return error ? "unavailable" : "loading";
}

/** An appointment by id, fetched if it is older than what the cache holds. */
export function useAppointment(id: string | undefined) {
  const appointment = useCache(({ appointments }) => (id ? appointments.get(id) : undefined));
  const error = useLoad(id && !appointment ? id : null, () => loadAppointment(id ?? ""));
  return { appointment, error };
}

/**
 * The server's last answer to a question, asked again after every write while the screen is in view.
 * `key` must say all that `ask` depends on, and `ask` must call `get` rather than a loader of the cache.
 * A new `extent` asks for more of the same answer, which stays in view meanwhile.
 */
export function useAnswer<Answer>(key: string, ask: () => Promise<Answer>, extent = 0): Asked<Answer> {
  const isFocused = useIsFocused();
  const isCurrent = ({ currentAnswers }: Cache) => (currentAnswers[key] ?? -1) >= extent;
  const dueAt = useCache((cache) => (isFocused && !isCurrent(cache) ? cache.cursor : null));
  const answer = useCache(({ answers }) => answers.get(key)) as Answer | undefined;
  const error = useLoad(dueAt && `${extent} of ${key} at ${dueAt}`, () => loadAnswer(key, extent, ask));
  return { answer, error };
}

export interface Asked<Answer> {
  answer: Answer | undefined;
  error: unknown;
}

/** A figure of an answer. One that is not known must never read as zero. */
export function figureOf<Answer>({ answer, error }: Asked<Answer>, format: (answer: Answer) => string): string {
  if (answer !== undefined) return format(answer);
  return error ? "Not loaded" : "…";
}

export const isOutdated = ({ answer, error }: Asked<unknown>): boolean => answer !== undefined && error !== undefined;
