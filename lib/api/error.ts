import type { ErrorCode, ErrorDetails } from "@/core/errors";

/** The server's codes, and the two ways of getting no answer. */
export type FailureCode = ErrorCode | "unreachable" | "timeout";

/** A failed call, with a message that is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export const unreachable = () =>
  new ApiError("unreachable", "Can't reach the server. Check your connection and try again.");

export const failedWith = (error: unknown, ...codes: FailureCode[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);

export const messageOf = (error: unknown): string =>
  error instanceof ApiError ? error.message : "Something went wrong. Please try again.";
