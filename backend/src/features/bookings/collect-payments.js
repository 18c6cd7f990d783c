import { findCharged, findPayment, findUncollected } from "#src/features/payments/payment-sql";
import { isCollected, transitionPayment } from "#src/features/payments/payment-state";
import { declined, notCharged } from "#src/features/payments/errors";
import { notInThisState, readOwnRequest } from "#src/features/requests/request-state";

import { placeHold } from "./place-hold.js";
import { settlePayments } from "./settle-payments.js";

/**
 * Tries again to collect what a request has come to. For the trucker, it also charges the selected
 * card for whatever had failed. Resolves to a payment that is still open, or else to the job's own.
 */
export async function collectPayments(context, user, requestId) {
  const request = await readOwnRequest(context, user, requestId);
  const charged = await findCharged(context.db, request.id);
  if (charged.length === 0) throw notInThisState(request);

  const unfinished = charged.filter((payment) => payment.check_at);
  await settlePayments(context, unfinished);

  if (user.id === request.trucker_id) {
    const failed = charged.filter(({ state }) => state === "uncollected");
    for (const payment of failed) await payAgain(context, user, payment);
  }

  const payments = await findCharged(context.db, request.id);
  return payments.find((payment) => !isCollected(payment)) ?? payments[0];
}

async function payAgain(context, trucker, { kind, request_id, quote_id, extra_id }) {
  const item = { kind, request_id, quote_id, extra_id };
  const replacement = await placeHold(context, trucker, {
    item,
    async price(tx) {
      const failed = await findUncollected(tx.db, item);
      const mayStillBeHeld = failed?.check_at;
      if (mayStillBeHeld) throw notCharged();
      return failed?.amount_cents ?? null;
    },
    async grant(tx, _request, hold) {
      await transitionPayment(tx, await findUncollected(tx.db, item), "replaced");
      return transitionPayment(tx, hold, "capturing");
    },
  });
  if (!replacement) return;

  await settlePayments(context, [replacement]);
  const settled = await findPayment(context.db, replacement.id);
  if (settled.state === "uncollected") throw declined(settled);
}
