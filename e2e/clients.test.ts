import { expect, test } from "vitest";

import { addDays, utcDay } from "@/core/dates";

import { field, press, see, seeNo, setUpApp } from "./support/app";
import { scrollTo } from "./support/scroll";
import { at } from "./support/shop";

const app = setUpApp();

/** The server tells past from future by the real clock, so these pages keep it too. */
const REAL_CLOCK = { now: null };
const inDays = (count) => at(addDays(utcDay(Date.now()), count), "10:00");

async function garage() {
  const shop = await app.shop();
  const oil = await shop.addService("Oil change", 4000, 30);
  const brakes = await shop.addService("Brake check", 2500, 45);
  const ana = await shop.addClient("Ana Díaz", { phone: "07700 900123", email: "ana+car@example.com" });
  return { shop, oil, brakes, ana, openAna: () => app.open(shop, `clients/${ana.id}`, REAL_CLOCK) };
}

const textOf = (page) => page.getByRole("main").last().innerText();

const search = (page, text) => page.getByRole("searchbox").fill(text);

test("acceptance check 7: Client history", async () => {
  const { shop, oil, brakes, ana } = await garage();
  await shop.book(ana, [oil], inDays(-3), { status: "completed" });
  await shop.book(ana, [brakes], inDays(3));
  const page = await app.open(shop, "clients", REAL_CLOCK);

  await press(page, /Ana Díaz/);

  await expect.poll(() => textOf(page)).toMatch(/Lifetime spend\s+€40\.00/);
  const [, upcoming, history] = (await textOf(page)).split(/UPCOMING|VISIT HISTORY/);
  expect(upcoming).toContain("Brake check");
  expect(upcoming).not.toContain("Oil change");
  expect(history).toMatch(/€40\.00[^]*Oil change/);
  expect(history).not.toContain("Brake check");
});

test("a client's page also lists what is overdue, cancelled or a no-show, and counts none of it as spent", async () => {
  const { shop, oil, ana, openAna } = await garage();
  await shop.book(ana, [oil], inDays(-400));
  await shop.book(ana, [oil], inDays(-200), { status: "no_show" });
  await shop.book(ana, [oil], inDays(5), { status: "cancelled" });
  const page = await openAna();

  await expect
    .poll(() => textOf(page))
    .toMatch(/€0\.00[^]*Nothing booked\s+OVERDUE[^]*Overdue[^]*No visits yet\s+CANCELLED[^]*Cancelled[^]*No-show/);
});

test("a long history can be followed to the first visit", async () => {
  const { shop, oil, brakes, ana, openAna } = await garage();
  for (let visit = 0; visit < 55; visit++) await shop.book(ana, [oil], inDays(-100 - visit), { status: "completed" });
  await shop.book(ana, [brakes], inDays(-3000), { status: "completed" });
  const page = await openAna();
  await see(page, "€2,225.00");

  await scrollTo(page, "Show older appointments");
  await press(page, "Show older appointments");

  await scrollTo(page, "Brake check");
  await seeNo(page, "Show older appointments");
});

test("offline, a client's page shows the last answers and never claims that there were no visits", async () => {
  const { shop, oil, ana, openAna } = await garage();
  const ben = await shop.addClient("Ben Okafor");
  await shop.book(ana, [oil], inDays(-400), { status: "completed" });
  await shop.book(ben, [oil], inDays(-401), { status: "completed" });
  const page = await openAna();
  await expect.poll(() => textOf(page)).toMatch(/Lifetime spend\s+€40\.00[^]*Oil change/);
  await press(page, "Back");
  await press(page, "Clients", "tab");
  await page.context().setOffline(true);

  await press(page, /Ana Díaz/);
  await see(page, "Offline — read only");
  expect(await textOf(page)).toMatch(/Lifetime spend\s+€40\.00[^]*Oil change/);

  await press(page, "Back");
  await press(page, /Ben Okafor/);
  await see(page, "Some appointments may be missing");
  expect(await textOf(page)).toMatch(/Lifetime spend\s+Not loaded/);
  expect(await textOf(page)).not.toContain("No visits");

  await page.context().setOffline(false);
  await see(page, "Oil change");
});

test("the list is in the locale's order, and a search ignores case, accents and punctuation", async () => {
  const { shop } = await garage();
  for (const name of ["Zoe Adams", "Łukasz Nowak", "émile Roux"]) await shop.addClient(name, {}, null);
  const page = await app.open(shop, "clients");
  const names = async () => (await textOf(page)).match(/Ana Díaz|Zoe|Łukasz|émile/g);

  await expect.poll(names).toEqual(["Ana Díaz", "émile", "Łukasz", "Zoe"]);
  for (const typed of ["DIAZ", "ab-12-cde", "7700900"]) {
    await search(page, "lukasz");
    await expect.poll(names).toEqual(["Łukasz"]);
    await search(page, typed);
    await expect.poll(names).toEqual(["Ana Díaz"]);
  }

  await search(page, "Nia Jones");
  await press(page, "Add as a new client");
  expect(await field(page, "Name").inputValue()).toBe("Nia Jones");
});

test("a first client is added and edited, and a vehicle added and removed", async () => {
  const shop = await app.shop();
  const page = await app.open(shop, "clients");
  await see(page, "No clients yet");

  await press(page, "Add a client");
  await field(page, "Name").fill("Ben Okafor");
  await press(page, "Save");
  await see(page, "No email address");

  await press(page, "Edit client");
  await field(page, "Email").fill("ben@");
  await press(page, "Save");
  await see(page, "Enter an email address");
  await field(page, "Email").fill("ben@example.com");
  await press(page, "Save");
  await see(page, "Allowed");

  await press(page, "Add a vehicle");
  await field(page, "Make").fill("Fiat");
  await field(page, "Model").fill("Panda");
  await press(page, "Save");
  await press(page, /Fiat Panda/);
  await press(page, "Remove");
  await page.getByRole("dialog", { name: "Remove Fiat Panda?" }).getByRole("button", { name: "Remove" }).click();
  await expect.poll(() => shop.list("/vehicles")).toEqual([]);
  await seeNo(page, "Fiat Panda");

  await press(page, "Back");
  await see(page, "ben@example.com");
});

test("the email opens the mail app, and Book opens a booking for this client", async () => {
  const { ana, openAna } = await garage();
  const page = await openAna();
  await page.evaluate(() => void (window.open = (url) => void (window.opened = url)));

  await press(page, "Write to ana+car@example.com");
  expect(await page.evaluate(() => window.opened)).toBe("mailto:ana%2Bcar@example.com");

  await press(page, "Book appointment");
  await page.waitForURL(`**/appointments/new?clientId=${ana.id}`);
});

test("deleting a client first says what goes, and keeps the past and the income", async () => {
  const { shop, oil, ana, openAna } = await garage();
  await shop.book(ana, [oil], inDays(-3), { status: "completed" });
  await shop.book(ana, [oil], inDays(-2));
  await shop.book(ana, [oil], inDays(2));
  await shop.book(ana, [oil], inDays(3), { status: "cancelled" });
  const page = await openAna();

  await press(page, "Delete client");
  await see(page, "This also removes 1 vehicle and 2 future appointments.");
  await press(page, "Cancel");
  expect(await shop.list("/clients")).toHaveLength(1);

  await press(page, "Delete client");
  await press(page, "Delete");
  await press(page, "Clients", "tab");
  await see(page, "No clients yet");
  expect(await shop.list("/appointments")).toMatchObject([
    { status: "completed", clientId: null },
    { status: "cancelled", clientId: null },
  ]);
  expect(await shop.list("/transactions")).toHaveLength(1);
});

test("the browser says that contacts are imported on the phone", async () => {
  const page = await app.open(await app.shop(), "clients");
  await press(page, "Import from contacts");
  await see(page, "Import on your phone");
  await press(page, "Back to clients");
  await see(page, "No clients yet");
});
