import { once } from "node:events";
import pino from "pino";

import { createApp } from "../app";
import type { Settings } from "../config/settings";
import { openOrCreateDatabase } from "../database/open";
import { listen } from "../http/listen";

/** Serves until the process is told to stop, then finishes what it has in hand. */
export async function serve(settings: Settings): Promise<void> {
  const db = openOrCreateDatabase(settings.dataDir);
  const context = { db, settings, clock: Date.now, log: pino(process.stderr) };
  const stopSignal = Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);

  const listener = await listen(createApp(context), settings);
  console.log(`Car Service Scheduler is at ${listener.url}/app/ and keeps its data in ${settings.dataDir}`);

  await stopSignal;
  await listener.close();
  db.$client.close();
}
