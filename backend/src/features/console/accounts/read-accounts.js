import { getInheritedBalance } from "#src/features/liabilities/liability-sql";
import { selectBalance } from "#src/features/earnings/balance-sql";
import { showVerification } from "#src/features/verification/show-verification";
import { notFound } from "#src/platform/errors";
import { toPage } from "#src/platform/paging";

import { getTimeAndId } from "../fragments-sql.js";
import { selectJobDebts } from "../money/money-sql.js";
import { selectAccountDetails, selectRatedJobs } from "./account-sql.js";
import { searchAccounts, selectAccountRows } from "./search-sql.js";

export async function listAccounts({ db, clock }, { q, ...query }) {
  const { userIds, isTruncated = false } = q ? await searchAccounts(db, q, query.filter) : {};
  const rows = await selectAccountRows(db, { ...query, userIds, now: clock.now() });
  return { ...toPage(rows, query.limit, getTimeAndId), is_truncated: isTruncated };
}

export async function showAccount(context, userId) {
  const { db } = context;
  const now = context.clock.now();
  const [account] = await selectAccountRows(db, { userIds: [userId], now, limit: 1 });
  if (!account) throw notFound("account");

  const details = await selectAccountDetails(db, userId);
  return {
    ...account,
    ...details,
    verification: details.provider && (await showVerification(context, userId)),
    balance: details.provider && (await selectBalance(db, userId, now)),
    inherited_debt_cents: Math.max(-(await getInheritedBalance(db, userId)), 0),
    debts: await selectJobDebts(db, { debtorId: userId }),
  };
}

export const listRatedJobs = async ({ db }, userId, page) =>
  toPage(await selectRatedJobs(db, userId, page), page.limit, getTimeAndId);
