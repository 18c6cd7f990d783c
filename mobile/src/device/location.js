import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

/**
 * The location port:
 *
 *   permissionStatus(), requestPermission()   resolve to "granted", "denied" or "undetermined"
 *   currentPosition({ mayPrompt })   a fresh `{ lat, lng, accuracy }`, the last in meters or null.
 *     It rejects when location is switched off, and under a steel roof may never settle.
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
};
