import { expect, test } from "vitest";

import { addDays } from "@/core/dates";
import { press, see, seeNo, setUpApp } from "./support/app";
import { at, MONDAY, TUESDAY } from "./support/shop";

const app = setUpApp();

/** Older than anything that a device holds without asking. */
const LONG_AGO = "2020-03-03";

async function shopWithClients() {
  const shop = await app.shop();
  const service = await shop.addService("Oil change", 6000, 60);
  const ana = await shop.addClient("Ana Díaz");
  const lukasz = await shop.addClient("Łukasz Nowak", {}, { make: "Škoda", model: "Octavia", plate: "WX 4821K" });
  const book = (client, day, status?) => shop.book(client, [service], at(day, "09:00"), { status, bookAnyway: true });
  return { shop, ana, lukasz, book };
}

const headings = (page) => page.getByRole("heading", { level: 2 }).allTextContents();

const expectHeadings = (page, expected) => expect.poll(() => headings(page)).toEqual(expected);

const search = (page, text) => page.getByRole("searchbox").fill(text);

test("an empty list says so and offers to add one", async () => {
  const page = await app.open(await app.shop(), "appointments");
  await see(page, "No appointments yet");
  await press(page, "Add an appointment");
  await expect.poll(() => page.url()).toContain("/appointments/new");
});

test("it opens at today, goes on to earlier days, and has a shortcut to them and to what is overdue", async () => {
  const { shop, ana, lukasz, book } = await shopWithClients();
  await book(ana, TUESDAY);
  await book(lukasz, MONDAY);
  await book(ana, "2030-06-28");
  await book(ana, LONG_AGO, "completed");
  const page = await app.open(shop, "appointments");

  await expectHeadings(page, ["Today, Mon 1 Jul", "Tomorrow, Tue 2 Jul", "Earlier", "Fri 28 Jun", "Tue 3 Mar 2020"]);
  const row = await page.getByRole("button", { name: /Łukasz/ }).innerText();
  expect(row).toMatch(/Łukasz Nowak\s+€60.00\s+Škoda Octavia · WX 4821K\s+Oil change\s+09:00 – 10:00/);

  await press(page, "Show earlier 1 overdue");
  await expectHeadings(page, ["Fri 28 Jun", "Tue 3 Mar 2020"]);
  await page.getByRole("button", { name: /Ana Díaz.*Overdue/ }).waitFor();
  await press(page, /Back to today/);
  await see(page, "Today, Mon 1 Jul");

  await press(page, /Show earlier/);
  await search(page, "lukasz");
  await expectHeadings(page, ["Today, Mon 1 Jul"]);
  await search(page, "");
  await see(page, "Ana Díaz");
  await see(page, "Today, Mon 1 Jul");
});

test("the status filter and the search reach over all history", async () => {
  const { shop, ana, lukasz, book } = await shopWithClients();
  await book(ana, MONDAY);
  await book(ana, "2021-05-05", "cancelled");
  await book(lukasz, LONG_AGO, "completed");
  // Enough between them that the old ones are not on the first page.
  for (let day = 0; day < 60; day++) await book(ana, addDays("2022-01-01", day), "no_show");
  const page = await app.open(shop, "appointments");

  await search(page, "lukasz");
  await expectHeadings(page, ["Earlier", "Tue 3 Mar 2020"]);
  await press(page, "Cancelled", "radio");
  await see(page, "No appointments match");
  await search(page, "ab-12 cde");
  await expectHeadings(page, ["Earlier", "Wed 5 May 2021"]);
});

test("a long history is paged to its very end, with only part of it drawn", async () => {
  const { shop, ana, lukasz, book } = await shopWithClients();
  await book(lukasz, LONG_AGO);
  for (let day = 1; day <= 130; day++) await book(ana, addDays(LONG_AGO, day));
  const page = await app.open(shop, "appointments");
  await see(page, "Ana Díaz");

  await page.mouse.move(200, 500);
  async function scrollOn() {
    await page.mouse.wheel(0, 3000);
    return page.getByText("Łukasz Nowak").count();
  }
  await expect.poll(scrollOn, { timeout: 90_000 }).toBe(1);
  expect(await page.getByText("Ana Díaz").count()).toBeLessThan(80);
});

test("offline, the search finds what the device holds and says that there may be more", async () => {
  const { shop, ana, lukasz, book } = await shopWithClients();
  await book(ana, MONDAY);
  await book(lukasz, TUESDAY);
  const page = await app.open(shop, "appointments");
  await see(page, "Ana Díaz");

  await page.context().setOffline(true);
  await search(page, "LUKASZ");
  await expectHeadings(page, ["Tomorrow, Tue 2 Jul"]);
  await see(page, "Older appointments load when the server can be reached.");

  await book(lukasz, LONG_AGO);
  await page.context().setOffline(false);
  await see(page, "Tue 3 Mar 2020");
  await seeNo(page, "Older appointments load");
});
