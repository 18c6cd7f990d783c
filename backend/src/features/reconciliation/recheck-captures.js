import { after, MINUTE } from "@fourways/domain/time";

import { lockBalance } from "#src/features/earnings/balance-sql";
import { openFinding } from "#src/features/payments/findings";
import { findLedgerPayment } from "#src/features/payments/ledger-sql";
import { getNextCaptureRecheckTime } from "#src/features/payments/payment-schedule";
import { hasSameLedger } from "#src/features/payments/payment-state";
import { askAboutCharge, isReleased, UNKNOWN } from "#src/features/payments/processor";
import { lockRequest } from "#src/features/requests/request-access";
import { transact } from "#src/platform/context";
import { sweepRows } from "#src/platform/sweeps";

import { selectDueCaptures, updateRecheckTime } from "./capture-sql.js";
import { recordChargeback, recordFailedCapture, recordReversedRefunds } from "./reversals.js";

// Keeps a backlog within the processor's rate limit.
const MAX_LOOKUPS_PER_SWEEP = 100;
const RETRY_DELAY = MINUTE;

export const recheckDueCaptures = (context) =>
  sweepRows(
    context,
    (page) =>
      page.after ? [] : selectDueCaptures(context.db, context.clock.now(), MAX_LOOKUPS_PER_SWEEP),
    (payment) => recheckCapture(context, payment),
  );

/** Looks up a captured `payment` of ledger-sql.js, and records any money that has since moved. */
export async function recheckCapture(context, payment) {
  const charge = await askAboutCharge(context, "lookup", payment);
  const isSettled = hasChanged(payment, charge)
    ? await transact(context, (tx) => recordChanges(tx, payment, charge))
    : charge !== UNKNOWN;

  const now = context.clock.now();
  const recheckAt = isSettled
    ? getNextCaptureRecheckTime(payment.captured_at, now)
    : after(now, RETRY_DELAY);
  await updateRecheckTime(context.db, payment, recheckAt);
}

// Nobody owes anything for a failed capture that was refunded in full.
const hasFailed = (payment, charge) => payment.state === "captured" && isReleased(charge);

/** An amount that the processor omits is taken to be ours. */
const getAmounts = (payment, charge) => ({
  refundedCents: charge.refundedCents ?? payment.min_refunded_cents,
  chargebackCents: charge.chargebackCents ?? payment.chargeback_cents,
});

function hasChanged(payment, charge) {
  const { refundedCents, chargebackCents } = getAmounts(payment, charge);
  return (
    hasFailed(payment, charge) ||
    refundedCents !== payment.min_refunded_cents ||
    chargebackCents !== payment.chargeback_cents
  );
}

/** Resolves to false if `charge` may be out of date, because the payment was changing meanwhile. */
async function recordChanges(tx, payment, charge) {
  const request = await lockRequest(tx, payment.request_id);
  if (!hasSameLedger(payment, await findLedgerPayment(tx.db, payment.id))) return false;
  await lockBalance(tx.db, request.provider_id);

  const { refundedCents, chargebackCents } = getAmounts(payment, charge);
  const hasPendingRefund = payment.max_refunded_cents > payment.min_refunded_cents;
  if (hasFailed(payment, charge)) {
    if (!hasPendingRefund) await recordFailedCapture(tx, request, payment);
    return !hasPendingRefund;
  }

  if (refundedCents > payment.max_refunded_cents) {
    const amount_cents = refundedCents - payment.max_refunded_cents;
    await openFinding(tx, { kind: "unknown_refund", ref: payment.id, amount_cents }, request);
  } else if (refundedCents < payment.min_refunded_cents && !hasPendingRefund) {
    await recordReversedRefunds(tx, request, payment, payment.min_refunded_cents - refundedCents);
  }
  await recordChargeback(tx, request, payment, chargebackCents);
  return !hasPendingRefund;
}
