import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { TEST_CARDS } from "@fourways/dev/test-cards";
import { after, DAY, HOUR, MINUTE } from "@fourways/domain/time";

import { chargesOf, entriesOf, newsFor } from "#test/support/books";
import {
  addCard,
  addExtra,
  advanceTo,
  answerArrival,
  bookJob,
  cancel,
  collect,
  proposeExtra,
  takeStep,
} from "#test/support/jobs";
import { auditedWorld } from "#test/support/money-world";
import { northOf, WALCOTT } from "#test/support/people";
import { reread } from "#test/support/requests";

const world = await auditedWorld();

const YARD = northOf(WALCOTT, 11);
const WORK_STARTED = { status: 409, code: "work_started" };

/** A $2,450 job that is en route, promised in 45 minutes, with a $125 callout fee by default. */
async function createEnRouteJob({ calloutFeeCents = 12_500, ...given } = {}) {
  const provider = await world.provider({ callout_fee_cents: calloutFeeCents });
  const job = await bookJob(world, { provider, quote: { price_cents: 245_000 }, ...given });
  await advanceTo(job, "en_route");
  return job;
}

/** As `createEnRouteJob`, with On site tapped from `position`, if there is one. */
async function createOnSiteJob(position, given) {
  const job = await createEnRouteJob(given);
  return { ...job, request: await takeStep(job, "on_site", { position }) };
}

const completeFor = (job, final_amount_cents) => takeStep(job, "completed", { final_amount_cents });

async function listReceiptLines({ trucker, request }) {
  const { lines, total } = await trucker.get(`/requests/${request.id}/receipt.json`);
  return [...lines, total].map(({ label, value }) => `${label} ${value}`);
}

describe("arrival", () => {
  for (const [miles, expected] of [
    [0.99, true],
    [1.01, false],
  ]) {
    test(`On site from ${miles} miles away sets arrival_verified to ${expected}`, async () => {
      const { request } = await createOnSiteJob(northOf(WALCOTT, miles));
      assert.deepEqual([request.status, request.arrival_verified], ["on_site", expected]);
    });
  }

  test("a position that is accurate only to three miles verifies nothing", async () => {
    const { request } = await createOnSiteJob({ ...WALCOTT, accuracy_m: 5000 });
    assert.equal(request.arrival_verified, false);
  });

  test("repeating On site from the pin does not verify one tapped from the yard", async () => {
    const job = await createOnSiteJob(YARD);
    assert.deepEqual(await takeStep(job, "on_site", { position: WALCOTT }), job.request);
  });

  test("the trucker's yes verifies the arrival, and the provider is told", async () => {
    const job = await createOnSiteJob();
    const request = await answerArrival(job, true);

    assert.ok(request.arrival_verified && request.work_authorized_at);
    assert.equal((await newsFor(job.provider, request)).at(-1), "Work authorized");
  });

  test("Nobody's here is texted to the provider with no delay", async () => {
    const job = await createOnSiteJob(YARD);
    await answerArrival(job, false);
    await world.sweep();

    const texts = world.outbox.messages.filter(({ to }) => to === job.provider.phone);
    assert.ok(texts.some(({ text }) => text.includes("nobody's there")));
  });

  test("repeating Nobody's here does not restart its 15 minutes", async () => {
    const job = await createOnSiteJob(YARD);
    const expected = await answerArrival(job, false);
    world.clock.advance(10 * MINUTE);
    assert.deepEqual(await answerArrival(job, false), expected);
  });

  test("a yes withdraws Nobody's here", async () => {
    const job = await createOnSiteJob(YARD);
    await answerArrival(job, false);
    assert.equal((await answerArrival(job, true)).absence_reported_at, null);
  });

  test("a yes cannot be taken back", async () => {
    const job = await createOnSiteJob();
    await answerArrival(job, true);
    await assert.rejects(answerArrival(job, false), WORK_STARTED);
  });

  test("Nobody's here cannot be sent ahead of On site", async () => {
    const job = await createEnRouteJob();
    await assert.rejects(answerArrival(job, false), { status: 409, code: "wrong_status" });
  });

  test("declining an extra authorizes nothing", async () => {
    const job = await createOnSiteJob();
    const extra = await proposeExtra(job);
    await job.trucker.post(`/extras/${extra.id}/decline`);
    assert.equal((await reread(job.trucker, job.request)).work_authorized_at, null);
  });
});

describe("a trucker who calls off finished work", () => {
  const SETUPS = {
    "that they authorized": (job) => answerArrival(job, true),
    "on which they approved an extra": addExtra,
    "that they never answered for": () => world.clock.advance(2 * HOUR),
    async "just after answering Nobody's here"(job) {
      world.clock.advance(2 * HOUR);
      await answerArrival(job, false);
    },
  };

  for (const [description, setUp] of Object.entries(SETUPS)) {
    test(`${description} is refused, and pays in full`, async () => {
      const job = await createOnSiteJob(undefined, { calloutFeeCents: 0 });
      await setUp(job);

      await assert.rejects(cancel(job.trucker, job.request), WORK_STARTED);
      await assert.rejects(cancel(job.trucker, job.request, { reason: "no_show" }), WORK_STARTED);
      await takeStep(job, "completed");
      assert.equal((await chargesOf(world, job.request))[0], "captured 245000");
    });
  }
});

describe("a provider who taps On site from the yard", () => {
  test("cannot block the no-show report", async () => {
    const job = await createOnSiteJob(YARD, { calloutFeeCents: 90_000 });
    await answerArrival(job, false);
    world.clock.advance(75 * MINUTE);

    await cancel(job.trucker, job.request, { reason: "no_show" });
    assert.deepEqual(await chargesOf(world, job.request), ["voided 245000"]);
  });

  test("earns no callout fee by saying that the truck is gone", async () => {
    const job = await createOnSiteJob(YARD);
    await cancel(job.provider, job.request, { reason: "truck_gone" });
    assert.deepEqual(await chargesOf(world, job.request), ["voided 245000"]);
  });
});

describe("calling off is free", () => {
  test("at 88 minutes late, also for a 1.0 client that expects the fee", async () => {
    const job = await createEnRouteJob();
    world.clock.advance((45 + 88) * MINUTE);
    await cancel(job.trucker, job.request, { expected_fee_cents: 12_500 });
    assert.deepEqual(await chargesOf(world, job.request), ["voided 245000"]);
  });

  test("when the provider taps En route four days ahead", async () => {
    const request = { urgency: "scheduled", scheduled_for: after(world.clock.now(), 4 * DAY) };
    const job = await createEnRouteJob({ request });
    await cancel(job.trucker, job.request);
    assert.deepEqual(await chargesOf(world, job.request), ["voided 245000"]);
  });
});

describe("a provider who ends the job at the pin", () => {
  test("is paid the callout fee when the customer drove off", async () => {
    const job = await createOnSiteJob(WALCOTT);
    const request = await cancel(job.provider, job.request, { reason: "truck_gone" });

    assert.equal(request.ending, "truck_gone");
    assert.deepEqual(await entriesOf(world, request), ["callout_fee 12500 = 1250 + 11250"]);
  });

  test("is paid $250 of a $900 callout fee", async () => {
    const job = await createOnSiteJob(WALCOTT, { calloutFeeCents: 90_000 });
    await cancel(job.provider, job.request, { reason: "cannot_repair" });
    assert.deepEqual(await chargesOf(world, job.request), ["captured 25000"]);
  });

  test("is asked again if the fee on their screen no longer applies", async () => {
    const job = await createEnRouteJob();
    world.clock.advance(76 * MINUTE);
    await takeStep(job, "on_site", { position: WALCOTT });

    const body = { reason: "truck_gone", expected_fee_cents: 12_500 };
    await assert.rejects(cancel(job.provider, job.request, body), { code: "fee_changed" });
  });

  test("has the reason for the fee on the receipt", async () => {
    const job = await createOnSiteJob(WALCOTT);
    await cancel(job.provider, job.request, { reason: "truck_gone" });
    const { lines } = await job.trucker.get(`/requests/${job.request.id}/receipt.json`);
    assert.equal(lines[0].caption, "The provider arrived, and the truck was gone");
  });
});

describe("a lower final amount", () => {
  async function createJobWithExtras() {
    const job = await createOnSiteJob();
    await addExtra(job, { description: "Mud flap", amount_cents: 4800 });
    await addExtra(job, { description: "Valve stem", amount_cents: 2000 });
    return job;
  }

  test("comes off the newest hold first", async () => {
    const request = await completeFor(await createJobWithExtras(), 248_000);

    assert.deepEqual([request.status, request.total_cents], ["paid", 248_000]);
    const expected = ["captured 245000", "captured 3000", "voided 2000"];
    assert.deepEqual(await chargesOf(world, request), expected);
  });

  test("is what the platform's fee is taken from", async () => {
    const request = await completeFor(await createOnSiteJob(), 100);
    assert.deepEqual(await entriesOf(world, request), ["job 100 = 10 + 90"]);
  });

  test("is a line of the receipt, after all that was approved", async () => {
    const job = await createJobWithExtras();
    await completeFor(job, 248_000);

    assert.deepEqual(await listReceiptLines(job), [
      "Towing $2,450.00",
      "Mud flap $48.00",
      "Valve stem $20.00",
      "Price lowered -$38.00",
      "Total paid $2,480.00",
    ]);
  });

  test("is all that is paid again after a failed capture", async () => {
    const job = await createOnSiteJob(undefined, { card: TEST_CARDS.captureFails });
    await completeFor(job, 200_000);
    await addCard(job.trucker);
    await collect(job.trucker, job.request);
    assert.equal((await chargesOf(world, job.request)).at(-1), "captured 200000");
  });

  for (const cents of [99, 245_001]) {
    test(`of ${cents} cents is refused, and the job is unchanged`, async () => {
      const job = await createOnSiteJob();
      await proposeExtra(job);
      const expected = await reread(job.provider, job.request);

      await assert.rejects(completeFor(job, cents), { status: 422 });
      assert.deepEqual(await reread(job.provider, job.request), expected);
    });
  }

  test("can be sent again, but not changed", async () => {
    const job = await createOnSiteJob();
    const expected = await completeFor(job, 200_000);

    assert.deepEqual(await completeFor(job, 200_000), expected);
    await assert.rejects(completeFor(job, 190_000), { status: 409 });
  });
});

describe("an honest job is paid, with no dispute,", () => {
  async function assertPaidInFull(job) {
    const { status, captured_cents, disputes } = await takeStep(job, "completed");
    assert.deepEqual([status, captured_cents, disputes], ["paid", 245_000, []]);
  }

  test("with no GPS", async () => {
    const job = await createOnSiteJob();
    await answerArrival(job, true);
    await assertPaidInFull(job);
  });

  test("when the trucker's phone is dead and the provider has no GPS", async () => {
    const job = await createOnSiteJob();
    world.clock.advance(3 * HOUR);
    await assertPaidInFull(job);
  });

  test("on a dropped trailer with no driver", async () => {
    const job = await createOnSiteJob(WALCOTT);
    world.clock.advance(HOUR);
    await assertPaidInFull(job);
  });

  test("when a dispatcher taps On site from a desk before the truck is there", async () => {
    const job = await createOnSiteJob(YARD);
    await answerArrival(job, false);
    world.clock.advance(10 * MINUTE);
    await answerArrival(job, true);
    await assertPaidInFull(job);
  });
});
