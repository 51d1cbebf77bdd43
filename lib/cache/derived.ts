import { groupBy } from "@/core/lists";
import { busyRecords } from "@/core/load";
import type { Appointment, Client, Vehicle } from "@/core/records";
import { matcherFor, searchKey } from "@/core/search";
import { overlaps, spanOfJob, type Span } from "@/core/spans";
import { deviceLocale } from "../device/locale";
import { memoEach, memoLast } from "../memo";
import type { ById, Cache } from "./store";

/** Views of the cache. Each is worked out once for the tables that it reads, so they serve as store selectors. */

const collator = memoLast(() => new Intl.Collator(deviceLocale().tag, { numeric: true }));

/** In the locale's order. */
export function sortedByName<Item extends { name: string }>(items: Iterable<Item>): Item[] {
  const { compare } = collator();
  return [...items].sort((a, b) => compare(a.name, b.name));
}

/** The latest start first. */
export const byLatestStart = (a: Appointment, b: Appointment): number => spanOf(b).start - spanOf(a).start;

export const spanOf = memoEach((appointment: Appointment): Span => spanOfJob(appointment));

/** The appointments that touch `span`, in order of their starts. */
export const appointmentsIn = (appointments: ById<Appointment>, span: Span): Appointment[] =>
  [...appointments.values()].filter((job) => overlaps(spanOf(job), span)).sort((a, b) => byLatestStart(b, a));

const busyOf = memoLast((appointments: Cache["appointments"], timeOff: Cache["timeOff"]) =>
  busyRecords([...appointments.values()], [...timeOff.values()]),
);

/** All that holds a bay. */
export const selectBusy = (cache: Cache) => busyOf(cache.appointments, cache.timeOff);

const clientsInOrder = memoEach((clients: ById<Client>) => sortedByName(clients.values()));

const vehiclesByClient = memoEach((vehicles: ById<Vehicle>) =>
  groupBy(
    [...vehicles.values()].filter(({ active }) => active),
    ({ clientId }) => clientId,
  ),
);

const NO_VEHICLES: readonly Vehicle[] = [];

/** A client's active vehicles. */
export const vehiclesOf = (vehicles: ById<Vehicle>, clientId: string | null): readonly Vehicle[] =>
  (clientId && vehiclesByClient(vehicles).get(clientId)) || NO_VEHICLES;

export const clientKey = memoEach(({ name, phone }: Client) => searchKey(name, phone));

export const vehicleKey = memoEach(({ plate }: Vehicle) => searchKey(plate));

/** For each client, in the locale's order, all that finds them. */
export const clientSearchKeys = memoLast((clients: ById<Client>, vehicles: ById<Vehicle>): string[] =>
  clientsInOrder(clients).map((client) =>
    [clientKey(client), ...vehiclesOf(vehicles, client.id).map(vehicleKey)].join(" "),
  ),
);

/** The clients whose name, phone or plate matches, in the locale's order. */
export function searchClients({ clients, vehicles }: Pick<Cache, "clients" | "vehicles">, search: string): Client[] {
  if (search.trim() === "") return clientsInOrder(clients);
  const matches = matcherFor(search);
  const keys = clientSearchKeys(clients, vehicles);
  return clientsInOrder(clients).filter((_, index) => matches(keys[index] ?? ""));
}
