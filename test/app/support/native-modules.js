// The native halves of libraries, which Node lacks. Each is the library's own where it ships one.
import "@shopify/flash-list/jestSetup";
import "expo-router/testing-library";

import { configure } from "@testing-library/react-native";
import { TurboModuleRegistry } from "react-native";

// Its set-up also swaps FlashList for an export that this version no longer has.
jest.dontMock("@shopify/flash-list");
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

// It extends a native class on import.
jest.mock("expo-audio", () => {
  const player = { seekTo: jest.fn(), play: jest.fn() };
  return { createAudioPlayer: () => player, setAudioModeAsync: jest.fn() };
});

// These libraries ship none. Their JavaScript runs as it is, over a module that holds nothing.
const UNPROVIDED = /^(RNMapsAirModule|RNKeychainManager|ExpoNotificationChannel\w+)$/;
const holdsNothing = new Proxy({}, { get: () => async () => false });

function provideThrough(registry, lookUp) {
  const original = registry[lookUp];
  registry[lookUp] = (name) => (UNPROVIDED.test(name) ? holdsNothing : original(name));
}
provideThrough(TurboModuleRegistry, "getEnforcing");
provideThrough(jest.requireMock("expo-modules-core"), "requireNativeModule");

// With an empty cache, Babel compiles React Native's lazy modules during the first render.
configure({ asyncUtilTimeout: 120_000 });

// Responses from the real API arrive when they will, as on a phone, and not inside an act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
