import { eq } from "drizzle-orm";

import type { Database } from "../database/open";
import { given, prepared } from "../database/prepared";
import { accounts, businesses, sessions } from "../database/schema";

export type Account = typeof accounts.$inferSelect;

/** Letter case never tells two accounts apart. */
export const emailKey = (email: string): string => email.trim().normalize().toLowerCase();

export const findAccount = (db: Database, email: string): Account | undefined =>
  db
    .select()
    .from(accounts)
    .where(eq(accounts.email, emailKey(email)))
    .get();

export const hasAccounts = (db: Database): boolean => db.select().from(accounts).limit(1).get() !== undefined;

export const insertAccount = (db: Database, account: Account): Account =>
  db
    .insert(accounts)
    .values({ ...account, email: emailKey(account.email) })
    .returning()
    .get();

/** Whoever knew the old password is signed out. */
export function replacePassword(db: Database, accountId: string, passwordHash: string): void {
  db.update(accounts).set({ passwordHash }).where(eq(accounts.id, accountId)).run();
  db.delete(sessions).where(eq(sessions.accountId, accountId)).run();
}

/** Its sessions go with it, and its business is left without an owner. */
export function deleteAccount(db: Database, accountId: string): void {
  db.delete(accounts).where(eq(accounts.id, accountId)).run();
}

const selectSession = prepared((db) =>
  db
    .select({
      tokenHash: sessions.tokenHash,
      accountId: sessions.accountId,
      lastUsedAt: sessions.lastUsedAt,
      feed: { epoch: businesses.epoch, revision: businesses.revision },
    })
    .from(sessions)
    .leftJoin(businesses, eq(businesses.ownerId, sessions.accountId))
    .where(eq(sessions.tokenHash, given("tokenHash"))),
);

/** Brings the feed's position along, so that a refresh which finds nothing new needs no other read. */
export const findSession = (db: Database, tokenHash: string) => selectSession(db).get({ tokenHash });

export type Session = NonNullable<ReturnType<typeof findSession>>;

export function insertSession(db: Database, session: typeof sessions.$inferInsert): void {
  db.insert(sessions).values(session).run();
}

export function markSessionUsed(db: Database, tokenHash: string, lastUsedAt: string): void {
  db.update(sessions).set({ lastUsedAt }).where(eq(sessions.tokenHash, tokenHash)).run();
}

export function deleteSession(db: Database, tokenHash: string): void {
  db.delete(sessions).where(eq(sessions.tokenHash, tokenHash)).run();
}
