import { expect, test } from "vitest";

import { field, press, see, seeNo, setUpApp, signIn } from "./support/app";
import { stock } from "./support/editor";
import { at, MONDAY, TUESDAY } from "./support/shop";

const app = setUpApp();

async function choose(page, picker, search, option) {
  await press(page, new RegExp(`^${picker}:`));
  await page.getByRole("searchbox").fill(search);
  await press(page, option);
}

test("set-up starts from the device's zone and locale, and resumes when interrupted", async () => {
  const page = await app.visit("", { locale: "pl-PL", timezoneId: "Europe/Warsaw" });
  await signIn(page, "setup@example.com", "Create account");
  await see(page, "Business setup");
  await page.reload();
  await see(page, "PLN · Zloty");
  await see(page, "Europe/Warsaw");
  await press(page, "Save");
  await see(page, "Enter the business's name.");
});

test("every setting can be changed, and a wrong one is marked where it stands", async () => {
  const shop = await app.shop();
  const page = await app.open(shop);
  await press(page, "Settings");
  await see(page, "Email is not set up");
  await field(page, "Business name").fill("Harbour Motors");
  await choose(page, "Time zone", "new york", "America/New York");
  await choose(page, "Currency", "yen", "JPY · Yen");
  await press(page, "30 min", "radio");
  await press(page, "Sat", "switch");
  await page.getByLabel("Monday opens").fill("19:00");
  await field(page, "Bays").fill("21");
  await field(page, "Your reminder, minutes before").fill("45");
  await field(page, "Client's reminder, hours before").fill("48");
  await field(page, "Sender name").fill("");
  await press(page, "Save");
  await see(page, "Monday: Closing must be after opening.");
  await see(page, "Use a whole number from 1 to 20.");

  await field(page, "Bays").fill(" 3 ");
  await page.getByLabel("Monday closes").fill("00:00");
  await press(page, "Copy Monday to all weekdays");
  await press(page, "Save");
  await press(page, "Change");
  await see(page, "Settings saved");

  const { workingHours, ...business } = await shop.call("GET", "/business");
  expect(business).toMatchObject({
    name: "Harbour Motors",
    senderName: "Harbour Motors",
    currency: "JPY",
    timeZone: "America/New_York",
    slotStepMin: 30,
    capacity: 3,
    ownReminderMin: 45,
    clientReminderHours: 48,
  });
  expect(workingHours.map(({ isOpen, start, end }) => isOpen && `${start}-${end}`)).toEqual([
    false,
    ...Array(5).fill("19:00-24:00"),
    "08:00-18:00",
  ]);
});

test("a new currency or zone is explained first, and changes no amount and no booking", async () => {
  const shop = await app.shop();
  const { ana, oil } = await stock(shop);
  const booked = await shop.book(ana, [oil], at(TUESDAY, "09:00"));
  const page = await app.open(shop, "settings");

  await choose(page, "Currency", "kwd", /^KWD/);
  await press(page, "Save");
  await press(page, "Change");
  await page
    .getByRole("alert")
    .filter({ hasText: /decimals/ })
    .waitFor();

  await choose(page, "Currency", "gbp", /^GBP/);
  await choose(page, "Time zone", "london", "Europe/London");
  await press(page, "Save");
  await see(page, "€40.00 will read £40.00");
  await see(page, "The next one, Tue 2 Jul, 09:00, will read Tue 2 Jul, 08:00.");
  await press(page, "Change");
  await see(page, "Settings saved");
  expect(await shop.call("GET", `/appointments/${booked.id}`)).toMatchObject({ start: booked.start, totalMinor: 4000 });
});

test("time off is added, edited and removed", async () => {
  const shop = await app.shop();
  const { ana, oil } = await stock(shop);
  await shop.book(ana, [oil], at(TUESDAY, "09:00"));
  const page = await app.open(shop, "settings", { timezoneId: "Asia/Tokyo" });

  await press(page, "Add time off");
  await field(page, "Label").fill("Course");
  await page.getByLabel("Last day").fill("2030-06-30");
  await press(page, "Save");
  await see(page, "The end must be after the start.");
  await page.getByLabel("Last day").fill(TUESDAY);
  await see(page, "This time holds 1 booking.");
  await press(page, "Save");
  await press(page, "Course Mon 1 Jul – Tue 2 Jul 2030");
  expect(await shop.list("/time-off")).toMatchObject([{ start: at(MONDAY, "00:00"), end: at("2030-07-03", "00:00") }]);

  await press(page, "Whole days", "switch");
  await page.getByLabel("First day").fill(TUESDAY);
  await page.getByLabel("From", { exact: true }).fill("13:30");
  await press(page, "Save");
  await press(page, "Course Tue 2 Jul, 13:30 – 17:00");
  await press(page, "Remove");
  await press(page, "Remove");
  await seeNo(page, "Course Tue");
  await expect.poll(() => shop.list("/time-off")).toEqual([]);
});
