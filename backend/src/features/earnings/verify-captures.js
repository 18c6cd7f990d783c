import pLimit from "p-limit";

import { scheduleLookups } from "#src/features/payments/ledger-sql";
import { askAboutCharge, isReleased, UNKNOWN } from "#src/features/payments/processor";

import { selectPayableCaptures } from "./payout-check-sql.js";

const LOOKUP_CONCURRENCY = 5;

const hasLostMoney = (payment, charge) =>
  isReleased(charge) ||
  charge.chargebackCents > payment.chargeback_cents ||
  charge.refundedCents > payment.max_refunded_cents;

/**
 * Whether the processor still has all the money that a provider's next payout would send. A capture
 * that has lost some is left to the reconciliation sweep.
 */
export async function verifyPayableCaptures(context, providerId) {
  const { db, clock } = context;
  const captures = await selectPayableCaptures(db, providerId, clock.now());
  const results = await pLimit(LOOKUP_CONCURRENCY).map(captures, async (payment) => {
    const charge = await askAboutCharge(context, "lookup", payment);
    if (!hasLostMoney(payment, charge)) return charge !== UNKNOWN;
    await scheduleLookups(db, [payment.id], clock.now());
    return false;
  });
  return results.every(Boolean);
}
