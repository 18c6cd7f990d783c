import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { TEST_CARDS } from "@fourways/dev/test-cards";
import { MAX_EXTRAS } from "@fourways/domain/schemas/bookings";

import { chargesOf, entriesOf, newsFor } from "#test/support/books";
import {
  addCard,
  addExtra,
  advanceTo,
  answerPage,
  bookJob,
  cancel,
  collect,
  proposeExtra,
} from "#test/support/jobs";
import { auditedWorld } from "#test/support/money-world";
import { reread } from "#test/support/requests";

const world = await auditedWorld();

async function jobOnSite() {
  const job = await bookJob(world, { provider: await world.provider({ callout_fee_cents: 7500 }) });
  await advanceTo(job, "on_site");
  return job;
}

const answer = (person, extra, verdict) => person.post(`/extras/${extra.id}/${verdict}`);
const statusesOf = ({ extras }) => extras.map(({ status }) => status);

/** A job on site with an approved extra of $45.05, a declined one and an unanswered one. */
async function createJobWithExtras() {
  const job = await jobOnSite();
  const approved = await addExtra(job, { amount_cents: 4505 });
  await answer(job.trucker, await proposeExtra(job, { amount_cents: 9900 }), "decline");
  await proposeExtra(job, { amount_cents: 12_000 });
  return { ...job, approved };
}

test("approving an extra again holds nothing more", async () => {
  const { trucker, provider, request, approved } = await createJobWithExtras();

  assert.deepEqual(await answer(trucker, approved, "approve"), approved);
  assert.equal((await reread(provider, request)).held_cents, 29_505);
});

test("Complete captures approved extras, and neither declined nor unanswered ones", async () => {
  const job = await createJobWithExtras();

  const request = await advanceTo(job, "paid");

  assert.deepEqual([request.status, request.total_cents], ["paid", 29_505]);
  assert.equal((await job.provider.get("/requests")).items[0].total_cents, 29_505);
  assert.deepEqual(statusesOf(request), ["approved", "declined", "lapsed"]);
  assert.deepEqual(await chargesOf(world, request), ["captured 25000", "captured 4505"]);
});

test("a captured extra is an earnings entry with its own fee", async () => {
  const request = await advanceTo(await createJobWithExtras(), "paid");

  assert.deepEqual(await entriesOf(world, request), [
    "job 25000 = 2500 + 22500",
    "extra 4505 = 451 + 4054",
  ]);
});

test("each party is notified of the other's action on an extra", async () => {
  const job = await createJobWithExtras();
  const request = await advanceTo(job, "paid");

  assert.ok((await newsFor(job.trucker, request)).includes("Approve $45.05 of extra work?"));
  assert.deepEqual((await newsFor(job.provider, request)).slice(1), [
    "Extra work approved: $45.05",
    "Extra work declined: $99.00",
    "Paid: $295.05",
  ]);
});

test("an extra is proposed on site, within a quote's limits", async () => {
  const job = await bookJob(world);
  await assert.rejects(proposeExtra(job), { status: 409 });

  await advanceTo(job, "on_site");
  for (const fields of [
    { amount_cents: 99 },
    { amount_cents: 10_000_001 },
    { amount_cents: 450.5 },
    { description: " " },
    { description: "Valve\0" },
  ]) {
    const refusal = await proposeExtra(job, fields).catch((error) => error);
    assert.deepEqual([refusal.status, Object.keys(refusal.fields)], [422, Object.keys(fields)]);
  }
  await Promise.all(Array.from({ length: MAX_EXTRAS }, () => proposeExtra(job)));
  await assert.rejects(proposeExtra(job), { status: 409, code: "too_many_extras" });
});

test("a proposal sent again is the same extra", async () => {
  const [job, other] = [await jobOnSite(), await jobOnSite()];
  const id = randomUUID();
  assert.deepEqual(await proposeExtra(job, { id }), await proposeExtra(job, { id }));
  await assert.rejects(proposeExtra(job, { id, amount_cents: 99_000 }), { status: 409 });
  await assert.rejects(proposeExtra(other, { id }), { status: 404 });
  assert.deepEqual(statusesOf(await reread(job.trucker, job.request)), ["pending"]);
});

test("only the job's trucker answers an extra, and the answer is final", async () => {
  const [job, other] = [await jobOnSite(), await jobOnSite()];
  const extra = await proposeExtra(job);
  for (const verdict of ["approve", "decline"]) {
    await assert.rejects(answer(job.provider, extra, verdict), { status: 403 });
    await assert.rejects(answer(other.trucker, extra, verdict), { status: 404 });
  }

  const declined = await answer(job.trucker, extra, "decline");
  assert.deepEqual(await answer(job.trucker, extra, "decline"), declined);
  await assert.rejects(answer(job.trucker, extra, "approve"), { status: 409 });
  await assert.rejects(answer(job.trucker, await addExtra(job), "decline"), { status: 409 });
});

test("an extra stays pending through a decline and a bank check", async () => {
  const job = await jobOnSite();
  const extra = await proposeExtra(job);
  await addCard(job.trucker, TEST_CARDS.noFunds);
  await assert.rejects(answer(job.trucker, extra, "approve"), { code: "insufficient_funds" });
  const request = await reread(job.trucker, job.request);
  assert.deepEqual([statusesOf(request), request.payment.status], [["pending"], "authorized"]);

  await addCard(job.trucker, TEST_CARDS.bankCheck);
  const { action_url } = await answer(job.trucker, extra, "approve").catch((refusal) => refusal);
  await answerPage(action_url, "approve");
  assert.equal((await answer(job.trucker, extra, "approve")).status, "approved");
});

const CLOSINGS = {
  Complete: [(job) => advanceTo(job, "paid"), "captured 25000"],
  "calling off": [(job) => cancel(job.trucker, job.request), "captured 7500"],
  "a decline": [(job, extra) => answer(job.trucker, extra, "decline"), "authorized 25000"],
};

for (const [name, [close, jobCharge]] of Object.entries(CLOSINGS)) {
  test(`an approval that lands after ${name} is voided`, async () => {
    const job = await jobOnSite();
    const extra = await proposeExtra(job);
    const { reached, release } = world.processor.faults.pause("authorize");
    const approving = answer(job.trucker, extra, "approve");
    await reached;
    await close(job, extra);

    release();
    await assert.rejects(approving, { status: 409, code: "extra_closed" });
    assert.deepEqual(await chargesOf(world, job.request), [jobCharge, "voided 4500"]);
  });
}

test("any other ending voids every extra", async () => {
  const job = await jobOnSite();
  await addExtra(job);
  await proposeExtra(job);
  const request = await cancel(job.provider, job.request, { reason: "cannot_repair" });

  assert.deepEqual([statusesOf(request), request.total_cents], [["voided", "lapsed"], 7500]);
  assert.deepEqual(await chargesOf(world, request), ["captured 7500", "voided 4500"]);
});

test("when only an extra fails to capture, only the extra is paid again", async () => {
  const job = await jobOnSite();
  await addCard(job.trucker, TEST_CARDS.captureFails);
  await addExtra(job);
  const { status, captured_cents, due_cents } = await advanceTo(job, "completed");
  assert.deepEqual([status, captured_cents, due_cents], ["completed", 25_000, 4500]);
  assert.equal((await collect(job.provider, job.request)).status, "failed");

  await addCard(job.trucker, TEST_CARDS.mastercard);
  await collect(job.trucker, job.request);
  assert.equal((await reread(job.trucker, job.request)).status, "paid");
  assert.deepEqual(await chargesOf(world, job.request), [
    "captured 25000",
    "declined 4500",
    "captured 4500",
  ]);
});

test("a request's cards list each card that paid once, and no card that failed", async () => {
  const job = await jobOnSite();
  await addExtra(job);
  await addCard(job.trucker, TEST_CARDS.captureFails);
  await addExtra(job);
  await advanceTo(job, "completed");

  await addCard(job.trucker, TEST_CARDS.mastercard);
  await collect(job.trucker, job.request);

  assert.deepEqual((await reread(job.trucker, job.request)).cards, [
    { brand: "Mastercard", last4: "4444" },
    { brand: "Visa", last4: "4242" },
  ]);
});
