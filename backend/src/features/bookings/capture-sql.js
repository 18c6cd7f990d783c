import { platformFee } from "@fourways/domain/money";

import { buildCaptureCredit } from "#src/features/earnings/entry-sql";
import { buildChargedQuery, queryPayments } from "#src/features/payments/payment-sql";
import { buildReceiptInsert } from "#src/features/receipts/receipt-sql";
import { sql } from "#src/platform/database";

/** Credits the provider and issues the receipt. Resolves to the request's charged payments. */
export const creditCapture = (db, request, payment, now) =>
  queryPayments(
    db,
    sql`
    with entry as (${buildCaptureCredit(request, payment, now)}),
      receipt as (${buildReceiptInsert(request.id, now)})
    ${buildChargedQuery(request.id)}`,
  );

/** Adds what a short capture left unpaid, as the next part of the same item. */
export const insertShortfall = (db, paymentId, cents) =>
  db.run(sql`
    insert into payments (request_id, payer_id, kind, quote_id, extra_id, part, held_cents,
      amount_cents, platform_fee_cents, card_brand, card_last4, state, created_at, updated_at)
    select request_id, payer_id, kind, quote_id, extra_id,
      (select max(part) + 1 from payments where request_id = short.request_id), ${cents}, ${cents},
      ${platformFee(cents)}, card_brand, card_last4, 'uncollected', updated_at, updated_at
    from payments short where id = ${paymentId}`);
