import Sqlite from "better-sqlite3";
import { existsSync, mkdtempSync, rmSync } from "node:fs";
import { join } from "node:path";

import { renewEpochs } from "../business/queries";
import type { Settings } from "../config/settings";
import { copyDatabase, keepSafetyCopy } from "../database/copy";
import { formatOf } from "../database/migrate";
import { openDatabase } from "../database/open";
import { existingDatabaseFile } from "./existing-database";

/** Opens a file as it is, whichever release wrote it. */
function withFile<Result>(file: string, work: (sqlite: Sqlite.Database) => Result): Result {
  const sqlite = new Sqlite(file, { fileMustExist: true });
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
}

export function backUp({ dataDir }: Settings, file: string): void {
  const live = existingDatabaseFile(dataDir);
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`);
  withFile(live, (sqlite) => copyDatabase(sqlite, file));
  console.log(`Backed up to ${file}`);
}

/** Opens a copy of a backup, checked and in this release's format. The backup itself is never written to. */
function stage(backup: string, copy: string) {
  try {
    withFile(backup, (sqlite) => {
      if (formatOf(sqlite) === 0) throw new Error("It is not a backup of this program.");
      if (sqlite.pragma("integrity_check", { simple: true }) !== "ok") throw new Error("It is damaged.");
      copyDatabase(sqlite, copy);
    });
    return openDatabase(copy);
  } catch (error) {
    throw new Error(`Can't restore ${backup}: ${(error as Error).message}`);
  }
}

export async function restore({ dataDir }: Settings, backup: string): Promise<void> {
  const live = existingDatabaseFile(dataDir);
  const stagingDir = mkdtempSync(join(dataDir, "restoring-"));
  try {
    const staged = stage(backup, join(stagingDir, "backup"));
    renewEpochs(staged);
    const replaced = withFile(live, (sqlite) => keepSafetyCopy(sqlite, "restore"));
    // SQLite replaces the pages in one transaction. Replacing the file would corrupt it under a running server.
    await staged.$client.backup(live);
    staged.$client.close();
    console.log(`Restored ${backup}. What it replaced is in ${replaced}`);
  } finally {
    rmSync(stagingDir, { recursive: true });
  }
}
