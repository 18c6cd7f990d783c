import { MAIN_PATH, STEP_STATUSES } from "@fourways/domain/lifecycle";
import { TEST_CARDS } from "@fourways/dev/test-cards";

import { postRequest, sendQuote } from "./requests.js";

export const addCard = (trucker, card = TEST_CARDS.visa) =>
  trucker.post("/payment-methods", { token: card.token });

/**
 * An open request with one quote, and a trucker who has `card` to pay with. `trucker` and
 * `provider` are people, made here if not given; `request` and `quote` are fields to send.
 */
export async function quotedJob(world, given = {}) {
  const provider = given.provider ?? (await world.provider());
  const trucker = given.trucker ?? (await world.trucker());
  if (given.card || (await trucker.get("/payment-methods")).items.length === 0) {
    await addCard(trucker, given.card);
  }
  const request = await postRequest(trucker, given.request);
  return { trucker, provider, request, quote: await sendQuote(provider, request, given.quote) };
}

export const accept = ({ trucker, request, quote }, choice) =>
  trucker.post(`/requests/${request.id}/accept`, { quote_id: quote.id, ...choice });

/** As `quotedJob`, with the quote accepted. */
export async function bookJob(world, given) {
  const job = await quotedJob(world, given);
  return { ...job, request: await accept(job) };
}

export const takeStep = ({ provider, request }, status, fields) =>
  provider.post(`/requests/${request.id}/status`, { status, ...fields });

export const sendPosition = ({ provider, request }, position) =>
  provider.post(`/requests/${request.id}/position`, position);

/** The trucker's answer to On site: true authorizes the work, and false is "Nobody's here". */
export const answerArrival = ({ trucker, request }, present) =>
  trucker.post(`/requests/${request.id}/arrival`, { present });

/** Takes the provider's steps up to `status`. Updates `job.request`, and resolves to it. */
export async function advanceTo(job, status) {
  const ahead = MAIN_PATH.slice(
    MAIN_PATH.indexOf(job.request.status) + 1,
    MAIN_PATH.indexOf(status) + 1,
  );
  for (const step of STEP_STATUSES) {
    if (ahead.includes(step)) job.request = await takeStep(job, step);
  }
  return job.request;
}

export const cancel = (person, request, body = {}) =>
  person.post(`/requests/${request.id}/cancel`, body);

/** Retries a capture. From the trucker, it pays again for one that failed. */
export const collect = (person, request, choice) =>
  person.post("/payments/capture", { request_id: request.id, ...choice });

export const proposeExtra = ({ provider, request }, fields) =>
  provider.post(`/requests/${request.id}/extras`, {
    description: "Replace the valve stem",
    amount_cents: 4500,
    ...fields,
  });

/** Proposes extra work on a job that is on site, and has the trucker approve it. */
export async function addExtra(job, fields) {
  const extra = await proposeExtra(job, fields);
  return job.trucker.post(`/extras/${extra.id}/approve`);
}

/** Answers one of the processor's pages: "approve" or "deny" for the bank, "finish" for payouts. */
export const answerPage = (url, answer) =>
  fetch(url, { method: "POST", body: new URLSearchParams({ answer }) });
