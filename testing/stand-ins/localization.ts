export const getLocales = () => [{ languageTag: "en-GB", currencyCode: "EUR" }];
export const getCalendars = () => [{ uses24hourClock: true, timeZone: "Europe/Berlin" }];
