import { expect, test } from "vitest";

import { apiAt } from "./testing/api";
import { aServer, refusal } from "./testing/fixtures";
import { aFullGarage, contentsOf, resourcePathsOf, routesOf } from "./testing/routes";
import { MAIL_ON } from "./testing/test-server";

const OPEN_ROUTES = [
  "GET /",
  "GET /app/{*screen}",
  "GET /health",
  "POST /auth/signin",
  "GET /unsubscribe",
  "POST /unsubscribe",
  "POST /resubscribe",
];

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const idsIn = (value) => JSON.stringify(value).match(UUID) ?? [];

const signedInRoutes = (app) => routesOf(app).filter(({ method, path }) => !OPEN_ROUTES.includes(`${method} ${path}`));

async function twoGarages() {
  const server = await aServer({ env: MAIL_ON });
  const theirs = await aFullGarage(server);
  await server.runReminders();
  const theirRows = contentsOf(server.context.db.$client);
  const mine = await aFullGarage(server);
  const expectTheirsUntouched = () => {
    const now = contentsOf(server.context.db.$client);
    for (const table in theirRows) expect(now[table]).toEqual(expect.arrayContaining(theirRows[table]));
  };
  return { server, theirs, theirRows, mine, expectTheirsUntouched };
}

test("every route but the open ones needs a token, and no answer may be cached", async () => {
  const server = await aServer();
  expect(routesOf(server.app).length).toBeGreaterThan(50);
  for (const { method, path } of signedInRoutes(server.app)) {
    for (const token of [undefined, "made-up"]) {
      const answer = await apiAt(server.url, token).send(method, path);
      expect(answer, `${method} ${path}`).toMatchObject(refusal(401, "unauthorized"));
      expect(answer.headers.get("cache-control")).toBe("no-store");
    }
  }
});

test("no route shows or changes another account's records", async () => {
  const { server, theirs, theirRows, mine, expectTheirsUntouched } = await twoGarages();
  const theirIds = idsIn(theirRows);
  const { cursor } = await theirs.get("/changes");
  const queries = ["?period=year&date=2030-07-01", `?q=ana&since=${cursor}`, `?clientId=${theirs.client.id}`];

  for (const { method, path } of signedInRoutes(server.app)) {
    // A fresh account each time, since some routes end the session.
    const api = method === "GET" ? mine : await server.newBusiness();
    const kind = path.replace("/:id", "");
    const target = path.replace(":id", theirs.records[kind]?.id);
    const body = method === "GET" ? undefined : { ...theirs.bodies[kind], version: 1, capacity: 9 };

    for (const query of queries) {
      const answer = await api.send(method, target + query, body);
      if (path.includes(":")) expect(answer, `${method} ${path}`).toMatchObject(refusal(404, "not_found"));
      expect(idsIn(answer.body).filter((id) => theirIds.includes(id))).toEqual([]);
    }
  }
  expect(await mine.get(`/wallet${queries[0]}`)).toMatchObject({ balanceMinor: -900, expenseMinor: 900 });
  expectTheirsUntouched();
});

test("another account's id is a 404 in every field that takes an id", async () => {
  const { theirs, mine } = await twoGarages();
  let tried = 0;
  for (const [path, body] of Object.entries(mine.bodies)) {
    for (const [index, myId] of idsIn(body).entries()) {
      const mixed = JSON.stringify({ ...body, version: 1 }).replace(myId, idsIn(theirs.bodies[path])[index]);
      expect(await mine.send("POST", path, mixed)).toMatchObject(refusal(404, "not_found"));
      expect(await mine.send("PUT", `${path}/${mine.records[path].id}`, mixed)).toMatchObject(
        refusal(404, "not_found"),
      );
      tried++;
    }
  }
  expect(tried).toBe(6);
});

test("choosing the id of another account's record makes a record of one's own", async () => {
  const { server, theirs, mine, expectTheirsUntouched } = await twoGarages();
  await mine.post("/clients", { id: theirs.client.id, name: "A namesake" });
  await mine.delete(`/clients/${theirs.client.id}`);
  for (const path of resourcePathsOf(server.app)) {
    const { id } = theirs.records[path];
    expect((await mine.send("POST", path, { ...mine.bodies[path], id })).status).toBe(201);
    await mine.put(`${path}/${id}`, { version: 1, name: "Mine", make: "Mine", label: "Mine", note: "Mine" });
    await mine.delete(`${path}/${id}`);
  }
  expectTheirsUntouched();
});

test("records with the same ids in two businesses have nothing to do with each other", async () => {
  const server = await aServer({ env: MAIL_ON });
  const theirs = await aFullGarage(server);
  const { "/appointments": theirJob, "/time-off": theirTimeOff } = theirs.records;
  const mine = await server.newBusiness();
  const { cursor } = await mine.get("/changes");
  expect((await mine.put("/business", { name: "Mine" })).name).toBe("Mine");
  expect((await mine.get(`/changes?since=${cursor}`)).deleted).toEqual({});

  await mine.post("/categories", theirs.category);
  await mine.post("/services", { ...theirs.oil, priceMinor: 1 });
  expect((await mine.post("/packages", theirs.records["/packages"])).priceMinor).toBe(1);
  await mine.delete(`/services/${theirs.oil.id}`);
  expect((await mine.get("/services")).items).toEqual([]);

  await mine.post("/services", theirs.oil);
  await mine.post("/clients", { id: theirs.client.id, name: "Zoë" });
  for (const { start } of [theirJob, theirTimeOff]) {
    expect((await mine.send("POST", "/appointments", theirs.booking(start, { vehicleId: null }))).status).toBe(201);
  }
  expect((await mine.get("/appointments?q=zoe")).items).toHaveLength(2);
  expect((await mine.get("/appointments?q=diaz")).items).toEqual([]);

  await server.runReminders();
  expect(server.sent.map(({ to, subject }) => [to, subject.includes("Mine")])).toEqual([["ana@example.com", false]]);
});

test("a deleted account leaves no row, and takes no other's", async () => {
  const { server, theirRows, mine } = await twoGarages();
  await server.runReminders();
  await mine.change(mine.records["/appointments"], { status: "completed" });
  const before = contentsOf(server.context.db.$client);
  for (const table in before) expect(before[table].length, table).toBeGreaterThan(theirRows[table].length);

  await mine.delete("/account");
  expect(contentsOf(server.context.db.$client)).toEqual(theirRows);
});

test("the log of a failure holds no token, search text or client detail", async () => {
  const server = await aServer();
  const garage = await server.newGarage();
  server.context.db.$client.exec("pragma query_only = on");
  await garage.send("POST", "/clients?q=secret-search", { name: "Secret Name" });

  expect(server.logs).toEqual([expect.stringContaining('"route":"/clients"')]);
  expect(server.logs[0]).not.toMatch(/secret/i);
  expect(server.logs[0]).not.toContain(garage.token);
});
