import { eraseReceiptParty } from "#src/features/receipts/receipt-sql";

import { eraseRefundReasons } from "./refund-sql.js";

/** Takes a deleted account's name and words off its receipts and refunds. The amounts stay. */
export async function forgetMoneyDetails({ db }, userId) {
  await eraseReceiptParty(db, userId);
  await eraseRefundReasons(db, userId);
}
