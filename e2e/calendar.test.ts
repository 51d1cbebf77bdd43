import { expect, test } from "vitest";

import { addPeriods, utcDay } from "@/core/dates";
import { openTab, press, see, seeNo, setUpApp } from "./support/app";
import { block, fingerOf, pointAt, swipe } from "./support/grid";
import { at, MONDAY, TUESDAY } from "./support/shop";

const app = setUpApp();

async function stockedShop(business?) {
  const shop = await app.shop(business);
  const [service, client] = [await shop.addService("Oil change", 6000, 60), await shop.addClient("Ana Díaz")];
  const book = (start, { durationMin, ...fields } = {}) =>
    shop.book(client, [], start, { items: [{ serviceId: service.id, durationMin }], ...fields });
  return { ...shop, book };
}

const addressOf = (page) => Object.fromEntries(new URL(page.url()).searchParams);

const expectAddress = (page, params) => expect.poll(() => addressOf(page)).toEqual(params);

async function tapAt(page, day, hours, x?) {
  const point = await pointAt(page, day, hours);
  await page.mouse.click(x ?? point.x, point.y);
}

test("a new shop is asked for services first, above an empty day of eight working hours", async () => {
  const page = await app.open(await app.shop());
  await see(page, "No appointments — tap to book");
  const grid = await page.getByRole("group", { name: "Hours" }).boundingBox();
  expect((await pointAt(page, MONDAY, 8)).y - grid.y).toSatisfy((gap) => gap > 0 && gap < 30);
  expect((await pointAt(page, MONDAY, 16)).y).toBeLessThan(grid.y + grid.height);

  await press(page, "Add services");
  await expect.poll(() => page.url()).toContain("/app/services");
});

test("a tap beside a job or a cancelled one books at that step, and a tap on a block opens it", async () => {
  const shop = await stockedShop({ capacity: 2 });
  const job = await shop.book(at(MONDAY, "10:00"));
  await shop.book(at(MONDAY, "10:00"), { status: "cancelled" });
  const page = await app.open(shop);
  expect(await block(page, job).innerText()).toMatch(/VW Golf\s+Oil change\s+Ana Díaz\s+AB12 CDE/);

  await tapAt(page, MONDAY, 10.4, 280);
  await expectAddress(page, { start: at(MONDAY, "10:15") });
  await press(page, "Close");

  await block(page, job).click();
  await expect.poll(() => page.url()).toContain(`/appointments/${job.id}`);
});

test("a five-minute job opens by a tap and by the keyboard, and a job over midnight is on both days", async () => {
  const shop = await stockedShop();
  const short = await shop.book(at(MONDAY, "09:00"), { durationMin: 5 });
  await shop.book(at(MONDAY, "09:05"));
  const overnight = await shop.book(at(MONDAY, "22:00"), { durationMin: 12 * 60 });
  const page = await app.open(shop, "calendar?view=week");
  await expect.poll(() => block(page, overnight).count()).toBe(2);

  for (const open of [(target) => target.click(), (target) => target.press("Enter")]) {
    await open(block(page, short));
    await expect.poll(() => page.url()).toContain(short.id);
    await page.goBack();
  }
});

test("arrows, a swipe, Today and the jump keep the address up to date, and the view is remembered", async () => {
  const page = await app.open(await stockedShop(), "calendar", { hasTouch: true });
  await press(page, "Next day");
  await expectAddress(page, { view: "day", date: TUESDAY });
  await press(page, "Week", "radio");
  await swipe(page, await fingerOf(page), { x: 300, y: 500 }, { x: -200 });
  await see(page, "8 – 14 Jul 2030");
  await expectAddress(page, { view: "week", date: "2030-07-09" });

  await press(page, "8 – 14 Jul 2030");
  await press(page, "Next year");
  await press(page, "Previous month");
  await press(page, "Monday 30 June 2031");
  await see(page, "30 Jun – 6 Jul 2031");
  await press(page, "New appointment");
  await expectAddress(page, { day: "2031-06-30" });
  await press(page, "Close");
  await press(page, "Today");
  await expectAddress(page, { view: "week", date: MONDAY });

  await page.goto(`${app.server.url}/app/calendar`);
  await see(page, "1 – 7 Jul 2030");
});

test("junk in the address is ignored", async () => {
  const page = await app.open(await stockedShop(), "calendar?view=month&date=2031-02-14");
  await see(page, "Friday 14 February");
  for (const junk of [
    "view=year&date=2030-02-30",
    "view=&date=9999-01-01",
    "date=2030-01-01&date=x&view=constructor",
  ]) {
    await page.goto(`${app.server.url}/app/calendar?${junk}`);
    await see(page, "Today, Mon 1 Jul");
  }
});

test("a calendar that is left on today moves on at midnight", async () => {
  const page = await app.open(await stockedShop(), `calendar?view=day&date=${MONDAY}`, { now: at(MONDAY, "23:30") });
  await see(page, "Today, Mon 1 Jul");
  await page.clock.fastForward("40:00");
  await see(page, "Today, Tue 2 Jul");
});

test("the month tells each day's load, closed days and time off, and lists the chosen day", async () => {
  const shop = await stockedShop();
  const job = await shop.book(at(TUESDAY, "09:00"), { durationMin: 150 });
  await shop.book(at("2030-07-03", "09:00"));
  await shop.call("POST", "/time-off", {
    start: at("2030-07-03", "00:00"),
    end: at("2030-07-04", "00:00"),
    label: "Fair",
  });
  const page = await app.open(shop, "calendar?view=month");

  await press(page, "6, Closed, Saturday 6 July");
  await see(page, "No appointments — tap to book");
  await press(page, "3, 1 job · Time off, Wednesday 3 July");
  await see(page, "Fair");
  await see(page, "Overbooked");
  await press(page, "2, 1 job · 25% booked, Tuesday 2 July");
  await see(page, "09:00 – 11:30");
  await press(page, "Open day");
  await block(page, job).waitFor();
});

test("with 20 bays every job can be reached from the week", async () => {
  const shop = await stockedShop({ capacity: 20 });
  for (let bay = 0; bay < 20; bay++) await shop.book(at(TUESDAY, "10:00"));
  const page = await app.open(shop, "calendar?view=week");

  await press(page, "18 more jobs from 10:00");
  await expectAddress(page, { view: "day", date: TUESDAY });
  expect(await page.getByTestId(/^block-/).count()).toBe(5);
  await press(page, "15 more jobs from 10:00");
  const cards = page.getByRole("dialog").getByRole("button", { name: /Ana Díaz/ });
  await expect.poll(() => cards.count()).toBe(15);
  await cards.last().click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await expect.poll(() => page.url()).toContain("/appointments/");
});

test("paging back fetches each older month as it comes into view", async () => {
  const shop = await stockedShop();
  // By the real clock, from which the server counts the months that a device always holds.
  await shop.book(at(addPeriods(`${utcDay(Date.now()).slice(0, 7)}-10`, -3, "month"), "09:00"));
  const page = await app.open(shop, `calendar?view=month&date=${utcDay(Date.now())}`, { now: null });
  for (let count = 0; count < 3; count++) await press(page, "Previous month");
  await page.getByRole("button", { name: /^10, 1 job/ }).waitFor();
});

test("a date that was never loaded does not look free, and fills when the server is back", async () => {
  const shop = await stockedShop();
  const old = await shop.book(at("2020-03-03", "09:00"));
  const page = await app.open(shop);
  await page.route("**/appointments?*", (route) => route.abort());
  await page.goto(`${app.server.url}/app/calendar?view=day&date=2020-03-03`);

  await see(page, "Not loaded");
  await seeNo(page, "No appointments");
  await page.unrouteAll();
  await page.clock.fastForward(31_000);
  await block(page, old).waitFor();
  await see(page, "1 job · 10% booked");
});

test("the grid is at the working hours after the app was opened on another tab, and stays where it is left", async () => {
  const page = await app.open(await stockedShop(), "appointments");
  await openTab(page, "Calendar");
  const grid = page.getByRole("group", { name: "Hours" });
  const scrollTop = () => grid.evaluate((element) => element.scrollTop);
  await expect.poll(scrollTop).toBeGreaterThan(480);

  await grid.evaluate((element) => (element.scrollTop = 700));
  await press(page, "Settings");
  await see(page, "Working hours");
  await page.goBack();
  await expect.poll(scrollTop).toBe(700);
});
