import { useMemo } from "react";

import type { FitQuery } from "@/core/slots";
import { useBusiness } from "@/hooks/use-business";
import { useNow } from "@/hooks/use-now";
import { selectBusy } from "@/lib/cache/derived";
import { useCache } from "@/lib/cache/store";

/** The workshop as it stands, ready to be asked where a job fits. A booked job is not in its own way. */
export function useFitQuery(id: string | undefined, durationMin: number): FitQuery {
  const business = useBusiness();
  const everything = useCache(selectBusy);
  const now = useNow();
  const busy = useMemo(() => everything.filter((other) => other.id !== id && other.end > now), [everything, id, now]);
  return useMemo(() => ({ business, busy, durationMin, now }), [business, busy, durationMin, now]);
}
