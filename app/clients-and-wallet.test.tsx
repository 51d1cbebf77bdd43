import { Linking } from "react-native";

import { newShop, open, openTab, pick, press, see, TUESDAY, type } from "@/testing/phone";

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
