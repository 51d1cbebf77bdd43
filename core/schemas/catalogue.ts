import { z } from "zod";

import { amount, duration, flag, id, lineList, requiredText, wholeNumber } from "./fields";

export const categorySchema = z.object({
  name: requiredText("Enter the category's name.", 40),
  sortOrder: wholeNumber(-1_000_000_000, 1_000_000_000).optional(),
});

export const serviceSchema = z.object({
  categoryId: id("Choose a category."),
  name: requiredText("Enter the service's name.", 60),
  priceMinor: amount(),
  durationMin: duration,
  active: flag.optional(),
});

export const serviceChangeSchema = serviceSchema.partial().extend({
  /** Null only where the category has been deleted. */
  categoryId: serviceSchema.shape.categoryId.nullish(),
});

export const packageSchema = z.object({
  name: requiredText("Enter the package's name."),
  /** May repeat a service. */
  serviceIds: lineList(id()),
});

export type CategoryInput = z.output<typeof categorySchema>;
export type ServiceInput = z.output<typeof serviceSchema>;
export type PackageInput = z.output<typeof packageSchema>;
