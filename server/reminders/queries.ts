import { and, eq, getTableColumns, gt, isNotNull, lte, not, sql, type SQL } from "drizzle-orm";

import { businessFields, hasOwner } from "../business/queries";
import type { Shop } from "../context";
import type { Database } from "../database/open";
import { given, prepared } from "../database/prepared";
import { appointments, awaitsReminder, businesses, clients, reminders } from "../database/schema";
import { storeOf } from "../database/store";

export const reminderStore = storeOf("reminder", reminders, getTableColumns(reminders));

const endOfLeadWindow = sql`strftime('%Y-%m-%dT%H:%M:%fZ', ${given("now")}, ${businesses.clientReminderHours} || ' hours')`;

/** A cross join keeps its order in SQLite: for each business, one look into the index of awaited reminders. */
const selectDueWhere = (where?: SQL) =>
  prepared((db) =>
    db
      .select({
        ownerId: businessFields.ownerId,
        appointmentId: appointments.id,
        clientId: clients.id,
        clientName: clients.name,
        email: sql<string>`${clients.email}`,
        unsubscribeToken: clients.unsubscribeToken,
      })
      .from(businesses)
      .crossJoin(appointments)
      .crossJoin(clients)
      .where(
        and(
          where,
          hasOwner,
          eq(appointments.businessId, businesses.id),
          awaitsReminder,
          gt(appointments.start, given("now")),
          lte(appointments.start, endOfLeadWindow),
          eq(clients.businessId, businesses.id),
          eq(clients.id, appointments.clientId),
          isNotNull(clients.email),
          not(clients.emailOptOut),
        ),
      )
      .orderBy(appointments.start),
  );

const selectAllDue = selectDueWhere();
const selectOneDue = selectDueWhere(and(eq(businesses.id, given("businessId")), eq(appointments.id, given("id"))));

/** Of every business, the soonest first. */
export const allDue = (db: Database, now: string) => selectAllDue(db).all({ now });

export type Due = ReturnType<typeof allDue>[number];

export const findDue = ({ db, business, now }: Shop, id: string): Due | undefined =>
  selectOneDue(db).get({ businessId: business.id, id, now });

const today = ({ now }: Shop) => now.slice(0, 10);

/** Days are counted in UTC, which a change of the business's zone can't start anew. */
export const mailsToday = (shop: Shop): number =>
  shop.business.mailDay === today(shop) ? shop.business.mailsThatDay : 0;

export function countMails(shop: Shop, change: 1 | -1): void {
  shop.db
    .update(businesses)
    .set({ mailDay: today(shop), mailsThatDay: Math.max(0, mailsToday(shop) + change) })
    .where(eq(businesses.id, shop.business.id))
    .run();
}
