import { expect, test } from "vitest";

import { field, openTab, press, see, seeNo, setUpApp } from "./support/app";
import { expectTotals, pickService, saveBooking, stock } from "./support/editor";
import { at, MONDAY, TUESDAY } from "./support/shop";

const app = setUpApp();

async function openBooking(fields = {}, options = {}) {
  const shop = await app.shop();
  const stocked = await stock(shop);
  const booked = await shop.book(stocked.ana, [stocked.oil, stocked.check], at(MONDAY, "09:00"), fields);
  const page = await app.open(shop, `appointments/${booked.id}`, options);
  const incomes = async () => (await shop.list("/transactions")).map(({ amountMinor }) => amountMinor);
  return { shop, page, ...stocked, incomes, stored: () => shop.call("GET", `/appointments/${booked.id}`) };
}

test.each([
  ["60", "The discount becomes €5.00.", 6000],
  ["80", "€15.00 is added to Inspection.", 8000],
])("Complete shows the total, and a final price of %s becomes the income", async (typed, explanation, totalMinor) => {
  const { page, stored, incomes } = await openBooking();
  await press(page, "Complete");
  expect(await field(page, "Final price (€)").inputValue()).toBe("65.00");
  await field(page, "Final price (€)").fill(typed);
  await see(page, explanation);
  await press(page, "Complete");
  await see(page, "added to the wallet");
  expect(await stored()).toMatchObject({ status: "completed", totalMinor });
  expect(await incomes()).toEqual([totalMinor]);

  await press(page, "Undo completion");
  await page.getByRole("button", { name: "No-show" }).waitFor();
  expect(await incomes()).toEqual([]);
  await seeNo(page, "Final price");
});

test("of a completed appointment only the note can change, and deleting it names its income", async () => {
  const { shop, page, stored, incomes } = await openBooking({ status: "completed" });
  await field(page, "Note").fill("Paid cash");
  expect(await page.getByRole("tablist", { name: "Steps" }).count()).toBe(0);
  expect(await field(page, "Discount (€)").count()).toBe(0);
  await saveBooking(page);
  const { id, note } = await stored();
  expect(note).toBe("Paid cash");

  await page.getByTestId(`block-${id}`).click();
  await press(page, "Delete");
  await see(page, "Its income of €65.00 leaves the wallet with it.");
  await saveBooking(page, "Delete");
  expect([await shop.list("/appointments"), await incomes()]).toEqual([[], []]);
});

test("undoing a completion into a bay that is now taken needs Book anyway", async () => {
  const { shop, page, ana, oil, stored } = await openBooking({ status: "completed" });
  await shop.book(ana, [oil], at(MONDAY, "09:30"));
  await press(page, "Undo completion");
  await see(page, "Conflict: no bay is free 09:30 – 10:00");
  expect(await page.getByRole("button", { name: /^(Earlier|Later)/ }).count()).toBe(0);
  await saveBooking(page, "Book anyway");
  expect((await stored()).status).toBe("scheduled");
});

test("a cancelled job is rebooked at its time if that is free, and else at a new one", async () => {
  const { shop, page, ana, oil, stored } = await openBooking();
  await press(page, "Cancel job");
  await press(page, "Rebook");
  await press(page, "Cancel job");
  await page.getByRole("button", { name: "Rebook" }).waitFor();

  await shop.book(ana, [oil], at(MONDAY, "09:00"));
  await press(page, "Rebook");
  await press(page, "Later: 09:30");
  await saveBooking(page);
  expect(await stored()).toMatchObject({ status: "scheduled", start: at(MONDAY, "09:30") });
});

test("No-show asks first, is final, and Book again takes the same car at today's prices", async () => {
  const { shop, page, ana, oil, check, stored } = await openBooking();
  await shop.call("PUT", `/services/${oil.id}`, { priceMinor: 4500 });
  await shop.call("DELETE", `/services/${check.id}`);
  await press(page, "No-show");
  expect((await stored()).status).toBe("scheduled");
  await press(page, "Mark no-show");
  await see(page, "Marked as a no-show");
  expect(await page.getByRole("button", { name: /Rebook|Undo|Complete/ }).count()).toBe(0);

  await press(page, "Book again");
  await see(page, "No longer offered, so left out: Inspection");
  await expectTotals(page, "30 min · €45.00");
  await press(page, "Tomorrow, 08:00", "radio");
  await saveBooking(page);
  expect((await shop.list("/appointments")).at(-1)).toMatchObject({ vehicleId: ana.vehicle.id, totalMinor: 4500 });
});

test("an edit keeps each line's snapshot, and Move to… goes through the suggestions", async () => {
  const { shop, page, oil, stored } = await openBooking();
  await shop.call("PUT", `/services/${oil.id}`, { name: "Oil service", priceMinor: 9900 });
  await openTab(page, "Services");
  await pickService(page, "Inspection");
  await openTab(page, "Summary");
  await press(page, "Move to…");
  // Its own time is free for it.
  await page.getByRole("radio", { name: /^09:15/ }).waitFor();
  await press(page, "Tomorrow, 08:00", "radio");
  await saveBooking(page);
  expect(await stored()).toMatchObject({
    start: at(TUESDAY, "08:00"),
    items: [{ nameSnapshot: "Oil change", priceMinor: 4000 }],
  });
});

test("an overbooked job's note saves without a clash", async () => {
  const { shop, page, ana, oil, stored } = await openBooking();
  await shop.book(ana, [oil], at(MONDAY, "09:00"), { bookAnyway: true });
  await page.clock.fastForward(31_000);
  await see(page, "Overbooked");
  await field(page, "Note").fill("Second ramp");
  await saveBooking(page);
  expect((await stored()).note).toBe("Second ramp");
});
