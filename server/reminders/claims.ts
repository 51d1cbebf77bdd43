import { MINUTE } from "@/core/dates";
import type { Appointment } from "@/core/records";

import { appointmentStore } from "../appointments/queries";
import { isoOf, type Shop } from "../context";
import type { Mailing } from "../database/schema";
import type { Outcome } from "./mailer";
import { countMails, findDue, mailsToday, reminderStore, type Due } from "./queries";

const MAILS_PER_DAY = 1000;

/** So that a job which is dragged about sends one email, and not one for each stop. */
const TIME_MUST_STAND_FOR = 2 * MINUTE;

/** Far beyond the mailer's timeouts: the process that holds such a claim has died. */
const CLAIM_ABANDONED_AFTER = 15 * MINUTE;

export interface Claim extends Due {
  appointment: Appointment;
  mailing: Mailing;
}

const isAbout = (mailing: Mailing, { clientId, start }: Appointment) =>
  mailing.clientId === clientId && mailing.start === start;

/** For an appointment with a new time or client. It awaits an email again, unless the last one says just this. */
export function restartReminder(shop: Shop, appointment: Appointment): Appointment {
  const notes = reminderStore.find(shop, appointment.id);
  if (notes) reminderStore.update(shop, notes.id, { notBefore: isoOf(Date.parse(shop.now) + TIME_MUST_STAND_FOR) });

  const reminderSentAt = notes?.lastMailed && isAbout(notes.lastMailed, appointment) ? notes.lastMailed.at : null;
  return { ...appointment, reminderSentAt, reminderFailed: false };
}

/** Takes the sole right to send an appointment's email, if that is still due. */
export function claimReminder(shop: Shop, id: string): Claim | undefined {
  const due = findDue(shop, id);
  if (!due) return undefined;

  const notes = reminderStore.find(shop, id);
  if (notes?.claim) {
    const age = Date.parse(shop.now) - Date.parse(notes.claim.at);
    if (age >= CLAIM_ABANDONED_AFTER) settleClaim(shop, id, "unknown");
    return undefined;
  }
  if (notes?.notBefore && shop.now < notes.notBefore) return undefined;
  if (mailsToday(shop) >= MAILS_PER_DAY) {
    appointmentStore.update(shop, id, { reminderFailed: true });
    return undefined;
  }

  const appointment = appointmentStore.get(shop, id);
  const mailing = { clientId: due.clientId, start: appointment.start, at: shop.now };
  if (!notes) reminderStore.insert(shop, { id, claim: null, lastMailed: null, notBefore: null });
  reminderStore.update(shop, id, { claim: mailing });
  countMails(shop, 1);
  return { ...due, appointment, mailing };
}

/** Ends a claim. An email that may have arrived counts as sent, since a second one is the worse mistake. */
export function settleClaim(shop: Shop, id: string, outcome: Outcome): void {
  const claim = reminderStore.find(shop, id)?.claim;
  if (!claim) return;

  const countsAsSent = outcome === "sent" || outcome === "unknown";
  reminderStore.update(shop, id, { claim: null, lastMailed: countsAsSent ? claim : undefined });
  if (outcome === "deferred") return countMails(shop, -1);

  // The appointment may have been moved while its email was on the way.
  const isCurrent = isAbout(claim, appointmentStore.get(shop, id));
  if (countsAsSent) appointmentStore.update(shop, id, { reminderSentAt: isCurrent ? claim.at : null });
  else if (isCurrent) appointmentStore.update(shop, id, { reminderFailed: true });
}
