import { eq } from "drizzle-orm";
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

const selectByOwner = prepared((db) =>
  db
    .select()
    .from(businesses)
    .where(eq(businesses.ownerId, given("ownerId"))),
);

export const findBusinessOf = (db: Database, ownerId: string): BusinessRow | undefined =>
  selectByOwner(db).get({ ownerId });

export const insertBusiness = (db: Database, ownerId: string, input: BusinessInput, createdAt: string): BusinessRow =>
  db
    .insert(businesses)
    .values({ ...input, id: randomUUID(), ownerId, createdAt, epoch: newEpoch() })
    .returning()
    .get();

export function updateBusiness({ db, business }: Shop, change: Partial<BusinessInput>): BusinessRow {
  const revision = business.revision + 1;
  return db
    .update(businesses)
    .set({ ...change, revision, profileRevision: revision })
    .where(eq(businesses.id, business.id))
    .returning()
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
