import {
  Contact,
  ContactField,
  ContactsSortOrder,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
} from "expo-contacts";

import type { AddressBook, ContactsAccess, DeviceContact } from "./types";

/** Android binds each id of a page in one query, and older versions of its SQLite take 999 variables. */
const PAGE_SIZE = 500;

const FIELDS = [ContactField.FULL_NAME, ContactField.COMPANY, ContactField.PHONES, ContactField.EMAILS] as const;

function accessOf({ granted, accessPrivileges }: ContactsPermissionResponse): ContactsAccess {
  if (!granted) return "denied";
  return accessPrivileges === "limited" ? "limited" : "all";
}

async function readPage(offset: number): Promise<DeviceContact[]> {
  // Android's default is no order at all, which pages can't rely on.
  const sortOrder = ContactsSortOrder.GivenName;
  const page = await Contact.getAllDetails(FIELDS, { offset, limit: PAGE_SIZE, sortOrder });
  // The native records allow null for both lists, though the types don't.
  return page.map(({ id, fullName, company, phones, emails }) => ({
    id,
    name: fullName || company || "",
    phones: (phones ?? []).flatMap(({ number }) => number ?? []),
    emails: (emails ?? []).flatMap(({ address }) => address ?? []),
  }));
}

export const addressBook: AddressBook = {
  access: async () => accessOf(await getPermissionsAsync()),
  askForAccess: async () => accessOf(await requestPermissionsAsync()),

  async readAll(onProgress) {
    const total = await Contact.getCount();
    const contacts: DeviceContact[] = [];
    let page: DeviceContact[];
    // The count serves only the progress: an account may be syncing while we read.
    do {
      onProgress(contacts.length, Math.max(total, contacts.length));
      page = await readPage(contacts.length);
      contacts.push(...page);
    } while (page.length === PAGE_SIZE);
    return contacts;
  },
};
