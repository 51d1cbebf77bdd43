import Sqlite from "better-sqlite3";
import { existsSync, mkdtempSync, rmSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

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

/** Replaces the pages in one transaction. Replacing the file would corrupt it under a running server. */
async function overwrite(live: string, source: Sqlite.Database): Promise<void> {
  for (let attempt = 0; attempt < 1000; attempt++) {
    // While another process is writing, better-sqlite3 reports a finished copy of no pages.
    const { totalPages } = await source.backup(live);
    if (totalPages > 0) return;
    await sleep(30);
  }
  throw new Error("The database stayed busy, so nothing was restored. Stop the server and try again.");
}

export async function restore({ dataDir }: Settings, backup: string): Promise<void> {
  const live = existingDatabaseFile(dataDir);
  const stagingDir = mkdtempSync(join(dataDir, "restoring-"));
  try {
    const staged = stage(backup, join(stagingDir, "backup"));
    renewEpochs(staged);
    const replaced = withFile(live, (sqlite) => keepSafetyCopy(sqlite, "restore"));
    await overwrite(live, staged.$client);
    staged.$client.close();
    console.log(`Restored ${backup}. What it replaced is in ${replaced}`);
  } finally {
    rmSync(stagingDir, { recursive: true });
  }
}
