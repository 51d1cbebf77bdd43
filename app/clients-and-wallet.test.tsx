import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { at, MONDAY, newShop, open, openTab, pick, press, see, TUESDAY, type } from "@/testing/phone";

test("a client's phone opens the dialler, and a device without one says so", async () => {
  const shop = await newShop();
  await shop.addClient("Ana Díaz", { phone: "+44 (0)7700 900123" });
  const openURL = jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("No app handles this."));
  await open(shop);
  await openTab("Clients");
  await press(/Ana Díaz/);

  await press("Call +44 (0)7700 900123");

  expect(openURL).toHaveBeenCalledWith("tel:+447700900123");
  await see("This device has no app for that.");
});

test("an expense is dated in the system's picker and shows on its day", async () => {
  await open(await newShop());
  await openTab("Wallet");
  await press("New transaction");
  await type("Amount (€)", "25");
  await type("Category", "Parts");
  await pick("Date", TUESDAY);
  await press("Save");

  await see("Tue 2 Jul, 07:");
  await see("-€25.00");
});

test("taking a known client shows what is wrong with a half-typed vehicle, and then adds it to theirs", async () => {
  const shop = await newShop();
  const ana = await shop.addClient("Ana Díaz", { phone: "07700 900123" }, null);
  await open(shop);
  await openTab("Clients");
  await press("New client");
  await type("Phone", "07700 900123");
  await type("Make", "Ford");
  await press("Use Ana Díaz");
  await screen.findByRole("alert");

  await type("Model", "Focus");
  await press("Use Ana Díaz");
  await see("Lifetime spend");
  expect(await shop.list("/vehicles")).toMatchObject([{ clientId: ana.id, make: "Ford", model: "Focus" }]);
});

test("the balance outlasts paging through more periods than the device keeps", async () => {
  const shop = await newShop();
  await shop.call("POST", "/transactions", {
    type: "income",
    amountMinor: 12300,
    category: "Tip",
    date: at(MONDAY, "06:00"),
  });
  await open(shop);
  await openTab("Wallet");
  for (let count = 0; count < 22; count++) {
    await press("Previous day");
    await see("No transactions on this day");
  }
  await see("€123.00");
});
