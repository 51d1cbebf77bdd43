import { describe, expect, test } from "vitest";

import { apiAt } from "@/server/testing/api";
import { field, openTab, press, see, seeNo, setUpApp, signIn } from "./support/app";
import { storedText, storedToken } from "./support/device";

const app = setUpApp();

const WELCOME = "Quote the job, find the time, book it.";

async function openWithClient() {
  const shop = await app.shop();
  await shop.addClient("Ana Díaz");
  const page = await app.open(shop, "clients");
  await expect.poll(() => storedText(page)).toMatch(/Ana Díaz.*Corner Garage/);
  return { shop, page };
}

async function expectWiped(page, { email }) {
  await see(page, WELCOME);
  await expect.poll(() => storedText(page)).not.toMatch(new RegExp(`Ana Díaz|Corner Garage|${email}`));
  expect(await storedToken(page)).toBeNull();
}

describe("Welcome", () => {
  test("a refused sign-in says so and keeps what was typed", async () => {
    const page = await app.visit();
    await signIn(page, "nobody@example.com");
    await see(page, "The email or the password is wrong.");
    expect(await field(page, "Email").inputValue()).toBe("nobody@example.com");
  });

  test("a server that can't be reached is named as the cause", async () => {
    const page = await app.visit();
    await page.route("**/auth/signin", (route) => route.abort());
    await signIn(page, "nobody@example.com");
    await see(page, "Can't reach the server.");
  });

  test("an interrupted set-up resumes", async () => {
    const page = await app.visit();
    await signIn(page, "interrupted@example.com", "Create account");
    await see(page, "Business setup");
    await page.reload();
    await press(page, "Sign out");
    await signIn(page, "interrupted@example.com");
    await see(page, "Business setup");
  });
});

test("a reload stays signed in, on the same screen", async () => {
  const { page } = await openWithClient();
  await page.reload();
  await see(page, "Ana Díaz");
});

test("sign-out ends the token and wipes the browser, and the next account sees nothing of the first", async () => {
  const { shop, page } = await openWithClient();
  const token = await storedToken(page);
  await press(page, "Settings");
  await press(page, "Sign out");
  await expectWiped(page, shop);
  await expect.poll(async () => (await apiAt(app.server.url, token).send("GET", "/business")).status).toBe(401);

  await signIn(page, (await app.shop()).email);
  await page.getByRole("heading", { name: "Calendar" }).waitFor();
  await openTab(page, "Clients");
  await see(page, "No clients yet");
});

test("a tab whose token was ended does not sign out the tab that has signed in since", async () => {
  const { shop, page: forgotten } = await openWithClient();
  await forgotten.route("**/changes*", (route) => route.abort());
  const page = await forgotten.context().newPage();
  await page.goto(`${app.server.url}/app/settings`);
  await press(page, "Sign out");
  await signIn(page, shop.email);
  await openTab(page, "Clients");

  await forgotten.unrouteAll();
  await forgotten.clock.fastForward(31_000);
  await see(forgotten, "You were signed out.");
  await page.reload();
  await see(page, "Ana Díaz");
});

test("a refused token wipes the browser, and another account then sees nothing of the first", async () => {
  const { shop, page } = await openWithClient();
  await apiAt(app.server.url, await storedToken(page)).post("/auth/signout");
  await page.clock.fastForward(31_000);
  await expectWiped(page, shop);
  await seeNo(page, "Ana Díaz");

  await page.route("**/changes*", (route) => route.abort());
  await signIn(page, (await app.shop()).email);
  await see(page, "This device has no copy of your diary yet.");
  expect(await page.content()).not.toContain("Ana Díaz");
});

test("the account is deleted only after the confirmation, and the browser is wiped", async () => {
  const { shop, page } = await openWithClient();
  await press(page, "Settings");
  await press(page, "Delete account");
  await press(page, "Cancel");
  expect(await shop.list("/clients")).toHaveLength(1);

  await press(page, "Delete account");
  await press(page, "Delete everything");
  await expectWiped(page, shop);
  await signIn(page, shop.email);
  await see(page, "The email or the password is wrong.");
});
