// Setup functions create server state through the API. Each takes the test's fixture (see
// createFixture), and stores the latest `request` and `quote` on it.

import { startSession } from "@fourways/backend/features/accounts/sessions";
import { runPayouts } from "@fourways/backend/features/earnings/run-payouts";
import { drawBlowout } from "@fourways/dev/seed/blowout-picture";
import { TEST_CARDS } from "@fourways/dev/test-cards";
import { NO_SHOW_GRACE, QUOTING_WINDOW } from "@fourways/domain/limits";
import { DAY, MINUTE, SECOND } from "@fourways/domain/time";

import { reportProblem } from "#test/support/disputes";
import { createPayableJob, giveRefund, setUpPayouts } from "#test/support/earnings";
import {
  accept,
  addCard,
  addExtra,
  advanceTo,
  answerArrival,
  cancel,
  proposeExtra,
  sendPosition,
} from "#test/support/jobs";
import { addPhoto } from "#test/support/photos";
import { postRequest, sendQuote } from "#test/support/requests";
import { openSocket } from "#test/support/socket";

// Fixed, so that dates and times have the same width in every run.
const START_TIME = Date.parse("2027-09-08T22:04:00-05:00");
const SCHEDULED_TIME = "2027-09-10T10:30:00-05:00";
const DAVENPORT = { lat: 41.5601, lng: -90.6203 };
const WILTON = { lat: 41.636, lng: -91.03 };
const TIRE_REQUEST = {
  service_type: "tire",
  answers: {
    problem: "blowout",
    positions: ["trailer_rear_right_outer"],
    size: "295/75R22.5",
    direction: "westbound",
    road_position: "shoulder",
    po_number: "88214",
  },
};
// The service type with the longest label.
const REPAIR_REQUEST = { service_type: "mechanical", answers: { problem: "derate" } };

export const TIRE_PHOTO = await drawBlowout();

/** Creates one user of each kind from `data` (see sample-data.js), and sets the server's clock. */
export async function createFixture(world, data) {
  world.clock.set(START_TIME);
  return {
    world,
    data,
    newUser: await world.newcomer(),
    trucker: await world.trucker(data.trucker),
    provider: await world.provider({
      ...data.provider,
      base: DAVENPORT,
      base_address: data.baseAddress,
    }),
  };
}

export async function saveCards({ trucker }) {
  await addCard(trucker, TEST_CARDS.mastercard);
  await addCard(trucker, TEST_CARDS.visa);
}

export const saveUncapturableCard = ({ trucker }) => addCard(trucker, TEST_CARDS.captureFails);

/** Creates two rated jobs on earlier days, and a payout for the first. Also saves a card. */
export async function createPastJobs({ world, data, trucker, provider }) {
  await setUpPayouts(provider);
  for (const { daysAgo, service, extras } of [
    { daysAgo: 4, service: TIRE_REQUEST, extras: [] },
    { daysAgo: 2, service: REPAIR_REQUEST, extras: [data.extra] },
  ]) {
    world.clock.set(START_TIME - daysAgo * DAY);
    await runPayouts(world.context);
    const request = { ...service, ...data.request };
    const job = await createPayableJob(world, {
      trucker,
      provider,
      request,
      quote: data.quote,
      extras,
    });
    await rateJob({ data, ...job });
  }
  world.clock.set(START_TIME);
}

export async function createTireRequest(fixture) {
  const { trucker, data } = fixture;
  fixture.request = await postRequest(trucker, { ...TIRE_REQUEST, ...data.request });
  await addPhoto(trucker, fixture.request, { photo: TIRE_PHOTO });
}

export async function createRepairRequest(fixture) {
  fixture.request = await postRequest(fixture.trucker, REPAIR_REQUEST);
}

export async function createTowRequest(fixture) {
  const destination = { ...DAVENPORT, address: fixture.data.baseAddress };
  fixture.request = await postRequest(fixture.trucker, {
    ...WILTON,
    urgency: "scheduled",
    scheduled_for: new Date(SCHEDULED_TIME),
    answers: { problem: "wont_move", unit: "tractor", destination },
  });
}

export async function createQuotedRequest(fixture) {
  await createTireRequest(fixture);
  const { provider, request, data } = fixture;
  fixture.quote = await sendQuote(provider, request, { ...data.quote, grade: "new" });
}

export async function addCheaperQuote({ world, data, request }) {
  const provider = await world.provider(data.secondProvider);
  await sendQuote(provider, request, { price_cents: data.quote.price_cents - 12_300 });
}

/** Returns a setup function that books a job and advances it to `status`. */
export const createJob = (status) => async (fixture) => {
  await createQuotedRequest(fixture);
  fixture.request = await accept(fixture);
  await advanceTo(fixture, status);
};

export const completeJob = (fixture) => advanceTo(fixture, "completed");

export const expireRequest = ({ world }) => world.clock.advance(QUOTING_WINDOW.emergency + MINUTE);

export const passArrivalDeadline = ({ world, request }) =>
  world.clock.set(Date.parse(request.promised_at) + NO_SHOW_GRACE + MINUTE);

export async function createScheduledJob(fixture) {
  await createTowRequest(fixture);
  fixture.quote = await sendQuote(fixture.provider, fixture.request, fixture.data.quote);
  fixture.request = await accept(fixture);
}

/** Moves to 12 minutes past the promise, with a new expected arrival and a position. */
export async function runLate(fixture) {
  const { world, provider, request } = fixture;
  world.clock.set(Date.parse(request.promised_at) + 12 * MINUTE);
  await provider.post(`/requests/${request.id}/eta`, { eta_minutes: 7 });
  await sendPosition(fixture, { lat: 41.597, lng: -90.686, recorded_at: world.clock.now() });
  world.clock.advance(20 * SECOND);
}

export const reportAbsence = (fixture) => answerArrival(fixture, false);

export const setUnavailable = ({ provider }) =>
  provider.put("/me/availability", { available: false });

export const addApprovedExtra = (fixture) => addExtra(fixture, fixture.data.extra);

export const addPendingExtra = (fixture) => proposeExtra(fixture, fixture.data.extra);

export const cancelRequest = ({ trucker, request }) => cancel(trucker, request);

export async function signInOtherPhones({ world, trucker }) {
  world.clock.set(START_TIME - 12 * DAY);
  await startSession(world.context, trucker.id, "Pixel 8");
  world.clock.set(START_TIME);
  await startSession(world.context, trucker.id, "iPad");
}

export const callOffJob = ({ trucker, request, quote }) =>
  cancel(trucker, request, { expected_fee_cents: quote.callout_fee_cents });

export const backOutOfJob = ({ provider, request, data }) =>
  cancel(provider, request, { reason: "backed_out", note: data.backOutReason });

export const rateJob = ({ trucker, request, data }) =>
  trucker.post(`/requests/${request.id}/rating`, { stars: 5, comment: data.comment });

export async function openDispute(fixture) {
  fixture.dispute = await reportProblem(fixture, { description: fixture.data.report });
}

export const addPartialRefund = (fixture) =>
  giveRefund(fixture, fixture.quote.price_cents / 4, { reason: fixture.data.refundReason });

export async function sendMessages({ world, data, trucker, provider, request }) {
  const truckerSocket = await openSocket(world, trucker);
  const providerSocket = await openSocket(world, provider);
  const photo = await addPhoto(trucker, request, { photo: TIRE_PHOTO, kind: "chat" });
  await providerSocket.say(request, "On my way. Can you send a photo?");
  await truckerSocket.say(request, { image_key: photo.storage_key });
  await truckerSocket.say(request, data.message);
  await providerSocket.say(request, "10 minutes out");
  truckerSocket.raw.close();
  providerSocket.raw.close();
}
