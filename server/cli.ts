#!/usr/bin/env node
import { backUp, restore } from "./commands/backup";
import { serve } from "./commands/serve";
import { setPassword } from "./commands/set-password";
import { readSettings } from "./config/settings";

const USAGE = `Usage:
  car-service-scheduler                       Serve the API and the browser app
  car-service-scheduler backup <file>         Copy the database, also while it is served
  car-service-scheduler restore <file>        Replace the database with a backup
  car-service-scheduler set-password <email>  Set an account's password, read from standard input

Settings are environment variables: PORT, HOST, DATA_DIR, SMTP_URL, MAIL_FROM, PUBLIC_URL,
REMINDER_INTERVAL_SEC, RATE_LIMIT_PER_MIN, SIGNUP, TRUST_PROXY.`;

const COMMANDS = new Map([
  ["backup", backUp],
  ["restore", restore],
  ["set-password", setPassword],
]);

async function main(words: string[]): Promise<void> {
  const [name, argument, ...extra] = words;
  if (name === undefined) return serve(readSettings(process.env));
  if (words.some((word) => word === "--help" || word === "-h")) return console.log(USAGE);

  const command = COMMANDS.get(name);
  if (!command || !argument || extra.length > 0) throw new Error(USAGE);
  return command(readSettings(process.env), argument);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
