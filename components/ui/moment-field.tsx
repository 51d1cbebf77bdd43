import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform } from "react-native";

import { minuteOfClock } from "@/core/dates";
import { deviceLocale } from "@/lib/device/locale";
import { formatClock, formatDay } from "@/lib/formats";
import { Button } from "./button";
import { ButtonField } from "./field";
import type { MomentFieldProps } from "./moment-field-props";
import { usePalette } from "./palette";
import { Sheet } from "./sheet";

// The picker runs in UTC and carries wall time, so the system's zone data can't disagree with ours.
const MODES = {
  date: {
    toDate: (day: string) => new Date(`${day}T12:00:00Z`),
    fromDate: (date: Date) => date.toISOString().slice(0, 10),
    show: (day: string) => formatDay(day, "withYear"),
  },
  time: {
    toDate: (clock: string) => new Date(Date.UTC(2020, 0, 1, 0, minuteOfClock(clock))),
    fromDate: (date: Date) => date.toISOString().slice(11, 16),
    show: (clock: string) => formatClock(minuteOfClock(clock)),
  },
};

/** A date or a time, chosen in the system's picker. */
export function MomentField({ mode, value, onChange, ...field }: MomentFieldProps) {
  const [isOpen, setOpen] = useState(false);
  const { scheme } = usePalette();
  const { toDate, fromDate, show } = MODES[mode];
  const picker = {
    mode,
    value: toDate(value),
    timeZoneName: "UTC",
    onValueChange: (_event: unknown, date: Date) => onChange(fromDate(date)),
  };

  function open() {
    if (Platform.OS === "android") DateTimePickerAndroid.open({ ...picker, is24Hour: deviceLocale().uses24Hours });
    else setOpen(true);
  }

  return (
    <>
      <ButtonField {...field} shown={show(value)} onPress={open} />
      {isOpen && (
        <Sheet
          title={field.label}
          onClose={() => setOpen(false)}
          footer={<Button label="Done" onPress={() => setOpen(false)} />}
        >
          <DateTimePicker {...picker} display={mode === "date" ? "inline" : "spinner"} themeVariant={scheme} />
        </Sheet>
      )}
    </>
  );
}
