import { expect, test, vi } from "vitest";

import { cursorAt } from "../database/cursor";
import { aGarage, aServer, idsOf } from "../testing/fixtures";
import { at } from "../testing/times";

const listed = async (garage, query) => idsOf((await garage.get(`/appointments?${new URLSearchParams(query)}`)).items);

test("a range gives what overlaps it, also from an earlier day", async () => {
  const garage = await aGarage({ capacity: 5 });
  await garage.book(at("23:30", 1));
  const overMidnight = await garage.book(at("23:45", 1));
  const inside = await garage.book(at("23:59"));
  await garage.book(at("00:00", 3));
  expect(await listed(garage, { from: at("00:00"), to: at("00:00", 3) })).toEqual([overMidnight.id, inside.id]);
});

test("a range may reach to the first and the last year, in any zone", async () => {
  const garage = await aGarage();
  const { id } = await garage.book(at("08:00"));
  expect(await listed(garage, { from: "0000-01-01T00:00:00+05:00", to: "9999-12-31T23:59:59-05:00" })).toEqual([id]);
});

test("status, client and order narrow and turn the list", async () => {
  const garage = await aGarage();
  const ben = await garage.post("/clients", { name: "Ben" });
  const done = await garage.change(await garage.book(at("08:00")), { status: "completed" });
  const bens = await garage.book(at("09:00"), { clientId: ben.id, vehicleId: null });
  expect(await listed(garage, { status: "completed" })).toEqual([done.id]);
  expect(await listed(garage, { clientId: ben.id })).toEqual([bens.id]);
  expect(await listed(garage, { order: "desc" })).toEqual([bens.id, done.id]);
});

test("a search finds name, plate and phone whatever the case, accents and punctuation, and follows an edit", async () => {
  const garage = await aGarage();
  const lukasz = await garage.post("/clients", { name: "Łukasz" });
  const anas = await garage.book(at("08:00"));
  const his = await garage.book(at("09:00"), { clientId: lukasz.id, vehicleId: null });

  for (const q of ["diaz", "DÍAZ", "ab12 cde", "AB-12-CDE", "7700900"]) {
    expect(await listed(garage, { q })).toEqual([anas.id]);
  }
  expect(await listed(garage, { q: "lukasz" })).toEqual([his.id]);
  expect(await listed(garage, { q: "%" })).toEqual([anas.id, his.id]);

  await garage.put(`/clients/${garage.client.id}`, { name: "Ana Weiß" });
  await garage.put(`/vehicles/${garage.vehicle.id}`, { plate: "ZZ 99" });
  for (const q of ["weiss", "zz99", "7700900"]) expect(await listed(garage, { q })).toEqual([anas.id]);
  for (const q of ["diaz", "ab12"]) expect(await listed(garage, { q })).toEqual([]);
});

test.each([{ order: "asc" }, { order: "desc" }, { order: "desc", q: "ana", from: at("00:00"), to: at("23:00") }])(
  "pages of %o hold each appointment once, though starts tie and earlier rows go",
  async (query) => {
    const garage = await aGarage({ capacity: 5 });
    for (const start of ["08:00", "08:00", "08:00", "09:00", "09:00", "10:00"]) await garage.book(at(start));
    const all = await listed(garage, query);

    const pages = [];
    for (let cursor = ""; cursor !== null;) {
      const page = await garage.get(`/appointments?${new URLSearchParams({ ...query, limit: "2", cursor })}`);
      pages.push(idsOf(page.items));
      await garage.delete(`/appointments/${page.items.at(-1).id}`);
      cursor = page.nextCursor;
    }
    expect(pages).toEqual([all.slice(0, 2), all.slice(2, 4), all.slice(4, 6)]);
  },
);

test("a search that matches very many clients gives the same kind of answer as one that matches few", async () => {
  const garage = await aGarage();
  const anas = await garage.book(at("08:00"));
  await garage.book(at("09:00"), { vehicleId: null, clientId: (await garage.post("/clients", { name: "Ben" })).id });
  await garage.book(at("10:00"), { vehicleId: null });
  expect(await listed(garage, { q: "ab12" })).toEqual([anas.id]);

  for (let count = 0; count < 101; count++) await garage.post("/clients", { name: "AB12 Haulage" });
  expect(await listed(garage, { q: "ab12" })).toEqual([anas.id]);
});

test.each([
  {},
  { order: "desc", status: "scheduled" },
  { from: at("00:00"), to: at("23:00"), cursor: cursorAt([at("08:00"), ""]) },
])("a search with %o reads only the histories of the clients that it matches", async (query) => {
  const server = await aServer();
  const garage = await server.newGarage();
  await garage.post("/clients/import", { clients: Array.from({ length: 60 }, (_, n) => ({ name: `Díaz ${n}` })) });
  const sqlite = server.context.db.$client;
  const prepare = vi.spyOn(sqlite, "prepare");
  await listed(garage, { q: "diaz", ...query });

  const [statement] = prepare.mock.lastCall;
  const [outerStep] = sqlite.prepare(`explain query plan ${statement}`).all(statement.match(/\?/g));
  expect(outerStep.detail).toContain("appointments_by_client");
});
