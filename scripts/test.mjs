import { installIfNeeded, run } from "./project.mjs";

installIfNeeded();
run("npm run lint");
run("npm run types");
run("npx vitest run --project unit");
run("npx jest");
