import { hasPassed } from "@fourways/domain/time";

import {
  balanceDue,
  createAttemptError,
  noPaymentMethod,
  paymentInProgress,
} from "#src/features/payments/errors";
import { consumePayerQuota } from "#src/features/payments/link-quotas";
import { findPayment, selectPayerStanding } from "#src/features/payments/payment-sql";
import { startPayment, transitionPayment } from "#src/features/payments/payment-state";
import { askAboutCharge } from "#src/features/payments/processor";
import { getReturnUrl } from "#src/features/payments/return-urls";
import { lockRequest, lockRequestAs } from "#src/features/requests/request-access";
import { incrementVersion } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";

import { abandonAttempt } from "./void-payment.js";

// No other charge state decides an attempt, and nor does a timeout.
const PAYMENT_STATE_BY_CHARGE_STATE = {
  authorized: "authorized",
  requires_action: "awaiting_bank",
  declined: "declined",
};

/**
 * Holds the price of a purchase on one of the actor's cards, in three steps: commit the attempt,
 * call the processor with no transaction open, and commit its response. A purchase is
 *
 *   permission                  what the actor needs on the request
 *   item                        { kind, request_id, quote_id, extra_id, part?, renews_id? }
 *   getPrice(tx, request)       its cents, or null if it is paid for; throws if it is unavailable
 *   prepare(tx, request, attempt)  optional; runs just before the attempt becomes a hold
 *   fulfill(tx, request, hold)  applies what the hold pays for; throws if it is unavailable
 *
 * `choice` is the caller's `{ payment_method_id, return_to }`.
 * Resolves to the result of `fulfill`, or to nothing if the purchase was already made.
 */
export async function placeHold(context, actor, purchase, choice) {
  const returnUrl = getReturnUrl(context.config, choice.return_to);
  const opened = await transact(context, (tx) =>
    openAttempt(tx, actor, purchase, choice.payment_method_id),
  );
  if (opened.attempt) return finishAttempt(context, purchase, opened, returnUrl && { returnUrl });
}

/** The last two steps of `placeHold`. `options` are added to the arguments of `authorize`. */
export async function finishAttempt(context, purchase, { attempt, isShared }, options) {
  const charge = await requestHold(context, attempt, options);
  // The call that began the attempt may yet get its response, so this one must not abandon it.
  if (isShared && !PAYMENT_STATE_BY_CHARGE_STATE[charge.state]) throw paymentInProgress();

  const { result, error } = await transact(context, (tx) =>
    recordCharge(tx, purchase, attempt, charge),
  ).catch(async (thrown) => {
    await abandonAttempt(context, attempt, charge);
    throw thrown;
  });
  if (error) throw error;
  return result;
}

async function openAttempt(tx, actor, purchase, methodId) {
  const { permission, getPrice } = purchase;
  const item = { part: 0, renews_id: null, ...purchase.item };
  const request = await lockRequestAs(tx, actor, item.request_id, permission);
  const { card, earlier, unpaid_request_id } = await selectPayerStanding(
    tx.db,
    actor.id,
    item,
    methodId,
  );
  const isLive = earlier && !hasPassed(earlier.check_at, tx.clock.now());
  const isInFlight = isLive && earlier.state === "authorizing";

  const isSameCard = earlier?.payer_id === actor.id && earlier.method_ref === card?.method_ref;
  // A repeated call continues under the same ref, so it cannot place a second hold.
  if (isLive && isSameItem(earlier, item) && isSameCard) {
    if (isInFlight) return { attempt: earlier, isShared: true };
    await incrementVersion(tx, request);
    return { attempt: await transitionPayment(tx, earlier, "authorizing") };
  }

  const amount_cents = await getPrice(tx, request);
  if (amount_cents === null) return {};
  if (isInFlight) throw paymentInProgress();
  if (unpaid_request_id && request.status === "open") throw balanceDue(unpaid_request_id);
  if (!card) throw noPaymentMethod(methodId);
  await consumePayerQuota(tx, "holds", actor);

  if (earlier) await transitionPayment(tx, earlier, "abandoned");
  return { attempt: await startPayment(tx, { ...item, payer_id: actor.id, amount_cents }, card) };
}

const isSameItem = (attempt, item) =>
  ["quote_id", "part", "renews_id"].every((field) => attempt[field] === item[field]);

function requestHold(context, attempt, options) {
  const isBackFromBank = attempt.action_url !== null;
  if (isBackFromBank) return askAboutCharge(context, "lookup", attempt);
  return askAboutCharge(context, "authorize", attempt, {
    amountCents: attempt.amount_cents,
    currency: attempt.currency,
    methodRef: attempt.method_ref,
    ...options,
  });
}

// A returned `error` commits what was written. A thrown one abandons the attempt.
async function recordCharge(tx, { getPrice, prepare, fulfill }, attempt, charge) {
  const state = PAYMENT_STATE_BY_CHARGE_STATE[charge.state] ?? "abandoned";
  const request = await lockRequest(tx, attempt.request_id);
  if (state === "authorized") await prepare?.(tx, request, attempt);
  const payment = await transitionPayment(tx, attempt, state, charge);
  if (payment?.state === "authorized") return { result: await fulfill(tx, request, payment) };
  if (payment) await incrementVersion(tx, request);

  const wasFulfilledByRetry = (await getPrice(tx, request)) === null;
  if (wasFulfilledByRetry) return {};
  if (payment) return { error: createAttemptError(payment) };
  throw createAttemptError(await findPayment(tx.db, attempt.id));
}
