import assert from "node:assert/strict";
import { test } from "node:test";

import {
  PRUNE_EVERY,
  pruneNotifications,
} from "@fourways/backend/features/notifications/prune-notifications";
import { TEST_CARDS } from "@fourways/dev/test-cards";
import { DAY, HOUR } from "@fourways/domain/time";

import { worldForFile } from "#test/support/api-world";
import { advanceTo, bookJob, proposeExtra } from "#test/support/jobs";
import { postRequest, sendQuote } from "#test/support/requests";

const world = await worldForFile();

const inboxOf = (person, query = "") => person.get(`/notifications${query}`);
const pendingOf = async (person) =>
  (await inboxOf(person)).pending.map((item) => [
    item.reason,
    item.request_id,
    item.count,
    item.amount_cents,
  ]);

test("open leads and waiting quotes are pending, newest first, until the request lapses", async () => {
  const [trucker, provider, rival] = [
    await world.trucker(),
    await world.provider(),
    await world.provider(),
  ];
  const [first, second] = [await postRequest(trucker), await postRequest(trucker)];
  assert.deepEqual(await pendingOf(trucker), []);
  assert.deepEqual(await pendingOf(provider), [
    ["lead", second.id, 1, null],
    ["lead", first.id, 1, null],
  ]);

  await sendQuote(provider, first, { price_cents: 30_000 });
  await sendQuote(rival, first, { price_cents: 20_000 });
  assert.deepEqual(await pendingOf(trucker), [["quotes", first.id, 2, 20_000]]);
  assert.deepEqual(await pendingOf(provider), [
    ["quoted", first.id, 1, 30_000],
    ["lead", second.id, 1, null],
  ]);

  world.clock.advance(2 * HOUR);
  assert.deepEqual([await pendingOf(trucker), await pendingOf(provider)], [[], []]);
});

test("a job is active for both parties until it ends, and its extra work waits on the trucker", async () => {
  const job = await bookJob(world);
  const { id } = job.request;
  const activeOf = async (person) =>
    (await inboxOf(person)).active.map((item) => [item.request_id, item.status, item.other_party]);
  await advanceTo(job, "on_site");
  await proposeExtra(job, { amount_cents: 4800 });

  assert.deepEqual(await activeOf(job.trucker), [[id, "on_site", "Quad Cities Tire"]]);
  assert.deepEqual(await activeOf(job.provider), [[id, "on_site", "Dana Reyes"]]);
  assert.deepEqual(await pendingOf(job.trucker), [["extras", id, 1, 4800]]);

  await advanceTo(job, "completed");
  assert.deepEqual([await activeOf(job.trucker), await pendingOf(job.trucker)], [[], []]);
});

test("a failed payment is pending for both parties", async () => {
  const job = await bookJob(world, { card: TEST_CARDS.captureFails });

  await advanceTo(job, "completed");

  for (const person of [job.trucker, job.provider]) {
    assert.deepEqual(await pendingOf(person), [["payment_failed", job.request.id, 1, 25_000]]);
  }
});

test("history is paged newest first, and is marked read one by one or all at once", async () => {
  const [trucker, provider, other] = [
    await world.trucker(),
    await world.provider(),
    await world.provider(),
  ];
  const posted = [];
  for (let count = 0; count < 3; count++) posted.unshift((await postRequest(trucker)).id);

  const first = await inboxOf(provider, "?limit=2");
  const second = await inboxOf(provider, `?limit=2&cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map((item) => item.request_id),
    posted,
  );
  assert.deepEqual([first.unread, second.next], [3, null]);

  await other.post("/notifications/read", { ids: [first.items[0].id] });
  await provider.post("/notifications/read", { ids: [first.items[1].id] });
  assert.deepEqual(
    (await inboxOf(provider)).items.map((item) => item.read),
    [false, true, false],
  );

  await provider.post("/notifications/read");
  assert.deepEqual([(await inboxOf(provider)).unread, (await inboxOf(other)).unread], [0, 3]);
});

test("a day of pruning removes what is more than 90 days old", async () => {
  const [trucker, provider] = [await world.trucker(), await world.provider()];
  await postRequest(trucker);
  world.clock.advance(45 * DAY);
  const recent = await postRequest(trucker);
  await inboxOf(provider);
  world.clock.advance(45 * DAY);

  for (let passed = 0; passed < DAY; passed += PRUNE_EVERY) {
    world.clock.advance(PRUNE_EVERY);
    await pruneNotifications(world.context);
  }

  assert.deepEqual(
    (await inboxOf(provider)).items.map((item) => item.request_id),
    [recent.id],
  );
});
