import { expect, test } from "vitest";

import { field, openTab, press, see, seeNo, setUpApp } from "./support/app";
import { scrollTo } from "./support/scroll";
import { at, MONDAY, TUESDAY } from "./support/shop";

const app = setUpApp();

const figuresOf = (page) =>
  Promise.all(
    ["balance", "income", "expense", "net"].map(async (id) =>
      (await page.getByTestId(id).innerText()).split("\n").at(-1),
    ),
  );

/** The balance, and the period's income, expense and net. */
const expectFigures = (page, ...figures) => expect.poll(() => figuresOf(page)).toEqual(figures);

const chart = (page) => page.getByRole("img", { name: /Income against expense/ });

const record = (shop, type, amountMinor, date, category = "Parts") =>
  shop.call("POST", "/transactions", { type, amountMinor, date, category });

const dateField = (page) => page.getByLabel("Date", { exact: true });

/** The server dates income by the real clock. In this zone it is around noon, so no test runs over midnight. */
function zoneAtNoon() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? "" : "+"}${hoursWest}`;
}

async function shopWithJob(fields = {}) {
  const shop = await app.shop({ timeZone: zoneAtNoon() });
  const service = await shop.addService("Full service", 6000, 60);
  const job = await shop.book(await shop.addClient("Ana Díaz"), [service], at(MONDAY, "09:00"), fields);
  return { shop, job };
}

test("acceptance check 6: Complete to wallet", async () => {
  const { shop, job } = await shopWithJob();
  await record(shop, "income", 10000, "2020-01-01T12:00:00Z");
  const page = await app.open(shop, "wallet", { now: null });
  await expectFigures(page, "€100.00", "€0.00", "€0.00", "€0.00");

  await page.goto(`${app.server.url}/app/appointments/${job.id}`);
  await press(page, "Complete");
  await page.getByRole("dialog").getByRole("button", { name: "Complete", exact: true }).click();
  await expect.poll(() => shop.list("/transactions")).toHaveLength(2);
  await page.goto(`${app.server.url}/app/wallet`);
  await expectFigures(page, "€160.00", "+€60.00", "€0.00", "+€60.00");

  await press(page, /Full service/);
  await press(page, "Open the appointment");
  await press(page, "Undo completion");
  await see(page, "Scheduled");
  await page.goBack();
  await expectFigures(page, "€100.00", "€0.00", "€0.00", "€0.00");
  await see(page, "No transactions on this day");
});

test("an empty period shows zeros and a chart without bars", async () => {
  const page = await app.open(await app.shop(), "wallet");
  await expectFigures(page, "€0.00", "€0.00", "€0.00", "€0.00");
  await see(page, "No transactions on this day");
  expect(await chart(page).getAttribute("aria-label")).toContain("Nothing to show");
  expect(await chart(page).locator("rect").count()).toBe(0);
});

test("periods follow the business's zone, whatever the device's, and weeks start on Monday", async () => {
  const shop = await app.shop();
  await record(shop, "income", 1000, at("2030-06-30", "23:59"));
  await record(shop, "income", 20000, at(MONDAY, "00:00"));
  await record(shop, "expense", 5000, at("2030-07-07", "23:59"));
  await record(shop, "expense", 300, at("2030-07-08", "00:00"));
  const page = await app.open(shop, "wallet", { timezoneId: "America/Los_Angeles" });

  await expectFigures(page, "€157.00", "+€200.00", "€0.00", "+€200.00");
  await see(page, "Mon 1 Jul, 00:00");

  await press(page, "Week", "radio");
  await expectFigures(page, "€157.00", "+€200.00", "-€50.00", "+€150.00");
  expect(await chart(page).getAttribute("aria-label")).toBe(
    "Income against expense by day. Monday 1 July: income €200.00, expense €0.00. Sunday 7 July: income €0.00, expense €50.00.",
  );
  const [income, expense] = await chart(page)
    .locator("rect")
    .evaluateAll((bars) => bars.map((bar) => bar.getBBox().height));
  expect(income / expense).toBe(4);

  await press(page, "Next week");
  await expectFigures(page, "€157.00", "€0.00", "-€3.00", "-€3.00");
  await press(page, "Month", "radio");
  await expectFigures(page, "€157.00", "+€200.00", "-€53.00", "+€147.00");
  await press(page, "Previous month");
  await expectFigures(page, "€157.00", "+€10.00", "€0.00", "+€10.00");
  await press(page, "Today");
  await see(page, "July 2030");
  await press(page, "Year", "radio");
  await expectFigures(page, "€157.00", "+€210.00", "-€53.00", "+€157.00");
});

test("a manual entry is added, shown on its day, edited and deleted", async () => {
  const shop = await app.shop();
  const page = await app.open(shop, "wallet");

  await press(page, "New transaction");
  await field(page, "Amount (€)").fill("0");
  await press(page, "Save");
  await see(page, "Enter an amount above zero.");
  await see(page, "Enter a category.");
  await field(page, "Amount (€)").fill("1.234,50");
  await field(page, "Category").fill("Lift repair");
  await dateField(page).fill(TUESDAY);
  await press(page, "Save");
  await see(page, "Tue 2 Jul 2030");
  await expectFigures(page, "-€1,234.50", "€0.00", "-€1,234.50", "-€1,234.50");

  await press(page, /Lift repair/);
  await press(page, "Income", "radio");
  await press(page, "Save");
  await expectFigures(page, "€1,234.50", "+€1,234.50", "€0.00", "+€1,234.50");

  await press(page, /Lift repair/);
  await press(page, "Delete");
  await see(page, "The balance falls by €1,234.50.");
  await page.getByRole("dialog", { name: "Delete this income?" }).getByRole("button", { name: "Delete" }).click();
  await expectFigures(page, "€0.00", "€0.00", "€0.00", "€0.00");
});

test("an edit that leaves the date alone keeps its time, and a new date keeps the time of day", async () => {
  const shop = await app.shop();
  await record(shop, "expense", 500, "2030-06-30T22:15:42.500Z");
  const page = await app.open(shop, "wallet");

  await press(page, /Parts/);
  await field(page, "Note").fill("Filters");
  await press(page, "Save");
  await seeNo(page, "Edit transaction");
  expect(await shop.list("/transactions")).toMatchObject([{ note: "Filters", date: "2030-06-30T22:15:42.500Z" }]);

  await press(page, /Parts/);
  await dateField(page).fill("2030-01-15");
  await press(page, "Save");
  await see(page, "Tue 15 Jan, 00:15");
});

test("of an appointment's income only the date and note can change, and it names no client", async () => {
  const { shop } = await shopWithJob({ status: "completed" });
  const page = await app.open(shop, "wallet", { now: null });

  await press(page, /Full service/);
  await see(page, "€60.00 from an appointment");
  expect(await page.getByRole("dialog").innerText()).not.toMatch(/Amount|Category|Delete/);
  expect(await page.locator("body").innerText()).not.toContain("Ana");

  await dateField(page).fill("2024-03-05");
  await field(page, "Note").fill("Paid in advance");
  await press(page, "Save");
  await see(page, "Tue 5 Mar 2024");
  await expectFigures(page, "€60.00", "+€60.00", "€0.00", "+€60.00");
  await see(page, "Paid in advance");
});

test("a long list of transactions can be followed to its end", async () => {
  const shop = await app.shop();
  await record(shop, "expense", 100, at(MONDAY, "01:00"), "The earliest");
  for (let count = 0; count < 55; count++) await record(shop, "expense", 100, at(MONDAY, "06:00"));
  const page = await app.open(shop, "wallet");
  await expectFigures(page, "-€56.00", "€0.00", "-€56.00", "-€56.00");

  await scrollTo(page, "Show older transactions");
  await press(page, "Show older transactions");
  await scrollTo(page, "The earliest");
  await seeNo(page, "Show older transactions");
});

test("offline, the wallet shows its last answers, no zeros for what it never loaded, and keeps a draft", async () => {
  const shop = await app.shop();
  await record(shop, "income", 4000, at(MONDAY, "06:00"), "Scrap");
  const page = await app.open(shop, "wallet");
  await see(page, "Scrap");
  await openTab(page, "Clients");
  await page.context().setOffline(true);
  await openTab(page, "Wallet");
  await see(page, "Offline — read only");
  await expectFigures(page, "€40.00", "+€40.00", "€0.00", "+€40.00");

  await press(page, "Previous day");
  await expectFigures(page, "€40.00", "Not loaded", "Not loaded", "Not loaded");
  await see(page, "Some transactions may be missing");
  await seeNo(page, "No transactions");

  await press(page, "New transaction");
  await field(page, "Amount (€)").fill("5");
  await field(page, "Category").fill("Coffee");
  await press(page, "Save");
  await see(page, "Try again when the connection is back");
  await page.context().setOffline(false);
  await press(page, "Save");
  await expectFigures(page, "€35.00", "€0.00", "-€5.00", "-€5.00");
});
