import { writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { cssToReactNativeRuntimeOptions } from "nativewind/dist/metro/common";
import { tailwindCli } from "nativewind/dist/metro/tailwind";
import { cssToReactNativeRuntime } from "react-native-css-interop/dist/css-to-rn";

import { startServer } from "../e2e/support/server";

/** The app's styles as NativeWind's Metro plugin compiles them for a phone. */
async function compileStyles(platform) {
  const input = resolve("global.css");
  const browsers = { browserslist: "last 1 version", browserslistEnv: "native" };
  const css = await tailwindCli(() => undefined).getCSSForPlatform({ platform, input, ...browsers });
  return cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
}

/** One real server for the whole run: each test makes an account of its own. */
export default async function beforeAll() {
  const [server, ios, android] = await Promise.all([
    startServer({}, ["--import", "tsx", "server/cli.ts"]),
    compileStyles("ios"),
    compileStyles("android"),
  ]);
  globalThis.server = server;
  process.env.TEST_SERVER_URL = server.url;
  process.env.TEST_STYLES = join(server.dataDir, "styles.json");
  writeFileSync(process.env.TEST_STYLES, JSON.stringify({ ios, android }));
}
