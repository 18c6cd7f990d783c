import { buildBalance, isUnpayable } from "#src/features/earnings/balance-sql";
import { isStateIn } from "#src/features/payments/state-groups";
import { empty, sql } from "#src/platform/database";

const selectDeletedBalances = (db, condition) =>
  db.all(sql`
    select p.user_id, balance.cents
    from provider_profiles p join users u on u.id = p.user_id,
      lateral (select ${buildBalance(sql`p`)} as cents) balance
    where u.deleted_at is not null and ${condition}`);

export const selectStrandedBalances = (db) =>
  selectDeletedBalances(db, sql`balance.cents > 0 and ${isUnpayable(sql`p`)}`);

export const selectDeletedProviderDebts = (db) => selectDeletedBalances(db, sql`balance.cents < 0`);

/** Payments whose entries do not add up to what was captured, less chargebacks and standing refunds. */
export const selectMiscreditedPayments = (db) =>
  db.all(sql`
    select id, greatest(sum(kept), 0) as kept_cents, sum(credited) as credited_cents from (
      select id, amount_cents - chargeback_cents as kept, 0 as credited from payments
      where ${isStateIn(sql`state`, "collected")}
      union all select payment_id, -amount_cents, 0 from refund_parts where status <> 'failed'
      union all select payment_id, 0, gross_cents from earning_entries
    ) moves
    group by id having greatest(sum(kept), 0) <> sum(credited)`);

export const selectPayoutsToCompare = (db, since, { after, limit }) =>
  db.all(sql`
    select payout.*,
      (select coalesce(sum(net_cents), 0) from earning_entries where payout_id = payout.id) as entry_cents
    from payouts payout
    where (created_at >= ${since} or status in ('pending', 'in_transit'))
      and not exists (
        select from money_findings where ref = payout.id and kind = 'unknown_legacy_payout')
      ${after ? sql`and (created_at, id) > (${after.created_at}, ${after.id})` : empty}
    order by created_at, id limit ${limit}`);
