import pino from "pino";

import { createApp } from "../app";
import { readSettings } from "../config/settings";
import { openDatabase } from "../database/open";
import { listen } from "../http/listen";
import { reminderJob } from "../reminders/job";
import { apiAt, newAccount, newBusiness, newGarage } from "./api";

/** Settings that turn mail on. No connection is made: the recording mailer takes the messages. */
export const MAIL_ON = {
  SMTP_URL: "smtp://127.0.0.1:1",
  MAIL_FROM: "reminders@garage.example",
  PUBLIC_URL: "https://garage.example",
};

/**
 * The real server, in this process, on an in-memory database and a free loopback port.
 * Its clock is the machine's until `now` or `setNow` stops it at an instant. `env` holds settings.
 */
export async function startTestServer({
  now = undefined,
  env = {},
  db = openDatabase(":memory:"),
  webDir = undefined,
} = {}) {
  const logs = [];
  const context = {
    db,
    settings: readSettings({ PORT: "0", SIGNUP: "open", RATE_LIMIT_PER_MIN: "0", ...env }),
    clock: () => (now === undefined ? Date.now() : new Date(now).getTime()),
    log: pino({}, { write: (line) => logs.push(line) }),
  };
  const app = createApp(context, webDir);
  const { url, close } = await listen(app, context.settings);

  const sent = [];
  const recordingMailer = {
    async send(mail) {
      sent.push(mail);
      return "sent";
    },
  };

  return {
    /** What the recording mailer was given. */
    sent,
    /** One run of the reminder job, which needs `env: MAIL_ON`. */
    runReminders: (mailer = recordingMailer) => reminderJob(context, context.settings.mail, mailer).run(),
    url,
    app,
    context,
    logs,
    close,
    setNow: (instant) => void (now = instant),
    anonymous: apiAt(url),
    newAccount: (email?) => newAccount(url, email),
    newBusiness: (fields?) => newBusiness(url, fields),
    newGarage: (fields?) => newGarage(url, fields),
  };
}
