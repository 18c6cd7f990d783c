import { buildAllWithheldCaptures } from "#src/features/earnings/balance-sql";
import { empty, sql } from "#src/platform/database";

import { buildUserName } from "../fragments-sql.js";

/** What is uncollected on each job, largest first. `options` can give a `debtorId` and a `limit`. */
export const selectJobDebts = (db, options) =>
  db.all(sql`
    select debt.*, ${buildUserName(sql`debt.user_id`)} as name from (
      select r.id as request_id, r.number::text, p.payer_id as user_id, sum(p.amount_cents) as amount_cents
      from payments p join service_requests r on r.id = p.request_id
      where p.state = 'uncollected' ${options.debtorId ? sql`and p.payer_id = ${options.debtorId}` : empty}
      group by r.id, p.payer_id order by amount_cents desc, r.number limit ${options.limit}
    ) debt`);

const providerBalances = sql`
  select provider_id as user_id, sum(net_cents) as balance_cents,
    bool_or(payout_status = 'failed') as has_failed_payout
  from earning_entries where payout_id is null group by provider_id`;

const buildBalanceParts = (now) => sql`
  select user_id, held_cents, frozen_cents, balance_cents - coalesce(withheld_cents, 0) as payable_cents
  from (${providerBalances}) balance left join (
    select provider_id as user_id, sum(cents) as withheld_cents,
      sum(cents) filter (where not is_frozen) as held_cents,
      sum(cents) filter (where is_frozen) as frozen_cents
    from (${buildAllWithheldCaptures(now)}) capture group by provider_id
  ) withheld using (user_id)`;

export const selectMoneyTotals = (db, { now, paidSince }) =>
  db.first(sql`
    select coalesce(sum(held_cents), 0) as held_cents, coalesce(sum(frozen_cents), 0) as frozen_cents,
      coalesce(sum(greatest(payable_cents, 0)), 0) as payable_cents,
      coalesce(sum(greatest(-payable_cents, 0)), 0)
        + (select coalesce(sum(amount_cents), 0) from payments where state = 'uncollected') as debt_cents,
      (select coalesce(sum(amount_cents), 0) from payouts
        where created_at >= ${paidSince} and status in ('in_transit', 'paid')) as paid_out_cents
    from (${buildBalanceParts(now)}) parts`);

/** The providers whose payable balance is negative, in the shape of `selectJobDebts`. */
export const selectProviderDebts = (db, { now, limit }) =>
  db.all(sql`
    select null as request_id, null as number, user_id, -payable_cents as amount_cents,
      ${buildUserName(sql`parts.user_id`)} as name
    from (${buildBalanceParts(now)}) parts where payable_cents < 0
    order by payable_cents, user_id limit ${limit}`);

/** Returned payouts, and each provider's latest failed one until a later one has taken its entries. */
export const selectFailedPayouts = (db, { limit }) =>
  db.all(sql`
    select id, provider_id as user_id, ${buildUserName(sql`payout.provider_id`)} as name,
      amount_cents, created_at
    from (
      select * from payouts where is_returned
      union all
      select latest.* from (${providerBalances}) balance,
        lateral (
          select * from payouts where provider_id = balance.user_id and status = 'failed'
          order by created_at desc limit 1
        ) latest
      where has_failed_payout
    ) payout
    order by created_at limit ${limit}`);
