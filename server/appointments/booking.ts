import { FIRST_VERSION, type Appointment } from "@/core/records";
import type { AppointmentChange, AppointmentInput } from "@/core/schemas/appointments";
import { totalsOf } from "@/core/totals";

import type { Shop } from "../context";
import { matches } from "../http/resource";
import { stale } from "../refusal";
import { restartReminder } from "../reminders/claims";
import { recordIncome, removeIncome } from "../transactions/queries";
import { checkBayIsFree, checkStatusAllows } from "./checks";
import { describes, linesFor } from "./lines";
import { saveAppointment } from "./queries";

const withTotals = (appointment: Omit<Appointment, "totalMinor" | "durationMin">): Appointment => ({
  ...appointment,
  ...totalsOf(appointment.items, appointment.discountMinor),
});

export const repeatsBooking = ({ items, bookAnyway, ...fields }: AppointmentInput, stored: Appointment): boolean =>
  matches(fields, stored) && describes(items, stored.items);

export function book(shop: Shop, id: string, { items, bookAnyway, ...fields }: AppointmentInput): void {
  const appointment = withTotals({
    id,
    businessId: shop.business.id,
    vehicleId: null,
    discountMinor: 0,
    note: null,
    emailReminder: true,
    ...fields,
    items: linesFor(shop, items),
    status: "scheduled",
    reminderSentAt: null,
    reminderFailed: false,
    version: FIRST_VERSION,
    updatedAt: shop.now,
  });
  if (!bookAnyway) checkBayIsFree(shop, appointment);
  saveAppointment(shop, appointment);
}

export function changeBooking(shop: Shop, stored: Appointment, change: AppointmentChange): void {
  const { version, items = stored.items, bookAnyway, ...fields } = change;
  const lines = linesFor(shop, items, stored.items);
  const keepsLines = describes(lines, stored.items);

  // A save that is sent again carries the version that it has itself replaced.
  if (keepsLines && matches(fields, stored)) return;
  if (version !== stored.version) throw stale(stored);

  const changed = withTotals({
    ...stored,
    ...fields,
    items: keepsLines ? stored.items : lines,
    version: version + 1,
    updatedAt: shop.now,
  });
  checkStatusAllows(stored, changed);
  if (!bookAnyway) checkBayIsFree(shop, changed, stored);

  const needsOtherEmail = changed.start !== stored.start || changed.clientId !== stored.clientId;
  saveAppointment(shop, needsOtherEmail ? restartReminder(shop, changed) : changed, stored);

  if (changed.status === stored.status) return;
  if (changed.status === "completed") recordIncome(shop, changed.id, changed.totalMinor);
  if (stored.status === "completed") removeIncome(shop, changed.id);
}
