import { build } from "./builds.mjs";
import { forwardedArguments, installIfNeeded, run } from "./project.mjs";

installIfNeeded();
await build();
run(`npx vitest run --project e2e ${forwardedArguments}`);
