import { addExtra, advanceTo, answerPage, bookJob } from "./jobs.js";

/** As `bookJob`, taken all the way to paid. `extras` are the fields of extra work to approve. */
export async function paidJob(world, { extras = [], ...given } = {}) {
  const job = await bookJob(world, given);
  await advanceTo(job, "on_site");
  for (const extra of extras) await addExtra(job, extra);
  await advanceTo(job, "paid");
  return job;
}

export const giveRefund = ({ provider, request }, amount_cents, fields) =>
  provider.post(`/requests/${request.id}/refunds`, {
    amount_cents,
    reason: "Arrived late",
    ...fields,
  });

export async function setUpPayouts(provider) {
  const { url } = await provider.post("/payouts/setup");
  await answerPage(url, "finish");
}
