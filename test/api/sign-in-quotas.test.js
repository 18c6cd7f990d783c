import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR, SECOND } from "@fourways/domain/time";

import { worldForFile } from "#test/support/api-world";
import { newPhone } from "#test/support/people";

const world = await worldForFile({ config: { trustProxy: true } });

// Documentation addresses, used only as X-Forwarded-For values.
const OWNER_IP = "192.0.2.1";
const STRANGER_IP = "198.51.100.1";

/** Resolves to the response's status. */
async function postSignIn(ip, body) {
  const response = await fetch(`${world.apiUrl}/auth/sign-in`, {
    method: "POST",
    headers: { "content-type": "application/json", "x-forwarded-for": ip },
    body: JSON.stringify(body),
  });
  await response.text();
  return response.status;
}

/** Once an hour, requests a code and submits five wrong ones. Counts the 422 responses. */
async function exhaustQuotas(phone, hourCount, getIp) {
  let guessCount = 0;
  for (let hour = 0; hour < hourCount; hour++) {
    const ip = getIp(hour);
    await postSignIn(ip, { phone });
    const code = world.outbox.lastCodeFor(phone) === "000000" ? "000001" : "000000";
    for (let attempt = 0; attempt < 5; attempt++) {
      if ((await postSignIn(ip, { phone, code })) === 422) guessCount++;
    }
    world.clock.advance(HOUR + SECOND);
  }
  return guessCount;
}

for (const [network, getIp] of [
  ["one IPv4 address", () => STRANGER_IP],
  ["one IPv6 prefix", (index) => `2001:db8:0:${index}::1`],
]) {
  test(`a stranger on ${network} cannot lock the owner out`, async () => {
    const phone = newPhone();
    await exhaustQuotas(phone, 22, getIp);

    assert.equal(await postSignIn(OWNER_IP, { phone }), 202);
    assert.equal(await postSignIn(OWNER_IP, { phone, code: world.outbox.lastCodeFor(phone) }), 200);
  });
}

test("all networks together get 60 guesses a day at one address", async () => {
  const guessCount = await exhaustQuotas(newPhone(), 13, (index) => `203.0.113.${index}`);

  assert.equal(guessCount, 60);
});

test("all networks together can send 15 codes in a burst to one address", async () => {
  const phone = newPhone();
  const statuses = [];
  for (let index = 0; index < 16; index++) {
    statuses.push(await postSignIn(`::ffff:203.0.113.${index}`, { phone }));
  }

  assert.deepEqual(statuses, [...Array(15).fill(202), 429]);
});
