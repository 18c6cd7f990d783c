import { runPayouts } from "@fourways/backend/features/earnings/run-payouts";
import { sql } from "@fourways/backend/platform/database";
import { TEST_CARDS } from "@fourways/dev/test-cards";
import { sumOf } from "@fourways/domain/earnings";

import { sweepAfter } from "./books.js";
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

/** As `bookJob`, completed with a capture that fails. */
export async function createUnpaidJob(world, given) {
  const job = await bookJob(world, { card: TEST_CARDS.captureFails, ...given });
  await advanceTo(job, "completed");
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

/** Resolves to all that the provider's bank has been sent. */
export async function getPaidOutCents(world, provider) {
  const payouts = (await world.processor.books.payouts()).filter(
    ({ account_ref, state }) => account_ref.includes(provider.id) && state !== "failed",
  );
  return sumOf(payouts, "amount_cents");
}

/** As `getPaidOutCents`, once payouts have run after `delay`. */
export async function getPaidOutCentsAfter(world, provider, delay) {
  await sweepAfter(world, delay);
  await runPayouts(world.context);
  return getPaidOutCents(world, provider);
}

/** As `getPaidOutCentsAfter`, for a job's provider that may have no payout account yet. */
export async function runPayoutAfter(world, { provider }, delay) {
  await setUpPayouts(provider);
  return getPaidOutCentsAfter(world, provider, delay);
}
