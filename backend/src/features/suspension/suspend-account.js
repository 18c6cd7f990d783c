import { publishAccountChange } from "#src/features/accounts/account-events";
import { lockSuspension, updateSuspension } from "#src/features/accounts/suspension-sql";
import { withdrawUnmatchedInquiries } from "#src/features/inquiries/withdraw-inquiries";
import { alertText } from "#src/features/notifications/alert-text";
import { notifyAccount } from "#src/features/notifications/notify-users";
import { logOperatorAction } from "#src/features/operators/activity-log";
import { withdrawUnmatchedQuotes } from "#src/features/quotes/withdraw-quote";
import { transact } from "#src/platform/context";
import { notFound } from "#src/platform/errors";

/** The account's owner reads `reason`. Repeating the call replaces it. */
export const suspendAccount = (context, actor, userId, { reason }) =>
  transact(context, async (tx) => {
    const account = await lockSuspension(tx.db, userId);
    if (!account || account.deleted_at) throw notFound("account");
    if (account.suspension_reason === reason) return;

    await updateSuspension(tx.db, userId, reason, tx.clock.now());
    await withdrawUnmatchedQuotes(tx, actor, userId);
    await withdrawUnmatchedInquiries(tx, userId);
    await notifyOfSuspension(tx, userId, {
      title: "Your account is suspended",
      body: reason,
      alert: alertText`Your account is suspended.`,
    });
    await logOperatorAction(tx, actor, "suspend_account", { userId, reason });
  });

export const unsuspendAccount = (context, actor, userId, { reason }) =>
  transact(context, async (tx) => {
    // A deleted account's payouts also wait until it is unsuspended.
    const account = await lockSuspension(tx.db, userId);
    if (!account) throw notFound("account");
    if (account.suspension_reason === null) return;

    await updateSuspension(tx.db, userId, null, tx.clock.now());
    await notifyOfSuspension(tx, userId, {
      title: "Your account is active again",
      body: "The suspension has been lifted.",
    });
    await logOperatorAction(tx, actor, "unsuspend_account", { userId, reason });
  });

async function notifyOfSuspension(tx, userId, notification) {
  await notifyAccount(tx, userId, { topic: "suspension", ...notification });
  publishAccountChange(tx, [userId]);
}
