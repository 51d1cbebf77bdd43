import { data as currencies } from "currency-codes";
import { z } from "zod";

import { Section } from "@/components/ui/card";
import { Field } from "@/components/ui/field";
import { PickerField } from "@/components/ui/picker-field";
import { Segmented } from "@/components/ui/segmented";
import { TextField } from "@/components/ui/text-field";
import { LIMITS, SLOT_STEPS } from "@/core/limits";
import type { Business } from "@/core/records";
import { businessSchema, type BusinessInput } from "@/core/schemas/business";
import { typedNumber } from "@/core/schemas/typed";
import { zoneNames } from "@/core/zones";
import type { Form } from "@/hooks/use-form";
import { memoLast } from "@/lib/memo";
import { HoursFields } from "./hours-fields";

const { shape } = businessSchema;

export const businessFormSchema = businessSchema
  .extend({
    capacity: typedNumber.pipe(shape.capacity),
    clientReminderHours: typedNumber.pipe(shape.clientReminderHours),
    ownReminderMin: typedNumber.pipe(shape.ownReminderMin),
    senderName: z.string().trim(),
  })
  .transform((business) => ({ ...business, senderName: business.senderName || business.name }));

export const businessValuesOf = (business: Business) => ({
  name: business.name,
  currency: business.currency,
  timeZone: business.timeZone,
  workingHours: [...business.workingHours].sort((a, b) => a.weekday - b.weekday),
  slotStepMin: business.slotStepMin,
  capacity: String(business.capacity),
  clientReminderHours: String(business.clientReminderHours),
  ownReminderMin: String(business.ownReminderMin),
  senderName: business.senderName,
});

export type BusinessValues = ReturnType<typeof businessValuesOf>;

const CURRENCY_OPTIONS = currencies.map(({ code, currency }) => ({ value: code, label: `${code} · ${currency}` }));
const STEP_OPTIONS = SLOT_STEPS.map((step) => ({ value: step as number, label: `${step} min` }));
const zoneOptions = memoLast(() => zoneNames().map((name) => ({ value: name, label: name.replaceAll("_", " ") })));

/** Every setting of a business, for both the set-up and Settings. */
export function BusinessFields({ form }: { form: Form<BusinessValues, BusinessInput> }) {
  const { values, errors, set, field } = form;
  return (
    <>
      <Section title="Business">
        <TextField label="Business name" autoCapitalize="words" {...field("name")} />
        <PickerField
          label="Currency"
          options={CURRENCY_OPTIONS}
          value={values.currency}
          error={errors.currency}
          onChange={(currency) => set({ currency })}
        />
        <PickerField
          label="Time zone"
          options={zoneOptions()}
          value={values.timeZone}
          error={errors.timeZone}
          onChange={(timeZone) => set({ timeZone })}
        />
      </Section>

      <Section title="Working hours">
        <HoursFields week={values.workingHours} errors={errors} onChange={(workingHours) => set({ workingHours })} />
      </Section>

      <Section title="Bookings">
        <TextField
          label="Bays"
          hint={`How many jobs can run at once, 1 to ${LIMITS.maxBays}.`}
          inputMode="numeric"
          selectTextOnFocus
          {...field("capacity")}
        />
        <Field label="Slot step" hint="How far apart the suggested times are." error={errors.slotStepMin}>
          <Segmented
            label="Slot step"
            options={STEP_OPTIONS}
            value={values.slotStepMin}
            onChange={(slotStepMin) => set({ slotStepMin })}
          />
        </Field>
      </Section>

      <Section title="Reminders">
        <TextField
          label="Your reminder, minutes before"
          hint="A notification on your phone, 5 to 240."
          inputMode="numeric"
          selectTextOnFocus
          {...field("ownReminderMin")}
        />
        <TextField
          label="Client's reminder, hours before"
          hint="A message to the client, 1 to 72."
          inputMode="numeric"
          selectTextOnFocus
          {...field("clientReminderHours")}
        />
        <TextField
          label="Sender name"
          hint="Who the client's reminder comes from."
          placeholder={values.name}
          {...field("senderName")}
        />
      </Section>
    </>
  );
}
