import { Card } from "@/components/ui/card";
import { MoneyField } from "@/components/ui/money-field";
import { TextField } from "@/components/ui/text-field";
import { Toggle } from "@/components/ui/toggle";
import { HOUR } from "@/core/dates";
import { sumOf } from "@/core/totals";
import { useBusiness, useFormats } from "@/hooks/use-business";
import { useNow } from "@/hooks/use-now";
import { readDiscount } from "./draft";
import type { Booking } from "./use-booking";
import { useParties } from "./use-parties";

/** The note, the discount and the client's reminder. */
export function Extras({ booking }: { booking: Booking }) {
  const { draft, edit, errors, canEdit } = booking;
  const { money } = useFormats();
  const reminder = useReminderState(booking);
  const discount = readDiscount(draft.discount, money);
  const isAboveSum = (discount.value ?? 0) > sumOf(draft.items).priceMinor;

  return (
    <Card className="gap-3">
      <TextField
        label="Note"
        placeholder="What the client said, what to look at"
        multiline
        value={draft.note}
        error={errors.note}
        onChangeText={(note) => edit({ note })}
      />
      {canEdit && (
        <>
          <MoneyField
            label="Discount"
            value={draft.discount}
            error={discount.error}
            hint={isAboveSum ? "That is more than the services cost, so the total is zero." : undefined}
            onChangeText={(typed) => edit({ discount: typed })}
          />
          <Toggle
            label="Email the client a reminder"
            hint={reminder}
            value={draft.emailReminder}
            onChange={(emailReminder) => edit({ emailReminder })}
          />
        </>
      )}
    </Card>
  );
}

/** What has become, or will become, of the reminder email. */
function useReminderState({ draft, stored }: Booking): string | undefined {
  const { emailConfigured, clientReminderHours } = useBusiness();
  const { dayAndTime } = useFormats();
  const { client } = useParties(draft);
  const now = useNow();

  const unmoved = stored && Date.parse(stored.start) === draft.start ? stored : undefined;
  if (unmoved?.reminderSentAt) return `Sent ${dayAndTime(Date.parse(unmoved.reminderSentAt))}.`;
  if (unmoved?.reminderFailed) return "The email failed. Check the address, or call the client.";
  if (!emailConfigured) return "Email is not set up on your server, so none will go out.";
  if (!client || !draft.emailReminder || draft.start === null) return undefined;
  if (client.emailOptOut) return "This client has unsubscribed, so none will go out.";
  if (!client.email) return "This client has no email address, so none will go out.";
  if (draft.start <= now) return "None goes out after the start.";

  const dueAt = draft.start - clientReminderHours * HOUR;
  return dueAt > now ? `Due ${dayAndTime(dueAt)}.` : "Due now: it goes out within minutes.";
}
