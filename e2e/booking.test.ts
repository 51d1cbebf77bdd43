import { describe, expect, test } from "vitest";

import { field, openTab, press, see, seeNo, setUpApp } from "./support/app";
import { expectTotals, expectWhen, pickClient, pickService, saveBooking, serviceChoice, stock } from "./support/editor";
import { at, MONDAY, TUESDAY } from "./support/shop";

const app = setUpApp();

test("acceptance check 2: Price and duration", async () => {
  const shop = await app.shop();
  await stock(shop);
  const page = await app.open(shop, "appointments/new");
  await pickClient(page, "Ana Díaz");
  await pickService(page, "Oil change");
  await pickService(page, "Inspection");
  await openTab(page, "Summary");
  await field(page, "Discount (€)").fill("5.00");
  await expectTotals(page, "75 min · €60.00");

  await openTab(page, "Time");
  await press(page, "Tomorrow, 08:00", "radio");
  await saveBooking(page);
  expect(await shop.list("/appointments")).toMatchObject([
    { totalMinor: 6000, durationMin: 75, start: at(TUESDAY, "08:00") },
  ]);
});

describe("taps from the calendar, in a garage with 80 services", () => {
  async function busyGarage() {
    const shop = await app.shop({ capacity: 3 });
    for (let index = 0; index < 78; index++) await shop.addService(`Job ${index}`, 1000, 30, `Category ${index % 8}`);
    for (let index = 0; index < 12; index++) await shop.addClient(`Aaron ${index}`);
    const { oil, check, ana } = await stock(shop);
    await shop.book(ana, [oil, check], at(MONDAY, "08:00"));
    const page = await app.open(shop);

    let taps = 0;
    // Nothing may need scrolling either: the other hand holds the customer.
    async function tap(role, name) {
      const target = page.getByRole(role, { name, exact: true });
      const { y, height } = await target.boundingBox();
      expect(y + height).toBeLessThanOrEqual(844);
      await target.click();
      taps++;
    }
    return { shop, page, tap, taps: () => taps };
  }

  async function pickClientAndServices(tap) {
    await tap("button", "New appointment");
    await tap("button", /^Ana Díaz/);
    await tap("checkbox", /^Oil change/);
    await tap("checkbox", /^Inspection/);
    await tap("button", "Next");
  }

  const lastStart = (shop) => expect.poll(async () => (await shop.list("/appointments")).at(-1).start);

  test("a recent client, two services and tomorrow's first slot take 7", async () => {
    const { shop, tap, taps } = await busyGarage();
    await pickClientAndServices(tap);
    await tap("radio", /^Tomorrow/);
    await tap("button", "Save");
    await lastStart(shop).toBe(at(TUESDAY, "08:00"));
    expect(taps()).toBe(7);
  });

  test("another slot that week takes 8", async () => {
    const { shop, tap, taps } = await busyGarage();
    await pickClientAndServices(tap);
    await tap("radio", /^Friday 5 July/);
    await tap("radio", /^10:30/);
    await tap("button", "Save");
    await lastStart(shop).toBe(at("2030-07-05", "10:30"));
    expect(taps()).toBe(8);
  });

  test("a price and the earliest time, with no client, take 3", async () => {
    const { page, tap, taps } = await busyGarage();
    await tap("button", "New appointment");
    await tap("tab", "Services");
    await tap("checkbox", /^Oil change/);
    await expectTotals(page, "30 min · €40.00");
    await expectWhen(page, "Earliest: Today, 08:00");
    expect(taps()).toBe(3);
  });
});

describe("the client step", () => {
  test("finds a client by name, phone or plate, and a plate picks its vehicle", async () => {
    const shop = await app.shop();
    const { ana } = await stock(shop);
    await shop.addClient("Łukasz Nowak", {}, null);
    await shop.call("POST", "/vehicles", { clientId: ana.id, make: "Ford", model: "Transit", plate: "XY 99" });
    const page = await app.open(shop, "appointments/new");
    const search = page.getByRole("searchbox");

    for (const [typed, found, other] of [
      ["lukasz", "Łukasz", "Díaz"],
      ["7700900", "Díaz", "Łukasz"],
      ["xy-99", "Díaz", "Łukasz"],
    ]) {
      await search.fill(typed);
      await see(page, found);
      await seeNo(page, other);
    }
    await pickClient(page, "Ana");
    await serviceChoice(page, "Oil change").waitFor();
    await openTab(page, "Summary");
    await see(page, "Ford Transit · XY 99");
  });

  test("asks which vehicle, and adds one", async () => {
    const shop = await app.shop();
    const { ana } = await stock(shop);
    await shop.call("POST", "/vehicles", { clientId: ana.id, make: "Ford", model: "Transit" });
    const page = await app.open(shop, "appointments/new");
    await pickClient(page, "Ana");
    await page.getByRole("radio", { name: "Ford Transit" }).waitFor();
    await press(page, "Add a vehicle");
    await field(page, "Make").fill("Fiat");
    await field(page, "Model").fill("Panda");
    await press(page, "Save");
    await serviceChoice(page, "Oil change").waitFor();
    await openTab(page, "Summary");
    await see(page, "Fiat Panda");
  });

  test("warns of a likely duplicate, and shows errors beside the fields without losing the rest", async () => {
    const shop = await app.shop();
    await stock(shop);
    const page = await app.open(shop, "appointments/new");
    await page.getByRole("searchbox").fill("Annie");
    await press(page, "New client");
    await field(page, "Email").fill("annie@");
    await field(page, "Make").fill("VW");
    await press(page, "Save");
    await see(page, "Enter an email address");
    await see(page, "Enter the model.");
    expect(await field(page, "Name").inputValue()).toBe("Annie");

    await field(page, "Phone").fill("+44 7700 900123");
    await see(page, "Ana Díaz has the same phone.");
    await field(page, "Make").clear();
    await press(page, "Use Ana Díaz");
    await page.getByRole("radio", { name: "VW Golf · AB12 CDE", checked: false }).waitFor();
    expect(await shop.list("/clients")).toHaveLength(1);
  });

  test.each([
    [{ Make: "Ford", Model: "Fiesta" }, "Ford Fiesta", 2],
    [{ Plate: "ab12cde" }, "VW Golf", 1],
  ])("a known client who comes with %j is booked with that car", async (typed, car, cars) => {
    const shop = await app.shop();
    await stock(shop);
    const page = await app.open(shop, "appointments/new");
    await press(page, "New client");
    for (const [name, text] of Object.entries({ Name: "ana diaz", ...typed })) await field(page, name).fill(text);
    await press(page, "Use Ana Díaz");
    await serviceChoice(page, "Oil change").waitFor();
    await openTab(page, "Summary");
    await see(page, car);
    expect(await shop.list("/vehicles")).toHaveLength(cars);
  });
});

describe("the services step", () => {
  test("quantities, a package, this booking's own figures and a service made on the way", async () => {
    const shop = await app.shop();
    const { oil } = await stock(shop);
    const tyre = await shop.addService("Tyre", 2000, 15, "Tyres");
    await shop.call("POST", "/packages", { name: "Winter", serviceIds: [oil.id, tyre.id, tyre.id, tyre.id, tyre.id] });
    const page = await app.open(shop, `appointments/new?start=${at(TUESDAY, "09:00")}`);
    await pickClient(page, "Ana");

    await page.getByRole("checkbox", { name: "Tyre 15 min" }).click();
    await press(page, "More: Tyre");
    await expectTotals(page, "30 min · €40.00");
    await pickService(page, "Winter");
    await expectTotals(page, "90 min · €120.00");

    await press(page, /^Picked/, "radio");
    await press(page, /^Tyre × 4/);
    await field(page, "Price (€)").fill("17,5");
    await field(page, "Duration").fill("10");
    await press(page, "Apply");
    await expectTotals(page, "70 min · €110.00");

    await page.getByRole("searchbox").fill("Valve");
    await press(page, "Add a service");
    await field(page, "Price (€)").fill("3");
    await field(page, "Duration").fill("5");
    await press(page, "Tyres", "radio");
    await press(page, "Save");
    await expectTotals(page, "75 min · €113.00");

    // A price that changes in the catalogue after it was quoted is not the one that is stored.
    await shop.call("PUT", `/services/${oil.id}`, { priceMinor: 9900 });
    await saveBooking(page);
    expect(await shop.list("/appointments")).toMatchObject([{ totalMinor: 11300, durationMin: 75 }]);
    expect(await shop.call("GET", `/services/${tyre.id}`)).toMatchObject({ priceMinor: 2000, durationMin: 15 });
  });
});

describe("a draft", () => {
  test("that is not complete, or not valid, is led to what it lacks", async () => {
    const shop = await app.shop();
    await stock(shop);
    const page = await app.open(shop, `appointments/new?start=${at(TUESDAY, "09:00")}`);
    await openTab(page, "Summary");
    await field(page, "Discount (€)").fill("five");
    await press(page, "Save");
    await see(page, "Choose a client to finish");
    await pickClient(page, "Ana");
    await pickService(page, "Oil change");
    await press(page, "Save");
    await expect.poll(() => field(page, "Discount (€)").inputValue()).toBe("five");
    await see(page, "Enter a number");
    expect(await shop.list("/appointments")).toEqual([]);
  });

  test("is not left without a question", async () => {
    const shop = await app.shop();
    await stock(shop);
    const page = await app.open(shop);
    await press(page, "New appointment");
    await pickClient(page, "Ana");
    await pickService(page, "Oil change");
    await press(page, "Close");
    await press(page, "Keep editing");
    await expectTotals(page, "30 min · €40.00");
    await page.goBack();
    await press(page, "Discard");
    await page.getByRole("heading", { name: "Calendar" }).waitFor();
  });
});
