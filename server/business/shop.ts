import type { Response } from "express";

import { checkStillSignedIn, sessionOf } from "../accounts/sessions";
import { isoOf, type BusinessRow, type Context, type Shop } from "../context";
import { reading, writing, type Database } from "../database/open";
import { Refusal } from "../refusal";
import { findBusinessOf } from "./queries";

/** The signed-in account's business, if it has been set up. */
export function findOwnBusiness(db: Database, response: Response): BusinessRow | undefined {
  const business = findBusinessOf(db, sessionOf(response).accountId);
  if (!business) checkStillSignedIn(db, response);
  return business;
}

/** The business is read inside the transaction, since another request may just have changed its bays. */
const inShop =
  (transaction: typeof writing) =>
  <Result>({ db, clock }: Context, response: Response, work: (shop: Shop) => Result): Result =>
    transaction(db, () => {
      const business = findOwnBusiness(db, response);
      if (!business) throw new Refusal("setup_required", "Set up the business first.");
      return work({ db, business, now: isoOf(clock()) });
    });

/** Runs `work` on the signed-in account's business, as one transaction. */
export const readShop = inShop(reading);
export const writeShop = inShop(writing);
