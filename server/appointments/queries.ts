import { and, eq, getTableColumns, gt, gte, lt, ne, sql, type SQL } from "drizzle-orm";

import { MINUTE } from "@/core/dates";
import { LONGEST_JOB_MIN } from "@/core/limits";
import type { Appointment, Line } from "@/core/records";
import { spanOfJob, type Span } from "@/core/spans";

import { isoOf, type Shop } from "../context";
import { given, givenRow, inBusiness, prepared } from "../database/prepared";
import { appointmentItems, appointments } from "../database/schema";
import { storeOf } from "../database/store";

const { end: endColumn, ...appointmentFields } = getTableColumns(appointments);

const linesInOrder = sql`(
  select json_group_array(json_object(
    'id', id, 'serviceId', service_id, 'nameSnapshot', name_snapshot,
    'priceMinor', price_minor, 'durationMin', duration_min
  ) order by position)
  from appointment_items
  where business_id = appointments.business_id and appointment_id = appointments.id
)`.mapWith((json): Line[] => JSON.parse(json));

export const appointmentStore = storeOf("appointment", appointments, { ...appointmentFields, items: linesInOrder });

/** A job that runs at `instant` began no earlier. Without this bound a search for overlaps would read all history. */
const earliestStartFor = (instant: number) => isoOf(instant - LONGEST_JOB_MIN * MINUTE);

export const endingAfter = (instant: string): SQL | undefined =>
  and(gt(appointments.start, earliestStartFor(Date.parse(instant))), gt(endColumn, instant));

const { id, start, durationMin, status } = appointments;

const selectScheduled = prepared((db) =>
  db
    .select({ id, start, durationMin, status })
    .from(appointments)
    .where(
      and(
        inBusiness(appointments),
        eq(status, "scheduled"),
        gt(start, given("earliest")),
        lt(start, given("to")),
        gt(endColumn, given("from")),
      ),
    ),
);

export const scheduledDuring = ({ db, business }: Shop, span: Span) =>
  selectScheduled(db).all({
    businessId: business.id,
    earliest: earliestStartFor(span.start),
    from: isoOf(span.start),
    to: isoOf(span.end),
  });

const insertLine = prepared((db) => db.insert(appointmentItems).values(givenRow(appointmentItems)));

const deleteLines = prepared((db) =>
  db
    .delete(appointmentItems)
    .where(and(inBusiness(appointmentItems), eq(appointmentItems.appointmentId, given("appointmentId")))),
);

/** Writes an appointment with its lines, over `stored` if there is one. */
export function saveAppointment(shop: Shop, { items, ...fields }: Appointment, stored?: Appointment): void {
  const row = { ...fields, end: isoOf(spanOfJob(fields).end) };
  if (stored) appointmentStore.update(shop, row.id, row);
  else appointmentStore.insert(shop, row);

  if (items === stored?.items) return;
  const key = { businessId: shop.business.id, appointmentId: row.id };
  deleteLines(shop.db).run(key);
  items.forEach((line, position) => insertLine(shop.db).run({ ...line, ...key, position }));
}

export const isVehicleBooked = (shop: Shop, vehicleId: string): boolean =>
  appointmentStore.some(shop, eq(appointments.vehicleId, vehicleId));

const ofClient = ({ business }: Shop, clientId: string) =>
  and(eq(appointments.businessId, business.id), eq(appointments.clientId, clientId));

export const lifetimeSpendOf = (shop: Shop, clientId: string): number =>
  shop.db
    .select({ spend: sql<number | null>`sum(${appointments.totalMinor}) filter (where ${status} = 'completed')` })
    .from(appointments)
    .where(ofClient(shop, clientId))
    .get()?.spend ?? 0;

/** For a client who is being deleted: what lies ahead goes, and the rest stays as history without a name. */
export function releaseAppointmentsOf(shop: Shop, clientId: string): void {
  shop.db
    .delete(appointments)
    .where(and(ofClient(shop, clientId), gte(start, shop.now), ne(status, "completed")))
    .run();
  shop.db
    .update(appointments)
    .set({
      clientId: null,
      vehicleId: null,
      status: sql`iif(${status} = 'scheduled', 'cancelled', ${status})`,
      version: sql`${appointments.version} + 1`,
      updatedAt: shop.now,
    })
    .where(ofClient(shop, clientId))
    .run();
}
