import { Router, type Request } from "express";

import { HOUR, MINUTE } from "@/core/dates";
import { signInSchema } from "@/core/schemas/account";

import type { Context } from "../context";
import { jsonBody } from "../http/json-body";
import { addressOf, limiter } from "../http/rate-limits";
import { parse } from "../refusal";
import { closeAccount } from "./erasure";
import { deleteSession, emailKey, findAccount } from "./queries";
import { sessionOf } from "./sessions";
import { signIn } from "./sign-in";

const credentialsIn = (request: Request) => parse(signInSchema, request.body);

export function signInRoutes(context: Context): Router {
  const limitFailures = limiter("Too many wrong passwords. Try again in 15 minutes.", {
    limit: 10,
    windowMs: 15 * MINUTE,
    keyGenerator: (request) => `${addressOf(request)} ${emailKey(credentialsIn(request).email)}`,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_request, response) => response.statusCode !== 401,
  });

  const limitNewAccounts = limiter("Too many new accounts from this address. Try again in an hour.", {
    limit: 100,
    windowMs: HOUR,
    keyGenerator: addressOf,
    skip(request) {
      const { create, email } = credentialsIn(request);
      return !create || findAccount(context.db, email) !== undefined;
    },
  });

  return Router().post("/auth/signin", jsonBody, limitFailures, limitNewAccounts, async (request, response) => {
    response.json(await signIn(context, credentialsIn(request)));
  });
}

export const accountRoutes = ({ db }: Context): Router =>
  Router()
    .post("/auth/signout", (_request, response) => {
      deleteSession(db, sessionOf(response).tokenHash);
      response.status(204).end();
    })
    .delete("/account", (_request, response) => {
      closeAccount(db, sessionOf(response).accountId);
      response.status(204).end();
    });
