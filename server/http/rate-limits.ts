import type { Request, RequestHandler } from "express";
import { ipKeyGenerator, rateLimit, type Options } from "express-rate-limit";

import { Refusal } from "../refusal";

export const addressOf = (request: Request): string => ipKeyGenerator(request.ip ?? "");

/** Counts in this process's memory. The library sets `Retry-After` before it calls the handler. */
export const limiter = (message: string, options: Partial<Options>): RequestHandler =>
  rateLimit({ ...options, handler: (_request, _response, next) => next(new Refusal("rate_limited", message)) });
