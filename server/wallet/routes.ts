import { Router } from "express";

import type { WalletReport } from "@/core/records";
import { walletQuery } from "@/core/schemas/queries";
import { walletPeriod } from "@/core/wallet-periods";

import { readShop } from "../business/shop";
import { isoOf, type Context, type Shop } from "../context";
import { parse } from "../refusal";
import { sumsDuring } from "./queries";

function walletReport(shop: Shop, query: unknown): WalletReport {
  const { date, period } = parse(walletQuery, query);
  const { start, end, buckets: spans } = walletPeriod(date, period, shop.business.timeZone);
  const buckets = spans.map((span) => ({ start: isoOf(span.start), ...sumsDuring(shop, span) }));
  const incomeMinor = buckets.reduce((sum, bucket) => sum + bucket.incomeMinor, 0);
  const expenseMinor = buckets.reduce((sum, bucket) => sum + bucket.expenseMinor, 0);
  return {
    balanceMinor: shop.business.balanceMinor,
    from: isoOf(start),
    to: isoOf(end),
    incomeMinor,
    expenseMinor,
    netMinor: incomeMinor - expenseMinor,
    buckets,
  };
}

export const walletRoutes = (context: Context): Router =>
  Router().get("/wallet", (request, response) => {
    response.json(readShop(context, response, (shop) => walletReport(shop, request.query)));
  });
