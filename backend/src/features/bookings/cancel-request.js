import { canTake, endingFee, TRANSITIONS } from "@fourways/domain/lifecycle";
import { NO_SHOW_GRACE } from "@fourways/domain/limits";
import { formatMoney } from "@fourways/domain/money";
import { MINUTE } from "@fourways/domain/time";

import { findQuote } from "#src/features/quotes/quote-sql";
import { lockRequestAs } from "#src/features/requests/request-access";
import { createStatusError } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { conflict } from "#src/platform/errors";

import { endRequest } from "./end-request.js";
import { settlePayments } from "./settle-payments.js";

const ENDINGS_BY_REASON = { no_show: ["no_show"], backed_out: ["back_out"] };
const ENDINGS_WITHOUT_REASON = ["cancel", "call_off"];

/** Ends a request for either party. Repeating the call changes nothing. */
export async function cancelRequest(context, actor, requestId, form) {
  const endings = ENDINGS_BY_REASON[form.reason] ?? ENDINGS_WITHOUT_REASON;
  const { permission } = TRANSITIONS[endings[0]];

  const unsettled = await transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, requestId, permission);
    if (endings.includes(request.ending)) return [];

    const action = endings.find((ending) => canTake(ending, request, tx.clock.now()));
    if (!action) throw createEndingError(form.reason, request);

    const feeCents = await getEndingFee(tx, request, action);
    if (feeCents !== (form.expected_fee_cents ?? feeCents)) throw createFeeChangedError(feeCents);
    return endRequest(tx, actor, request, action, { feeCents, note: form.note });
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

async function getEndingFee({ db }, request, action) {
  if (!request.accepted_quote_id) return 0;
  return endingFee(action, await findQuote(db, request.accepted_quote_id));
}

function createEndingError(reason, request) {
  const isEarly = reason === "no_show" && TRANSITIONS.no_show.from.includes(request.status);
  if (!isEarly) return createStatusError(request);
  return conflict(
    "not_late_yet",
    `You can report a no-show ${NO_SHOW_GRACE / MINUTE} minutes after the promised arrival.`,
  );
}

const createFeeChangedError = (feeCents) =>
  conflict("fee_changed", `Ending this job now costs ${formatMoney(feeCents)}.`, {
    fee_cents: feeCents,
  });
