import { selectBatch } from "#src/platform/batches";
import { sql } from "#src/platform/database";

export const getCursor = async (db) =>
  (await db.first(sql`select cursor from processor_cursor`)).cursor;

/** Resolves to 0 if another server has already moved the cursor on. */
export const advanceCursor = (db, fromCursor, toCursor) =>
  db.run(sql`
    update processor_cursor set cursor = ${toCursor} where cursor is not distinct from ${fromCursor}`);

/** Queues those of `changes` that are to no payment or payout of ours, and were never reported. */
export const insertUnknownChanges = (db, changes) =>
  db.run(sql`
    insert into unknown_changes (ref, type, account_ref)
    select * from json_to_recordset(${JSON.stringify(changes)}) as change (ref uuid, type text, "accountRef" text)
    where not exists (select from payments where id = change.ref)
      and not exists (select from payouts where id = change.ref)
      and not exists (select from money_findings where ref = change.ref)
    on conflict do nothing`);

export const selectUnknownChanges = (db, page) =>
  selectBatch(db, sql`select ref as id, type, account_ref from unknown_changes`, page);

export const deleteUnknownChange = (db, ref) =>
  db.run(sql`delete from unknown_changes where ref = ${ref}`);

export const schedulePayoutRechecks = (db, ids, now) =>
  db.run(sql`update payouts set recheck_at = ${now} where id = any (${ids}) and status = 'paid'`);

export const findAccountOwner = (db, accountRef) =>
  db.first(
    sql`select user_id as id from provider_profiles where payout_account_ref = ${accountRef}`,
  );
