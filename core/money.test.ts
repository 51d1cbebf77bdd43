import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { currencyDecimals, moneyFor } from "./money";

const read = (typed, currency = "EUR", locale = "en-GB") => moneyFor(currency, locale).read(typed);

describe.each(["en-GB", "de-DE", "fr-FR"])("a price typed on a device set to %s", (locale) => {
  test.each([
    ...["40", "40.00", "40,00", " €40 ", "40.", "40 €", "EUR 40", "40eur", "40,-", "４０", "٤٠", "040"].map((typed) => [
      typed,
      4000,
    ]),
    ...["40.5", "40,5"].map((typed) => [typed, 4050]),
    ...["1,234.50", "1.234,50", "1 234,50", "1\u202f234,50", "1'234.50", "1234.5"].map((typed) => [typed, 123450]),
    ["19.99", 1999],
    ["0.07", 7],
    [".5", 50],
    ["0", 0],
    ["1.234.567", 123456700],
    ["1,23,456.00", 12345600],
    ["1000000000", 10 ** 11],
  ])("%j is %i", (typed, value) => expect(read(typed, "EUR", locale)).toEqual({ value }));

  test.each([
    ["-5", /negative/],
    ["abc", /number/],
    ["1e3", /number/],
    ["40k", /number/],
    ["4 0", /number/],
    ["1,2,3", /number/],
    ["1.234.50", /number/],
    [".", /number/],
    ["", /Enter an amount/],
    ["€", /Enter an amount/],
    ["0.125", /Too many decimals/],
    ["1000000000.01", /too large/],
  ])("%j is refused", (typed, cause) => expect(read(typed, "EUR", locale).error).toMatch(cause));
});

test("a lone mark before three digits groups thousands only where the locale does so", () => {
  expect(read("1,234", "EUR", "en-US").value).toBe(123400);
  expect(read("1.234", "EUR", "de-DE").value).toBe(123400);
  expect(read("1.234", "EUR", "es-ES").value).toBe(123400);
  for (const [typed, locale] of [
    ["1.234", "en-US"],
    ["1,234", "de-DE"],
    ["1,234", "fr-FR"],
    ["1.000", "en-US"],
  ]) {
    expect(read(typed, "EUR", locale).error).toMatch(/Too many decimals/);
  }
});

test("a currency has its ISO number of decimals", () => {
  expect(["JPY", "EUR", "KWD", "HUF", "IDR", "???"].map(currencyDecimals)).toEqual([0, 2, 3, 2, 2, undefined]);
  expect(read("10000", "JPY").value).toBe(10000);
  expect(read("12.5", "KWD").value).toBe(12500);
  expect(read("12.5", "JPY").error).toMatch(/Too many decimals/);
});

test("amounts are written in the locale's habit, exactly", () => {
  expect(moneyFor("EUR", "en-GB").format(-6007)).toBe("-€60.07");
  expect(moneyFor("EUR", "de-DE").format(123450)).toBe("1.234,50\u00a0€");
  expect(moneyFor("HUF", "en-US").format(150)).toBe("HUF\u00a01.50");
  expect(moneyFor("USD", "en-US").format(Number.MAX_SAFE_INTEGER)).toBe("$90,071,992,547,409.91");
});

test("whatever the app shows of an amount reads back as that amount", () => {
  const currencies = fc.constantFrom("EUR", "JPY", "KWD", "PLN", "CHF", "INR", "SEK", "EGP");
  const locales = fc.constantFrom("en-US", "de-DE", "de-CH", "fr-FR", "pl-PL", "en-IN", "sv-SE", "ja-JP", "ar-EG");
  const amounts = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: 10 ** 11 }));
  fc.assert(
    fc.property(currencies, locales, amounts, (currency, locale, value) => {
      const money = moneyFor(currency, locale);
      expect(money.read(money.editable(value))).toEqual({ value });
      expect(money.read(money.format(value))).toEqual({ value });
    }),
    { seed: 40, numRuns: 1500 },
  );
});
