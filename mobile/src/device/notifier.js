import * as Notifications from "expo-notifications";
import { Linking } from "react-native";

const CHANNEL = "jobs";

function toPermissionStatus({ status, granted, canAskAgain }) {
  // On Android 13, `granted` ignores whether the app's notifications are disabled.
  if (granted) return status;
  // It also reports "denied" before it has ever asked, so what counts is whether it still can.
  return canAskAgain ? "undetermined" : "denied";
}

/**
 * The system's notifications, local ones only. `permission()` and `requestPermission()` resolve to
 * "granted", "denied" or "undetermined". `show(notification)` puts one in the tray, and
 * `onOpen(handler)` reports `{ type, topic, request_id }` on a tap, and returns an unsubscribe
 * function.
 */
export const notifier = {
  permission: () => Notifications.getPermissionsAsync().then(toPermissionStatus),

  async requestPermission() {
    await openChannel();
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  async show({ title, body, type, topic, request_id }) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { type, topic, request_id }, sound: true },
      trigger: { channelId: CHANNEL },
    });
  },

  onOpen(handler) {
    function open(response) {
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data);
    }
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) open(launchedBy);
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => {
      subscription.remove();
      // The account has signed out, and the next one must not find its news in the tray.
      Notifications.dismissAllNotificationsAsync();
    };
  },
};

// Android neither asks for permission nor shows anything without a channel. iOS ignores it.
function openChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL, {
    name: "Leads, quotes, jobs and messages",
    importance: Notifications.AndroidImportance.HIGH,
  });
}
