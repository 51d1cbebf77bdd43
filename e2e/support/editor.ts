import { expect } from "vitest";

import { openTab, press } from "./app";

export const serviceChoice = (page, name) => page.getByRole("checkbox", { name: new RegExp(`^${name} `) });

export const pickService = (page, name) => serviceChoice(page, name).click();

export const pickClient = (page, name) => press(page, new RegExp(`^${name}`));

export const expectTotals = (page, totals) =>
  expect.poll(() => page.getByTestId("totals").last().innerText()).toBe(totals);

export const expectWhen = (page, when) => expect.poll(() => page.getByTestId("when").last().innerText()).toBe(when);

/** The starts on offer for the day on show. */
export const slotsOf = (page) =>
  page
    .getByRole("radiogroup", { name: /Morning|Afternoon|Evening/ })
    .getByRole("radio")
    .evaluateAll((slots) => slots.map((slot) => slot.ariaLabel.split(",")[0]));

export async function enterTime(page, clock, day?) {
  await openTab(page, "Time");
  const toggle = page.getByRole("button", { name: "Enter a time", expanded: false });
  await page.getByRole("button", { name: "Enter a time" }).waitFor();
  if (await toggle.count()) await toggle.click();
  if (day) await page.getByLabel("Date", { exact: true }).fill(day);
  await page.getByLabel("Start time").fill(clock);
}

/** Saves, and waits until the editor has closed. */
export async function saveBooking(page, button = "Save") {
  await press(page, button);
  await page.getByTestId("totals").waitFor({ state: "detached" });
}

/** Two services and a client, as in the spec's checks. */
export async function stock(shop) {
  return {
    oil: await shop.addService("Oil change", 4000, 30),
    check: await shop.addService("Inspection", 2500, 45),
    ana: await shop.addClient("Ana Díaz", { phone: "07700 900123", email: "ana@example.com" }),
  };
}
