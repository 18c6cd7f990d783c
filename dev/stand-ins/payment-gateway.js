import { DECLINE_REASONS } from "@fourways/domain/schemas/payments";

import { DECLINED_CENTS } from "../test-cards.js";

const refusal = (status, code, message) => Object.assign(new Error(message), { status, code });

/**
 * A PaymentGateway that needs no server. `priceOf(quoteId)` gives a quote's cents, and
 * `statusOf(requestId)` tells a test where a payment stands.
 */
export function createLocalPaymentGateway(priceOf) {
  const statuses = new Map();

  function record(requestId, status) {
    statuses.set(requestId, status);
    return { status, processor_txn_id: `local_${requestId}` };
  }

  const settleAs = (status) => async (requestId) => {
    if (["authorized", status].includes(statuses.get(requestId))) return record(requestId, status);
    throw refusal(409, "wrong_status", "Nothing is held for this request.");
  };

  return {
    async authorize(requestId, quoteId) {
      if (priceOf(quoteId) !== DECLINED_CENTS) return record(requestId, "authorized");
      record(requestId, "failed");
      throw refusal(402, "declined", DECLINE_REASONS.declined);
    },
    capture: settleAs("captured"),
    void: settleAs("voided"),
    statusOf: (requestId) => statuses.get(requestId),
  };
}
