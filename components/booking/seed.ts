import { lineFor } from "@/core/lines";
import type { Appointment } from "@/core/records";
import { wholeMinuteInstant } from "@/core/schemas/fields";
import { vehiclesOf } from "@/lib/cache/derived";
import type { Cache } from "@/lib/cache/store";
import type { Draft } from "./draft";

/** How a new booking starts. The wishes may come from a browser's address, so what makes no sense is left out. */
export function seedFrom(cache: Cache, wishes: { start?: string; clientId?: string }): Partial<Draft> {
  const start = wholeMinuteInstant.safeParse(wishes.start).data;
  const client = cache.clients.get(wishes.clientId ?? "");
  const [vehicle, ...others] = vehiclesOf(cache.vehicles, client?.id ?? null);
  return {
    start: start ? Date.parse(start) : null,
    clientId: client?.id ?? null,
    vehicleId: vehicle && others.length === 0 ? vehicle.id : null,
  };
}

/** The same car and services, at today's prices. */
export function seedToRepeat({ services, vehicles }: Cache, { clientId, vehicleId, items }: Appointment) {
  const offered = ({ serviceId }: { serviceId: string }) =>
    [services.get(serviceId) ?? []].flat().filter(({ active }) => active);
  const seed: Partial<Draft> = {
    clientId,
    vehicleId: vehicles.get(vehicleId ?? "")?.active ? vehicleId : null,
    items: items.flatMap(offered).map(lineFor),
  };
  return { seed, dropped: items.filter((line) => offered(line).length === 0) };
}
