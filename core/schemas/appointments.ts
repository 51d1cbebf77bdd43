import { z } from "zod";

import { STATUSES } from "../statuses";
import { amount, duration, flag, id, lineList, note, wholeMinuteInstant, wholeNumber } from "./fields";

export const status = z.enum(STATUSES, `Use one of ${STATUSES.join(", ")}.`);

const lineSchema = z.object({
  /** The id of a stored line keeps its snapshot. Any other id, or none, makes a new line. */
  id: id().optional(),
  serviceId: id("Choose a service."),
  priceMinor: amount().optional(),
  durationMin: duration.optional(),
});

export const appointmentSchema = z.object({
  clientId: id("Choose a client."),
  vehicleId: id().nullish(),
  start: wholeMinuteInstant,
  items: lineList(lineSchema),
  discountMinor: amount().optional(),
  note,
  emailReminder: flag.optional(),
  bookAnyway: flag.optional(),
});

export const appointmentChangeSchema = appointmentSchema.partial().extend({
  /** Null only where the client has been deleted. */
  clientId: appointmentSchema.shape.clientId.nullish(),
  version: wholeNumber(0, Number.MAX_SAFE_INTEGER, "Send the version that this change was made to."),
  status: status.optional(),
});

export type LineInput = z.output<typeof lineSchema>;
export type AppointmentInput = z.output<typeof appointmentSchema>;
export type AppointmentChange = z.output<typeof appointmentChangeSchema>;
