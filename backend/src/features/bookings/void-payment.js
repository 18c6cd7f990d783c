import { checkLater, transitionPayment } from "#src/features/payments/payment-state";
import { askAboutCharge, isReleased } from "#src/features/payments/processor";
import { lockRequest } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";

import { announceChange } from "./announce.js";

/** Releases the hold of a payment that was committed as `voiding` or `abandoned`. */
export async function voidPayment(context, payment) {
  const charge = await askAboutCharge(context, "void", payment);
  if (!isReleased(charge)) return checkLater(context, payment, charge);

  await transact(context, async (tx) => {
    const request = await lockRequest(tx, payment.request_id);
    if (await transitionPayment(tx, payment, "voided", charge)) announceChange(tx, request);
  });
}
