import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

import type { Span } from "@/core/spans";
import { missingMonths } from "@/lib/cache/months";
import { useCache } from "@/lib/cache/store";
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

  const start = useEffectEvent((startedKey: string) => {
    load().then(
      () => setFailure(undefined),
      (error: unknown) => setFailure({ key: startedKey, error, refreshedAt: useConnection.getState().refreshedAt }),
    );
  });
  useEffect(() => {
    if (key !== null && !hasFailed) start(key);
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
export function useAnswer<Answer>(key: string, ask: () => Promise<Answer>, extent = 0) {
  const isFocused = useIsFocused();
  const cursor = useCache((cache) => (isFocused ? cache.cursor : null));
  const answer = useCache(({ answers }) => answers.get(key)) as Answer | undefined;
  const error = useLoad(cursor && `${extent} of ${key} at ${cursor}`, () => loadAnswer(key, ask));
  return { answer, error };
}
