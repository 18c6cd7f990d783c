import { formatMoney } from "@fourways/domain/money";

import { findUndecidedAttempt } from "#src/features/payments/payment-sql";
import { transitionPayment } from "#src/features/payments/payment-state";
import { lockOwnRequest } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { conflict, notFound } from "#src/platform/errors";

import { announceChange, tell } from "./announce.js";
import { answerPendingExtra, findExtra } from "./extra-sql.js";
import { placeHold } from "./place-hold.js";
import { settlePayments } from "./settle-payments.js";

const extraClosed = () => conflict("extra_closed", "This extra work no longer needs an answer.");

/** Approval is a hold of its own, which Complete captures along with the quote's. */
export async function approveExtra(context, trucker, extraId) {
  await placeHold(context, trucker, {
    item: await itemOf(context, extraId),
    async price(tx) {
      const { status, amount_cents } = await findExtra(tx.db, extraId);
      if (status === "approved") return null;
      if (status !== "pending") throw extraClosed();
      return amount_cents;
    },
    grant: (tx, request) => recordAnswer(tx, request, extraId, "approved"),
  });
  return findExtra(context.db, extraId);
}

export async function declineExtra(context, trucker, extraId) {
  const item = await itemOf(context, extraId);
  const abandoned = await transact(context, async (tx) => {
    const request = await lockOwnRequest(tx, trucker, item.request_id);
    if ((await findExtra(tx.db, extraId)).status === "declined") return null;

    await recordAnswer(tx, request, extraId, "declined");
    const approval = await findUndecidedAttempt(tx.db, item);
    return approval && transitionPayment(tx, approval, "abandoned");
  });
  if (abandoned) await settlePayments(context, [abandoned]);
  return findExtra(context.db, extraId);
}

async function itemOf({ db }, extraId) {
  const extra = await findExtra(db, extraId);
  if (!extra) throw notFound("extra");
  return { kind: "extra", request_id: extra.request_id, quote_id: null, extra_id: extra.id };
}

// Completing or ending a job lapses its pending extras, so an answer that lands later fails here.
async function recordAnswer(tx, request, extraId, status) {
  const extra = await answerPendingExtra(tx.db, extraId, status, tx.clock.now());
  if (!extra) throw extraClosed();

  announceChange(tx, request);
  await tell(tx, request, [request.provider_id], {
    title: `Extra work ${status}: ${formatMoney(extra.amount_cents)}`,
    body: extra.description,
    urgent: true,
  });
}
