import { platformFee } from "@fourways/domain/money";

import { issueReceipt } from "#src/features/receipts/receipt-sql";

import { insertEntry } from "./entry-sql.js";

/** Credits the provider with a capture, in the transaction that holds its request's lock. */
export async function recordEarning({ db, clock }, capture) {
  const now = clock.now();
  await insertEntry(db, { ...capture, fee_cents: platformFee(capture.gross_cents) }, now);
  await issueReceipt(db, capture.request_id, now);
}
