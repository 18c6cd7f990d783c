import { sumOf } from "@fourways/domain/earnings";
import { formatMoney } from "@fourways/domain/money";
import { getCompanyPayerId } from "@fourways/domain/permissions";

import { alertPayer } from "#src/features/notifications/alert-payer";
import { alertText } from "#src/features/notifications/alert-text";
import { notifyUsers, prepareNotification } from "#src/features/notifications/notify-users";
import { publishNotifications } from "#src/features/notifications/push-notification";
import { recordProcessorChange } from "#src/features/payments/findings";
import {
  checkLater,
  isCollected,
  stopChecking,
  transitionPayment,
} from "#src/features/payments/payment-state";
import { askAboutCharge, isReleased } from "#src/features/payments/processor";
import { lockRequest } from "#src/features/requests/request-access";
import {
  incrementVersion,
  publishChange,
  recordEvent,
  transitionRequest,
} from "#src/features/requests/request-state";
import { SYSTEM_ACTOR } from "#src/platform/actors";
import { transact } from "#src/platform/context";

import { creditCapture, insertShortfall } from "./capture-sql.js";
import { lowerHold } from "./complete-sql.js";
import { describeJob } from "./describe-job.js";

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

    const isShort = charge.capturedCents < captured.amount_cents;
    const credited = isShort ? await recordShortfall(tx, request, captured, charge) : captured;
    const charged = await creditCapture(tx.db, request, credited, tx.clock.now());
    const isJobPaid = request.status === "completed" && charged.every(isCollected);
    if (isJobPaid) {
      await settleJob(tx, request, charged);
    } else {
      await incrementVersion(tx, request);
      publishChange(tx, request, "money");
    }

    if (charged.every(isCollected)) {
      await alertPayer(tx, request, {
        alert: alertText`Your receipt for ${{ cents: sumOf(charged, "amount_cents") }} is ready.`,
        enclosureName: "receipt",
      });
    }

    // A callout fee that is collected at once is already in the news of the cancellation.
    const isFeePaidLate =
      request.status === "cancelled" && payment.created_at > new Date(request.ended_at);
    if (isFeePaidLate) {
      await notifyUsers(tx, request, [request.provider_id], describePayment(request, charged));
    }
  });

async function settleJob(tx, request, charged) {
  const content = describePayment(request, charged);
  const notification = prepareNotification(tx, request, request.provider_id, content);
  await transitionRequest(tx, SYSTEM_ACTOR, request, "settle", { ctes: notification.ctes });
  publishNotifications(tx, notification);
}

function describePayment(request, charged) {
  const cents = sumOf(charged, "amount_cents");
  return {
    title: `Paid: ${formatMoney(cents)}`,
    body: describeJob(request),
    alert: alertText`Paid: ${{ cents }}.`,
  };
}

/** Lowers the payment to what was captured, and makes the rest due. Resolves to the payment. */
async function recordShortfall(tx, request, payment, { capturedCents }) {
  const amount_cents = payment.amount_cents - capturedCents;
  await lowerHold(tx.db, payment.id, capturedCents);
  await insertShortfall(tx.db, payment.id, amount_cents);
  await recordProcessorChange(tx, request, payment, { kind: "short_capture", amount_cents });
  await notifyOfAmountDue(tx, request, { ...payment, amount_cents });
  return { ...payment, amount_cents: capturedCents };
}

const recordFailure = (context, payment, charge) =>
  transact(context, async (tx) => {
    const request = await lockRequest(tx, payment.request_id);
    const uncollected = await transitionPayment(tx, payment, "uncollected", charge);
    if (!uncollected) return null;

    const details = { payment_id: payment.id, amount_cents: payment.amount_cents };
    await recordEvent(tx, SYSTEM_ACTOR, request, "fail_capture", details);
    publishChange(tx, request, "money");
    await notifyOfAmountDue(tx, request, payment);
    return uncollected;
  });

export async function notifyOfAmountDue(tx, request, payment) {
  const amount = formatMoney(payment.amount_cents);
  await notifyUsers(tx, request, [payment.payer_id], {
    title: "Your payment didn't go through",
    body: `${amount} is still due. Pick a card and pay again.`,
    alert: alertText`Your payment of ${{ cents: payment.amount_cents }} didn't go through.`,
  });
  const payerName = payment.payer_id === getCompanyPayerId(request) ? "company" : "driver";
  await notifyUsers(tx, request, [request.provider_id], {
    title: `The ${payerName}'s payment didn't go through`,
    body: `We've asked them to pay ${amount} again.`,
  });
}
