import { createDisputedJob, resolveDispute } from "#test/support/disputes";
import assert from "node:assert/strict";
import { after, afterEach, describe, test } from "node:test";

import { runPayouts } from "@fourways/backend/features/earnings/run-payouts";
import { DAY, HOUR, MINUTE } from "@fourways/domain/time";

import {
  assertCleanAudit,
  chargesOf,
  entriesOf,
  newsFor,
  operator,
  sweepAfter,
} from "#test/support/books";
import {
  createPayableJob,
  getPaidOutCents,
  giveRefund,
  paidJob,
  setUpPayouts,
} from "#test/support/earnings";
import { collect } from "#test/support/jobs";
import { enableQuirk, listFindings, omitMethods, recordFindings } from "#test/support/processor";
import { reread } from "#test/support/requests";
import { startWorld } from "#test/support/world";

const world = await startWorld();
const { faults, books } = world.processor;

// Once the operator has seen each finding, both ledgers must agree.
afterEach(async () => {
  faults.clear();
  await sweepAfter(world, 2 * MINUTE);
  await recordFindings(world);
  await assertCleanAudit(world);
});
after(world.close);

const getBalance = async ({ provider }) => (await provider.get("/payouts")).balance_cents;
const getRef = ({ request }) => request.payment.id;
const findCharge = async (job) => (await books.charges()).find(({ ref }) => ref === getRef(job));

async function createPaidOutJob() {
  const job = await createPayableJob(world);
  await setUpPayouts(job.provider);
  await runPayouts(world.context);
  await sweepAfter(world, HOUR);
  return job;
}

describe("a chargeback", () => {
  test("comes off the earnings and is queued once, however many servers see it", async () => {
    const job = await paidJob(world);
    await books.chargeBack(getRef(job), 10_000);

    await Promise.all([world.sweep(), world.sweep()]);
    await sweepAfter(world, DAY);

    assert.deepEqual((await entriesOf(world, job.request)).slice(1), [
      "refund -10000 = -1000 + -9000",
    ]);
    assert.deepEqual(await listFindings(world), ["chargeback 10000"]);
    assert.deepEqual((await newsFor(job.provider, job.request)).slice(2), ["Chargeback: $100.00"]);
  });

  test("fails the audit, both before and after a sweep has seen it", async () => {
    await books.chargeBack(getRef(await paidJob(world)), 25_000);
    assert.match((await operator(world, "payments audit")).output, /\$0\.00 charged back here/);

    await world.sweep();

    const { exitCode, output } = await operator(world, "payments audit");
    assert.equal(exitCode, 1);
    assert.match(output, /Chargeback, \$250\.00.*\n.*Problems: 1\./);
  });

  test("after the payout leaves the provider owing it", async () => {
    const job = await createPaidOutJob();
    await books.chargeBack(getRef(job), 25_000);
    await world.sweep();
    assert.equal(await getBalance(job), -22_500);
  });

  test("that no sweep has seen yet is not paid out", async () => {
    const job = await createPayableJob(world);
    await setUpPayouts(job.provider);
    await books.chargeBack(getRef(job), 25_000);

    await runPayouts(world.context);

    assert.equal(await getPaidOutCents(world, job.provider), 0);
  });

  test("months later is found without listChanges", async (t) => {
    omitMethods(t, world, ["listChanges"]);
    const job = await paidJob(world);
    await sweepAfter(world, 100 * DAY);
    await books.chargeBack(getRef(job), 25_000);

    await sweepAfter(world, 20 * DAY);

    assert.deepEqual(await listFindings(world), ["chargeback 25000"]);
  });

  test("that is won goes back to the provider", async () => {
    const job = await paidJob(world);
    for (const cents of [25_000, 0]) {
      await books.chargeBack(getRef(job), cents);
      await sweepAfter(world, MINUTE);
    }

    assert.equal(await getBalance(job), 22_500);
    assert.deepEqual(await listFindings(world), ["chargeback 25000", "chargeback_reversed 25000"]);
  });

  test("takes no more than a refund has left", async () => {
    const job = await paidJob(world);
    await giveRefund(job, 5000);
    await books.chargeBack(getRef(job), 25_000);

    await world.sweep();

    assert.equal(await getBalance(job), 0);
  });

  test("during a refund that then fails leaves the provider nothing", async () => {
    const job = await paidJob(world);
    faults.add("refund", () => ({ state: "pending" }), Infinity);
    await giveRefund(job, 25_000);
    await books.chargeBack(getRef(job), 25_000);
    await world.sweep();

    faults.clear();
    faults.add("refund", "decline");
    await sweepAfter(world, MINUTE);

    assert.equal(await getBalance(job), 0);
  });

  test("cannot also be refunded", async () => {
    const job = await paidJob(world);
    await books.chargeBack(getRef(job), 25_000);
    await world.sweep();

    await assert.rejects(giveRefund(job, 100), { code: "nothing_to_refund" });
    assert.equal((await findCharge(job)).refunded_cents, 0);
  });
});

describe("a capture that fails afterwards", () => {
  async function failCapture(job) {
    await books.failCapture(getRef(job));
    await world.sweep();
    return job;
  }

  test("comes off the earnings, is due again and is queued once", async () => {
    const job = await failCapture(await paidJob(world));
    await sweepAfter(world, DAY);

    assert.equal(await getBalance(job), 0);
    assert.equal((await reread(job.trucker, job.request)).due_cents, 25_000);
    assert.deepEqual(await listFindings(world), ["failed_capture 25000"]);
  });

  test("is paid again, and credited once", async () => {
    const job = await failCapture(await paidJob(world));

    await collect(job.trucker, job.request);

    assert.deepEqual(await chargesOf(world, job.request), ["declined 25000", "captured 25000"]);
    assert.equal(await getBalance(job), 22_500);
    assert.equal((await reread(job.provider, job.request)).net_cents, 22_500);
  });

  test("takes its refund with it", async () => {
    const job = await paidJob(world);
    await giveRefund(job, 5000);
    await failCapture(job);
    assert.equal((await reread(job.trucker, job.request)).refunded_cents, 0);
  });

  test("is due again less what was refunded", async () => {
    const job = await paidJob(world);
    await giveRefund(job, 5000);
    await failCapture(job);

    await collect(job.trucker, job.request);

    assert.deepEqual(await chargesOf(world, job.request), ["declined 25000", "captured 20000"]);
    assert.equal(await getBalance(job), 18_000);
  });

  test("leaves the decision on a dispute standing", async () => {
    const job = await createDisputedJob(world);
    await resolveDispute(world, job, "100");
    await failCapture(job);

    const { disputed, due_cents } = await reread(job.trucker, job.request);
    assert.deepEqual({ disputed, due_cents }, { disputed: false, due_cents: 15_000 });
  });

  test("leaves no receipt that says paid", async () => {
    const { trucker, request } = await failCapture(await paidJob(world));
    await assert.rejects(trucker.get(`/requests/${request.id}/receipt.json`), { status: 409 });
  });
});

describe("a capture of $10 out of $1,000", () => {
  function createShortJob() {
    faults.add("capture", (_act, args) => world.processor.capture({ ...args, amountCents: 1000 }));
    return paidJob(world, { quote: { price_cents: 100_000 } });
  }

  test("is credited as $10, and the rest is due", async () => {
    const { request } = await createShortJob();

    assert.deepEqual([request.status, request.due_cents], ["completed", 99_000]);
    assert.deepEqual(await chargesOf(world, request), ["captured 1000"]);
    assert.deepEqual(await entriesOf(world, request), ["job 1000 = 100 + 900"]);
    assert.deepEqual(await listFindings(world), ["short_capture 99000"]);
  });

  test("is paid once the rest is", async () => {
    const { trucker, request } = await createShortJob();

    await collect(trucker, request);

    assert.equal((await reread(trucker, request)).status, "paid");
    assert.deepEqual(await chargesOf(world, request), ["captured 1000", "captured 99000"]);
  });

  test("and its rest are one line of the receipt", async () => {
    const { trucker, request } = await createShortJob();
    await collect(trucker, request);

    const { lines } = await trucker.get(`/requests/${request.id}/receipt.json`);

    assert.deepEqual(
      lines.map(({ value }) => value),
      ["$1,000.00"],
    );
  });
});

describe("a refund", () => {
  for (const cents of [5000, 25_000]) {
    test(`of ${cents} cents that is reversed goes back to the earnings, and is queued once`, async () => {
      const job = await paidJob(world);
      await giveRefund(job, cents);
      await books.reverseRefund(
        (await books.refunds()).find(({ ref }) => ref === getRef(job)).refund_ref,
      );

      await world.sweep();
      await sweepAfter(world, DAY);

      const { refunded_cents, payment } = await reread(job.trucker, job.request);
      assert.deepEqual([refunded_cents, payment.status], [0, "captured"]);
      assert.equal(await getBalance(job), 22_500);
      assert.deepEqual(await listFindings(world), [`reversed_refund ${cents}`]);
    });
  }

  test("whose response is null stays pending, and happens once", async () => {
    const job = await paidJob(world);
    faults.add("refund", (act) => act().then(() => null));
    assert.equal((await giveRefund(job, 5000)).status, "pending");

    await world.sweep();

    assert.equal((await reread(job.trucker, job.request)).refunds[0].status, "refunded");
    assert.equal((await findCharge(job)).refunded_cents, 5000);
  });

  test("is not repeated after the processor has forgotten its key", async (t) => {
    enableQuirk(t, world, "forgotten_keys");
    const job = await paidJob(world);
    faults.add("refund", "lose_response");
    await giveRefund(job, 5000);

    await sweepAfter(world, 2 * DAY);

    assert.equal((await findCharge(job)).refunded_cents, 5000);
  });
});

describe("a payout", () => {
  const listStatuses = async ({ provider }) =>
    (await provider.get("/payouts")).items.map(({ status }) => status);

  test("account survives a malformed response to its set-up", async () => {
    const job = await createPayableJob(world);
    await setUpPayouts(job.provider);
    faults.add("startPayoutSetup", async () => ({}));

    await assert.rejects(job.provider.post("/payouts/setup"), { status: 504 });

    await runPayouts(world.context);
    assert.equal(await getPaidOutCents(world, job.provider), 22_500);
  });

  test("is not repeated after the processor has forgotten its key", async (t) => {
    enableQuirk(t, world, "forgotten_keys");
    const job = await createPayableJob(world);
    await setUpPayouts(job.provider);
    faults.add("payOut", "lose_response", Infinity);
    await runPayouts(world.context);

    await sweepAfter(world, 2 * DAY);

    assert.equal(await getPaidOutCents(world, job.provider), 22_500);
  });

  test("waits for funds that are not yet available, and is sent once", async (t) => {
    enableQuirk(t, world, "delayed_funds");
    const job = await createPaidOutJob();
    assert.deepEqual(await listStatuses(job), ["pending"]);

    await sweepAfter(world, 2 * DAY);

    assert.deepEqual(await listStatuses(job), ["paid"]);
    assert.equal(await getPaidOutCents(world, job.provider), 22_500);
  });

  describe("that is returned to the provider's account at the processor", () => {
    async function createReturnedPayout() {
      const job = await createPaidOutJob();
      await books.returnPayoutToAccount((await job.provider.get("/payouts")).items[0].id);
      await sweepAfter(world, DAY);
      await sweepAfter(world, HOUR);
      return job;
    }

    test("notifies the provider once", async () => {
      const { provider } = await createReturnedPayout();
      const { items } = await provider.get("/notifications");
      assert.equal(items.filter(({ title }) => title === "Your $225.00 payout failed").length, 1);
    });

    test("is among the console's failed payouts", async () => {
      const { provider } = await createReturnedPayout();
      const { failed_payouts } = await (await world.operator()).get("/console/api/money");
      assert.equal(
        failed_payouts.find(({ user_id }) => user_id === provider.id).amount_cents,
        22_500,
      );
    });

    test("is not sent a second time, and arrives once the bank details are fixed", async () => {
      const job = await createReturnedPayout();

      await setUpPayouts(job.provider);
      await sweepAfter(world, DAY);

      assert.deepEqual(await listStatuses(job), ["paid"]);
      assert.equal(await getPaidOutCents(world, job.provider), 22_500);
    });
  });
});
