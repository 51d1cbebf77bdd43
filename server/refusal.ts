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

export const NO_JSON_OBJECT = "Send a JSON object, with the header Content-Type: application/json.";

/** For input of the wrong shape, where the schema has no message of its own. */
const shapeRule: z.core.$ZodErrorMap = ({ code, expected, path }) => {
  if (code !== "invalid_type") return undefined;
  if (!path?.length) return NO_JSON_OBJECT;
  return expected === "object" ? "Use an object with its fields." : "Use a single value.";
};

export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const { data, error } = schema.safeParse(input, { error: shapeRule });
  if (error) throw invalid(fieldErrorsOf(error));
  return data;
}
