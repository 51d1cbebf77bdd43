import { useShallow } from "zustand/react/shallow";

import { DELETED_CLIENT } from "@/core/names";
import type { Appointment } from "@/core/records";
import { useCache, type Cache } from "@/lib/cache/store";

type Job = Pick<Appointment, "clientId" | "vehicleId">;

/** Whose job it is, and on which vehicle. */
export function partiesOf({ clients, vehicles }: Pick<Cache, "clients" | "vehicles">, { clientId, vehicleId }: Job) {
  const client = clients.get(clientId ?? "");
  return { client, vehicle: vehicles.get(vehicleId ?? ""), clientName: client?.name ?? DELETED_CLIENT };
}

export const useParties = (job: Job) => useCache(useShallow((cache) => partiesOf(cache, job)));
