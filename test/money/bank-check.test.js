import assert from "node:assert/strict";
import { test } from "node:test";

import { TEST_CARDS } from "@fourways/dev/test-cards";
import { MINUTE } from "@fourways/domain/time";

import { chargesOf, newsFor, sweepAfter } from "#test/support/books";
import { accept, addCard, answerPage, cancel, quotedJob } from "#test/support/jobs";
import { auditedWorld } from "#test/support/money-world";
import { reread, sendQuote } from "#test/support/requests";

const world = await auditedWorld();

async function reachBank(job) {
  const { status, code, action_url } = await accept(job).catch((refusal) => refusal);
  assert.deepEqual([status, code], [402, "action_required"]);
  return action_url;
}

async function jobAtBank() {
  const job = await quotedJob(world, { card: TEST_CARDS.bankCheck });
  return { ...job, bankUrl: await reachBank(job) };
}

test("the call is repeated after the bank's check, and then assigns the job", async () => {
  const job = await jobAtBank();
  assert.equal((await reread(job.trucker, job.request)).payment_pending, false);
  assert.match(await (await fetch(job.bankUrl)).text(), /\$250\.00/);
  await sweepAfter(world, 14 * MINUTE);
  assert.equal(await reachBank(job), job.bankUrl);

  await answerPage(job.bankUrl, "approve");
  assert.equal((await accept(job)).status, "assigned");
  assert.deepEqual(await chargesOf(world, job.request), ["authorized 25000"]);
});

test("a failed check is a decline, and the next try is a new check", async () => {
  const job = await jobAtBank();
  await answerPage(job.bankUrl, "deny");
  await assert.rejects(accept(job), { status: 402, code: "authentication_failed" });
  assert.notEqual(await reachBank(job), job.bankUrl);
});

test("the sweep never assigns: a passed check with no repeat is voided at 15 minutes", async () => {
  const job = await jobAtBank();
  await sweepAfter(world, 10 * MINUTE);
  await reachBank(job);
  await answerPage(job.bankUrl, "approve");

  await sweepAfter(world, 5 * MINUTE);
  assert.equal((await reread(job.trucker, job.request)).status, "open");
  assert.deepEqual(await chargesOf(world, job.request), ["voided 25000"]);
});

test("a driver who never finishes is told that nothing was booked", async () => {
  const job = await jobAtBank();
  await sweepAfter(world, 15 * MINUTE);
  assert.deepEqual(await newsFor(job.trucker, job.request), ["Your booking wasn't finished"]);
});

test("another card abandons the check", async () => {
  const job = await jobAtBank();
  await addCard(job.trucker, TEST_CARDS.visa);
  assert.equal((await accept(job)).payment.card.last4, "4242");

  await answerPage(job.bankUrl, "approve");
  await world.sweep();
  assert.deepEqual(await chargesOf(world, job.request), ["voided 25000", "authorized 25000"]);
});

test("a check passed for one quote does not pay for another", async () => {
  const job = await jobAtBank();
  await answerPage(job.bankUrl, "approve");
  const quote = await sendQuote(await world.provider(), job.request, { price_cents: 90_000 });

  await reachBank({ ...job, quote });
  await world.sweep();
  assert.deepEqual(await chargesOf(world, job.request), ["voided 25000", "requires_action 90000"]);
});

test("a quote withdrawn during the check is refused, and its hold voided", async () => {
  const job = await jobAtBank();
  await job.provider.post(`/quotes/${job.quote.id}/withdraw`);
  await answerPage(job.bankUrl, "approve");

  await assert.rejects(accept(job), { status: 409, code: "quote_closed" });
  assert.deepEqual(await chargesOf(world, job.request), ["voided 25000"]);
});

test("cancelling during the check leaves no hold", async () => {
  const job = await jobAtBank();
  await cancel(job.trucker, job.request);
  await answerPage(job.bankUrl, "approve");
  assert.deepEqual(await chargesOf(world, job.request), ["voided 25000"]);
});

test("a request that expires during the check keeps no hold", async () => {
  const job = await quotedJob(world, { card: TEST_CARDS.bankCheck });
  world.clock.advance(119 * MINUTE);
  await answerPage(await reachBank(job), "approve");

  await sweepAfter(world, MINUTE);
  await sweepAfter(world, MINUTE);
  assert.deepEqual(await chargesOf(world, job.request), ["voided 25000"]);
});
