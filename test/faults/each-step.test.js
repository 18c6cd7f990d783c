import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import { sql } from "@fourways/backend/platform/database";
import { RESPONSE_TIMEOUT } from "@fourways/domain/disputes";
import { DAY } from "@fourways/domain/time";

import { chargesOf, entriesOf } from "#test/support/books";
import { createDisputedJob } from "#test/support/disputes";
import { createPayableJob, giveRefund, paidJob, setUpPayouts } from "#test/support/earnings";
import {
  accept,
  addExtra,
  advanceTo,
  bookJob,
  cancel,
  quotedJob,
  takeStep,
} from "#test/support/jobs";
import { reread } from "#test/support/requests";
import { until } from "#test/support/until";

import { KILL_POINTS } from "./kill-points.js";
import { startRig } from "./rig.js";

const rig = await startRig();
after(() => rig.close());
const { books } = rig.processor;

/**
 * Each move of money: the processor's `method` if that is not its name, the table that records it,
 * a job that is ready for it, the call that makes it, and what must be true once it has happened.
 */
const MOVES = {
  authorize: {
    table: sql`payments`,
    prepare: () => quotedJob(rig),
    make: accept,
    // The sweep never assigns a job, so the trucker has to try again.
    needsRetry: true,
    async check({ request }) {
      const charges = await chargesOf(rig, request);
      assert.deepEqual(
        charges.filter((charge) => charge !== "voided 25000"),
        ["authorized 25000"],
      );
    },
  },
  capture: {
    table: sql`payments`,
    async prepare() {
      const job = await bookJob(rig);
      await advanceTo(job, "on_site");
      return job;
    },
    make: (job) => takeStep(job, "completed"),
    async check({ trucker, request }) {
      assert.equal((await reread(trucker, request)).status, "paid");
      assert.deepEqual(await chargesOf(rig, request), ["captured 25000"]);
      assert.deepEqual(await entriesOf(rig, request), ["job 25000 = 2500 + 22500"]);
    },
  },
  "the capture of a lower final amount": {
    method: "capture",
    table: sql`payments`,
    async prepare() {
      const job = await bookJob(rig);
      await advanceTo(job, "on_site");
      await addExtra(job, { amount_cents: 4500 });
      return job;
    },
    make: (job) => takeStep(job, "completed", { final_amount_cents: 20_005 }),
    async check({ trucker, request }) {
      assert.equal((await reread(trucker, request)).status, "paid");
      assert.deepEqual(await chargesOf(rig, request), ["captured 20005", "voided 4500"]);
      assert.deepEqual(await entriesOf(rig, request), ["job 20005 = 2001 + 18004"]);
    },
  },
  void: {
    table: sql`payments`,
    prepare: () => bookJob(rig),
    make: ({ trucker, request }) => cancel(trucker, request),
    async check({ trucker, request }) {
      assert.equal((await reread(trucker, request)).payment.status, "voided");
      assert.deepEqual(await chargesOf(rig, request), ["voided 25000"]);
    },
  },
  refund: {
    table: sql`refund_parts`,
    prepare: async () => ({ ...(await paidJob(rig)), refundId: randomUUID() }),
    make: (job) => giveRefund(job, 4000, { id: job.refundId }),
    async check({ request }) {
      const charge = (await books.charges()).find(({ ref }) => ref === request.payment.id);
      assert.equal(charge.refunded_cents, 4000);
      assert.deepEqual((await entriesOf(rig, request)).slice(1), ["refund -4000 = -400 + -3600"]);
    },
  },
  "the refund of an unanswered dispute": {
    method: "refund",
    table: sql`refund_parts`,
    async prepare() {
      const job = await createDisputedJob(rig);
      await rig.kill();
      rig.clock.advance(RESPONSE_TIMEOUT);
      return job;
    },
    make: () => rig.start(),
    isUnprompted: true,
    async check({ trucker, request }) {
      await until(async () => (await reread(trucker, request)).payment.status === "refunded");
      const charge = (await books.charges()).find(({ ref }) => ref === request.payment.id);
      assert.equal(charge.refunded_cents, 25_000);
      assert.deepEqual((await entriesOf(rig, request)).slice(1), [
        "refund -25000 = -2500 + -22500",
      ]);
      assert.equal((await reread(trucker, request)).disputes[0].outcome, "unanswered");
    },
  },
  payOut: {
    table: sql`payouts`,
    async prepare() {
      const job = await createPayableJob(rig);
      await setUpPayouts(job.provider);
      await rig.kill();
      rig.clock.advance(DAY);
      return job;
    },
    // The server pays out by itself, as soon as it finds that a day has passed.
    make: () => rig.start(),
    isUnprompted: true,
    async check({ provider }) {
      const isAnswered = ({ status }) => status !== "pending";
      await until(async () => (await provider.get("/payouts")).items.some(isAnswered));
      const sent = (await books.payouts()).filter((it) => it.account_ref.includes(provider.id));
      assert.deepEqual(
        sent.map(({ amount_cents }) => amount_cents),
        [22_500],
      );
    },
  },
};

// Payouts and disputes come first, because the days that they skip would lapse the holds.
for (const [name, move] of Object.entries(MOVES).reverse()) {
  for (const [index, [when, kill]] of Object.entries(KILL_POINTS).entries()) {
    test(
      `${name} happens once when the server is killed ${when}`,
      { timeout: 60_000 },
      async () => {
        const job = await move.prepare();
        const begin = () => void move.make(job).catch(() => {});

        await kill(rig, { table: move.table, method: move.method ?? name, begin });
        await rig.recover();

        const wasIntentLost = index === 0 && !move.isUnprompted;
        if (wasIntentLost || move.needsRetry) await move.make(job);
        await move.check(job);
      },
    );
  }
}
