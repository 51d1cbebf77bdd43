import { currencyDecimals } from "@/core/money";
import { knownZoneName } from "@/core/zones";
import { deviceLocale } from "@/lib/device/locale";
import type { BusinessValues } from "./business-fields";

/** Where a new business's form starts. */
export function businessDefaults(): BusinessValues {
  const { currency = "", timeZone = "" } = deviceLocale();
  return {
    name: "",
    currency: currencyDecimals(currency) === undefined ? "" : currency,
    timeZone: knownZoneName(timeZone) ?? "",
    workingHours: Array.from({ length: 7 }, (_, weekday) => ({
      weekday,
      isOpen: weekday >= 1 && weekday <= 5,
      start: "08:00",
      end: "17:00",
    })),
    slotStepMin: 15,
    capacity: "1",
    clientReminderHours: "24",
    ownReminderMin: "30",
    senderName: "",
  };
}
