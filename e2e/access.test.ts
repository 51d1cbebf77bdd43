import { source as axeSource } from "axe-core";
import { expect, test } from "vitest";

import { field, openTab, press, see, setUpApp, signIn } from "./support/app";
import { enterTime, pickClient, pickService, stock } from "./support/editor";
import { at, MONDAY, TUESDAY } from "./support/shop";

const app = setUpApp();

async function busyShop() {
  const shop = await app.shop({ capacity: 2 });
  const { ana, oil, check } = await stock(shop);
  await shop.call("POST", "/packages", { name: "Yearly", serviceIds: [oil.id, check.id] });
  await shop.call("POST", "/time-off", { label: "Course", start: at(TUESDAY, "13:00"), end: at(TUESDAY, "18:00") });
  await shop.call("POST", "/transactions", {
    type: "expense",
    amountMinor: 900,
    category: "Parts",
    date: at(MONDAY, "06:00"),
  });
  for (const [index, status] of ["completed", "cancelled", "no_show"].entries()) {
    await shop.book(ana, [check], at(MONDAY, `1${index + 2}:00`), { status });
  }
  const jobs = [];
  for (let count = 0; count < 3; count++)
    jobs.push(await shop.book(ana, [oil, check], at(MONDAY, "10:00"), { bookAnyway: true }));
  return { shop, job: jobs[0] };
}

test.each(["light", "dark"])(
  "axe finds nothing serious on any screen, in %s",
  { timeout: 300_000 },
  async (colorScheme) => {
    const { shop, job } = await busyShop();
    const findings = [];
    let page = await app.visit("", { colorScheme });

    async function check(name, text) {
      await see(page, text);
      await page.evaluate(`${axeSource}; undefined`);
      const { violations } = await page.evaluate("axe.run()");
      for (const { id, nodes } of violations.filter(({ impact }) => ["serious", "critical"].includes(impact))) {
        findings.push(`${name}: ${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`);
      }
    }
    async function checkSheet(button, text, role?) {
      await press(page, button, role);
      await check(String(button), text);
      await press(page, "Close");
    }

    await check("Welcome", "Forgot your password?");
    await signIn(page, `${colorScheme}@example.com`, "Create account");
    await check("Setup", "Working hours");

    page = await app.open(shop, "calendar", { colorScheme });
    await check("Day", "booked");
    await checkSheet(/^Today, Mon/, "Go to a date");
    const { x, y } = await page.getByTestId(`block-${job.id}`).boundingBox();
    await page.mouse.move(x + 20, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + 20, y + 400, { steps: 8 });
    await page.mouse.up();
    await check("Move", "Move this appointment?");
    await press(page, "Close");
    await page.getByTestId(`block-${job.id}`).click();
    await check("Summary", "Overbooked");
    await checkSheet("Complete", "Final price");
    await press(page, "No-show");
    await check("Question", "This is final");
    await press(page, "Cancel");
    await press(page, "Close");
    await press(page, "Week", "radio");
    await check("Week", "1 – 7 Jul");
    await press(page, "Month", "radio");
    await check("Month", "Open day");

    await openTab(page, "Appointments");
    await check("Appointments", "Ana Díaz");
    await openTab(page, "Clients");
    await check("Clients", "Ana Díaz");
    await checkSheet("New client", "Vehicle, if known");
    await press(page, "Import from contacts");
    await check("Import", /phone/);
    await page.goBack();
    await pickClient(page, "Ana");
    await check("Client", "Upcoming");
    await press(page, "Back");
    await openTab(page, "Services");
    await check("Services", "Oil change");
    await checkSheet("Oil change", "Edit service");
    await press(page, "Categories");
    await check("Categories", "Tap one");
    await press(page, /^Edit Maintenance/);
    await check("Category", "Edit category");
    await checkSheet("Delete", "must move to another category");
    await field(page, "Name").fill("Servicing");
    await press(page, "Close");
    await check("Question over a sheet", "Discard your changes?");
    await press(page, "Discard");
    await press(page, "Close");
    await press(page, "Packages", "radio");
    await checkSheet(/^Yearly/, "Edit package");
    await openTab(page, "Wallet");
    await check("Wallet", "Parts");
    await checkSheet("New transaction", "Category");
    await press(page, "Settings");
    await check("Settings", "Working hours");
    await checkSheet(/^Course/, "Edit time off");
    await checkSheet(/^Currency/, "AED");
    await press(page, "Close");

    await openTab(page, "Calendar");
    await press(page, "New appointment");
    await check("Client step", "Recent");
    await pickClient(page, "Ana");
    await pickService(page, "Inspection");
    await check("Services step", "Picked");
    await enterTime(page, "10:00");
    await check("Time step", "Conflict: no bay");

    expect(findings).toEqual([]);
  },
);

test("a job is booked with the keyboard alone", async () => {
  const shop = await app.shop();
  await stock(shop);
  const page = await app.open(shop);

  async function reach(role, name, key = "Enter") {
    const target = await page.getByRole(role, { name }).first().elementHandle();
    for (let presses = 0; !(await target.evaluate((element) => element === document.activeElement)); presses++) {
      expect(presses, `Tab never reached ${name}`).toBeLessThan(80);
      await page.keyboard.press("Tab");
      const isCovered = await page.evaluate(() => document.activeElement.closest('[aria-hidden="true"]') !== null);
      expect(isCovered, `On the way to ${name}, Tab stopped on a hidden screen`).toBe(false);
    }
    await page.keyboard.press(key);
  }

  await reach("tab", "Services");
  await reach("button", "Categories");
  await see(page, "Tap one");
  await page.keyboard.press("Escape");
  await reach("tab", "Calendar");
  await reach("button", "New appointment");
  await reach("button", "Ana Díaz");
  await reach("checkbox", "Oil change", "Space");
  await reach("button", "Next");
  await reach("radio", "Tomorrow", "Space");
  await reach("button", "Save");
  await expect.poll(() => shop.list("/appointments")).toMatchObject([{ start: at(TUESDAY, "08:00") }]);
});

test("names with markup, quotes, line breaks, emoji and right-to-left text stay text", async () => {
  const name = `<img src=x onerror=alert(1)> "O'Neil"\n🚗 שלום &amp;`;
  const shop = await app.shop({ name });
  const client = await shop.addClient(name, {}, { make: name, model: "</b>", plate: "<b>" });
  const job = await shop.book(client, [await shop.addService(name, 1000, 60, "<i>")], at(MONDAY, "09:00"), {
    note: name,
  });
  const page = await app.open(shop);

  for (const path of ["calendar", "appointments", "services", `clients/${client.id}`, `appointments/${job.id}`]) {
    await page.goto(`${shop.serverUrl}/app/${path}`);
    await expect.poll(() => page.locator("#root").textContent()).toContain(name);
    expect(await page.locator('img[src="x"], b, i').count()).toBe(0);
  }
  expect(await field(page, "Note").inputValue()).toBe(name);
});

test("the keyboard keeps its place: in a group, in a sheet, and on return from a screen", async () => {
  const shop = await app.shop();
  const job = await shop.book(
    await shop.addClient("Ana Díaz"),
    [await shop.addService("Oil", 4000, 60)],
    at(MONDAY, "09:00"),
  );
  const page = await app.open(shop);
  const expectFocusOn = (control) => control.and(page.locator(":focus")).waitFor();
  const control = (role, name) => page.getByRole(role, { name, exact: true }).last();

  await control("radio", "Day").press("ArrowLeft");
  await expectFocusOn(control("radio", "Month"));
  await control("tab", "Wallet").press("Tab");
  expect(await page.evaluate(() => document.activeElement.tagName)).toBe("BODY");

  await page.getByTestId(`block-${job.id}`).press("Enter");
  await control("button", "Complete").press("Enter");
  await expectFocusOn(page.getByRole("dialog").getByRole("button", { name: "Close" }));
  await page.keyboard.press("Enter");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await control("button", "Close").press("Enter");
  await expectFocusOn(page.getByTestId(`block-${job.id}`));
});

test("nothing makes the page wider than a small phone", async () => {
  const page = await app.open(await app.shop(), "services", { viewport: { width: 320, height: 568 } });
  expect(await page.evaluate(() => document.body.scrollWidth)).toBe(320);
});
