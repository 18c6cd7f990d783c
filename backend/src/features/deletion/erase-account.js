import { eraseMessages } from "#src/features/chat/message-sql";
import { recordErasure } from "#src/features/erasures/record-erasure";
import { deleteInquiriesOfUser } from "#src/features/inquiries/inquiry-sql";
import { eraseNotifications } from "#src/features/notifications/notification-sql";
import { markMethodsRemoved } from "#src/features/payments/method-sql";
import { clearCardsFromPayments } from "#src/features/payments/payment-sql";
import { deletePhotosOfUploader } from "#src/features/photos/photo-sql";
import { deleteInvoiceDetails } from "#src/features/receipts/invoice-sql";
import { eraseReceiptParty } from "#src/features/receipts/receipt-sql";
import { eraseRefundReasons } from "#src/features/refunds/refund-sql";
import { deletePassesOfProvider } from "#src/features/requests/pass-sql";
import { incrementVersionsOfUser } from "#src/features/requests/request-sql";
import { erasePositions } from "#src/features/tracking/position-sql";

import {
  anonymizeExtras,
  anonymizeProfile,
  anonymizeQuotes,
  anonymizeRequests,
  eraseComments,
} from "./erase-sql.js";
import { eraseTrustRecords } from "./erase-trust-sql.js";
import { eraseDisputeStatements } from "./evidence-sql.js";

/**
 * Idempotent. It skips the evidence on retained jobs, and runs again as each is released. Sweeps
 * then remove the photo files, and the cards at the processor.
 */
export async function eraseAccount(tx, userId) {
  const { db, clock } = tx;
  await incrementVersionsOfUser(db, userId);
  await deleteInquiriesOfUser(db, userId);
  await deletePassesOfProvider(db, userId);
  await anonymizeRequests(db, userId);
  await anonymizeQuotes(db, userId);
  await anonymizeExtras(db, userId);
  await erasePositions(db, userId);
  await eraseDisputeStatements(db, userId);
  await eraseComments(db, userId);
  await deletePhotosOfUploader(db, userId);
  await eraseMessages(db, userId);
  await eraseNotifications(db, userId);
  await markMethodsRemoved(db, userId, clock.now());
  await clearCardsFromPayments(db, userId);
  await eraseReceiptParty(db, userId);
  await deleteInvoiceDetails(db, userId);
  await eraseRefundReasons(db, userId);
  await eraseTrustRecords(db, userId);
  await anonymizeProfile(db, userId);
  await recordErasure(tx, userId);
}
