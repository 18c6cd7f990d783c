import { SECOND } from "@fourways/domain/time";
import pTimeout from "p-timeout";

import { processorTimeout } from "#src/platform/errors";

import { PROCESSOR_RESPONSES } from "./processor-responses.js";

const CALL_TIMEOUT = 10 * SECOND;

/** The call may or may not have taken effect. This never means declined. */
export const UNKNOWN = Object.freeze({ state: "unknown" });

/**
 * Calls the operator's processor module. A throw, a timeout or a malformed response resolves to
 * `UNKNOWN`. `args.ref` is our id for a hold or a payout, committed before any call that moves money.
 */
export async function askProcessor({ processor, log }, method, args) {
  try {
    const call = Promise.resolve(processor[method](args));
    return PROCESSOR_RESPONSES[method].parse(await pTimeout(call, { milliseconds: CALL_TIMEOUT }));
  } catch (err) {
    log.warn({ err, method, ref: args.ref }, "no valid response from the processor");
    return UNKNOWN;
  }
}

/** As `askProcessor`, for a call that moves no money: `UNKNOWN` is a 504. */
export async function needProcessor(context, method, args) {
  const response = await askProcessor(context, method, args);
  if (response === UNKNOWN) {
    throw processorTimeout("The payment service isn't answering. Try again.");
  }
  return response;
}

/** Has the processor authorize, capture, void or look up a payment: a charge, or `UNKNOWN`. */
export function askAboutCharge(context, method, payment, args) {
  const { id: ref, processor_txn_id: txnId } = payment;
  return askProcessor(context, method, { ref, ...(txnId && { txnId }), ...args });
}

/** With the optional `lookupRefund`, a refund that the processor knows is never sent again. */
export async function sendRefund(context, args) {
  if (context.processor.lookupRefund) {
    const response = await askProcessor(context, "lookupRefund", args);
    if (response.state !== "not_found") return response;
  }
  return askProcessor(context, "refund", args);
}

/** Whether the charge holds no money, and never will. `not_found` does not prove that. */
export const isReleased = (charge) => ["voided", "expired", "declined"].includes(charge.state);

export const isRefundedInFull = (charge) => charge.refundedCents >= charge.capturedCents;
