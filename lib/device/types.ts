import type { Contact } from "@/core/contacts";

/** What each device adapter and its `.web` twin both provide. */

export interface Files {
  read(name: string): Promise<string | undefined>;
  /** A crash leaves the old text or the new, never a part. */
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  remove(): Promise<void>;
}

export interface DeviceContact extends Contact {
  id: string;
}

/** "limited" is iOS's access to the contacts that the user picked; "unavailable" is a device without any. */
export type ContactsAccess = "all" | "limited" | "denied" | "unavailable";

export interface AddressBook {
  access(): Promise<ContactsAccess>;
  /** Shows the system's question, if the system is still willing to ask it. */
  askForAccess(): Promise<ContactsAccess>;
  readAll(onProgress: (done: number, total: number) => void): Promise<DeviceContact[]>;
}

export interface DeviceLocale {
  /** BCP 47 */
  tag: string;
  uses24Hours: boolean;
  timeZone: string | undefined;
  currency: string | undefined;
}
