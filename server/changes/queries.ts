import { and, gt } from "drizzle-orm";

import type { FeedTable } from "@/core/changes";

import type { Shop } from "../context";
import { given, inBusiness, prepared } from "../database/prepared";
import { changes } from "../database/schema";

const selectSince = prepared((db) =>
  db
    .select({ table: changes.tableName, id: changes.id })
    .from(changes)
    .where(and(inBusiness(changes), gt(changes.revision, given("revision")))),
);

/** The records that were written or deleted after `revision`. */
export const touchedSince = ({ db, business }: Shop, revision: number) =>
  selectSince(db).all({ businessId: business.id, revision }) as { table: FeedTable; id: string }[];
