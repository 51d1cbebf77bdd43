import { and, eq, inArray, lt, or, sql, type SQL } from "drizzle-orm";

import type { AppointmentQuery } from "@/core/schemas/queries";
import { fold } from "@/core/search";

import type { Shop } from "../context";
import { appointments, clients, vehicles } from "../database/schema";
import { appointmentStore, endingAfter } from "./queries";

/**
 * Up to this many clients, it is quicker to read each one's appointments until they fall beyond the page.
 * With more, a walk through the diary in order of time fills a page sooner.
 */
const FEW_CLIENTS = 100;

/** What a search asks of an appointment, and the clients that it can then belong to, if those are few. */
function search({ db, business }: Shop, folded: string): { matches?: SQL; fewClients?: string[] } {
  if (folded === "") return {};
  const hitsIn = (table: typeof clients | typeof vehicles, column: "id" | "client_id") =>
    sql`select ${sql.raw(column)} from ${table} where business_id = ${business.id} and instr(search_key, ${folded})`;

  const owners = db
    .values<[string]>(sql`${hitsIn(clients, "id")} union all ${hitsIn(vehicles, "client_id")} limit ${FEW_CLIENTS + 1}`)
    .flat();
  const isHit = (table: typeof clients | typeof vehicles, id: SQL) =>
    sql`(select instr(search_key, ${folded}) from ${table} where business_id = ${business.id} and id = ${id})`;

  return {
    matches: or(isHit(clients, sql`appointments.client_id`), isHit(vehicles, sql`appointments.vehicle_id`)),
    fewClients: owners.length <= FEW_CLIENTS ? owners : undefined,
  };
}

export function listAppointments(shop: Shop, { from, to, status, clientId, q = "", order, ...page }: AppointmentQuery) {
  const { matches, fewClients } = search(shop, fold(q));
  const clientIds = clientId ? [clientId] : fewClients;
  const filter = and(
    from ? endingAfter(from) : undefined,
    to ? lt(appointments.start, to) : undefined,
    // With no statistics to go by, SQLite would pass over the index by status.
    status ? sql`unlikely(${eq(appointments.status, status)})` : undefined,
    matches,
  );
  // A leading plus hides a term from SQLite's planner, and `unlikely` then decides it for the index by client.
  const where = clientIds
    ? and(sql`unlikely(${inArray(appointments.clientId, clientIds)})`, filter && sql`+(${filter})`)
    : filter;
  return appointmentStore.page(shop, page, { where, sortBy: appointments.start, order });
}
