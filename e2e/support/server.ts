import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** The server as its own process, on a free loopback port and a database of its own. `command` is Node's arguments. */
export async function startServer(settings = {}, command = ["dist/server/cli.mjs"], cwd = process.cwd()) {
  const dataDir = mkdtempSync(join(tmpdir(), "scheduler-e2e-"));
  let port = "0";
  let child;

  async function start() {
    const env = { PATH: process.env.PATH, DATA_DIR: dataDir, PORT: port, RATE_LIMIT_PER_MIN: "0", ...settings };
    child = spawn(process.execPath, command, { cwd, env, stdio: ["ignore", "pipe", "inherit"] });
    port = await new Promise((resolve, reject) => {
      child.stdout.on("data", (output) => {
        const address = /http:\/\/127\.0\.0\.1:(\d+)/.exec(output);
        if (address) resolve(address[1]);
      });
      child.once("exit", () => reject(new Error("The server stopped before it listened.")));
    });
  }

  async function stop() {
    if (child.exitCode !== null || child.signalCode !== null) return;
    child.kill();
    await once(child, "exit");
  }

  await start();
  return {
    url: `http://127.0.0.1:${port}`,
    dataDir,
    start,
    stop,
    async dispose() {
      await stop();
      rmSync(dataDir, { recursive: true });
    },
  };
}
