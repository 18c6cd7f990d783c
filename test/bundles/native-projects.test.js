import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import { describe, test } from "node:test";

import plist from "@expo/plist";
import { inRepo } from "@fourways/dev/expo";

import { generateNativeProject, runExpo } from "./native-project.js";

const RELEASE_ENV = {
  API_URL: "https://api.example.com",
  APP_ID: "com.example.roadside",
  BUILD_NUMBER: "42",
  GOOGLE_MAPS_IOS_KEY: "ios-key",
  GOOGLE_MAPS_ANDROID_KEY: "android-key",
};
const APP_DELEGATE = "ios/Fourways/AppDelegate.swift";
const ANDROID_MANIFEST = "android/app/src/main/AndroidManifest.xml";

const { version, dependencies } = JSON.parse(readFileSync(inRepo("mobile/package.json")));
const project = await generateNativeProject("all", RELEASE_ENV);
const keylessProject = await generateNativeProject("ios", {
  ...RELEASE_ENV,
  GOOGLE_MAPS_IOS_KEY: "none",
});

const readPlist = async ({ readFile }, name = "Info.plist") =>
  plist.default.parse(await readFile(`ios/Fourways/${name}`));

describe("the iOS project", () => {
  for (const [name, generated] of [
    ["with a maps key", project],
    ["without a maps key", keylessProject],
  ]) {
    test(`starts from a scene delegate, ${name}`, async () => {
      const { UISceneConfigurations } = (await readPlist(generated)).UIApplicationSceneManifest;
      const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
      const appDelegate = await generated.readFile(APP_DELEGATE);

      assert.equal(scene.UISceneDelegateClassName, "EXExpoAppSceneDelegate");
      assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
      assert.doesNotMatch(appDelegate, /startReactNative/);
    });
  }

  test("links Google Maps, and gives it the key", async () => {
    assert.match(await project.readFile("ios/Podfile"), /react-native-maps\/Google/);
    assert.match(await project.readFile(APP_DELEGATE), /provideAPIKey\("ios-key"\)/);
  });

  test("omits Google Maps without a key", async () => {
    assert.doesNotMatch(await keylessProject.readFile("ios/Podfile"), /react-native-maps\/Google/);
    assert.doesNotMatch(await keylessProject.readFile(APP_DELEGATE), /provideAPIKey/);
  });

  test("has only our own purpose strings", async () => {
    const infoPlist = await readPlist(project);
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

    assert.deepEqual(keys.sort(), [
      "NSCameraUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMicrophoneUsageDescription",
      "NSMotionUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
    for (const key of keys) assert.match(infoPlist[key], /^Fourways /);
  });

  test("has location as its only background mode", async () => {
    assert.deepEqual((await readPlist(project)).UIBackgroundModes, ["location"]);
  });

  test("has no entitlements", async () => {
    assert.deepEqual(Object.keys(await readPlist(project, "Fourways.entitlements")), []);
  });

  test("refuses plain HTTP to the internet", async () => {
    assert.equal((await readPlist(project)).NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  });

  test("has the package's version, and the build number", async () => {
    const { CFBundleShortVersionString, CFBundleVersion } = await readPlist(project);
    assert.deepEqual([CFBundleShortVersionString, CFBundleVersion], [version, "42"]);
  });
});

/** The permissions that remain once Gradle merges `appManifest` with those of our dependencies. */
function mergePermissions(appManifest) {
  const libraryManifests = Object.keys(dependencies)
    .map((name) => inRepo(`node_modules/${name}/android/src/main/AndroidManifest.xml`))
    .filter(existsSync)
    .map((file) => readFileSync(file, "utf8").replace(/<!--.*?-->/gs, ""));
  const elements = [appManifest, ...libraryManifests].join("").match(/<uses-permission[^>]+>/g);
  const getName = (element) => element.match(/android:name="(?:android\.permission\.)?(.+?)"/)[1];
  const removed = elements
    .filter((element) => element.includes('tools:node="remove"'))
    .map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removed.includes(name)).sort();
}

describe("the Android project", () => {
  test("asks only for the permissions that the app uses", async () => {
    assert.deepEqual(mergePermissions(await project.readFile(ANDROID_MANIFEST)), [
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("has no audio foreground service", async () => {
    assert.doesNotMatch(await project.readFile(ANDROID_MANIFEST), /mediaPlayback|microphone/);
  });

  test("has the maps key", async () => {
    const manifest = await project.readFile(ANDROID_MANIFEST);
    assert.match(manifest, /geo\.API_KEY" android:value="android-key"/);
  });

  test("allows neither backups nor plain HTTP", async () => {
    const manifest = await project.readFile(ANDROID_MANIFEST);
    assert.match(manifest, /android:allowBackup="false"/);
    assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  });

  test("has a dark navigation bar, whatever the phone's mode", async () => {
    const styles = await project.readFile("android/app/src/main/res/values/styles.xml");
    assert.match(styles, /"android:enforceNavigationBarContrast"[^>]*>false</);
    assert.match(styles, /"android:windowLightNavigationBar"[^>]*>false</);
  });

  test("signs only debug builds with the debug key", async () => {
    const gradle = await project.readFile("android/app/build.gradle");
    const matches = [...gradle.matchAll(/(\w+) \{[^{}]*signingConfigs\.debug/g)];
    assert.deepEqual(
      matches.map(([, buildType]) => buildType),
      ["debug"],
    );
  });

  test("has the app id, the package's version, and the build number", async () => {
    const gradle = await project.readFile("android/app/build.gradle");
    assert.match(gradle, /applicationId 'com\.example\.roadside'/);
    assert.ok(gradle.includes(`versionName "${version}"`));
    assert.match(gradle, /versionCode 42\n/);
  });
});

test("the bundling step of a release fails on development settings", async () => {
  // Xcode and Gradle run this command, and need not have the environment that prebuild had.
  const args = [
    "export:embed",
    "--platform",
    "ios",
    "--dev",
    "false",
    "--bundle-output",
    "main.js",
  ];
  const env = { API_URL: "http://192.168.1.20:4000", GOOGLE_MAPS_IOS_KEY: "" };

  await assert.rejects(runExpo(project.directory, args, env), {
    message: /API_URL must be https.*GOOGLE_MAPS_IOS_KEY must be a key/s,
  });
});
