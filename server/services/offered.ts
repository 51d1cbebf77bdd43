import type { Shop } from "../context";
import { invalid } from "../refusal";
import { serviceStore } from "./queries";

/** Refuses a service that is deactivated, and then one that doesn't exist. Takes pairs of field path and id. */
export function checkOffered(shop: Shop, picks: readonly (readonly [path: string, serviceId: string])[]): void {
  const withdrawn = picks.filter(([, id]) => serviceStore.find(shop, id)?.active === false);
  if (withdrawn.length > 0) {
    throw invalid(Object.fromEntries(withdrawn.map(([path]) => [path, "This service is no longer offered."])));
  }
  for (const [, id] of picks) serviceStore.get(shop, id);
}
