import { sql } from "#src/platform/database";

// These are for a query that has a request `r`. Pending refunds count, and failed ones do not.
const standingRefunds = sql`
  select f.id, sum(part.amount_cents) as amount_cents, f.reason, iso_time(f.created_at) as created_at,
    case when every(part.status = 'refunded') then 'refunded' else 'pending' end as status
  from refunds f join refund_parts part on part.refund_id = f.id and part.status <> 'failed'
  where f.request_id = r.id
  group by f.id`;

export const refundsOfRequest = sql`(
  select coalesce(json_agg(refund order by created_at), '[]') from (${standingRefunds}) refund
)`;

export const refundedOfRequest = sql`(
  select coalesce(sum(amount_cents), 0) from (${standingRefunds}) refund
)`;

export const eraseRefundReasons = (db, userId) =>
  db.run(sql`update refunds set reason = '', body_hash = null where issued_by = ${userId}`);
