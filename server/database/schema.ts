import { sql } from "drizzle-orm";
import {
  foreignKey,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
  type SQLiteColumn,
} from "drizzle-orm/sqlite-core";

import type { Status, Transaction, WorkingHours } from "@/core/records";

// Instants are text as `toISOString` writes it, which sorts by time and goes out as it is stored.

const flag = () => integer({ mode: "boolean" }).notNull();

export const accounts = sqliteTable("accounts", {
  id: text().primaryKey(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
});

export const sessions = sqliteTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    accountId: text()
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    lastUsedAt: text().notNull(),
  },
  (t) => [index("sessions_by_account").on(t.accountId)],
);

export const businesses = sqliteTable("businesses", {
  id: text().primaryKey(),
  /** Null from the deletion of its account until the business is erased. Nothing else reaches it meanwhile. */
  ownerId: text()
    .unique()
    .references(() => accounts.id, { onDelete: "set null" }),
  name: text().notNull(),
  currency: text().notNull(),
  timeZone: text().notNull(),
  slotStepMin: integer().notNull(),
  capacity: integer().notNull(),
  clientReminderHours: integer().notNull(),
  ownReminderMin: integer().notNull(),
  senderName: text().notNull(),
  workingHours: text({ mode: "json" }).$type<WorkingHours[]>().notNull(),
  createdAt: text().notNull(),
  /** Names one line of history. A restore starts another, in which revisions mean something else. */
  epoch: text().notNull(),
  revision: integer().notNull().default(0),
  /** The revision at which the fields that the owner sets last changed. */
  profileRevision: integer().notNull().default(0),
  balanceMinor: integer().notNull().default(0),
  mailDay: text(),
  mailsThatDay: integer().notNull().default(0),
});

const businessId = () =>
  text()
    .notNull()
    .references(() => businesses.id, { onDelete: "cascade" });

/** Ids are unique within a business only, so that an id which a device chose cannot reach another's record. */
const owned = () => ({ businessId: businessId(), id: text().notNull() });

type Key = Record<"businessId" | "id", SQLiteColumn>;

const keyOf = (t: Key) => primaryKey({ columns: [t.businessId, t.id] });

const pointsAt = (parent: Key, t: Pick<Key, "businessId">, column: SQLiteColumn) =>
  foreignKey({ columns: [t.businessId, column], foreignColumns: [parent.businessId, parent.id] });

export const categories = sqliteTable(
  "categories",
  { ...owned(), name: text().notNull(), sortOrder: integer().notNull() },
  (t) => [keyOf(t)],
);

export const services = sqliteTable(
  "services",
  {
    ...owned(),
    categoryId: text(),
    name: text().notNull(),
    priceMinor: integer().notNull(),
    durationMin: integer().notNull(),
    active: flag(),
  },
  (t) => [keyOf(t), pointsAt(categories, t, t.categoryId)],
);

export const packages = sqliteTable(
  "packages",
  { ...owned(), name: text().notNull(), serviceIds: text({ mode: "json" }).$type<string[]>().notNull() },
  (t) => [keyOf(t)],
);

export const clients = sqliteTable(
  "clients",
  {
    ...owned(),
    name: text().notNull(),
    phone: text(),
    email: text(),
    emailOptOut: flag(),
    note: text(),
    createdAt: text().notNull(),
    searchKey: text().notNull(),
    unsubscribeToken: text().notNull().unique(),
  },
  (t) => [keyOf(t), index("clients_by_search_key").on(t.businessId, t.searchKey, t.id)],
);

export const vehicles = sqliteTable(
  "vehicles",
  {
    ...owned(),
    clientId: text().notNull(),
    make: text().notNull(),
    model: text().notNull(),
    year: integer(),
    plate: text(),
    active: flag(),
    searchKey: text().notNull(),
  },
  (t) => [
    keyOf(t),
    pointsAt(clients, t, t.clientId).onDelete("cascade"),
    index("vehicles_by_client").on(t.businessId, t.clientId, t.id),
    index("vehicles_by_search_key").on(t.businessId, t.searchKey, t.id),
  ],
);

export const timeOff = sqliteTable(
  "time_off",
  { ...owned(), start: text().notNull(), end: text().notNull(), label: text().notNull() },
  (t) => [keyOf(t), index("time_off_by_end").on(t.businessId, t.end)],
);

/** Queries repeat this word for word, which is how SQLite knows that they may use the partial index. */
export const awaitsReminder = sql`status = 'scheduled' and email_reminder and reminder_sent_at is null and not reminder_failed`;

export const appointments = sqliteTable(
  "appointments",
  {
    ...owned(),
    clientId: text(),
    vehicleId: text(),
    start: text().notNull(),
    end: text().notNull(),
    durationMin: integer().notNull(),
    status: text().$type<Status>().notNull(),
    discountMinor: integer().notNull(),
    totalMinor: integer().notNull(),
    note: text(),
    emailReminder: flag(),
    reminderSentAt: text(),
    reminderFailed: flag(),
    version: integer().notNull(),
    updatedAt: text().notNull(),
  },
  (t) => [
    keyOf(t),
    pointsAt(clients, t, t.clientId),
    pointsAt(vehicles, t, t.vehicleId),
    index("appointments_by_start").on(t.businessId, t.start, t.end),
    index("appointments_by_status").on(t.businessId, t.status, t.start, t.end),
    // In the list's whole order, so that a search stops reading a client's history where the page ends.
    index("appointments_by_client").on(t.businessId, t.clientId, t.start, t.id),
    index("appointments_by_vehicle").on(t.businessId, t.vehicleId),
    index("appointments_awaiting_reminder").on(t.businessId, t.start).where(awaitsReminder),
  ],
);

export const appointmentItems = sqliteTable(
  "appointment_items",
  {
    ...owned(),
    appointmentId: text().notNull(),
    position: integer().notNull(),
    serviceId: text().notNull(),
    nameSnapshot: text().notNull(),
    priceMinor: integer().notNull(),
    durationMin: integer().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.businessId, t.appointmentId, t.position] }),
    pointsAt(appointments, t, t.appointmentId).onDelete("cascade"),
    pointsAt(services, t, t.serviceId),
    index("appointment_items_by_service").on(t.businessId, t.serviceId),
  ],
);

/** Whom an email is for, which time it gives, and when it was claimed or sent. */
export interface Mailing {
  clientId: string;
  start: string;
  at: string;
}

/** The reminder job's notes on the appointment with the same id, kept apart so that devices never see them. */
export const reminders = sqliteTable(
  "reminders",
  {
    ...owned(),
    claim: text({ mode: "json" }).$type<Mailing>(),
    lastMailed: text({ mode: "json" }).$type<Mailing>(),
    notBefore: text(),
  },
  (t) => [keyOf(t), pointsAt(appointments, t, t.id).onDelete("cascade")],
);

export const transactions = sqliteTable(
  "transactions",
  {
    ...owned(),
    type: text().$type<Transaction["type"]>().notNull(),
    amountMinor: integer().notNull(),
    category: text().notNull(),
    date: text().notNull(),
    appointmentId: text(),
    note: text(),
  },
  (t) => [
    keyOf(t),
    pointsAt(appointments, t, t.appointmentId).onDelete("cascade"),
    uniqueIndex("transactions_by_appointment").on(t.businessId, t.appointmentId),
    index("transactions_by_date").on(t.businessId, t.date, t.type, t.amountMinor),
  ],
);

/** The revision at which each record was last written. An entry whose record is gone tells of a deletion. */
export const changes = sqliteTable(
  "changes",
  { ...owned(), tableName: text().notNull(), revision: integer().notNull() },
  (t) => [
    primaryKey({ columns: [t.businessId, t.tableName, t.id] }),
    index("changes_by_revision").on(t.businessId, t.revision),
  ],
);
