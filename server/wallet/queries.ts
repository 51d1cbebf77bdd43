import { and, gte, lt, sql } from "drizzle-orm";

import type { Transaction } from "@/core/records";
import type { Span } from "@/core/spans";

import { isoOf, type Shop } from "../context";
import { given, inBusiness, prepared } from "../database/prepared";
import { transactions } from "../database/schema";

const sumOf = (type: Transaction["type"]) =>
  sql<number>`coalesce(sum(${transactions.amountMinor}) filter (where ${transactions.type} = ${type}), 0)`;

const selectSums = prepared((db) =>
  db
    .select({ incomeMinor: sumOf("income"), expenseMinor: sumOf("expense") })
    .from(transactions)
    .where(and(inBusiness(transactions), gte(transactions.date, given("from")), lt(transactions.date, given("to")))),
);

export function sumsDuring({ db, business }: Shop, { start, end }: Span) {
  const sums = selectSums(db).get({ businessId: business.id, from: isoOf(start), to: isoOf(end) });
  return sums ?? { incomeMinor: 0, expenseMinor: 0 };
}
