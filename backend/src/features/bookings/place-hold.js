import { hasPassed } from "@fourways/domain/time";

import { findPayment, selectPayerStanding } from "#src/features/payments/payment-sql";
import { movePayment, startPayment } from "#src/features/payments/payment-state";
import { askAboutCharge, askProcessor, UNKNOWN } from "#src/features/payments/processor";
import {
  balanceDue,
  noPaymentMethod,
  paymentInProgress,
  refusalFor,
} from "#src/features/payments/refusals";
import { lockOwnRequest, lockRequest } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";

import { voidPayment } from "./void-payment.js";

// Any other answer, or none, leaves the attempt abandoned.
const STATE_FOR_ANSWER = {
  authorized: "authorized",
  requires_action: "awaiting_bank",
  declined: "declined",
};

/**
 * Holds the price of a purchase on the trucker's selected card, in three steps: commit the attempt,
 * ask the processor with no transaction open, and commit its answer. A purchase is
 *
 *   item                      { kind, request_id, quote_id, extra_id }
 *   price(tx, request)        its cents, or null if it is paid for; throws if it can't be had
 *   grant(tx, request, hold)  gives the trucker what the hold is for; throws if it can't be had
 *
 * Resolves to what `grant` does, or to nothing if the purchase was already made.
 */
export async function placeHold(context, trucker, purchase) {
  const attempt = await transact(context, (tx) => openAttempt(tx, trucker, purchase));
  if (!attempt) return;

  const charge = await askForHold(context, attempt);

  const { granted, refusal } = await transact(context, (tx) =>
    recordAnswer(tx, purchase, attempt, charge),
  ).catch(async (error) => {
    await giveUp(context, attempt, charge);
    throw error;
  });
  if (refusal) throw refusal;
  return granted;
}

async function openAttempt(tx, trucker, { item, price }) {
  const request = await lockOwnRequest(tx, trucker, item.request_id);
  const { card, attempt, unpaid_request_id } = await selectPayerStanding(tx.db, trucker.id, item);

  // A repeated call carries on under the same ref, so it can't place a second hold.
  const isLive = attempt && !hasPassed(attempt.check_at, tx.clock.now());
  const isRepeat =
    isLive && attempt.quote_id === item.quote_id && attempt.method_ref === card?.method_ref;
  const resumed = isRepeat && (await movePayment(tx, attempt, "authorizing"));
  if (resumed) return resumed;

  const amount_cents = await price(tx, request);
  if (amount_cents === null) return null;
  if (isLive && attempt.state === "authorizing") throw paymentInProgress();
  if (unpaid_request_id && request.status === "open") throw balanceDue(unpaid_request_id);
  if (!card) throw noPaymentMethod();

  if (attempt) await movePayment(tx, attempt, "abandoned");
  return startPayment(tx, { ...item, trucker_id: trucker.id, amount_cents }, card);
}

function askForHold(context, attempt) {
  const isBackFromBank = attempt.action_url !== null;
  if (isBackFromBank) return askAboutCharge(context, "lookup", attempt);
  return askProcessor(context, "authorize", {
    ref: attempt.id,
    amountCents: attempt.amount_cents,
    currency: attempt.currency,
    methodRef: attempt.method_ref,
  });
}

// A refusal is returned when the answer should be committed, and thrown when it should not.
async function recordAnswer(tx, { price, grant }, attempt, charge) {
  const request = await lockRequest(tx, attempt.request_id);
  const state = STATE_FOR_ANSWER[charge.state] ?? "abandoned";
  const payment = await movePayment(tx, attempt, state, charge);
  if (payment?.state === "authorized") return { granted: await grant(tx, request, payment) };

  const wasGrantedToRepeat = (await price(tx, request)) === null;
  if (wasGrantedToRepeat) return {};
  if (payment) return { refusal: refusalFor(payment) };
  throw refusalFor(await findPayment(tx.db, attempt.id));
}

async function giveUp(context, attempt, charge) {
  const abandoned = await movePayment(context, attempt, "abandoned", charge);
  // The trucker does not wait twice on a silent processor. The sweep will void the hold.
  if (abandoned && charge !== UNKNOWN) await voidPayment(context, abandoned);
}
