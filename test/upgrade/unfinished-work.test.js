import assert from "node:assert/strict";
import { after, test } from "node:test";

import { TEST_CARDS } from "@fourways/dev/test-cards";
import { DAY, MINUTE } from "@fourways/domain/time";

import { assertCleanAudit, chargesOf, sweepAfter } from "#test/support/books";
import { accept, addCard, advanceTo, collect } from "#test/support/jobs";
import { postRequest } from "#test/support/requests";

import { manifest, startUpgradedWorld } from "./fixture.js";

const world = await startUpgradedWorld();
after(world.close);
await sweepAfter(world, 16 * MINUTE);
const { trucker, debtor, provider } = world.accounts;

async function getJob(name) {
  const request = await trucker.get(`/requests/${manifest.requestIds[name]}`);
  return { trucker, provider, request, quote: request.quotes[0] };
}

const CHARGES_AFTER_SWEEP = {
  authorizing: [],
  awaitingBank: ["voided 25000"],
  abandoned: ["voided 25000"],
  voiding: ["voided 25000"],
  capturing: ["captured 25000"],
};

for (const [name, expected] of Object.entries(CHARGES_AFTER_SWEEP)) {
  test(`the sweep settles a payment that 1.0 left ${name}`, async () => {
    assert.deepEqual(await chargesOf(world, { id: manifest.requestIds[name] }), expected);
  });
}

test("the sweep settles a refund that 1.0 left pending", async () => {
  const { request } = await getJob("refundPending");
  assert.equal(request.refunds[0].status, "refunded");
});

const CHARGES_AFTER_COMPLETION = {
  assigned: ["captured 25000"],
  enRoute: ["captured 25000"],
  onSite: ["captured 25000", "captured 4500"],
};

for (const [name, expected] of Object.entries(CHARGES_AFTER_COMPLETION)) {
  test(`a job that 1.0 left ${name} runs to paid`, async () => {
    const request = await advanceTo(await getJob(name), "paid");
    assert.equal(request.status, "paid");
    assert.deepEqual(await chargesOf(world, request), expected);
  });
}

test("a quote sent on 1.0 is booked with a card saved on 1.0", async () => {
  assert.equal((await accept(await getJob("open"))).held_cents, 25_000);
});

test("a debt from 1.0 can be paid", async () => {
  await addCard(debtor, TEST_CARDS.visa);
  const payment = await collect(debtor, { id: manifest.requestIds.uncollected });
  assert.equal(payment.status, "captured");
});

test("a photo staged on 1.0 is attached to its request", async () => {
  const request = await postRequest(trucker, { id: manifest.stagedRequestId });
  assert.equal(request.photos.length, 1);
});

test("after that work, the balance is paid out and the audit is clean", async () => {
  await advanceTo(await getJob("open"), "paid");
  await sweepAfter(world, 9 * DAY);
  await sweepAfter(world, 2 * MINUTE);

  assert.equal((await provider.get("/payouts")).balance_cents, 0);
  await assertCleanAudit(world);
});
