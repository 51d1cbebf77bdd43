import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { clientFrom, contactOf, newcomersAmong } from "./contacts";
import { clientSchema } from "./schemas/clients";

const contact = (name, phones = [], emails = []) => ({ name, phones, emails });

const newNames = (contacts, clients = []) => newcomersAmong(contacts, clients).map(({ client }) => client.name);

const anyText = fc.oneof(
  fc.string({ unit: "binary", maxLength: 300, size: "max" }),
  fc.constantFrom("", " ", "\0", "\ud83d", "🚗", "Ana", "ana", "07700 900123", "+44 7700 900123", "Ana@example.com"),
);
const anyContact = fc.record({
  name: anyText,
  phones: fc.array(anyText, { maxLength: 2 }),
  emails: fc.array(anyText, { maxLength: 2 }),
});

describe("the client that a contact becomes", () => {
  test("keeps a person whose email is malformed, without the email", () => {
    expect(clientFrom(contact("Ana", ["123"], ["ana at home"]))).toEqual({ name: "Ana", phone: "123", email: null });
  });

  test("takes the first usable phone and email", () => {
    const client = clientFrom(contact(" Ana\nDíaz ", ["n/a", "123", "456"], ["ana@", " ana@example.com "]));
    expect(client).toEqual({ name: "Ana Díaz", phone: "123", email: "ana@example.com" });
  });

  test("cuts a long name between characters", () => {
    expect(clientFrom(contact("🚗".repeat(100))).name).toBe("🚗".repeat(80));
  });

  test("is named by its phone or email if it has no name, and is nobody without those", () => {
    expect(clientFrom(contact("", ["123"])).name).toBe("123");
    expect(clientFrom(contact("", [], ["ana@example.com"])).name).toBe("ana@example.com");
    expect(clientFrom(contact(" ", [""], ["ana@"]))).toBeUndefined();
  });

  test("always passes the server's rules unchanged", () => {
    fc.assert(
      fc.property(anyContact, (entry) => {
        const client = clientFrom(entry);
        if (client) expect(clientSchema.parse(client)).toEqual(client);
      }),
    );
  });
});

describe("newcomers", () => {
  const ana = { name: "Ana Díaz", phone: "07700 900123", email: "ana@example.com" };

  test.each([
    ["the same phone, written another way", contact("Ana D", ["+44 7700 900123"])],
    ["that phone as a second number", contact("Ana D", ["020 7946 0000", "07700900123"])],
    ["the same email in other letters", contact("Ana D", ["555"], [" ANA@Example.com"])],
    ["the same name and nothing else", contact("ana diaz")],
  ])("leave out a contact with %s", (_, known) => {
    expect(newNames([known, contact("Ben")], [ana])).toEqual(["Ben"]);
  });

  test("include a namesake with another phone", () => {
    expect(newNames([contact("Ana Díaz", ["07700 900999"])], [ana])).toEqual(["Ana Díaz"]);
  });

  test("hold a person once, though the address book has them twice", () => {
    expect(newNames([contact("Ben", ["123"]), contact("Ben at work", ["123"])])).toEqual(["Ben"]);
  });

  test("are not confused by a shared malformed email, or by names without letters", () => {
    const contacts = [contact("Ben", [], ["none"]), contact("Cy", [], ["none"]), contact("🚗"), contact("🔧")];
    expect(newNames(contacts)).toEqual(["Ben", "Cy", "🚗", "🔧"]);
  });

  test("are all new to the server, and none is offered again once imported", () => {
    fc.assert(
      fc.property(fc.array(anyContact), (contacts) => {
        const clients = newcomersAmong(contacts, []).map(({ client }) => client);
        expect(newcomersAmong(clients.map(contactOf), [])).toHaveLength(clients.length);
        expect(newcomersAmong(contacts, clients)).toEqual([]);
      }),
    );
  });
});
