import { Router, type Request, type Response } from "express";

import { findSubscription, setOptOut } from "../clients/queries";
import type { Context } from "../context";
import { subscriptionPage, unknownLinkPage } from "./pages";

const PREFETCH_HEADERS = ["sec-purpose", "purpose", "x-purpose", "x-moz"];

/** Whether a program is only looking at the link, and nobody has followed it. */
const isGlance = (request: Request) =>
  request.method === "HEAD" || PREFETCH_HEADERS.some((name) => /prefetch|preview/i.test(request.get(name) ?? ""));

export function unsubscribeRoutes({ db }: Context): Router {
  function answer(request: Request, response: Response, optOut?: boolean) {
    const token = String(request.query.token);
    const subscription = findSubscription(db, token);
    if (!subscription) return void response.status(404).send(unknownLinkPage);

    const { businessName, emailOptOut } = subscription;
    if (optOut !== undefined && optOut !== emailOptOut) setOptOut(db, token, optOut);
    response.send(subscriptionPage(businessName, token, optOut ?? emailOptOut));
  }

  return Router()
    .get("/unsubscribe", (request, response) => answer(request, response, isGlance(request) ? undefined : true))
    .post("/unsubscribe", (request, response) => answer(request, response, true))
    .post("/resubscribe", (request, response) => answer(request, response, false));
}
