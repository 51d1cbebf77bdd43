import { join } from "node:path";

/** This file and the bundle, `dist/server/cli.mjs`, both lie two folders down. */
const PACKAGE_DIR = join(import.meta.dirname, "..", "..");

export const MIGRATIONS_DIR = join(PACKAGE_DIR, "drizzle");
export const WEB_DIR = join(PACKAGE_DIR, "dist", "web");
