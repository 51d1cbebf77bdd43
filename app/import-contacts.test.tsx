import { Linking } from "react-native";

import {
  addressBook,
  bringToForeground,
  network,
  newShop,
  open,
  openTab,
  press,
  see,
  seeNo,
  sendToBackground,
  type,
} from "@/testing/phone";

const person = (fullName, phones = [], emails = []) => ({
  id: crypto.randomUUID(),
  fullName,
  phones: phones.map((number) => ({ number })),
  emails: emails.map((address) => ({ address })),
});

const crowd = (length) =>
  Array.from({ length }, (_, index) => person(`Driver ${index}`, [`0151 ${1_000_000 + index}`]));

const requestsTo = (path) => network.requests.filter(({ url }) => new URL(url).pathname === path);

const storedClients = async (shop) => (await shop.call("GET", "/changes")).changed.clients ?? [];

async function openImport(shop) {
  await open(shop);
  await openTab("Clients");
  await press("Import from contacts");
}

test("acceptance check 10: Contacts denied", async () => {
  const shop = await newShop();
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  addressBook.people = [person("Ana Díaz", ["07700 900123"])];
  addressBook.permission.answer = "denied";

  await openImport(shop);

  await see("allow this app to read contacts in the system settings");
  await press("Open settings");
  expect(openSettings).toHaveBeenCalledTimes(1);
  await seeNo("Ana Díaz");
  expect(await storedClients(shop)).toEqual([]);
});

test("access given in the system settings is noticed on return, and limited access is explained", async () => {
  addressBook.people = [person("Ana Díaz")];
  addressBook.permission.answer = "denied";
  await openImport(await newShop());
  await see("No access to your contacts");

  await sendToBackground();
  addressBook.permission.status = "granted";
  addressBook.accessPrivileges = "limited";
  await bringToForeground();
  await see("only the contacts that you shared");
  await press(/Ana Díaz/, "checkbox");

  await sendToBackground();
  addressBook.people.push(person("Ben Okafor"));
  await bringToForeground();
  await see("Ben Okafor");
  await see("Import 1 contact");
});

test("the owner chooses, people already there are skipped, and a malformed email is left off", async () => {
  const shop = await newShop();
  await shop.addClient("Ana Díaz", { phone: "07700 900123", email: "ana@example.com" });
  addressBook.people = [
    person("Ana mobile", ["+44 7700 900123"]),
    person("Ana at work", [], ["ANA@example.com"]),
    person("Ben Okafor", ["0151 111"], ["ben at home"]),
    person("Mum", ["0151 222"]),
    {
      id: "firm",
      fullName: "",
      company: "Fleet ".repeat(20),
      phones: null,
      emails: [{ address: "fleet@example.com" }],
    },
  ];
  await openImport(shop);
  await see("3 contacts, 2 skipped");

  await press("Import");
  await see("Choose at least one contact.");
  await press(/Ben Okafor/, "checkbox");
  await type("Search contacts", "fleet");
  await press("Select all");
  await press("Import 2 contacts");

  await see("2 clients imported");
  await see("Ben Okafor");
  expect(await shop.list("/clients")).toMatchObject([
    { name: "Ana Díaz" },
    { name: "Ben Okafor", phone: "0151 111", email: null },
    { name: "Fleet ".repeat(20).slice(0, 80), phone: null, email: "fleet@example.com" },
  ]);
});

test("thousands of contacts go in a few requests, with their progress shown and one refresh", async () => {
  const shop = await newShop();
  addressBook.people = crowd(3500);
  await openImport(shop);
  await press("Select all");
  network.requests = [];
  network.intercept = async (_request, deliver) => {
    if (requestsTo("/clients/import").length === 2) await see("Importing: 250 of 3500");
    return deliver();
  };

  await press("Import 3500 contacts");

  await see("3500 clients imported");
  expect(await storedClients(shop)).toHaveLength(3500);
  expect(requestsTo("/clients/import")).toHaveLength(14);
  // The refresh by the clock may fall into this time too.
  expect(requestsTo("/changes").length).toBeLessThanOrEqual(2);
});

test("an import that loses its connection resumes without doubles", async () => {
  const shop = await newShop();
  addressBook.people = crowd(600);
  await openImport(shop);
  await press("Select all");
  network.intercept = async (_request, deliver) => {
    const answer = await deliver();
    if (requestsTo("/clients/import").length < 2) return answer;
    network.isConnected = false;
    throw new Error("The second batch is stored, and its answer is lost.");
  };

  await press("Import 600 contacts");
  await see("Try again when the connection is back");
  expect(await storedClients(shop)).toHaveLength(500);

  network.reset();
  await press(/^Import \d+ contacts/);
  await see("100 clients imported");
  expect(await storedClients(shop)).toHaveLength(600);
});

test("a failure to read the contacts is shown, and can be tried again", async () => {
  addressBook.people = null;
  await openImport(await newShop());
  await see("Your contacts couldn't be read");

  addressBook.people = [];
  await press("Try again");
  await see("No contacts were found on this phone.");
});
