import { parseJobNumber } from "@fourways/domain/job-number";
import { id } from "@fourways/domain/schemas/fields";

import { toPage } from "#src/platform/paging";

import { searchAccounts, searchPayers } from "../accounts/search-sql.js";
import { getTimeAndId } from "../fragments-sql.js";
import { selectJobRows } from "./list-sql.js";

async function findMatch(db, search) {
  const [accounts, payers] = await Promise.all([
    searchAccounts(db, search),
    searchPayers(db, search),
  ]);
  return {
    requestIds: [id.safeParse(search).data, ...payers.requestIds].filter(Boolean),
    number: parseJobNumber(search),
    userIds: accounts.userIds,
    isTruncated: accounts.isTruncated || payers.isTruncated,
  };
}

/** Jobs, newest first. `q` names a job, its payer, or an account on either side of it. */
export async function listJobs({ db, clock }, { q, ...query }) {
  const match = q ? await findMatch(db, q) : null;
  const rows = await selectJobRows(db, match, { ...query, now: clock.now() });
  return { ...toPage(rows, query.limit, getTimeAndId), is_truncated: match?.isTruncated ?? false };
}
