import { hasPassed } from "@fourways/domain/time";

import { findPayment, selectPayerStanding } from "#src/features/payments/payment-sql";
import { transitionPayment, startPayment } from "#src/features/payments/payment-state";
import { askAboutCharge, UNKNOWN } from "#src/features/payments/processor";
import {
  balanceDue,
  noPaymentMethod,
  paymentInProgress,
  refusalFor,
} from "#src/features/payments/errors";
import { lockOwnRequest, lockRequest } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";

import { voidPayment } from "./void-payment.js";

// No other answer decides anything, and nor does silence.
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
  const { attempt, isShared } = await transact(context, (tx) => openAttempt(tx, trucker, purchase));
  if (!attempt) return;

  const charge = await askForHold(context, attempt);
  // The call that began the attempt may yet be answered, so it is not this one's to abandon.
  if (isShared && !STATE_FOR_ANSWER[charge.state]) throw paymentInProgress();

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
  const { card, earlier, unpaid_request_id } = await selectPayerStanding(tx.db, trucker.id, item);
  const isLive = earlier && !hasPassed(earlier.check_at, tx.clock.now());
  const isInFlight = isLive && earlier.state === "authorizing";

  // A repeated call carries on under the same ref, so it can't place a second hold.
  if (isLive && earlier.quote_id === item.quote_id && earlier.method_ref === card?.method_ref) {
    if (isInFlight) return { attempt: earlier, isShared: true };
    const resumed = await transitionPayment(tx, earlier, "authorizing");
    if (resumed) return { attempt: resumed };
  }

  const amount_cents = await price(tx, request);
  if (amount_cents === null) return {};
  if (isInFlight) throw paymentInProgress();
  if (unpaid_request_id && request.status === "open") throw balanceDue(unpaid_request_id);
  if (!card) throw noPaymentMethod();

  if (earlier) await transitionPayment(tx, earlier, "abandoned");
  return {
    attempt: await startPayment(tx, { ...item, trucker_id: trucker.id, amount_cents }, card),
  };
}

function askForHold(context, attempt) {
  const isBackFromBank = attempt.action_url !== null;
  if (isBackFromBank) return askAboutCharge(context, "lookup", attempt);
  return askAboutCharge(context, "authorize", attempt, {
    amountCents: attempt.amount_cents,
    currency: attempt.currency,
    methodRef: attempt.method_ref,
  });
}

// A refusal that is returned keeps what was written. One that is thrown gives the attempt up.
async function recordAnswer(tx, { price, grant }, attempt, charge) {
  const state = STATE_FOR_ANSWER[charge.state] ?? "abandoned";
  const request = await lockRequest(tx, attempt.request_id);
  const payment = await transitionPayment(tx, attempt, state, charge);
  if (payment?.state === "authorized") return { granted: await grant(tx, request, payment) };

  const wasGrantedToRepeat = (await price(tx, request)) === null;
  if (wasGrantedToRepeat) return {};
  if (payment) return { refusal: refusalFor(payment) };
  throw refusalFor(await findPayment(tx.db, attempt.id));
}

async function giveUp(context, attempt, charge) {
  const abandoned = await transitionPayment(context, attempt, "abandoned", charge);
  // The trucker does not wait twice on a silent processor. The sweep will void the hold.
  if (abandoned && charge !== UNKNOWN) await voidPayment(context, abandoned);
}
