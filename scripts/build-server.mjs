import { build } from "esbuild";
import { join } from "node:path";

/** Bundles the server's own code into `dist/server/cli.mjs`. Its libraries stay outside, as the package's dependencies. */
export async function buildServer() {
  await build({
    absWorkingDir: join(import.meta.dirname, ".."),
    entryPoints: ["server/cli.ts"],
    outfile: "dist/server/cli.mjs",
    bundle: true,
    packages: "external",
    platform: "node",
    target: "node20",
    format: "esm",
    banner: { js: "#!/usr/bin/env node" },
  });
}
