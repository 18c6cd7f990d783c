import { after, MINUTE } from "@fourways/domain/time";

import { lockUser } from "#src/features/accounts/account-sql";
import { endRequest } from "#src/features/bookings/end-request";
import { getUnpayableBalance, selectBalance } from "#src/features/earnings/balance-sql";
import {
  getAddressRetentionDays,
  recordLiabilities,
} from "#src/features/liabilities/inherit-liabilities";
import { logOperatorAction } from "#src/features/operators/activity-log";
import { withdrawUnmatchedQuotes } from "#src/features/quotes/withdraw-quote";
import { insertUnpaidJobReceipts } from "#src/features/receipts/receipt-sql";
import { selectOpenRequests } from "#src/features/requests/request-sql";
import { transact } from "#src/platform/context";
import { conflict } from "#src/platform/errors";
import { closeSockets } from "#src/platform/socket";
import { sweepRows } from "#src/platform/sweeps";

import {
  claimErasure,
  lockRequestsOfUser,
  markDeleted,
  selectUnfinished,
  selectUsersToErase,
} from "./deletion-sql.js";
import { eraseAccount } from "./erase-account.js";
import {
  countJobsToRetain,
  deleteReleasableEvidence,
  insertRetainedEvidence,
  selectUsersWithReleasableEvidence,
} from "./evidence-sql.js";

const MAX_CALL_DURATION = MINUTE;

/** What deleting the account would end, and the money that it would leave unsettled. */
export const previewDeletion = async ({ db, clock }, actor) => ({
  ...(await selectUnfinished(db, actor.id, clock.now())),
  unpayable_cents: await getUnpayableBalance(db, actor.id),
  ...(await selectBalance(db, actor.id, clock.now())),
  retained_jobs: await countJobsToRetain(db, actor.id, clock.now()),
  address_retention_days: await getAddressRetentionDays(db, actor.id),
});

/** Deletes the account of `actor`. `performedBy` is an operator, if one acts at its request. */
export const deleteAccount = (context, actor, { performedBy = actor, reason } = {}) =>
  transact(context, async (tx) => {
    const now = tx.clock.now();
    if (!(await lockUser(tx.db, actor.id))) return;

    // An accept needs both the request and the quote. Once these are held, it has either committed
    // and is counted below, or it will be refused and its hold voided.
    await lockRequestsOfUser(tx.db, actor.id);
    await insertUnpaidJobReceipts(tx.db, actor.id, now);
    await markDeleted(tx.db, actor.id, now, after(now, MAX_CALL_DURATION));
    await withdrawUnmatchedQuotes(tx, actor, actor.id);

    const { running_jobs } = await selectUnfinished(tx.db, actor.id, now);
    if (running_jobs > 0) {
      throw conflict("job_running", "You can't delete your account while a job is under way.");
    }

    for (const request of await selectOpenRequests(tx.db, actor.id, now)) {
      await endRequest(tx, actor, request, "cancel");
    }
    await recordLiabilities(tx, actor.id);
    await insertRetainedEvidence(tx.db, actor.id, now);
    await eraseAccount(tx, actor.id);
    await logOperatorAction(tx, performedBy, "delete_account", { reason, userId: actor.id });
    closeSockets(tx, { userId: actor.id });
  });

/** Erases what in-flight requests wrote after an account's deletion, one account per transaction. */
export const repeatErasures = (context) =>
  sweepRows(
    context,
    (page) => selectUsersToErase(context.db, context.clock.now(), page),
    ({ id }) =>
      transact(context, async (tx) => {
        if (await claimErasure(tx.db, id, tx.clock.now())) await eraseAccount(tx, id);
      }),
  );

/** Erases deleted accounts' evidence on each job whose hold has passed or whose dispute has closed. */
export const eraseReleasedEvidence = (context) =>
  sweepRows(
    context,
    (page) => selectUsersWithReleasableEvidence(context.db, context.clock.now(), page),
    ({ id }) =>
      transact(context, async (tx) => {
        // A report takes its request's lock, so it either counts here or finds the evidence gone.
        await lockRequestsOfUser(tx.db, id);
        if (await deleteReleasableEvidence(tx.db, id, tx.clock.now())) await eraseAccount(tx, id);
      }),
  );
