import { describe, expect, test } from "vitest";

import { aServer } from "../testing/fixtures";
import { anSmtpServer, smtpReply } from "../testing/smtp";
import { MAIL_ON } from "../testing/test-server";
import { at, NOW } from "../testing/times";
import { smtpMailer } from "./smtp-mailer";

async function aDueReminder(business?) {
  const server = await aServer({ env: MAIL_ON });
  const garage = await server.newGarage(business);
  const { id } = await garage.book(at("12:00", 1));
  async function sendThrough(smtp) {
    await server.runReminders(smtpMailer(smtp.url, server.context.log));
    return garage.get(`/appointments/${id}`);
  }
  return { server, garage, sendThrough };
}

const headerLine = (mail, name) => mail.headerLines.find(({ key }) => key === name)?.line.replace(/\s+/g, " ");

test("the email arrives as text and HTML, with one-click unsubscribe headers", async () => {
  const { sendThrough } = await aDueReminder();
  const smtp = await anSmtpServer();
  expect((await sendThrough(smtp)).reminderSentAt).toBe(NOW);

  const [mail] = smtp.received;
  const [link] = /https:\/\/garage\.example\/unsubscribe\?token=\S{32}/.exec(mail.text);
  expect(mail.recipients).toEqual(["ana@example.com"]);
  expect(mail.html).toContain(`href="${link}"`);
  expect(headerLine(mail, "list-unsubscribe")).toBe(`List-Unsubscribe: <${link}>`);
  expect(headerLine(mail, "list-unsubscribe-post")).toBe("List-Unsubscribe-Post: List-Unsubscribe=One-Click");
});

test("names stay text in the body and the headers", async () => {
  const name = `<b>"Joe's"</b>, x@y.example\r\nBcc: spy@example.com\r\n.\r\n🚗 مرآب`;
  const onOneLine = name.replaceAll("\r\n", " ");
  const { garage, sendThrough } = await aDueReminder({ name, senderName: name });
  await garage.put(`/clients/${garage.client.id}`, { name });
  await garage.put(`/vehicles/${garage.vehicle.id}`, { make: name });
  const smtp = await anSmtpServer();
  await sendThrough(smtp);

  const [mail] = smtp.received;
  expect(mail.recipients).toEqual(["ana@example.com"]);
  expect(mail.bcc).toBeUndefined();
  expect(mail.from.value).toEqual([{ name: onOneLine, address: MAIL_ON.MAIL_FROM }]);
  expect(mail.subject).toContain(onOneLine);
  expect(mail.text).toContain(`Hello ${onOneLine},`);
  expect(mail.html).toContain("&lt;b&gt;&quot;Joe&#39;s&quot;&lt;/b&gt;");
  expect(mail.html).not.toContain("<b>");
});

async function aClosedPort() {
  const smtp = await anSmtpServer();
  await smtp.close();
  return smtp;
}

test.each([
  ["a refused connection", aClosedPort],
  ["a 4xx reply to the address", () => anSmtpServer({ onRecipient: () => smtpReply(450, "Greylisted") })],
  ["a 4xx reply to the message", () => anSmtpServer({ onMessage: () => smtpReply(451, "Try later") })],
  ["a hang-up before the message", () => anSmtpServer({ onRecipient: (_address, hangUp) => hangUp() })],
])("after %s the next run sends the email", async (_case, aFailingServer) => {
  const { sendThrough } = await aDueReminder();
  expect(await sendThrough(await aFailingServer())).toMatchObject({ reminderSentAt: null, reminderFailed: false });
  const smtp = await anSmtpServer();
  expect((await sendThrough(smtp)).reminderSentAt).toBe(NOW);
  expect(smtp.received).toHaveLength(1);
});

test("a connection lost in mid-send keeps the claim", async () => {
  const { sendThrough } = await aDueReminder();
  const smtp = await anSmtpServer({ onMessage: (hangUp) => hangUp() });
  await sendThrough(smtp);
  expect((await sendThrough(smtp)).reminderSentAt).toBe(NOW);
  expect(smtp.received).toHaveLength(1);
});

test("a 5xx reply ends that email alone, and the log names no client", async () => {
  const { server, garage, sendThrough } = await aDueReminder();
  const ben = await garage.post("/clients", { name: "Ben", email: "ben@example.com" });
  await garage.book(at("13:00", 1), { clientId: ben.id, vehicleId: null });
  const tried = [];
  const smtp = await anSmtpServer({
    onRecipient(address) {
      tried.push(address);
      return address === "ana@example.com" ? smtpReply(550, `No such user ${address}`) : undefined;
    },
  });

  await sendThrough(smtp);
  expect(await sendThrough(smtp)).toMatchObject({ reminderSentAt: null, reminderFailed: true });
  expect(tried.sort()).toEqual(["ana@example.com", "ben@example.com"]);
  expect(smtp.received.map(({ recipients }) => recipients)).toEqual([["ben@example.com"]]);
  expect(server.logs.join()).toContain('"responseCode":550');
  expect(server.logs.join()).not.toContain("ana@");
});

describe.each([
  ["TLS", { secure: true }, "smtps", ""],
  ["STARTTLS", { secure: false }, "smtp", "requireTLS=true"],
])("with a login over %s", (_name, options, scheme, query) => {
  const LOGIN = { username: "jan@garage.example", password: "p@ss/w:rd %#?" };
  // The test server's certificate is self-signed.
  const ANY_CERTIFICATE = "tls.rejectUnauthorized=false";

  async function aGuardedServer({ password = LOGIN.password, trust = ANY_CERTIFICATE } = {}) {
    const logins = [];
    const smtp = await anSmtpServer({
      ...options,
      disabledCommands: [],
      onAuth({ username, password }, { secure }, done) {
        logins.push({ username, password, secure });
        done(password === LOGIN.password ? null : smtpReply(535, "Wrong password"), { user: username });
      },
    });
    const login = [LOGIN.username, password].map(encodeURIComponent).join(":");
    return { ...smtp, logins, url: `${scheme}://${login}@${new URL(smtp.url).host}?${query}&${trust}` };
  }

  test("the email arrives, and the password travels encrypted", async () => {
    const { sendThrough } = await aDueReminder();
    const smtp = await aGuardedServer();
    expect((await sendThrough(smtp)).reminderSentAt).toBe(NOW);
    expect(smtp.received).toHaveLength(1);
    expect(smtp.logins).toEqual([{ ...LOGIN, secure: true }]);
  });

  test("a wrong password fails the email, and stays out of the log", async () => {
    const { server, sendThrough } = await aDueReminder();
    const smtp = await aGuardedServer({ password: "mistyped" });
    expect(await sendThrough(smtp)).toMatchObject({ reminderSentAt: null, reminderFailed: true });
    expect(server.logs).toEqual([expect.stringContaining("EAUTH")]);
    expect(server.logs[0]).not.toContain("mistyped");
  });

  test("an untrusted certificate gets no password, the log names the cause, and the email waits", async () => {
    const { server, sendThrough } = await aDueReminder();
    const smtp = await aGuardedServer({ trust: "" });
    expect(await sendThrough(smtp)).toMatchObject({ reminderSentAt: null, reminderFailed: false });
    expect(smtp.logins).toEqual([]);
    expect(server.logs).toEqual([expect.stringContaining("certificate")]);
  });
});

test("with `requireTLS`, a server that offers no TLS gets nothing", async () => {
  const { sendThrough } = await aDueReminder();
  const smtp = await anSmtpServer();
  expect((await sendThrough({ url: `${smtp.url}?requireTLS=true` })).reminderSentAt).toBeNull();
  expect(smtp.received).toEqual([]);
});
