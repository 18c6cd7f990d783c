import { formatMoney } from "@fourways/domain/money";

import { alertText } from "#src/features/notifications/alert-text";
import { notifyAccount } from "#src/features/notifications/notify-users";
import { transact } from "#src/platform/context";

import { markPayoutReturned, updatePayoutStatus } from "./payout-sql.js";

/** Releases the payout's entries to the next one. Of several servers, only one notifies. */
export const failPayout = (context, payout) =>
  transact(context, async (tx) => {
    const releasedCount = await updatePayoutStatus(tx.db, payout.id, "failed");
    if (releasedCount > 0) await notifyOfFailedPayout(tx, payout);
  });

/** The processor keeps a returned payout and sends it again itself, so we must not. */
export const recordReturnedPayout = (context, payout) =>
  transact(context, async (tx) => {
    if (await markPayoutReturned(tx.db, payout.id)) await notifyOfFailedPayout(tx, payout);
  });

const notifyOfFailedPayout = (tx, { provider_id, amount_cents }) =>
  notifyAccount(tx, provider_id, {
    topic: "payouts",
    title: `Your ${formatMoney(amount_cents)} payout failed`,
    body: "Your bank didn't take it. Check your bank details, and it will be sent again.",
    alert: alertText`Your ${{ cents: amount_cents }} payout failed. Check your bank details.`,
  });
