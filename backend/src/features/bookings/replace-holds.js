import { hasPassed } from "@fourways/domain/time";
import { findQuote } from "#src/features/quotes/quote-sql";
import { isAwaitingArrival, isRunning, promisedArrival } from "@fourways/domain/lifecycle";
import { UNHELD_WARNINGS } from "@fourways/domain/payment-attempts";

import { cancelAlerts } from "#src/features/notifications/alert-sql";
import { alertText } from "#src/features/notifications/alert-text";
import { notifyUsers } from "#src/features/notifications/notify-users";
import { findUnheld, markHoldReplaced, markRenewalFailed } from "#src/features/payments/hold-sql";
import { findPayment } from "#src/features/payments/payment-sql";
import { readRequestAs } from "#src/features/requests/request-access";
import {
  changeArrival,
  createStatusError,
  getCustomerIds,
  publishChange,
  recordEvent,
} from "#src/features/requests/request-state";
import { SYSTEM_ACTOR } from "#src/platform/actors";

import { describeJob } from "./describe-job.js";
import { placeHold } from "./place-hold.js";
import { releaseReplaced } from "./void-payment.js";

const UNHELD_ALERT_KEY = "unheld";

/** Places a hold on the card of `choice` for each that could not be renewed. */
export async function replaceHolds(context, actor, requestId, choice) {
  assertRunning(await readRequestAs(context, actor, requestId, "pay"));
  for (const hold of await findUnheld(context.db, requestId)) {
    await placeHold(context, actor, createRenewal(actor, hold), choice);
    await releaseReplaced(context, hold);
  }
}

function assertRunning(request) {
  if (!isRunning(request.status)) throw createStatusError(request);
}

/** The purchase, as place-hold.js defines it, of a new hold in place of `hold`. */
export function createRenewal(actor, hold) {
  const { id: renews_id, kind, request_id, quote_id, extra_id, amount_cents } = hold;
  return {
    permission: "pay",
    item: { kind, request_id, quote_id, extra_id, renews_id },
    async getPrice(tx, request) {
      assertRunning(request);
      return (await findPayment(tx.db, hold.id)).state === "authorized" ? amount_cents : null;
    },
    async prepare(tx, request, attempt) {
      assertRunning(request);
      await markHoldReplaced(tx.db, attempt, tx.clock.now());
    },
    async fulfill(tx, request, { id: payment_id }) {
      await recordEvent(tx, actor, request, "renew_hold", { payment_id, amount_cents });
      publishChange(tx, request, "money");
      const isHeldAgain =
        hold.renewal_failed_at && (await findUnheld(tx.db, request_id)).length === 0;
      if (!isHeldAgain) return;
      await postponeArrival(tx, request, hold.renewal_failed_at);
      await notifyOfNewHold(tx, request);
    },
  };
}

/** Gives a provider that was told to wait its quoted minutes again, unless it was already late. */
async function postponeArrival(tx, request, waitingSince) {
  if (!isAwaitingArrival(request.status) || hasPassed(request.promised_at, waitingSince)) return;
  const quote = await findQuote(tx.db, request.accepted_quote_id);
  const promisedAt = promisedArrival(request, quote, tx.clock.now());
  if (promisedAt <= new Date(request.promised_at)) return;

  await changeArrival(tx, SYSTEM_ACTOR, request, "postpone_arrival", {
    promised_at: promisedAt,
    expected_at: promisedAt,
  });
}

/** Stops counting `hold` as held. The parties are notified once, however many holds fail. */
export async function recordUnheld(tx, request, hold) {
  if (!(await markRenewalFailed(tx.db, hold.id, tx.clock.now()))) return;

  const details = { payment_id: hold.id, amount_cents: hold.amount_cents };
  await recordEvent(tx, SYSTEM_ACTOR, request, "fail_renewal", details);
  publishChange(tx, request, "money");
  if ((await findUnheld(tx.db, request.id)).length === 1) await notifyOfUnheld(tx, request);
}

async function notifyOfUnheld(tx, request) {
  const alertOptions = { alertKey: UNHELD_ALERT_KEY, alertStatuses: Object.keys(UNHELD_WARNINGS) };
  await notifyUsers(tx, request, getCustomerIds(request), {
    title: "Your job needs a card",
    body: `${request.service_label}. The hold couldn't be renewed, so the provider is waiting.`,
    alert: alertText`Your job needs a card. The hold couldn't be renewed, so the provider is waiting.`,
    ...alertOptions,
  });
  await notifyUsers(tx, request, [request.provider_id], {
    title: `${UNHELD_WARNINGS[request.status]}: payment isn't held`,
    body: `${describeJob(request)}. We've asked for a card, and will tell you when it's held.`,
    alert: alertText`Payment isn't held. Don't roll or go on until we tell you that it is.`,
    ...alertOptions,
  });
}

async function notifyOfNewHold(tx, request) {
  await cancelAlerts(tx.db, request.id, UNHELD_ALERT_KEY);
  await notifyUsers(tx, request, [request.provider_id], {
    title: "Payment is held again",
    body: `${describeJob(request)}. You can go ahead.`,
    alert: alertText`Payment is held again. You can go ahead.`,
  });
}
