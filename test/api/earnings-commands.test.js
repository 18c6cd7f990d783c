import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { runPayouts } from "@fourways/backend/features/earnings/run-payouts";

import { runAdmin } from "#test/support/admin";
import { worldForFile } from "#test/support/api-world";
import { createPayableJob, giveRefund, paidJob, setUpPayouts } from "#test/support/earnings";
import { reread } from "#test/support/requests";

const world = await worldForFile();

const refund = (...args) => runAdmin(world, "payments", "refund", ...args);

async function createJobWithPayoutAccount() {
  const job = await createPayableJob(world, { quote: { price_cents: 200_000 } });
  await setUpPayouts(job.provider);
  return job;
}

test("the operator pays out early", async () => {
  await createJobWithPayoutAccount();

  const payout = await runAdmin(world, "payouts", "run");

  assert.match(payout.stdout, /Sent 1 of 1 payouts, \$1,800\.00 in all/);
  assert.equal(payout.exitCode, 0);
});

test("a refund by receipt number that runs twice with one id is issued once", async () => {
  const { trucker, request } = await paidJob(world, { quote: { price_cents: 200_000 } });
  const { number } = await trucker.get(`/requests/${request.id}/receipt.json`);
  const args = [number, "--amount", "$1,250", "--reason", "Wrong tire", "--id", randomUUID()];

  for (const { stdout } of await Promise.all([refund(...args), refund(...args)])) {
    assert.match(stdout, /of \$1,250\.00 is done/);
  }
  assert.equal((await reread(trucker, request)).refunded_cents, 125_000);
});

test("a refund with no amount returns all that is left", async () => {
  const job = await paidJob(world, { quote: { price_cents: 200_000 } });
  await giveRefund(job, 125_000);

  const { stdout } = await refund(job.request.id, "--reason", "The rest");

  assert.match(stdout, /of \$750\.00 is done/);
  const { payment } = await reread(job.trucker, job.request);
  assert.equal(payment.status, "refunded");
  assert.equal((await world.processor.lookup({ ref: payment.id })).refundedCents, 200_000);
});

test("an operator's refund past the balance is deducted from later jobs", async () => {
  const { provider, request } = await createJobWithPayoutAccount();
  await runPayouts(world.context);

  await refund(request.id, "--reason", "Wrong tire");
  await createPayableJob(world, { provider });

  assert.equal((await provider.get("/payouts")).balance_cents, 22_500 - 180_000);
  assert.deepEqual(await runPayouts(world.context), []);
});

test("a refund that is mistyped says why, and moves nothing", async () => {
  const { trucker, request } = await paidJob(world);
  const mistakes = [
    [[request.id], /Give a reason/],
    [[request.id, "--reason", "Late", "--amount", ""], /Enter dollars and cents/],
    [["999", "--reason", "Late"], /job was not found/],
  ];

  await Promise.all(
    mistakes.map(async ([args, message]) => {
      const { exitCode, stderr } = await refund(...args);
      assert.match(stderr, message);
      assert.equal(exitCode, 1);
    }),
  );

  assert.deepEqual((await reread(trucker, request)).refunds, []);
});
