import { describe, expect, test } from "vitest";

import { DAY } from "@/core/dates";

import { apiAt, BUSINESS, PASSWORD } from "../testing/api";
import { aServer, refusal } from "../testing/fixtures";
import { NOW } from "../testing/times";

const ANA = { email: "ana@example.com", password: PASSWORD };

const signIn = (server, fields = {}, headers = {}) =>
  server.anonymous.send("POST", "/auth/signin", { ...ANA, ...fields }, headers);

describe("signing in", () => {
  test("an unknown email gets the same refusal as a wrong password, also with `create`", async () => {
    const server = await aServer();
    const unknown = await signIn(server);
    await signIn(server, { create: true });
    expect(unknown).toMatchObject(refusal(401, "unauthorized"));
    expect((await signIn(server, { password: "not the password" })).body).toEqual(unknown.body);
    expect((await signIn(server, { password: "not the password", create: true })).body).toEqual(unknown.body);
  });

  test("letter case and spaces never tell two accounts apart, nor does a double tap make two", async () => {
    const server = await aServer();
    const answers = await Promise.all(
      [" Ana@Example.COM ", ANA.email, ANA.email].map((email) => signIn(server, { email, create: true })),
    );
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(new Set(answers.map(({ body }) => body.userId)).size).toBe(1);
  });

  test("`isNew` stays true until the business is saved", async () => {
    const server = await aServer();
    const account = await server.newAccount(ANA.email);
    expect((await signIn(server)).body.isNew).toBe(true);
    await account.put("/business", BUSINESS);
    expect((await signIn(server)).body.isNew).toBe(false);
  });

  test("the database holds neither the password nor the token", async () => {
    const server = await aServer();
    const { token } = await server.newAccount();
    const file = server.context.db.$client.serialize().toString("latin1");
    expect(file).toContain("$argon2id$");
    expect(file).not.toContain(PASSWORD);
    expect(file).not.toContain(token);
  });

  test("SIGNUP=first takes one account, even of several that arrive at once", async () => {
    const server = await aServer({ env: { SIGNUP: "first" } });
    const emails = ["a@example.com", "b@example.com", "c@example.com"];
    const tryAll = () => Promise.all(emails.map((email) => signIn(server, { email, create: true })));
    expect((await tryAll()).map(({ status }) => status).sort()).toEqual([200, 403, 403]);
    expect((await tryAll()).map(({ status }) => status).sort()).toEqual([200, 403, 403]);
  });
});

describe("tokens", () => {
  test("signing out ends that token alone", async () => {
    const server = await aServer();
    const phone = await server.newBusiness();
    const desk = apiAt(server.url, (await signIn(server, { email: phone.email })).body.token);
    expect((await phone.send("POST", "/auth/signout")).status).toBe(204);
    expect(await phone.send("GET", "/business")).toMatchObject(refusal(401, "unauthorized"));
    expect((await desk.send("GET", "/business")).status).toBe(200);
  });

  test("a token expires after 90 days unused", async () => {
    const server = await aServer();
    const api = await server.newBusiness();
    const statusAfter = async (days) => {
      server.setNow(Date.parse(NOW) + days * DAY);
      return (await api.send("GET", "/business")).status;
    };
    expect([await statusAfter(89), await statusAfter(178), await statusAfter(268)]).toEqual([200, 200, 401]);
  });

  test("its last use is written at most daily", async () => {
    const server = await aServer();
    const api = await server.newBusiness();
    const writes = server.context.db.$client.prepare("select total_changes()").pluck();
    const before = writes.get();
    server.setNow(Date.parse(NOW) + DAY - 1);
    await api.get("/business");
    expect(writes.get()).toBe(before);
  });
});

describe("rate limits", () => {
  test("ten failed sign-ins lock that email at that address, and nothing else", async () => {
    const server = await aServer({ env: { TRUST_PROXY: "1" } });
    for (let count = 0; count < 11; count++) expect((await signIn(server, { create: true })).status).toBe(200);
    for (let count = 0; count < 10; count++) {
      expect((await signIn(server, { email: "ANA@example.com", password: "wrong password" })).status).toBe(401);
    }

    const locked = await signIn(server);
    expect(locked).toMatchObject(refusal(429, "rate_limited"));
    expect(Number(locked.headers.get("retry-after"))).toBeGreaterThan(0);
    expect((await signIn(server, { email: "ben@example.com", create: true })).status).toBe(200);
    expect((await signIn(server, {}, { "x-forwarded-for": "192.0.2.1" })).status).toBe(200);
  });

  test("an address makes 100 accounts an hour, whatever it claims to forward", async () => {
    const server = await aServer();
    await Promise.all(Array.from({ length: 100 }, (_, index) => server.newAccount(`${index}@example.com`)));
    const oneMore = await signIn(server, { create: true }, { "x-forwarded-for": "192.0.2.1" });
    expect(oneMore).toMatchObject(refusal(429, "rate_limited"));
    expect((await signIn(server, { email: "7@example.com", create: true })).status).toBe(200);
  });

  test("RATE_LIMIT_PER_MIN counts for each account", async () => {
    const server = await aServer({ env: { RATE_LIMIT_PER_MIN: "2" } });
    const [busy, quiet] = [await server.newBusiness(), await server.newBusiness()];
    await busy.get("/business");
    expect(await busy.send("GET", "/business")).toMatchObject(refusal(429, "rate_limited"));
    expect((await quiet.send("GET", "/business")).status).toBe(200);
  });
});
