import { DELETED_CLIENT } from "@/core/names";
import type { Appointment } from "@/core/records";
import { useCache } from "@/lib/cache/store";

/** Whose job it is, and on which vehicle. */
export function useParties({ clientId, vehicleId }: Pick<Appointment, "clientId" | "vehicleId">) {
  const client = useCache(({ clients }) => (clientId ? clients.get(clientId) : undefined));
  const vehicle = useCache(({ vehicles }) => (vehicleId ? vehicles.get(vehicleId) : undefined));
  return { client, vehicle, clientName: client?.name ?? DELETED_CLIENT };
}
