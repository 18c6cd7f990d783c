import { formatMoney } from "@fourways/domain/money";

import { recordEarning } from "#src/features/earnings/record-earning";
import { findCharged } from "#src/features/payments/payment-sql";
import {
  checkLater,
  isCollected,
  transitionPayment,
  stopChecking,
  totalOf,
} from "#src/features/payments/payment-state";
import { askAboutCharge, isReleased } from "#src/features/payments/processor";
import { lockRequest, transitionRequest } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";

import { announceChange, nameOfJob, tell } from "./announce.js";

/** Collects a payment that was committed as `capturing`. */
export async function capturePayment(context, payment) {
  const amountCents = payment.amount_cents;
  const charge = await askAboutCharge(context, "capture", payment, { amountCents });
  if (charge.state === "captured") return recordCapture(context, payment, charge);
  if (!isReleased(charge)) return checkLater(context, payment, charge);

  const uncollected = await recordFailure(context, payment, charge);
  if (uncollected) await releaseUncollected(context, uncollected);
}

/**
 * A refused capture can leave its hold standing. The trucker may pay again only once the processor
 * has said that this one is gone.
 */
export async function releaseUncollected(context, payment) {
  let charge = await askAboutCharge(context, "lookup", payment);
  if (charge.state === "authorized") charge = await askAboutCharge(context, "void", payment);

  if (charge.state === "captured") return recordCapture(context, payment, charge);
  if (isReleased(charge) || charge.state === "not_found") return stopChecking(context, payment);
  return checkLater(context, payment, charge);
}

const recordCapture = (context, payment, charge) =>
  transact(context, async (tx) => {
    const request = await lockRequest(tx, payment.request_id);
    const captured = await transitionPayment(tx, payment, "captured", charge);
    if (!captured) return;

    await recordEarning(tx, {
      payment_id: payment.id,
      request_id: request.id,
      provider_id: request.provider_id,
      kind: payment.kind,
      gross_cents: payment.amount_cents,
    });

    const charged = await findCharged(tx.db, request.id);
    const isJobPaid = request.status === "completed" && charged.every(isCollected);
    if (isJobPaid) await transitionRequest(tx, request, "settle");
    else announceChange(tx, request);

    // A callout fee that is collected at once is already in the news of the cancellation.
    const isFeePaidLate = request.status === "cancelled" && payment.created_at > request.ended_at;
    if (isJobPaid || isFeePaidLate) {
      await tell(tx, request, [request.provider_id], {
        title: `Paid: ${formatMoney(totalOf(charged))}`,
        body: nameOfJob(request),
      });
    }
  });

const recordFailure = (context, payment, charge) =>
  transact(context, async (tx) => {
    const request = await lockRequest(tx, payment.request_id);
    const uncollected = await transitionPayment(tx, payment, "uncollected", charge);
    if (!uncollected) return null;

    const amount = formatMoney(payment.amount_cents);
    announceChange(tx, request);
    await tell(tx, request, [request.trucker_id], {
      title: "Your payment didn't go through",
      body: `${amount} is still due. Pick a card and pay again.`,
    });
    await tell(tx, request, [request.provider_id], {
      title: "The driver's payment didn't go through",
      body: `We've asked them to pay ${amount} again.`,
    });
    return uncollected;
  });
