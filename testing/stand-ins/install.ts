/** Puts a stand-in in the place of each native module that jest-expo leaves empty. Everything else is the real code. */
import "react-native-gesture-handler/jestSetup";

jest.mock("@sentry/react-native", () => require("./sentry"));
jest.mock("expo-contacts", () => require("./contacts"));
jest.mock("expo-localization", () => require("./localization"));
jest.mock("expo-network", () => require("./network"));
jest.mock("expo-notifications", () => require("./notifications"));
jest.mock("expo-secure-store", () => require("./secure-store"));
jest.mock("expo-crypto", () => ({ getRandomValues: (array) => require("node:crypto").randomFillSync(array) }));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native/Libraries/AppState/AppState", () => require("./app-state"));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => require("./picker"));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => require("./picker"));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker", () => ({}));
jest.mock("@testing-library/react-native/build/helpers/accessibility", () => ({
  ...jest.requireActual("@testing-library/react-native/build/helpers/accessibility"),
  ...require("./windows"),
}));
jest.mock("zustand", () => require("./memory"));

globalThis.XMLHttpRequest = require("./network").XMLHttpRequest;
