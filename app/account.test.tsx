import { act, screen, waitFor } from "@testing-library/react-native";

import { refresh } from "@/lib/cache/sync";
import { files } from "@/lib/device/files";
import {
  eraseFiles,
  keychain,
  launch,
  network,
  newShop,
  open,
  openTab,
  PASSWORD,
  press,
  quit,
  see,
  seeNo,
  SERVER_URL,
  signIn,
  type,
} from "@/testing/phone";

const WELCOME = "Quote the job, find the time, book it.";

const everythingOnDisk = async () => (await Promise.all((await files.names()).map(files.read))).join();

/** The app, open on a shop whose client has reached the disk. */
async function openWithClient() {
  const shop = await newShop();
  await shop.addClient("Ana Díaz");
  await open(shop);
  await waitFor(async () => expect(await everythingOnDisk()).toContain("Ana Díaz"));
  return shop;
}

async function expectWiped() {
  await see(WELCOME);
  await waitFor(async () => expect(await files.names()).toEqual(["preferences"]));
  expect(keychain.size).toBe(0);
}

async function signInAt(address) {
  await launch();
  await type("Server address", address);
  await type("Email", "owner@example.com");
  await type("Password", PASSWORD);
  await press("Sign in");
}

describe("Welcome", () => {
  test("plain HTTP to a public address is refused before anything is sent", async () => {
    await signInAt("http://garage.example.com");
    await see("Plain http:// is only for addresses on your own network.");
    expect(network.requests).toEqual([]);
  });

  test.each([
    ["nothing", () => Promise.reject(new Error("No route to the host."))],
    ["a web page", async () => ({ status: 200, text: "<html>Hotel Wi-Fi</html>" })],
  ])("the password is not sent to an address where %s answers", async (_, intercept) => {
    network.intercept = intercept;
    await signInAt(SERVER_URL);
    await see("Can't reach the server at this address.");
    expect(network.requests.map(({ url }) => url)).toEqual([`${SERVER_URL}/health`]);
  });

  test("a slow server shows a spinner, and a toast after 15 seconds", async () => {
    network.intercept = () => new Promise(() => undefined);
    await signInAt(SERVER_URL);
    await screen.findByRole("button", { name: "Sign in", busy: true });
    await waitFor(() => expect(network.requests).toMatchObject([{ timeout: 15_000 }]));
    await act(async () => network.timeOut());
    await see("The server took too long to answer.");
    await screen.findByRole("button", { name: "Sign in", busy: false });
  });
});

test("sign-out wipes the device, also offline, and the next account sees nothing of the first", async () => {
  await openWithClient();
  await act(async () => network.setConnected(false));
  await press("Settings");
  await press("Sign out");
  await expectWiped();
  expect(screen.getByLabelText("Server address")).toHaveDisplayValue(SERVER_URL);
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("");

  network.setConnected(true);
  await signIn((await newShop()).email);
  await openTab("Clients");
  await see("No clients yet");
  expect(await everythingOnDisk()).not.toContain("Ana Díaz");
});

test("deleting the account wipes the device", async () => {
  const shop = await openWithClient();
  await press("Settings");
  await press("Delete account");
  await press("Delete everything");
  await expectWiped();
  await expect(shop.list("/clients")).rejects.toThrow("401");
});

test("a token that outlives a reinstall is thrown away unused", async () => {
  await openWithClient();
  await quit();
  eraseFiles();
  network.reset();
  expect(keychain.size).toBe(1);

  await launch();
  await see(WELCOME);
  await waitFor(() => expect(keychain.size).toBe(0));
  expect(network.requests).toEqual([]);
});

test("a secure store that fails once costs nothing that is on the device", async () => {
  await openWithClient();
  await quit();
  network.setConnected(false);
  jest.spyOn(keychain, "get").mockImplementationOnce(() => {
    throw new Error("The keychain is busy.");
  });
  await launch();
  await see(WELCOME);

  await quit();
  await launch();
  await openTab("Clients");
  await see("Ana Díaz");
});

test("a question that was open when the token was refused is not put to the next account", async () => {
  const shop = await openWithClient();
  await openTab("Clients");
  await press(/Ana Díaz/);
  await press(/VW Golf/);
  await press("Remove");
  await see("Remove VW Golf");

  await shop.call("DELETE", "/account");
  await act(refresh);
  await signIn((await newShop()).email);
  await see("Add your services first");
  await seeNo("VW Golf");
});
