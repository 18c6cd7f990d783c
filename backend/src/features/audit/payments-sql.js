import { ENDINGS } from "@fourways/domain/endings";
import { RUNNING_STATUSES } from "@fourways/domain/lifecycle";

import { ledgerQuery } from "#src/features/payments/ledger-sql";
import { isStateIn } from "#src/features/payments/state-groups";
import { empty, sql } from "#src/platform/database";

const ENDINGS_WITH_FEE = Object.keys(ENDINGS).filter((action) => ENDINGS[action].getFee);

/** A page of the payments that are unsettled, or were updated or refunded after `since`. */
export const selectPaymentsToAudit = (db, since, { after, limit }) =>
  db.all(sql`
    ${ledgerQuery}
    where (updated_at >= ${since} or check_at is not null or state = 'authorized'
        or request_id in (select request_id from refunds where created_at >= ${since}))
      ${after ? sql`and id > ${after.id}` : empty}
    order by id limit ${limit}`);

/** Requests whose payments do not come to what the trucker approved, or do not fit their status. */
export const selectUnbalancedRequests = (db, since) =>
  db.all(sql`
    select r.id, r.status, approved, held, charged, collected
    from service_requests r left join quotes q on q.id = r.accepted_quote_id,
      lateral (
        select least(r.final_amount_cents,
          case when r.status <> 'cancelled' then coalesce(q.price_cents, 0)
            when r.ending = any (${ENDINGS_WITH_FEE}) then q.callout_fee_cents else 0 end
          + coalesce(sum(amount_cents), 0)) - r.waived_cents as approved
        from extras where request_id = r.id and status = 'approved') approvals,
      lateral (
        select coalesce(sum(amount_cents) filter (where state = 'authorized'), 0) as held,
          coalesce(sum(amount_cents) filter (where ${isStateIn(sql`state`, "collected")}), 0) as collected,
          coalesce(sum(amount_cents) filter (where ${isStateIn(sql`state`, "charged")}), 0) as charged,
          bool_or(captured_at is not null and not ${isStateIn(sql`state`, "collected")}) as has_failed_capture
        from payments where request_id = r.id) money
    where r.updated_at >= ${since} and not case
      when r.status = any (${RUNNING_STATUSES}) then held = approved and charged = 0
      when r.status = 'completed'
        then held = 0 and charged = approved and collected < approved + r.waived_cents
      when r.status = 'paid'
        then held = 0 and charged = approved and (collected = approved or has_failed_capture)
      else held = 0 and charged = approved end`);

export const selectPaymentsWithWrongFee = (db, since) =>
  db.all(sql`
    select p.id, p.request_id
    from payments p join earning_entries e on e.payment_id = p.id and e.kind <> 'refund'
    where p.updated_at >= ${since} and ${isStateIn(sql`p.state`, "collected")}
      and e.fee_cents <> p.platform_fee_cents`);

export const selectDebts = (db) =>
  db.all(sql`
    select p.request_id, sum(p.amount_cents) as cents, bool_or(u.deleted_at is not null) as is_deleted,
      every(u.id is null) as is_company
    from payments p left join users u on u.id = p.payer_id
    where p.state = 'uncollected' group by p.request_id order by p.request_id`);
