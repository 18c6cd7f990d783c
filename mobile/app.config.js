import { assertReleaseSettings, readBuildSettings } from "./config/build-settings.js";
import {
  withoutBackgroundFetch,
  withoutDebugSignedRelease,
  withoutRemotePush,
} from "./config/plugins.js";

const { apiUrl, appId, buildNumber, iosGoogleMapsApiKey, androidGoogleMapsApiKey } =
  readBuildSettings(process.env);

const PAGE_COLOR = "#060A13";

// Libraries ask for these on behalf of features that Fourways does not use.
const UNUSED_PERMISSIONS = [
  "ACCESS_WIFI_STATE",
  "READ_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
];

const config = {
  name: "Fourways",
  slug: "fourways",
  scheme: "fourways",
  version: "1.1.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: PAGE_COLOR,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    // Drafts and cached jobs hold places and phone numbers.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      monochromeImage: "./assets/icon-foreground.png",
      backgroundImage: "./assets/icon-background.png",
    },
    // expo-task-manager delivers each position as a persisted job, which Android refuses without this.
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    // Mods run from last to first, so these three override the rest.
    withoutRemotePush,
    withoutBackgroundFetch,
    withoutDebugSignedRelease,
    // An app that is built with Xcode 27 exits at launch without the UIScene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    // With contrast enforced, the bar follows the phone's light mode and not the app's dark one.
    ["expo-navigation-bar", { style: "light", enforceContrast: false }],
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 96, backgroundColor: PAGE_COLOR },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#5B8CFF" }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Fourways uses your location to show providers where your truck is, to set your shop's base, or to show a waiting driver that you are on the way.",
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./assets/notification-icon.png",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // expo-location links CoreMotion, and App Store Connect rejects the build without this.
        motionUsagePermission: "Fourways does not read your motion or fitness activity.",
      },
    ],
    [
      "expo-audio",
      {
        enableBackgroundPlayback: false,
        recordAudioAndroid: false,
        // expo-audio links the recording API, and App Store Connect rejects the build without this.
        microphonePermission: "Fourways does not use your microphone.",
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission:
          "Fourways uses the camera for photos of the problem and the finished work.",
        photosPermission: "Fourways adds the photos you pick to a request or a chat.",
        microphonePermission: false,
      },
    ],
    ["react-native-maps", { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
  ],
  extra: {
    apiUrl,
    hasMapsKey: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) },
  },
};

export default function createConfig({ projectRoot }) {
  // Expo sets NODE_ENV when Xcode or Gradle bundles a release, so an error here fails that build.
  if (process.env.NODE_ENV === "production") assertReleaseSettings(process.env, projectRoot);
  return config;
}
