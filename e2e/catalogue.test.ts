import { expect, test } from "vitest";

import { field, openTab, press, see, seeNo, setUpApp } from "./support/app";
import { pickService, serviceChoice, stock } from "./support/editor";
import { at } from "./support/shop";

const app = setUpApp();

const sheetCloses = (page) => page.getByRole("dialog").waitFor({ state: "detached" });

test("acceptance check 11: Service deactivation", async () => {
  const shop = await app.shop();
  const { oil, ana } = await stock(shop);
  const past = await shop.book(ana, [oil], at("2030-06-03", "09:00"), { status: "completed" });
  await shop.call("PUT", `/services/${oil.id}`, { name: "Oil service", priceMinor: 9900 });
  const page = await app.open(shop, "services");
  await press(page, "Oil service");
  await press(page, "Delete");
  await press(page, "Delete");
  await see(page, "Oil service is deactivated");

  await page.goto(`${shop.serverUrl}/app/appointments/new`);
  await openTab(page, "Services");
  await serviceChoice(page, "Inspection").waitFor();
  await seeNo(page, /Oil/);

  await page.goto(`${shop.serverUrl}/app/appointments/${past.id}`);
  expect(await page.getByTestId("summary").innerText()).toMatch(/Oil change\s+30\smin\s+€40\.00/);
});

test("a new category with two services takes 11 taps from the calendar, each field counted", async () => {
  const shop = await app.shop();
  const page = await app.open(shop);
  const type = (name, text) => () => field(page, name).fill(text);
  const taps = [
    () => openTab(page, "Services"),
    () => press(page, "New service"),
    type("Name", "Pads"),
    type("Price (€)", " €140 "),
    () => press(page, "60 min", "radio"),
    type("Category", "Brakes"),
    () => press(page, "Save and add another").then(() => see(page, "Pads is added")),
    type("Name", "Discs"),
    type("Price (€)", "1.234,50"),
    type("Duration", "1,5 h"),
    () => press(page, "Save"),
  ];
  for (const tap of taps) await tap();
  await sheetCloses(page);

  expect(taps).toHaveLength(11);
  const [brakes, ...others] = await shop.list("/categories");
  expect([brakes.name, others]).toEqual(["Brakes", []]);
  expect((await shop.list("/services")).sort((a, b) => a.priceMinor - b.priceMinor)).toMatchObject([
    { name: "Pads", priceMinor: 14000, durationMin: 60, categoryId: brakes.id },
    { name: "Discs", priceMinor: 123450, durationMin: 90, categoryId: brakes.id },
  ]);
});

test("bad input gets its error beside the field, and the form keeps what was typed", async () => {
  const page = await app.open(await app.shop(), "services");
  await press(page, "New service");
  await field(page, "Name").fill("Pads");
  await field(page, "Price (€)").fill("1.234");
  await field(page, "Duration").fill("3");
  await press(page, "Save");
  for (const [name, error] of [
    ["Price (€)", "Too many decimals"],
    ["Duration", "5 to 1440"],
    ["Category", "Enter the category"],
  ]) {
    await expect.poll(() => field(page, name).locator("..").innerText()).toContain(error);
  }
  await press(page, "Close");
  await press(page, "Keep editing");
  expect(await field(page, "Price (€)").inputValue()).toBe("1.234");
});

test("a figure is changed from the list; a service is duplicated, moved and found", async () => {
  const shop = await app.shop();
  await stock(shop);
  const page = await app.open(shop, "services");
  await press(page, "Price of Oil change: €40.00");
  await expect.poll(() => page.evaluate(() => document.activeElement.ariaLabel)).toBe("Price (€)");
  await page.keyboard.type("42,5\n");
  await press(page, "Duration of Oil change: 30 min");
  await press(page, "45 min", "radio");

  await press(page, "Oil change");
  await press(page, "Duplicate");
  await field(page, "Category").fill("Vans");
  await press(page, "Save");
  await page.getByRole("button", { name: "Price of Oil change copy: €42.50" }).waitFor();
  await page.getByRole("button", { name: "Duration of Oil change: 45 min" }).waitFor();

  await press(page, /^Maintenance/i);
  await seeNo(page, "Inspection");
  await page.getByRole("searchbox").fill("INSPÉC");
  await see(page, "Inspection");
  await seeNo(page, "Oil change");
});

test("categories are added, renamed and reordered, and a full one offers to move its services", async () => {
  const shop = await app.shop();
  await stock(shop);
  const page = await app.open(shop, "services");
  const names = async () =>
    (await shop.list("/categories")).sort((a, b) => a.sortOrder - b.sortOrder).map(({ name }) => name);
  await press(page, "Categories");
  await press(page, "New category");
  await field(page, "Name").fill(" maintenance");
  await press(page, "Save");
  await see(page, "There is already a category with this name.");
  await field(page, "Name").fill("Tires");
  await press(page, "Save");

  await press(page, "Move Tires up");
  await expect.poll(names).toEqual(["Tires", "Maintenance"]);
  await press(page, "Edit Tires, 0 services");
  await field(page, "Name").fill("Tyres");
  await press(page, "Save");

  await press(page, "Edit Maintenance, 2 services");
  await press(page, "Delete");
  await see(page, "It holds 2 services");
  await press(page, "Tyres", "radio");
  await press(page, "Move and delete");
  await expect.poll(names).toEqual(["Tyres"]);
  expect((await shop.list("/services")).filter(({ active }) => active)).toHaveLength(2);
});

test("a package shows its live total, needs a service, and goes with its last one", async () => {
  const shop = await app.shop();
  const { oil, check } = await stock(shop);
  await shop.call("POST", "/packages", { name: "Yearly", serviceIds: [oil.id, check.id] });
  const page = await app.open(shop, "services");
  await press(page, "Packages", "radio");
  await press(page, "New package");
  await field(page, "Name").fill("Fleet oil");
  await press(page, "Save");
  await see(page, "Pick at least one service.");
  await pickService(page, "Oil change");
  await press(page, "More: Oil change");
  expect(await page.getByTestId("package-total").innerText()).toBe("60 min · €80.00");
  await press(page, "Save");
  await sheetCloses(page);
  await see(page, "Oil change × 2");

  await press(page, "Services", "radio");
  await press(page, "Oil change");
  await press(page, "Delete");
  await see(page, /It leaves “Yearly”\.\s+Left empty, and deleted too: “Fleet oil”\./);
  await press(page, "Delete");
  await see(page, "Oil change is deleted");
  expect(await shop.list("/packages")).toMatchObject([{ name: "Yearly", serviceIds: [check.id] }]);
});

test("a deactivated service is restored, and one whose category is gone asks for another", async () => {
  const shop = await app.shop();
  const { oil, ana } = await stock(shop);
  const pads = await shop.addService("Pads", 9000, 60, "Brakes");
  await shop.book(ana, [oil, pads], at("2030-06-03", "09:00"));
  for (const path of [`/services/${oil.id}`, `/services/${pads.id}`, `/categories/${pads.categoryId}`])
    await shop.call("DELETE", path);
  const page = await app.open(shop, "services");

  await press(page, /^Deactivated/i);
  await press(page, "Restore Oil change");
  await see(page, "Oil change is restored");
  await press(page, "Restore Pads");
  await press(page, "Restore");
  await see(page, "Enter the category's name.");
  await press(page, "Maintenance", "radio");
  await press(page, "Restore");
  await sheetCloses(page);
  expect(await shop.call("GET", `/services/${pads.id}`)).toMatchObject({ active: true, categoryId: oil.categoryId });
});
