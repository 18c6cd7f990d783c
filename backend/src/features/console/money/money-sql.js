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

const buildBalanceParts = (now) => sql`
  select user_id, held_cents, frozen_cents, balance_cents - coalesce(withheld_cents, 0) as payable_cents
  from (
    select provider_id as user_id, sum(net_cents) as balance_cents
    from earning_entries where payout_id is null group by provider_id
  ) balance left join (
    select provider_id as user_id, sum(cents) as withheld_cents,
      sum(cents) filter (where not is_frozen) as held_cents,
      sum(cents) filter (where is_frozen) as frozen_cents
    from (${buildAllWithheldCaptures(now)}) capture group by provider_id
  ) withheld using (user_id)`;

/**
 * The platform's totals, and the `provider_debts`: negative payable balances, in the shape of
 * `selectJobDebts`. One statement, since both need every provider's balance.
 */
export const selectBalanceSummary = (db, { now, paidSince, limit }) =>
  db.first(sql`
    with parts as (${buildBalanceParts(now)})
    select coalesce(sum(held_cents), 0) as held_cents, coalesce(sum(frozen_cents), 0) as frozen_cents,
      coalesce(sum(greatest(payable_cents, 0)), 0) as payable_cents,
      coalesce(sum(greatest(-payable_cents, 0)), 0)
        + (select coalesce(sum(amount_cents), 0) from payments where state = 'uncollected') as debt_cents,
      (select coalesce(sum(amount_cents), 0) from payouts
        where created_at >= ${paidSince} and status in ('in_transit', 'paid')) as paid_out_cents,
      (select coalesce(json_agg(debt), '[]') from (
        select null as request_id, null as number, user_id, -payable_cents as amount_cents,
          ${buildUserName(sql`parts.user_id`)} as name
        from parts where payable_cents < 0 order by payable_cents, user_id limit ${limit}
      ) debt) as provider_debts
    from parts`);

/** Returned payouts, and each provider's latest failed one until a later one has taken its entries. */
export const selectFailedPayouts = (db, { limit }) =>
  db.all(sql`
    select id, provider_id as user_id, ${buildUserName(sql`payout.provider_id`)} as name,
      amount_cents, created_at
    from (
      select * from payouts where is_returned
      union all
      select latest.* from (
          select distinct provider_id from earning_entries
          where payout_id is null and payout_status = 'failed'
        ) unpaid,
        lateral (
          select * from payouts where provider_id = unpaid.provider_id and status = 'failed'
          order by created_at desc limit 1
        ) latest
    ) payout
    order by created_at limit ${limit}`);
