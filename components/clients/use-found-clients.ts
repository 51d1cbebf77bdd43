import { useEffect, useMemo } from "react";

import type { Client } from "@/core/records";
import { clientSearchKeys, searchClients } from "@/lib/cache/derived";
import { useCache } from "@/lib/cache/store";

/** About the time that a thumb takes to reach the search field. */
const KEYS_DELAY_MS = 300;

/** The clients that a search finds. Their keys are made once the list is drawn, so the first letter needn't wait. */
export function useFoundClients(search: string): Client[] {
  const clients = useCache((cache) => cache.clients);
  const vehicles = useCache((cache) => cache.vehicles);
  useEffect(() => {
    const timer = setTimeout(() => clientSearchKeys(clients, vehicles), KEYS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [clients, vehicles]);
  return useMemo(() => searchClients({ clients, vehicles }, search), [clients, vehicles, search]);
}
