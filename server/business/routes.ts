import { Router } from "express";

import { currencyDecimals } from "@/core/money";
import { businessSchema } from "@/core/schemas/business";

import { sessionOf } from "../accounts/sessions";
import { isoOf, type BusinessRow, type Context, type Shop } from "../context";
import { writing } from "../database/open";
import { parse, Refusal } from "../refusal";
import { serviceStore } from "../services/queries";
import { transactionStore } from "../transactions/queries";
import { businessRecord, insertBusiness, updateBusiness } from "./queries";
import { findOwnBusiness } from "./shop";

const businessChangeSchema = businessSchema.partial();

/** Packages and appointments need no look of their own: there are none without a service. */
const holdsAmounts = (shop: Shop) => serviceStore.some(shop) || transactionStore.some(shop);

function changeBusiness(shop: Shop, body: unknown): BusinessRow {
  const change = parse(businessChangeSchema, body);
  const { currency } = shop.business;
  if (change.currency && currencyDecimals(change.currency) !== currencyDecimals(currency) && holdsAmounts(shop)) {
    throw new Refusal(
      "locked",
      `${change.currency} has another number of decimals than ${currency}, so the stored amounts would read wrongly.`,
    );
  }
  return updateBusiness(shop, change);
}

export const businessRoutes = ({ db, settings, clock }: Context): Router =>
  Router()
    .get("/business", (_request, response) => {
      const business = findOwnBusiness(db, response);
      if (!business) throw new Refusal("not_found", "The business is not set up yet.");
      response.json(businessRecord(business, settings));
    })
    .put("/business", (request, response) => {
      const { accountId } = sessionOf(response);
      const now = isoOf(clock());
      const saved = writing(db, () => {
        const business = findOwnBusiness(db, response);
        if (business) return changeBusiness({ db, business, now }, request.body);
        return insertBusiness(db, accountId, parse(businessSchema, request.body), now);
      });
      response.json(businessRecord(saved, settings));
    });
