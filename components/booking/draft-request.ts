import { fieldErrorsOf } from "@/core/errors";
import type { Money } from "@/core/money";
import type { Appointment } from "@/core/records";
import { appointmentChangeSchema, appointmentSchema } from "@/core/schemas/appointments";
import { ApiError } from "@/lib/api/error";
import { createRecord, updateRecord } from "@/lib/api/writes";
import type { BookingStep } from "@/lib/routes";
import { readDiscount, type Draft } from "./draft";

/** The step on which each field of the API is edited. Any other field is on the summary. */
const STEP_OF_FIELD: Record<string, BookingStep> = {
  clientId: "client",
  vehicleId: "client",
  items: "services",
  start: "time",
};

export const stepOfField = (path: string): BookingStep => STEP_OF_FIELD[path.split(".")[0] ?? ""] ?? "summary";

const invalid = (fields: Record<string, string>) =>
  new ApiError("invalid", Object.values(fields).at(-1) ?? "", { fields });

function fieldsOf(draft: Draft, money: Money, base: Appointment | undefined) {
  const discount = readDiscount(draft.discount, money);
  if (discount.error !== undefined) throw invalid({ discountMinor: discount.error });
  return {
    clientId: draft.clientId,
    vehicleId: draft.vehicleId,
    // The figures that were shown are sent, so that what was quoted is what is stored.
    items: draft.items.map(({ id, serviceId, priceMinor, durationMin }) => ({
      id: base?.items.some((line) => line.id === id) ? id : undefined,
      serviceId,
      priceMinor,
      durationMin,
    })),
    start: draft.start === null ? null : new Date(draft.start).toISOString(),
    discountMinor: discount.value,
    note: draft.note,
    emailReminder: draft.emailReminder,
    status: draft.status,
  };
}

interface Saving {
  draft: Draft;
  /** The version that the draft was made from; without one, the draft is booked under `newId`. */
  base: Appointment | undefined;
  newId: string;
  bookAnyway: boolean;
  money: Money;
}

/** Rejects with an `ApiError`, whether it is the device or the server that refuses. */
export async function sendDraft({ draft, base, newId, bookAnyway, money }: Saving): Promise<Appointment> {
  const fields = fieldsOf(draft, money, base);
  if (!base) {
    const booking = appointmentSchema.safeParse({ ...fields, bookAnyway });
    if (!booking.success) throw invalid(fieldErrorsOf(booking.error));
    return createRecord("appointments", newId, booking.data);
  }
  // All of it, and not only what differs from `base`: a try whose answer was lost may have changed the rest.
  // A deleted client is left out, so that one whom another device has chosen since is reported as `stale`.
  const clientId = fields.clientId ?? undefined;
  const change = appointmentChangeSchema.safeParse({ ...fields, clientId, version: base.version, bookAnyway });
  if (!change.success) throw invalid(fieldErrorsOf(change.error));
  return updateRecord("appointments", base.id, change.data);
}
