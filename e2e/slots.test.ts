import { describe, expect, test } from "vitest";

import { field, openTab, press, see, seeNo, setUpApp } from "./support/app";
import { enterTime, expectWhen, pickClient, pickService, saveBooking, slotsOf, stock } from "./support/editor";
import { at, MONDAY, TUESDAY, weekdayHours } from "./support/shop";

const app = setUpApp();

/** Open 09:00–12:00 with Monday's 10:00–11:00 booked in every bay, and a draft for Ana. */
async function morningShop({ capacity = 1, services = ["Brakes"], ...options } = {}) {
  const shop = await app.shop({ capacity, workingHours: weekdayHours("09:00", "12:00") });
  const { ana } = await stock(shop);
  const brakes = await shop.addService("Brakes", 9000, 60);
  await shop.addService("Clutch", 50000, 240);
  const ben = await shop.addClient("Ben Chen", {}, { make: "Ford", model: "Transit" });
  for (let bay = 0; bay < capacity; bay++) await shop.book(ben, [brakes], at(MONDAY, "10:00"));
  const page = await app.open(shop, "appointments/new", options);
  await pickClient(page, "Ana");
  for (const name of services) await pickService(page, name);
  await press(page, "Next");
  return { shop, page, ana, ben, brakes };
}

const startsOf = async (shop, { id }) => (await shop.list(`/appointments?clientId=${id}`)).map(({ start }) => start);

describe("acceptance check 3: Slot suggestion", () => {
  test("75 minutes do not fit around the booking: the app says why, and offers the next day", async () => {
    const { page } = await morningShop({ services: ["Oil change", "Inspection"] });
    await press(page, "Monday 1 July, 0 free slots", "radio");
    await see(page, "This day is full. Its longest gap is 60 min, 09:00 – 10:00.");
    expect(await slotsOf(page)).toEqual([]);
    await press(page, "Next day that fits: Tomorrow");
    await expect
      .poll(() => slotsOf(page))
      .toEqual(["09:00", "09:15", "09:30", "09:45", "10:00", "10:15", "10:30", "10:45"]);
  });

  test("60 minutes fit at exactly 09:00 and 11:00, whatever the device's zone", async () => {
    const { page } = await morningShop({ timezoneId: "America/Los_Angeles" });
    await expect.poll(() => slotsOf(page)).toEqual(["09:00", "11:00"]);
  });

  test("a time that is past is not offered, in the device's 12-hour habit", async () => {
    const { page } = await morningShop({ now: at(MONDAY, "09:01"), locale: "en-US" });
    await expect.poll(() => slotsOf(page)).toEqual(["11:00 AM"]);
  });
});

test("acceptance check 4: Capacity", async () => {
  const { shop, page, ana } = await morningShop({ capacity: 2 });
  await page.getByRole("radio", { name: "09:00, ready by 10:00, 2 bays free" }).waitFor();
  await enterTime(page, "10:00");
  await see(page, "Conflict: no bay is free 10:00 – 11:00");
  expect(await page.getByText("10:00 – 11:00 · Ben Chen, Ford Transit").count()).toBe(2);

  await press(page, "Save");
  await see(page, "Not saved yet");
  expect(await startsOf(shop, ana)).toEqual([]);
  await saveBooking(page, "Book anyway");
  expect(await startsOf(shop, ana)).toEqual([at(MONDAY, "10:00")]);
});

test("the soonest slots are on the next three days that have one, and each day says why it has none", async () => {
  const { shop, page } = await morningShop({ now: at(MONDAY, "11:30") });
  await shop.call("POST", "/time-off", {
    label: "Course",
    start: at(TUESDAY, "00:00"),
    end: at("2030-07-05", "00:00"),
  });
  await page.clock.fastForward(31_000);

  const soonest = page.getByRole("radiogroup", { name: "Soonest" }).getByRole("radio");
  await expect
    .poll(() => soonest.evaluateAll((slots) => slots.map((slot) => slot.ariaLabel)))
    .toEqual(["Fri 5 Jul, 09:00", "Mon 8 Jul, 09:00", "Tue 9 Jul, 09:00"]);
  for (const [day, reason] of [
    [/^Monday 1/, "Today is already over"],
    [/^Tuesday 2/, "You have time off: Course."],
    [/^Saturday 6/, "You are closed on this day."],
  ]) {
    await press(page, day, "radio");
    await see(page, reason);
  }

  await press(page, /^July 2030/);
  await press(page, "Wednesday 31 July, 9 free slots", "radio");
  await expect.poll(() => slotsOf(page)).toHaveLength(9);
});

test("a job longer than the hours is booked by hand, with a notice and no clash", async () => {
  const { shop, page, ana } = await morningShop({ services: ["Clutch"] });
  await see(page, "Services take longer than working hours; enter a time manually.");
  await enterTime(page, "09:10", "2030-06-30");
  await see(page, "This time is in the past. You are closed on this day.");
  await enterTime(page, "09:10", TUESDAY);
  await see(page, "This runs outside your working hours.");
  await saveBooking(page);
  expect(await startsOf(shop, ana)).toEqual([at(TUESDAY, "09:10")]);
});

test("a time that the clocks skip is refused, and no earlier time is saved in its place", async () => {
  const { shop, page, ana } = await morningShop();
  await enterTime(page, "02:30", "2031-03-30");
  await see(page, "That time does not exist on this day");
  await press(page, "Save");
  await see(page, "Choose a time to finish");
  expect(await startsOf(shop, ana)).toEqual([]);
});

test("a chosen time is checked again when the services change, and the nearest fits are offered", async () => {
  const { page } = await morningShop({ services: ["Oil change"] });
  await press(page, /^09:30/, "radio");
  await openTab(page, "Services");
  await pickService(page, "Oil change");
  await pickService(page, "Brakes");
  await expectWhen(page, "Conflict: Today, 09:30");
  await press(page, "Next");
  await see(page, "Conflict: no bay is free 10:00 – 10:30");
  await page.getByRole("button", { name: "Earlier: 09:00" }).waitFor();
  await press(page, "Later: 11:00");
  await expectWhen(page, "Today, 11:00");
  await seeNo(page, "Conflict");
});

test("a clash that only the server could see looks the same, and keeps the draft", async () => {
  const { shop, page, ana, ben, brakes } = await morningShop();
  await press(page, /^09:00/, "radio");
  await press(page, "Next");
  await field(page, "Note").fill("Squeals");
  await shop.book(ben, [brakes], at(MONDAY, "09:00"));

  await press(page, "Save");
  await see(page, "Conflict: no bay is free 09:00 – 10:00");
  await see(page, "09:00 – 10:00 · Ben Chen, Ford Transit");
  await press(page, "Later: 11:00");
  await saveBooking(page);
  expect(await shop.list(`/appointments?clientId=${ana.id}`)).toMatchObject([
    { start: at(MONDAY, "11:00"), note: "Squeals" },
  ]);
});
