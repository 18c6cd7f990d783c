import { formatMoney } from "@fourways/domain/money";

import { alertText } from "#src/features/notifications/alert-text";
import { notifyUsers } from "#src/features/notifications/notify-users";
import { findPayment } from "#src/features/payments/payment-sql";
import { transitionPayment } from "#src/features/payments/payment-state";
import { lockRequest } from "#src/features/requests/request-access";
import { incrementVersion, publishChange } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";

import { voidPayment } from "./void-payment.js";

/** Gives up a payment that was left at the bank's check. Its payer may believe that it is done. */
export async function expireBankCheck(context, attempt) {
  const abandoned = await transact(context, async (tx) => {
    const request = await lockRequest(tx, attempt.request_id);
    if ((await findPayment(tx.db, attempt.id)).state !== "awaiting_bank") return null;

    await incrementVersion(tx, request);
    publishChange(tx, request, "money");
    const cents = attempt.amount_cents;
    // Anyone with a payment link can type any address, so a payer is sent nothing until it books.
    const knownIds = [request.trucker_id, request.payer_id, request.debtor_id];
    const recipientIds = knownIds.includes(attempt.payer_id) ? [attempt.payer_id] : [];
    await notifyUsers(tx, request, recipientIds, {
      title:
        request.status === "open" ? "Your booking wasn't finished" : "Your payment wasn't finished",
      body: `${formatMoney(cents)} stopped at your bank's check, and wasn't charged.`,
      alert: alertText`Your payment of ${{ cents }} stopped at the bank's check, and wasn't charged.`,
    });
    return transitionPayment(tx, attempt, "abandoned");
  });
  if (abandoned) await voidPayment(context, abandoned);
}
