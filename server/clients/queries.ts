import { and, eq, getTableColumns } from "drizzle-orm";

import type { Client } from "@/core/records";
import type { ClientInput } from "@/core/schemas/clients";
import type { PageQuery } from "@/core/schemas/queries";
import { searchKey } from "@/core/search";

import { hasOwner } from "../business/queries";
import type { Shop } from "../context";
import type { Database } from "../database/open";
import { businesses, clients } from "../database/schema";
import { storeOf } from "../database/store";
import { randomToken } from "../tokens";

const { searchKey: searchKeyColumn, unsubscribeToken, ...clientFields } = getTableColumns(clients);

export const clientStore = storeOf("client", clients, clientFields);

export const listClients = (shop: Shop, query: PageQuery) => clientStore.page(shop, query, { sortBy: searchKeyColumn });

const columnsOf = ({ name, phone = null, email = null, note = null }: ClientInput) => ({
  name,
  phone,
  email,
  note,
  searchKey: searchKey(name, phone),
});

export function insertClient(shop: Shop, id: string, input: ClientInput): void {
  const fresh = { id, emailOptOut: false, createdAt: shop.now, unsubscribeToken: randomToken(24) };
  clientStore.insert(shop, { ...fresh, ...columnsOf(input) });
}

export function updateClient(shop: Shop, stored: Client, change: Partial<ClientInput>): void {
  clientStore.update(shop, stored.id, columnsOf({ ...stored, ...change }));
}

export const findSubscription = (db: Database, token: string) =>
  db
    .select({ businessName: businesses.name, emailOptOut: clients.emailOptOut })
    .from(clients)
    .innerJoin(businesses, eq(businesses.id, clients.businessId))
    .where(and(eq(unsubscribeToken, token), hasOwner))
    .get();

export function setOptOut(db: Database, token: string, emailOptOut: boolean): void {
  db.update(clients).set({ emailOptOut }).where(eq(unsubscribeToken, token)).run();
}
