import { describe, expect, test } from "vitest";

import { businesses } from "../database/schema";
import { aServer, idsOf } from "../testing/fixtures";
import { MAIL_ON } from "../testing/test-server";
import { at, NOW } from "../testing/times";

const SOON = at("12:00", 1);

async function aMailingGarage(fields?) {
  const server = await aServer({ env: MAIL_ON });
  const garage = await server.newGarage({ capacity: 20, ...fields });
  const reread = ({ id }) => garage.get(`/appointments/${id}`);
  async function runAt(now, mailer?) {
    server.setNow(now);
    await server.runReminders(mailer);
    return server.sent.length;
  }
  return { server, garage, reread, runAt };
}

const answering = (outcome) => ({ send: async () => outcome });

/** A mailer whose first email stays on its way until `finish` is called. */
function aStalledMailer() {
  let finish;
  const outcome = new Promise((resolve) => (finish = resolve));
  return { send: () => outcome, finish };
}

test("acceptance check 8: Client email", async () => {
  const { server, garage, reread, runAt } = await aMailingGarage({ clientReminderHours: 24 });
  const thirtyHoursAhead = await garage.book(at("12:00"));

  expect(await runAt("2030-07-01T11:59:59Z")).toBe(0);
  expect(await runAt(at("12:00", 1))).toBe(1);
  expect(await runAt(at("12:01", 1))).toBe(1);
  expect(server.sent[0].to).toBe("ana@example.com");
  expect(await reread(thirtyHoursAhead)).toEqual({ ...thirtyHoursAhead, reminderSentAt: at("12:00", 1) });

  await server.anonymous.get(server.sent[0].unsubscribeUrl.replace(MAIL_ON.PUBLIC_URL, ""));
  const afterOptOut = await garage.book(at("18:00"));
  expect(await runAt(at("18:00", 1))).toBe(1);
  expect((await reread(afterOptOut)).reminderSentAt).toBeNull();
});

describe("what is due", () => {
  test("a booking inside the lead window is mailed by the next run", async () => {
    const { garage, runAt } = await aMailingGarage();
    await garage.book(SOON);
    expect(await runAt(NOW)).toBe(1);
  });

  test.each([
    ["the reminder is off", (garage, job) => garage.change(job, { emailReminder: false })],
    ["the job is cancelled", (garage, job) => garage.change(job, { status: "cancelled" })],
    ["the job is completed", (garage, job) => garage.change(job, { status: "completed" })],
    ["the job has started", (garage, job) => garage.change(job, { start: NOW })],
    ["the client has no email", (garage) => garage.put(`/clients/${garage.client.id}`, { email: null })],
    ["the lead time is shorter", (garage) => garage.put("/business", { clientReminderHours: 5 })],
  ])("nothing is sent when %s", async (_case, arrange) => {
    const { garage, runAt } = await aMailingGarage();
    await arrange(garage, await garage.book(SOON));
    expect(await runAt(NOW)).toBe(0);
  });

  test("an email that waited in the queue past the start is dropped", async () => {
    const { server, garage, runAt } = await aMailingGarage();
    for (let count = 0; count < 6; count++) await garage.book(SOON);
    let attempts = 0;
    await runAt(NOW, { send: async () => (attempts++, server.setNow(SOON), "sent") });
    expect(attempts).toBe(1);
  });

  test("the email gives the business, the time in its zone, the vehicle and the services", async () => {
    const { server, garage, runAt } = await aMailingGarage({ senderName: "Jan at Kowalski" });
    const items = [garage.oil, garage.brakes, garage.oil].map(({ id }) => ({ serviceId: id }));
    await garage.book(SOON, { items });
    await runAt(NOW);

    const [{ from, subject, text, html }] = server.sent;
    expect(from).toEqual({ name: "Jan at Kowalski", address: MAIL_ON.MAIL_FROM });
    expect(subject).toBe("Reminder: Kowalski Motors, Monday 1 July 2030 at 14:00");
    for (const fact of ["Kowalski Motors", "at 14:00", "Ford Focus (AB12CDE)", "2 × Oil change, Brake check"]) {
      expect(text).toContain(fact);
      expect(html).toContain(fact);
    }
  });
});

describe("once for each start time", () => {
  test("a move clears the mark, and the second email waits until the time has stood for 2 minutes", async () => {
    const { server, garage, runAt } = await aMailingGarage();
    const job = await garage.book(SOON);
    await runAt(NOW);

    const moved = await garage.change(job, { start: at("13:00", 1) });
    expect(moved.reminderSentAt).toBeNull();
    expect(await runAt(at("06:01", 1))).toBe(1);
    await garage.change(moved, { start: at("14:00", 1) });
    expect(await runAt(at("06:02", 1))).toBe(1);
    expect(await runAt(at("06:03", 1))).toBe(2);
    expect(server.sent[1].text).toContain("at 16:00");
  });

  test("a move back to the time already mailed sends none", async () => {
    const { garage, runAt } = await aMailingGarage();
    const job = await garage.book(SOON);
    await runAt(NOW);
    const back = await garage.change(await garage.change(job, { start: at("13:00", 1) }), { start: SOON });
    expect(back.reminderSentAt).toBe(NOW);
    expect(await runAt(at("07:00", 1))).toBe(1);
  });

  test("other edits, and cancelling and rebooking, send none", async () => {
    const { garage, runAt } = await aMailingGarage();
    const job = await garage.book(SOON);
    await runAt(NOW);
    await garage.change(await garage.change(job, { status: "cancelled", note: "Ill" }), { status: "scheduled" });
    expect(await runAt(at("07:00", 1))).toBe(1);
  });

  test("another client gets an email of their own", async () => {
    const { server, garage, runAt } = await aMailingGarage();
    const job = await garage.book(SOON);
    await runAt(NOW);
    const ben = await garage.post("/clients", { name: "Ben", email: "ben@example.com" });
    await garage.change(job, { clientId: ben.id, vehicleId: null });
    await runAt(at("07:00", 1));
    expect(server.sent.map(({ to }) => to)).toEqual(["ana@example.com", "ben@example.com"]);
  });

  test("a job moved while its email is on the way is mailed again", async () => {
    const { garage, reread, runAt } = await aMailingGarage();
    const job = await garage.book(SOON);
    await runAt(NOW, { send: async () => (await garage.change(job, { start: at("13:00", 1) }), "sent") });
    expect((await reread(job)).reminderSentAt).toBeNull();
    expect(await runAt(at("06:02", 1))).toBe(1);
  });
});

describe("claims", () => {
  test("a run that overlaps another sends nothing twice", async () => {
    const { server, garage, runAt } = await aMailingGarage();
    await garage.book(SOON);
    const stalled = aStalledMailer();
    const firstRun = server.runReminders(stalled);
    expect(await runAt(NOW)).toBe(0);
    stalled.finish("sent");
    await firstRun;
    expect(await runAt(NOW)).toBe(0);
  });

  test("the claim of a run that never came back counts as sent", async () => {
    const { server, garage, reread, runAt } = await aMailingGarage();
    const job = await garage.book(SOON);
    void server.runReminders(aStalledMailer());
    expect(await runAt(at("06:15", 1))).toBe(0);
    expect((await reread(job)).reminderSentAt).toBe(NOW);
  });

  test("one stalled address holds up nobody else", async () => {
    const { server, garage } = await aMailingGarage();
    for (let count = 0; count < 10; count++) await garage.book(SOON);
    let attempts = 0;
    void server.runReminders({ send: () => (attempts++ === 0 ? aStalledMailer() : answering("sent")).send() });
    await expect.poll(() => attempts, { timeout: 30_000 }).toBe(10);
  });

  test("an account deleted in mid-send troubles nothing", async () => {
    const { server, garage, runAt } = await aMailingGarage();
    await garage.book(SOON);
    await runAt(NOW, { send: async () => (await garage.delete("/account"), "sent") });
    expect(server.logs).toEqual([]);
  });

  test("the 1,001st email of a day fails, and the next day starts anew", async () => {
    const { server, garage, reread, runAt } = await aMailingGarage();
    server.context.db.update(businesses).set({ mailDay: "2030-07-01", mailsThatDay: 999 }).run();
    await garage.book(SOON);
    await runAt(NOW, answering("deferred"));
    const oneTooMany = await garage.book(at("05:00"));
    await garage.book(at("23:00"));

    expect(await runAt(NOW)).toBe(1);
    expect(await reread(oneTooMany)).toMatchObject({ reminderSentAt: null, reminderFailed: true });
    expect(await runAt(at("00:00"))).toBe(2);
  });

  test.each([
    ["sent", { reminderSentAt: NOW }],
    ["rejected", { reminderFailed: true }],
  ])("a %s email reaches devices without a new version", async (outcome, mark) => {
    const { garage, runAt } = await aMailingGarage();
    const job = await garage.book(SOON);
    const { cursor } = await garage.get("/changes");
    await runAt(NOW, answering("deferred"));
    expect(idsOf((await garage.get(`/changes?since=${cursor}`)).changed.appointments)).toEqual([]);
    await runAt(NOW, answering(outcome));
    expect((await garage.get(`/changes?since=${cursor}`)).changed).toEqual({ appointments: [{ ...job, ...mark }] });
  });
});
