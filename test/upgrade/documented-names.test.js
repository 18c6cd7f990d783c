import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { commands } from "@fourways/backend/features/index";
import { readConfig } from "@fourways/backend/platform/settings";
import { describeApi } from "@fourways/dev/describe-api";
import { inRepo } from "@fourways/dev/expo";

import { manifest, readFixture } from "./fixture.js";
import { listApiNames } from "./openapi-names.js";

const readRepoFile = (path) => readFileSync(inRepo(path), "utf8");
const subtract = (names, others) => names.filter((name) => !others.includes(name));

const releasedApi = listApiNames(JSON.parse(readFixture("openapi.json")));
const currentApi = listApiNames(JSON.parse(describeApi()));

test("every route, field and enum value of 1.0 remains", () => {
  assert.ok(releasedApi.names.includes("get /requests/{id} 200.quotes[].status=pending"));
  assert.deepEqual(subtract(releasedApi.names, currentApi.names), []);
});

test("no input of 1.0 has a new required field", () => {
  const added = subtract(currentApi.requiredInputs, releasedApi.requiredInputs);
  const isParentReleased = (name) => releasedApi.names.includes(name.replace(/\.[^.]+$/, ""));
  assert.deepEqual(added.filter(isParentReleased), []);
});

test("the migrations of 1.0 are unchanged", () => {
  for (const [file, expected] of Object.entries(manifest.migrationHashes)) {
    assert.equal(hash("sha256", readRepoFile(`backend/migrations/${file}`)), expected, file);
  }
});

const VALID_ENV = {
  DATABASE_URL: "postgres://127.0.0.1/fourways",
  APP_SECRET: "a".repeat(32),
  PHOTO_DIR: "photos",
  PROCESSOR_MODULE: "processor.mjs",
  SMS_MODULE: "sms.mjs",
  SMTP_URL: "smtp://127.0.0.1",
  MAIL_FROM: "codes@example.com",
};

const OTHER_VALUES = {
  DATABASE_URL: "postgres://127.0.0.1/other",
  APP_SECRET: "b".repeat(32),
  PHOTO_DIR: "other",
  SMS_MODULE: "",
  SMTP_URL: "smtps://127.0.0.1",
  MAIL_FROM: "other@example.com",
  SUPPORT_CONTACT: "help@example.com",
  HOST: "127.0.0.2",
  PORT: "4001",
  TRUST_PROXY: "2",
  LOG_LEVEL: "warn",
  RATE_LIMIT_FACTOR: "2",
};

for (const [name, value] of Object.entries(OTHER_VALUES)) {
  test(`the server still reads ${name}`, () => {
    assert.notDeepEqual(readConfig({ ...VALID_ENV, [name]: value }), readConfig(VALID_ENV));
  });
}

test("the server still reads PROCESSOR_MODULE", () => {
  assert.throws(() => readConfig({ ...VALID_ENV, PROCESSOR_MODULE: "" }), /PROCESSOR_MODULE/);
});

test("a phone build still reads every setting of 1.0", () => {
  const expected = [
    ...["API_URL", "APP_ID", "BUILD_NUMBER"],
    ...["GOOGLE_MAPS_IOS_KEY", "GOOGLE_MAPS_ANDROID_KEY"],
  ];
  const actual = readRepoFile("mobile/config/build-settings.js").match(/(?<=env\.)\w+/g);
  assert.deepEqual(subtract(expected, actual), []);
});

test("every operator command and option of 1.0 remains", () => {
  const expected = [
    ...["payments audit", "payments audit --days", "payouts run"],
    ...["payments refund --reason", "payments refund --amount", "payments refund --id"],
    ...["requests cancel", "requests cancel --note", "requests complete"],
    ...["service-types list", "service-types show", "service-types put", "service-types retire"],
    ...["places import", "places import --replace"],
  ];
  const getFirstWord = (text) => text.split(" ")[0];
  const actual = commands.flatMap(({ group, usage, options = [] }) => {
    const name = `${group} ${getFirstWord(usage)}`;
    return [name, ...options.map(([flags]) => `${name} ${getFirstWord(flags)}`)];
  });
  assert.deepEqual(subtract(expected, actual), []);
});

test("every npm script of 1.0 remains", () => {
  const expected = [
    ...["dev", "dev:admin", "start", "migrate", "admin", "openapi", "screens", "bench", "lint"],
    ...["test", "test:server", "test:app", "test:browser", "test:bundles", "test:faults"],
  ];
  const actual = Object.keys(JSON.parse(readRepoFile("package.json")).scripts);
  assert.deepEqual(subtract(expected, actual), []);
});
