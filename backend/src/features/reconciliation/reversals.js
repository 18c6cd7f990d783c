import { formatMoney, platformFee } from "@fourways/domain/money";

import { notifyOfAmountDue } from "#src/features/bookings/capture-payment";
import { describeJob } from "#src/features/bookings/describe-job";
import { insertAdjustment } from "#src/features/earnings/entry-sql";
import { alertText } from "#src/features/notifications/alert-text";
import { notifyUsers } from "#src/features/notifications/notify-users";
import { recordProcessorChange } from "#src/features/payments/findings";
import { undoRefundPart } from "#src/features/refunds/settle-refund";
import { getPartyIds } from "#src/features/requests/request-state";

import {
  markCaptureFailed,
  markRefundPartReversed,
  selectCaptureEarnings,
  selectSettledRefundParts,
  updateChargeback,
} from "./capture-sql.js";

// Each function here takes a locked request, whose provider's balance is locked too.

/** Adds the entry that brings a capture's `earnings` to `grossCents`. */
async function adjustEarnings({ db, clock }, request, earnings, cause, grossCents) {
  if (grossCents === earnings.gross_cents) return;
  const entry = {
    payment_id: earnings.payment_id,
    cause,
    gross_cents: grossCents - earnings.gross_cents,
    fee_cents: platformFee(grossCents) - earnings.fee_cents,
  };
  await insertAdjustment(db, request, entry, clock.now());
}

/** The provider loses at most what refunds have left of the capture. */
export async function recordChargeback(tx, request, payment, chargebackCents) {
  const earnings = await selectCaptureEarnings(tx.db, payment);
  const leftCents = earnings.gross_cents + earnings.charged_back_cents - chargebackCents;
  await adjustEarnings(tx, request, earnings, "chargeback", Math.max(leftCents, 0));

  const addedCents = chargebackCents - payment.chargeback_cents;
  if (addedCents === 0) return;
  await updateChargeback(tx.db, payment.id, chargebackCents);

  const cents = Math.abs(addedCents);
  const kind = addedCents > 0 ? "chargeback" : "chargeback_reversed";
  await recordProcessorChange(tx, request, payment, { kind, amount_cents: cents });
  const alert =
    addedCents > 0
      ? alertText`The card's bank took back ${{ cents }}. Your share comes off your balance.`
      : alertText`The card's bank returned ${{ cents }}. Your share is back in your balance.`;
  await notifyUsers(tx, request, [request.provider_id], {
    title: `${addedCents > 0 ? "Chargeback" : "Chargeback reversed"}: ${formatMoney(cents)}`,
    body: `${describeJob(request)}. ${alert.text}`,
    alert,
  });
}

/** The whole payment is due again. Its refunds fail with it, since they had nothing to draw on. */
export async function recordFailedCapture(tx, request, payment) {
  await reverseRefundParts(tx, request, await selectSettledRefundParts(tx.db, payment.id));
  const earnings = await selectCaptureEarnings(tx.db, payment);
  await adjustEarnings(tx, request, earnings, "failed_capture", 0);
  await markCaptureFailed(tx.db, payment.id, tx.clock.now());

  const { amount_cents } = payment;
  await recordProcessorChange(tx, request, payment, { kind: "failed_capture", amount_cents });
  await notifyOfAmountDue(tx, request, payment);
}

/** Fails the refunds that add up to `reversedCents`. If none do, the audit reports the difference. */
export async function recordReversedRefunds(tx, request, payment, reversedCents) {
  const parts = findPartsWithTotal(
    await selectSettledRefundParts(tx.db, payment.id),
    reversedCents,
  );
  if (!parts) return;

  await reverseRefundParts(tx, request, parts);
  const change = { kind: "reversed_refund", amount_cents: reversedCents };
  await recordProcessorChange(tx, request, payment, change);
  await notifyUsers(tx, request, getPartyIds(request), {
    title: "A refund came back",
    body: `The card's bank returned the ${formatMoney(reversedCents)} refund. Support has been told.`,
    alert: alertText`A refund of ${{ cents: reversedCents }} didn't reach the card.`,
  });
}

/** `parts` come largest first. */
function findPartsWithTotal(parts, totalCents) {
  const chosen = [];
  let remainingCents = totalCents;
  for (const part of parts) {
    if (part.amount_cents > remainingCents) continue;
    chosen.push(part);
    remainingCents -= part.amount_cents;
  }
  return remainingCents === 0 ? chosen : null;
}

async function reverseRefundParts(tx, request, parts) {
  for (const part of parts) {
    await markRefundPartReversed(tx.db, part);
    await undoRefundPart(tx, request, part);
  }
}
