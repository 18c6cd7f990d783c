import assert from "node:assert/strict";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";

import { assertReleaseSettings, readBuildSettings } from "../../mobile/config/build-settings.js";

const RELEASE_ENV = {
  API_URL: "https://api.example.com",
  GOOGLE_MAPS_IOS_KEY: "none",
  GOOGLE_MAPS_ANDROID_KEY: "android-key",
};
const ANDROID_MANIFEST = "android/app/src/main/AndroidManifest.xml";

/** Checks RELEASE_ENV with the overrides in `env`, for a project that holds `files`. */
function checkRelease({ env, files = {} }) {
  const projectRoot = mkdtempSync(path.join(tmpdir(), "fourways-"));
  try {
    for (const [name, contents] of Object.entries(files)) {
      mkdirSync(path.join(projectRoot, path.dirname(name)), { recursive: true });
      writeFileSync(path.join(projectRoot, name), contents);
    }
    assertReleaseSettings({ ...RELEASE_ENV, ...env }, projectRoot);
  } finally {
    rmSync(projectRoot, { recursive: true });
  }
}

test("every build refuses a missing or malformed API_URL", () => {
  for (const API_URL of [undefined, "", "api.example.com", "https://api.example.com:port"]) {
    assert.throws(() => readBuildSettings({ API_URL }), /Set API_URL/);
  }
});

test("a release accepts a public address, and the key that its native project has", () => {
  const files = { ".env": "", [ANDROID_MANIFEST]: '<meta-data android:value="android-key"/>' };
  assert.doesNotThrow(() => checkRelease({ files }));
});

for (const API_URL of [
  "http://api.example.com",
  "https://192.168.1.20:4000",
  "https://[fd00::1]",
  "https://localhost:4000",
  "https://Danas-MacBook.LOCAL",
]) {
  test(`a release refuses ${API_URL}`, () => {
    assert.throws(() => checkRelease({ env: { API_URL } }), /API_URL must be https/);
  });
}

for (const name of ["GOOGLE_MAPS_IOS_KEY", "GOOGLE_MAPS_ANDROID_KEY"]) {
  test(`a release refuses a missing ${name}`, () => {
    assert.throws(
      () => checkRelease({ env: { [name]: undefined } }),
      new RegExp(`${name} must be`),
    );
  });
}

test("a release refuses a maps key that was set after prebuild", () => {
  const files = { [ANDROID_MANIFEST]: "<manifest/>" };
  assert.throws(() => checkRelease({ files }), /GOOGLE_MAPS_ANDROID_KEY is not in/);
});

test("a release refuses .env.production, which the native build does not read", () => {
  assert.throws(() => checkRelease({ files: { ".env.production": "" } }), /\.env\.production is/);
});
