import { sql } from "@fourways/backend/platform/database";

const PAGE_SIZE = 500;

export async function listChanges(db, { cursor }) {
  const changes = await db.all(sql`
    select * from (
      select 'charge' as type, ref, null as "accountRef", revision from processor.charges
      union all select 'payout', ref, account_ref, revision from processor.payouts
    ) change
    where revision > ${cursor ?? 0} order by revision limit ${PAGE_SIZE}`);
  return { changes, cursor: changes.at(-1)?.revision.toString() ?? cursor };
}
