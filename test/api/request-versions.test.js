import assert from "node:assert/strict";
import { test } from "node:test";

import { TEST_CARDS } from "@fourways/dev/test-cards";
import { HOUR } from "@fourways/domain/time";

import { worldForFile } from "#test/support/api-world";
import { giveRefund, paidJob } from "#test/support/earnings";
import { accept, addCard, bookJob, quotedJob, takeStep } from "#test/support/jobs";
import { addPhoto } from "#test/support/photos";
import { reread, sendQuote } from "#test/support/requests";
import { openSocket } from "#test/support/socket";

const world = await worldForFile();

const rateJob = ({ trucker, request }) =>
  trucker.post(`/requests/${request.id}/rating`, { stars: 5 });
const withdrawQuote = ({ provider, quote }) => provider.post(`/quotes/${quote.id}/withdraw`);

const CHANGES = {
  "a quote": [quotedJob, async ({ request }) => sendQuote(await world.provider(), request)],
  "a withdrawal": [quotedJob, withdrawQuote],
  "going off duty": [
    quotedJob,
    ({ provider }) => provider.put("/me/availability", { available: false }),
  ],
  "a photo": [quotedJob, ({ trucker, request }) => addPhoto(trucker, request)],
  "a declined card": [
    quotedJob,
    async (job) => {
      await addCard(job.trucker, TEST_CARDS.declined);
      await assert.rejects(accept(job), { status: 402 });
    },
  ],
  expiry: [quotedJob, () => world.clock.advance(2 * HOUR)],
  "a step": [bookJob, (job) => takeStep(job, "en_route")],
  "a chat message": [
    bookJob,
    async ({ provider, request }) => (await openSocket(world, provider)).say(request, "Hi"),
  ],
  "a new business name": [
    bookJob,
    ({ provider }) =>
      provider.put("/me/profile", { ...provider.profile, business_name: "QC Tire" }),
  ],
  "a refund": [paidJob, (job) => giveRefund(job, 1000)],
  "a rating": [paidJob, rateJob],
  "the provider's deletion": [paidJob, ({ provider }) => provider.delete("/me")],
};

for (const [name, [createJob, changeJob]] of Object.entries(CHANGES)) {
  test(`${name} raises the request's version`, async () => {
    const job = await createJob(world);
    const before = await reread(job.trucker, job.request);

    await changeJob(job);

    assert.ok((await reread(job.trucker, job.request)).version > before.version);
  });
}

test("the sweep that records an expiry changes neither the view nor its version", async () => {
  const { trucker, request } = await quotedJob(world);
  world.clock.advance(2 * HOUR);
  const expected = await reread(trucker, request);

  await world.sweep();

  assert.deepEqual(await reread(trucker, request), expected);
});

test("a step's event has the version of the step's response", async () => {
  const job = await bookJob(world);
  const socket = await openSocket(world, job.provider);

  const { id: request_id, version } = await takeStep(job, "en_route");

  const expected = { type: "status", request_id, status: "en_route", version, change: "status" };
  assert.deepEqual(await socket.next("status"), expected);
});

test("a quote's event has the version that shows its change", async () => {
  const job = await quotedJob(world);
  const socket = await openSocket(world, job.trucker);

  await withdrawQuote(job);

  const { version } = await reread(job.trucker, job.request);
  assert.equal((await socket.next("quote")).version, version);
});

test("a rating's event says that it is not a change of status", async () => {
  const job = await paidJob(world);
  const socket = await openSocket(world, job.provider);

  await rateJob(job);

  assert.equal((await socket.next("status")).change, "rating");
});
