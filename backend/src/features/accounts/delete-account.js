import { after, MINUTE } from "@fourways/domain/time";

import { endRequest } from "#src/features/bookings/end-request";
import { forgetMessages } from "#src/features/chat/message-sql";
import { unpayableBalance } from "#src/features/earnings/balance-sql";
import { forgetMoneyDetails } from "#src/features/earnings/forget-money-details";
import { deleteUserNotifications } from "#src/features/notifications/notification-sql";
import { forgetPaymentMethods } from "#src/features/payments/payment-methods";
import { forgetPhotos } from "#src/features/photos/clear-photos";
import { withdrawUnmatchedQuotes } from "#src/features/quotes/withdraw-quote";
import { drainInBatches } from "#src/platform/batches";
import { transact } from "#src/platform/context";
import { conflict } from "#src/platform/errors";
import { closeSockets } from "#src/platform/socket";

import { lockUser } from "./account-sql.js";
import {
  claimUserToErase,
  lockRequestsOf,
  markDeleted,
  selectOpenRequests,
  selectUnfinished,
} from "./deletion-sql.js";
import {
  anonymizeExtras,
  anonymizeQuotes,
  forgetComments,
  forgetProfile,
  forgetRequests,
} from "./erase-sql.js";

const LONGEST_CALL = MINUTE;

// Each is safe to repeat.
const ERASERS = [
  forgetRequests,
  anonymizeQuotes,
  anonymizeExtras,
  forgetComments,
  forgetPhotos,
  forgetMessages,
  deleteUserNotifications,
  forgetPaymentMethods,
  forgetMoneyDetails,
  forgetProfile,
];

async function erase(tx, userId) {
  for (const forget of ERASERS) await forget(tx, userId);
}

/** What deleting the account would end, and the money that it would leave unsettled. */
export const previewDeletion = async ({ db, clock }, user) => ({
  ...(await selectUnfinished(db, user.id, clock.now())),
  unpayable_cents: await unpayableBalance(db, user.id),
});

export const deleteAccount = (context, user) =>
  transact(context, async (tx) => {
    const now = tx.clock.now();
    if (!(await lockUser(tx.db, user.id))) return;

    // An accept needs both the request and the quote. Once these are held, it has either committed
    // and is counted below, or it will be refused and its hold voided.
    await lockRequestsOf(tx.db, user.id);
    await markDeleted(tx.db, user.id, now, after(now, LONGEST_CALL));
    await withdrawUnmatchedQuotes(tx, user.id);

    const { running_jobs } = await selectUnfinished(tx.db, user.id, now);
    if (running_jobs > 0) {
      throw conflict("job_running", "You can't delete your account while a job is under way.");
    }

    for (const request of await selectOpenRequests(tx.db, user.id, now)) {
      await endRequest(tx, request, "cancel");
    }
    await erase(tx, user.id);
    closeSockets(tx, { userId: user.id });
  });

/** Erases what in-flight requests wrote after an account's deletion, one account per transaction. */
export const repeatErasures = (context) =>
  drainInBatches(1, () =>
    transact(context, async (tx) => {
      const user = await claimUserToErase(tx.db, tx.clock.now());
      if (!user) return 0;
      await erase(tx, user.id);
      return 1;
    }),
  );
