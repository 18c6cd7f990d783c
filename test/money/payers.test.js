import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { TEST_CARDS } from "@fourways/dev/test-cards";
import { DAY, MINUTE } from "@fourways/domain/time";

import { chargesOf, newsFor, operator, sweepAfter } from "#test/support/books";
import { reportProblem, resolveDispute } from "#test/support/disputes";
import { giveRefund } from "#test/support/earnings";
import {
  accept,
  addCard,
  addExtra,
  advanceTo,
  answerArrival,
  answerPage,
  bookJob,
  cancel,
  collect,
  proposeExtra,
} from "#test/support/jobs";
import { startMultiDayWorld } from "#test/support/money-world";
import {
  acceptAsPayer,
  createCompanyJob,
  createSharedJob,
  listPayerMessages,
  revokeLink,
} from "#test/support/payers";
import { recordFindings } from "#test/support/processor";
import { reread } from "#test/support/requests";
import { suspend } from "#test/support/trust";

const world = await startMultiDayWorld();
const { books } = world.processor;

const listHolds = async ({ request }) =>
  (await chargesOf(world, request)).filter((charge) => charge.startsWith("authorized"));

const getLatestCardRef = async () => (await books.charges()).at(-1).method_ref;

async function listSubjects({ payer }) {
  await world.sweep();
  return listPayerMessages(world, payer).map(({ subject }) => subject);
}

/** A job whose $250 quote is on the payer's Mastercard, and whose $45 extra is on the driver's Visa. */
async function createSplitJob() {
  const job = await createCompanyJob(world);
  await advanceTo(job, "on_site");
  await addExtra(job);
  await advanceTo(job, "paid");
  return job;
}

async function createCompanyDebt() {
  const job = await createCompanyJob(world, { payer: { card: TEST_CARDS.captureFails } });
  await advanceTo(job, "completed");
  return job;
}

describe("booking", () => {
  test("a payer's accept holds the payer's card", async () => {
    await createCompanyJob(world);
    assert.match(await getLatestCardRef(), /tok_mastercard$/);
  });

  test("the driver and the payer accepting at once leave one hold", async () => {
    const job = await createSharedJob(world);
    await Promise.allSettled([accept(job), acceptAsPayer(job)]);
    await sweepAfter(world, MINUTE);
    assert.deepEqual(await listHolds(job), ["authorized 25000"]);
  });

  test("neither can name the other's card", async () => {
    const job = await createSharedJob(world);
    const [driverCard] = (await job.trucker.get("/payment-methods")).items;
    const refusal = { code: "no_payment_method" };
    await assert.rejects(accept(job, { payment_method_id: job.payer.card.id }), refusal);
    await assert.rejects(acceptAsPayer(job, { payment_method_id: driverCard.id }), refusal);
  });

  test("revoking the link voids a hold that the payer's bank then approves", async () => {
    const job = await createSharedJob(world, { payer: { card: TEST_CARDS.bankCheck } });
    const { action_url } = await acceptAsPayer(job).catch((error) => error);
    await revokeLink(job);
    await answerPage(action_url, "approve");
    await sweepAfter(world, MINUTE);
    assert.deepEqual(await listHolds(job), []);
  });

  test("a bank check that a payer leaves sends nothing to the address that it typed", async () => {
    const job = await createSharedJob(world, { payer: { card: TEST_CARDS.bankCheck } });
    await assert.rejects(acceptAsPayer(job), { code: "action_required" });
    await sweepAfter(world, 16 * MINUTE);
    assert.deepEqual((await reread(job.payer, job.request)).payment_attempts, []);
    assert.deepEqual(await listSubjects(job), []);
  });

  test("a payer cannot book for a suspended driver, and is not told why", async () => {
    const job = await createSharedJob(world);
    await suspend(world, job.trucker, "Fraud");
    await assert.rejects(acceptAsPayer(job), { code: "suspended", message: /^(?!.*Fraud)/ });
  });

  test("a hold is renewed on the payer's card", async () => {
    const job = await createCompanyJob(world);
    await sweepAfter(world, 6.5 * DAY);
    assert.notEqual((await reread(job.payer, job.request)).payment.id, job.request.payment.id);
    assert.match(await getLatestCardRef(), /tok_mastercard$/);
  });
});

describe("extras", () => {
  async function approveAsPayer() {
    const job = await createCompanyJob(world);
    await advanceTo(job, "on_site");
    await addExtra({ ...job, trucker: job.payer });
    return job;
  }

  test("the payer is asked", async () => {
    const job = await createCompanyJob(world);
    await advanceTo(job, "on_site");
    await proposeExtra(job);
    assert.ok((await listSubjects(job)).includes("Approve $45.00 of extra work?"));
  });

  test("the payer's approval holds the payer's card", async () => {
    const job = await approveAsPayer();
    assert.equal((await reread(job.trucker, job.request)).payer.covered_cents, 29_500);
  });

  test("the payer's approval does not authorize the work", async () => {
    const job = await approveAsPayer();
    assert.equal((await reread(job.trucker, job.request)).work_authorized_at, null);
  });

  test("the driver's approval holds the driver's card", async () => {
    await createSplitJob();
    assert.match(await getLatestCardRef(), /tok_visa$/);
  });
});

describe("a job on two people's cards", () => {
  for (const [role, ownCard, otherCard] of [
    ["trucker", /Visa/, /Mastercard/],
    ["provider", /Visa/, /Mastercard/],
    ["payer", /Mastercard/, /Visa/],
  ]) {
    test(`shows the ${role} no ${otherCard.source}`, async () => {
      const job = await createSplitJob();
      for (const suffix of ["", "/receipt.json"]) {
        const json = JSON.stringify(await job[role].get(`/requests/${job.request.id}${suffix}`));
        assert.match(json, ownCard);
        assert.doesNotMatch(json, otherCard);
      }
    });
  }

  test("tells each only of their own part of a refund", async () => {
    const job = await createSplitJob();
    await giveRefund(job, 10_000);
    assert.ok((await newsFor(job.trucker, job.request)).includes("$45.00 refunded"));
    assert.ok((await listSubjects(job)).includes("$55.00 refunded"));
  });

  test("records a chargeback on the payer's card, and the driver owes nothing", async () => {
    const job = await createSplitJob();
    await books.chargeBack(job.request.payment.id, 25_000);
    await operator(world, "payments reconcile");
    const { chargeback_cents, due_cents } = await reread(job.trucker, job.request);
    await recordFindings(world);
    assert.deepEqual([chargeback_cents, due_cents], [25_000, 0]);
  });
});

describe("a payer's debt", () => {
  test("does not stop the driver's next booking", async () => {
    const { trucker } = await createCompanyDebt();
    assert.equal((await bookJob(world, { trucker })).request.status, "assigned");
  });

  test("is not left to a later account on the driver's address", async () => {
    const { trucker } = await createCompanyDebt();
    const { due_cents, address_retention_days } = await trucker.get("/me/deletion");
    assert.deepEqual([due_cents, address_retention_days], [0, null]);
  });

  test("can be paid by the payer after the driver's account is deleted", async () => {
    const job = await createCompanyDebt();
    await job.trucker.delete("/me");
    await sweepAfter(world, 2 * MINUTE);
    await addCard(job.payer);
    assert.equal((await collect(job.payer, job.request)).status, "captured");
  });

  test("can be paid by the driver, with the driver's card", async () => {
    const job = await createCompanyDebt();
    await collect(job.trucker, job.request);
    const { status, payer } = await reread(job.trucker, job.request);
    assert.deepEqual([status, payer.covered_cents], ["paid", 0]);
  });

  test("keeps the payer's contact for the operator, after its token has ended", async () => {
    const job = await createCompanyJob(world);
    await advanceTo(job, "paid");
    await world.processor.books.failCapture(job.request.payment.id);
    await world.sweep();
    await recordFindings(world);

    await sweepAfter(world, 31 * DAY);

    const { output } = await operator(world, `requests show ${job.request.number}`);
    assert.ok(
      output.includes(`Payer:  Ozark Freight  Lee Okafor  ${job.payer.email}  PO 88214`),
      output,
    );
  });

  test("is listed in the console under the company", async () => {
    const { request } = await createCompanyDebt();
    const { debts } = await (await world.operator()).get("/console/api/money");
    assert.equal(debts.find((debt) => debt.request_id === request.id).name, "Ozark Freight");
  });
});

test("a call-off charges the payer the callout fee", async () => {
  const provider = await world.provider({ callout_fee_cents: 7500 });
  const job = await createCompanyJob(world, { provider });
  await advanceTo(job, "en_route");
  assert.equal((await cancel(job.trucker, job.request)).payer.covered_cents, 7500);
  assert.ok((await listSubjects(job)).includes("The driver called off the job"));
});

test("the payer's card leaves the processor once the job is paid", async () => {
  const job = await createCompanyJob(world);
  const cardRef = await getLatestCardRef();
  await advanceTo(job, "paid");
  await world.sweep();
  assert.ok(!(await books.cards()).some((card) => card.method_ref === cardRef));
});

test("the payer is told when the job is completed over the driver's \"Nobody's here\"", async () => {
  const job = await createCompanyJob(world);
  await advanceTo(job, "on_site");
  await answerArrival(job, false);
  await advanceTo(job, "paid");
  assert.ok((await listSubjects(job)).includes("The driver reported a problem"));
});

test("a dispute's partial refund goes to the card of its reporter", async () => {
  const job = await createCompanyJob(world);
  await advanceTo(job, "on_site");
  await addExtra(job);
  await advanceTo(job, "paid");
  await reportProblem({ ...job, trucker: job.payer });

  await resolveDispute(world, job, "40");

  const [companyCharge, driverCharge] = (await books.charges()).slice(-2);
  const getRefundedCents = async ({ ref }) => (await world.processor.lookup({ ref })).refundedCents;
  assert.equal(await getRefundedCents(companyCharge), 4000);
  assert.equal(await getRefundedCents(driverCharge), 0);
});
