import { platformFee } from "@fourways/domain/money";

import { insertAdjustment, selectCaptureEarnings } from "./entry-sql.js";

/** Adds the entry that brings a capture's `earnings` to `grossCents`. */
export async function adjustEarnings({ db, clock }, request, earnings, cause, grossCents) {
  if (grossCents === earnings.gross_cents) return;
  const entry = {
    payment_id: earnings.payment_id,
    cause,
    gross_cents: grossCents - earnings.gross_cents,
    fee_cents: platformFee(grossCents) - earnings.fee_cents,
  };
  await insertAdjustment(db, request, entry, clock.now());
}

/** Takes a payment's chargeback off its earnings, up to what refunds have left of them. Idempotent. */
export async function applyChargeback(tx, request, paymentId) {
  const earnings = await selectCaptureEarnings(tx.db, request.id, paymentId);
  const leftCents = earnings.gross_cents + earnings.deducted_cents - earnings.chargeback_cents;
  await adjustEarnings(tx, request, earnings, "chargeback", Math.max(leftCents, 0));
}
