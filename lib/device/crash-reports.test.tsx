import * as Sentry from "@sentry/react-native";
import { waitFor } from "@testing-library/react-native";
import Constants from "expo-constants";

import { useSession } from "../session/store";
import { reportError, startCrashReports } from "./crash-reports";

const mockSent = [];

// The real SDK, with a list in place of the network.
jest.mock("@sentry/react-native", () => {
  const sdk = jest.requireActual("@sentry/react-native");
  const transport = () => ({ send: async (envelope) => void mockSent.push(envelope), flush: async () => true });
  return { ...sdk, init: (options) => sdk.init({ ...options, transport, enableNative: false }) };
});
jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));

const DSN = "http://key@127.0.0.1/1";
const ACCOUNT = { serverUrl: "http://127.0.0.1:3000", userId: "owner-1", email: "owner@example.com" };

function start(sentryDsn) {
  Constants.expoConfig.extra.sentryDsn = sentryDsn;
  startCrashReports();
}

async function reportOf(error) {
  mockSent.length = 0;
  reportError(error);
  await waitFor(() => expect(mockSent).toHaveLength(1));
  const [[, [[, event]]]] = mockSent;
  return event;
}

afterAll(() => Sentry.close());

test.each([undefined, ""])("Sentry is off when the DSN is %p", (dsn) => {
  start(dsn);
  expect(Sentry.getClient()).toBeUndefined();
});

test("a report has the stack and the user's id, and nothing of a client or a search", async () => {
  start(DSN);
  useSession.setState({ account: ACCOUNT, token: "secret-token" });
  Sentry.addBreadcrumb({ category: "xhr", data: { url: "/appointments?q=Diaz" } });
  Sentry.setContext("device", { name: "Diaz's phone", model: "Pixel" });

  const event = await reportOf(new SyntaxError('Unexpected "Diaz"', { cause: new Error("Diaz") }));
  expect(event.user).toEqual({ id: "owner-1" });
  expect(event.contexts.device).toEqual({ model: "Pixel" });
  expect(event.exception.values).toContainEqual(
    expect.objectContaining({ type: "SyntaxError", stacktrace: { frames: expect.any(Array) } }),
  );
  await reportOf({ client: "Diaz" }).then((other) => {
    expect(JSON.stringify([event, other])).not.toMatch(/Diaz|example\.com|secret-token/);
  });

  // The scope is what a native crash is sent with.
  expect(Sentry.getIsolationScope().getScopeData()).toMatchObject({ breadcrumbs: [] });
  expect(Sentry.getIsolationScope().getUser()).toEqual({ id: "owner-1" });
});

test("after sign-out a report is nobody's", async () => {
  start(DSN);
  useSession.setState({ account: ACCOUNT, token: "secret-token" });
  useSession.setState({ account: null, token: null });
  expect((await reportOf(new Error("A bug."))).user.id).toBeUndefined();
});
