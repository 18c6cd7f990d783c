import assert from "node:assert/strict";
import { after, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { sql } from "@fourways/backend/platform/database";
import fc from "fast-check";

import { runAdmin } from "#test/support/admin";
import { giveRefund, paidJob } from "#test/support/earnings";
import { addCard, advanceTo, bookJob, cancel } from "#test/support/jobs";

import { startRig } from "./rig.js";

const KILLS = 30;
const PAIRS = 12;

const rig = await startRig();
after(() => rig.close());

const JOURNEYS = [
  async (pair) => (await paidJob(rig, pair)).request,
  async (pair) => (await paidJob(rig, { ...pair, extras: [{ amount_cents: 4505 }] })).request,
  async (pair) => cancel(pair.trucker, (await bookJob(rig, pair)).request),
  async (pair) => cancel(pair.trucker, await advanceTo(await bookJob(rig, pair), "en_route")),
  async (pair) => {
    const job = await paidJob(rig, pair);
    await giveRefund(job, 3333);
    return job.request;
  },
];

/** A trucker and a provider, too far from the others to get their leads. */
async function newPair(index) {
  const base = { lat: 40, lng: -110 + 3 * index };
  const trucker = await rig.trucker();
  await addCard(trucker);
  return {
    trucker,
    provider: await rig.provider({ base, callout_fee_cents: 7500 }),
    request: base,
  };
}

/** Runs one job after another until the server stops answering. Any refusal is a failure. */
async function keepBusy(pair, firstJourney, onEnded) {
  try {
    for (let turn = firstJourney; ; turn++) onEnded(await JOURNEYS[turn % JOURNEYS.length](pair));
  } catch (error) {
    const isConnectionLost = error instanceof TypeError && error.cause;
    if (!isConnectionLost) throw error;
  }
}

const count = async (rows) => (await rig.db.first(sql`select count(*) from ${rows}`)).count;

test(
  `killed ${KILLS} times under load, the server loses no money`,
  { timeout: 600_000 },
  async (t) => {
    const pairs = await Promise.all(Array.from({ length: PAIRS }, (_, index) => newPair(index)));
    const seed = Number(process.env.SEED ?? 1);
    const delays = fc.sample(fc.nat(250), { seed, numRuns: KILLS, unbiased: true });
    const acknowledged = [];
    let interrupted = 0;

    for (const [round, delay] of delays.entries()) {
      let workers;
      const underWay = new Promise((resolve) => {
        const enough = acknowledged.length + PAIRS / 2;
        const onEnded = (request) => acknowledged.push(request) >= enough && resolve();
        workers = Promise.all(pairs.map((pair, index) => keepBusy(pair, round + index, onEnded)));
      });
      await Promise.race([underWay, workers]);
      await sleep(delay);
      await rig.kill();
      await workers;

      interrupted += await count(
        sql`payments where state in ('authorizing', 'capturing', 'voiding')`,
      );
      await rig.recover();
      assert.equal(await count(sql`service_requests where status = 'completed'`), 0);
    }

    for (const { id, status } of acknowledged) {
      assert.equal(await count(sql`service_requests where id = ${id} and status = ${status}`), 1);
    }
    const { taken, credited } = await rig.db.first(sql`
    select (select sum(captured_cents - refunded_cents) from processor.charges) as taken,
      (select sum(gross_cents) from earning_entries) as credited`);
    assert.equal(credited, taken);
    assert.equal((await runAdmin(rig, "payments", "audit")).exitCode, 0);

    assert.ok(interrupted > 0, "no kill came in the middle of a payment");
    t.diagnostic(
      `${acknowledged.length} jobs ended; ${interrupted} payments were cut off between steps`,
    );
  },
);
