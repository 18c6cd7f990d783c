import { formatMoney } from "@fourways/domain/money";

import { lockBalance } from "#src/features/earnings/balance-sql";
import { insertAdjustment } from "#src/features/earnings/entry-sql";

import { insertRecordedPayout, selectEarningsPayableBy } from "./payout-sql.js";

/**
 * Adds the payout of a finding, and marks `amountCents` of the provider's earnings
 * as paid by it. Resolves to a sentence for the operator if the earnings fall short of it.
 */
export async function recordPayout(tx, { ref, provider_id, created_at }, amountCents) {
  await lockBalance(tx.db, provider_id);
  const covered = [];
  let remainingCents = amountCents;
  for (const capture of await selectEarningsPayableBy(tx.db, provider_id, created_at)) {
    if (remainingCents <= 0) break;
    covered.push(capture);
    remainingCents -= capture.cents;
  }

  const unmatched_cents = Math.max(remainingCents, 0);
  const payout = { id: ref, provider_id, amount_cents: amountCents, unmatched_cents, created_at };
  const paymentIds = covered.map(({ payment_id }) => payment_id);
  await insertRecordedPayout(tx.db, payout, paymentIds);
  if (remainingCents < 0) await carryForward(tx, payout, covered.at(-1), -remainingCents);

  if (unmatched_cents === 0) return null;
  return `${formatMoney(unmatched_cents)} of it matches no earnings here, and is not held against the provider.`;
}

/** Moves `cents` of a capture that the payout only partly covers back to the balance. */
async function carryForward({ db, clock }, payout, { payment_id, request_id }, cents) {
  const request = { id: request_id, provider_id: payout.provider_id };
  const entry = { payment_id, cause: "carried_forward", fee_cents: 0 };
  const now = clock.now();
  await insertAdjustment(db, request, { ...entry, gross_cents: cents }, now);
  await insertAdjustment(db, request, { ...entry, gross_cents: -cents, payout_id: payout.id }, now);
}
