import { sumOf } from "@fourways/domain/earnings";
import { formatMoney } from "@fourways/domain/money";

import { publishAccountChange } from "#src/features/accounts/account-events";
import { lockBalance } from "#src/features/earnings/balance-sql";
import {
  getInheritedBalance,
  revertInheritedBalance,
} from "#src/features/liabilities/liability-sql";
import { markJobUnpaid } from "#src/features/liabilities/unpaid-jobs";
import { alertText } from "#src/features/notifications/alert-text";
import { notifyUsers } from "#src/features/notifications/notify-users";
import { logOperatorAction } from "#src/features/operators/activity-log";
import { paymentInProgress } from "#src/features/payments/errors";
import { findCharged, findUndecidedAttempt } from "#src/features/payments/payment-sql";
import { transitionPayment } from "#src/features/payments/payment-state";
import { lockRequestAs } from "#src/features/requests/request-access";
import { getPartyIds } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { conflict } from "#src/platform/errors";

export const isUncollected = (payment) => payment.state === "uncollected";

/** Cancels what is still due on a job, so that its payer can book again. Resolves to the cents. */
export const waiveDebt = (context, actor, requestId, { reason }) =>
  transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, requestId, "override");
    const uncollected = (await findCharged(tx.db, requestId)).filter(isUncollected);
    if (uncollected.length === 0) throw conflict("nothing_due", "Nothing is due on this job.");
    for (const payment of uncollected) {
      if (payment.check_at || (await findUndecidedAttempt(tx.db, payment)))
        throw paymentInProgress();
    }

    const amount_cents = await waivePayments(tx, actor, request, uncollected);
    await logOperatorAction(tx, actor, "waive_debt", {
      reason,
      requestId,
      details: { amount_cents },
    });
    return amount_cents;
  });

/** Frees a provider of the negative balance that it inherited with its address. Resolves to the cents. */
export const waiveInheritedBalance = (context, actor, userId, { reason }) =>
  transact(context, async (tx) => {
    await lockBalance(tx.db, userId);
    const amount_cents = -(await getInheritedBalance(tx.db, userId));
    if (amount_cents <= 0)
      throw conflict("nothing_due", "This account has inherited no negative balance.");

    await revertInheritedBalance(tx.db, userId);
    await logOperatorAction(tx, actor, "waive_debt", { reason, userId, details: { amount_cents } });
    publishAccountChange(tx, [userId]);
    return amount_cents;
  });

/** Voids a locked job's uncollected `payments`, whose holds the processor has released. */
export async function waivePayments(tx, actor, request, payments) {
  for (const payment of payments) await transitionPayment(tx, payment, "voided");
  const amountCents = sumOf(payments, "amount_cents");
  await markJobUnpaid(tx, actor, request, "waived", amountCents);
  await notifyUsers(tx, request, getPartyIds(request), {
    title: `${formatMoney(amountCents)} waived`,
    body: `Fourways cancelled what was still due on job ${request.number}.`,
    payerAlert: alertText`The ${{ cents: amountCents }} that was still due is waived.`,
  });
  return amountCents;
}
