import { sql } from "@fourways/backend/platform/database";
import { sumOf } from "@fourways/domain/earnings";

import { addExtra, advanceTo, answerPage, bookJob } from "./jobs.js";

/** As `bookJob`, taken all the way to paid. `extras` are the fields of extra work to approve. */
export async function paidJob(world, { extras = [], ...given } = {}) {
  const job = await bookJob(world, given);
  await advanceTo(job, "on_site");
  for (const extra of extras) await addExtra(job, extra);
  await advanceTo(job, "paid");
  return job;
}

/** As `paidJob`, with the hold on its earnings already over. */
export async function createPayableJob(world, given) {
  const job = await paidJob(world, given);
  await world.db.run(sql`
    update earning_entries set available_at = created_at where request_id = ${job.request.id}`);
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

/** What the processor has sent to the provider's bank. */
export async function getPaidOutCents({ processor }, provider) {
  const payouts = (await processor.books.payouts()).filter(
    ({ account_ref, state }) => account_ref.includes(provider.id) && state !== "failed",
  );
  return sumOf(payouts, "amount_cents");
}
