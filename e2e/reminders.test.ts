import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { afterAll, expect, test } from "vitest";

import { HOUR } from "@/core/dates";
import { see, setUpApp } from "./support/app";

const inbox = [];
const smtp = new SMTPServer({
  disabledCommands: ["AUTH", "STARTTLS"],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith("gone") ? Object.assign(new Error("No such user"), { responseCode: 550 }) : undefined),
  onData: (stream, _session, done) => void simpleParser(stream).then((mail) => inbox.push(mail) && done()),
});
await once(smtp.listen(0, "127.0.0.1"), "listening");
afterAll(() => void smtp.close());

const app = setUpApp({
  SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
  MAIL_FROM: "reminders@example.com",
  PUBLIC_URL: "https://garage.example",
  SIGNUP: "open",
  REMINDER_INTERVAL_SEC: "1",
});

test("an appointment shows its reminder as due, sent or failed, and a client's page their opt-out", async () => {
  const shop = await app.shop();
  const oil = await shop.addService("Oil change", 4000, 30);
  const ana = await shop.addClient("Ana Díaz", { email: "ana@example.com" });
  const ben = await shop.addClient("Ben Chen", { email: "gone@example.com" });
  const inHours = (hours) => new Date((Math.ceil(Date.now() / HOUR) + hours) * HOUR).toISOString();
  const [sent, failed, due] = [
    await shop.book(ana, [oil], inHours(2)),
    await shop.book(ben, [oil], inHours(3)),
    await shop.book(ana, [oil], inHours(30)),
  ];
  await expect
    .poll(() => shop.list("/appointments"))
    .toMatchObject([{ reminderSentAt: expect.any(String) }, { reminderFailed: true }, { reminderSentAt: null }]);

  const page = await app.open(shop, "calendar", { now: null });
  async function expectAt(path, text) {
    await page.goto(`${shop.serverUrl}/app/${path}`);
    await see(page, text);
  }
  await expectAt(`appointments/${sent.id}`, /^Sent \w+ \d/);
  await expectAt(`appointments/${failed.id}`, "The email failed.");
  await expectAt(`appointments/${due.id}`, /^Due \w+ \d/);

  await fetch(shop.serverUrl + /\/unsubscribe\?token=[\w-]+/.exec(inbox[0].text)[0]);
  await expectAt(`appointments/${due.id}`, "This client has unsubscribed");
  await expectAt(`clients/${ana.id}`, "Opted out");
});
