import { useEffect, useState } from "react";

import { LIMITS } from "@/core/limits";
import type { Status } from "@/core/records";
import { useLoad } from "@/hooks/use-loaded";
import { useCache } from "@/lib/cache/store";
import { loadAppointmentPage } from "@/lib/cache/sync";

export interface ListFilter {
  status: Status | undefined;
  search: string;
}

const PAGE_SIZE = 50;
const TYPING_PAUSE_MS = 250;

function useHasSettled(search: string): boolean {
  const [settled, setSettled] = useState(search);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(search), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [search]);
  return settled === search;
}

interface Progress {
  question: string;
  /** The cache holds every match that starts at or after this. */
  heldFrom: number;
  cursor: string | undefined;
}

/**
 * Pages back through the matches that are older than what the cache always holds. The pages go into the cache,
 * so the list reads from one place, online or not. `wantsMore` is asked with how far back that is complete.
 */
export function useHistory({ status, search }: ListFilter, wantsMore: (heldFrom: number) => boolean) {
  const recentFrom = useCache((cache) => cache.appointmentsFrom);
  const question = JSON.stringify([recentFrom, status, search]);
  const [progress, setProgress] = useState<Progress>();
  const { heldFrom, cursor } = progress?.question === question ? progress : { heldFrom: recentFrom, cursor: undefined };

  async function loadPage() {
    const to = new Date(recentFrom).toISOString();
    const page = await loadAppointmentPage({
      to,
      status,
      q: search.slice(0, LIMITS.text) || undefined,
      order: "desc",
      limit: PAGE_SIZE,
      cursor,
    });
    const oldest = page.nextCursor === null ? undefined : page.items.at(-1);
    setProgress({
      question,
      heldFrom: oldest ? Date.parse(oldest.start) : -Infinity,
      cursor: page.nextCursor ?? undefined,
    });
  }

  const isComplete = heldFrom === -Infinity;
  const isDue = useHasSettled(search) && !isComplete && wantsMore(heldFrom);
  const error = useLoad(isDue ? `${question} ${cursor}` : null, loadPage);
  return { heldFrom, isComplete, hasFailed: error !== undefined };
}
