import { describe, expect, test } from "vitest";

import { openTab, press, see, seeNo, setUpApp } from "./support/app";
import { block, carry, centreOf, drop, fingerOf, mouseOf, pointAt, swipe } from "./support/grid";
import { at, MONDAY, TUESDAY } from "./support/shop";

const app = setUpApp();

const WEEK = "calendar?view=week";
const TOUCH = { hasTouch: true, isMobile: true };

async function shopWithJob(start = at(MONDAY, "09:00")) {
  const shop = await app.shop();
  const [service, client] = [await shop.addService("Oil change", 6000, 60), await shop.addClient("Ana Díaz")];
  const book = (when, fields?) => shop.book(client, [service], when, fields);
  const job = await book(start);
  const storedStart = async () => (await shop.call("GET", `/appointments/${job.id}`)).start;
  return { shop, job, book, storedStart };
}

const topOf = async (page, job) => (await block(page, job).boundingBox()).y;

describe("acceptance check 5: Calendar edit", () => {
  test.each([
    ["mouse", mouseOf, {}],
    ["touch", fingerOf, TOUCH],
  ])("by %s", async (_, pointerOf, device) => {
    const { shop, job, storedStart } = await shopWithJob();
    const page = await app.open(shop, WEEK, device);

    await drop(page, await pointerOf(page), job, MONDAY, 14);
    expect(await page.getByRole("dialog").innerText()).toMatch(/09:00[^]*14:00/);
    expect(await storedStart()).toBe(at(MONDAY, "09:00"));
    await press(page, "Move");
    await see(page, "Moved to Mon 1 Jul, 14:00");

    await openTab(page, "Appointments");
    await see(page, "14:00 – 15:00");
    expect(await storedStart()).toBe(at(MONDAY, "14:00"));
  });

  test.each([
    ["forward", "2030-03-30", "2030-03-31", "2030-03-31T12:00:00.000Z"],
    ["back", "2030-10-26", "2030-10-27", "2030-10-27T13:00:00.000Z"],
  ])("onto the day that the clocks go %s, from a device in another zone", async (_, saturday, sunday, stored) => {
    const { shop, job, storedStart } = await shopWithJob(at(saturday, "09:00"));
    const page = await app.open(shop, WEEK, {
      ...TOUCH,
      now: at(saturday, "07:00"),
      timezoneId: "America/Los_Angeles",
    });
    expect(await page.getByTestId(/^hour-/).count()).toBe(24);

    await drop(page, await fingerOf(page), job, sunday, 14);
    await see(page, "You are closed on this day.");
    await press(page, "Move");
    await see(page, "Moved to Sun");

    expect(await storedStart()).toBe(stored);
    expect(Math.abs((await topOf(page, job)) - (await pointAt(page, sunday, 14)).y)).toBeLessThan(2);
    await openTab(page, "Appointments");
    await see(page, "14:00 – 15:00");
  });
});

test("a mouse drags at once, one tap moves the job to another day, and Undo brings it back", async () => {
  const { shop, job, storedStart } = await shopWithJob();
  const page = await app.open(shop, WEEK);

  await swipe(page, mouseOf(page), await centreOf(block(page, job)), { x: 50 });
  await press(page, "Move");
  await see(page, "Moved to Tue 2 Jul, 09:00");
  expect(await storedStart()).toBe(at(TUESDAY, "09:00"));

  await press(page, "Undo");
  await see(page, "Moved back to Mon 1 Jul, 09:00");
  expect(await storedStart()).toBe(at(MONDAY, "09:00"));
});

test("a block turns red over a clash, and the drop offers the nearest fit or Book anyway", async () => {
  const { shop, job, book, storedStart } = await shopWithJob();
  await book(at(MONDAY, "14:00"));
  const page = await app.open(shop);
  const mouse = mouseOf(page);

  await carry(page, mouse, job, MONDAY, 14.25);
  await page.getByTestId("lifted-clash").waitFor();
  await see(page, "Mon 1 Jul, 14:15 – 15:15 · No bay free");
  await mouse.up();
  await see(page, "no bay is free 14:15 – 15:00");
  await press(page, "Later: 15:00");
  await press(page, "Move");
  await see(page, "Moved to Mon 1 Jul, 15:00");

  await drop(page, mouse, job, MONDAY, 14);
  await press(page, "Book anyway");
  await expect.poll(() => block(page, job).getAttribute("aria-label")).toMatch(/14:00 – 15:00.*Overbooked/);
  expect(await storedStart()).toBe(at(MONDAY, "14:00"));
});

test("a move that is given up, refused or cannot be sent puts the block back", async () => {
  const { shop, job, book, storedStart } = await shopWithJob();
  const page = await app.open(shop);
  const top = await topOf(page, job);
  async function expectItBack() {
    await page.getByTestId(/^lifted/).waitFor({ state: "detached" });
    expect([await topOf(page, job), await storedStart()]).toEqual([top, job.start]);
  }

  await drop(page, mouseOf(page), job, MONDAY, 11);
  await press(page, "Close");
  await expectItBack();

  await drop(page, mouseOf(page), job, MONDAY, 12);
  // Another device takes the time just as the move is on its way.
  await page.route(`**/appointments/${job.id}`, (route) => book(at(MONDAY, "12:00")).then(() => route.continue()), {
    times: 1,
  });
  await press(page, "Move");
  await page.getByRole("alert").filter({ hasText: /bay/ }).last().waitFor();
  await expectItBack();

  await drop(page, mouseOf(page), job, MONDAY, 14);
  await page.route(`**/appointments/${job.id}`, (route) => route.abort());
  await press(page, "Move");
  await see(page, "Try again when the connection is back");
  await page.getByTestId(/^lifted/).waitFor({ state: "detached" });
  expect(await storedStart()).toBe(job.start);
});

test("Undo stays clear of the + button, and goes when an editor opens", async () => {
  const { shop, job } = await shopWithJob();
  const page = await app.open(shop);
  await drop(page, mouseOf(page), job, MONDAY, 11);
  await press(page, "Move");
  const undo = page.getByRole("button", { name: "Undo" });
  await undo.hover();
  const [{ y, height }, add] = [await undo.boundingBox(), await page.getByLabel("New appointment").boundingBox()];
  expect(y + height).toBeLessThan(add.y);

  await press(page, "New appointment");
  await undo.waitFor({ state: "detached", timeout: 4000 });
});

test("Move to… on a job of last week opens on a day that has slots", async () => {
  const { shop, job } = await shopWithJob(at("2030-06-25", "09:00"));
  const page = await app.open(shop, `appointments/${job.id}`);
  await press(page, "Move to…");
  await page.getByRole("radio", { name: "08:00, ready by 09:00" }).waitFor();
  await see(page, "Monday 1 July");
});

test("Undo does not take a bay that another job has taken since", async () => {
  const { shop, job, book, storedStart } = await shopWithJob();
  const page = await app.open(shop);
  await drop(page, mouseOf(page), job, MONDAY, 14);
  await press(page, "Move");
  await see(page, "Moved to");

  await book(job.start);
  await press(page, "Undo");
  await see(page, /bay/);
  expect(await storedStart()).toBe(at(MONDAY, "14:00"));
});

test("the grid scrolls under a block that is held at its edge", async () => {
  const { shop, job } = await shopWithJob();
  const page = await app.open(shop, "calendar", TOUCH);
  const finger = await fingerOf(page);

  await carry(page, finger, job, MONDAY, 16.8);
  await see(page, /Mon 1 Jul, 2\d:\d\d/);
  await finger.up();
  await see(page, "This runs outside your working hours.");
});

test("a swipe that starts on a block scrolls, and a block that is put back opens nothing", async () => {
  const { shop, job } = await shopWithJob(at(MONDAY, "13:00"));
  const page = await app.open(shop, "calendar", TOUCH);
  const finger = await fingerOf(page);

  await drop(page, finger, job, MONDAY, 13);
  await page.getByTestId("lifted").waitFor({ state: "detached" });
  const top = await topOf(page, job);
  await swipe(page, finger, await centreOf(block(page, job)), { y: -150 });
  await expect.poll(() => topOf(page, job)).toBeLessThan(top - 100);
  await seeNo(page, "Move this appointment?");
  expect(page.url()).toContain("/calendar");
});

test("a sideways swipe that starts on a block turns the day", async () => {
  const { shop, job } = await shopWithJob();
  const page = await app.open(shop, "calendar", TOUCH);
  await swipe(page, await fingerOf(page), await centreOf(block(page, job)), { x: -150 });
  await see(page, "Tomorrow, Tue 2 Jul");
  await seeNo(page, "Move this appointment?");
});

test("only a scheduled job can be lifted", async () => {
  const { shop, book } = await shopWithJob();
  const done = await book(at(MONDAY, "11:00"), { status: "completed" });
  const page = await app.open(shop);
  const mouse = mouseOf(page);

  await mouse.down(await centreOf(block(page, done)));
  await page.clock.runFor(1000);
  await mouse.move(await pointAt(page, MONDAY, 14));
  expect(await page.getByTestId(/^lifted/).count()).toBe(0);
});

test("Move to… leads to the suggested slots", async () => {
  const { shop, job } = await shopWithJob();
  const page = await app.open(shop);
  await drop(page, mouseOf(page), job, MONDAY, 14);
  await press(page, "Move to…");
  await see(page, "Afternoon");
  expect(page.url()).toContain(`/appointments/${job.id}?step=time`);
});
