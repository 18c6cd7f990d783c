import assert from "node:assert/strict";
import { test } from "node:test";

import { readConfig } from "../settings.js";

const GOOD = {
  DATABASE_URL: "postgres://fourways@127.0.0.1/fourways",
  APP_SECRET: "s".repeat(32),
  PHOTO_DIR: "photos",
  PROCESSOR_MODULE: "processor.js",
  SMS_MODULE: "sms.js",
};

test("by default the server stays on loopback and trusts only a local proxy; a blank means unset", () => {
  const config = readConfig({ ...GOOD, HOST: "", PORT: " ", TRUST_PROXY: "", SMTP_URL: "" });
  const { host, port, trustProxy, rateLimitFactor, smtp } = config;
  assert.deepEqual(
    [host, port, trustProxy, rateLimitFactor, smtp],
    ["127.0.0.1", 4000, ["loopback"], 1, undefined],
  );
});

test("a missing or bad setting is named in one line that does not repeat its value", () => {
  for (const [name, value, named = name] of [
    ...Object.keys(GOOD).map((name) => [name, undefined]),
    ["DATABASE_URL", "mysql://root:hunter2@127.0.0.1"],
    ["APP_SECRET", "hunter2"],
    ["SMTP_URL", "http://user:hunter2@127.0.0.1"],
    ["SMTP_URL", "smtp://user:hunter2@127.0.0.1", "MAIL_FROM"],
    ["MAIL_FROM", "Fourways"],
    ["SUPPORT_CONTACT", "the front desk"],
    ["TERMS_URL", "example.com/terms"],
    ["PRIVACY_URL", "javascript:alert(1)"],
    ["PORT", "http"],
    ["PORT", "65536"],
    ["TRUST_PROXY", "nginx"],
    ["LOG_LEVEL", "loud"],
    ["RATE_LIMIT_FACTOR", "0"],
  ]) {
    assert.throws(() => readConfig({ ...GOOD, [name]: value }), {
      message: new RegExp(`^${named} (?!.*hunter2).*$`),
    });
  }
});

test("settings are read in their usual spellings", () => {
  const read = (given) => readConfig({ ...GOOD, ...given });
  assert.equal(read({ TRUST_PROXY: "1" }).trustProxy, 1);
  assert.equal(read({ TRUST_PROXY: "false" }).trustProxy, false);
  assert.deepEqual(read({ TRUST_PROXY: "loopback, 10.0.0.0/8" }).trustProxy, [
    "loopback",
    "10.0.0.0/8",
  ]);
  assert.equal(read({ LOG_LEVEL: "WARN" }).logLevel, "warn");
  assert.equal(read({ SUPPORT_CONTACT: "(800) 555-0199" }).supportContact, "+18005550199");
  assert.equal(read({ SUPPORT_CONTACT: "Help@Example.com" }).supportContact, "help@example.com");
});
