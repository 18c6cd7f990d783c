import { randomUUID } from "node:crypto";

import { MAX_REFUNDS, splitRefund, sumOf } from "@fourways/domain/earnings";
import { formatMoney } from "@fourways/domain/money";

import { announceChange } from "#src/features/bookings/announce";
import { lockOwnRequest, lockRequest } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { conflict, invalid, notFound, paymentRefused } from "#src/platform/errors";
import { assertReplay, hashBody } from "#src/platform/replay";

import { lockBalance } from "./balance-sql.js";
import { debitRefundPart } from "./entry-sql.js";
import { failureOf } from "./refund-news.js";
import {
  countRefunds,
  findRefundOrigin,
  insertRefund,
  selectRefundableCaptures,
} from "./refund-sql.js";
import { settleRefund } from "./settle-refund.js";

/**
 * Returns money to the trucker: `amount_cents`, or all that is left. With no `provider` it is the
 * operator's refund, which may take the provider's balance below zero.
 */
export async function issueRefund(context, { provider, requestId, id = randomUUID(), ...body }) {
  await transact(context, (tx) => openRefund(tx, { provider, requestId, id }, body));
  const refund = await settleRefund(context, id);

  const failure = failureOf(refund);
  if (failure) throw paymentRefused("refund_failed", failure);
  return {
    id,
    amount_cents: sumOf(refund.parts, "amount_cents"),
    reason: refund.reason,
    status: refund.parts.every((part) => part.status === "refunded") ? "refunded" : "pending",
    created_at: refund.created_at,
  };
}

/** Takes the amount out of the provider's balance at once, so that no payout can also send it. */
async function openRefund(tx, { provider, requestId, id }, body) {
  const { db, clock } = tx;
  const request = await (provider
    ? lockOwnRequest(tx, provider, requestId)
    : lockRequest(tx, requestId));
  const issuer = { id: provider?.id ?? null };
  const body_hash = hashBody({ requestId, ...body });
  const earlier = await findRefundOrigin(db, id);
  if (earlier) return assertReplay("refund", earlier, issuer, body_hash);
  if (provider && (await countRefunds(db, requestId)) >= MAX_REFUNDS) {
    throw conflict(
      "too_many_refunds",
      `A job can have ${MAX_REFUNDS} refunds. Contact support for more.`,
    );
  }

  const planned = planParts(await selectRefundableCaptures(db, requestId), body.amount_cents);
  const balance = await lockBalance(db, request.provider_id);
  if (provider) assertCovered(planned, balance);

  const created_at = clock.now();
  const refund = {
    ...body,
    id,
    request_id: requestId,
    issued_by: issuer.id,
    body_hash,
    created_at,
  };
  const parts = await insertRefund(db, refund, planned);
  if (parts.length === 0) throw notFound("refund");
  for (const part of parts) await debitRefundPart(db, request, part, created_at);
  announceChange(tx, request);
}

function planParts(captures, amountCents) {
  const left = sumOf(captures, "gross_cents");
  if (left === 0) throw conflict("nothing_to_refund", "This job has no charge left to refund.");
  if (amountCents > left)
    throw invalid({ amount_cents: `Only ${formatMoney(left)} is left to refund.` });
  return splitRefund(amountCents ?? left, captures);
}

function assertCovered(parts, balance) {
  const cost = sumOf(parts, "amount_cents") - sumOf(parts, "fee_cents");
  if (cost <= balance) return;
  throw conflict(
    "balance_too_low",
    `This refund costs you ${formatMoney(cost)}, and you have ${formatMoney(Math.max(balance, 0))} ` +
      "not yet paid out. Try after your next job, or contact support.",
  );
}
