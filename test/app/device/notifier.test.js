import { notifier } from "@fourways/mobile/device/notifier";
import * as Notifications from "expo-notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const DATA = { type: "quote_received", topic: null, request_id: "request-1" };
const RESPONSE = {
  actionIdentifier: "expo.modules.notifications.actions.DEFAULT",
  notification: { date: 0, request: { identifier: "1", trigger: null, content: { data: DATA } } },
};

beforeEach(() => jest.clearAllMocks());

// The Android rows follow NotificationPermissionsModule.kt.
test.each([
  [
    "iOS before it asks",
    { status: "undetermined", granted: false, canAskAgain: true },
    "undetermined",
  ],
  [
    "Android 13 before it asks",
    { status: "denied", granted: false, canAskAgain: true },
    "undetermined",
  ],
  ["a final refusal", { status: "denied", granted: false, canAskAgain: false }, "denied"],
  ["a grant", { status: "granted", granted: true, canAskAgain: true }, "granted"],
  [
    "a grant on Android 13 with notifications disabled",
    { status: "denied", granted: true, canAskAgain: true },
    "denied",
  ],
])("permission() maps the response for %s", async (_name, response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifier.permission()).toBe(expected);
});

test("requestPermission first creates the channel, without which Android does not ask", async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    const granted = Notifications.setNotificationChannelAsync.mock.calls.length > 0;
    return { status: granted ? "granted" : "denied", granted, canAskAgain: true };
  });
  expect(await notifier.requestPermission()).toBe("granted");
});

test("show posts at once, on the channel that it created", async () => {
  await notifier.show({ title: "New quote", body: "$250.00", ...DATA });

  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: "New quote", body: "$250.00", data: DATA, sound: true },
    trigger: { channelId },
  });
});

describe("onOpen", () => {
  test("reports a tap while the app runs", () => {
    const handler = jest.fn();
    notifier.onOpen(handler);

    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse(RESPONSE);

    expect(handler.mock.calls).toEqual([[DATA]]);
  });

  test("reports the tap that launched the app, and clears it", () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
    const handler = jest.fn();

    notifier.onOpen(handler);

    expect(handler.mock.calls).toEqual([[DATA]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test("empties the tray when it is unsubscribed", () => {
    const unsubscribe = notifier.onOpen(jest.fn());
    unsubscribe();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});
