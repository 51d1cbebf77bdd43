import { launch, openTab, pick, press, see, signIn, type } from "@/testing/phone";

test("a new owner signs up and sets up the business", async () => {
  await launch();
  await signIn(`${crypto.randomUUID()}@example.com`, "Create account");
  await type("Business name", "Corner Garage");
  await pick("Monday opens", "09:15");
  await see("09:15");
  await press("Save");
  await openTab("Services");
});
