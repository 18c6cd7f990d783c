import { APP_RETURN_URL } from "@fourways/domain/schemas/payments";
import { alarm } from "@fourways/mobile/device/alarm";
import { browser } from "@fourways/mobile/device/browser";
import { createNetwork } from "@fourways/mobile/device/network";
import { openSocket } from "@fourways/mobile/device/socket";
import { tokenStore } from "@fourways/mobile/device/token-store";
import { addEventListener, configure } from "@react-native-community/netinfo";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { openAuthSessionAsync } from "expo-web-browser";
import { Vibration } from "react-native";
import * as Keychain from "react-native-keychain";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("react-native-keychain", () => {
  const entries = new Map();
  return {
    ...jest.requireActual("react-native-keychain"),
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, { service, storage }) => {
      entries.set(service, { username, password, service, storage });
      return { service, storage };
    }),
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});

const flushPromises = () => new Promise(setImmediate);

beforeEach(() => jest.clearAllMocks());

describe("tokenStore", () => {
  test("reads the token that it wrote", async () => {
    await tokenStore.write("token");
    expect(await tokenStore.read()).toBe("token");
  });

  test("reads null once cleared, where the library resolves to false", async () => {
    await tokenStore.write("token");
    await tokenStore.clear();
    expect(await tokenStore.read()).toBeNull();
  });

  test("keeps the token on this device, readable while it is locked", async () => {
    await tokenStore.write("token");

    expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
      accessible: "AccessibleAfterFirstUnlockThisDeviceOnly",
      storage: "KeystoreAESGCM_NoAuth",
    });
  });
});

test.each([
  [{ type: "success", url: `${APP_RETURN_URL}?token=1` }, `${APP_RETURN_URL}?token=1`],
  [{ type: "cancel", url: null }, null],
  [{ type: "dismiss" }, null],
])("browser.open maps the result %j to %s", async (result, expected) => {
  openAuthSessionAsync.mockResolvedValue(result);
  expect(await browser.open("https://processor.example.com")).toBe(expected);
});

describe("network", () => {
  test("probes our own server", () => {
    createNetwork("https://api.example.com");
    expect(configure).toHaveBeenCalledWith({ reachabilityUrl: "https://api.example.com/health" });
  });

  test("reports a change without the system's state", () => {
    const listener = jest.fn();
    createNetwork("https://api.example.com").onChange(listener);

    const [emitState] = addEventListener.mock.lastCall;
    emitState({ type: "unknown", isConnected: null, isInternetReachable: null, details: null });

    expect(listener.mock.calls).toEqual([[]]);
  });
});

describe("alarm", () => {
  beforeEach(() => jest.spyOn(Vibration, "vibrate").mockImplementation(() => {}));

  test("rewinds before it plays, since a player stays at its end", async () => {
    alarm.play();
    await flushPromises();

    const { seekTo, play } = createAudioPlayer();
    expect(seekTo).toHaveBeenCalledWith(0);
    expect(seekTo.mock.invocationCallOrder[0]).toBeLessThan(play.mock.invocationCallOrder[0]);
  });

  test("still vibrates if the system refuses audio", async () => {
    setAudioModeAsync.mockRejectedValueOnce(new Error("Session activation failed"));

    alarm.play();
    await flushPromises();

    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
    expect(createAudioPlayer().play).not.toHaveBeenCalled();
  });
});

test("openSocket sends the token in a header, and not in the URL", () => {
  globalThis.WebSocket = jest.fn();

  openSocket("wss://api.example.com/ws", "token");

  expect(WebSocket).toHaveBeenCalledWith("wss://api.example.com/ws", null, {
    headers: { Authorization: "Bearer token" },
  });
});
