import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { text } from "node:stream/consumers";
import { test } from "node:test";

import { inRepo, spawnExpo } from "@fourways/dev/expo";

function expoConfig(env) {
  const expo = spawnExpo("mobile", ["config", "--type", "introspect", "--json"], {
    stdio: "pipe",
    env: { EXPO_NO_DOTENV: "1", ...env },
  });
  return Promise.all([text(expo.stdout), text(expo.stderr)]);
}

test("the app takes its server and Maps keys from settings, and asks only for what it uses", async () => {
  const [output] = await expoConfig({
    API_URL: "https://api.example.com/",
    GOOGLE_MAPS_IOS_KEY: "ios-key",
    GOOGLE_MAPS_ANDROID_KEY: "android-key",
  });
  const { extra, _internal } = JSON.parse(output);
  const { ios, android } = _internal.modResults;
  const { manifest } = android.manifest;

  assert.equal(extra.apiUrl, "https://api.example.com");
  assert.equal(ios.infoPlist.GMSApiKey, "ios-key");
  assert.match(JSON.stringify(manifest.application), /geo\.API_KEY","android:value":"android-key"/);

  assert.ok(ios.infoPlist.UIBackgroundModes.includes("location"));
  assert.deepEqual(ios.entitlements, {});
  assert.deepEqual(
    Object.keys(ios.infoPlist)
      .flatMap((key) => key.match(/^NS(.+)UsageDescription$/)?.[1] ?? [])
      .sort(),
    ["Camera", "LocationWhenInUse", "Microphone", "Motion", "PhotoLibrary"],
  );
  assert.deepEqual(
    manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].split(".").at(-1))
      .sort(),
    [
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ],
  );
  for (const picture of output.match(/\.\/assets\/[\w-]+\.png/g)) {
    assert.ok(existsSync(inRepo(`mobile/${picture}`)), picture);
  }
});

test("the app cannot be built without the server's address", async () => {
  const [, errors] = await expoConfig({ API_URL: "" });
  assert.match(errors, /Set API_URL/);
});
