import { ledgerQuery } from "#src/features/payments/ledger-sql";
import { isStateIn } from "#src/features/payments/state-groups";
import { sql } from "#src/platform/database";

/** The most recently due come first, so that a backlog cannot delay a change that was just reported. */
export const selectDueCaptures = (db, now, limit) =>
  db.all(sql`
    ${ledgerQuery} where recheck_at <= ${now} and ${isStateIn(sql`state`, "collected")}
    order by recheck_at desc limit ${limit}`);

/** Changes nothing if another recheck was requested since `payment` was read. */
export const updateRecheckTime = (db, payment, recheckAt) =>
  db.run(sql`
    update payments set recheck_at = ${recheckAt}
    where id = ${payment.id} and recheck_at is not distinct from ${payment.recheck_at}`);

export const selectSettledRefundParts = (db, paymentId) =>
  db.all(sql`
    select * from refund_parts where payment_id = ${paymentId} and status = 'refunded'
    order by amount_cents desc`);

export const markRefundPartReversed = (db, part) =>
  db.run(sql`
    with payment as (
      update payments set state = 'captured' where id = ${part.payment_id} and state = 'refunded'
    )
    update refund_parts set status = 'failed' where id = ${part.id}`);

// Not a transition of payment-state.js: there, a refused try must never undo a concurrent capture.
export const markCaptureFailed = (db, paymentId, now) =>
  db.run(
    sql`update payments set state = 'uncollected', updated_at = ${now} where id = ${paymentId}`,
  );

export const updateChargeback = (db, paymentId, cents) =>
  db.run(sql`update payments set chargeback_cents = ${cents} where id = ${paymentId}`);

export const addWaivedCents = (db, requestId, cents) =>
  db.run(sql`
    update service_requests set waived_cents = waived_cents + ${cents} where id = ${requestId}`);
