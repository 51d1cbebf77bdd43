import type { Logger } from "pino";

import type { Settings } from "./config/settings";
import type { Database } from "./database/open";
import type { businesses } from "./database/schema";

/** Everything that the server takes from outside, so that a test can hand it something else. */
export interface Context {
  db: Database;
  settings: Settings;
  clock: () => number;
  log: Logger;
}

export type BusinessRow = typeof businesses.$inferSelect & { ownerId: string };

/** One business at one moment. Every query of its records takes this, and reaches no other business. */
export interface Shop {
  db: Database;
  business: BusinessRow;
  now: string;
}

/** How long the work in hand may take after a stop. Docker, the least patient, kills after ten seconds. */
export const STOP_GRACE_MS = 8000;

export const isoOf = (instant: number): string => new Date(instant).toISOString();
