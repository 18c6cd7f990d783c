import { sql } from "@fourways/backend/platform/database";
import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { TEST_CARDS } from "@fourways/dev/test-cards";
import { DAY, HOUR, MINUTE } from "@fourways/domain/time";

import { assertCleanAudit, chargesOf, newsFor, sweepAfter } from "#test/support/books";
import {
  accept,
  addCard,
  addExtra,
  advanceTo,
  answerPage,
  bookJob,
  cancel,
  quotedJob,
} from "#test/support/jobs";
import { startMultiDayWorld } from "#test/support/money-world";
import { enableQuirk } from "#test/support/processor";
import { reread } from "#test/support/requests";

const world = await startMultiDayWorld();
const { faults, books } = world.processor;

/** The titles of a person's notifications, without the reminder that days of delay bring. */
const listNews = async (person, request) =>
  (await newsFor(person, request)).filter((title) => title !== "Is this job still going?");

const assertCharges = async (job, expected) =>
  assert.deepEqual(await chargesOf(world, job.request), expected);

async function getHolds({ provider, request }) {
  const { held_cents, unheld_cents } = await reread(provider, request);
  return { held_cents, unheld_cents };
}
const HELD = { held_cents: 25_000, unheld_cents: 0 };
const UNHELD = { held_cents: 0, unheld_cents: 25_000 };

test("a hold is renewed a day before the processor's expiry", async (t) => {
  enableQuirk(t, world, "early_expiry");
  const job = await bookJob(world);
  await sweepAfter(world, 23 * HOUR);
  await assertCharges(job, ["authorized 25000"]);

  await sweepAfter(world, HOUR);

  await assertCharges(job, ["voided 25000", "authorized 25000"]);
  assert.deepEqual(await getHolds(job), HELD);
});

test("a hold with no reported expiry is renewed before 4 days 18 hours", async () => {
  const omitExpiry = async (act) => ({ ...(await act()), expiresAt: undefined });
  for (const method of ["authorize", "lookup"]) faults.add(method, omitExpiry, Infinity);
  const job = await bookJob(world);

  await sweepAfter(world, 4 * DAY);

  await assertCharges(job, ["voided 25000", "authorized 25000"]);
});

test("a renewal tells the processor that the cardholder is absent", async (t) => {
  await bookJob(world);
  const authorize = t.mock.method(world.processor, "authorize");
  await sweepAfter(world, 6 * DAY);
  assert.equal(authorize.mock.calls[0].arguments[0].offSession, true);
});

test("Complete captures the renewed holds of a quote and its extra", async () => {
  const job = await bookJob(world);
  await advanceTo(job, "on_site");
  await addExtra(job);
  await sweepAfter(world, 6 * DAY);
  await sweepAfter(world, 2 * DAY);

  assert.equal((await advanceTo(job, "paid")).status, "paid");
  assert.deepEqual((await chargesOf(world, job.request)).sort(), [
    "captured 25000",
    "captured 4500",
    "voided 25000",
    "voided 4500",
  ]);
});

test("a hold that the bank drops early is renewed within 15 minutes", async () => {
  const job = await bookJob(world);
  await books.lapseHold(job.request.payment.id);
  await sweepAfter(world, 15 * MINUTE);
  await assertCharges(job, ["expired 25000", "authorized 25000"]);
});

test("several servers at once renew a hold once", async () => {
  const job = await bookJob(world);
  world.clock.advance(6 * DAY);
  await Promise.all([world.sweep(), world.sweep(), world.sweep()]);
  await assertCharges(job, ["voided 25000", "authorized 25000"]);
});

test("a renewal whose response was lost is released and tried again, with nobody alarmed", async () => {
  const job = await bookJob(world);
  faults.add("authorize", "lose_response");
  await sweepAfter(world, 6 * DAY);

  await sweepAfter(world, MINUTE);

  await assertCharges(job, ["voided 25000", "voided 25000", "authorized 25000"]);
  assert.deepEqual(await listNews(job.trucker, job.request), []);
});

for (const [name, endJob, expected] of [
  ["completed", (job) => advanceTo(job, "paid"), "captured 25000"],
  ["cancelled", (job) => cancel(job.trucker, job.request), "voided 25000"],
]) {
  test(`a job ${name} during a renewal keeps no second hold`, async () => {
    const job = await bookJob(world);
    const authorize = faults.pause("authorize");
    const sweeping = sweepAfter(world, 6 * DAY);
    await authorize.reached;

    await endJob(job);
    authorize.release();
    await sweeping;

    await assertCharges(job, [expected, "voided 25000"]);
  });
}

describe("a hold that cannot be renewed", () => {
  async function createUnheldJob() {
    const job = await bookJob(world);
    faults.add("authorize", "decline");
    await sweepAfter(world, 6 * DAY);
    return job;
  }

  const replaceHolds = ({ trucker, request }, choice) =>
    trucker.post(`/requests/${request.id}/hold`, choice);

  test("no longer reads as held", async () => {
    const job = await createUnheldJob();
    assert.deepEqual(await getHolds(job), UNHELD);
    await assertCharges(job, ["authorized 25000", "declined 25000"]);
  });

  test("asks the driver for a card and tells the provider not to roll, once", async () => {
    const { trucker, provider, request } = await createUnheldJob();
    await sweepAfter(world, HOUR);

    assert.deepEqual(await listNews(trucker, request), ["Your job needs a card"]);
    assert.deepEqual((await listNews(provider, request)).slice(1), [
      "Don't roll yet: payment isn't held",
    ]);
    assert.equal((await trucker.get("/requests")).items[0].payment_action, "new_card");
  });

  test("is replaced once on the card that the driver names", async () => {
    const job = await createUnheldJob();
    const choice = { payment_method_id: (await addCard(job.trucker, TEST_CARDS.mastercard)).id };

    await replaceHolds(job, choice);

    assert.equal((await replaceHolds(job, choice)).payment.card.last4, "4444");
    await assertCharges(job, ["voided 25000", "declined 25000", "authorized 25000"]);
    assert.equal((await listNews(job.provider, job.request)).at(-1), "Payment is held again");
  });

  test("is replaced through the bank's check, which a renewal cannot pass alone", async () => {
    const passBankCheck = (call) =>
      call().catch(({ action_url }) => answerPage(action_url, "approve").then(call));
    const job = await quotedJob(world, { card: TEST_CARDS.bankCheck });
    await passBankCheck(() => accept(job));
    await sweepAfter(world, 6 * DAY);
    assert.deepEqual(await getHolds(job), UNHELD);

    await passBankCheck(() => replaceHolds(job));

    await assertCharges(job, ["voided 25000", "voided 25000", "authorized 25000"]);
  });

  test("is still captured if the job is completed before it expires", async () => {
    const job = await createUnheldJob();
    assert.equal((await advanceTo(job, "paid")).payment.status, "captured");
    await assertCharges(job, ["captured 25000", "declined 25000"]);
  });

  test("is tried again once it has expired and left room on the card", async () => {
    const job = await createUnheldJob();
    await sweepAfter(world, DAY);
    assert.deepEqual(await getHolds(job), HELD);
  });

  test("stops reading as held at its expiry, even if the processor is silent", async () => {
    const job = await bookJob(world);
    faults.add("lookup", "fail", Infinity);
    await sweepAfter(world, 7 * DAY);
    assert.deepEqual(await getHolds(job), UNHELD);
  });

  test("is not placed again by itself if someone voided it at the processor", async () => {
    const job = await bookJob(world);
    await world.processor.void({ ref: job.request.payment.id });

    await sweepAfter(world, 15 * MINUTE);

    assert.deepEqual(await getHolds(job), UNHELD);
    await assertCharges(job, ["voided 25000"]);
    await assertCleanAudit(world);
  });
});

describe("a provider that is told to wait", () => {
  /** The hold fails 15 minutes into a 45-minute promise, and two more hours pass. */
  async function createWaitingJob(status = "assigned") {
    const provider = await world.provider({ callout_fee_cents: 7500 });
    const job = await bookJob(world, { provider });
    await advanceTo(job, status);
    await world.processor.void({ ref: job.request.payment.id });
    await sweepAfter(world, 15 * MINUTE);
    await sweepAfter(world, 2 * HOUR);
    return job;
  }

  const replaceHold = ({ trucker, request }) => trucker.post(`/requests/${request.id}/hold`);

  test("cannot be reported as a no-show", async () => {
    const { trucker, request } = await createWaitingJob();
    await assert.rejects(cancel(trucker, request, { reason: "no_show" }), /told to wait/);
  });

  test("can still be called off free, once a no-show would have been", async () => {
    const { trucker, request } = await createWaitingJob("en_route");
    assert.equal((await cancel(trucker, request)).total_cents, 0);
  });

  test("can back out with no mark on its track record", async () => {
    const { provider, request } = await createWaitingJob();
    await cancel(provider, request, { reason: "backed_out" });
    assert.equal(
      await world.db.run(sql`select from counted_jobs where request_id = ${request.id}`),
      0,
    );
  });

  test("gets its quoted minutes again from the new hold", async () => {
    const { promised_at } = await replaceHold(await createWaitingJob());
    assert.equal(Math.round((new Date(promised_at) - world.clock.now()) / MINUTE), 45);
  });

  test("keeps a promise that it had already missed", async () => {
    const job = await bookJob(world);
    faults.add("authorize", "decline");
    await sweepAfter(world, 6 * DAY);
    assert.equal((await replaceHold(job)).promised_at, job.request.promised_at);
  });
});
