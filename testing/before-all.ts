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

const serve = () => startServer({}, ["--import", "tsx", "server/cli.ts"]);

/** Each test makes an account of its own. A server takes 100 an hour from one address, so each platform gets one. */
export default async function beforeAll() {
  const [servers, ios, android] = await Promise.all([
    Promise.all([serve(), serve()]),
    compileStyles("ios"),
    compileStyles("android"),
  ]);
  globalThis.servers = servers;
  process.env.TEST_SERVER_URLS = JSON.stringify({ ios: servers[0].url, android: servers[1].url });
  process.env.TEST_STYLES = join(servers[0].dataDir, "styles.json");
  writeFileSync(process.env.TEST_STYLES, JSON.stringify({ ios, android }));
}
