import { hash, verify } from "@node-rs/argon2";
import { randomUUID } from "node:crypto";

import type { SignInResult } from "@/core/records";
import type { SignInInput } from "@/core/schemas/account";

import { findBusinessOf } from "../business/queries";
import type { Context } from "../context";
import { writing } from "../database/open";
import { Refusal } from "../refusal";
import { findAccount, hasAccounts, insertAccount, type Account } from "./queries";
import { startSession } from "./sessions";

/** The library's defaults are Argon2id with 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password);

const wrongCredentials = () => new Refusal("unauthorized", "The email or the password is wrong.");

export async function signIn(context: Context, input: SignInInput): Promise<SignInResult> {
  const { db, settings } = context;
  const known = findAccount(db, input.email);

  if (known) {
    if (!(await verify(known.passwordHash, input.password))) throw wrongCredentials();
    return writing(db, () => {
      // The password may have been replaced, or the account deleted, while it was being verified.
      if (findAccount(db, input.email)?.passwordHash !== known.passwordHash) throw wrongCredentials();
      return admit(context, known);
    });
  }

  // Hashed even for a refusal, so that the time taken doesn't tell which emails have an account.
  const passwordHash = await hashPassword(input.password);
  if (!input.create) throw wrongCredentials();

  const created = writing(db, () => {
    if (findAccount(db, input.email)) return undefined;
    if (settings.signup === "first" && hasAccounts(db)) {
      throw new Refusal("forbidden", "This server takes no new accounts. Ask whoever runs it.");
    }
    return admit(context, insertAccount(db, { id: randomUUID(), email: input.email, passwordHash }));
  });
  // After a double tap, the slower request finds the account that the quicker one made.
  return created ?? signIn(context, input);
}

const admit = ({ db, clock }: Context, account: Account): SignInResult => ({
  token: startSession(db, account.id, clock()),
  isNew: !findBusinessOf(db, account.id),
  userId: account.id,
});
