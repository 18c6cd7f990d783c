import assert from "node:assert/strict";
import { test } from "node:test";

import { systemClock } from "@fourways/backend/platform/context";
import { openDatabase, sql } from "@fourways/backend/platform/database";
import { createLogger } from "@fourways/backend/platform/logging";
import { ALERT_DELAY } from "@fourways/domain/alerts";
import { MINUTE, SECOND } from "@fourways/domain/time";

import { createShops } from "#test/support/alerts";
import { createTestDatabase } from "#test/support/database";
import { bookJob, cancel } from "#test/support/jobs";
import { northOf, peopleOf, WALCOTT } from "#test/support/people";
import { postRequest } from "#test/support/requests";
import { startServerProcess } from "#test/support/server-process";
import { until } from "#test/support/until";

const GATEWAY_DELAY_MS = 3 * SECOND;

/** Two production servers on one database, with a slow SMS gateway. */
async function startCluster(t) {
  const database = await createTestDatabase();
  const db = openDatabase({ url: database.url, log: createLogger("error") });
  const options = { databaseUrl: database.url, env: { SMS_DELAY_MS: GATEWAY_DELAY_MS } };
  let servers = [];
  let earlierTexts = [];

  const cluster = {
    ...peopleOf({
      context: { db, clock: systemClock },
      client: (token) => servers[0].client(token),
    }),
    async start() {
      servers = await Promise.all([startServerProcess(options), startServerProcess(options)]);
    },
    async kill() {
      earlierTexts = await cluster.getTexts();
      await Promise.all(servers.splice(0).map((server) => server.kill("SIGKILL")));
    },
    async getTexts() {
      const texts = await Promise.all(servers.map((server) => server.texts()));
      return [earlierTexts, ...texts].flat().sort((a, b) => a.sent_at - b.sent_at);
    },
    waitForTexts: (count) => until(async () => (await cluster.getTexts()).length >= count),
    async countTexts(people) {
      const texts = await cluster.getTexts();
      return people.map(({ phone }) => texts.filter(({ to }) => to === phone).length);
    },
    // These servers use the system clock, so the schedule moves back instead.
    skipTime: (milliseconds) =>
      db.run(sql`
        with skipped as (select ${milliseconds} * interval '1 ms' as time),
          waves as (update leads set next_wave_at = next_wave_at - time from skipped),
          others as (update alerts set due_at = due_at - time from skipped)
        update lead_alerts set due_at = due_at - time from skipped`),
  };
  t.after(() => cluster.kill().then(db.close).then(database.drop));
  await cluster.start();
  return cluster;
}

test("a kill while a wave is being sent neither repeats it nor loses the next", async (t) => {
  const cluster = await startCluster(t);
  const shops = await createShops(cluster, 41);
  await postRequest(await cluster.trucker());
  await cluster.skipTime(ALERT_DELAY);
  await cluster.waitForTexts(20);

  await cluster.kill();
  await cluster.start();
  await cluster.skipTime(3 * MINUTE);
  await cluster.waitForTexts(40);

  assert.deepEqual(await cluster.countTexts(shops), [...Array(40).fill(1), 0]);
});

test("the five minutes between lead alerts outlast a kill", async (t) => {
  const cluster = await startCluster(t);
  const [shop, trucker] = [await cluster.provider(), await cluster.trucker()];
  await postRequest(trucker);
  await cluster.skipTime(ALERT_DELAY);
  await cluster.waitForTexts(1);
  const newShop = await cluster.provider();
  await postRequest(trucker);

  await cluster.kill();
  await cluster.start();
  await cluster.skipTime(3 * MINUTE);
  await cluster.waitForTexts(2);
  assert.deepEqual(await cluster.countTexts([shop, newShop]), [1, 1]);

  await cluster.skipTime(3 * MINUTE);
  await cluster.waitForTexts(3);
  assert.deepEqual(await cluster.countTexts([shop, newShop]), [2, 1]);
});

test("after a kill, a job's alert does not wait for older leads that fill both servers", async (t) => {
  const cluster = await startCluster(t);
  const job = await bookJob(cluster);
  const places = [1, 2, 3, 4, 5, 6].map((index) => northOf(WALCOTT, index * 100));
  for (const base of places)
    await Promise.all(Array.from({ length: 20 }, () => cluster.provider({ base })));
  for (const place of places) await postRequest(await cluster.trucker(), place);
  await cancel(job.provider, job.request, { reason: "backed_out", note: "No parts" });

  await cluster.kill();
  await cluster.skipTime(ALERT_DELAY);
  await cluster.start();
  await cluster.waitForTexts(121);

  const texts = await cluster.getTexts();
  const backOut = texts.find(({ to }) => to === job.trucker.phone);
  assert.ok(backOut.sent_at - texts[0].sent_at < GATEWAY_DELAY_MS);
});
