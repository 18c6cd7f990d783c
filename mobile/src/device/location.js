import { SECOND } from "@fourways/domain/time";
import { openSettings } from "expo-linking";
import {
  Accuracy,
  ActivityType,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasStartedLocationUpdatesAsync,
  requestForegroundPermissionsAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
} from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";

import { colors } from "#src/design/tokens";

const TRACKING_TASK = "share-position";
const TRACKING_INTERVAL = 10 * SECOND;
// Shorter than the interval, so that a fix that Android delivers a little early is not dropped.
const MIN_FIX_INTERVAL = 9 * SECOND;

const TRACKING_OPTIONS = {
  accuracy: Accuracy.High,
  timeInterval: TRACKING_INTERVAL,
  // A truck that stands in traffic must not look like a phone that died.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  activityType: ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
  // With a foreground service, Android needs only the while-in-use permission.
  foregroundService: {
    notificationTitle: "Sharing your position",
    notificationBody: "The driver sees it until you're on site.",
    notificationColor: colors.blue,
    killServiceOnDestroy: true,
  },
};

let trackedPositionListener;
let lastFixTime = 0;

// iOS marks invalid coordinates with a negative accuracy.
const isValidFix = ({ coords }) => (coords.accuracy ?? 0) >= 0;

// The system can run a task with no screen mounted, so it is defined as the module loads.
defineTask(TRACKING_TASK, async ({ data }) => {
  const fix = data?.locations?.filter(isValidFix).at(-1);
  // iOS ignores `timeInterval`, and reports about once a second.
  if (!fix || Math.abs(fix.timestamp - lastFixTime) < MIN_FIX_INTERVAL) return;
  lastFixTime = fix.timestamp;
  await trackedPositionListener({ ...toPosition(fix), timestamp: fix.timestamp });
});

function toPosition({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy };
}

/**
 * The location port:
 *
 *   permissionStatus(), requestPermission()   resolve to "granted", "denied" or "undetermined"
 *   currentPosition({ mayPrompt })   a fresh `{ lat, lng, accuracy }`, the last in meters or null.
 *     It rejects when location is switched off, and under a steel roof may never settle.
 *   startTracking(), stopTracking()   both can be repeated. Tracking goes on in the background, but
 *     starts only in front, and `startTracking` rejects when location is refused or switched off.
 *   onTrackedPosition(listener)   sets the one async listener, which gets a position and `timestamp`
 *   openSettings()   shows where to allow location, and resolves when the person is back
 */
export const location = {
  permissionStatus: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,

  async currentPosition({ mayPrompt }) {
    const fix = await getCurrentPositionAsync({
      accuracy: Accuracy.High,
      mayShowUserSettingsDialog: mayPrompt,
    });
    if (!isValidFix(fix)) throw new Error("The fix has a negative accuracy.");
    return toPosition(fix);
  },

  startTracking: () => startLocationUpdatesAsync(TRACKING_TASK, TRACKING_OPTIONS),
  async stopTracking() {
    if (await hasStartedLocationUpdatesAsync(TRACKING_TASK)) {
      await stopLocationUpdatesAsync(TRACKING_TASK);
    }
  },
  onTrackedPosition(listener) {
    trackedPositionListener = listener;
  },

  async openSettings() {
    await openSettings();
    await new Promise((resolve) => {
      const watch = AppState.addEventListener("change", (state) => {
        if (state !== "active") return;
        watch.remove();
        resolve();
      });
    });
  },
};
