import { createClient } from "@fourways/dev/client";
import { createFixedAuth } from "@fourways/dev/stand-ins/auth";
import { createLocalPush } from "@fourways/dev/stand-ins/push";
import { createLocalRealtime } from "@fourways/dev/stand-ins/realtime";
import { TEST_LOGINS } from "@fourways/dev/test-logins";
import { App } from "@fourways/mobile";
import { PlainMap } from "@fourways/mobile/components/plain-map";
import { camera } from "@fourways/mobile/device/camera";
import { files } from "@fourways/mobile/device/files";
import { createPorts } from "@fourways/mobile/services/ports";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";

import { createTestLocation } from "./location.js";

// Compiles every route now, so that Babel does not block a test while its timeouts are running.
const routes = require.context("../../../mobile/app");
for (const key of routes.keys()) routes(key);

export const POSITION = { lat: 41.6165, lng: -90.783, accuracy: 5 };

let accounts;
beforeEach(async () => {
  accounts = await createClient(process.env.ACCOUNTS_URL).post("/");
});

/** An API client for the current test's own account of `role`. */
export const getApi = (role) => createClient(process.env.API_URL, accounts[role].token);

/** Presses the last control with `label`, once it is enabled. */
export async function tapOn(label) {
  // Unlike a polled `get`, `find` does not print the whole tree at each failed try.
  await screen.findAllByLabelText(label);
  const getControl = () => screen.getAllByLabelText(label).at(-1);
  await waitFor(() => expect(getControl()).toBeEnabled());
  fireEvent.press(getControl());
}

export const enter = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
export const sees = async (words) =>
  expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();

let ports;
afterEach(async () => {
  await act(async () => ports?.session.end());
  await AsyncStorage.clear();
});

/** Creates stand-in ports over the real API, for the account of `role`. */
function createTestPorts(role, overrides) {
  return {
    ...createPorts(process.env.API_URL, {
      tokenStore: { read: async () => null, write: async () => {}, clear: async () => {} },
      storage: AsyncStorage,
      network: { onChange: () => () => {} },
      notifier: { onOpen: () => () => {}, show: async () => {} },
      location: createTestLocation(POSITION),
      camera,
      files,
      MapView: PlainMap,
    }),
    auth: createFixedAuth(role),
    realtime: createLocalRealtime({ senderId: accounts[role].user.id }),
    push: createLocalPush(),
    ...overrides,
  };
}

/** Renders the app with the account of `role` already signed in, as after a cold start. */
export async function openApp(role, overrides) {
  ports = createTestPorts(role, overrides);
  await ports.session.begin(accounts[role]);
  render(<App ports={ports} />);
  return ports;
}

/** Renders the app signed out, and signs the fixed user of `role` in through its screens. */
export async function openAppAndSignIn(role) {
  ports = createTestPorts(role);
  await ports.session.restore();
  render(<App ports={ports} />);

  await tapOn("Sign in");
  await enter("Phone number", TEST_LOGINS[role].phone);
  await tapOn("Send code");
  await enter("Code", "000000");
}
