import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { onTestFinished } from "vitest";

import { buildServer } from "@/scripts/build-server.mjs";

import { startTestServer } from "./test-server";
import { NOW } from "./times";

// What a vitest test starts here ends with that test.

export const refusal = (status, code, more = {}) => ({ status, body: { error: { code, ...more } } });

export const idsOf = (records = []) => records.map(({ id }) => id);

export async function aServer(options = {}) {
  const server = await startTestServer({ now: NOW, ...options });
  onTestFinished(server.close);
  return server;
}

export const aGarage = async (fields?) => (await aServer()).newGarage(fields);

export function aFolder() {
  const folder = mkdtempSync(join(tmpdir(), "scheduler-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The server's bundle in a folder that is laid out like an installed package. */
async function aBundle() {
  const folder = aFolder();
  for (const name of ["node_modules", "drizzle"]) {
    symlinkSync(join(import.meta.dirname, "../..", name), join(folder, name), "junction");
  }
  const bundle = join(folder, "dist/server/cli.mjs");
  await buildServer(bundle);
  return bundle;
}

const commandOptions = (env) => ({ cwd: tmpdir(), env: { PORT: "0", RATE_LIMIT_PER_MIN: "0", ...env } });

/** Runs the bundled command to its end. */
export async function runCommand(words, env, input = "") {
  const bundle = await aBundle();
  return new Promise((resolve) => {
    const done = (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr });
    const child = execFile(process.execPath, [bundle, ...words], commandOptions(env), done);
    onTestFinished(() => void child.kill());
    child.stdin.on("error", () => {}).end(input);
  });
}

/** The bundled server in a process of its own. */
export async function aProcess(env) {
  const child = spawn(process.execPath, [await aBundle()], commandOptions(env));
  const exited = once(child, "exit");
  const stop = async (signal) => {
    child.kill(signal);
    return (await exited)[0];
  };
  onTestFinished(() => stop("SIGKILL"));

  let errors = "";
  child.stderr.on("data", (chunk) => (errors += chunk));
  const [line] = await Promise.race([once(createInterface(child.stdout), "line"), once(child, "close").then(() => [])]);
  if (!line) throw new Error(`The server did not start: ${errors}`);
  return { line, url: /(http:\S+)\/app\//.exec(line)[1], stop };
}
