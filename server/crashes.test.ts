import Sqlite from "better-sqlite3";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";

import { DAY, HOUR } from "@/core/dates";

import { databaseFile } from "./database/open";
import { apiAt, newGarage } from "./testing/api";
import { aFolder, aProcess, aServer, refusal } from "./testing/fixtures";
import { seededRandom } from "./testing/random";
import { anSmtpServer } from "./testing/smtp";
import { MAIL_ON } from "./testing/test-server";
import { at, NOW } from "./testing/times";

const isDown = (url) =>
  fetch(`${url}/health`).then(
    () => false,
    () => true,
  );

test("killed in mid-write 20 times, it keeps every acknowledged write and no half of one", async () => {
  const DATA_DIR = aFolder();
  const random = seededRandom(20);
  let server = await aProcess({ DATA_DIR });
  const garage = await newGarage(server.url);
  // Many lines make a long write, so that most kills fall inside one.
  const booking = garage.booking(at("08:00"), {
    items: Array(50).fill({ serviceId: garage.oil.id }),
    bookAnyway: true,
  });
  const acknowledged = new Map();

  async function bookAndComplete(api) {
    const { id, version } = await api.post("/appointments", booking);
    acknowledged.set(id, expect.any(String));
    await api.put(`/appointments/${id}`, { version, status: "completed" });
    acknowledged.set(id, "completed");
  }

  for (let kill = 0; kill < 20; kill++) {
    const api = apiAt(server.url, garage.token);
    await bookAndComplete(api);
    const writers = Promise.allSettled(
      [1, 2, 3, 4].map(async () => {
        for (let count = 0; count < 10; count++) await bookAndComplete(api);
      }),
    );
    await sleep(5 + random.below(40));
    await server.stop("SIGKILL");
    await writers;
    server = await aProcess({ DATA_DIR });
  }

  const api = apiAt(server.url, garage.token);
  const { items: jobs } = await api.get("/appointments?limit=1000");
  const completed = jobs.filter(({ status }) => status === "completed");
  expect(Object.fromEntries(jobs.map(({ id, status }) => [id, status]))).toMatchObject(
    Object.fromEntries(acknowledged),
  );
  expect(jobs.filter(({ items }) => items.length !== 50)).toEqual([]);
  expect((await api.get("/transactions?limit=1000")).items).toHaveLength(completed.length);
  expect((await api.get("/wallet?period=day&date=2030-07-01")).balanceMinor).toBe(completed.length * 50 * 4000);

  const sqlite = new Sqlite(databaseFile(DATA_DIR));
  expect(sqlite.pragma("integrity_check", { simple: true })).toBe("ok");
  sqlite.close();
}, 240_000);

test("a write that fails part-way is a clear error, and leaves nothing", async () => {
  const server = await aServer();
  const garage = await server.newGarage();
  const job = await garage.book(at("08:00"));
  const before = await garage.get("/changes");
  server.context.db.$client.exec(
    "create trigger disk_fails before insert on transactions begin select raise(abort, 'disk I/O error'); end",
  );

  const answer = await garage.tryChange(job, { status: "completed" });
  expect(answer).toMatchObject(refusal(500, "internal", { message: expect.stringContaining("Try again") }));
  expect(await garage.get("/changes")).toEqual(before);
});

test("a database that takes no writes can still be read, also on the next day", async () => {
  const server = await aServer();
  const garage = await server.newGarage();
  server.context.db.$client.pragma("query_only = on");
  server.setNow(Date.parse(NOW) + DAY);
  expect((await garage.get("/clients")).items).toEqual([garage.client]);
});

test("SIGTERM finishes the request in hand", async () => {
  const server = await aProcess({ DATA_DIR: aFolder() });
  const garage = await newGarage(server.url);
  const headers = {
    authorization: `Bearer ${garage.token}`,
    "content-type": "application/json",
    expect: "100-continue",
  };
  const inHand = request(`${server.url}/clients`, { method: "POST", headers });
  const answered = once(inHand, "response");
  await once(inHand, "continue");

  const exitCode = server.stop("SIGTERM");
  await expect.poll(() => isDown(server.url), { timeout: 30_000 }).toBe(true);
  await sleep(300); // A slow client.
  inHand.end(JSON.stringify({ name: "Just in time" }));

  expect(await json((await answered)[0])).toMatchObject({ name: "Just in time" });
  expect(await exitCode).toBe(0);
});

/** A server that has handed over an email, and waits for the mail server's reply. */
async function aServerInMidSend() {
  let reply;
  const smtp = await anSmtpServer({
    onMessage: () => (reply ? undefined : new Promise((resolve) => (reply = resolve))),
  });
  const env = { DATA_DIR: aFolder(), ...MAIL_ON, SMTP_URL: smtp.url, REMINDER_INTERVAL_SEC: "1" };
  const server = await aProcess(env);
  const garage = await newGarage(server.url);
  const inHours = (hours) => new Date((Math.ceil(Date.now() / HOUR) + hours) * HOUR);
  const job = await garage.book(inHours(1));
  await expect.poll(() => reply, { timeout: 30_000 }).toBeDefined();
  const restart = async () => apiAt((await aProcess(env)).url, garage.token);
  return { server, smtp, job, reply, restart, laterBooking: garage.booking(inHours(3)) };
}

test("SIGTERM waits for the email on its way, and notes that it was sent", async () => {
  const { server, job, reply, restart } = await aServerInMidSend();
  const exitCode = server.stop("SIGTERM");
  await expect.poll(() => isDown(server.url), { timeout: 30_000 }).toBe(true);
  reply();
  expect(await exitCode).toBe(0);
  expect((await (await restart()).get(`/appointments/${job.id}`)).reminderSentAt).not.toBeNull();
});

test("an email that was on its way in a crash is not sent again", async () => {
  const { server, smtp, restart, laterBooking } = await aServerInMidSend();
  await server.stop("SIGKILL");
  const api = await restart();
  const { id } = await api.post("/appointments", laterBooking);
  await expect
    .poll(async () => (await api.get(`/appointments/${id}`)).reminderSentAt, { timeout: 30_000 })
    .toBeTruthy();
  expect(smtp.received).toHaveLength(2);
});
