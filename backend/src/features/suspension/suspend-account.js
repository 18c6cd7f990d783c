import { lockUser } from "#src/features/accounts/account-sql";
import { updateSuspension } from "#src/features/accounts/suspension-sql";
import { logOperatorAction } from "#src/features/operators/activity-log";
import { withdrawUnmatchedQuotes } from "#src/features/quotes/withdraw-quote";
import { transact } from "#src/platform/context";
import { notFound } from "#src/platform/errors";

/** The account's owner reads `reason`. Repeating the call replaces it. */
export const suspendAccount = (context, actor, userId, { reason }) =>
  transact(context, async (tx) => {
    if (!(await lockUser(tx.db, userId))) throw notFound("account");
    await updateSuspension(tx.db, userId, reason, tx.clock.now());
    await withdrawUnmatchedQuotes(tx, actor, userId);
    await logOperatorAction(tx, actor, "suspend_account", { userId, reason });
  });

export const unsuspendAccount = (context, actor, userId, { reason }) =>
  transact(context, async (tx) => {
    if (!(await updateSuspension(tx.db, userId, null, tx.clock.now()))) throw notFound("account");
    await logOperatorAction(tx, actor, "unsuspend_account", { userId, reason });
  });
