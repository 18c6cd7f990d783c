const { withAppBuildGradle, withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

const RELEASE_DEBUG_SIGNING = /(\brelease \{[^}]*?)\n *signingConfig signingConfigs\.debug/;

/** Our notifications are local, so the app needs no right to Apple's push service. */
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });

/** expo-task-manager always adds the `fetch` mode, and App Review rejects an unused mode. */
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (infoPlist) => {
    const modes = infoPlist.modResults.UIBackgroundModes;
    infoPlist.modResults.UIBackgroundModes = modes.filter((mode) => mode !== "fetch");
    return infoPlist;
  });

/** Expo's template signs a release with its public debug key. This leaves it for the upload key. */
const withoutDebugSignedRelease = (config) =>
  withAppBuildGradle(config, (gradle) => {
    gradle.modResults.contents = gradle.modResults.contents.replace(RELEASE_DEBUG_SIGNING, "$1");
    return gradle;
  });

module.exports = { withoutBackgroundFetch, withoutDebugSignedRelease, withoutRemotePush };
