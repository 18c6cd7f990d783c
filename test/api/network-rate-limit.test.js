import assert from "node:assert/strict";
import { test } from "node:test";

import { worldForFile } from "#test/support/api-world";
import { openSocket } from "#test/support/socket";

const REQUEST_LIMIT = 120;
const world = await worldForFile({ config: { trustProxy: true, rateLimitFactor: 0.01 } });

// Each `ip` is a documentation address, used only as an X-Forwarded-For value.
const createOptions = (ip) => ({ headers: { "x-forwarded-for": ip } });

async function getStatus(ip, path, token) {
  const headers = { "x-forwarded-for": ip, authorization: `Bearer ${token}` };
  const response = await fetch(world.apiUrl + path, { headers });
  await response.arrayBuffer();
  return response.status;
}

async function exhaustLimit(...call) {
  for (let count = 0; count < REQUEST_LIMIT; count++) await getStatus(...call);
  assert.equal(await getStatus(...call), 429);
}

test("the addresses of one IPv6 /56 share a limit", async () => {
  await exhaustLimit("2001:db8:0:100::1", "/config");

  assert.equal(await getStatus("2001:db8:0:1ff::2", "/config"), 429);
  assert.equal(await getStatus("2001:db8:0:200::1", "/config"), 200);
});

for (const [excess, ip, getCall] of [
  ["an account's calls", "192.0.2.10", async () => ["/me", (await world.newcomer()).token]],
  ["bad tokens", "192.0.2.11", () => ["/me", "expired"]],
  ["calls to a public route", "192.0.2.12", () => ["/config"]],
]) {
  test(`an excess of ${excess} costs a neighbor on that network nothing`, async () => {
    const neighbor = await world.newcomer();

    await exhaustLimit(ip, ...(await getCall()));

    assert.equal(await getStatus(ip, "/me", neighbor.token), 200);
    assert.equal(await getStatus(ip, "/service-types"), 200);
    assert.equal(await getStatus(ip, "/health"), 204);
  });
}

test("socket upgrades with a bad token are limited per network", async () => {
  const connect = (ip) => openSocket(world, { token: "expired" }, createOptions(ip));
  for (let count = 0; count < REQUEST_LIMIT; count++) {
    await assert.rejects(connect("192.0.2.1"), /401/);
  }

  await assert.rejects(connect("192.0.2.1"), /429/);
  await assert.rejects(connect("192.0.2.2"), /401/);
});
