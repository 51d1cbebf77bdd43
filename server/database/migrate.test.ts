import Sqlite from "better-sqlite3";
import { cpSync, existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";

import { MIGRATIONS_DIR } from "../config/paths";
import { apiAt, PASSWORD } from "../testing/api";
import { aFolder, aServer } from "../testing/fixtures";
import { contentsOf } from "../testing/routes";
import { formatOf, migrate } from "./migrate";
import { databaseFile, openOrCreateDatabase } from "./open";

const FORMATS_DIR = join(import.meta.dirname, "../testing/formats");
const journal = JSON.parse(readFileSync(join(MIGRATIONS_DIR, "meta/_journal.json"), "utf8"));
const FORMAT = journal.entries.length;

function aCopyOfFormat(format) {
  const dataDir = aFolder();
  cpSync(join(FORMATS_DIR, `${format}.sqlite`), databaseFile(dataDir));
  return dataDir;
}

function open(file) {
  const sqlite = new Sqlite(file);
  onTestFinished(() => void sqlite.close());
  return sqlite;
}

/** The migrations of a later release, which has one more. */
function migrationsWith(statements) {
  const folder = aFolder();
  cpSync(MIGRATIONS_DIR, folder, { recursive: true });
  writeFileSync(join(folder, "next.sql"), statements);
  writeFileSync(join(folder, "meta/_journal.json"), JSON.stringify({ entries: [...journal.entries, { tag: "next" }] }));
  return folder;
}

test("a filled database of this format is committed", () => {
  const hint = "Run: npx tsx server/testing/record-format.ts";
  expect(existsSync(join(FORMATS_DIR, `${FORMAT}.sqlite`)), hint).toBe(true);
});

test.each(Array.from({ length: FORMAT }, (_, index) => index + 1))("format %i opens whole", async (format) => {
  const { email, answers } = JSON.parse(readFileSync(join(FORMATS_DIR, `${format}.json`), "utf8"));
  const db = openOrCreateDatabase(aCopyOfFormat(format));
  onTestFinished(() => void db.$client.close());
  const server = await aServer({ db });

  const { token } = await server.anonymous.post("/auth/signin", { email, password: PASSWORD });
  const api = apiAt(server.url, token);
  for (const [path, answer] of Object.entries(answers)) expect(await api.get(path), path).toMatchObject(answer);
  await api.put("/business", { capacity: 5 });
});

test("an upgrade keeps a copy of the old database, and rebuilding a table loses no row", () => {
  const dataDir = aCopyOfFormat(FORMAT);
  const sqlite = open(databaseFile(dataDir));
  const before = contentsOf(sqlite);
  const migrations = migrationsWith(`
    create table rebuilt (id text primary key, email text, password_hash text);
    insert into rebuilt select id, email, password_hash from accounts;
    drop table accounts;
    alter table rebuilt rename to accounts;`);

  migrate(sqlite, migrations);
  migrate(sqlite, migrations);
  expect([formatOf(sqlite), contentsOf(sqlite)]).toEqual([FORMAT + 1, before]);

  const copies = readdirSync(dataDir).filter((name) => name.includes("before-upgrade"));
  expect(copies).toHaveLength(1);
  const copy = open(join(dataDir, copies[0]));
  expect([formatOf(copy), contentsOf(copy)]).toEqual([FORMAT, before]);
});

test.each([
  ["fails half-way", "delete from changes; not sql;"],
  ["would break a reference", "delete from clients;"],
])("an upgrade that %s changes nothing", (_case, statements) => {
  const sqlite = open(databaseFile(aCopyOfFormat(FORMAT)));
  const before = contentsOf(sqlite);
  expect(() => migrate(sqlite, migrationsWith(statements))).toThrow();
  expect([formatOf(sqlite), contentsOf(sqlite)]).toEqual([FORMAT, before]);
});

test("a database from a newer release is refused, and left as it is", () => {
  const dataDir = aCopyOfFormat(FORMAT);
  migrate(open(databaseFile(dataDir)), migrationsWith("create table later (id);"));
  const before = readFileSync(databaseFile(dataDir));
  expect(() => openOrCreateDatabase(dataDir)).toThrow("newer release");
  expect(readFileSync(databaseFile(dataDir)).equals(before)).toBe(true);
});

// No test can cut the power, so this one holds the settings that make a commit survive it.
test("every commit is synced to disk, also after a restart", () => {
  const dataDir = aFolder();
  openOrCreateDatabase(dataDir).$client.close();
  const sqlite = openOrCreateDatabase(dataDir).$client;
  const settings = ["journal_mode", "synchronous"].map((name) => sqlite.pragma(name, { simple: true }));
  sqlite.close();
  expect(settings).toEqual(["wal", 2]);
});
