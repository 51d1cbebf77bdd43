import { z } from "zod";

import { status } from "./appointments";
import { day, id, instantOfAnyYear, text, wholeNumber } from "./fields";

export const pageQuery = z.object({
  limit: z.string().transform(Number).pipe(wholeNumber(1, 1000)).default(500),
  cursor: z.string().optional(),
});

/** A range may reach past the years that records have: the last week of 2100 ends in 2101. */
export const rangeQuery = pageQuery.extend({ from: instantOfAnyYear.optional(), to: instantOfAnyYear.optional() });

export const vehicleQuery = pageQuery.extend({ clientId: id().optional() });

export const appointmentQuery = rangeQuery.extend({
  status: status.optional(),
  clientId: id().optional(),
  q: text().optional(),
  order: z.enum(["asc", "desc"], "Use asc or desc.").default("asc"),
});

export const walletQuery = z.object({
  period: z.enum(["day", "week", "month", "year"], "Use day, week, month or year."),
  date: day,
});

export type PageQuery = z.output<typeof pageQuery>;
export type RangeQuery = z.output<typeof rangeQuery>;
export type VehicleQuery = z.output<typeof vehicleQuery>;
export type AppointmentQuery = z.output<typeof appointmentQuery>;
