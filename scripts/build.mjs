import { build } from "./builds.mjs";
import { installIfNeeded } from "./project.mjs";

installIfNeeded();
await build({ force: true });
