// Lets the app's companion client run on plain Node. Import it before any module of the app.
jest.mock("zustand", () => jest.requireActual("../../support/mocks/zustand.ts"));
jest.mock("expo-crypto", () => jest.requireActual("../../support/mocks/expoCrypto.ts"));
jest.mock("@homebay/mobile/src/lib/haptics.ts", () => ({ playHaptic: () => {} }));
jest.mock("react-native", () => ({ AccessibilityInfo: { announceForAccessibility: () => {} } }));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
