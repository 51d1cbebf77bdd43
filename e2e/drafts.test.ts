import { describe, expect, test } from "vitest";

import { apiAt } from "@/server/testing/api";
import { field, openTab, press, see, setUpApp, signIn } from "./support/app";
import { storedToken } from "./support/device";
import { expectTotals, expectWhen, pickClient, pickService, saveBooking, stock } from "./support/editor";
import { at, MONDAY, TUESDAY } from "./support/shop";

const app = setUpApp();

async function bookedShop() {
  const shop = await app.shop();
  const { ana, oil } = await stock(shop);
  const { id } = await shop.book(ana, [oil], at(MONDAY, "09:00"));
  return { shop, id, path: `appointments/${id}`, stored: () => shop.call("GET", `/appointments/${id}`) };
}

async function completeDraft() {
  const shop = await app.shop({ capacity: 3 });
  await stock(shop);
  const page = await app.open(shop, `appointments/new?start=${at(TUESDAY, "09:00")}`);
  await pickClient(page, "Ana");
  await pickService(page, "Oil change");
  return { shop, page };
}

/** The next request of this kind reaches the server, but its answer never arrives. */
const loseNextAnswer = (page, url) => page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });

describe("two browsers on one appointment", () => {
  test("the later save is shown what the other changed, and both changes survive", async () => {
    const { shop, path, stored } = await bookedShop();
    const [desk, phone] = [await app.open(shop, path), await app.open(shop, path)];
    await field(phone, "Note").fill("Bring the locking nut");
    await press(desk, "Move to…");
    await press(desk, "Tomorrow, 08:00", "radio");
    await saveBooking(desk);

    // A refresh must not quietly hand the draft the new version.
    await Promise.all([phone.waitForResponse("**/changes*"), phone.clock.fastForward(31_000)]);
    await press(phone, "Save");
    await see(phone, "Time: Mon 1 Jul, 09:00 → Tue 2 Jul, 08:00");
    expect((await stored()).note).toBeNull();
    await saveBooking(phone);
    expect(await stored()).toMatchObject({ start: at(TUESDAY, "08:00"), note: "Bring the locking nut" });
  });

  test("where both changed the same part, the other's text is shown and can be kept", async () => {
    const { shop, path, stored } = await bookedShop();
    const page = await app.open(shop, path);
    await field(page, "Note").fill("Mine");
    await shop.call("PUT", `/${path}`, { version: (await stored()).version, note: "Theirs" });
    await press(page, "Save");
    await see(page, "Note: none → “Theirs”");
    expect(await field(page, "Note").inputValue()).toBe("Mine");
    await press(page, "Drop my changes");
    expect(await field(page, "Note").inputValue()).toBe("Theirs");
  });

  test("a Complete that was overtaken shows by what, and Save then completes at the final price", async () => {
    const { shop, path, stored } = await bookedShop();
    const page = await app.open(shop, path);
    await press(page, "Complete");
    await field(page, "Final price (€)").fill("55");
    await shop.call("PUT", `/${path}`, { version: (await stored()).version, note: "Theirs" });
    await press(page, "Complete");
    await see(page, "Note: none → “Theirs”");
    await see(page, "Save to make it Completed");
    await saveBooking(page);
    expect(await stored()).toMatchObject({ status: "completed", totalMinor: 5500, note: "Theirs" });
  });

  test("when the other completed the job, its total stands and the note can still be saved", async () => {
    const { shop, path, stored } = await bookedShop();
    const page = await app.open(shop, path);
    await field(page, "Note").fill("Mine");
    await field(page, "Discount (€)").fill("5");
    await shop.call("PUT", `/${path}`, { version: (await stored()).version, status: "completed" });
    await press(page, "Save");
    await see(page, "only a note can still be saved");
    await expectTotals(page, "30 min · €40.00");
    await saveBooking(page);
    expect(await stored()).toMatchObject({ status: "completed", totalMinor: 4000, note: "Mine" });
  });

  test("an untouched editor follows the other device", async () => {
    const { shop, path, stored } = await bookedShop();
    const page = await app.open(shop, path);
    await expectWhen(page, "Today, 09:00");
    await shop.call("PUT", `/${path}`, { version: (await stored()).version, start: at(MONDAY, "14:00") });
    await page.clock.fastForward(31_000);
    await expectWhen(page, "Today, 14:00");
  });

  test("a draft of an appointment that was deleted elsewhere can be booked anew", async () => {
    const { shop, path } = await bookedShop();
    const page = await app.open(shop, path);
    await field(page, "Note").fill("Still coming");
    await shop.call("DELETE", `/${path}`);
    await press(page, "Save");
    await see(page, "Deleted on another device");
    await saveBooking(page);
    expect(await shop.list("/appointments")).toMatchObject([{ note: "Still coming", start: at(MONDAY, "09:00") }]);
  });
});

describe("a save counts once", () => {
  test("when it is tapped twice", async () => {
    const { shop, page } = await completeDraft();
    await page.getByRole("button", { name: "Save" }).evaluate((save) => [save.click(), save.click()]);
    await see(page, "Booked for");
    expect(await shop.list("/appointments")).toHaveLength(1);
  });

  test.each(["", "Changed before the second try"])("when its answer is lost, with the note %j", async (note) => {
    const { shop, page } = await completeDraft();
    await loseNextAnswer(page, "**/appointments");
    await press(page, "Save");
    await see(page, "Try again when the connection is back");
    await openTab(page, "Summary");
    await field(page, "Note").fill(note);
    await saveBooking(page);
    expect(await shop.list("/appointments")).toMatchObject([{ note: note || null }]);
  });

  test("when Complete is repeated", async () => {
    const { shop, path } = await bookedShop();
    const page = await app.open(shop, path);
    await press(page, "Complete");
    await page.route("**/changes*", (route) => route.abort());
    await loseNextAnswer(page, `${shop.serverUrl}/${path}`);
    await press(page, "Complete");
    await see(page, "Try again when the connection is back");
    await press(page, "Complete");
    await see(page, "€40.00 added to the wallet");
    expect(await shop.list("/transactions")).toHaveLength(1);
  });
});

describe("a change that is taken back after its answer was lost", () => {
  test("is not called saved while the appointment still holds it", async () => {
    const { shop, path } = await bookedShop();
    const page = await app.open(shop, path);
    await field(page, "Discount (€)").fill("5");
    await page.route("**/changes*", (route) => route.abort());
    await loseNextAnswer(page, `${shop.serverUrl}/${path}`);
    await press(page, "Save");
    await see(page, "Try again when the connection is back");
    await field(page, "Discount (€)").fill("");
    await press(page, "Save");
    await see(page, "Discount: none → 5.00");
  });

  test("is taken back in a form's record too", async () => {
    const shop = await app.shop();
    const { oil } = await stock(shop);
    const page = await app.open(shop, "services");
    await press(page, "Oil change");
    await field(page, "Price (€)").fill("99");
    await loseNextAnswer(page, `**/services/${oil.id}`);
    await press(page, "Save");
    await see(page, "Try again when the connection is back");
    await field(page, "Price (€)").fill("40");
    await press(page, "Save");
    await page.getByRole("dialog").waitFor({ state: "detached" });
    expect((await shop.call("GET", `/services/${oil.id}`)).priceMinor).toBe(4000);
  });
});

test("a slow save leaves the screen that is open by then", async () => {
  const { shop, id, path } = await bookedShop();
  const page = await app.open(shop);
  await page.getByTestId(`block-${id}`).click();
  const held = new Promise((resolve) => page.route(`${shop.serverUrl}/${path}`, resolve));
  await press(page, "Save");
  await press(page, "Close");
  await press(page, "Settings");
  await (await held).continue();
  await see(page, /^Saved$/);
  expect(await page.getByRole("heading", { name: "Settings" }).count()).toBe(1);
});

/** Ends the page's token, taps Save and signs in again. */
async function saveWithRefusedToken(shop, page) {
  await apiAt(shop.serverUrl, await storedToken(page)).post("/auth/signout");
  await press(page, "Save");
  await see(page, "You were signed out.");
  await signIn(page, shop.email);
}

test("a refused token leads to sign-in, and the draft is still there afterwards", async () => {
  const { shop, page } = await completeDraft();
  await saveWithRefusedToken(shop, page);
  await expectTotals(page, "30 min · €40.00");
  await saveBooking(page);
  expect(await shop.list("/appointments")).toHaveLength(1);
});

test("the browser's Back asks before it drops what was typed into a sheet", async () => {
  const shop = await app.shop();
  await shop.addClient("Ana Díaz");
  const page = await app.open(shop, "clients");
  await press(page, /Ana Díaz/);
  await press(page, "Edit client");
  await field(page, "Note").fill("Prefers mornings");
  await page.goBack();
  await press(page, "Keep editing");
  expect(await field(page, "Note").inputValue()).toBe("Prefers mornings");
});

test("sheets over sheets come back in their order, with what was typed", async () => {
  const shop = await app.shop();
  await stock(shop);
  const page = await app.open(shop);
  await openTab(page, "Services");
  await press(page, "Categories");
  await press(page, "Edit Maintenance, 2 services");
  await field(page, "Name").fill("Servicing");
  await press(page, "Delete");
  await field(page, "Move to").fill("Tyres");

  await page.goBack();
  await page.getByRole("heading", { name: "Calendar" }).waitFor();
  await page.goForward();
  expect(await field(page, "Move to").inputValue()).toBe("Tyres");
  await page.keyboard.press("Escape");
  await press(page, "Discard");
  await saveWithRefusedToken(shop, page);
  expect(await field(page, "Name").inputValue()).toBe("Servicing");
  await press(page, "Save");
  await page.getByRole("button", { name: "Edit Servicing, 2 services" }).waitFor();
});
