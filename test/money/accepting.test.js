import assert from "node:assert/strict";
import { test } from "node:test";

import { DECLINED_CENTS, TEST_CARDS } from "@fourways/dev/test-cards";
import { DECLINE_REASONS } from "@fourways/domain/schemas/payments";
import { DAY, HOUR, MINUTE, SECOND } from "@fourways/domain/time";

import { chargesOf, newsFor, sweepAfter } from "#test/support/books";
import { accept, addCard, bookJob, cancel, quotedJob } from "#test/support/jobs";
import { auditedWorld } from "#test/support/money-world";
import { postRequest, reread, sendQuote } from "#test/support/requests";

const world = await auditedWorld();
const { faults } = world.processor;

const NOT_CHARGED = { status: 504, message: "Not charged, try again" };

const authorize = ({ trucker, request, quote }) =>
  trucker.post("/payments/authorize", { request_id: request.id, quote_id: quote.id });

async function withRivalQuote(job, fields) {
  const provider = await world.provider();
  return { ...job, provider, quote: await sendQuote(provider, job.request, fields) };
}

/** Starts an accept, and stops it at the processor's door. `finish` resolves to how it ended. */
async function acceptInFlight(job) {
  const { reached, release } = faults.pause("authorize");
  const outcome = accept(job).catch((refusal) => refusal);
  await reached;
  return {
    finish() {
      release();
      return outcome;
    },
  };
}

test("accepting holds the price, assigns the job and tells every bidder", async () => {
  const job = await quotedJob(world, { quote: { price_cents: 61_200, eta_minutes: 35 } });
  const rival = await withRivalQuote(job);
  const request = await accept(job);

  assert.deepEqual([request.status, request.provider_id], ["assigned", job.provider.id]);
  assert.equal(new Date(request.promised_at) - new Date(request.updated_at), 35 * MINUTE);
  assert.deepEqual(
    request.quotes.map(({ status }) => status),
    ["accepted", "declined"],
  );
  const { status, amount_cents, platform_fee_cents, card } = request.payment;
  assert.deepEqual(
    [status, amount_cents, platform_fee_cents, card.last4, request.held_cents],
    ["authorized", 61_200, 6120, "4242", 61_200],
  );
  assert.deepEqual(await chargesOf(world, request), ["authorized 61200"]);
  assert.deepEqual(await newsFor(job.provider, request), ["You got the job: $612.00"]);
  assert.deepEqual(await newsFor(rival.provider, request), ["The driver chose another quote"]);
});

test("only the request's trucker can accept, and only a pending quote of that request", async () => {
  const [job, other] = [await quotedJob(world), await quotedJob(world)];
  await assert.rejects(accept({ ...job, trucker: other.trucker }), { status: 404 });
  await assert.rejects(accept({ ...job, trucker: job.provider }), { status: 403 });
  await assert.rejects(accept({ ...job, quote: other.quote }), { status: 404 });

  await job.provider.post(`/quotes/${job.quote.id}/withdraw`);
  await assert.rejects(accept(job), { status: 409, code: "quote_closed" });
  assert.deepEqual(await chargesOf(world, job.request), []);
});

test("with no card, the trucker is asked for one", async () => {
  const [trucker, provider] = [await world.trucker(), await world.provider()];
  const request = await postRequest(trucker);
  const quote = await sendQuote(provider, request);
  await assert.rejects(accept({ trucker, request, quote }), {
    status: 402,
    code: "no_payment_method",
  });
});

test("each decline gives its plain reason, and another card then authorizes", async () => {
  const job = await quotedJob(world);
  const { declined, noFunds, expired, wrongDetails } = TEST_CARDS;
  for (const card of [declined, noFunds, expired, wrongDetails]) {
    await addCard(job.trucker, card);
    const code = card.behavior;
    await assert.rejects(accept(job), { status: 402, code, message: DECLINE_REASONS[code] });
  }

  const { status, payment, payment_pending } = await reread(job.trucker, job.request);
  assert.deepEqual([status, payment.status, payment_pending], ["open", "failed", false]);
  assert.equal((await reread(job.provider, job.request)).payment, null);

  await addCard(job.trucker, TEST_CARDS.mastercard);
  assert.equal((await accept(job)).payment.card.last4, "4444");
  assert.deepEqual(await chargesOf(world, job.request), [
    ...Array(4).fill("declined 25000"),
    "authorized 25000",
  ]);
});

test("$13.00 is declined, and another quote then authorizes", async () => {
  const job = await quotedJob(world, { quote: { price_cents: DECLINED_CENTS } });
  await assert.rejects(authorize(job), { status: 402, code: "declined" });

  assert.equal((await authorize(await withRivalQuote(job))).status, "authorized");
  assert.deepEqual(await chargesOf(world, job.request), ["declined 1300", "authorized 25000"]);
});

test("paying, going back and confirming again shows the assigned job, with no second hold", async () => {
  const job = await bookJob(world);
  await addCard(job.trucker, TEST_CARDS.mastercard);

  assert.deepEqual(await accept(job), job.request);
  const { processor_txn_id } = job.request.payment;
  assert.deepEqual(await authorize(job), { status: "authorized", processor_txn_id });
  assert.deepEqual(await chargesOf(world, job.request), ["authorized 25000"]);
});

test("ten accepts at once, over two quotes and both routes, place one hold", async () => {
  const first = await quotedJob(world);
  const second = await withRivalQuote(first, { price_cents: 31_000 });
  const outcomes = await Promise.allSettled(
    Array.from({ length: 10 }, (_, n) => (n < 5 ? accept : authorize)(n % 2 ? first : second)),
  );

  const statuses = outcomes.map(({ reason }) => reason?.status ?? 200).sort();
  assert.deepEqual(statuses, [...Array(5).fill(200), ...Array(5).fill(409)]);
  const { quotes } = await reread(first.trucker, first.request);
  const [winner, ...others] = quotes.filter(({ status }) => status === "accepted");
  assert.deepEqual(others, []);
  assert.deepEqual(await chargesOf(world, first.request), [`authorized ${winner.price_cents}`]);
});

test("a repeat that the processor turns away does not spoil the first call", async () => {
  const job = await quotedJob(world);
  const first = await acceptInFlight(job);
  faults.add("authorize", "fail");
  await assert.rejects(accept(job), { status: 409, code: "payment_in_progress" });

  assert.equal((await first.finish()).status, "assigned");
  assert.deepEqual(await chargesOf(world, job.request), ["authorized 25000"]);
});

for (const fault of ["lose_response", "pending"]) {
  test(`after ${fault} on a hold that was placed, the retry leaves one live hold`, async () => {
    const job = await quotedJob(world);
    faults.add("authorize", fault);
    await assert.rejects(accept(job), NOT_CHARGED);
    const { status, payment_pending } = await reread(job.trucker, job.request);
    assert.deepEqual([status, payment_pending], ["open", false]);

    await accept(job);
    await world.sweep();
    assert.deepEqual(await chargesOf(world, job.request), ["voided 25000", "authorized 25000"]);
  });
}

for (const [delay, patience] of [
  [SECOND, MINUTE],
  [14 * MINUTE, MINUTE],
  [23 * HOUR, 15 * MINUTE],
]) {
  test(`a hold that appears ${delay / SECOND} s after our void found nothing is voided`, async () => {
    const job = await quotedJob(world);
    const lateHold = faults.defer("authorize");
    await assert.rejects(accept(job), NOT_CHARGED);
    await sweepAfter(world, delay);
    assert.deepEqual(await chargesOf(world, job.request), []);

    await lateHold.land();
    await sweepAfter(world, patience);
    assert.deepEqual(await chargesOf(world, job.request), ["voided 25000"]);
  });
}

test("a hold that never appears is forgotten after a day, but one that may exist is not", async () => {
  const [neverPlaced, placed] = [await quotedJob(world), await quotedJob(world)];
  faults.add("authorize", "fail");
  await assert.rejects(accept(neverPlaced), NOT_CHARGED);
  faults.add("authorize", "lose_response");
  faults.add("void", "fail", Infinity);
  await assert.rejects(accept(placed), NOT_CHARGED);
  await sweepAfter(world, 2 * DAY);

  faults.clear();
  await sweepAfter(world, MINUTE);
  assert.deepEqual(await chargesOf(world, placed.request), ["voided 25000"]);

  const laterVoids = [];
  faults.add("void", (act, call) => laterVoids.push(call) && act());
  await sweepAfter(world, DAY);
  assert.deepEqual(laterVoids, []);
});

const INTERRUPTIONS = {
  cancelled: ({ trucker, request }) => cancel(trucker, request),
  expired: () => world.clock.advance(2 * HOUR),
  "left without its quote": ({ provider, quote }) => provider.post(`/quotes/${quote.id}/withdraw`),
  "left by its provider": ({ provider }) => provider.put("/me/availability", { available: false }),
  "whose provider deletes their account": ({ provider }) => provider.delete("/me"),
};

for (const [name, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`a request ${name} while authorize is in flight assigns nobody and keeps no hold`, async () => {
    const job = await quotedJob(world);
    const accepting = await acceptInFlight(job);
    await interrupt(job);

    assert.equal((await accepting.finish()).status, 409);
    assert.equal((await reread(job.trucker, job.request)).provider_id, null);
    assert.deepEqual(await chargesOf(world, job.request), ["voided 25000"]);
  });
}

test("a trucker who deletes their account while authorize is in flight keeps no hold", async () => {
  const job = await quotedJob(world);
  const accepting = await acceptInFlight(job);
  await job.trucker.delete("/me");

  assert.equal((await accepting.finish()).status, 409);
  assert.deepEqual(await chargesOf(world, job.request), ["voided 25000"]);
});

test("the sweep leaves alone an authorization that another server is still waiting on", async () => {
  const job = await quotedJob(world);
  const accepting = await acceptInFlight(job);
  await sweepAfter(world, 10 * SECOND);
  const { payment, payment_pending } = await reread(job.trucker, job.request);
  assert.deepEqual([payment, payment_pending], [null, true]);

  const request = await accepting.finish();
  assert.deepEqual([request.status, request.payment_pending], ["assigned", false]);
  assert.deepEqual(await chargesOf(world, request), ["authorized 25000"]);
});

test("after 30 seconds the sweep abandons an authorization, which can then assign nobody", async () => {
  const job = await quotedJob(world);
  const accepting = await acceptInFlight(job);
  await sweepAfter(world, 30 * SECOND);
  assert.equal((await reread(job.trucker, job.request)).payment_pending, false);

  assert.equal((await accepting.finish()).status, 504);
  assert.equal((await reread(job.trucker, job.request)).status, "open");
  assert.deepEqual(await chargesOf(world, job.request), ["voided 25000"]);
});
