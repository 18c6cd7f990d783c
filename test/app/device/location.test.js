import { location } from "@fourways/mobile/device/location";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const [TASK_NAME, runTask] = defineTask.mock.lastCall;
const POSITION = { lat: 41.6165, lng: -90.783, accuracy: 4.7 };

/** A fix as LocationUtils.swift exports it. */
const createFix = (timestamp, accuracy = 4.7) => ({
  coords: {
    latitude: 41.6165,
    longitude: -90.783,
    accuracy,
    altitude: 220,
    heading: -1,
    speed: -1,
  },
  timestamp,
});
const deliverFixes = (...locations) => runTask({ data: { locations }, error: null });

let listener;
// The adapter remembers its last fix, so each test starts an hour after the one before.
let now = Date.UTC(2027, 0, 9);
beforeEach(() => {
  jest.clearAllMocks();
  now += 3_600_000;
  listener = jest.fn();
  location.onTrackedPosition(listener);
});

test.each(["granted", "denied", "undetermined"])("permissionStatus reports %s", async (status) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status,
    granted: status === "granted",
    canAskAgain: status !== "denied",
    expires: "never",
  });
  expect(await location.permissionStatus()).toBe(status);
});

describe("currentPosition", () => {
  test("resolves to the fix's coordinates and accuracy", async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(createFix(now));
    expect(await location.currentPosition({ mayPrompt: true })).toEqual(POSITION);
  });

  test("rejects a fix that iOS marks invalid", async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(createFix(now, -1));
    await expect(location.currentPosition({ mayPrompt: true })).rejects.toThrow("accuracy");
  });
});

describe("tracking", () => {
  test("uses a foreground service, without which Android needs the background permission", async () => {
    await location.startTracking();

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      TASK_NAME,
      expect.objectContaining({ foregroundService: expect.any(Object) }),
    );
  });

  test.each([
    ["stops a task that is running", true, [[TASK_NAME]]],
    ["does not stop a task that is not running, which would reject", false, []],
  ])("%s", async (_name, isRunning, expectedCalls) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isRunning);
    await location.stopTracking();
    expect(Location.stopLocationUpdatesAsync.mock.calls).toEqual(expectedCalls);
  });

  test("reports only the newest fix of a batch", async () => {
    await deliverFixes(createFix(now - 20_000), createFix(now));
    expect(listener.mock.calls).toEqual([[{ ...POSITION, timestamp: now }]]);
  });

  test("throttles the fixes that iOS delivers every second", async () => {
    for (let second = 0; second < 20; second++) await deliverFixes(createFix(now + second * 1000));
    expect(listener).toHaveBeenCalledTimes(3);
  });

  test("skips a fix that iOS marks invalid", async () => {
    await deliverFixes(createFix(now, -1));
    expect(listener).not.toHaveBeenCalled();
  });

  test("ignores a run that has an error and no data", async () => {
    await runTask({ data: null, error: { code: 1, message: "kCLErrorDomain" } });
    expect(listener).not.toHaveBeenCalled();
  });
});

test("openSettings resolves only once the app is active again", async () => {
  const subscribed = new Promise((resolve) =>
    AppState.addEventListener.mockImplementationOnce((_event, onChange) => {
      resolve(onChange);
      return { remove() {} };
    }),
  );
  const onReturn = jest.fn();
  const opening = location.openSettings().then(onReturn);
  const emitAppState = await subscribed;

  emitAppState("background");
  await new Promise(setImmediate);
  expect(onReturn).not.toHaveBeenCalled();

  emitAppState("active");
  await opening;
  expect(onReturn).toHaveBeenCalled();
});
