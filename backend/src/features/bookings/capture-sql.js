import { buildCaptureCredit } from "#src/features/earnings/entry-sql";
import { buildChargedQuery } from "#src/features/payments/payment-sql";
import { buildReceiptInsert } from "#src/features/receipts/receipt-sql";
import { sql } from "#src/platform/database";

/** Credits the provider and issues the receipt. Resolves to the request's charged payments. */
export const creditCapture = (db, request, payment, now) =>
  db.all(sql`
    with entry as (${buildCaptureCredit(request, payment, now)}),
      receipt as (${buildReceiptInsert(request.id, now)})
    ${buildChargedQuery(request.id)}`);
