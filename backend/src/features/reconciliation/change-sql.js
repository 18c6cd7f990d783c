import { sql } from "#src/platform/database";

export const getCursor = async (db) =>
  (await db.first(sql`select cursor from processor_cursor`)).cursor;

/** Resolves to 0 if another server has already moved the cursor on. */
export const advanceCursor = (db, fromCursor, toCursor) =>
  db.run(sql`
    update processor_cursor set cursor = ${toCursor} where cursor is not distinct from ${fromCursor}`);

/** Those of `refs` that are no payment or payout of ours, and were never reported. */
export async function selectUnknownRefs(db, refs) {
  const rows = await db.all(sql`
    select distinct change.ref from unnest(${refs}::uuid[]) as change (ref)
    where not exists (select from payments where id = change.ref)
      and not exists (select from payouts where id = change.ref)
      and not exists (select from money_findings where ref = change.ref)`);
  return rows.map(({ ref }) => ref);
}

export const schedulePayoutRechecks = (db, ids, now) =>
  db.run(sql`update payouts set recheck_at = ${now} where id = any (${ids}) and status = 'paid'`);

export const findAccountOwner = (db, accountRef) =>
  db.first(
    sql`select user_id as id from provider_profiles where payout_account_ref = ${accountRef}`,
  );
