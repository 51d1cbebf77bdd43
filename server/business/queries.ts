import { eq, getTableColumns, isNotNull, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";

import type { Business } from "@/core/records";
import type { BusinessInput } from "@/core/schemas/business";

import type { Settings } from "../config/settings";
import type { BusinessRow, Shop } from "../context";
import type { Database } from "../database/open";
import { given, prepared } from "../database/prepared";
import { businesses } from "../database/schema";
import { randomToken } from "../tokens";

const newEpoch = () => randomToken(9);

/** A query that does not start from an account needs this, or it would reach a business that is being erased. */
export const hasOwner = isNotNull(businesses.ownerId);

/** Typed for queries that find only businesses with an owner. */
export const businessFields = { ...getTableColumns(businesses), ownerId: sql<string>`${businesses.ownerId}` };

const selectByOwner = prepared((db) =>
  db
    .select(businessFields)
    .from(businesses)
    .where(eq(businesses.ownerId, given("ownerId"))),
);

export const findBusinessOf = (db: Database, ownerId: string): BusinessRow | undefined =>
  selectByOwner(db).get({ ownerId });

export const insertBusiness = (db: Database, ownerId: string, input: BusinessInput, createdAt: string): BusinessRow =>
  db
    .insert(businesses)
    .values({ ...input, id: randomUUID(), ownerId, createdAt, epoch: newEpoch() })
    .returning(businessFields)
    .get();

export function updateBusiness({ db, business }: Shop, change: Partial<BusinessInput>): BusinessRow {
  const revision = business.revision + 1;
  return db
    .update(businesses)
    .set({ ...change, revision, profileRevision: revision })
    .where(eq(businesses.id, business.id))
    .returning(businessFields)
    .get();
}

/** Makes every device drop its cache. No two businesses share an epoch, so a cursor fits only its own. */
export function renewEpochs(db: Database): void {
  for (const { id } of db.select({ id: businesses.id }).from(businesses).all()) {
    db.update(businesses).set({ epoch: newEpoch() }).where(eq(businesses.id, id)).run();
  }
}

export function businessRecord(row: BusinessRow, settings: Settings): Business {
  const { epoch, revision, profileRevision, balanceMinor, mailDay, mailsThatDay, ...profile } = row;
  return { ...profile, emailConfigured: settings.mail !== undefined };
}
