import type { AddressBook } from "./types";

export const addressBook: AddressBook = {
  access: async () => "unavailable",
  askForAccess: async () => "unavailable",
  readAll: async () => [],
};
