import { execFileSync, execSync } from "node:child_process";
import { mkdirSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join, resolve } from "node:path";
import { expect, onTestFinished, test } from "vitest";

import { bin, dependencies } from "../package.json";
import { see, signIn } from "./support/app";
import { launchBrowser } from "./support/browser";
import { startServer } from "./support/server";
import { createShop } from "./support/shop";

/** Unpacks the package beside links to its `dependencies` alone. A real install would download and compile them. */
function installPackage(folder) {
  execSync(`npm pack --silent --pack-destination "${folder}"`, { env: { ...process.env, SKIP_PREPARE: "1" } });
  execFileSync("tar", ["-xzf", ...readdirSync(folder)], { cwd: folder });
  for (const name of Object.keys(dependencies)) {
    const link = join(folder, "node_modules", name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(resolve("node_modules", name), link);
  }
  const command = join(folder, "car-service-scheduler");
  symlinkSync(join(folder, "package", bin["car-service-scheduler"]), command);
  return command;
}

test("the packed command serves the API and the browser build from any folder", async () => {
  const folder = mkdtempSync(join(tmpdir(), "scheduler-package-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const command = installPackage(folder);
  expect(execFileSync(command, ["--help"], { encoding: "utf8" })).toContain("backup");

  const [server, browser] = await Promise.all([startServer({}, [command], tmpdir()), launchBrowser()]);
  onTestFinished(() => Promise.all([browser.close(), server.dispose()]));
  const shop = await createShop(server.url);
  await shop.addClient("Ana Díaz");

  const page = await browser.newPage();
  await page.goto(`${server.url}/app/clients`);
  await signIn(page, shop.email);
  await see(page, "Ana Díaz");
});
