import Sqlite from "better-sqlite3";
import { drizzle } from "drizzle-orm/better-sqlite3";
import { closeSync, mkdirSync, openSync } from "node:fs";
import { join } from "node:path";

import { migrate } from "./migrate";
import { installTriggers } from "./triggers";

export type Database = ReturnType<typeof openDatabase>;

export const databaseFile = (dataDir: string): string => join(dataDir, "scheduler.sqlite");

/** The switch ignores the busy timeout, so two processes that start at once on a new file can collide in it. */
function switchToWal(sqlite: Sqlite.Database, triesLeft = 10): void {
  try {
    sqlite.pragma("journal_mode = WAL");
  } catch (error) {
    if ((error as { code?: string }).code !== "SQLITE_BUSY" || triesLeft === 0) throw error;
    sqlite.exec("begin immediate; rollback"); // Waits for the other process.
    switchToWal(sqlite, triesLeft - 1);
  }
}

/** Opens a database that exists, or `:memory:`, and brings it to this release's format. */
export function openDatabase(file: string) {
  const sqlite = new Sqlite(file, { fileMustExist: true, timeout: 10_000 });
  try {
    sqlite.pragma("synchronous = FULL");
    migrate(sqlite);
    switchToWal(sqlite);
    sqlite.pragma("foreign_keys = ON");
    // Deleted rows would otherwise stay readable in the file's free pages.
    sqlite.pragma("secure_delete = ON");
    // A statement that fires a trigger keeps a journal of its own, which need not survive a crash.
    sqlite.pragma("temp_store = MEMORY");
    installTriggers(sqlite);
  } catch (error) {
    sqlite.close();
    throw error;
  }
  return drizzle(sqlite, { casing: "snake_case" });
}

export function openOrCreateDatabase(dataDir: string): Database {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    // SQLite would make the file readable by all. Its journals take the mode that the file has.
    closeSync(openSync(databaseFile(dataDir), "a", 0o600));
    return openDatabase(databaseFile(dataDir));
  } catch (cause) {
    throw new Error(`Can't open the database in DATA_DIR ${dataDir}: ${(cause as Error).message}`, { cause });
  }
}

/** Checks and writes as one step: the write lock is taken first, so no other process gets in between. */
export const writing = <Result>(db: Database, work: () => Result): Result => db.$client.transaction(work).immediate();

/** Several reads that see one state of the database. */
export const reading = <Result>(db: Database, work: () => Result): Result => db.$client.transaction(work).deferred();
