import { getEarningsHold } from "@fourways/domain/earnings";
import { platformFee } from "@fourways/domain/money";
import { after } from "@fourways/domain/time";

import { isVerified } from "#src/features/requests/matching-sql";
import { sql } from "#src/platform/database";

const buildEntryInsert = (entry, now) => sql`
    insert into earning_entries (provider_id, request_id, payment_id, refund_part_id, kind,
      gross_cents, fee_cents, available_at, created_at)
    values (${entry.provider_id}, ${entry.request_id}, ${entry.payment_id}, ${entry.refund_part_id},
      ${entry.kind}, ${entry.gross_cents}, ${entry.fee_cents}, ${entry.available_at}, ${now})`;

const buildHoldEnd = (request, now) => sql`(
  select case when ${isVerified(sql`p`, now)}
    then ${after(now, getEarningsHold(request, { verified: true }))}::timestamptz
    else ${after(now, getEarningsHold(request, { verified: false }))} end
  from provider_profiles p where p.user_id = ${request.provider_id}
)`;

/** Every later entry of a payment is held exactly as long as its capture. */
const buildCaptureHoldEnd = (requestId, paymentId) => sql`(
  select max(available_at) from earning_entries
  where request_id = ${requestId} and payment_id = ${paymentId}
)`;

export const buildCaptureCredit = (request, payment, now) =>
  buildEntryInsert(
    {
      provider_id: request.provider_id,
      request_id: request.id,
      payment_id: payment.id,
      kind: payment.kind,
      gross_cents: payment.amount_cents,
      fee_cents: platformFee(payment.amount_cents),
      available_at: buildHoldEnd(request, now),
    },
    now,
  );

const createRefundEntryWriter = (sign) => (db, request, part, now) =>
  db.run(
    buildEntryInsert(
      {
        provider_id: request.provider_id,
        request_id: request.id,
        payment_id: part.payment_id,
        refund_part_id: part.id,
        kind: "refund",
        gross_cents: sign * part.amount_cents,
        fee_cents: sign * part.fee_cents,
        available_at: buildCaptureHoldEnd(request.id, part.payment_id),
      },
      now,
    ),
  );

export const debitRefundPart = createRefundEntryWriter(-1);
export const creditRefundPart = createRefundEntryWriter(1);

/** What was charged for the job's earnings that no payout has taken. */
export const buildUnpaidGross = (requestId) => sql`(
  select greatest(sum(gross_cents), 0) from earning_entries
  where request_id = ${requestId} and payout_id is null
)`;

export const getUnpaidGross = async (db, requestId) =>
  (await db.first(sql`select ${buildUnpaidGross(requestId)} as cents`)).cents;

/** Changes a capture's earnings for a `cause` other than a refund. */
export const insertAdjustment = (db, request, entry, now) =>
  db.run(sql`
    insert into earning_entries (provider_id, request_id, payment_id, kind, cause, gross_cents,
      fee_cents, payout_id, available_at, created_at)
    values (${request.provider_id}, ${request.id}, ${entry.payment_id}, 'refund', ${entry.cause},
      ${entry.gross_cents}, ${entry.fee_cents}, ${entry.payout_id},
      ${buildCaptureHoldEnd(request.id, entry.payment_id)}, ${now})`);

/** What is left of a capture's earnings, its `chargeback_cents`, and the `deducted_cents` of those. */
export const selectCaptureEarnings = (db, requestId, paymentId) =>
  db.first(sql`
    select payment_id, sum(gross_cents) as gross_cents, sum(fee_cents) as fee_cents,
      (select chargeback_cents from payments where id = payment_id),
      coalesce(-sum(gross_cents) filter (where cause = 'chargeback'), 0) as deducted_cents
    from earning_entries where request_id = ${requestId} and payment_id = ${paymentId}
    group by payment_id`);
