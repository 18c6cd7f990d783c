import { hasFinding } from "#src/features/payments/finding-sql";
import { openFinding } from "#src/features/payments/findings";
import { findPayment } from "#src/features/payments/payment-sql";
import { checkLater, stopChecking, transitionPayment } from "#src/features/payments/payment-state";
import {
  askAboutCharge,
  isRefundedInFull,
  isReleased,
  UNKNOWN,
} from "#src/features/payments/processor";
import { lockRequest } from "#src/features/requests/request-access";
import { incrementVersion, publishChange } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";

/** As `transitionPayment`, in a transaction of its own that publishes the change. */
const commitPaymentState = (context, payment, state, charge) =>
  transact(context, async (tx) => {
    const request = await lockRequest(tx, payment.request_id);
    const updated = await transitionPayment(tx, payment, state, charge);
    if (!updated) return null;

    await incrementVersion(tx, request);
    publishChange(tx, request, "money");
    return updated;
  });

/** Releases the hold of a payment that was committed as `voiding` or `abandoned`. */
export async function voidPayment(context, payment) {
  const charge = await askAboutCharge(context, "void", payment);
  if (isReleased(charge) || isRefundedInFull(charge)) {
    await commitPaymentState(context, payment, "voided", charge);
    return;
  }
  if (charge.state === "captured") await reportUnexpectedCapture(context, payment, charge);
  await checkLater(context, payment, charge);
}

/** The hold was captured by hand, or before a restore. It is checked until it has been refunded. */
const reportUnexpectedCapture = (context, payment, charge) =>
  transact(context, async (tx) => {
    const request = await lockRequest(tx, payment.request_id);
    const finding = { kind: "unknown_charge", ref: payment.id, amount_cents: charge.capturedCents };
    if (!(await hasFinding(tx.db, finding))) await openFinding(tx, finding, request);
  });

/** Releases a hold that a renewal has replaced. */
export async function releaseReplaced(context, { id }) {
  const payment = await findPayment(context.db, id);
  if (payment.state !== "replaced") return;

  const charge = await askAboutCharge(context, "void", payment);
  if (isReleased(charge)) await stopChecking(context, payment);
  else await checkLater(context, payment, charge);
}

/**
 * Abandoning and assigning both update the same row, and only one of them can. So the hold that is
 * voided here is never one that another server is about to assign a job on.
 */
export async function abandonAttempt(context, attempt, charge) {
  const abandoned = await commitPaymentState(context, attempt, "abandoned", charge);
  // The payer does not wait for a second timeout. The sweep will void the hold.
  if (abandoned && charge !== UNKNOWN) await voidPayment(context, abandoned);
}
