import { claimsNewTime, findClash } from "@/core/clashes";
import { busyRecords } from "@/core/load";
import type { Appointment } from "@/core/records";
import type { AppointmentChange } from "@/core/schemas/appointments";
import { spanOfJob } from "@/core/spans";
import { canBecome, STATUS_NAMES } from "@/core/statuses";

import { clientStore } from "../clients/queries";
import type { Shop } from "../context";
import { invalid, notFound, Refusal } from "../refusal";
import { checkOffered } from "../services/offered";
import { timeOffDuring } from "../time-off/queries";
import { vehicleStore } from "../vehicles/queries";
import { keptLines } from "./lines";
import { scheduledDuring } from "./queries";

/** What an appointment already holds may stay, though its service or vehicle has been deactivated since. */
export function checkReferences(shop: Shop, fields: Partial<AppointmentChange>, stored?: Appointment): void {
  const { clientId, vehicleId, items } = { ...stored, ...fields };
  if (!clientId && stored?.clientId) throw invalid({ clientId: "Choose a client." });
  const client = clientId ? clientStore.find(shop, clientId) : undefined;
  const vehicle = vehicleId ? vehicleStore.find(shop, vehicleId) : undefined;

  // A client who doesn't exist is to blame, and not the vehicle.
  if (vehicle && (client || !clientId) && vehicle.clientId !== clientId) {
    throw invalid({ vehicleId: "This vehicle belongs to another client." });
  }
  if (vehicle && !vehicle.active && vehicleId !== stored?.vehicleId) {
    throw invalid({ vehicleId: "This vehicle has been removed." });
  }

  const kept = keptLines(items ?? [], stored?.items ?? []);
  const picks = (items ?? []).map(({ serviceId }, index) => [`items.${index}.serviceId`, serviceId] as const);
  const newPicks = picks.filter((_pick, index) => !kept[index]);
  checkOffered(shop, newPicks);

  if (clientId && !client) throw notFound("client");
  if (vehicleId && !vehicle) throw notFound("vehicle");
}

export function checkStatusAllows(before: Appointment, after: Appointment): void {
  const [was, becomes] = [STATUS_NAMES[before.status], STATUS_NAMES[after.status]];
  if (after.status !== before.status && !canBecome(before.status, after.status)) {
    throw new Refusal("bad_transition", `An appointment can't go from ${was} to ${becomes}.`);
  }
  if (before.status === "scheduled") return;

  const isRebooking = before.status === "cancelled" && after.status === "scheduled";
  const isMoved = after.start !== before.start;
  const isRepriced = after.items !== before.items || after.discountMinor !== before.discountMinor;
  if (isRepriced || (isMoved && !isRebooking)) {
    throw new Refusal("locked", "Only a scheduled appointment can be moved or repriced.");
  }
}

export function checkBayIsFree(shop: Shop, after: Appointment, before?: Appointment): void {
  if (!claimsNewTime(before, after)) return;
  const span = spanOfJob(after);
  const busy = busyRecords(scheduledDuring(shop, span), timeOffDuring(shop, span));
  const clash = findClash({ id: after.id, ...span }, busy, shop.business.capacity);
  if (!clash) return;

  const { appointmentIds, timeOffIds } = clash;
  const message = timeOffIds.length > 0 ? "That time falls in time off." : "No bay is free for all of that time.";
  throw new Refusal("conflict", message, { appointmentIds, timeOffIds });
}
