import { platformFee } from "@fourways/domain/money";

import { sql } from "#src/platform/database";

const insertEntry = (db, entry, now) =>
  db.run(sql`
    insert into earning_entries (provider_id, request_id, payment_id, refund_part_id, kind,
      gross_cents, fee_cents, created_at)
    values (${entry.provider_id}, ${entry.request_id}, ${entry.payment_id}, ${entry.refund_part_id},
      ${entry.kind}, ${entry.gross_cents}, ${entry.fee_cents}, ${now})`);

export const creditCapture = (db, request, payment, now) =>
  insertEntry(
    db,
    {
      provider_id: request.provider_id,
      request_id: request.id,
      payment_id: payment.id,
      kind: payment.kind,
      gross_cents: payment.amount_cents,
      fee_cents: platformFee(payment.amount_cents),
    },
    now,
  );

const refundEntry = (sign) => (db, request, part, now) =>
  insertEntry(
    db,
    {
      provider_id: request.provider_id,
      request_id: request.id,
      payment_id: part.payment_id,
      refund_part_id: part.id,
      kind: "refund",
      gross_cents: sign * part.amount_cents,
      fee_cents: sign * part.fee_cents,
    },
    now,
  );

export const debitRefundPart = refundEntry(-1);
export const creditRefundPart = refundEntry(1);
