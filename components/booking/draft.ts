import type { DraftLine } from "@/core/lines";
import { changedFields } from "@/core/lists";
import type { Money } from "@/core/money";
import type { Appointment, Status } from "@/core/records";
import { canBecome } from "@/core/statuses";
import type { Reading } from "@/core/text";
import type { BookingStep } from "@/lib/routes";

/** An appointment while it is being edited. Any part may still be missing. */
export interface Draft {
  clientId: string | null;
  vehicleId: string | null;
  items: readonly DraftLine[];
  start: number | null;
  /** As typed. */
  discount: string;
  note: string;
  emailReminder: boolean;
  status: Status;
}

export type EditDraft = (change: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) => void;

export const BLANK_DRAFT: Draft = {
  clientId: null,
  vehicleId: null,
  items: [],
  start: null,
  discount: "",
  note: "",
  emailReminder: true,
  status: "scheduled",
};

export const STEPS = ["client", "services", "time", "summary"] as const satisfies readonly BookingStep[];

export const discountText = (discountMinor: number, money: Money): string =>
  discountMinor === 0 ? "" : money.editable(discountMinor);

export const readDiscount = (typed: string, money: Money): Reading<number> =>
  typed.trim() === "" ? { value: 0 } : money.read(typed);

export const draftOf = (appointment: Appointment, money: Money): Draft => ({
  clientId: appointment.clientId,
  vehicleId: appointment.vehicleId,
  items: appointment.items,
  start: Date.parse(appointment.start),
  discount: discountText(appointment.discountMinor, money),
  note: appointment.note ?? "",
  emailReminder: appointment.emailReminder,
  status: appointment.status,
});

export function missingSteps({ clientId, items, start }: Draft): BookingStep[] {
  const isMissing = { client: !clientId, services: items.length === 0, time: start === null, summary: false };
  return STEPS.filter((step) => isMissing[step]);
}

/**
 * `mine` carried over from the draft that it was made `from` onto a newer one. Where both changed a part, mine stays,
 * unless the newer status locks that part: such a draft could never be saved.
 */
export function rebased(mine: Draft, from: Draft, onto: Draft): Draft {
  const { status: wanted, ...changes } = changedFields(from, mine);
  const status = wanted && canBecome(onto.status, wanted) ? wanted : onto.status;
  if (onto.status !== "scheduled") {
    const isRebooking = onto.status === "cancelled" && status === "scheduled";
    return { ...onto, status, note: changes.note ?? onto.note, start: (isRebooking && changes.start) || onto.start };
  }
  // A vehicle makes sense only with its own client.
  const parties = "clientId" in changes || "vehicleId" in changes ? mine : onto;
  return { ...onto, ...changes, status, clientId: parties.clientId, vehicleId: parties.vehicleId };
}
