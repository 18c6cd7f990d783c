import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { describeApi } from "@fourways/dev/describe-api";
import { inRepo } from "@fourways/dev/expo";

import { ENDPOINTS } from "#test/access/endpoints";

const readDoc = (name) => readFileSync(inRepo(`docs/${name}`), "utf8");

test("docs/openapi.json is current", () => {
  assert.ok(readDoc("openapi.json") === describeApi(), "Run `npm run openapi`.");
});

test("docs/api.md names every route, and no other", () => {
  const named = readDoc("api.md").match(/(?<=`)(GET|POST|PUT|PATCH|DELETE) [^`]+/g);
  const served = [...ENDPOINTS.keys()].filter((name) => !name.startsWith("SOCKET"));
  assert.deepEqual(named.sort(), served.sort());
});
