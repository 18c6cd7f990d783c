import { sumOf } from "@fourways/domain/earnings";
import { findUnheld } from "#src/features/payments/hold-sql";
import {
  ENDINGS,
  getEndingFee,
  getEndingRefusal,
  isWaitingForCard,
} from "@fourways/domain/endings";
import { canTake, TRANSITIONS } from "@fourways/domain/lifecycle";
import { NO_SHOW_GRACE, ON_SITE_WINDOW } from "@fourways/domain/limits";
import { formatMoney } from "@fourways/domain/money";
import { MINUTE } from "@fourways/domain/time";

import { findQuote } from "#src/features/quotes/quote-sql";
import { lockRequestAs } from "#src/features/requests/request-access";
import { createStatusError } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { conflict } from "#src/platform/errors";

import { endRequest } from "./end-request.js";
import { settlePayments } from "./settle-payments.js";

/** Ends a request for either party. Repeating the call changes nothing. */
export async function cancelRequest(context, actor, requestId, form) {
  const { reason = null, note, expected_fee_cents } = form;
  const actions = Object.keys(ENDINGS).filter((action) => ENDINGS[action].reason === reason);
  const { permission } = TRANSITIONS[actions[0]];

  const unsettled = await transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, requestId, permission);
    if (actions.includes(request.ending)) return [];

    const now = tx.clock.now();
    const action = actions.find((candidate) => canTake(candidate, request));
    if (!action) throw createStatusError(request);
    await assertEndingAllowed(tx, action, request, now);

    const quote = request.accepted_quote_id && (await findQuote(tx.db, request.accepted_quote_id));
    const feeCents = getEndingFee(action, request, quote, now);
    assertExpectedFee(action, feeCents, expected_fee_cents ?? feeCents);
    return endRequest(tx, actor, request, action, { feeCents, note });
  });
  await settlePayments(context, unsettled);
}

/** The trucker's free Cancel of an assigned job. Unlike `cancelRequest`, it never charges a fee. */
export async function voidBooking(context, actor, requestId) {
  const unsettled = await transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, requestId, "cancel");
    if (!request.provider_id) throw createStatusError(request);
    return request.ending === "cancel" ? [] : endRequest(tx, actor, request, "cancel");
  });
  await settlePayments(context, unsettled);
}

async function assertEndingAllowed({ db }, action, request, now) {
  const job = { ...request, unheld_cents: sumOf(await findUnheld(db, request.id), "amount_cents") };
  const refusal = getEndingRefusal(action, job, now);
  if (refusal) throw conflict(refusal, describeRefusal(refusal, action, job));
}

function describeRefusal(refusal, action, request) {
  if (isWaitingForCard(request)) {
    return "The provider was told to wait until the payment is held. Pick a card, or cancel the job.";
  }
  if (refusal === "not_late_yet") {
    return `You can report a no-show ${NO_SHOW_GRACE / MINUTE} minutes after the promised arrival.`;
  }
  if (request.work_authorized_at) {
    return "You authorized the work, so the job can't be called off. If something is wrong, report a problem.";
  }
  if (action === "no_show" && request.arrival_verified) {
    return "The provider marked On site from your location. If something is wrong, report a problem.";
  }
  return `The provider is marked On site. You can end the job ${ON_SITE_WINDOW / MINUTE} minutes after you answer "Nobody's here", or report a problem.`;
}

function assertExpectedFee(action, feeCents, expectedCents) {
  // A 1.0 client expects the quote's fee for every call-off, and could never accept a waived one.
  const isWaived = action === "call_off" && feeCents === 0;
  if (feeCents === expectedCents || isWaived) return;
  throw conflict("fee_changed", `Ending this job now costs ${formatMoney(feeCents)}.`, {
    fee_cents: feeCents,
  });
}
