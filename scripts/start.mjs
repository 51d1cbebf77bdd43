import { build } from "./builds.mjs";
import { installIfNeeded } from "./project.mjs";

installIfNeeded();
await build();
// In this very process, so that the server gets its signals.
await import(new URL("../dist/server/cli.mjs", import.meta.url));
