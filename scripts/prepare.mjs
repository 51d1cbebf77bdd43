import { existsSync } from "node:fs";

import { build } from "./builds.mjs";

// npm hands `--global` on to the install that it runs inside a git clone, which then gets no packages to build with.
if (process.env.npm_config_global && !existsSync("node_modules/expo")) {
  console.error("npm can't build this globally. Leave out -g, or run `npm ci && npm pack` and install that file.");
  process.exit(1);
}

// npm runs this for `npm pack` and an install from git, which need the builds, but also for every `npm ci`.
if (!process.env.SKIP_PREPARE) await build();
