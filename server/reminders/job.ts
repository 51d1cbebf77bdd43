import { setImmediate as nextTurn } from "node:timers/promises";

import { findBusinessOf } from "../business/queries";
import type { MailSettings } from "../config/settings";
import { isoOf, STOP_GRACE_MS, type Context, type Shop } from "../context";
import { writing } from "../database/open";
import { jobEvery, type Job } from "../job";
import { claimReminder, settleClaim } from "./claims";
import { reminderEmail } from "./email";
import type { Mailer } from "./mailer";
import { allDue, type Due } from "./queries";

/** So that one slow address holds up nobody else. */
const SENT_AT_ONCE = 4;

/** Sends the emails that are due. After a stop it claims no more, and waits for those on their way. */
export function reminderJob({ db, settings, clock, log }: Context, mail: MailSettings, mailer: Mailer): Job {
  const cutOff = new AbortController();

  const logFailure = (error: Error) => log.error({ stack: error.stack }, "The reminder job failed");

  /** The account may be deleted at any moment, which leaves nothing to do. */
  const writeShopOf = <Result>(ownerId: string, work: (shop: Shop) => Result) =>
    writing(db, () => {
      const business = findBusinessOf(db, ownerId);
      return business && work({ db, business, now: isoOf(clock()) });
    });

  async function remind({ ownerId, appointmentId }: Due) {
    const email = writeShopOf(ownerId, (shop) => {
      const claim = claimReminder(shop, appointmentId);
      return claim && reminderEmail(shop, claim, mail);
    });
    if (!email) return;
    const outcome = await mailer.send(email, cutOff.signal);
    writeShopOf(ownerId, (shop) => settleClaim(shop, appointmentId, outcome));
  }

  async function remindAll(stopping: AbortSignal) {
    const queue = allDue(db, isoOf(clock())).values();
    async function sender() {
      for (const due of queue) {
        if (stopping.aborted) return;
        await remind(due).catch(logFailure);
        await nextTurn(); // Lets requests in, even when nothing was sent.
      }
    }
    await Promise.all(Array.from({ length: SENT_AT_ONCE }, sender));
  }

  const job = jobEvery(settings.reminderIntervalSec * 1000, remindAll, logFailure);
  return {
    ...job,
    async stop() {
      const deadline = setTimeout(() => cutOff.abort(), STOP_GRACE_MS);
      await job.stop();
      clearTimeout(deadline);
    },
  };
}
