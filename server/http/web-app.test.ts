import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";

import { aFolder, aServer, refusal } from "../testing/fixtures";

const SCRIPT = "_expo/static/js/index-0123abcd.js";

async function aServedBuild() {
  // In a hidden folder, as an installed package often is.
  const webDir = join(aFolder(), ".npm", "web");
  mkdirSync(join(webDir, SCRIPT, ".."), { recursive: true });
  writeFileSync(join(webDir, "index.html"), "<p>The app</p>");
  writeFileSync(join(webDir, SCRIPT), "start();".repeat(500));
  return (await aServer({ webDir })).anonymous;
}

test("the root leads to the app, and each of its screens gets the page, which is checked on every visit", async () => {
  const browser = await aServedBuild();
  expect((await browser.send("GET", "/")).headers.get("location")).toBe("/app/");
  for (const path of ["/app/", "/app/calendar?view=week", "/app/clients/1"]) {
    const { body, headers } = await browser.send("GET", path);
    expect(body).toBe("<p>The app</p>");
    expect(headers.get("cache-control")).toContain("max-age=0");
  }
});

test("a hashed file is compressed and kept for good, and a missing one is no page", async () => {
  const browser = await aServedBuild();
  const { headers } = await browser.send("GET", `/app/${SCRIPT}`);
  expect(headers.get("content-encoding")).toMatch(/gzip|br/);
  expect(headers.get("cache-control")).toContain("immutable");
  expect(await browser.send("GET", "/app/_expo/static/js/old.js")).toMatchObject(refusal(404, "not_found"));
});

test("the policy allows the app's inline styles and plain HTTP, but no other scripts", async () => {
  const policy = (await (await aServedBuild()).send("GET", "/app/")).headers.get("content-security-policy");
  expect(policy).toMatch(/style-src [^;]*'unsafe-inline'/);
  expect(policy).toContain("script-src 'self';");
  expect(policy).not.toContain("upgrade-insecure-requests");
});

test("without a build the API still works, and the app's address says what to do", async () => {
  const { anonymous } = await aServer({ webDir: aFolder() });
  expect((await anonymous.send("GET", "/health")).status).toBe(200);
  expect((await anonymous.send("GET", "/app/")).body.error.message).toContain("npm run build");
});

test("/health fails when the database doesn't answer", async () => {
  const server = await aServer();
  server.context.db.$client.close();
  expect((await server.anonymous.send("GET", "/health")).status).toBe(500);
});
