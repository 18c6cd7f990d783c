import assert from "node:assert/strict";
import { after, test } from "node:test";

import { clearVerifiedUntil } from "@fourways/backend/features/verification/verification-sql";
import { sql } from "@fourways/backend/platform/database";

import { readThread } from "#test/support/chat";
import { isUpright } from "#test/support/photos";
import { listEvents } from "#test/support/request-events";

import { manifest, readFixture, startUpgradedWorld } from "./fixture.js";

const world = await startUpgradedWorld();
after(world.close);
const { trucker, provider } = world.accounts;

const responses = readFixture("responses.jsonl")
  .trim()
  .split("\n")
  .map((line) => JSON.parse(line));

// Only a verified provider sees a lead's exact place, and no lead identifies its trucker.
await world.db.run(sql`update provider_profiles set verified_until = '2100-01-01'`);
for (const { path, body } of responses) {
  const pendingLeads = body.pending?.filter(({ reason }) => ["lead", "quoted"].includes(reason));
  for (const lead of path === "/leads" ? body.items : (pendingLeads ?? [])) {
    delete lead.trucker_id;
    for (const photo of lead.photos ?? []) delete photo.uploaded_by;
  }
  // A notification about someone else's unfinished request has lost its address.
  for (const item of body.pending ? body.items : []) {
    const request = await world.db.first(sql`
      select service_label from service_requests where id = ${item.request_id} and ended_at is null
        and trucker_id <> ${item.user_id} and provider_id is distinct from ${item.user_id}`);
    if (request) item.body = request.service_label;
  }
}

/** `actual` without the object fields that `expected` lacks, since a release may add fields. */
function omitNewFields(actual, expected) {
  if (Array.isArray(actual)) {
    return actual.map((item, index) => omitNewFields(item, expected?.[index]));
  }
  if (!(actual instanceof Object && expected instanceof Object)) return actual;
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, omitNewFields(actual[key], expected[key])]),
  );
}

for (const { account, path, body: expected } of responses) {
  test(`GET ${path} gives the ${account} every field that 1.0 did`, async () => {
    const actual = await world.accounts[account].get(path);
    assert.deepEqual(omitNewFields(actual, expected), expected);
  });
}

const downloadPhoto = (storageKey) => trucker.get(`/photos/${storageKey}`);

test("a request's photo and its final photo are served", async () => {
  const { photos } = await trucker.get(`/requests/${manifest.requestIds.paidWithExtras}`);
  const jpegs = await Promise.all(photos.map((photo) => downloadPhoto(photo.storage_key)));
  assert.deepEqual(await Promise.all(jpegs.map(isUpright)), [true, true]);
});

test("a chat photo is served", async () => {
  const messages = await readThread(trucker, { id: manifest.requestIds.enRoute });
  assert.ok(await isUpright(await downloadPhoto(messages.at(-1).image_key)));
});

test("a paid job's timeline becomes events with their actors", async () => {
  assert.deepEqual(await listEvents(world, manifest.requestIds.paidWithExtras), [
    ["post", "trucker", trucker.id],
    ["accept", "trucker", trucker.id],
    ["depart", "provider", provider.id],
    ["arrive", "provider", provider.id],
    ["complete", "provider", provider.id],
    ["settle", "system", null],
  ]);
});

const EXPECTED_EVENTS = {
  calledOff: ["call_off", "trucker", trucker.id],
  noShow: ["no_show", "trucker", trucker.id],
  backedOut: ["back_out", "provider", provider.id],
  expired: ["expire", "system", null],
  operatorCancelled: ["operator_cancel", "operator", null],
  operatorCompleted: ["operator_complete", "operator", null],
};

for (const [name, expected] of Object.entries(EXPECTED_EVENTS)) {
  test(`${expected[0]} on 1.0 is attributed to the ${expected[1]}`, async () => {
    const events = await listEvents(world, manifest.requestIds[name]);
    assert.deepEqual(
      events.find(([type]) => type === expected[0]),
      expected,
    );
  });
}

test("an unverified provider sees a request that was open on 1.0 roughly", async () => {
  const { competitor } = world.accounts;
  await clearVerifiedUntil(world.db, competitor.id);
  const [lead] = (await competitor.get("/leads")).items;
  assert.deepEqual([lead.lat, lead.lng, lead.address], [41.6, -90.8, "Near Walcott, IA"]);
});

test("jobs that were paid on 1.0 count toward the track record", async () => {
  const request = await trucker.get(`/requests/${manifest.requestIds.paidWithExtras}`);
  assert.equal(request.provider.track_record.drivers_served, 2);
});

test("a stored request has the time zone of its place", async () => {
  const { time_zone } = await trucker.get(`/requests/${manifest.requestIds.paidWithExtras}`);
  assert.equal(time_zone, "America/Chicago");
});

test("a job that was on site on 1.0 counts its 15 minutes from that step", async () => {
  const { arrived_at, timeline } = await trucker.get(`/requests/${manifest.requestIds.onSite}`);
  assert.equal(arrived_at, timeline.at(-1).at);
});
