import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { runPayouts } from "@fourways/backend/features/earnings/run-payouts";

import { runAdmin } from "#test/support/admin";
import { worldForFile } from "#test/support/api-world";
import { paidJob, setUpPayouts } from "#test/support/earnings";
import { reread } from "#test/support/requests";

const world = await worldForFile();

const refund = (...args) => runAdmin(world, "payments", "refund", ...args);

test("the operator pays out early, then refunds past the balance, which later jobs make good", async () => {
  const { trucker, provider, request } = await paidJob(world, { quote: { price_cents: 200_000 } });
  const { number } = await trucker.get(`/requests/${request.id}/receipt.json`);
  await setUpPayouts(provider);

  const payout = await runAdmin(world, "payouts", "run");
  assert.match(payout.stdout, /Sent 1 of 1 payouts, \$1,800\.00 in all/);
  assert.equal(payout.exitCode, 0);

  const part = [number, "--amount", "$1,250", "--reason", "Wrong tire", "--id", randomUUID()];
  for (const { stdout } of await Promise.all([refund(...part), refund(...part)])) {
    assert.match(stdout, /of \$1,250\.00 is done/);
  }
  assert.match((await refund(request.id, "--reason", "The rest")).stdout, /of \$750\.00 is done/);

  assert.equal((await reread(trucker, request)).payment.status, "refunded");
  assert.equal((await world.processor.books.charges())[0].refunded_cents, 200_000);
  await paidJob(world, { provider });
  assert.equal((await provider.get("/payouts")).balance_cents, 22_500 - 180_000);
  assert.deepEqual(await runPayouts(world.context), []);
});

test("a refund that is mistyped says why, and moves nothing", async () => {
  const { trucker, request } = await paidJob(world);
  const mistakes = [
    [[request.id], /Give a reason/],
    [[request.id, "--reason", "Late", "--amount", ""], /Enter dollars and cents/],
    [["999", "--reason", "Late"], /receipt number was not found/],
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
