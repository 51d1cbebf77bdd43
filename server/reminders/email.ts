import moment from "moment-timezone";

import type { Line, Vehicle } from "@/core/records";

import type { MailSettings } from "../config/settings";
import type { Shop } from "../context";
import { vehicleStore } from "../vehicles/queries";
import type { Claim } from "./claims";
import { html, htmlDocument } from "./html";
import type { Mail } from "./mailer";

/** A name must not be able to start a header or a paragraph of its own. */
const oneLine = (text: string) => text.replace(/[\s\p{Cc}]+/gu, " ");

const describeVehicle = ({ make, model, plate }: Vehicle) => `${make} ${model}${plate ? ` (${plate})` : ""}`;

/** "4 × Tyre change, Alignment" */
function describeServices(lines: readonly Line[]): string {
  const counts = new Map<string, number>();
  for (const { nameSnapshot } of lines) counts.set(nameSnapshot, (counts.get(nameSnapshot) ?? 0) + 1);
  return [...counts].map(([name, count]) => (count > 1 ? `${count} × ${name}` : name)).join(", ");
}

export function reminderEmail(shop: Shop, claim: Claim, settings: MailSettings): Mail {
  const { name, senderName, timeZone } = shop.business;
  const { start, vehicleId, items } = claim.appointment;
  const when = moment.tz(start, timeZone).format("dddd D MMMM YYYY [at] HH:mm");
  const unsubscribeUrl = `${settings.publicUrl}/unsubscribe?token=${claim.unsubscribeToken}`;

  const subject = oneLine(`Reminder: ${name}, ${when}`);
  const paragraphs = [
    `Hello ${claim.clientName},`,
    `This is a reminder of your appointment with ${name}.`,
    `When: ${when} (${timeZone} time)`,
    ...(vehicleId ? [`Vehicle: ${describeVehicle(vehicleStore.get(shop, vehicleId))}`] : []),
    `Services: ${describeServices(items)}`,
    "If you can't come, please let us know.",
  ].map(oneLine);

  return {
    from: { name: oneLine(senderName), address: settings.from },
    to: claim.email,
    subject,
    text: [...paragraphs, `Unsubscribe from these reminders: ${unsubscribeUrl}`].join("\n\n"),
    html: htmlDocument(
      subject,
      html`${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
        <p><a href="${unsubscribeUrl}">Unsubscribe from these reminders</a></p>`,
    ),
    unsubscribeUrl,
  };
}
