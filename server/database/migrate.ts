import type Sqlite from "better-sqlite3";
import { readMigrationFiles } from "drizzle-orm/migrator";

import { MIGRATIONS_DIR } from "../config/paths";
import { keepSafetyCopy } from "./copy";

/** The number of migrations that a database has had. */
export const formatOf = (sqlite: Sqlite.Database): number => Number(sqlite.pragma("user_version", { simple: true }));

/** Drizzle's own migrator looks for what is missing before it takes the lock, which two processes can't share. */
export function migrate(sqlite: Sqlite.Database, migrationsFolder = MIGRATIONS_DIR): void {
  const migrations = readMigrationFiles({ migrationsFolder });
  const missing = () => {
    const format = formatOf(sqlite);
    if (format > migrations.length) {
      throw new Error("It was written by a newer release. Upgrade, or restore an older backup.");
    }
    return migrations.slice(format);
  };

  if (missing().length === 0) return;
  if (formatOf(sqlite) > 0) keepSafetyCopy(sqlite, "upgrade");

  // To change a table, a migration drops and rebuilds it, and the drop must not cascade.
  sqlite.pragma("foreign_keys = OFF");
  sqlite
    .transaction(() => {
      for (const migration of missing()) sqlite.exec(migration.sql.join(""));
      if (sqlite.prepare("pragma foreign_key_check").get()) throw new Error("The upgrade would break a reference.");
      sqlite.pragma(`user_version = ${migrations.length}`);
    })
    .immediate();
}
