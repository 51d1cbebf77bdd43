import { expect, test } from "vitest";

import { BLANK_DRAFT, rebased } from "./draft";

const opened = { ...BLANK_DRAFT, clientId: "ana", vehicleId: "golf", start: 1000, note: "Rattles" };

test("a draft keeps its own changes and takes the other device's for the rest", () => {
  const mine = { ...opened, note: "Rattles when cold", discount: "5" };
  const theirs = { ...opened, start: 2000, discount: "10" };
  expect(rebased(mine, opened, theirs)).toEqual({ ...mine, start: 2000 });
});

test("a vehicle never ends up with another client", () => {
  const theirs = { ...opened, clientId: "ben", vehicleId: "transit" };
  expect(rebased({ ...opened, vehicleId: "polo" }, opened, theirs)).toMatchObject({
    clientId: "ana",
    vehicleId: "polo",
  });
  expect(rebased({ ...opened, note: "" }, opened, theirs)).toMatchObject({ clientId: "ben", vehicleId: "transit" });
});

test("a status that was asked for stays only while it can still be reached", () => {
  const completing = { ...opened, status: "completed", discount: "5" };
  expect(rebased(completing, opened, { ...opened, start: 2000 })).toEqual({ ...completing, start: 2000 });
  expect(rebased(completing, opened, { ...opened, status: "no_show" })).toEqual({ ...opened, status: "no_show" });
});

test("a rebooking keeps its new time", () => {
  const cancelled = { ...opened, status: "cancelled" };
  const mine = { ...opened, start: 2000 };
  expect(rebased(mine, cancelled, { ...cancelled, note: "Called" })).toEqual({ ...mine, note: "Called" });
});
