import { hasUnrecordedMoney } from "#src/features/payments/finding-sql";
import { empty, sql } from "#src/platform/database";

import { buildPayableBalance, hasFailedPayout, isPayable } from "./balance-sql.js";

const buildAccountColumns = (now) => sql`
  p.user_id as provider_id, p.payout_account_ref as account_ref, p.payouts_ready as is_ready,
  p.payout_due_at as due_at, ${buildPayableBalance(sql`p`, now)} as payable_cents,
  ${hasUnrecordedMoney(sql`p`)} as is_stopped`;

export const selectPayoutAccount = (db, providerId, now) =>
  db.first(
    sql`
    select ${buildAccountColumns(now)}, ${hasFailedPayout(sql`p`)} as payout_failed
    from provider_profiles p where p.user_id = ${providerId}`,
  );

export const selectDueAccounts = (db, dueBy, now, { after, limit }) =>
  db.all(sql`
    select ${buildAccountColumns(now)} from provider_profiles p
    where p.payout_account_ref is not null and not p.suspended and p.payout_due_at <= ${dueBy}
      ${after ? sql`and (p.payout_due_at, p.user_id) > (${after.due_at}, ${after.provider_id})` : empty}
    order by p.payout_due_at, p.user_id limit ${limit}`);

export const updateAccountRef = (db, providerId, accountRef, firstDueAt) =>
  db.run(sql`
    update provider_profiles
    set payout_account_ref = ${accountRef}, payouts_ready = false, payout_due_at = ${firstDueAt}
    where user_id = ${providerId} and payout_account_ref is distinct from ${accountRef}`);

export const updateReadiness = (db, account, isReady) =>
  db.run(sql`
    update provider_profiles set payouts_ready = ${isReady}
    where user_id = ${account.provider_id} and payout_account_ref = ${account.account_ref}`);

/** Resolves to 0 if another server has taken this turn. */
export const takePayoutTurn = (db, account, nextDueAt) =>
  db.run(sql`
    update provider_profiles set payout_due_at = ${nextDueAt}
    where user_id = ${account.provider_id} and payout_due_at = ${account.due_at}`);

/** One statement, so that the amount is the sum of exactly the entries that it takes. */
export const insertPayoutOfBalance = (db, { id, provider_id, account_ref }, now) =>
  db.first(sql`
    with payout as (
      insert into payouts (id, provider_id, account_ref, amount_cents, created_at)
      select ${id}, p.user_id, ${account_ref}, balance.cents, ${now}
      from provider_profiles p, lateral (select ${buildPayableBalance(sql`p`, now)} as cents) balance
      where p.user_id = ${provider_id} and not p.suspended and balance.cents > 0
      on conflict (id) do nothing
      returning *
    ), taken as (
      update earning_entries e set payout_id = payout.id, payout_status = payout.status
      from payout where ${isPayable(sql`e`, provider_id, now)}
    )
    select * from payout`);

export const selectUnsettledPayouts = (db, { after, limit }) =>
  db.all(sql`
    select * from payouts where status in ('pending', 'in_transit')
      ${after ? sql`and (created_at, id) > (${after.created_at}, ${after.id})` : empty}
    order by created_at, id limit ${limit}`);

export const selectPayoutsToRecheck = (db, dueBy, { after, limit }) =>
  db.all(sql`
    select id, provider_id, amount_cents, created_at, recheck_at from payouts where recheck_at <= ${dueBy}
      ${after ? sql`and (recheck_at, id) > (${after.recheck_at}, ${after.id})` : empty}
    order by recheck_at, id limit ${limit}`);

export const updateRecheckTime = (db, id, recheckAt) =>
  db.run(sql`update payouts set recheck_at = ${recheckAt} where id = ${id} and status = 'paid'`);

/** `failed` is final, can follow `paid`, and releases the payout's entries to the next payout. */
export const updatePayoutStatus = (db, id, status, recheckAt = null) =>
  db.run(sql`
    with payout as (
      update payouts set status = ${status}, recheck_at = ${recheckAt}, is_returned = false
      where id = ${id} and (status in ('pending', 'in_transit') or ${status === "failed"})
      returning id, status
    )
    update earning_entries e
    set payout_status = payout.status, payout_id = case when payout.status <> 'failed' then payout.id end
    from payout where e.payout_id = payout.id`);

/** The payout is in transit again, and keeps its entries. Resolves to 0 if it was already marked. */
export const markPayoutReturned = (db, id) =>
  db.run(sql`
    with payout as (
      update payouts set status = 'in_transit', recheck_at = null, is_returned = true
      where id = ${id} and status <> 'failed' and not is_returned returning id, status
    ), entries as (
      update earning_entries e set payout_status = payout.status from payout where e.payout_id = payout.id
    )
    select from payout`);

export const selectPayouts = (db, providerId, { cursor, limit }) =>
  db.all(sql`
    select id, amount_cents, status, created_at from payouts
    where provider_id = ${providerId}
      ${cursor ? sql`and (created_at, id) < (${cursor[0]}, ${cursor[1]})` : empty}
    order by created_at desc, id desc limit ${limit}`);
