import { getCalendars, getLocales } from "expo-localization";

import { memoLast } from "../memo";
import type { DeviceLocale } from "./types";

export const deviceLocale = memoLast((): DeviceLocale => {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    tag: locale.languageTag,
    uses24Hours: calendar.uses24hourClock ?? true,
    timeZone: calendar.timeZone ?? undefined,
    currency: locale.currencyCode ?? undefined,
  };
});
