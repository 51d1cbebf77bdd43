import { join } from "node:path";
import { expect, test } from "vitest";

import { runCommand } from "@/server/testing/fixtures";
import { field, openTab, press, see, seeNo, setUpApp } from "./support/app";
import { storedText } from "./support/device";
import { saveBooking, stock } from "./support/editor";
import { at, MONDAY } from "./support/shop";

const app = setUpApp();

const OFFLINE = "Offline — read only";

/** A page on a shop with one job, whose copy on the device is whole. */
async function openWithJob(path?) {
  const shop = await app.shop();
  const { ana, oil } = await stock(shop);
  const job = await shop.book(ana, [oil], at(MONDAY, "09:00"));
  const page = await app.open(shop, path);
  await expect.poll(() => storedText(page)).toContain("cache-appointments-2030-07");
  return { shop, page, ana, stored: () => shop.call("GET", `/appointments/${job.id}`) };
}

/** The app's own files still load, as they do on a phone. */
const cutOffApi = (page) =>
  page.route(
    ({ pathname }) => !pathname.startsWith("/app/"),
    (route) => route.abort(),
  );

test("acceptance check 9: Offline", async () => {
  const { page, stored } = await openWithJob();
  await page.waitForLoadState("networkidle");
  await page.context().setOffline(true);
  await see(page, OFFLINE);
  await see(page, /Updated Mon 1 Jul, 07:0\d/);

  await openTab(page, "Appointments");
  await press(page, /Ana Díaz/);
  await field(page, "Note").fill("Bring the locking nut");
  await press(page, "Save");
  await see(page, `${OFFLINE}. Try again when the connection is back.`);
  expect((await stored()).note).toBeNull();

  await page.context().setOffline(false);
  await seeNo(page, /^Updated /);
  await saveBooking(page);
  expect((await stored()).note).toBe("Bring the locking nut");
});

test("a cold start with no server shows the copy, and catches up when the server is back", async () => {
  const { shop, page, ana } = await openWithJob();
  await cutOffApi(page);
  await shop.call("PUT", `/vehicles/${ana.vehicle.id}`, { model: "Polo" });
  await page.reload();
  await see(page, OFFLINE);
  await see(page, "VW Golf");

  await page.unrouteAll();
  await see(page, "VW Polo");
  await seeNo(page, OFFLINE);
});

test("a date that was never loaded does not look free, and loads when the server is back", async () => {
  const { page } = await openWithJob();
  await cutOffApi(page);
  await page.goto(`${app.server.url}/app/calendar?view=day&date=2020-03-02`);
  await see(page, "Some appointments may be missing");
  await seeNo(page, "No appointments — tap to book");

  await page.unrouteAll();
  await see(page, "No appointments — tap to book");
});

test("another device's change shows within 30 seconds", async () => {
  const { shop, page, ana } = await openWithJob();
  const answered = page.waitForResponse("**/changes*");
  await page.clock.pauseAt(at(MONDAY, "07:10"));
  await answered;
  await shop.call("PUT", `/vehicles/${ana.vehicle.id}`, { model: "Polo" });
  await page.clock.runFor(30_000);
  await see(page, "VW Polo");
});

test("a restored database replaces the copy, even once it has had more writes than the lost one", async () => {
  const { shop, page } = await openWithJob("clients");
  const env = { DATA_DIR: app.server.dataDir };
  const backup = join(app.server.dataDir, "backup.sqlite");
  expect(await runCommand(["backup", backup], env)).toMatchObject({ code: 0 });
  await shop.addClient("Lost Client");
  await page.clock.fastForward(31_000);
  await see(page, "Lost Client");

  await cutOffApi(page);
  await app.server.stop();
  expect(await runCommand(["restore", backup], env)).toMatchObject({ code: 0 });
  await app.server.start();
  for (const name of ["Bea", "Cem", "Dov"]) await shop.addClient(name);
  await page.unrouteAll();
  await page.clock.fastForward(31_000);

  await see(page, "Bea");
  await seeNo(page, "Lost Client");
  await expect.poll(() => storedText(page)).not.toContain("Lost Client");
});

test("a deletion shows though the connection is lost just after it", async () => {
  const { shop, page } = await openWithJob();
  const tip = { type: "income", amountMinor: 500, category: "Tip", date: at(MONDAY, "06:00") };
  await shop.call("POST", "/transactions", tip);
  await openTab(page, "Wallet");
  await press(page, /^Tip/);
  await page.route("**/changes*", (route) => route.abort());
  await press(page, "Delete");
  await press(page, "Delete");
  await see(page, "may be out of date");

  await openTab(page, "Clients");
  await press(page, /Ana Díaz/);
  await press(page, "Delete client");
  await press(page, "Delete");
  await see(page, "No clients yet");

  await page.unrouteAll();
  await page.clock.fastForward(31_000);
  await openTab(page, "Appointments");
  await see(page, "No appointments yet");
});
