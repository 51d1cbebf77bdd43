import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";

import { EXPO_ENV, installIfNeeded } from "./project.mjs";

installIfNeeded();

const localAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
if (!localAddress && !process.env.SERVER_URL) {
  console.error("This computer is on no network that a phone could reach it by.");
  process.exit(1);
}
const serverUrl = process.env.SERVER_URL ?? `http://${localAddress}:${process.env.PORT ?? 3000}`;
console.log(`The phone app will use the server at ${serverUrl}.`);

const start = (args, stdin, env) =>
  spawn(process.execPath, args, { stdio: [stdin, "inherit", "inherit"], env: { ...process.env, ...env } });

const children = [
  start(["--import", "tsx", "server/cli.ts"], "ignore", { HOST: "0.0.0.0" }),
  start(["node_modules/expo/bin/cli", "start"], "inherit", { ...EXPO_ENV, SERVER_URL: serverUrl }),
];
const stopAll = () => children.forEach((child) => child.kill());

for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, stopAll);
for (const child of children) {
  child.on("exit", (status) => {
    process.exitCode ||= status ?? 0;
    stopAll();
  });
}
