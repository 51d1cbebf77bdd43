import type { z } from "zod";

import { fieldErrorsOf, type ErrorCode, type ErrorDetails, type FieldErrors } from "@/core/errors";

/** A request that the rules turn down. Throwing one rolls back the transaction, and its message is fit to show. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export const invalid = (fields: FieldErrors): Refusal =>
  new Refusal("invalid", Object.values(fields).at(-1) ?? "Check what you entered.", { fields });

export const notFound = (noun: string): Refusal => new Refusal("not_found", `That ${noun} doesn't exist any more.`);

export const stale = (current: unknown): Refusal =>
  new Refusal("stale", "This was changed on another device in the meantime.", { current });

export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const { data, error } = schema.safeParse(input);
  if (error) throw invalid(fieldErrorsOf(error));
  return data;
}
