import Sqlite from "better-sqlite3";
import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { describe, expect, test } from "vitest";

import { databaseFile, openOrCreateDatabase } from "./database/open";
import { apiAt, newGarage } from "./testing/api";
import { aFolder, aProcess, aServer, runCommand } from "./testing/fixtures";
import { at } from "./testing/times";

const failure = (cause) => ({ code: 1, stdout: "", stderr: expect.stringMatching(new RegExp(`^.*${cause}.*\n$`)) });
const modeOf = (path) => statSync(path).mode & 0o777;

async function aRunningShop() {
  const env = { DATA_DIR: join(aFolder(), "data") };
  const server = await aProcess(env);
  return { env, server, garage: await newGarage(server.url) };
}

/** Runs `work` while this process holds the database's write lock, for longer than a command takes to start. */
async function whileAnotherWrites({ DATA_DIR }, work) {
  const writer = new Sqlite(databaseFile(DATA_DIR)).exec("begin immediate");
  const [result] = await Promise.all([work(), sleep(2000).then(() => writer.close())]);
  return result;
}

describe("serving", () => {
  test("it names its address and its data, which only the owner can read", async () => {
    const { env, server } = await aRunningShop();
    expect(server.line).toMatch(/http:\/\/127\.0\.0\.1:[1-9]\d*\/app\//);
    expect(server.line).toContain(env.DATA_DIR);
    expect(modeOf(env.DATA_DIR)).toBe(0o700);
    expect(readdirSync(env.DATA_DIR).map((name) => modeOf(join(env.DATA_DIR, name)))).toEqual([0o600, 0o600, 0o600]);
  });

  test("a bad setting, a taken port or a file that is no database stops it with one line", async () => {
    const DATA_DIR = aFolder();
    const { port } = new URL((await aServer()).url);
    expect(await runCommand([], { DATA_DIR, PORT: "eighty" })).toEqual(failure("PORT"));
    expect(await runCommand([], { DATA_DIR, PORT: port })).toEqual(failure(`${port}.*in use`));
    writeFileSync(databaseFile(DATA_DIR), "Dear diary, today I changed four tyres.");
    expect(await runCommand([], { DATA_DIR })).toEqual(failure("DATA_DIR.*not a database"));
  });

  test("it waits for another process that is setting up the same new database", async () => {
    const env = { DATA_DIR: aFolder() };
    openOrCreateDatabase(env.DATA_DIR).$client.exec("pragma journal_mode = delete").close();
    const { url } = await whileAnotherWrites(env, () => aProcess(env));
    expect((await apiAt(url).send("GET", "/health")).status).toBe(200);
  });

  test("an unknown command gets the usage", async () => {
    expect(await runCommand(["bakup", "x"], {})).toMatchObject({ code: 1, stderr: expect.stringContaining("Usage") });
  });
});

test.each(["backup", "restore", "set-password"])("%s creates no database", async (command) => {
  const DATA_DIR = aFolder();
  expect(await runCommand([command, join(DATA_DIR, "x")], { DATA_DIR })).toEqual(failure("no database"));
  expect(readdirSync(DATA_DIR)).toEqual([]);
});

describe("backup and restore", () => {
  test("a busy server goes back to the backup, and its devices drop their caches", async () => {
    const { env, garage } = await aRunningShop();
    const file = join(aFolder(), "monday.sqlite");
    const kept = await garage.book(at("08:00"));
    const { cursor } = await garage.get("/changes");
    expect((await runCommand(["backup", file], env)).code).toBe(0);
    expect(modeOf(file)).toBe(0o600);
    const backup = readFileSync(file);

    await garage.book(at("09:00"));
    const { code, stdout } = await whileAnotherWrites(env, () => runCommand(["restore", file], env));
    expect(code).toBe(0);
    expect(readFileSync(file).equals(backup)).toBe(true);

    const changes = await garage.get(`/changes?since=${cursor}`);
    expect(changes).toMatchObject({ snapshot: {}, changed: { appointments: [kept] } });
    const later = await garage.book(at("09:00"));
    expect((await garage.get(`/changes?since=${changes.cursor}`)).changed).toEqual({ appointments: [later] });

    const replaced = new Sqlite(/is in (.+)\n/.exec(stdout)[1]);
    expect(replaced.prepare("select id from appointments").all()).toHaveLength(2);
    replaced.close();
  });

  test("a backup overwrites nothing, and a restore takes nothing but a whole backup", async () => {
    const { env, garage } = await aRunningShop();
    const before = await garage.get("/changes");
    const file = join(aFolder(), "backup.sqlite");
    expect(await runCommand(["restore", file], env)).toEqual(failure("Can't restore"));
    await runCommand(["backup", file], env);
    expect(await runCommand(["backup", file], env)).toEqual(failure("exists already"));

    const whole = readFileSync(file);
    const fromNewerRelease = Buffer.from(whole);
    fromNewerRelease.writeUInt32BE(999, 60); // Where an SQLite file keeps its `user_version`.
    const withFlippedByte = Buffer.from(whole).fill("!", whole.indexOf(garage.email), whole.indexOf(garage.email) + 1);
    for (const content of ["", "text", whole.subarray(0, whole.length / 2), withFlippedByte, fromNewerRelease]) {
      writeFileSync(file, content);
      expect(await runCommand(["restore", file], env)).toEqual(failure("Can't restore"));
    }
    expect(await garage.get("/changes")).toEqual(before);
    expect(readdirSync(env.DATA_DIR)).toHaveLength(3);
  });
});

test("set-password replaces the password and ends the account's sessions", async () => {
  const { env, server, garage } = await aRunningShop();
  const setPassword = (email, input) => runCommand(["set-password", email], env, input);
  const signIn = (password) => apiAt(server.url).send("POST", "/auth/signin", { email: garage.email, password });

  expect(await setPassword("nobody@example.com", "a new password\n")).toEqual(failure("No account"));
  expect(await setPassword(garage.email, "")).toEqual(failure("8 to 200"));
  expect((await setPassword(garage.email.toUpperCase(), "a new password\n")).code).toBe(0);

  expect((await garage.send("GET", "/business")).status).toBe(401);
  expect((await signIn(garage.password)).status).toBe(401);
  expect((await signIn("a new password")).status).toBe(200);
});
