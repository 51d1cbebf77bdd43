import type { ZodError } from "zod";

export const ERROR_STATUS = {
  invalid: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  stale: 409,
  bad_transition: 409,
  locked: 409,
  in_use: 409,
  setup_required: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** Dotted path → message. */
export type FieldErrors = Record<string, string>;

export interface ErrorDetails {
  fields?: FieldErrors;
  appointmentIds?: string[];
  timeOffIds?: string[];
  /** With `stale`: the stored record. */
  current?: unknown;
}

export interface ErrorBody {
  error: { code: ErrorCode; message: string } & ErrorDetails;
}

/** The first complaint about each field. */
export function fieldErrorsOf(error: ZodError): FieldErrors {
  return Object.fromEntries([...error.issues].reverse().map((issue) => [issue.path.join("."), issue.message]));
}
