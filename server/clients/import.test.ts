import { afterAll, beforeAll, expect, test } from "vitest";

import { LIMITS } from "@/core/limits";

import { startTestServer } from "../testing/test-server";

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const namesIn = async (api) => (await api.get("/clients")).items.map(({ name }) => name);

test("an import skips who is there already, and adds nobody when sent again", async () => {
  const garage = await server.newGarage();
  const clients = [
    { name: "Ana D", phone: "+44 7700 900123" },
    { name: "Ben", email: "ben@example.com" },
    { name: "Cy" },
  ];

  expect(await garage.post("/clients/import", { clients })).toEqual({ imported: 2 });
  expect(await garage.post("/clients/import", { clients })).toEqual({ imported: 0 });
  expect(await namesIn(garage)).toEqual(["Ana Díaz", "Ben", "Cy"]);
});

test("another business's clients are not counted as known", async () => {
  const { client } = await server.newGarage();
  const other = await server.newBusiness();
  expect(await other.post("/clients/import", { clients: [client] })).toEqual({ imported: 1 });
});

test("a batch with a bad entry, or too many, is refused whole", async () => {
  const api = await server.newBusiness();
  const refusalOf = async (clients) => (await api.send("POST", "/clients/import", { clients })).body.error.fields;

  expect(await refusalOf([{ name: "Ana" }, { name: "Ben", email: "ben@" }])).toHaveProperty(["clients.1.email"]);
  expect(await refusalOf(Array(LIMITS.importBatch + 1).fill({ name: "Ana" }))).toHaveProperty("clients");
  expect(await namesIn(api)).toEqual([]);
});

test("a full batch of the longest contacts fits in one request", async () => {
  const api = await server.newBusiness();
  const clients = Array.from({ length: LIMITS.importBatch }, (_, index) => ({
    name: "🚗".repeat(LIMITS.clientName),
    phone: "🚗".repeat(LIMITS.text),
    email: `${index}@example.com`.padStart(LIMITS.text, "車"),
  }));
  expect(await api.post("/clients/import", { clients })).toEqual({ imported: LIMITS.importBatch });
});
