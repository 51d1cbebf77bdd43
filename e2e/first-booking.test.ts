import { expect, test } from "vitest";

import { field, openTab, press, see, seeNo, setUpApp, signIn } from "./support/app";
import { expectTotals, pickService, saveBooking } from "./support/editor";

const app = setUpApp();

async function setUpBusiness(email) {
  const page = await app.visit();
  await signIn(page, email, "Create account");
  await field(page, "Business name").fill("Corner Garage");
  await press(page, "Save");
  await page.getByRole("heading", { name: "Calendar" }).waitFor();
  return page;
}

test("acceptance check 1: Empty start", async () => {
  const page = await setUpBusiness("empty@example.com");
  await see(page, "No appointments — tap to book");
  await see(page, /Add your services first/i);
  for (const [tab, emptyState] of [
    ["Appointments", "No appointments yet"],
    ["Clients", "No clients yet"],
    ["Services", "No services yet"],
    ["Wallet", /No transactions/],
  ]) {
    await openTab(page, tab);
    await see(page, emptyState);
  }
  expect(await page.locator("body").innerText()).not.toMatch(/£(?!0\.00)\d/);
});

test("from a new account to a booking that outlives the server", async () => {
  const page = await setUpBusiness("story@example.com");

  await openTab(page, "Services");
  await press(page, "Add a service");
  await field(page, "Name").fill("Oil change");
  await field(page, "Price (£)").fill("40");
  await press(page, "30 min", "radio");
  await field(page, "Category").fill("Maintenance");
  await press(page, "Save and add another");
  await see(page, "Oil change is added");
  await field(page, "Name").fill("Inspection");
  await field(page, "Price (£)").fill("25,00");
  await field(page, "Duration").fill("45");
  await press(page, "Save");
  await seeNo(page, "New service");

  await openTab(page, "Calendar");
  await press(page, "New appointment");
  await press(page, "New client");
  for (const [name, text] of Object.entries({ Name: "Ana Díaz", Make: "VW", Model: "Golf", Plate: "AB12 CDE" })) {
    await field(page, name).fill(text);
  }
  await press(page, "Save");
  await pickService(page, "Oil change");
  await pickService(page, "Inspection");
  await expectTotals(page, "75 min · £65.00");
  await press(page, "Next");
  await press(page, "09:30, ready by 10:45", "radio");
  await saveBooking(page);

  const blockOn = (shown) => shown.getByTestId(/^block-/);
  expect(await blockOn(page).innerText()).toMatch(/VW Golf/);

  await app.server.stop();
  await app.server.start();
  const elsewhere = await app.open({ email: "story@example.com" });
  await blockOn(elsewhere).click();
  await see(elsewhere, "09:30 – 10:45");
  await see(elsewhere, "Ana Díaz");
  await expectTotals(elsewhere, "75 min · £65.00");
});
