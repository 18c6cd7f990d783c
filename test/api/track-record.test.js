import assert from "node:assert/strict";
import { test } from "node:test";

import { selectProviderSummary } from "@fourways/backend/features/accounts/provider-summary-sql";
import { removeComment, removeRating } from "@fourways/backend/features/ratings/remove-rating";
import { COMMAND_LINE_ACTOR } from "@fourways/backend/platform/actors";
import { sql } from "@fourways/backend/platform/database";
import { MINUTE } from "@fourways/domain/time";
import { describeTrackRecord, getRatingScore } from "@fourways/domain/track-record";

import { worldForFile } from "#test/support/api-world";
import { giveRefund, paidJob } from "#test/support/earnings";
import { advanceTo, answerArrival, bookJob, cancel } from "#test/support/jobs";
import { reread } from "#test/support/requests";

const world = await worldForFile({ config: { rateLimitFactor: 10 } });

const getSummary = (provider) => selectProviderSummary(world.db, provider.id);
const getTrackRecord = async (provider) => (await getSummary(provider)).track_record;
const rateJob = ({ trucker, request }, stars) =>
  trucker.post(`/requests/${request.id}/rating`, { stars, comment: "Quick and careful." });

const NO_RECORD = { drivers_served: 0, on_time_percent: null, rating_avg: 0, rating_count: 0 };

test("50 refunded jobs with an accomplice earn no track record and no place in Top rated", async () => {
  const [provider, trucker] = [await world.provider(), await world.trucker()];
  for (let count = 0; count < 50; count++) {
    const job = await paidJob(world, { provider, trucker });
    await rateJob(job, 5);
    await giveRefund(job, job.quote.price_cents);
  }
  const honestJob = await paidJob(world);
  await rateJob(honestJob, 3);

  const summary = await getSummary(provider);
  assert.deepEqual([summary.rating_avg, summary.rating_count], [5, 50]);
  assert.deepEqual(summary.track_record, NO_RECORD);
  assert.ok(getRatingScore(summary) < getRatingScore(await getSummary(honestJob.provider)));
});

test("a job counts while $50 of it stays paid", async () => {
  const job = await paidJob(world, { quote: { price_cents: 5100 } });

  await giveRefund(job, 100);
  assert.equal((await getTrackRecord(job.provider)).drivers_served, 1);
  await giveRefund(job, 100);
  assert.deepEqual(await getTrackRecord(job.provider), NO_RECORD);
});

test("a driver counts once, by their latest rating", async () => {
  const first = await paidJob(world);
  await rateJob(first, 5);
  await rateJob(await paidJob(world, { provider: first.provider, trucker: first.trucker }), 2);

  assert.deepEqual(await getTrackRecord(first.provider), {
    ...NO_RECORD,
    drivers_served: 1,
    rating_avg: 2,
    rating_count: 1,
  });
});

async function createProviderWithDrivers(driverCount) {
  const provider = await world.provider();
  await Promise.all(Array.from({ length: driverCount }, () => paidJob(world, { provider })));
  return provider;
}

test("the share on time is not shown for four drivers", async () => {
  const provider = await createProviderWithDrivers(4);
  assert.equal(describeTrackRecord(await getSummary(provider)), "4 drivers served");
});

const passPromiseBy = ({ quote }, minutes) =>
  world.clock.advance((quote.eta_minutes + minutes) * MINUTE);

const SIXTH_JOBS = [
  {
    outcome: "arriving 9 minutes late",
    expected: "6 drivers served · 100% on time",
    play(job) {
      passPromiseBy(job, 9);
      return advanceTo(job, "paid");
    },
  },
  {
    outcome: "arriving 11 minutes late",
    expected: "6 drivers served · 83% on time",
    play(job) {
      passPromiseBy(job, 11);
      return advanceTo(job, "paid");
    },
  },
  {
    outcome: "an On site that the driver contradicts until it is late",
    expected: "6 drivers served · 83% on time",
    async play(job) {
      await advanceTo(job, "on_site");
      await answerArrival(job, false);
      passPromiseBy(job, 11);
      await answerArrival(job, true);
      return advanceTo(job, "paid");
    },
  },
  {
    outcome: "a report that nobody came",
    expected: "6 drivers served · 83% on time",
    async play(job) {
      const { id } = await advanceTo(job, "paid");
      await job.trucker.post(`/requests/${id}/disputes`, {
        reason: "nobody_came",
        description: "I waited all night.",
      });
    },
  },
  {
    outcome: "a no-show",
    expected: "5 drivers served · 83% on time",
    async play(job) {
      await advanceTo(job, "en_route");
      passPromiseBy(job, 31);
      return cancel(job.trucker, job.request, { reason: "no_show" });
    },
  },
  {
    outcome: "a back-out",
    expected: "5 drivers served · 83% on time",
    play: (job) => cancel(job.provider, job.request, { reason: "backed_out", note: "Ice" }),
  },
];
for (const { outcome, expected, play } of SIXTH_JOBS) {
  test(`${outcome} after five jobs on time gives "${expected}"`, async () => {
    const job = await bookJob(world, { provider: await createProviderWithDrivers(5) });
    await play(job);
    assert.equal(describeTrackRecord((await reread(job.trucker, job.request)).provider), expected);
  });
}

async function rateAndRemove(remove) {
  const job = await paidJob(world);
  const { id } = await rateJob(job, 1);
  await remove(world.context, COMMAND_LINE_ACTOR, id, { reason: "Written by a rival" });
  return job;
}

test("a removed rating leaves both averages", async () => {
  const { provider } = await rateAndRemove(removeRating);
  const { rating_count, track_record } = await getSummary(provider);
  assert.deepEqual([rating_count, track_record.rating_count], [0, 0]);
});

test("a removed rating cannot be given again", async () => {
  await assert.rejects(rateJob(await rateAndRemove(removeRating), 1), { code: "already_rated" });
});

test("a removed comment leaves its stars", async () => {
  const { provider, request } = await rateAndRemove(removeComment);
  const { rating } = await reread(provider, request);
  assert.deepEqual([rating.stars, rating.comment], [1, null]);
});

test("the running totals equal a recount of every job", async () => {
  await rateJob(await paidJob(world), 4);
  const selectTotals = () =>
    world.db.all(sql`select * from track_records where driver_count <> 0 order by provider_id`);
  const runningTotals = await selectTotals();

  await world.db.run(sql`select rebuild_track_records()`);

  assert.deepEqual(runningTotals, await selectTotals());
});
