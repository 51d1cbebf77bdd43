import { z } from "zod";

import { DeleteButton } from "@/components/ui/delete-button";
import { Notice } from "@/components/ui/notice";
import { FormSheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { Toggle } from "@/components/ui/toggle";
import { WallTimeFields } from "@/components/ui/wall-time-fields";
import { daysBetween, type Day } from "@/core/dates";
import type { TimeOff } from "@/core/records";
import { timeOffSchema } from "@/core/schemas/business";
import { overlaps, spanOfTimeOff } from "@/core/spans";
import { counted } from "@/core/text";
import { readWallTime, wallTimeAt, wholeDaysOf } from "@/core/wall-time";
import { spanOfDays } from "@/core/zones";
import { useBusiness } from "@/hooks/use-business";
import { useForm, useTarget } from "@/hooks/use-form";
import { useToday } from "@/hooks/use-now";
import { deleteRecord, saveRecord } from "@/lib/api/writes";
import { selectBusy } from "@/lib/cache/derived";
import { useCache } from "@/lib/cache/store";

function valuesOf(timeOff: TimeOff | undefined, today: Day, timeZone: string) {
  const span = timeOff ? spanOfTimeOff(timeOff) : spanOfDays(today, 1, timeZone);
  const days = wholeDaysOf(span, timeZone);
  return {
    label: timeOff?.label ?? "",
    isWholeDays: days !== null,
    start: days ? { day: days.first, clock: "12:00" } : wallTimeAt(span.start, timeZone),
    end: days ? { day: days.last, clock: "17:00" } : wallTimeAt(span.end, timeZone),
  };
}

type Values = ReturnType<typeof valuesOf>;

function readSpan({ isWholeDays, start, end }: Values, timeZone: string) {
  const read = (edge: Values["start"]) => readWallTime(isWholeDays ? { ...edge, clock: "12:00" } : edge, timeZone);
  const [from, until] = [read(start), read(end)];
  if (from.value === undefined || until.value === undefined) return { errors: { start: from.error, end: until.error } };
  const days = daysBetween(start.day, end.day) + 1;
  return { span: isWholeDays ? spanOfDays(start.day, days, timeZone) : { start: from.value, end: until.value } };
}

const schemaIn = (timeZone: string) =>
  z
    .custom<Values>()
    .transform((values, context) => {
      const { span, errors = {} } = readSpan(values, timeZone);
      for (const [field, message] of Object.entries<string | undefined>(errors)) {
        if (message) context.addIssue({ code: "custom", path: [field], message });
      }
      if (!span) return z.NEVER;
      return { label: values.label, start: new Date(span.start).toISOString(), end: new Date(span.end).toISOString() };
    })
    .pipe(timeOffSchema);

export function TimeOffSheet({ timeOff, onClose }: { timeOff?: TimeOff; onClose: () => void }) {
  const { timeZone } = useBusiness();
  const target = useTarget(timeOff);
  const form = useForm(schemaIn(timeZone), valuesOf(timeOff, useToday(), timeZone));
  const { values, errors, set } = form;

  const { span } = readSpan(values, timeZone);
  const jobsInside = useCache(selectBusy).filter((busy) => span && !busy.allBays && overlaps(busy, span)).length;

  return (
    <FormSheet
      title={timeOff ? "Edit time off" : "New time off"}
      form={form}
      onSave={() => form.submit((input) => saveRecord("time-off", target, input).then(onClose))}
      onClose={onClose}
      secondAction={
        timeOff && (
          <DeleteButton
            label="Remove"
            title={`Remove ${timeOff.label}?`}
            onDelete={() => deleteRecord("time-off", timeOff.id).then(onClose)}
          />
        )
      }
    >
      <TextField label="Label" placeholder="Such as Holiday or Course" autoFocus={!timeOff} {...form.field("label")} />
      <Toggle label="Whole days" value={values.isWholeDays} onChange={(isWholeDays) => set({ isWholeDays })} />
      <WallTimeFields
        labels={{ day: "First day", clock: "From" }}
        value={values.start}
        error={errors.start}
        hideClock={values.isWholeDays}
        onChange={(start) =>
          set({ start, end: values.end.day === values.start.day ? { ...values.end, day: start.day } : values.end })
        }
      />
      <WallTimeFields
        labels={{ day: "Last day", clock: "Until" }}
        value={values.end}
        error={errors.end}
        hideClock={values.isWholeDays}
        onChange={(end) => set({ end })}
      />
      {jobsInside > 0 && (
        <Notice
          tone="caution"
          text={`This time holds ${counted(jobsInside, "booking")}. Nothing is moved: the calendar marks each one.`}
        />
      )}
    </FormSheet>
  );
}
