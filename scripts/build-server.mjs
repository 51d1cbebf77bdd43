import { build } from "esbuild";
import { join } from "node:path";

/** Bundles the server's own code into one file. Its libraries stay outside, as the package's dependencies. */
export async function buildServer(outfile = "dist/server/cli.mjs") {
  await build({
    absWorkingDir: join(import.meta.dirname, ".."),
    entryPoints: ["server/cli.ts"],
    outfile,
    bundle: true,
    packages: "external",
    platform: "node",
    target: "node20",
    format: "esm",
  });
}
