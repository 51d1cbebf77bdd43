import { at, NOW } from "./times";

/** Every route that the app has, read from Express itself so that the list can't go out of date. */
export function routesOf(app) {
  const inLayer = ({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((method) => ({ method: method.toUpperCase(), path: route.path }))
      : (handle.stack ?? []).flatMap(inLayer);
  return app.router.stack.flatMap(inLayer);
}

/** A good body for a POST to each kind of record. A new kind fails the tests until it is named here. */
export const bodiesFor = (garage) => ({
  "/categories": { name: "Tyres" },
  "/services": { categoryId: garage.category.id, name: "Tyre change", priceMinor: 1500, durationMin: 15 },
  "/packages": { name: "Bundle", serviceIds: [garage.oil.id] },
  "/clients": { name: "Ben Adler", phone: "0123", email: "ben@example.com", note: "Pays cash" },
  "/vehicles": { clientId: garage.client.id, make: "Fiat", model: "500", year: 2018, plate: "B-XY 1" },
  "/time-off": { start: at("00:00", 9), end: at("00:00", 10), label: "Course" },
  "/appointments": garage.booking(at("12:00", 1), { discountMinor: 0, note: "Rattles", bookAnyway: true }),
  "/transactions": { type: "expense", amountMinor: 900, category: "Parts", date: NOW, note: "Filters" },
});

export const resourcePathsOf = (app) =>
  routesOf(app)
    .filter(({ method, path }) => method === "GET" && path.endsWith("/:id"))
    .map(({ path }) => path.replace("/:id", ""));

/** A garage with a record of every kind, by path in `records`. */
export async function aFullGarage(server) {
  const garage = await server.newGarage();
  const bodies = bodiesFor(garage);
  const records = {};
  for (const path of resourcePathsOf(server.app)) records[path] = await garage.post(path, bodies[path]);
  return { ...garage, bodies, records };
}

/** The rows of every table. */
export function contentsOf(sqlite) {
  const tables = sqlite.prepare("select name from sqlite_schema where type = 'table'").pluck().all();
  return Object.fromEntries(tables.map((table) => [table, sqlite.prepare(`select * from ${table}`).all()]));
}
