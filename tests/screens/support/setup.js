// The libraries' own stand-ins for their native halves.
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// Every test starts as a fresh install.
beforeEach(() => jest.requireMock("@react-native-async-storage/async-storage").clear());

// The preset's mock fills in nothing, which would give every element the same id.
jest.mock("expo-crypto", () => ({
  getRandomValues: (array) => jest.requireActual("node:crypto").randomFillSync(array),
}));

// Where there is a Buffer, as there is on no phone, @exodus/bytes expects Node's decoder with it.
globalThis.TextDecoder = jest.requireActual("node:util").TextDecoder;

jest.mock("react-native-webview", () => jest.requireActual("./webView.jsx"));
jest.mock("react-native-screens", () => ({
  ...jest.requireActual("react-native-screens"),
  ScreenStackItem: jest.requireActual("./nativeStack.jsx").ScreenStackItem,
}));

// The preset's mock has only the calls that iOS has.
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  performAndroidHapticsAsync: async () => {},
}));
