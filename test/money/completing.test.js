import assert from "node:assert/strict";
import { test } from "node:test";

import { TEST_CARDS } from "@fourways/dev/test-cards";
import { MAIN_PATH } from "@fourways/domain/lifecycle";
import { MINUTE } from "@fourways/domain/time";

import { chargesOf, entriesOf, newsFor, sweepAfter } from "#test/support/books";
import {
  accept,
  addCard,
  advanceTo,
  answerPage,
  bookJob,
  collect,
  quotedJob,
  takeStep,
} from "#test/support/jobs";
import { auditedWorld } from "#test/support/money-world";
import { reread } from "#test/support/requests";

const world = await auditedWorld();
const { faults, books } = world.processor;

const standing = (request) => [request.status, request.payment.status, request.payment_pending];

const rate = ({ trucker, request }) => trucker.post(`/requests/${request.id}/rating`, { stars: 5 });

async function unpaidJob() {
  const job = await bookJob(world, { card: TEST_CARDS.captureFails });
  assert.deepEqual(standing(await advanceTo(job, "completed")), ["completed", "failed", false]);
  return job;
}

test("the three steps reach the trucker, and Complete's response already says paid", async () => {
  const job = await bookJob(world);
  const request = await advanceTo(job, "completed");

  assert.deepEqual(standing(request), ["paid", "captured", false]);
  assert.deepEqual(
    request.timeline.map(({ status }) => status),
    MAIN_PATH,
  );
  assert.deepEqual([request.held_cents, request.captured_cents], [0, 25_000]);
  assert.deepEqual(await chargesOf(world, request), ["captured 25000"]);
  assert.deepEqual(await entriesOf(world, request), ["job 25000 = 2500 + 22500"]);
  assert.deepEqual(await newsFor(job.trucker, request), [
    "Help is on the way",
    "Help has arrived",
    "Job complete",
  ]);
});

test("repeating a step changes nothing, and skipping or going back is refused", async () => {
  const job = await bookJob(world);
  await assert.rejects(takeStep(job, "on_site"), { status: 409 });
  await assert.rejects(takeStep(job, "completed"), { status: 409 });

  for (const status of ["en_route", "on_site", "completed"]) {
    assert.deepEqual(await takeStep(job, status), await takeStep(job, status));
  }
  await assert.rejects(takeStep(job, "en_route"), { status: 409 });
  await assert.rejects(takeStep(job, "paid"), { status: 422 });
  assert.equal((await newsFor(job.trucker, job.request)).length, 3);
});

test("only the job's provider takes its steps, and nobody captures before Complete", async () => {
  const job = await bookJob(world);
  const stranger = await world.provider();
  await assert.rejects(takeStep({ ...job, provider: stranger }, "en_route"), { status: 404 });
  await assert.rejects(takeStep({ ...job, provider: job.trucker }, "en_route"), { status: 403 });

  await advanceTo(job, "on_site");
  await assert.rejects(collect(job.provider, job.request), { status: 409 });
  await assert.rejects(collect(job.trucker, job.request), { status: 409 });
  await assert.rejects(collect(stranger, job.request), { status: 404 });
  assert.deepEqual(await chargesOf(world, job.request), ["authorized 25000"]);
});

test("Complete twice, a capture call and the sweep at once capture and credit once", async () => {
  const job = await bookJob(world);
  await advanceTo(job, "on_site");
  const racers = [
    () => takeStep(job, "completed"),
    () => takeStep(job, "completed"),
    () => collect(job.trucker, job.request),
    () => sweepAfter(world, MINUTE),
  ];
  const waiting = [];
  for (const start of racers) {
    const { reached, release } = faults.pause("capture");
    waiting.push({ release, finished: start() });
    await reached;
  }
  for (const { release } of waiting) release();
  await Promise.all(waiting.map(({ finished }) => finished));

  const { timeline } = await reread(job.trucker, job.request);
  assert.deepEqual(
    timeline.map(({ status }) => status),
    MAIN_PATH,
  );
  assert.deepEqual(await chargesOf(world, job.request), ["captured 25000"]);
  assert.deepEqual(await entriesOf(world, job.request), ["job 25000 = 2500 + 22500"]);
  assert.deepEqual((await newsFor(job.trucker, job.request)).slice(2), ["Job complete"]);
  assert.deepEqual((await newsFor(job.provider, job.request)).slice(1), ["Paid: $250.00"]);
});

const UNSURE_ANSWERS = {
  "never arrives": "fail",
  "loses its response": "lose_response",
  "is pending": "pending",
  "is not found": async () => ({ state: "not_found" }),
};

for (const [name, fault] of Object.entries(UNSURE_ANSWERS)) {
  test(`a capture that ${name} shows as processing, and is retried`, async () => {
    const job = await bookJob(world);
    faults.add("capture", fault, Infinity);
    const request = await advanceTo(job, "completed");
    assert.deepEqual(standing(request), ["completed", "authorized", true]);
    assert.equal((await collect(job.trucker, request)).status, "authorized");
    assert.deepEqual(await entriesOf(world, request), []);

    faults.clear();
    await sweepAfter(world, MINUTE);
    assert.deepEqual(standing(await reread(job.trucker, request)), ["paid", "captured", false]);
    assert.deepEqual(await chargesOf(world, request), ["captured 25000"]);
  });
}

async function completeAfterHoldLapsed() {
  const job = await bookJob(world);
  await books.lapseHold(job.request.payment.id);
  await advanceTo(job, "completed");
  return job;
}

test("Complete after the hold lapsed leaves the price due, and notifies both parties", async () => {
  const { trucker, provider, request } = await completeAfterHoldLapsed();

  assert.deepEqual(
    [...standing(request), request.due_cents],
    ["completed", "failed", false, 25_000],
  );
  assert.ok((await newsFor(trucker, request)).includes("Your payment didn't go through"));
  assert.ok((await newsFor(provider, request)).includes("The driver's payment didn't go through"));
});

test("neither the sweep nor the provider can charge for a lapsed hold", async () => {
  const job = await completeAfterHoldLapsed();

  await sweepAfter(world, 2 * MINUTE);
  await takeStep(job, "completed");

  assert.equal((await collect(job.provider, job.request)).status, "failed");
  assert.deepEqual(await chargesOf(world, job.request), ["expired 25000"]);
});

test("the trucker pays again for a lapsed hold", async () => {
  const { trucker, provider, request } = await completeAfterHoldLapsed();

  assert.equal((await collect(trucker, request)).status, "captured");

  assert.deepEqual(standing(await reread(provider, request)), ["paid", "captured", false]);
  assert.deepEqual(await chargesOf(world, request), ["expired 25000", "captured 25000"]);
  assert.deepEqual(await entriesOf(world, request), ["job 25000 = 2500 + 22500"]);
});

test("a job whose hold lapsed can be rated only once it is paid again", async () => {
  const job = await completeAfterHoldLapsed();
  await assert.rejects(rate(job), { status: 409 });

  await collect(job.trucker, job.request);

  assert.equal((await rate(job)).stars, 5);
});

test("a trucker who owes for a job books no other until it is paid", async () => {
  const { trucker, request } = await unpaidJob();
  const next = await quotedJob(world, { trucker, card: TEST_CARDS.visa });
  await assert.rejects(accept(next), { status: 402, code: "balance_due", request_id: request.id });

  await collect(trucker, request);
  assert.equal((await accept(next)).status, "assigned");
});

test("paying again can fail in every way that paying can, and still charges once", async () => {
  const { trucker, request } = await unpaidJob();
  const payWith = (card) => addCard(trucker, card).then(() => collect(trucker, request));

  await assert.rejects(payWith(TEST_CARDS.captureFails), { status: 402, code: "declined" });
  await assert.rejects(payWith(TEST_CARDS.noFunds), { status: 402, code: "insufficient_funds" });
  await assert.rejects(payWith(TEST_CARDS.timeout), { status: 504 });
  const { action_url } = await payWith(TEST_CARDS.bankCheck).catch((refusal) => refusal);
  assert.equal((await reread(trucker, request)).due_cents, 25_000);

  await answerPage(action_url, "approve");
  assert.equal((await collect(trucker, request)).status, "captured");
  await world.sweep();
  assert.deepEqual(
    await chargesOf(world, request),
    ["declined", "declined", "declined", "voided", "captured"].map((state) => `${state} 25000`),
  );
});

test("paying again six times at once charges once", async () => {
  const { trucker, request } = await unpaidJob();
  await addCard(trucker, TEST_CARDS.visa);
  await Promise.all(Array.from({ length: 6 }, () => collect(trucker, request)));

  assert.equal((await reread(trucker, request)).status, "paid");
  assert.deepEqual(await chargesOf(world, request), ["declined 25000", "captured 25000"]);
});

test("a hold that outlives its refused capture is released before another is placed", async () => {
  const job = await bookJob(world);
  faults.add("capture", async () => ({ state: "declined" }));
  faults.add("void", "fail", Infinity);
  await advanceTo(job, "completed");
  await assert.rejects(collect(job.trucker, job.request), { status: 504 });
  assert.deepEqual(await chargesOf(world, job.request), ["authorized 25000"]);

  faults.clear();
  await collect(job.trucker, job.request);
  assert.deepEqual(await chargesOf(world, job.request), ["voided 25000", "captured 25000"]);
});

test("a capture that was reported refused but went through is not paid twice", async () => {
  const job = await bookJob(world);
  faults.add("capture", (act) => act().then(() => ({ state: "declined" })));
  faults.add("lookup", "fail", Infinity);
  assert.equal((await advanceTo(job, "completed")).due_cents, 25_000);

  faults.clear();
  assert.equal((await collect(job.trucker, job.request)).status, "captured");
  assert.deepEqual(await chargesOf(world, job.request), ["captured 25000"]);
});
