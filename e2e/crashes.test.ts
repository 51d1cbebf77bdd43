import { expect, test } from "vitest";

import { openTab, press, see, setUpApp } from "./support/app";
import { storedText } from "./support/device";

const app = setUpApp();

test("screens whose script failed to load can be tried again", async () => {
  const shop = await app.shop();
  await shop.addClient("Ana Díaz");
  const page = await app.open(shop);
  // Without its stored copy the app starts on the loading screen, which is in that script too.
  await expect.poll(() => storedText(page)).toContain("Corner Garage");
  await page.route("**/later-screens-*.js", (route) => route.abort());
  await page.reload();

  await openTab(page, "Clients");
  await see(page, "This screen can't be shown");
  await page.unrouteAll();
  await press(page, "Try again");
  await see(page, "Ana Díaz");
});

test("Settings says that notifications come on the phone, and the browser gets none of the phone's code", async () => {
  const page = await app.open(await app.shop(), "settings");
  await see(page, "Your reminders come in the phone app");

  const scripts = await page.evaluate(() => [...document.scripts].map(({ src }) => src).filter(Boolean));
  const sources = await Promise.all(scripts.map(async (url) => (await fetch(url)).text()));
  expect(sources.join().match(/__SENTRY__|ExpoNotification/)?.[0]).toBeUndefined();
});
