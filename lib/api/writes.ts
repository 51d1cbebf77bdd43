import type { AxiosRequestConfig } from "axios";

import type { FeedTable } from "@/core/changes";
import { changedFields } from "@/core/lists";
import * as Records from "@/core/records";
import type { AppointmentChange, AppointmentInput } from "@/core/schemas/appointments";
import type { BusinessInput, TimeOffInput } from "@/core/schemas/business";
import type { CategoryInput, PackageInput, ServiceInput } from "@/core/schemas/catalogue";
import type { ClientInput, VehicleInput } from "@/core/schemas/clients";
import type { TransactionInput } from "@/core/schemas/transactions";
import { withRecords } from "../cache/apply";
import { useCache, type Cache } from "../cache/store";
import { refresh } from "../cache/sync";
import { OFFLINE, useConnection } from "../connection";
import { memoEach } from "../memo";
import { ApiError, failedWith } from "./error";
import { request } from "./request";

interface Resources {
  categories: { input: CategoryInput; record: Records.Category };
  services: { input: ServiceInput; record: Records.Service };
  packages: { input: PackageInput; record: Records.Package };
  clients: { input: ClientInput; record: Records.Client };
  vehicles: { input: VehicleInput; record: Records.Vehicle };
  "time-off": { input: TimeOffInput; record: Records.TimeOff };
  appointments: { input: AppointmentInput; record: Records.Appointment };
  transactions: { input: TransactionInput; record: Records.Transaction };
}

type Resource = keyof Resources;
type Input<Name extends Resource> = Resources[Name]["input"];
type Stored<Name extends Resource> = Resources[Name]["record"];
type Change<Name extends Resource> = Name extends "appointments" ? AppointmentChange : Partial<Input<Name>>;

/** Every save goes through here. By the time that it settles, the cache shows what the server holds. */
export async function writing<Answer>(save: () => Promise<Answer>): Promise<Answer> {
  try {
    const answer = await save();
    await refresh();
    return answer;
  } catch (error) {
    if (failedWith(error, "unreachable")) {
      throw new ApiError("unreachable", `${OFFLINE}. Try again when the connection is back.`);
    }
    // A refusal often means that another device got there first, and the screen should show how.
    if (!failedWith(error, "timeout")) await refresh();
    throw error;
  }
}

export const write = <Answer>(config: AxiosRequestConfig): Promise<Answer> => writing(() => request<Answer>(config));

const TABLES = {
  categories: "categories",
  services: "services",
  packages: "packages",
  clients: "clients",
  vehicles: "vehicles",
  "time-off": "timeOff",
  appointments: "appointments",
  transactions: undefined,
} satisfies Record<Resource, FeedTable | undefined>;

/** Where the connection is lost between a write and its refresh, the write must not look undone. */
function showIfCutOff(before: Cache, resource: Resource, saved: { id: string }[], deleted: string[]): void {
  const table = TABLES[resource];
  // An unmoved cursor means that the feed has brought nothing newer, and will bring this write again.
  useCache.setState((cache) =>
    useConnection.getState().isOffline && cache.cursor === before.cursor && cache.business === before.business
      ? { currentAnswers: {}, ...(table && { [table]: withRecords<{ id: string }>(cache[table], saved, deleted) }) }
      : cache,
  );
}

async function writeRecord<Name extends Resource>(resource: Name, config: AxiosRequestConfig): Promise<Stored<Name>> {
  const before = useCache.getState();
  const saved = await write<Stored<Name>>(config);
  showIfCutOff(before, resource, [saved], []);
  return saved;
}

export const saveBusiness = (data: Partial<BusinessInput>) =>
  write<Records.Business>({ method: "PUT", url: "/business", data });

export const updateRecord = <Name extends Resource>(resource: Name, id: string, data: Change<Name>) =>
  writeRecord(resource, { method: "PUT", url: `/${resource}/${id}`, data });

/** `id` is chosen once for a draft, so that sending it again can never make a second record. */
export async function createRecord<Name extends Resource>(resource: Name, id: string, input: Input<Name>) {
  try {
    return await writeRecord(resource, { method: "POST", url: `/${resource}`, data: { id, ...input } });
  } catch (error) {
    if (!failedWith(error, "stale")) throw error;
    // An earlier try got through though its answer was lost, and the draft has changed since.
    const { version } = error.details.current as { version?: number };
    if (version !== undefined && version > Records.FIRST_VERSION) throw error;
    return writeRecord(resource, { method: "PUT", url: `/${resource}/${id}`, data: { ...input, version } });
  }
}

const fieldsSent = memoEach((_opened: object) => new Set<string>());

/**
 * What a form changed in the record that it `opened`, so that another device's change to any other field survives.
 * A field that was sent once is always sent again, since a try whose answer was lost may have stored it.
 */
export function editsOf<Fields extends object>(opened: object, input: Fields): Partial<Fields> {
  const sent = fieldsSent(opened);
  for (const name of Object.keys(changedFields(opened, input))) sent.add(name);
  return Object.fromEntries(Object.entries(input).filter(([name]) => sent.has(name))) as Partial<Fields>;
}

/** Saves a form, as a new record or as edits. */
export function saveRecord<Name extends Exclude<Resource, "appointments">>(
  resource: Name,
  target: { id: string; opened: Stored<Name> | undefined },
  input: Input<Name>,
): Promise<Stored<Name>> {
  if (!target.opened) return createRecord(resource, target.id, input);
  return writeRecord(resource, {
    method: "PUT",
    url: `/${resource}/${target.id}`,
    data: editsOf(target.opened, input),
  });
}

export async function deleteRecord(resource: Resource, id: string): Promise<void> {
  const before = useCache.getState();
  await write({ method: "DELETE", url: `/${resource}/${id}` }).catch((error: unknown) => {
    // Gone already is what was wanted.
    if (!failedWith(error, "not_found")) throw error;
  });
  showIfCutOff(before, resource, [], [id]);
}
