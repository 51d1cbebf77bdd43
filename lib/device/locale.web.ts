import countryToCurrency from "country-to-currency";

import { memoLast } from "../memo";
import type { DeviceLocale } from "./types";

const currencies: Record<string, string | undefined> = countryToCurrency;

// In a browser expo-localization knows neither the currency nor the clock habit.
export const deviceLocale = memoLast((): DeviceLocale => {
  const { locale, hour12, timeZone } = new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions();
  const { region = "" } = new Intl.Locale(locale).maximize();
  return { tag: locale, uses24Hours: !hour12, timeZone, currency: currencies[region] };
});
