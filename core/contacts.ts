import { callLink } from "./contact-links";
import { identityOf } from "./duplicates";
import { LIMITS } from "./limits";
import type { ClientInput } from "./schemas/clients";
import { isEmail } from "./schemas/fields";

/** An entry of a phone's address book, which may hold anything. */
export interface Contact {
  name: string;
  phones: readonly string[];
  emails: readonly string[];
}

export const contactOf = ({ name, phone, email }: ClientInput): Contact => ({
  name,
  phones: phone ? [phone] : [],
  emails: email ? [email] : [],
});

/** On one line, without what can't be stored, and cut to `max` characters. */
function tidied(text: string, max: number): string {
  const line = text.replace(/[\s\p{Cc}\ud800-\udfff]+/gu, " ").trim();
  return line.length <= max ? line : [...line].slice(0, max).join("").trim();
}

/** The client that a contact becomes: its first usable phone and email, and one of them as the name if it has none. */
export function clientFrom(contact: Contact): ClientInput | undefined {
  const phone = contact.phones.map((number) => tidied(number, LIMITS.text)).find(callLink) ?? null;
  const email = contact.emails.map((address) => address.trim()).find(isEmail) ?? null;
  const name = [contact.name, phone, email].map((text) => tidied(text ?? "", LIMITS.clientName)).find(Boolean);
  return name ? { name, phone, email } : undefined;
}

/** Each phone and email in the form in which two are compared. */
const marksOf = ({ phones, emails }: Contact): string[] =>
  [
    ...phones.map((phone) => identityOf({ phone }).phone),
    ...emails.filter((email) => isEmail(email.trim())).map((email) => identityOf({ email }).email),
  ].filter(Boolean);

const nameMarkOf = ({ name }: ClientInput) => `name ${identityOf({ name }).name || name}`;

export interface Newcomer<Entry> {
  contact: Entry;
  client: ClientInput;
}

/** The contacts who are neither among the clients nor repeat an earlier contact. */
export function newcomersAmong<Entry extends Contact>(
  contacts: readonly Entry[],
  clients: Iterable<ClientInput>,
): Newcomer<Entry>[] {
  const known = new Set([...clients].flatMap((client) => [...marksOf(contactOf(client)), nameMarkOf(client)]));

  return contacts.flatMap((contact) => {
    const client = clientFrom(contact);
    if (!client) return [];
    const marks = marksOf(contactOf(client));
    // Namesakes are common, so the name decides only where there is nothing else.
    const telling = marks.length > 0 ? [...marks, ...marksOf(contact)] : [nameMarkOf(client)];
    if (telling.some((mark) => known.has(mark))) return [];
    for (const mark of [...marks, nameMarkOf(client)]) known.add(mark);
    return [{ contact, client }];
  });
}
