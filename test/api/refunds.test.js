import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { afterEach, test } from "node:test";

import { auditEarnings } from "@fourways/backend/features/audit/audit-earnings";
import { runPayouts } from "@fourways/backend/features/earnings/run-payouts";
import { sql } from "@fourways/backend/platform/database";

import { worldForFile } from "#test/support/api-world";
import { createPayableJob, giveRefund, paidJob, setUpPayouts } from "#test/support/earnings";
import { bookJob } from "#test/support/jobs";
import { reread } from "#test/support/requests";

const world = await worldForFile();
const { books, faults } = world.processor;
afterEach(async () => assert.deepEqual(await auditEarnings(world.context), []));

/** What the processor has returned of each of a job's charges: the quote's, then the extras'. */
async function returned({ request }) {
  const payments = await world.db.all(
    sql`select id from payments where request_id = ${request.id}`,
  );
  return (await books.charges())
    .filter(({ ref }) => payments.some(({ id }) => id === ref))
    .map((charge) => charge.refunded_cents);
}

const balanceOf = async ({ provider }) => (await provider.get("/payouts")).balance_cents;
const seenByTrucker = ({ trucker, request }) => reread(trucker, request);
const refundNews = async (person) =>
  (await person.get("/notifications")).items
    .map(({ title }) => title)
    .filter((title) => /refund/.test(title));

test("refunds that add up to the whole return the whole fee, and the request stays paid", async () => {
  const job = await paidJob(world, { quote: { price_cents: 10_005 } });

  assert.equal((await giveRefund(job, 3335)).status, "refunded");
  const partly = await seenByTrucker(job);
  assert.deepEqual(
    [partly.payment.status, partly.refunded_cents, await balanceOf(job)],
    ["captured", 3335, 6003],
  );
  assert.deepEqual(await refundNews(job.trucker), ["$33.35 refunded"]);

  await giveRefund(job, 3335);
  await giveRefund(job, 3335);

  const { status, payment, refunds } = await seenByTrucker(job);
  assert.deepEqual([status, payment.status, refunds.length], ["paid", "refunded", 3]);
  assert.deepEqual([await returned(job), await balanceOf(job)], [[10_005], 0]);
  assert.equal((await job.provider.get("/earnings")).month_fee_cents, 0);
  await assert.rejects(giveRefund(job, 1), { status: 409, code: "nothing_to_refund" });
});

test("a request's net_cents equals its earnings after a refund", async () => {
  const job = await paidJob(world, { quote: { price_cents: 10_005 }, extras: [{}] });

  await giveRefund(job, 5005);

  const [earnings] = (await job.provider.get("/earnings")).items;
  assert.equal(earnings.net_cents, 8550);
  assert.equal((await reread(job.provider, job.request)).net_cents, 8550);
});

test("a refund takes from the newest capture first", async () => {
  const job = await paidJob(world, { extras: [{ amount_cents: 4800 }, { amount_cents: 1500 }] });

  await giveRefund(job, 2000);
  assert.deepEqual(await returned(job), [0, 500, 1500]);
  await giveRefund(job, 5000);
  assert.deepEqual(await returned(job), [700, 4800, 1500]);
  assert.deepEqual(await refundNews(job.trucker), ["$50.00 refunded", "$20.00 refunded"]);
});

test("only the job's provider can refund, and only what was captured", async () => {
  const job = await paidJob(world);

  await assert.rejects(giveRefund({ ...job, provider: job.trucker }, 100), { status: 403 });
  await assert.rejects(giveRefund({ ...job, provider: await world.provider() }, 100), {
    status: 404,
  });
  await assert.rejects(giveRefund(await bookJob(world), 100), { status: 409 });
  await assert.rejects(giveRefund(job, 25_001), {
    fields: { amount_cents: "Only $250.00 is left to refund." },
  });
  for (const amount of [0, -100, 1.5, "100", null, undefined, 2 ** 53]) {
    await assert.rejects(giveRefund(job, amount), { status: 422 });
  }
  for (const reason of [" ", "a\0b", "\ud800", "x".repeat(301)]) {
    await assert.rejects(giveRefund(job, 100, { reason }), { status: 422 });
  }
  assert.deepEqual(await returned(job), [0]);
});

test("a provider cannot flood a job with refunds", async () => {
  const job = await paidJob(world);
  await Promise.all(Array.from({ length: 20 }, () => giveRefund(job, 1)));

  await assert.rejects(giveRefund(job, 1), { status: 409, code: "too_many_refunds" });
  assert.deepEqual([await returned(job), await balanceOf(job)], [[20], 22_482]);
});

test("sending a refund again, even at once, refunds once", async () => {
  const job = await paidJob(world);
  const id = randomUUID();

  const responses = await Promise.all([1, 2, 3].map(() => giveRefund(job, 25_000, { id })));

  for (const response of responses)
    assert.deepEqual(response, await giveRefund(job, 25_000, { id }));
  await assert.rejects(giveRefund(job, 100, { id }), { status: 409, code: "already_saved" });
  await assert.rejects(giveRefund(await paidJob(world), 25_000, { id }), { status: 404 });
  assert.deepEqual(
    [await returned(job), await refundNews(job.trucker)],
    [[25_000], ["$250.00 refunded"]],
  );
});

test("refunds that race never return more than was captured", async () => {
  const job = await paidJob(world);

  const tries = await Promise.allSettled(Array.from({ length: 8 }, () => giveRefund(job, 10_000)));

  assert.deepEqual(
    tries.flatMap(({ reason }) => reason?.status ?? []),
    Array(6).fill(422),
  );
  assert.deepEqual([await returned(job), await balanceOf(job)], [[20_000], 4500]);
});

for (const fault of ["fail", "lose_response", "pending"]) {
  test(`a refund that meets "${fault}" counts as given, and the sweep finishes it once`, async () => {
    const job = await paidJob(world);
    faults.add("refund", fault);

    assert.equal((await giveRefund(job, 20_000)).status, "pending");
    await assert.rejects(giveRefund(job, 5001), { status: 422 });
    assert.deepEqual([await balanceOf(job), await refundNews(job.trucker)], [4500, []]);
    assert.match((await auditEarnings(world.context)).join(), /^Refund .* still waiting/);

    await Promise.all([world.sweep(), world.sweep()]);

    assert.equal((await seenByTrucker(job)).refunds[0].status, "refunded");
    assert.deepEqual(
      [await returned(job), await refundNews(job.trucker)],
      [[20_000], ["$200.00 refunded"]],
    );
  });
}

test("a refund that fails frees its amount", async () => {
  const job = await paidJob(world);
  faults.add("refund", "decline");

  await assert.rejects(giveRefund(job, 25_000), { status: 402, message: /No money moved/ });

  assert.deepEqual([(await seenByTrucker(job)).refunds, await balanceOf(job)], [[], 22_500]);
  await giveRefund(job, 25_000);
  assert.deepEqual([await returned(job), await balanceOf(job)], [[25_000], 0]);
});

test("when one of two captures refuses its part, the other part stands", async () => {
  const job = await paidJob(world, { extras: [{ amount_cents: 3000 }] });
  faults.add("refund", (act, { amountCents }) => act(amountCents === 3000), 2);

  await assert.rejects(giveRefund(job, 5000), {
    message: /\$30\.00\. The other \$20\.00 was sent/,
  });

  assert.deepEqual(
    [await returned(job), (await seenByTrucker(job)).refunded_cents],
    [[2000, 0], 2000],
  );
});

test("a provider refunds only out of what has not been paid out", async () => {
  const job = await createPayableJob(world);
  await setUpPayouts(job.provider);
  await runPayouts(world.context);
  await assert.rejects(giveRefund(job, 100), { status: 409, code: "balance_too_low" });

  await createPayableJob(world, { provider: job.provider, quote: { price_cents: 10_000 } });

  await assert.rejects(giveRefund(job, 10_001), { code: "balance_too_low" });
  await giveRefund(job, 10_000);
  assert.deepEqual([await returned(job), await balanceOf(job)], [[10_000], 0]);
});

test("refunds of two jobs that race cannot both spend the same balance", async () => {
  const first = await createPayableJob(world);
  const { provider } = first;
  const second = await createPayableJob(world, { provider });
  await setUpPayouts(provider);
  await runPayouts(world.context);
  await createPayableJob(world, { provider });

  const tries = await Promise.allSettled([first, second].map((job) => giveRefund(job, 25_000)));

  assert.deepEqual(
    tries.flatMap(({ reason }) => reason?.code ?? []),
    ["balance_too_low"],
  );
  assert.equal(await balanceOf(first), 0);
});
