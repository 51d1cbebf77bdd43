import { act, waitFor } from "@testing-library/react-native";

import { readCache } from "@/lib/cache/disk";
import { refresh } from "@/lib/cache/sync";
import { files } from "@/lib/device/files";
import { ownerOf, useSession } from "@/lib/session/store";
import {
  at,
  bringToForeground,
  launch,
  MONDAY,
  network,
  newShop,
  open,
  openTab,
  press,
  quit,
  see,
  seeNo,
  sendToBackground,
  type,
} from "@/testing/phone";

const OFFLINE = "Offline — read only";

const setConnected = (isConnected) => act(async () => network.setConnected(isConnected));

/** The app, open on a shop with one job, which has reached the disk. */
async function openWithJob() {
  const shop = await newShop();
  const [ana, oil] = await Promise.all([shop.addClient("Ana Díaz"), shop.addService("Oil change", 4000, 60)]);
  const job = await shop.book(ana, [oil], at(MONDAY, "09:00"));
  await open(shop);
  const owner = ownerOf(useSession.getState().account);
  await waitFor(async () => expect((await readCache(owner)).cache.appointments.size).toBe(1));
  return { shop, ana, stored: () => shop.call("GET", `/appointments/${job.id}`) };
}

test("acceptance check 9: Offline", async () => {
  const { stored } = await openWithJob();
  await quit();
  await setConnected(false);

  await launch();
  await see(OFFLINE);
  await see("Updated Mon 1 Jul, 07:0");
  await openTab("Appointments");
  await press(/Ana Díaz/);
  await type("Note", "Bring the locking nut");
  await press("Save");
  await see(`${OFFLINE}. Try again when the connection is back.`);
  expect((await stored()).note).toBeNull();

  await setConnected(true);
  await press("Save");
  await waitFor(async () => expect((await stored()).note).toBe("Bring the locking nut"));
});

test("a cut-off cache file never stops the app, which fetches the diary when it can", async () => {
  await openWithJob();
  await quit();
  const part = (await files.names()).find((name) => name.includes("appointments"));
  await files.write(part, (await files.read(part)).slice(0, 40));
  await setConnected(false);

  await launch();
  await see("This device has no copy of your diary yet.");
  await setConnected(true);
  await see("VW Golf");
});

test("another device's change shows on return to the foreground", async () => {
  const { shop, ana } = await openWithJob();
  await sendToBackground();
  await shop.call("PUT", `/vehicles/${ana.vehicle.id}`, { model: "Polo" });
  await bringToForeground();
  await see("VW Polo");
  await seeNo("VW Golf");
});

test("offline, money that was last seen before another change is marked, and money seen since is not", async () => {
  const { shop } = await openWithJob();
  const tip = (amountMinor) =>
    shop.call("POST", "/transactions", { type: "income", amountMinor, category: "Tip", date: at(MONDAY, "06:00") });
  async function viewWallet(isConnected, text) {
    await openTab("Calendar");
    await act(refresh);
    await setConnected(isConnected);
    await openTab("Wallet");
    await see(text);
  }

  await tip(10_000);
  await viewWallet(true, "Tip");
  await viewWallet(false, OFFLINE);
  await seeNo("may be");

  await setConnected(true);
  await openTab("Calendar");
  await tip(6000);
  await viewWallet(false, "may be out of date");
  await see("Some transactions may be missing");

  await setConnected(true);
  await see("€160.00");
  await seeNo("may be");
});

test("a save shows though the connection is lost just after it", async () => {
  await openWithJob();
  await openTab("Clients");
  await press("New client");
  await type("Name", "Ben Okafor");
  network.intercept = async (_request, deliver) => deliver().finally(() => (network.isConnected = false));
  await press("Save");
  await see(OFFLINE);
  await see("Lifetime spend");
  await see("Ben Okafor");
});

test("while the server is away, nothing but a refresh waits for it", async () => {
  await openWithJob();
  await setConnected(false);
  await see(OFFLINE);
  await openTab("Wallet");
  await see("Not loaded");
  expect(network.requests.filter(({ url }) => /wallet|transactions/.test(url))).toEqual([]);
});
