import { expect, test } from "vitest";

import { aGarage, idsOf, refusal } from "../testing/fixtures";
import { at } from "../testing/times";

test("lifetime spend is the sum of the completed appointments", async () => {
  const garage = await aGarage();
  const spend = async () => (await garage.get(`/clients/${garage.client.id}`)).lifetimeSpendMinor;
  expect(await spend()).toBe(0);
  await garage.change(await garage.book(at("08:00")), { status: "completed" });
  await garage.change(await garage.book(at("09:00")), { status: "completed", discountMinor: 500 });
  await garage.change(await garage.book(at("10:00")), { status: "no_show" });
  await garage.book(at("11:00"));
  expect(await spend()).toBe(7500);
});

test("deleting a client removes what lies ahead, and leaves history and income without a name", async () => {
  const garage = await aGarage();
  const overdue = await garage.book(at("04:00", 1));
  const missed = await garage.change(await garage.book(at("05:00", 1)), { status: "no_show" });
  const doneEarly = await garage.change(await garage.book(at("08:00")), { status: "completed" });
  await garage.change(await garage.book(at("09:00")), { status: "cancelled" });
  await garage.book(at("10:00"));

  await garage.delete(`/clients/${garage.client.id}`);

  const nameless = (job) => ({ ...job, clientId: null, vehicleId: null, version: job.version + 1 });
  expect((await garage.get("/appointments")).items).toEqual(
    [{ ...overdue, status: "cancelled" }, missed, doneEarly].map(nameless),
  );
  expect((await garage.get("/vehicles")).items).toEqual([]);
  const income = (await garage.get("/transactions")).items;
  expect(income).toMatchObject([{ amountMinor: 4000 }]);
  expect(JSON.stringify(income)).not.toContain("Ana");
});

test("a vehicle that an appointment uses is deactivated, and an unused one is removed", async () => {
  const garage = await aGarage();
  const spare = await garage.post("/vehicles", { clientId: garage.client.id, make: "Fiat", model: "500" });
  const job = await garage.book(at("08:00"));
  await garage.delete(`/vehicles/${garage.vehicle.id}`);
  await garage.delete(`/vehicles/${spare.id}`);

  expect((await garage.get("/vehicles")).items).toEqual([{ ...garage.vehicle, active: false }]);
  expect((await garage.change(job, { note: "Still editable" })).vehicleId).toBe(garage.vehicle.id);
  expect(await garage.send("POST", "/appointments", garage.booking(at("10:00")))).toMatchObject(
    refusal(400, "invalid"),
  );
});

test("a vehicle can pass to another client until an appointment uses it", async () => {
  const garage = await aGarage();
  const ben = await garage.post("/clients", { name: "Ben" });
  const spare = await garage.post("/vehicles", { clientId: garage.client.id, make: "Fiat", model: "500" });
  await garage.book(at("08:00"));
  const passOn = ({ id }) => garage.send("PUT", `/vehicles/${id}`, { clientId: ben.id });

  expect(await passOn(garage.vehicle)).toMatchObject(refusal(409, "locked"));
  await passOn(spare);
  expect(idsOf((await garage.get(`/vehicles?clientId=${ben.id}`)).items)).toEqual([spare.id]);
});
