import { createInterface } from "node:readline";

import { password } from "@/core/schemas/account";

import { findAccount, replacePassword } from "../accounts/queries";
import { hashPassword } from "../accounts/sign-in";
import type { Settings } from "../config/settings";
import { openDatabase, writing } from "../database/open";
import { parse } from "../refusal";
import { existingDatabaseFile } from "./existing-database";

/** From standard input, because an argument would show in the process list. With no `output`, nothing is echoed. */
async function readPassword(): Promise<string> {
  const terminal = process.stdin.isTTY;
  if (terminal) console.log("Type the new password, which is not shown, and press Enter.");
  const lines = createInterface({ input: process.stdin, terminal });
  const { value = "" } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return value;
}

export async function setPassword({ dataDir }: Settings, email: string): Promise<void> {
  const db = openDatabase(existingDatabaseFile(dataDir));
  try {
    const account = findAccount(db, email);
    if (!account) throw new Error(`No account has the email ${email}.`);
    const passwordHash = await hashPassword(parse(password, await readPassword()));
    writing(db, () => replacePassword(db, account.id, passwordHash));
    console.log(`${account.email} has the new password, and is signed out on every device.`);
  } finally {
    db.$client.close();
  }
}
