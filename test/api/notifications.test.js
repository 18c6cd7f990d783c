import assert from "node:assert/strict";
import { test } from "node:test";

import { notifyAccount } from "@fourways/backend/features/notifications/notify-users";
import {
  PRUNE_EVERY,
  pruneNotifications,
} from "@fourways/backend/features/notifications/prune-notifications";
import { TEST_CARDS } from "@fourways/dev/test-cards";
import { DAY, HOUR } from "@fourways/domain/time";

import { worldForFile } from "#test/support/api-world";
import { accept, advanceTo, bookJob, cancel, proposeExtra, quotedJob } from "#test/support/jobs";
import { postRequest, sendQuote } from "#test/support/requests";
import { suspend } from "#test/support/trust";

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

test("a notification about the account has the field types that a 1.0 client expects", async () => {
  const provider = await world.provider();
  await notifyAccount(world.context, provider.id, { topic: "payouts", title: "A", body: "B" });

  const [{ type, topic, request_id, service_label }] = (await inboxOf(provider)).items;

  assert.deepEqual(
    [type, topic, request_id, service_label],
    ["status_changed", "payouts", "00000000-0000-0000-0000-000000000000", "Your account"],
  );
});

test("a withdrawn quote's entry says so, and offers no price", async () => {
  const { trucker, provider, quote } = await quotedJob(world);

  await provider.post(`/quotes/${quote.id}/withdraw`);

  const [{ title, body }] = (await inboxOf(trucker)).items;
  assert.deepEqual(
    [title, body],
    ["Quote withdrawn", "Quad Cities Tire sent a quote. It has since been withdrawn."],
  );
});

test("a back-out's notification gives its reason", async () => {
  const { trucker, provider, request } = await bookJob(world);

  await cancel(provider, request, { reason: "backed_out", note: "Our truck broke down" });

  assert.match((await inboxOf(trucker)).items[0].body, /Our truck broke down/);
});

const getTitles = (items) => items.map(({ title }) => title);

test("a shop's entries about a driver stay, anonymized, after that driver's deletion", async () => {
  const { trucker, provider } = await quotedJob(world);

  await trucker.delete("/me");

  const { items } = await inboxOf(provider);
  assert.deepEqual(getTitles(items), [
    "A request you quoted was cancelled",
    "Emergency lead: Towing",
  ]);
  assert.doesNotMatch(JSON.stringify(items), /Walcott/);
});

test("a shop's deletion anonymizes its own quote's entry, and leaves a rival's", async () => {
  const { trucker, provider, request } = await quotedJob(world);
  await sendQuote(await world.provider({ business_name: "Exit 284 Towing" }), request);

  await provider.delete("/me");

  const [rival, own] = (await inboxOf(trucker)).items;
  assert.equal(rival.title, "Exit 284 Towing sent a quote");
  assert.match(own.body, /^Quote from a deleted account/);
});

const getOutcome = (provider, request) => provider.get(`/requests/${request.id}/outcome`);

test("a lost request's outcome has the job's name and the shop's own quote, and nothing else", async () => {
  const job = await quotedJob(world);
  const loser = await world.provider();
  await sendQuote(loser, job.request, { price_cents: 31_000 });
  await accept(job);

  assert.deepEqual(await getOutcome(loser, job.request), {
    service_label: "Towing",
    service_icon: job.request.service_icon,
    reason: "taken",
    quote: { price_cents: 31_000, eta_minutes: 45, status: "declined" },
  });
});

const CAUSES_BY_REASON = {
  cancelled: ({ trucker, request }) => cancel(trucker, request),
  expired: () => world.clock.advance(2 * HOUR),
  off_duty: ({ provider }) => provider.put("/me/availability", { available: false }),
  unmatched: ({ provider }) =>
    provider.put("/me/profile", { ...provider.profile, radius_miles: 10 }),
  suspended: ({ provider }) => suspend(world, provider),
};

for (const [reason, cause] of Object.entries(CAUSES_BY_REASON)) {
  test(`a lead's outcome can be "${reason}"`, async () => {
    const [trucker, provider] = [await world.trucker(), await world.provider()];
    const request = await postRequest(trucker);

    await cause({ trucker, provider, request });

    assert.equal((await getOutcome(provider, request)).reason, reason);
  });
}
