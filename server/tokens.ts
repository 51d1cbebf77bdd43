import { randomBytes } from "node:crypto";

/** Unguessable, and safe in a URL. */
export const randomToken = (bytes: number): string => randomBytes(bytes).toString("base64url");
