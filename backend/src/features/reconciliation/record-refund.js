import { randomUUID } from "node:crypto";

import { splitRefund } from "@fourways/domain/earnings";

import { lockBalance } from "#src/features/earnings/balance-sql";
import { debitRefundPart, selectCaptureEarnings } from "#src/features/earnings/entry-sql";
import { findLedgerPayment } from "#src/features/payments/ledger-sql";
import { insertRefund } from "#src/features/refunds/refund-sql";
import { recordOutcome } from "#src/features/refunds/settle-refund";
import { lockRequest } from "#src/features/requests/request-access";
import { recordEvent } from "#src/features/requests/request-state";

/** Adds what `charge` has refunded beyond our records, as a refund that is already settled. */
export async function recordRefund(tx, actor, { ref, request_id }, charge) {
  const { db, clock } = tx;
  const request = await lockRequest(tx, request_id);
  await lockBalance(db, request.provider_id);
  const payment = await findLedgerPayment(db, ref);
  const missingCents = Math.max((charge.refundedCents ?? 0) - payment.max_refunded_cents, 0);
  const planned = splitRefund(missingCents, [await selectCaptureEarnings(db, request_id, ref)]);
  if (planned.length === 0) return;

  const refund = {
    id: randomUUID(),
    request_id,
    issued_by: actor.id,
    reason: "Recorded by support",
    created_at: clock.now(),
  };
  const [part] = await insertRefund(db, refund, planned);
  await debitRefundPart(db, request, part, refund.created_at);
  const details = { refund_id: refund.id, amount_cents: part.amount_cents };
  await recordEvent(tx, actor, request, "refund", details);
  await recordOutcome(tx, refund, part, "refunded");
}
