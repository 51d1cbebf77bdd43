import { afterAll, afterEach, beforeAll, expect } from "vitest";

import { launchBrowser } from "./browser";
import { startServer } from "./server";
import { at, createShop, MONDAY, PASSWORD } from "./shop";

/** A real server and browser for the tests of one file. An uncaught error in any page fails the test. */
export function setUpApp(settings = {}) {
  const app = { server: undefined, shop, visit, open };
  let browser;
  let crashes = [];

  beforeAll(async () => {
    [app.server, browser] = await Promise.all([startServer(settings), launchBrowser()]);
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    const seen = crashes;
    crashes = [];
    expect(seen).toEqual([]);
  });
  afterAll(() => Promise.all([browser?.close(), app.server?.dispose()]));

  function shop(business?) {
    return createShop(app.server.url, business);
  }

  /** A phone-sized page, signed out. `now: null` keeps the real clock; other options are Playwright's. */
  async function visit(path = "", { now = at(MONDAY, "07:00"), ...options } = {}) {
    const phone = { viewport: { width: 390, height: 844 }, locale: "en-GB", timezoneId: "Europe/Berlin" };
    const context = await browser.newContext({ ...phone, ...options });
    context.setDefaultTimeout(20_000);
    if (now) await context.clock.install({ time: now });
    const page = await context.newPage();
    page.on("pageerror", (error) => crashes.push(error.stack));
    await page.goto(`${app.server.url}/app/${path}`);
    return page;
  }

  /** The same, signed in to a shop and showing `path`. */
  async function open({ email }, path = "calendar", options = {}) {
    const page = await visit(path, options);
    await signIn(page, email);
    await page.getByRole("button", { name: "Sign in" }).waitFor({ state: "detached" });
    await page.getByRole("heading").first().waitFor();
    return page;
  }

  return app;
}

export async function signIn(page, email, button = "Sign in") {
  await field(page, "Email").fill(email);
  await field(page, "Password").fill(PASSWORD);
  await press(page, button);
}

export const field = (page, name) => page.getByRole("textbox", { name, exact: true });

/** A name in a string must match whole. */
export const press = (page, name, role = "button") => page.getByRole(role, { name, exact: true }).click();

export const openTab = (page, name) => press(page, name, "tab");

// Screens that are covered stay in the page, marked as hidden.
const shown = (page, text) =>
  page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true }).first();

/** Waits until the text is on the screen in front, and fails if it never is. */
export const see = (page, text) => shown(page, text).waitFor();

export const seeNo = (page, text) => shown(page, text).waitFor({ state: "detached" });
