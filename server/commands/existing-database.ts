import { existsSync } from "node:fs";

import { databaseFile } from "../database/open";

/** A mistyped DATA_DIR must not leave an empty database behind that looks like the shop's. */
export function existingDatabaseFile(dataDir: string): string {
  const file = databaseFile(dataDir);
  if (!existsSync(file))
    throw new Error(`There is no database in ${dataDir}. Check DATA_DIR, or start the server once.`);
  return file;
}
