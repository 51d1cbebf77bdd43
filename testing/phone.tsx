/** A phone to test on: the real `Root` and its styles, a real server, and stand-ins for the native modules. */
import { act, cleanupAsync, fireEvent, renderAsync, screen, waitFor } from "@testing-library/react-native";
import { Paths } from "expo-file-system";
import { Platform } from "react-native";

import { at, createShop, MONDAY, PASSWORD } from "@/e2e/support/shop";
import { setAppState } from "./stand-ins/app-state";
import { addressBook } from "./stand-ins/contacts";
import { loseMemory } from "./stand-ins/memory";
import { network } from "./stand-ins/network";
import { notificationCentre } from "./stand-ins/notifications";
import { androidPicker } from "./stand-ins/picker";
import { keychain } from "./stand-ins/secure-store";

export { at, MONDAY, PASSWORD, TUESDAY } from "@/e2e/support/shop";
export { addressBook, keychain, network, notificationCentre };

export const SERVER_URL = JSON.parse(process.env.TEST_SERVER_URLS)[Platform.OS];

/** An account with a business, filled through the API. */
export const newShop = (business?) => createShop(SERVER_URL, business);

const machineNow = Date.now;

/** Sets the phone's clock to an ISO instant, from which it runs on. */
export function setClock(instant) {
  const offset = Date.parse(instant) - machineNow();
  Date.now = () => machineNow() + offset;
}

/** expo-file-system brings its own stand-in, which keeps the files in memory. */
export const eraseFiles = () => Paths.document.list().forEach((entry) => entry.delete());

/** A new phone, on Monday at 07:00 in Berlin. Every test starts with one. */
export function resetPhone() {
  eraseFiles();
  keychain.clear();
  for (const part of [addressBook, network, notificationCentre]) part.reset();
  setAppState("active");
  setClock(at(MONDAY, "07:00"));
}

/** Starts the app on whatever the phone holds. */
export async function launch() {
  // Loaded here, so that a test of one part doesn't pay for the whole app.
  const { Root } = jest.requireActual("@/app/root");
  await renderAsync(<Root />);
}

/** Ends the app. Its files, its keychain and its notifications stay. */
export async function quit() {
  await cleanupAsync();
  network.hangUp();
  await new Promise((resolve) => setImmediate(resolve));
  loseMemory();
}

export const sendToBackground = () => act(async () => setAppState("background"));
export const bringToForeground = () => act(async () => setAppState("active"));

/** Fills in Welcome and presses `button`. */
export async function signIn(email, button = "Sign in") {
  await type("Server address", SERVER_URL);
  await type("Email", email);
  await type("Password", PASSWORD);
  await press(button);
}

/** Starts the app, signs in to a shop and waits for its calendar. */
export async function open({ email }) {
  await launch();
  await signIn(email);
  await find("tab bar", () => screen.queryAllByRole("tab"));
}

const textsOnScreen = () => screen.queryAllByText(/./).map((text) => [text.props.children].flat().join(""));

/** Waits for `query` to find something and gives the last of it, since sheets and dialogs come last. */
function find(description, query) {
  const onTimeout = () => new Error(`Found no ${description} on this screen: ${textsOnScreen().join(" | ")}`);
  return waitFor(() => query().at(-1) ?? Promise.reject(), { onTimeout });
}

/** A name in a string must match whole. */
export async function press(name, role = "button") {
  const control = await find(`${role} "${name}"`, () => screen.queryAllByRole(role, { name }));
  // Not awaited: a handler may wait for a dialog that the test has yet to answer.
  await act(async () => void fireEvent.press(control));
}

export const openTab = (name) => press(name, "tab");

export async function type(label, text) {
  const isInput = (element) => element.type === "TextInput";
  const input = await find(`field "${label}"`, () => screen.queryAllByLabelText(label).filter(isInput));
  await act(async () => void fireEvent.changeText(input, text));
}

/** Waits until the text is on the screen in front, and fails if it never is. Part of a text is enough. */
export const see = (text) => find(`text "${text}"`, () => screen.queryAllByText(text, { exact: false }));

export const seeNo = (text) => waitFor(() => expect(screen.queryAllByText(text, { exact: false }).length).toBe(0));

/** Opens the date or time field `label` and chooses `value`, "2030-07-02" or "14:30", in the system's picker. */
export async function pick(label, value) {
  const timestamp = Date.parse(value.includes(":") ? `2020-01-01T${value}:00Z` : `${value}T12:00:00Z`);
  await press(new RegExp(`^${label}: `));
  if (Platform.OS === "android") return act(async () => androidPicker.shown.choose(timestamp));
  const picker = screen.UNSAFE_getByType("RNDateTimePicker");
  await act(async () => picker.props.onChange({ nativeEvent: { timestamp, utcOffset: 0 } }));
  await press("Done");
}
