import type Sqlite from "better-sqlite3";
import { randomBytes } from "node:crypto";
import { rmSync, writeFileSync } from "node:fs";

/** Writes one consistent state of a database, which may be in use, to a new file that only its owner can read. */
export function copyDatabase(sqlite: Sqlite.Database, file: string): void {
  writeFileSync(file, "", { flag: "wx", mode: 0o600 });
  try {
    sqlite.prepare("vacuum into ?").run(file);
  } catch (error) {
    rmSync(file);
    throw error;
  }
}

/** A copy beside the database, to go back to. Gives its path. */
export function keepSafetyCopy(sqlite: Sqlite.Database, occasion: string): string {
  const today = new Date().toISOString().slice(0, 10);
  const file = `${sqlite.name}.before-${occasion}-${today}-${randomBytes(3).toString("hex")}`;
  copyDatabase(sqlite, file);
  return file;
}
