// Lets the app's data layer run on plain Node. Import it before any module of the app.
jest.mock("zustand", () => jest.requireActual("./zustand.ts"));
jest.mock("expo-crypto", () => jest.requireActual("./expoCrypto.ts"));
jest.mock("expo-image", () => ({}));
jest.mock("expo-router", () => ({}));
jest.mock("@homebay/mobile/src/features/transfers/keepRunning.ts", () => ({
  setKeepRunning: () => {},
}));
jest.mock("@homebay/mobile/src/lib/haptics.ts", () => ({ playHaptic: () => {} }));
jest.mock("react-native", () => ({
  AccessibilityInfo: { announceForAccessibility: () => {} },
  Platform: { OS: "android" },
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
