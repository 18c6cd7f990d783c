import { selectBatch } from "#src/platform/batches";
import { sql } from "#src/platform/database";

/**
 * The unpaid earnings that a payout before `time` could have taken, by capture and likeliest first:
 * debts, then the oldest, with disputed jobs last.
 */
export const selectEarningsPayableBy = (db, providerId, time) =>
  db.all(sql`
    select e.payment_id, e.request_id, sum(e.net_cents) as cents
    from earning_entries e join service_requests r on r.id = e.request_id
    where e.provider_id = ${providerId} and e.payout_id is null and e.available_at <= ${time}
    group by e.payment_id, e.request_id, r.disputed
    order by sum(e.net_cents) > 0, r.disputed, min(e.available_at), min(e.id)`);

/** Inserts a payout that takes the unpaid entries of `paymentIds`. The sweep looks up its status. */
export const insertRecordedPayout = (db, payout, paymentIds) =>
  db.run(sql`
    with payout as (
      insert into payouts (id, provider_id, account_ref, amount_cents, unmatched_cents, created_at)
      select ${payout.id}, user_id, payout_account_ref, ${payout.amount_cents},
        ${payout.unmatched_cents}, ${payout.created_at}
      from provider_profiles where user_id = ${payout.provider_id}
      returning id, provider_id, status
    )
    update earning_entries e set payout_id = payout.id, payout_status = payout.status
    from payout
    where e.provider_id = payout.provider_id and e.payout_id is null
      and e.payment_id = any (${paymentIds})`);

export const findPayout = (db, id) => db.first(sql`select * from payouts where id = ${id}`);

export const selectMissedPayouts = (db, page) =>
  selectBatch(db, sql`select provider_id as id from missed_payouts`, page);

export const deleteMissedPayout = (db, providerId) =>
  db.run(sql`delete from missed_payouts where provider_id = ${providerId}`);

/** Keeps them while a payout that the processor listed has yet to become a finding. */
export const clearMissedPayouts = (db) =>
  db.run(sql`
    delete from missed_payouts where not exists (select from unknown_changes where type = 'payout')`);
