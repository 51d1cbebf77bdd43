import { getRandomValues } from "expo-crypto";

/** A version 4 UUID. `randomUUID` is missing from a browser that reaches the server over plain HTTP. */
export function newId(): string {
  const digits = [...getRandomValues(new Uint8Array(30))].map((byte) => (byte % 16).toString(16)).join("");
  return digits.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12})$/, "$1-$2-4$3-8$4-$5");
}
