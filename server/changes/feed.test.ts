import { expect, test, vi } from "vitest";

import { apiAt } from "../testing/api";
import { aGarage, aServer, idsOf } from "../testing/fixtures";
import { MAIL_ON } from "../testing/test-server";
import { at, NOW } from "../testing/times";

/** Gives a function that answers what has changed since it was last called. */
async function follow(api) {
  let { cursor } = await api.get("/changes");
  return async () => {
    const { cursor: next, ...changes } = await api.get(`/changes?since=${cursor}`);
    const moved = next !== cursor;
    cursor = next;
    return { moved, ...changes };
  };
}

test("a snapshot holds every record, and the appointments that end after the first of last month", async () => {
  const garage = await aGarage({ capacity: 2 });
  await garage.book("2030-05-31T23:30Z");
  const recent = await garage.book("2030-05-31T23:31Z");
  expect(await garage.get("/changes")).toEqual({
    cursor: expect.any(String),
    snapshot: { appointmentsFrom: "2030-06-01T00:00:00.000Z" },
    business: garage.business,
    changed: {
      categories: [garage.category],
      services: expect.arrayContaining([garage.oil, garage.brakes]),
      clients: [garage.client],
      vehicles: [garage.vehicle],
      appointments: [recent],
    },
    deleted: {},
  });
});

test("a cursor that is junk, another business's or from the future gets a snapshot", async () => {
  const server = await aServer();
  const [garage, other] = [await server.newGarage(), await server.newBusiness()];
  const future = (await garage.get("/changes")).cursor.replace(/\.\d+\./, ".999.");
  for (const since of ["", "junk", (await other.get("/changes")).cursor, future]) {
    expect(await garage.get(`/changes?since=${since}`)).toHaveProperty("snapshot");
  }
});

test("nothing new is answered from the session's own read, and a refused write is nothing new", async () => {
  const server = await aServer();
  const garage = await server.newGarage();
  const next = await follow(garage);
  await garage.send("DELETE", `/categories/${garage.category.id}`);

  const statements = Object.getPrototypeOf(server.context.db.$client.prepare("select 1"));
  const spies = ["get", "all", "run"].map((method) => vi.spyOn(statements, method));
  expect(await next()).toEqual({ moved: false, changed: {}, deleted: {} });
  expect(spies.map(({ mock }) => mock.calls.length)).toEqual([1, 0, 0]);
  vi.restoreAllMocks();
});

test("each write comes once: the business, an appointment of any date, a transaction as a new cursor", async () => {
  const garage = await aGarage();
  const next = await follow(garage);
  const nothingElse = { moved: true, changed: {}, deleted: {} };

  const business = await garage.put("/business", { capacity: 2 });
  expect(await next()).toEqual({ ...nothingElse, business });
  const old = await garage.book("2020-01-01T09:00Z");
  expect(await next()).toEqual({ ...nothingElse, changed: { appointments: [old] } });
  await garage.post("/transactions", { type: "expense", amountMinor: 1, category: "Parts", date: NOW });
  expect(await next()).toEqual(nothingElse);
});

test("a package is sent again when its total changes", async () => {
  const garage = await aGarage();
  const bundle = await garage.post("/packages", { name: "Bundle", serviceIds: [garage.oil.id] });
  const next = await follow(garage);
  await garage.put(`/services/${garage.oil.id}`, { priceMinor: 1 });
  expect((await next()).changed.packages).toEqual([{ ...bundle, priceMinor: 1 }]);
});

test("a deletion brings its cascades", async () => {
  const garage = await aGarage();
  const [past, future] = [await garage.book(at("04:00", 1)), await garage.book(at("08:00"))];
  const next = await follow(garage);
  await garage.delete(`/clients/${garage.client.id}`);
  const { changed, deleted } = await next();
  expect(deleted).toEqual({ clients: [garage.client.id], vehicles: [garage.vehicle.id], appointments: [future.id] });
  expect(idsOf(changed.appointments)).toEqual([past.id]);
});

test("a record that is deleted and made again with its id is changed, not deleted", async () => {
  const garage = await aGarage();
  const next = await follow(garage);
  await garage.delete(`/vehicles/${garage.vehicle.id}`);
  await garage.post("/vehicles", garage.vehicle);
  expect(await next()).toEqual({ moved: true, changed: { vehicles: [garage.vehicle] }, deleted: {} });
});

test("devices learn that the operator has turned mail on, or off", async () => {
  const withoutMail = await aServer();
  const withMail = await aServer({ env: MAIL_ON, db: withoutMail.context.db });
  const api = await withoutMail.newBusiness();

  const on = await apiAt(withMail.url, api.token).get(`/changes?since=${(await api.get("/changes")).cursor}`);
  expect(on.business.emailConfigured).toBe(true);
  expect(on).not.toHaveProperty("snapshot");
  expect((await api.get(`/changes?since=${on.cursor}`)).business.emailConfigured).toBe(false);
});
