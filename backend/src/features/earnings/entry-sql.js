import { platformFee } from "@fourways/domain/money";

import { sql } from "#src/platform/database";

const buildEntryInsert = (entry, now) => sql`
    insert into earning_entries (provider_id, request_id, payment_id, refund_part_id, kind,
      gross_cents, fee_cents, created_at)
    values (${entry.provider_id}, ${entry.request_id}, ${entry.payment_id}, ${entry.refund_part_id},
      ${entry.kind}, ${entry.gross_cents}, ${entry.fee_cents}, ${now})`;

export const buildCaptureCredit = (request, payment, now) =>
  buildEntryInsert(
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
      },
      now,
    ),
  );

export const debitRefundPart = createRefundEntryWriter(-1);
export const creditRefundPart = createRefundEntryWriter(1);
