import "react-native-gesture-handler/jestSetup";
import { format } from "node:util";

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// FlashList's own jestSetup fails in version 2.0.2, so this applies its measurement mock directly.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 62 }),
}));

jest.mock("expo-localization", () => ({ useLocales: jest.fn(() => [{ languageCode: "en" }]) }));

let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ["error", "warn"]) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

// A React warning fails the test that caused it.
afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
