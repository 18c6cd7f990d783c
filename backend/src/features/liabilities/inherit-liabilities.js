import { after, DAY } from "@fourways/domain/time";

import { lockUser } from "#src/features/accounts/account-sql";
import { seal } from "#src/features/accounts/seal";
import { updateSuspension } from "#src/features/accounts/suspension-sql";
import { lockBalance } from "#src/features/earnings/balance-sql";
import { lockRequest } from "#src/features/requests/request-access";
import { SYSTEM_ACTOR } from "#src/platform/actors";
import { transact } from "#src/platform/context";
import { sweepRows } from "#src/platform/sweeps";

import {
  findLiableIdentity,
  insertDeletedAddress,
  lockPredecessors,
  markSuspensionInherited,
  selectLateDebtors,
  selectUnexplainedDebts,
  transferDebts,
  updateSuccessor,
} from "./liability-sql.js";
import { markJobUnpaid } from "./unpaid-jobs.js";

// A phone's is short because carriers reassign numbers.
const RETENTION_DAYS_BY_CHANNEL = { phone: 45, email: 365 };

const hashAddress = (config, address) => seal(config, "deleted address", address);

/** For how many days deleting the account would keep a hash of its address. Null if it would not. */
export async function getAddressRetentionDays(db, userId) {
  const identity = await findLiableIdentity(db, userId);
  return identity ? RETENTION_DAYS_BY_CHANNEL[identity.channel] : null;
}

/** For an account that is being deleted, before its sign-in address is erased. */
export async function recordLiabilities(tx, userId) {
  const identity = await findLiableIdentity(tx.db, userId);
  if (!identity) return;

  const expiresAt = after(tx.clock.now(), RETENTION_DAYS_BY_CHANNEL[identity.channel] * DAY);
  await insertDeletedAddress(tx.db, userId, hashAddress(tx.config, identity.address), expiresAt);
  await markJobsUnpaid(tx, userId);
}

/**
 * For an account that has just chosen its `role`. A suspension passes to either role. A debt passes
 * only to the same one, and otherwise stays for a later account.
 */
export async function inheritLiabilities(tx, { id, role, identity }) {
  const now = tx.clock.now();
  const addressHmac = hashAddress(tx.config, identity.address);
  for (const predecessor of await lockPredecessors(tx.db, addressHmac, now)) {
    if (predecessor.suspension_reason) {
      await updateSuspension(tx.db, id, predecessor.suspension_reason, now);
      await markSuspensionInherited(tx.db, predecessor.id);
    }
    if (predecessor.role === role) {
      await updateSuccessor(tx.db, predecessor.id, id);
      await moveDebts(tx, predecessor.id, id);
    }
  }
}

/** A capture can fail, and an operator can refund, after the account's deletion. */
export const recordLateDebts = (context) =>
  sweepRows(
    context,
    (page) => selectLateDebtors(context.db, page),
    ({ id, successor_id }) =>
      transact(context, async (tx) => {
        const successor = successor_id && (await lockUser(tx.db, successor_id));
        await markJobsUnpaid(tx, id);
        if (successor) await moveDebts(tx, id, successor.id);
      }),
  );

async function moveDebts({ db }, userId, successorId) {
  await lockBalance(db, userId);
  await transferDebts(db, userId, successorId);
}

async function markJobsUnpaid(tx, userId) {
  for (const { id, cents } of await selectUnexplainedDebts(tx.db, userId)) {
    await markJobUnpaid(tx, SYSTEM_ACTOR, await lockRequest(tx, id), "account_deleted", cents);
  }
}
