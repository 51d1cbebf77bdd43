import pino from "pino";

import { erasureJob } from "../accounts/erasure";
import { createApp } from "../app";
import type { Settings } from "../config/settings";
import { openOrCreateDatabase } from "../database/open";
import { listen } from "../http/listen";
import { reminderJob } from "../reminders/job";
import { smtpMailer } from "../reminders/smtp-mailer";

/** Serves until the process is told to stop, then finishes what it has in hand. */
export async function serve(settings: Settings): Promise<void> {
  const db = openOrCreateDatabase(settings.dataDir);
  const context = { db, settings, clock: Date.now, log: pino(process.stderr) };
  // Not `once`: under npm a Ctrl-C arrives twice, and a second signal with no listener would end the process.
  const stopSignal = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));

  const listener = await listen(createApp(context), settings);
  console.log(`Car Service Scheduler is at ${listener.url}/app/ and keeps its data in ${settings.dataDir}`);

  const { mail } = settings;
  const jobs = [erasureJob(context)];
  if (mail) jobs.push(reminderJob(context, mail, smtpMailer(mail.smtpUrl, context.log)));
  for (const job of jobs) job.start();

  await stopSignal;
  await Promise.all([listener.close(), ...jobs.map((job) => job.stop())]);
  db.$client.close();
}
