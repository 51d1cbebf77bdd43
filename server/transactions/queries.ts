import { and, eq, getTableColumns, gte, lt } from "drizzle-orm";
import { randomUUID } from "node:crypto";

import type { RangeQuery } from "@/core/schemas/queries";

import type { Shop } from "../context";
import { transactions } from "../database/schema";
import { storeOf } from "../database/store";

export const transactionStore = storeOf("transaction", transactions, getTableColumns(transactions));

export const listTransactions = (shop: Shop, { from, to, ...page }: RangeQuery) =>
  transactionStore.page(shop, page, {
    where: and(from ? gte(transactions.date, from) : undefined, to ? lt(transactions.date, to) : undefined),
    sortBy: transactions.date,
    order: "desc",
  });

/** Names no client, since it outlives a client's deletion. */
export function recordIncome(shop: Shop, appointmentId: string, amountMinor: number): void {
  if (amountMinor === 0) return;
  const income = { type: "income", category: "Appointment", date: shop.now, note: null } as const;
  transactionStore.insert(shop, { ...income, id: randomUUID(), appointmentId, amountMinor });
}

export function removeIncome(shop: Shop, appointmentId: string): void {
  const [income] = transactionStore.all(shop, eq(transactions.appointmentId, appointmentId));
  if (income) transactionStore.remove(shop, income.id);
}
