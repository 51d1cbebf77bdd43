import { eq, isNull } from "drizzle-orm";

import type { Database } from "../database/open";
import { prepared } from "../database/prepared";
import * as schema from "../database/schema";

const { businesses } = schema;

/** Each before the tables that it points at, so that no deletion cascades to more rows than were asked for. */
const OWNED_TABLES = [
  schema.appointmentItems,
  schema.reminders,
  schema.transactions,
  schema.appointments,
  schema.vehicles,
  schema.clients,
  schema.packages,
  schema.services,
  schema.categories,
  schema.timeOff,
  schema.changes,
];

const selectOwnerless = prepared((db) =>
  db.select({ id: businesses.id }).from(businesses).where(isNull(businesses.ownerId)),
);

export const findOwnerlessBusiness = (db: Database) => selectOwnerless(db).get();

/** Deletes up to `count` rows of a business, and the business itself if fewer were left. */
export function eraseRowsOf(db: Database, businessId: string, count: number): void {
  let left = count;
  for (const table of OWNED_TABLES) {
    left -= db.delete(table).where(eq(table.businessId, businessId)).limit(left).run().changes;
    if (left === 0) return;
  }
  db.delete(businesses).where(eq(businesses.id, businessId)).run();
}
