import { readFileSync } from "node:fs";
import { format } from "node:util";
import { configure } from "@testing-library/react-native";
import { Platform } from "react-native";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";
import "react-native-css-interop/dist/runtime/components";

import { quit, resetPhone } from "./phone";

injectData(JSON.parse(readFileSync(process.env.TEST_STYLES, "utf8"))[Platform.OS]);

configure({ asyncUtilTimeout: 20_000 });

let complaints;

beforeEach(() => {
  // The app answers to a real server in its own time, so tests wait for what they expect and don't wrap it in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  complaints = jest.spyOn(console, "error").mockImplementation(() => undefined);
  jest.clearAllMocks();
  resetPhone();
});

// A test that expects React to complain clears `console.error` itself.
afterEach(async () => {
  await quit();
  expect(complaints.mock.calls.map((call) => format(...call))).toEqual([]);
});
