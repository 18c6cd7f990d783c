import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";

import { waiveDebt } from "@fourways/backend/features/resolutions/waive-debt";
import { COMMAND_LINE_ACTOR } from "@fourways/backend/platform/actors";
import { DAY, HOUR, MINUTE } from "@fourways/domain/time";

import { chargesOf, newsFor, sweepAfter } from "#test/support/books";
import {
  createDisputedJob,
  reportProblem,
  resolveDispute,
  respondToDispute,
  withdrawDispute,
} from "#test/support/disputes";
import {
  createPayableJob,
  createUnpaidJob,
  giveRefund,
  paidJob,
  runPayoutAfter,
} from "#test/support/earnings";
import { advanceTo, answerArrival, bookJob, cancel } from "#test/support/jobs";
import { startMultiDayWorld } from "#test/support/money-world";
import { reread } from "#test/support/requests";
import { openSocket } from "#test/support/socket";

const world = await startMultiDayWorld();
const { faults } = world.processor;

const readRequest = ({ trucker, request }) => reread(trucker, request);

async function readOutcome(job) {
  const { disputes, refunded_cents } = await readRequest(job);
  return [disputes[0].outcome, refunded_cents];
}

async function createOnSiteJob(given) {
  const job = await bookJob(world, given);
  await advanceTo(job, "on_site");
  return job;
}

describe("held earnings", () => {
  test("an unverified provider's unauthorized work is payable seven days after its capture", async () => {
    const job = await paidJob(world);

    assert.equal(await runPayoutAfter(world, job, 7 * DAY - MINUTE), 0);
    assert.equal(await runPayoutAfter(world, job, MINUTE), 22_500);
  });

  async function getHoldHours({ provider }) {
    const [{ available_at, earned_at }] = (await provider.get("/earnings")).items;
    return (new Date(available_at) - new Date(earned_at)) / HOUR;
  }

  test("a verified provider's earnings are held for 48 hours", async () => {
    const job = await paidJob(world, { provider: await world.verifiedProvider() });

    assert.equal(await getHoldHours(job), 48);
  });

  test("authorized work is held for 48 hours", async () => {
    const job = await createOnSiteJob();
    await answerArrival(job, true);
    await advanceTo(job, "paid");

    assert.equal(await getHoldHours(job), 48);
  });

  test("held earnings cover their own job's refund", async () => {
    const job = await paidJob(world);

    assert.equal((await giveRefund(job, 25_000)).status, "refunded");
  });

  test("held earnings do not cover another job's refund", async () => {
    const job = await createPayableJob(world);
    await runPayoutAfter(world, job, 0);
    await paidJob(world, { provider: job.provider });

    await assert.rejects(giveRefund(job, 100), { code: "balance_too_low" });
  });

  test("the refund of a held job takes nothing from a payable one", async () => {
    const job = await createPayableJob(world);
    await giveRefund(await paidJob(world, { provider: job.provider }), 10_000);

    assert.equal(await runPayoutAfter(world, job, 0), 22_500);
  });

  test("the balance is split into held, frozen and payable cents", async () => {
    const { provider } = await paidJob(world, { quote: { price_cents: 10_000 } });
    await createDisputedJob(world, { provider, quote: { price_cents: 20_000 } });
    await createPayableJob(world, { provider, quote: { price_cents: 40_000 } });

    const payouts = await provider.get("/payouts");

    assert.deepEqual(
      [payouts.balance_cents, payouts.held_cents, payouts.frozen_cents, payouts.next_payout_cents],
      [63_000, 9000, 18_000, 36_000],
    );
  });
});

describe("reporting a problem", () => {
  test("a report freezes earnings that were already payable", async () => {
    const job = await createPayableJob(world);
    await reportProblem(job);

    assert.equal(await runPayoutAfter(world, job, DAY), 0);
  });

  test("the provider is notified", async () => {
    const { provider, request } = await createDisputedJob(world);

    assert.equal((await newsFor(provider, request)).at(-1), "Problem reported: Not fixed");
  });

  test("a job cannot be reported before On site", async () => {
    const job = await bookJob(world);
    await advanceTo(job, "en_route");

    await assert.rejects(reportProblem(job), { status: 409, code: "wrong_status" });
  });

  test("a callout fee can be reported", async () => {
    const provider = await world.provider({ callout_fee_cents: 7500 });
    const job = await bookJob(world, { provider });
    await advanceTo(job, "en_route");
    await cancel(job.trucker, job.request);

    assert.equal((await reportProblem(job)).status, "open");
  });

  test("the window closes 30 days after the capture", async () => {
    const [early, late] = [await paidJob(world), await paidJob(world)];

    world.clock.advance(30 * DAY - MINUTE);
    assert.equal((await reportProblem(early)).status, "open");
    world.clock.advance(MINUTE);
    await assert.rejects(reportProblem(late), { status: 409, code: "report_window_closed" });
  });

  test("a retry with the same id opens one dispute", async () => {
    const [job, id] = [await paidJob(world), randomUUID()];

    await Promise.all([reportProblem(job, { id }), reportProblem(job, { id })]);

    assert.equal((await readRequest(job)).disputes.length, 1);
  });

  test("a driver cannot report again after withdrawing", async () => {
    const job = await createDisputedJob(world);
    await withdrawDispute(job);

    await assert.rejects(reportProblem(job), { status: 409, code: "already_reported" });
  });

  test("the driver can book other help meanwhile", async () => {
    const job = await createOnSiteJob();
    await reportProblem(job);

    assert.equal((await bookJob(world, { trucker: job.trucker })).request.status, "assigned");
  });

  test("a report opens a chat that had closed", async () => {
    const job = await paidJob(world);
    world.clock.advance(2 * DAY);
    await reportProblem(job);

    const socket = await openSocket(world, job.provider);

    assert.equal((await socket.say(job.request, "Where are you now?")).seq, 1);
  });
});

describe('Complete over a standing "Nobody\'s here"', () => {
  async function completeAbsentJob() {
    const job = await createOnSiteJob();
    await answerArrival(job, false);
    const { disputes } = await advanceTo(job, "paid");
    return { ...job, dispute: disputes[0] };
  }

  test("captures, and opens a nobody_came dispute", async () => {
    const { request, dispute } = await completeAbsentJob();

    assert.deepEqual(
      [request.status, dispute.reason, dispute.status],
      ["paid", "nobody_came", "open"],
    );
  });

  test("does not use up the driver's own report", async () => {
    const job = await completeAbsentJob();
    await withdrawDispute(job);

    assert.equal((await reportProblem(job)).status, "open");
  });
});

describe("closing a dispute", () => {
  test("a withdrawal unfreezes the earnings", async () => {
    const job = await createDisputedJob(world);
    await withdrawDispute(job);

    assert.equal(await runPayoutAfter(world, job, 7 * DAY), 22_500);
  });

  test("a refund in full closes it", async () => {
    const job = await createDisputedJob(world);
    await giveRefund(job, 25_000);

    assert.deepEqual(await readOutcome(job), ["refunded", 25_000]);
  });

  test("a partial refund counts as a response, and leaves it open", async () => {
    const job = await createDisputedJob(world);
    await giveRefund(job, 6700);
    await sweepAfter(world, 4 * DAY);

    assert.deepEqual(await readOutcome(job), [null, 6700]);
  });

  test("a response cannot be replaced", async () => {
    const job = await createDisputedJob(world);
    await respondToDispute(job, "It held air.");

    assert.equal((await respondToDispute(job, "It held air.")).response, "It held air.");
    await assert.rejects(respondToDispute(job, "We never came."), { code: "already_responded" });
  });

  for (const [refund, expectedCents] of [
    ["$250", 0],
    ["100.00", 13_500],
    ["0", 22_500],
  ]) {
    test(`after the operator refunds ${refund}, the provider is paid ${expectedCents} cents`, async () => {
      const job = await createDisputedJob(world);
      await resolveDispute(world, job, refund);

      assert.equal(await runPayoutAfter(world, job, 7 * DAY), expectedCents);
    });
  }

  test("both sides read the operator's note", async () => {
    const job = await createDisputedJob(world);
    await resolveDispute(world, job, "0", "The photo shows a new stem.");

    for (const party of [job.trucker, job.provider]) {
      const [dispute] = (await reread(party, job.request)).disputes;
      assert.equal(dispute.note, "The photo shows a new stem.");
    }
  });

  test("two operators who decide at once refund once", async () => {
    const job = await createDisputedJob(world);

    await Promise.allSettled([
      resolveDispute(world, job, "100"),
      resolveDispute(world, job, "100"),
    ]);

    assert.deepEqual(await readOutcome(job), ["resolved", 10_000]);
  });

  test("a decision to refund more than was paid changes nothing", async () => {
    const job = await createDisputedJob(world);

    await assert.rejects(resolveDispute(world, job, "250.01"), /Only \$250\.00 is left/);
    assert.deepEqual(await readOutcome(job), [null, 0]);
  });

  test("a running job must be cancelled or completed before the decision", async () => {
    const job = await createOnSiteJob();
    await reportProblem(job);

    await assert.rejects(resolveDispute(world, job, "0"), { code: "job_running" });
  });

  test("a refund that the bank refuses opens it again", async () => {
    const job = await createDisputedJob(world);
    faults.add("refund", "decline");

    await assert.rejects(resolveDispute(world, job, "250"), { code: "refund_failed" });

    assert.equal(await runPayoutAfter(world, job, 8 * DAY), 0);
    assert.deepEqual(await readOutcome(job), [null, 0]);
  });
});

describe("timeouts", () => {
  test("72 silent hours refund what is frozen, once", async () => {
    const job = await createDisputedJob(world, { extras: [{ amount_cents: 4500 }] });

    await sweepAfter(world, 72 * HOUR - MINUTE);
    assert.deepEqual(await readOutcome(job), [null, 0]);
    await Promise.all([sweepAfter(world, MINUTE), world.sweep()]);
    assert.deepEqual(await readOutcome(job), ["unanswered", 29_500]);
  });

  test("72 silent hours refund nothing that was paid out", async () => {
    const job = await createPayableJob(world);
    await runPayoutAfter(world, job, 0);
    await reportProblem(job);
    await sweepAfter(world, 72 * HOUR);

    assert.deepEqual(await readOutcome(job), ["unanswered", 0]);
  });

  test("72 silent hours cancel a running job", async () => {
    const job = await createOnSiteJob();
    await reportProblem(job);
    await sweepAfter(world, 72 * HOUR);

    assert.equal((await readRequest(job)).status, "cancelled");
    assert.deepEqual(await chargesOf(world, job.request), ["voided 25000"]);
  });

  test("72 silent hours waive a charge that had failed", async () => {
    const job = await createUnpaidJob(world);
    await reportProblem(job);
    await sweepAfter(world, 72 * HOUR);

    assert.equal((await readRequest(job)).due_cents, 0);
  });

  test("an answered dispute unfreezes after 14 days", async () => {
    const job = await createDisputedJob(world);
    await respondToDispute(job);

    assert.equal(await runPayoutAfter(world, job, 14 * DAY - MINUTE), 0);
    assert.equal(await runPayoutAfter(world, job, MINUTE), 22_500);
    assert.deepEqual(await readOutcome(job), ["expired", 0]);
  });
});

describe("waiving a debt", () => {
  const waiveJobDebt = ({ request }) =>
    waiveDebt(world.context, COMMAND_LINE_ACTOR, request.id, { reason: "Paid in cash" });

  test("the driver can book again", async () => {
    const job = await createUnpaidJob(world);

    assert.equal(await waiveJobDebt(job), 25_000);

    assert.equal((await bookJob(world, { trucker: job.trucker })).request.status, "assigned");
  });

  test("the job moves to the provider's Past", async () => {
    const job = await createUnpaidJob(world);
    await waiveJobDebt(job);

    assert.equal((await job.provider.get("/requests?group=past")).items[0].id, job.request.id);
  });

  test("a paid job has nothing to waive", async () => {
    await assert.rejects(waiveJobDebt(await paidJob(world)), { code: "nothing_due" });
  });
});
