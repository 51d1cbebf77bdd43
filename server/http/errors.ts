import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";

import { ERROR_STATUS, type ErrorBody } from "@/core/errors";

import { invalid, NO_JSON_OBJECT, Refusal } from "../refusal";

export const noSuchAddress = (): Refusal => new Refusal("not_found", "There is nothing at this address.");

/** Express and its body parser mark the errors that the request is to blame for with a status below 500. */
function refusalFor(error: Error & { status?: number; type?: string }): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.type === "entity.parse.failed") return invalid({ "": NO_JSON_OBJECT });
  if (error.status === 404) return noSuchAddress();
  if (error.status === 413) return new Refusal("too_large", "The request is larger than 1 MB.");
  if (error.status && error.status < 500) return new Refusal("invalid", "The request can't be read.", { fields: {} });
  return undefined;
}

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (error, request, response, _next) => {
    const refusal = refusalFor(error);
    // The route's pattern and not the URL, which may hold a search or a token.
    if (!refusal)
      log.error({ method: request.method, route: request.route?.path, stack: error.stack }, "Request failed");

    const { code, message, details } =
      refusal ?? new Refusal("internal", "The server could not do that. Try again in a moment.");
    response.status(ERROR_STATUS[code]).json({ error: { code, message, ...details } } satisfies ErrorBody);
  };
