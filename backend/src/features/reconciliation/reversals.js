import { lowerHold } from "#src/features/bookings/complete-sql";
import { adjustEarnings, applyChargeback } from "#src/features/earnings/adjust-earnings";
import { formatMoney } from "@fourways/domain/money";

import { notifyOfAmountDue } from "#src/features/bookings/capture-payment";
import { describeJob } from "#src/features/bookings/describe-job";
import { creditRefundPart, selectCaptureEarnings } from "#src/features/earnings/entry-sql";
import { alertText } from "#src/features/notifications/alert-text";
import { notifyUsers } from "#src/features/notifications/notify-users";
import { recordProcessorChange } from "#src/features/payments/findings";
import { undoRefundPart } from "#src/features/refunds/settle-refund";
import { getPartyIds } from "#src/features/requests/request-state";

import {
  addWaivedCents,
  markCaptureFailed,
  markRefundPartReversed,
  selectSettledRefundParts,
  updateChargeback,
} from "./capture-sql.js";

// Each function here takes a locked request, whose provider's balance is locked too.

export async function recordChargeback(tx, request, payment, chargebackCents) {
  const addedCents = chargebackCents - payment.chargeback_cents;
  if (addedCents === 0) return;
  await updateChargeback(tx.db, payment.id, chargebackCents);
  await applyChargeback(tx, request, payment.id);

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

/** The payment is due again. Its refunds had nothing to draw on, so their amount is waived instead. */
export async function recordFailedCapture(tx, request, payment) {
  const { db, clock } = tx;
  const { id, amount_cents, min_refunded_cents: refundedCents } = payment;
  for (const part of await selectSettledRefundParts(db, id)) {
    await markRefundPartReversed(db, part);
    await creditRefundPart(db, request, part, clock.now());
  }
  const earnings = await selectCaptureEarnings(db, request.id, id);
  await adjustEarnings(tx, request, earnings, "failed_capture", 0);

  const dueCents = amount_cents - refundedCents;
  await markCaptureFailed(db, id, clock.now());
  await lowerHold(db, id, dueCents);
  await addWaivedCents(db, request.id, refundedCents);

  await recordProcessorChange(tx, request, payment, { kind: "failed_capture", amount_cents });
  await notifyOfAmountDue(tx, request, { ...payment, amount_cents: dueCents });
}

/** Fails the refunds that add up to `reversedCents`. If none do, the audit reports the difference. */
export async function recordReversedRefunds(tx, request, payment, reversedCents) {
  const parts = findPartsWithTotal(
    await selectSettledRefundParts(tx.db, payment.id),
    reversedCents,
  );
  if (!parts) return;

  for (const part of parts) {
    await markRefundPartReversed(tx.db, part);
    await undoRefundPart(tx, request, part);
  }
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
