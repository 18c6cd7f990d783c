import assert from "node:assert/strict";
import { test } from "node:test";

import { runPayouts } from "@fourways/backend/features/earnings/run-payouts";
import { DAY, MINUTE } from "@fourways/domain/time";

import { assertCleanAudit, operator, sweepAfter } from "#test/support/books";
import { copyDatabase, createTestDatabase } from "#test/support/database";
import {
  createPayableJob,
  getPaidOutCents,
  giveRefund,
  setUpPayouts,
} from "#test/support/earnings";
import { advanceTo, bookJob, cancel } from "#test/support/jobs";
import { listFindings, recordFindings } from "#test/support/processor";
import { reread } from "#test/support/requests";
import { startWorld } from "#test/support/world";

async function openWorld(t, database, job) {
  const world = await startWorld({ database });
  t.after(world.close);
  const provider = { ...world.client(job.provider.token), id: job.provider.id };
  return { world, provider, request: job.request };
}

/** Backs up after `createJob`, runs `lostWork`, and serves the backup with the same processor. */
async function restoreAfter(t, createJob, lostWork) {
  const database = await createTestDatabase();
  const initial = await startWorld({ database: { ...database, drop() {} } });
  const job = await createJob(initial).finally(initial.close);
  const backup = await copyDatabase(database);

  const lost = await openWorld(t, database, job);
  await lostWork(lost);

  const restored = await openWorld(t, backup, job);
  restored.world.processor = lost.world.processor;
  restored.world.context.processor = lost.world.processor;
  return restored;
}

/** The provider is owed $900.00. */
async function createBalance(world) {
  const job = await createPayableJob(world, { quote: { price_cents: 100_000 } });
  await setUpPayouts(job.provider);
  return job;
}

const payOut = ({ world }) => runPayouts(world.context);

async function reconcile(world) {
  await operator(world, "payments reconcile");
  return recordFindings(world);
}

test("a lost payout stops the provider's payouts until it is recorded, and is never repeated", async (t) => {
  const { world, provider } = await restoreAfter(t, createBalance, payOut);
  await createPayableJob(world, { provider });
  await sweepAfter(world, DAY);
  assert.equal(await getPaidOutCents(world, provider), 90_000);
  assert.deepEqual(await listFindings(world), ["unknown_payout 90000"]);

  await recordFindings(world);
  await world.sweep();

  assert.equal(await getPaidOutCents(world, provider), 90_000 + 22_500);
  await assertCleanAudit(world);
});

test("with a 1.0 module, a lost payout is found by its ref and the operator gives its amount", async (t) => {
  const { world, provider } = await restoreAfter(t, createBalance, payOut);
  delete world.processor.listChanges;
  world.processor.faults.add(
    "lookupPayout",
    async (act) => ({ state: (await act()).state }),
    Infinity,
  );
  await sweepAfter(world, DAY);

  await assert.rejects(recordFindings(world), /Give the amount/);
  await recordFindings(world, { amount: "$900" });

  await sweepAfter(world, DAY);
  assert.equal(await getPaidOutCents(world, provider), 90_000);
});

test("a lost payout is found behind one that failed", async (t) => {
  const { world, provider } = await restoreAfter(t, createBalance, async (lost) => {
    lost.world.processor.faults.add("payOut", "decline");
    await payOut(lost);
    await payOut(lost);
  });

  await runPayouts(world.context);

  assert.equal(await getPaidOutCents(world, provider), 90_000);
});

test("a lost payout that included a lost job leaves no debt", async (t) => {
  const { world, provider } = await restoreAfter(t, createBalance, async (lost) => {
    await createPayableJob(lost.world, { provider: lost.provider });
    await payOut(lost);
  });

  assert.match(await reconcile(world), /\$225\.00 of it matches no earnings/);

  assert.equal((await provider.get("/payouts")).balance_cents, 0);
  await assertCleanAudit(world);
});

test("a lost payout that was net of a lost refund adds up, in whichever order they are recorded", async (t) => {
  const { world, provider } = await restoreAfter(t, createBalance, async (lost) => {
    await giveRefund(lost, 2000);
    await payOut(lost);
  });
  await runPayouts(world.context);
  await recordFindings(world);

  await reconcile(world);

  assert.equal((await provider.get("/payouts")).balance_cents, 0);
  assert.equal(await getPaidOutCents(world, provider), 88_200);
  await assertCleanAudit(world);
});

test("a lost refund is not paid out", async (t) => {
  const { world, provider } = await restoreAfter(t, createBalance, (lost) =>
    giveRefund(lost, 2000),
  );
  await sweepAfter(world, DAY);
  assert.equal(await getPaidOutCents(world, provider), 0);

  await recordFindings(world);
  await world.sweep();

  assert.equal(await getPaidOutCents(world, provider), 88_200);
  assert.equal((await world.processor.books.refunds()).length, 1);
});

test("recording a lost capture completes its job", async (t) => {
  const { world, provider, request } = await restoreAfter(t, bookJob, (lost) =>
    advanceTo(lost, "paid"),
  );

  await reconcile(world);

  assert.equal((await reread(provider, request)).status, "paid");
  await assertCleanAudit(world);
});

test("a lost capture on a job that is then cancelled is reported once, and ends with its refund", async (t) => {
  const { world, provider, request } = await restoreAfter(t, bookJob, (lost) =>
    advanceTo(lost, "paid"),
  );
  await cancel(provider, request, { reason: "backed_out" });
  assert.match(await recordFindings(world), /Settle it at the processor/);
  await sweepAfter(world, MINUTE);

  await world.processor.refund({
    ref: request.payment.id,
    refundRef: "manual",
    amountCents: 25_000,
  });
  await sweepAfter(world, MINUTE);

  await assertCleanAudit(world);
});

test("recording the hold of a lost job releases it", async (t) => {
  const { world } = await restoreAfter(t, bookJob, (lost) => bookJob(lost.world));

  await reconcile(world);

  const states = (await world.processor.books.charges()).map(({ state }) => state);
  assert.deepEqual(states, ["authorized", "voided"]);
});
