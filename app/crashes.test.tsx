import { captureException } from "@sentry/react-native";

import * as accountSection from "@/components/settings/account-section";
import * as refreshing from "@/hooks/use-refreshing";
import { launch, newShop, open, openTab, press, see } from "@/testing/phone";
import * as serviceList from "@/components/catalogue/service-list";

const CRASHED = "This screen can't be shown";
const crash = new Error("A bug.");

/** Makes a component or hook throw, and gives the function that mends it. */
function breakPart(module, name) {
  const broken = jest.spyOn(module, name).mockImplementation(() => {
    throw crash;
  });
  return () => {
    broken.mockRestore();
    jest.mocked(console.error).mockClear();
  };
}

test("a crashed screen is reported, and offers to go back or try again", async () => {
  await open(await newShop());
  const mend = breakPart(accountSection, "AccountSection");
  await press("Settings");
  await press("Go back");
  expect(captureException).toHaveBeenCalledWith(crash);

  await press("Settings");
  await see(CRASHED);
  mend();
  await press("Try again");
  await see("Signed in as");
});

test("a crashed tab leaves the others working", async () => {
  const shop = await newShop();
  await Promise.all([shop.addClient("Ana Díaz"), shop.addService("Oil change", 4000, 60)]);
  await open(shop);
  const mend = breakPart(serviceList, "ServiceList");
  await openTab("Services");
  await see(CRASHED);
  await openTab("Clients");
  await see("Ana Díaz");
  mend();
});

test("a crash outside every screen offers to try again too", async () => {
  const mend = breakPart(refreshing, "useRefreshing");
  await launch();
  await see(CRASHED);
  mend();
  await press("Try again");
  await see("Create account");
});
