import { overbookedIds } from "@/core/clashes";
import { selectBusy } from "@/lib/cache/derived";
import { useCache, type Cache } from "@/lib/cache/store";
import { memoLast } from "@/lib/memo";

const overbookedOf = memoLast(overbookedIds);

export const selectOverbooked = (cache: Cache): ReadonlySet<string> =>
  overbookedOf(selectBusy(cache), cache.business?.capacity ?? Infinity);

/** Whether the job overflows the bays or stands in time off. */
export const useIsOverbooked = (id: string | undefined): boolean =>
  useCache((cache) => id !== undefined && selectOverbooked(cache).has(id));
