import type { RequestHandler, Response } from "express";
import { createHash } from "node:crypto";

import { DAY } from "@/core/dates";

import { isoOf, type Context } from "../context";
import type { Database } from "../database/open";
import { Refusal } from "../refusal";
import { randomToken } from "../tokens";
import { findSession, insertSession, markSessionUsed, type Session } from "./queries";

const EXPIRES_UNUSED_AFTER = 90 * DAY;

const hashOf = (token: string) => createHash("sha256").update(token).digest("base64url");

const signedOut = () => new Refusal("unauthorized", "Sign in to go on.");

/** Gives the token, of which only the hash is kept. */
export function startSession(db: Database, accountId: string, now: number): string {
  const token = randomToken(32);
  insertSession(db, { tokenHash: hashOf(token), accountId, lastUsedAt: isoOf(now) });
  return token;
}

export const requireSession =
  ({ db, clock, log }: Context): RequestHandler =>
  (request, response, next) => {
    const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "") ?? [];
    const session = token ? findSession(db, hashOf(token)) : undefined;
    const unusedFor = session ? clock() - Date.parse(session.lastUsedAt) : Infinity;
    if (!session || unusedFor >= EXPIRES_UNUSED_AFTER) throw signedOut();

    try {
      if (unusedFor >= DAY) markSessionUsed(db, session.tokenHash, isoOf(clock()));
    } catch (error) {
      // With a full disk the owner can still read the diary.
      log.warn({ error: String(error) }, "Could not note the use of a session");
    }
    response.locals.session = session;
    next();
  };

/** For handlers behind `requireSession`. */
export const sessionOf = (response: Response): Session => response.locals.session;

/** The account may have been deleted while the request's body was arriving. */
export function checkStillSignedIn(db: Database, response: Response): void {
  if (!findSession(db, sessionOf(response).tokenHash)) throw signedOut();
}
