import { isRetained } from "#src/features/requests/predicates-sql";
import { empty, sql } from "#src/platform/database";

// Pending refunds count, and failed ones do not.
const buildRefundQuery = (request) => sql`
  select f.id, sum(part.amount_cents) as amount_cents, f.reason, iso_time(f.created_at) as created_at,
    case when every(part.status = 'refunded') then 'refunded' else 'pending' end as status
  from refunds f join refund_parts part on part.refund_id = f.id and part.status <> 'failed'
  where f.request_id = ${request}.id
  group by f.id`;

export const buildRefundList = (request) => sql`(
  select coalesce(json_agg(refund order by created_at), '[]') from (${buildRefundQuery(request)}) refund
)`;

export const eraseRefundReasons = (db, userId) =>
  db.run(sql`
    update refunds f set reason = '', body_hash = null
    where issued_by = ${userId} and not ${isRetained(sql`f.request_id`, userId)}`);

export const findExistingRefund = (db, id) =>
  db.first(sql`select issued_by as owner_id, body_hash from refunds where id = ${id}`);

export const countRefunds = async (db, requestId) =>
  (await db.first(sql`select count(*) from refunds where request_id = ${requestId}`)).count;

/**
 * A request's captures, each with what refunds have left of it, in the order that refunds take them:
 * those paid by the reporter of an open dispute, then the newest.
 */
export const selectRefundableCaptures = (db, requestId) =>
  db.all(sql`
    select payment_id, sum(gross_cents) as gross_cents, sum(fee_cents) as fee_cents
    from earning_entries e join payments payment on payment.id = e.payment_id
    where e.request_id = ${requestId}
    group by payment_id, payment.id
    order by payment.payer_id in (
      select reporter_id from disputes where request_id = ${requestId} and closed_at is null) desc,
      payment.position desc`);

/** Resolves to the parts with their ids, or to none if the refund's id is taken. */
export const insertRefund = (db, refund, parts) =>
  db.all(sql`
    with refund as (
      insert into refunds (id, request_id, issued_by, reason, body_hash, created_at)
      values (${refund.id}, ${refund.request_id}, ${refund.issued_by}, ${refund.reason},
        ${refund.body_hash}, ${refund.created_at})
      on conflict (id) do nothing
      returning id
    )
    insert into refund_parts (refund_id, payment_id, amount_cents, fee_cents)
    select refund.id, part.payment_id, part.amount_cents, part.fee_cents
    from refund, json_populate_recordset(null::refund_parts, ${JSON.stringify(parts)}) part
    returning *`);

export const selectRefund = (db, id) =>
  db.first(sql`
    select f.id, f.request_id, f.issued_by, f.reason, f.created_at, (
      select json_agg(part) from (
        select part.*, payment.processor_txn_id, payment.payer_id
        from refund_parts part join payments payment on payment.id = part.payment_id
        where part.refund_id = f.id
      ) part
    ) as parts
    from refunds f where f.id = ${id}`);

export const selectPendingRefunds = (db, { after, limit }) =>
  db.all(sql`
    select distinct refund_id as id from refund_parts
    where status = 'pending' ${after ? sql`and refund_id > ${after.id}` : empty}
    order by refund_id limit ${limit}`);

/** Resolves to 0 if the part was already settled. */
export const updatePartStatus = (db, id, status) =>
  db.run(sql`update refund_parts set status = ${status} where id = ${id} and status = 'pending'`);

export const findFullyRefundedPayment = (db, paymentId) =>
  db.first(sql`
    select id from payments payment
    where id = ${paymentId} and amount_cents = (
      select sum(amount_cents) from refund_parts where payment_id = payment.id and status = 'refunded'
    )`);
