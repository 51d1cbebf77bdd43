import Sqlite from "better-sqlite3";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { request } from "node:http";
import { expect, onTestFinished, test } from "vitest";

import { databaseFile, openOrCreateDatabase } from "../database/open";
import { apiAt, BUSINESS, newBusiness, newGarage } from "../testing/api";
import { aFolder, aProcess, aServer, refusal } from "../testing/fixtures";
import { aFullGarage, contentsOf } from "../testing/routes";
import { MAIL_ON } from "../testing/test-server";
import { at } from "../testing/times";
import { erasureJob } from "./erasure";

/** Gives the garage more rows than several slices take. */
async function addHistory(garage) {
  const items = Array(50).fill({ serviceId: garage.oil.id });
  for (let count = 0; count < 15; count++) {
    await garage.change(await garage.book(at("08:00"), { items, bookAnyway: true }), { status: "completed" });
  }
}

test("an account with a long history is out of reach at once, and then erased", async () => {
  const server = await aServer({ env: { ...MAIL_ON, SIGNUP: "first" } });
  const garage = await aFullGarage(server);
  await server.runReminders();
  const unsubscribePath = server.sent[0].unsubscribeUrl.replace(MAIL_ON.PUBLIC_URL, "");
  await garage.book(at("14:00", 1));
  await addHistory(garage);

  await garage.delete("/account");
  const sqlite = server.context.db.$client;
  expect(contentsOf(sqlite).appointments).toHaveLength(17);
  expect(await garage.send("GET", "/clients")).toMatchObject(refusal(401, "unauthorized"));
  expect(await garage.send("POST", "/auth/signin", garage)).toMatchObject(refusal(401, "unauthorized"));
  expect((await server.anonymous.send("GET", unsubscribePath)).status).toBe(404);
  await server.runReminders();
  expect(server.sent).toHaveLength(1);

  const successor = await server.newAccount(garage.email);
  await successor.put("/business", BUSINESS);
  expect((await successor.get("/changes")).changed).toEqual({});

  await erasureJob(server.context).run();
  const rowsLeft = Object.entries(contentsOf(sqlite)).flatMap(([table, rows]) => rows.map(() => table));
  expect(rowsLeft.sort()).toEqual(["accounts", "businesses", "sessions"]);
  expect(server.logs).toEqual([]);
});

test("a stop ends the erasure after the slice in hand", async () => {
  const server = await aServer();
  const garage = await server.newGarage();
  await addHistory(garage);
  await garage.delete("/account");

  const job = erasureJob(server.context);
  job.start();
  await job.stop();
  expect(contentsOf(server.context.db.$client).businesses).toHaveLength(1);
});

test("after a crash, two processes finish the erasure between them and touch no other business", async () => {
  const env = { DATA_DIR: aFolder() };
  const crashing = await aProcess(env);
  await newGarage(crashing.url);
  const sqlite = new Sqlite(databaseFile(env.DATA_DIR));
  onTestFinished(() => void sqlite.close());
  const theirRows = contentsOf(sqlite);

  const garage = await newGarage(crashing.url);
  await addHistory(garage);
  await garage.delete("/account");
  await crashing.stop("SIGKILL");

  await Promise.all([aProcess(env), aProcess(env)]);
  await expect.poll(() => contentsOf(sqlite), { timeout: 30_000 }).toEqual(theirRows);
});

test.each(["/account", "/clients/:id"])("DELETE %s leaves no trace of a client in the file", async (path) => {
  const dataDir = aFolder();
  const db = openOrCreateDatabase(dataDir);
  const garage = await (await aServer({ db })).newGarage();
  await garage.delete(path.replace(":id", garage.client.id));
  db.$client.close();

  const file = readFileSync(databaseFile(dataDir), "latin1");
  expect([garage.client.email, garage.vehicle.plate].filter((detail) => file.includes(detail))).toEqual([]);
});

test.each([
  ["PUT", "/business", BUSINESS],
  ["POST", "/clients", { name: "Ben" }],
])("a %s %s whose account is deleted while it arrives is signed out", async (method, path, body) => {
  const { url, token } = await newBusiness((await aServer()).url);
  const headers = { authorization: `Bearer ${token}`, "content-type": "application/json", expect: "100-continue" };
  const arriving = request(url + path, { method, headers });
  await once(arriving, "continue");
  await apiAt(url, token).delete("/account");

  const [response] = await once(arriving.end(JSON.stringify(body)), "response");
  expect(response.resume().statusCode).toBe(401);
});
