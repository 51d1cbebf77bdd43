import { screen } from "@testing-library/react-native";

import { useCache } from "@/lib/cache/store";
import { at, launch, MONDAY, openTab, pick, press, see, seeNo, signIn, TUESDAY, type } from "@/testing/phone";

async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) await type(label, text);
}

test("from a new account to a booked slot, moved by hand to another day", async () => {
  await launch();
  await signIn(`${crypto.randomUUID()}@example.com`, "Create account");
  await type("Business name", "Corner Garage");
  await pick("Monday opens", "09:15");
  await press("Save");

  await press("Add services");
  await press("Add a service");
  await fill({ Name: "Oil change", "Price (€)": "40", Duration: "30", Category: "Maintenance" });
  await press("Save and add another");
  await see("Oil change is added");
  await fill({ Name: "Inspection", "Price (€)": "25,00", Duration: "45" });
  await press("Save");
  await seeNo("New service");

  await openTab("Calendar");
  await press("New appointment");
  await press("New client");
  await fill({ Name: "Ana Díaz", Make: "VW", Model: "Golf", Plate: "AB12 CDE" });
  await press("Save");
  await press(/^Oil change/, "checkbox");
  await press(/^Inspection/, "checkbox");
  await see("75 min · €65.00");
  await press("Next");
  await press("09:15, ready by 10:30", "radio");
  await press("Save");

  const block = await screen.findByTestId(/^block-/);
  expect(block).toHaveTextContent(/VW Golf/);
  const booked = () => [...useCache.getState().appointments.values()];
  expect(booked()).toMatchObject([{ start: at(MONDAY, "09:15"), durationMin: 75, totalMinor: 6500 }]);

  await press(block.props.accessibilityLabel ?? block.props["aria-label"]);
  await openTab("Time");
  await press("Enter a time");
  await pick("Date", TUESDAY);
  await pick("Start time", "14:10");
  await press("Save");
  await seeNo("75 min · €65.00");
  expect(booked()).toMatchObject([{ start: at(TUESDAY, "14:10") }]);
});
