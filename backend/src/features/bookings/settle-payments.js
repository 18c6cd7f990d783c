import { findPaymentsToCheck } from "#src/features/payments/payment-sql";
import { checkLater } from "#src/features/payments/payment-state";
import { UNKNOWN } from "#src/features/payments/processor";
import { drainInBatches } from "#src/platform/batches";

import { capturePayment, releaseUncollected } from "./capture-payment.js";
import { abandonAttempt, voidPayment } from "./void-payment.js";

const BATCH_SIZE = 50;

/** What finishes a payment in each unfinished state. Any of them can safely run twice at once. */
const NEXT_STEP = {
  authorizing: abandonAttempt,
  awaiting_bank: abandonAttempt,
  abandoned: voidPayment,
  voiding: voidPayment,
  capturing: capturePayment,
  uncollected: releaseUncollected,
};

/**
 * Carries out the intents that were committed for `payments`. It does not reject when one fails:
 * the intent stands, and the sweep comes back to it.
 */
export const settlePayments = (context, payments) =>
  Promise.all(
    payments.map((payment) =>
      NEXT_STEP[payment.state](context, payment).catch((err) => {
        context.log.error({ err, ref: payment.id }, "a payment could not be settled");
        return checkLater(context, payment, UNKNOWN);
      }),
    ),
  );

/** Finishes whatever a crash or a timeout left between the steps. */
export async function sweepPayments(context) {
  const startedAt = context.clock.now();
  await drainInBatches(BATCH_SIZE, async (limit) => {
    const due = await findPaymentsToCheck(context.db, startedAt, limit);
    await settlePayments(context, due);
    return due.length;
  });
}
