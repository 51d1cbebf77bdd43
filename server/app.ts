import compression from "compression";
import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";

import { MINUTE } from "@/core/dates";

import { hasAccounts } from "./accounts/queries";
import { accountRoutes, signInRoutes } from "./accounts/routes";
import { requireSession, sessionOf } from "./accounts/sessions";
import { appointmentRoutes } from "./appointments/routes";
import { businessRoutes } from "./business/routes";
import { categoryRoutes } from "./categories/routes";
import { changeRoutes } from "./changes/routes";
import { clientImportRoutes } from "./clients/import";
import { clientRoutes } from "./clients/routes";
import { WEB_DIR } from "./config/paths";
import type { Context } from "./context";
import { answerErrors, noSuchAddress } from "./http/errors";
import { jsonBody } from "./http/json-body";
import { limiter } from "./http/rate-limits";
import { webApp } from "./http/web-app";
import { packageRoutes } from "./packages/routes";
import { unsubscribeRoutes } from "./reminders/routes";
import { serviceRoutes } from "./services/routes";
import { timeOffRoutes } from "./time-off/routes";
import { transactionRoutes } from "./transactions/routes";
import { vehicleRoutes } from "./vehicles/routes";
import { walletRoutes } from "./wallet/routes";

const SIGNED_IN_ROUTES = [
  changeRoutes,
  appointmentRoutes,
  clientRoutes,
  clientImportRoutes,
  vehicleRoutes,
  categoryRoutes,
  serviceRoutes,
  packageRoutes,
  timeOffRoutes,
  transactionRoutes,
  walletRoutes,
  businessRoutes,
  accountRoutes,
];

/** A phone's HTTP cache would outlive sign-out. */
const noStore: RequestHandler = (_request, response, next) => {
  response.set("Cache-Control", "no-store");
  next();
};

const limitPerAccount = (limit: number) =>
  limiter("Too many requests. Try again in a minute.", {
    limit,
    windowMs: MINUTE,
    keyGenerator: (_request, response) => sessionOf(response).accountId,
  });

export function createApp(context: Context, webDir = WEB_DIR): Express {
  const { db, settings, log } = context;
  const app = express().set("trust proxy", settings.trustProxy).disable("etag");

  // Upgrading requests to HTTPS would break the app over plain HTTP on a workshop's own network.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use(compression(), webApp(webDir), noStore);

  app.get("/health", (_request, response) => {
    hasAccounts(db); // Throws if the database doesn't answer.
    response.json({ status: "ok" });
  });
  app.use(signInRoutes(context), unsubscribeRoutes(context));

  app.use(requireSession(context));
  if (settings.rateLimitPerMin > 0) app.use(limitPerAccount(settings.rateLimitPerMin));
  app.use(jsonBody, ...SIGNED_IN_ROUTES.map((routes) => routes(context)));

  app.use(() => {
    throw noSuchAddress();
  });
  return app.use(answerErrors(log));
}
