import assert from "node:assert/strict";
import { once } from "node:events";
import { readdir, readFile, stat } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";

import { inRepo, spawnExpo } from "@fourways/dev/expo";

const MAX_BUNDLE_BYTES = 6_500_000;
const NOT_FOR_RELEASE =
  /^\/?(dev|test|bench)\/|__tests__|node_modules\/(leaflet|react-native-web)\//;

const output = inRepo(".cache/bundles");
const expo = spawnExpo(
  "mobile",
  ["export", "-p", "ios", "-p", "android", "--source-maps", "--output-dir", output],
  {
    env: {
      API_URL: "https://api.example.com",
      GOOGLE_MAPS_IOS_KEY: "none",
      GOOGLE_MAPS_ANDROID_KEY: "none",
    },
  },
);
assert.deepEqual(await once(expo, "exit"), [0, null]);

for (const platform of ["ios", "android"]) {
  test(`the ${platform} bundle is small, and holds the app and nothing from dev/ or test/`, async (t) => {
    const folder = path.join(output, "_expo/static/js", platform);
    const bundle = path.join(
      folder,
      (await readdir(folder)).find((file) => file.endsWith(".hbc")),
    );
    const { sources } = JSON.parse(await readFile(`${bundle}.map`));
    const { size } = await stat(bundle);
    t.diagnostic(`${(size / 1e6).toFixed(2)} MB`);

    assert.ok(sources.includes("/mobile/src/screens/home/home-screen.js"));
    assert.deepEqual(
      sources.filter((source) => NOT_FOR_RELEASE.test(source)),
      [],
    );
    assert.ok(size < MAX_BUNDLE_BYTES);
  });
}
