import { isAbsolute } from "node:path";
import { expect, test } from "vitest";

import { readSettings } from "./settings";

test("with nothing set it serves on loopback, without mail", () => {
  expect(readSettings({ PORT: "", SMTP_URL: " " })).toEqual({
    host: "127.0.0.1",
    port: 3000,
    dataDir: expect.toSatisfy(isAbsolute),
    mail: undefined,
    reminderIntervalSec: 60,
    rateLimitPerMin: 3000,
    signup: "open",
    trustProxy: 0,
  });
});

test.each([
  [{ HOST: "localhost" }, "open"],
  [{ HOST: "::1" }, "open"],
  [{ HOST: "0.0.0.0" }, "first"],
  [{ PUBLIC_URL: "https://garage.example" }, "first"],
  [{ HOST: "0.0.0.0", SIGNUP: "open" }, "open"],
])("with %o sign-up is %s", (env, signup) => {
  expect(readSettings(env).signup).toBe(signup);
});

test("mail takes the sender's address and the public address in their usual forms", () => {
  const env = {
    SMTP_URL: "smtps://a:b@mail.example",
    MAIL_FROM: "Jo <jo@x.example>",
    PUBLIC_URL: "https://x.example/",
  };
  expect(readSettings(env).mail).toEqual({
    smtpUrl: env.SMTP_URL,
    from: "jo@x.example",
    publicUrl: "https://x.example",
  });
});

test.each([
  [{ PORT: "70000" }, "PORT"],
  [{ SIGNUP: "closed" }, "SIGNUP"],
  [{ REMINDER_INTERVAL_SEC: "0" }, "REMINDER_INTERVAL_SEC"],
  [{ TRUST_PROXY: "true" }, "TRUST_PROXY"],
  [{ PUBLIC_URL: "garage.example" }, "PUBLIC_URL"],
  [{ SMTP_URL: "smtp://mail.example", PUBLIC_URL: "https://x.example" }, "MAIL_FROM"],
  [{ SMTP_URL: "smtp://mail.example", MAIL_FROM: "jo@x.example" }, "PUBLIC_URL"],
  [{ SMTP_URL: "http://jo:secret@mail.example" }, /^SMTP_URL(?!.*secret)/],
])("%o is refused by name", (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});
