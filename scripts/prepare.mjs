import { build } from "./builds.mjs";

// npm runs this for `npm pack` and an install from git, which need the builds, but also for every `npm ci`.
if (!process.env.SKIP_PREPARE) await build();
