import { openSettings } from "expo-linking";
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { AppState } from "react-native";

/**
 * The location port:
 *
 *   permissionStatus(), requestPermission()   resolve to "granted", "denied" or "undetermined"
 *   currentPosition({ mayPrompt })   a fresh `{ lat, lng, accuracy }`, the last in meters or null.
 *     It rejects when location is switched off, and under a steel roof may never settle.
 *   openSettings()   shows where to allow location, and resolves when the person is back
 */
export const location = {
  permissionStatus: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,

  async currentPosition({ mayPrompt }) {
    const { coords } = await getCurrentPositionAsync({
      accuracy: Accuracy.High,
      mayShowUserSettingsDialog: mayPrompt,
    });
    return { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy };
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
