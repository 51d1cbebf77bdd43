import { expect, test } from "vitest";

import { BUSINESS } from "../testing/api";
import { aGarage, aServer, refusal } from "../testing/fixtures";
import { at, NOW } from "../testing/times";

test("before the first PUT there is no business, and the other routes ask for it", async () => {
  const api = await (await aServer()).newAccount();
  expect(await api.send("GET", "/business")).toMatchObject(refusal(404, "not_found"));
  expect(await api.send("PUT", "/business", { name: "Half done" })).toMatchObject(refusal(400, "invalid"));
  for (const path of ["/changes", "/services", "/wallet"]) {
    expect(await api.send("GET", path)).toMatchObject(refusal(409, "setup_required"));
  }
});

test("a field left out of a PUT stays, and one that the owner can't set is ignored", async () => {
  const api = await (await aServer()).newBusiness();
  expect(await api.put("/business", { capacity: 3, ownerId: "someone", emailConfigured: true })).toEqual({
    ...BUSINESS,
    id: api.business.id,
    ownerId: api.userId,
    capacity: 3,
    emailConfigured: false,
    createdAt: NOW,
  });
});

test("a new currency relabels amounts, and is locked to its decimals once one is stored", async () => {
  const server = await aServer();
  const empty = await server.newBusiness();
  expect((await empty.put("/business", { currency: "JPY" })).currency).toBe("JPY");
  await empty.post("/transactions", { type: "expense", amountMinor: 500, category: "Parts", date: NOW });
  expect(await empty.send("PUT", "/business", { currency: "EUR" })).toMatchObject(refusal(409, "locked"));

  const garage = await server.newGarage();
  expect(await garage.send("PUT", "/business", { currency: "KWD" })).toMatchObject(refusal(409, "locked"));
  await garage.put("/business", { currency: "HUF" });
  expect(await garage.get(`/services/${garage.oil.id}`)).toEqual(garage.oil);
});

test("changing hours, bays or zone never moves a booking", async () => {
  const garage = await aGarage({ capacity: 2 });
  await garage.book(at("08:00"));
  await garage.book(at("08:00"));
  const before = await garage.get("/appointments");
  const workingHours = BUSINESS.workingHours.map((day) => ({ ...day, isOpen: false }));
  await garage.put("/business", { capacity: 1, timeZone: "Asia/Tokyo", workingHours });
  expect(await garage.get("/appointments")).toEqual(before);
});
