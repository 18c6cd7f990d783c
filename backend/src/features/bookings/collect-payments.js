import { sumOf } from "@fourways/domain/earnings";
import { getPermissions } from "@fourways/domain/permissions";
import { describePartialPayment } from "@fourways/domain/schemas/payments";

import { findCharged, findPayment, findUncollected } from "#src/features/payments/payment-sql";
import { isCollected, transitionPayment } from "#src/features/payments/payment-state";
import { declined, notCharged } from "#src/features/payments/errors";
import { readRequestAs } from "#src/features/requests/request-access";
import { createStatusError, recordEvent } from "#src/features/requests/request-state";
import { ApiError } from "#src/platform/errors";

import { placeHold } from "./place-hold.js";
import { settlePayments } from "./settle-payments.js";

/**
 * Retries a request's captures. If `actor` may pay, it also charges the card of `choice` for each
 * one that failed. Resolves to a payment that is still uncollected, or else to the job's own.
 */
export async function collectPayments(context, actor, requestId, choice) {
  const request = await readRequestAs(context, actor, requestId, "view");
  const charged = await findCharged(context.db, request.id);
  if (charged.length === 0) throw createStatusError(request);

  const unfinished = charged.filter((payment) => payment.check_at);
  await settlePayments(context, unfinished);

  if (getPermissions(actor, request).has("pay")) {
    const failed = charged.filter(({ state }) => state === "uncollected");
    await payEachAgain(context, actor, failed, choice);
  }

  const payments = await findCharged(context.db, request.id);
  return payments.find((payment) => !isCollected(payment)) ?? payments[0];
}

async function payEachAgain(context, actor, failed, choice) {
  for (const [index, payment] of failed.entries()) {
    try {
      await payAgain(context, actor, payment, choice);
    } catch (error) {
      if (index === 0 || !(error instanceof ApiError)) throw error;
      throw createPartialError(error, failed.slice(0, index), failed.slice(index));
    }
  }
}

function createPartialError({ status, code, details }, paid, unpaid) {
  const chargedCents = sumOf(paid, "amount_cents");
  const dueCents = sumOf(unpaid, "amount_cents");
  const message = describePartialPayment({ chargedCents, dueCents, code });
  return new ApiError(status, code, message, { ...details, charged_cents: chargedCents });
}

async function payAgain(context, actor, { kind, request_id, quote_id, extra_id, part }, choice) {
  const item = { kind, request_id, quote_id, extra_id, part };
  const purchase = {
    permission: "pay",
    item,
    async getPrice(tx) {
      const failed = await findUncollected(tx.db, item);
      const mayStillBeHeld = failed?.check_at;
      if (mayStillBeHeld) throw notCharged();
      return failed?.amount_cents ?? null;
    },
    async fulfill(tx, request, hold) {
      const details = { payment_id: hold.id, amount_cents: hold.amount_cents };
      await recordEvent(tx, actor, request, "pay_again", details);
      await transitionPayment(tx, await findUncollected(tx.db, item), "replaced");
      return transitionPayment(tx, hold, "capturing");
    },
  };
  const replacement = await placeHold(context, actor, purchase, choice);
  if (!replacement) return;

  await settlePayments(context, [replacement]);
  const settled = await findPayment(context.db, replacement.id);
  if (settled.state === "uncollected") throw declined(settled);
}
