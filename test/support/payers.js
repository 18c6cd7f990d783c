import { randomUUID } from "node:crypto";

import { TEST_CARDS } from "@fourways/dev/test-cards";

import { accept, addCard, quotedJob } from "./jobs.js";

export const createPayerDetails = (fields) => ({
  name: "Lee Okafor",
  company: "Ozark Freight",
  email: `${randomUUID()}@ozark.example`,
  po_number: "88214",
  ...fields,
});

/** A client with the token of the request's payment link, and that link's `url`. */
export async function shareLink(world, { trucker, request }) {
  const { url } = await trucker.post(`/requests/${request.id}/payment-link`);
  return { ...world.client(new URL(url).hash.slice(1)), url };
}

export const revokeLink = ({ trucker, request }) =>
  trucker.delete(`/requests/${request.id}/payment-link`);

/** A client with a new payer's token, its details, and the `card` that it saved. */
export async function createPayer(world, { link, request }, { card, ...fields } = {}) {
  const details = createPayerDetails(fields);
  const { token } = await link.post(`/requests/${request.id}/payers`, details);
  const payer = world.client(token);
  return { ...payer, ...details, card: await addCard(payer, card ?? TEST_CARDS.mastercard) };
}

/** As `quotedJob`, with a `link` and a `payer` who has not booked. `given.payer` holds its fields. */
export async function createSharedJob(world, given = {}) {
  const job = await quotedJob(world, given);
  job.link = await shareLink(world, job);
  return { ...job, payer: await createPayer(world, job, given.payer) };
}

export const acceptAsPayer = (job, choice) => accept({ ...job, trucker: job.payer }, choice);

/** As `createSharedJob`, booked by the payer. */
export async function createCompanyJob(world, given) {
  const job = await createSharedJob(world, given);
  return { ...job, request: await acceptAsPayer(job) };
}

export const listPayerMessages = (world, { email, phone }) =>
  world.outbox.messages.filter(({ to }) => to === (phone ?? email));
