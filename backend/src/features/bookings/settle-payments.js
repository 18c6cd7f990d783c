import { findPaymentsToCheck } from "#src/features/payments/payment-sql";
import { checkLater } from "#src/features/payments/payment-state";
import { UNKNOWN } from "#src/features/payments/processor";
import { sweepRows } from "#src/platform/sweeps";

import { capturePayment, releaseUncollected } from "./capture-payment.js";
import { expireBankCheck } from "./expire-bank-check.js";
import { maintainHold } from "./renew-hold.js";
import { abandonAttempt, releaseReplaced, voidPayment } from "./void-payment.js";

const CONCURRENCY = 50;

/** What finishes a payment in each unfinished state. Any of them can safely run twice at once. */
const NEXT_STEP = {
  authorizing: abandonAttempt,
  awaiting_bank: expireBankCheck,
  abandoned: voidPayment,
  authorized: maintainHold,
  replaced: releaseReplaced,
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
export const sweepPayments = (context) =>
  sweepRows(
    context,
    (page) => findPaymentsToCheck(context.db, context.clock.now(), page),
    (payment) => settlePayments(context, [payment]),
    { concurrency: CONCURRENCY },
  );
