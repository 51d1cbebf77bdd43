import fc from "fast-check";
import { expect, test } from "vitest";

import { BUSINESS, PASSWORD } from "./testing/api";
import { aGarage, aServer, refusal } from "./testing/fixtures";
import { aFullGarage, bodiesFor, routesOf } from "./testing/routes";

const letters = (count) => "x".repeat(count);

test.each([
  ["/categories", "name", letters(40), letters(41)],
  ["/services", "name", letters(60), letters(61)],
  ["/clients", "name", "🚗".repeat(80), letters(81)],
  ["/clients", "name", "Ana", "An\0a"],
  ["/clients", "name", "A", "  "],
  ["/clients", "email", "a@b.example", "a@b.example, c@d.example"],
  ["/clients", "note", letters(2000), letters(2001)],
  ["/clients", "id", undefined, "1"],
  ["/vehicles", "plate", letters(254), letters(255)],
  ["/services", "priceMinor", 10 ** 11, 10 ** 11 + 1],
  ["/services", "priceMinor", 0, 0.5],
  ["/services", "durationMin", 1440, 1441],
  ["/services", "durationMin", 5, 4],
  ["/transactions", "amountMinor", 1, 0],
  ["/appointments", "start", "2000-01-01T00:00Z", "1999-12-31T23:59Z"],
  ["/appointments", "start", "2100-12-31T23:59Z", "2101-01-01T00:00Z"],
  ["/appointments", "start", "2030-07-02T08:00:00+02:00", "2030-07-02T08:00:00"],
  ["/appointments", "start", "2030-07-02T08:00:00Z", "2030-07-02T08:00:30Z"],
])("%s takes a %s up to its limit, and names the field beyond it (%#)", async (path, field, allowed, refused) => {
  const garage = await aGarage();
  const post = (value) => garage.send("POST", path, { ...bodiesFor(garage)[path], [field]: value });
  expect((await post(allowed)).status).toBe(201);
  expect(await post(refused)).toMatchObject(refusal(400, "invalid", { fields: { [field]: expect.any(String) } }));
});

test("an appointment has 1 to 50 lines, and a huge list gets one complaint", async () => {
  const garage = await aGarage();
  const post = (items) => garage.send("POST", "/appointments", { ...bodiesFor(garage)["/appointments"], items });
  const lines = (count) => Array(count).fill({ serviceId: garage.oil.id });
  expect((await post(lines(50))).status).toBe(201);
  for (const items of [lines(0), lines(51), Array(300_000).fill(0)]) {
    expect(Object.keys((await post(items)).body.error.fields)).toEqual(["items"]);
  }
});

test("a body over 1 MB is too large, and one that is no JSON object is invalid", async () => {
  const garage = await aGarage();
  const post = (body, headers?) => garage.send("POST", "/clients", body, headers);
  expect((await post({ name: "Ana", padding: letters(1_000_000) })).status).toBe(201);
  expect(await post({ name: "Ana", padding: letters(2 ** 20) })).toMatchObject(refusal(413, "too_large"));
  const noJsonObject = refusal(400, "invalid", { message: expect.stringMatching(/JSON object.*Content-Type/) });
  for (const body of ["{", "null", "[]"]) expect(await post(body)).toMatchObject(noJsonObject);
  expect(await post({ name: "Ana" }, { "content-type": "text/plain" })).toMatchObject(noJsonObject);
  expect(await post("")).toMatchObject(refusal(400, "invalid"));
  expect(await post({ name: "Ana" }, { "content-encoding": "gzip" })).toMatchObject(refusal(400, "invalid"));
});

test.each([
  ["/clients?limit=1001", "limit"],
  ["/clients?limit=0", "limit"],
  ["/clients?limit=1&limit=2", "limit"],
  ["/clients?cursor=junk", "cursor"],
  ["/appointments?from=tomorrow", "from"],
  ["/appointments?status=a&status=b", "status"],
  ["/wallet?period=day&date=2030-02-30", "date"],
  ["/wallet?period=decade&date=2030-02-01", "period"],
])("GET %s names %s", async (path, field) => {
  const garage = await aGarage();
  const { fields } = (await garage.send("GET", path)).body.error;
  expect(fields).toEqual({ [field]: expect.stringMatching(/^Use /) });
});

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: "binary" }),
  fc.constantFrom(null, "", -1, 2 ** 53, 1e308, "\ud800", "__proto__", [[]], [null], { toString: 1 }, "24:00"),
  fc.constantFrom("0000-01-01T00:00+23:59", "9999-12-31T23:59-23:59", "2030-02-30T10:00Z", "2030-07-01T10:00+99:99"),
);

/** The value with one of its parts, at any depth, replaced by junk. */
const spoiled = (value) =>
  typeof value !== "object"
    ? junk
    : fc
        .constantFrom(...Object.keys(value))
        .chain((key) =>
          fc.oneof(junk, spoiled(value[key])).map((part) => Object.assign(structuredClone(value), { [key]: part })),
        );

test("generated junk never gives a 500 or the validator's own wording, on any route", async () => {
  const server = await aServer();
  const garage = await aFullGarage(server);
  const { "/appointments": job } = garage.records;
  const bodies = {
    ...garage.bodies,
    "/business": BUSINESS,
    "/auth/signin": { email: "a@b.example", password: PASSWORD },
  };
  const query = { limit: "5", cursor: "", from: job.start, to: job.start, q: "a", period: "day", date: "2030-07-01" };
  const asText = (value) => (typeof value === "string" ? value : JSON.stringify(value));

  const routes = routesOf(server.app).filter(({ path }) => path !== "/account" && path !== "/auth/signout");
  const requests = fc.constantFrom(...routes).chain(({ method, path }) => {
    const kind = path.replace("/:id", "");
    const id = method === "DELETE" ? fc.constant("gone") : fc.constant(garage.records[kind]?.id);
    return fc.record({
      method: fc.constant(method),
      path: fc
        .oneof({ arbitrary: id, weight: 5 }, fc.constantFrom("%", "%00", "%ff", "'"))
        .map((id) => path.replace(":id", id)),
      query: spoiled({ ...query, since: "a.1.b", token: "t", clientId: garage.client.id }),
      body: method === "GET" ? fc.constant(undefined) : spoiled({ ...bodies[kind], version: 1, status: "scheduled" }),
    });
  });

  for (const { method, path, query, body } of fc.sample(requests, { seed: 6, numRuns: 1500 })) {
    const search = new URLSearchParams(Object.entries(query).map(([name, value]) => [name, asText(value)]));
    const answer = await garage.send(method, `${path}?${search}`, body);
    const request = `${method} ${path}?${search} ${JSON.stringify(body)} ${server.logs}`;
    expect(answer.status, request).toBeLessThan(500);
    expect(JSON.stringify(answer.body.error ?? ""), request).not.toMatch(/Invalid input|Too (big|small):/);
  }
});
