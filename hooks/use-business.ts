import type { Business } from "@/core/records";
import { useCache, type Cache } from "@/lib/cache/store";
import { formatsFor, type Formats } from "@/lib/formats";
import { memoLast } from "@/lib/memo";

function businessOf({ business }: Cache): Business {
  if (!business) throw new Error("This screen is shown only after the business is set up.");
  return business;
}

export const useBusiness = (): Business => useCache(businessOf);

const sharedFormats = memoLast(formatsFor);

export function useFormats(): Formats {
  const { timeZone, currency } = useBusiness();
  return sharedFormats(timeZone, currency);
}
