import assert from "node:assert/strict";
import { test } from "node:test";

import { worldForFile } from "#test/support/api-world";
import { openSocket } from "#test/support/socket";

const REQUEST_LIMIT = 120;
const world = await worldForFile({ config: { trustProxy: true, rateLimitFactor: 0.01 } });

// Each `ip` is a documentation address, used only as an X-Forwarded-For value.
const createOptions = (ip) => ({ headers: { "x-forwarded-for": ip } });

const getStatus = async (ip) => (await fetch(`${world.apiUrl}/health`, createOptions(ip))).status;

async function exhaustLimit(ip) {
  for (let count = 0; count < REQUEST_LIMIT; count++) assert.equal(await getStatus(ip), 204);
}

test("the addresses of one IPv6 /56 share a limit", async () => {
  await exhaustLimit("2001:db8:0:100::1");

  assert.equal(await getStatus("2001:db8:0:1ff::2"), 429);
  assert.equal(await getStatus("2001:db8:0:200::1"), 204);
});

test("socket upgrades are limited per network", async () => {
  const connect = (ip) => openSocket(world, { token: "expired" }, createOptions(ip));
  for (let count = 0; count < REQUEST_LIMIT; count++) {
    await assert.rejects(connect("192.0.2.1"), /401/);
  }

  await assert.rejects(connect("192.0.2.1"), /429/);
  await assert.rejects(connect("192.0.2.2"), /401/);
});
