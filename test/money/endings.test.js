import assert from "node:assert/strict";
import { test } from "node:test";

import { TEST_CARDS } from "@fourways/dev/test-cards";
import { RUNNING_STATUSES } from "@fourways/domain/lifecycle";
import { DAY, HOUR, MINUTE } from "@fourways/domain/time";

import { chargesOf, entriesOf, newsFor, sweepAfter } from "#test/support/books";
import { addCard, advanceTo, bookJob, cancel, collect, quotedJob } from "#test/support/jobs";
import { auditedWorld } from "#test/support/money-world";
import { reread } from "#test/support/requests";

const world = await auditedWorld();
const { faults } = world.processor;

/** A $250 job at `status`, whose provider has a $75 callout fee. */
async function jobAt(status, given) {
  const provider = await world.provider({ callout_fee_cents: 7500 });
  const job = await bookJob(world, { provider, ...given });
  await advanceTo(job, status);
  return job;
}

const outcome = (request) => [request.ending, request.payment.status, request.total_cents];

const voidHold = ({ trucker, request }) =>
  trucker.post("/payments/void", { request_id: request.id });

const lastNewsFor = async (person, request) => (await newsFor(person, request)).at(-1);

test("cancelling an open request declines its quotes and tells their providers", async () => {
  const { trucker, provider, request } = await quotedJob(world);
  await assert.rejects(voidHold({ trucker, request }), { status: 409 });
  const { status, quotes, payment } = await cancel(trucker, request);

  assert.deepEqual([status, quotes[0].status, payment], ["cancelled", "declined", null]);
  assert.deepEqual(await newsFor(provider, request), ["A request you quoted was cancelled"]);
});

test("cancelling before the provider leaves is free, however often it is sent", async () => {
  const job = await jobAt("assigned");
  const request = await cancel(job.trucker, job.request, { expected_fee_cents: 0 });

  assert.deepEqual(outcome(request), ["cancel", "voided", 0]);
  assert.deepEqual(await cancel(job.trucker, request), request);
  assert.equal((await voidHold(job)).status, "voided");
  await assert.rejects(collect(job.provider, request), { status: 409 });
  assert.deepEqual(await chargesOf(world, request), ["voided 25000"]);
  assert.deepEqual((await newsFor(job.provider, request)).slice(1), ["The driver cancelled"]);
});

test("the gateway's void is the same free cancel", async () => {
  const job = await jobAt("assigned");
  assert.equal((await voidHold(job)).status, "voided");
  assert.deepEqual(outcome(await reread(job.provider, job.request)), ["cancel", "voided", 0]);
});

test("a free cancel that loses the race with En route charges nothing", async () => {
  const job = await jobAt("en_route");
  await assert.rejects(cancel(job.trucker, job.request, { expected_fee_cents: 0 }), {
    status: 409,
    code: "fee_changed",
    fee_cents: 7500,
  });
  await assert.rejects(voidHold(job), { status: 409 });

  assert.equal((await reread(job.trucker, job.request)).status, "en_route");
  assert.deepEqual(await chargesOf(world, job.request), ["authorized 25000"]);
});

for (const status of ["en_route", "on_site"]) {
  test(`calling off a job that is ${status} captures the callout fee on its quote`, async () => {
    const { trucker, provider, request } = await jobAt(status);
    await provider.put("/me/profile", { ...provider.profile, callout_fee_cents: 20_000 });
    const ended = await cancel(trucker, request);

    assert.deepEqual(outcome(ended), ["call_off", "captured", 7500]);
    assert.deepEqual([ended.payment.amount_cents, ended.payment.platform_fee_cents], [7500, 750]);
    assert.deepEqual(await chargesOf(world, request), ["captured 7500"]);
    assert.deepEqual(await entriesOf(world, request), ["callout_fee 7500 = 750 + 6750"]);
    assert.equal(await lastNewsFor(provider, request), "The driver called off the job");
    await assert.rejects(voidHold({ trucker, request }), { status: 409 });
  });
}

test("a callout fee never exceeds the price, and without one calling off is free", async () => {
  const cheap = await jobAt("en_route", { quote: { price_cents: 5000 } });
  await cancel(cheap.trucker, cheap.request, { expected_fee_cents: 5000 });
  assert.deepEqual(await chargesOf(world, cheap.request), ["captured 5000"]);

  const free = await jobAt("en_route", { provider: await world.provider() });
  assert.deepEqual(outcome(await cancel(free.trucker, free.request)), ["call_off", "voided", 0]);
  assert.deepEqual(await chargesOf(world, free.request), ["voided 25000"]);
});

test("a no-show can be reported, free, from 30 minutes past the promised arrival", async () => {
  const { trucker, request } = await jobAt("en_route", { quote: { eta_minutes: 45 } });
  const report = () => cancel(trucker, request, { reason: "no_show" });
  world.clock.advance(74 * MINUTE);
  await assert.rejects(report(), { status: 409, code: "not_late_yet" });

  world.clock.advance(MINUTE);
  assert.deepEqual(outcome(await report()), ["no_show", "voided", 0]);
  assert.deepEqual(await chargesOf(world, request), ["voided 25000"]);
});

for (const status of RUNNING_STATUSES) {
  test(`a provider who backs out when ${status} costs the trucker nothing`, async () => {
    const { trucker, provider, request } = await jobAt(status);
    await cancel(provider, request, { reason: "backed_out", note: "Our wrecker broke down." });

    const ended = await reread(trucker, request);
    assert.deepEqual(outcome(ended), ["back_out", "voided", 0]);
    assert.equal(ended.ending_note, "Our wrecker broke down.");
    assert.deepEqual(await chargesOf(world, request), ["voided 25000"]);
    assert.equal(await lastNewsFor(trucker, request), "Your provider backed out");
  });
}

test("nobody can use the other party's endings, so a provider cannot take the fee", async () => {
  const job = await jobAt("on_site");
  const { trucker, provider, request } = job;
  await assert.rejects(cancel(provider, request), { status: 403 });
  await assert.rejects(cancel(trucker, request, { reason: "backed_out" }), { status: 403 });
  await assert.rejects(cancel(await world.trucker(), request), { status: 404 });
  world.clock.advance(2 * HOUR);
  await assert.rejects(cancel(trucker, request, { reason: "no_show" }), { status: 409 });

  await advanceTo(job, "paid");
  await assert.rejects(cancel(trucker, request), { status: 409 });
  assert.deepEqual(await chargesOf(world, request), ["captured 25000"]);
});

test("when a void goes unanswered the request still ends, and the void is retried", async () => {
  const { trucker, request } = await jobAt("assigned");
  faults.add("void", "fail", Infinity);
  const ended = await cancel(trucker, request);
  assert.deepEqual([ended.status, ended.held_cents, ended.total_cents], ["cancelled", 25_000, 0]);

  faults.clear();
  await sweepAfter(world, MINUTE);
  assert.deepEqual(outcome(await reread(trucker, request)), ["cancel", "voided", 0]);
  assert.deepEqual(await chargesOf(world, request), ["voided 25000"]);
});

test("a callout fee whose capture goes unanswered is retried, never voided", async () => {
  const { trucker, request } = await jobAt("en_route");
  faults.add("capture", "fail", Infinity);
  assert.equal((await cancel(trucker, request)).payment_pending, true);
  await sweepAfter(world, HOUR);
  assert.deepEqual(await chargesOf(world, request), ["authorized 25000"]);

  faults.clear();
  await sweepAfter(world, MINUTE);
  assert.deepEqual(outcome(await reread(trucker, request)), ["call_off", "captured", 7500]);
  assert.deepEqual(await chargesOf(world, request), ["captured 7500"]);
});

test("a callout fee that is declined is paid again, and only the fee", async () => {
  const { trucker, provider, request } = await jobAt("en_route", { card: TEST_CARDS.captureFails });
  assert.equal((await cancel(trucker, request)).due_cents, 7500);

  await addCard(trucker, TEST_CARDS.visa);
  await collect(trucker, request);
  assert.deepEqual(outcome(await reread(trucker, request)), ["call_off", "captured", 7500]);
  assert.deepEqual(await chargesOf(world, request), ["declined 25000", "captured 7500"]);
  assert.deepEqual(await entriesOf(world, request), ["callout_fee 7500 = 750 + 6750"]);
  assert.equal(await lastNewsFor(provider, request), "Paid: $75.00");
});

test("a job still running a day after its promised arrival reminds both parties, once", async () => {
  const { trucker, provider, request } = await jobAt("en_route", { quote: { eta_minutes: 45 } });
  const remindersFor = async (person) =>
    (await newsFor(person, request)).filter((title) => title === "Is this job still going?").length;

  await sweepAfter(world, DAY + 44 * MINUTE);
  assert.deepEqual([await remindersFor(trucker), await remindersFor(provider)], [0, 0]);
  await sweepAfter(world, MINUTE);
  await sweepAfter(world, MINUTE);
  assert.deepEqual([await remindersFor(trucker), await remindersFor(provider)], [1, 1]);
});
