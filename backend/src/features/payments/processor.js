import { SECOND } from "@fourways/domain/time";
import pTimeout from "p-timeout";

import { processorTimeout } from "#src/platform/errors";

/*
 * The PaymentProcessor port, which the operator supplies. Every method is async, and repeating a
 * call has no second effect. `ref` is our id for a hold or a payout, committed before the call.
 *
 *   startCardEntry({ userId })                        { url }
 *   saveMethod({ userId, token })                     { methodRef, brand, last4, expMonth, expYear } or null
 *   removeMethod({ methodRef })
 *   authorize({ ref, amountCents, currency, methodRef })   Charge
 *   capture({ ref, txnId, amountCents })              Charge; releases the rest of the hold
 *   void({ ref, txnId }), lookup({ ref, txnId })      Charge
 *   refund({ ref, txnId, refundRef, amountCents })    { state: refunded | pending | failed }
 *   startPayoutSetup({ userId })                      { accountRef, url }
 *   lookupPayoutAccount({ accountRef })               { ready }
 *   payOut({ ref, accountRef, amountCents }), lookupPayout({ ref })
 *                                                     { state: in_transit | paid | failed | not_found }
 *
 * A Charge is { state, txnId?, capturedCents?, refundedCents?, declineCode?, actionUrl? }. Its state
 * is one of authorized, captured, voided, expired, declined, requires_action, pending and not_found.
 */

const PATIENCE = 10 * SECOND;

/** The call may or may not have taken effect. This never means declined. */
export const UNKNOWN = Object.freeze({ state: "unknown" });

/** Calls the processor. A throw, or ten seconds of silence, resolves to `UNKNOWN`. */
export async function askProcessor({ processor, log }, method, args) {
  try {
    return await pTimeout(Promise.resolve(processor[method](args)), { milliseconds: PATIENCE });
  } catch (err) {
    log.warn({ err, method, ref: args.ref }, "the processor did not answer");
    return UNKNOWN;
  }
}

/** As `askProcessor`, for a call that moves no money: no answer is simply a 504. */
export async function needProcessor(context, method, args) {
  const answer = await askProcessor(context, method, args);
  if (answer === UNKNOWN) throw processorTimeout("The payment service isn't answering. Try again.");
  return answer;
}

/** Has the processor authorize, capture, void or look up a payment: a Charge, or `UNKNOWN`. */
export async function askAboutCharge(context, method, payment, args) {
  const { id: ref, processor_txn_id: txnId } = payment;
  return (
    (await askProcessor(context, method, { ref, ...(txnId && { txnId }), ...args })) ?? UNKNOWN
  );
}

/** Whether the charge holds no money, and never will. `not_found` does not prove that. */
export const isReleased = (charge) => ["voided", "expired", "declined"].includes(charge.state);
