import { formatMoney } from "@fourways/domain/money";
import { getPermissions } from "@fourways/domain/permissions";

import { answerPendingExtra, findExtra } from "#src/features/extras/extra-sql";
import { cancelAlerts } from "#src/features/notifications/alert-sql";
import { alertText } from "#src/features/notifications/alert-text";
import { notifyUsers } from "#src/features/notifications/notify-users";
import { findUndecidedAttempt } from "#src/features/payments/payment-sql";
import { transitionPayment } from "#src/features/payments/payment-state";
import { lockRequestAs } from "#src/features/requests/request-access";
import { publishChange, recordEvent } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { conflict, notFound } from "#src/platform/errors";

import { authorizeWork } from "./answer-arrival.js";
import { placeHold } from "./place-hold.js";
import { settlePayments } from "./settle-payments.js";

const ALERT_WORDS = { approved: alertText`approved`, declined: alertText`declined` };
const EVENT_TYPES = { approved: "approve_extra", declined: "decline_extra" };

const createClosedError = () =>
  conflict("extra_closed", "This extra work no longer needs an answer.");

/** Approval is a hold of its own, which Complete captures along with the quote's. */
export async function approveExtra(context, actor, extraId, choice) {
  const purchase = {
    permission: "answer_extra",
    item: await getExtraItem(context, extraId),
    async getPrice(tx) {
      const { status, amount_cents } = await findExtra(tx.db, extraId);
      if (status === "approved") return null;
      if (status !== "pending") throw createClosedError();
      return amount_cents;
    },
    fulfill: (tx, request) => recordAnswer(tx, actor, request, extraId, "approved"),
  };
  await placeHold(context, actor, purchase, choice);
  return findExtra(context.db, extraId);
}

export async function declineExtra(context, actor, extraId) {
  const item = await getExtraItem(context, extraId);
  const abandoned = await transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, item.request_id, "answer_extra");
    if ((await findExtra(tx.db, extraId)).status === "declined") return null;

    await recordAnswer(tx, actor, request, extraId, "declined");
    const approval = await findUndecidedAttempt(tx.db, item);
    return approval && transitionPayment(tx, approval, "abandoned");
  });
  if (abandoned) await settlePayments(context, [abandoned]);
  return findExtra(context.db, extraId);
}

async function getExtraItem({ db }, extraId) {
  const extra = await findExtra(db, extraId);
  if (!extra) throw notFound("extra");
  return { kind: "extra", request_id: extra.request_id, quote_id: null, extra_id: extra.id };
}

// Completing or ending a job lapses its pending extras, so an answer that lands later fails here.
async function recordAnswer(tx, actor, request, extraId, status) {
  const extra = await answerPendingExtra(tx.db, extraId, status, tx.clock.now());
  if (!extra) throw createClosedError();

  // A payer is not at the truck, so their approval says nothing about who is.
  if (status === "approved" && getPermissions(actor, request).has("authorize_work")) {
    await authorizeWork(tx, actor, request);
  }

  const details = { extra_id: extra.id, amount_cents: extra.amount_cents };
  await recordEvent(tx, actor, request, EVENT_TYPES[status], details);
  publishChange(tx, request, "money");
  await cancelAlerts(tx.db, request.id, extra.id);
  await notifyUsers(tx, request, [request.provider_id], {
    title: `Extra work ${status}: ${formatMoney(extra.amount_cents)}`,
    body: extra.description,
    alert: alertText`Extra work ${ALERT_WORDS[status]}: ${{ cents: extra.amount_cents }}.`,
    alertStatuses: ["on_site"],
  });
}
