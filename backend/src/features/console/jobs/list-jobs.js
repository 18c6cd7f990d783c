import { parseJobNumber } from "@fourways/domain/job-number";
import { id } from "@fourways/domain/schemas/fields";

import { toPage } from "#src/platform/paging";

import { searchAccounts } from "../accounts/search-sql.js";
import { getTimeAndId } from "../fragments-sql.js";
import { selectJobRows } from "./list-sql.js";

const findMatch = async (db, search) => ({
  requestId: id.safeParse(search).data,
  number: parseJobNumber(search),
  ...(await searchAccounts(db, search)),
});

/** Jobs, newest first. `q` names a job, or an account on either side of it. */
export async function listJobs({ db, clock }, { q, ...query }) {
  const match = q ? await findMatch(db, q) : null;
  const rows = await selectJobRows(db, match, { ...query, now: clock.now() });
  return { ...toPage(rows, query.limit, getTimeAndId), is_truncated: match?.isTruncated ?? false };
}
