import { randomUUID } from "node:crypto";

import { MAX_REFUNDS, splitRefund, sumOf } from "@fourways/domain/earnings";
import { formatMoney } from "@fourways/domain/money";

import { lockBalance } from "#src/features/earnings/balance-sql";
import { debitRefundPart } from "#src/features/earnings/entry-sql";
import { lockRequestAs } from "#src/features/requests/request-access";
import { publishChange, recordEvent } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { conflict, invalid, paymentRefused } from "#src/platform/errors";
import { insertOnce } from "#src/platform/idempotency";

import { describeRefundFailure } from "./refund-outcome.js";
import {
  countRefunds,
  findExistingRefund,
  insertRefund,
  selectRefundableCaptures,
} from "./refund-sql.js";
import { settleRefund } from "./settle-refund.js";

/** Returns money to the payer: `amount_cents`, or else all that is left. */
export async function issueRefund(context, actor, requestId, { id = randomUUID(), ...body }) {
  await transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, requestId, "refund");
    await insertOnce(actor, {
      name: "refund",
      body: { requestId, ...body },
      findExisting: () => findExistingRefund(tx.db, id),
      insert: (body_hash) => createRefund(tx, actor, request, { ...body, id, body_hash }),
    });
  });
  const refund = await settleRefund(context, id);

  const failure = describeRefundFailure(refund);
  if (failure) throw paymentRefused("refund_failed", failure);
  return {
    id,
    amount_cents: sumOf(refund.parts, "amount_cents"),
    reason: refund.reason,
    status: refund.parts.every((part) => part.status === "refunded") ? "refunded" : "pending",
    created_at: refund.created_at,
  };
}

/**
 * Debits the provider's balance at once, so that no payout can also send the amount. Only the
 * provider's own refunds are limited, in number and by that balance.
 */
async function createRefund(tx, actor, request, fields) {
  const { db, clock } = tx;
  const isByProvider = actor.kind === "provider";
  if (isByProvider && (await countRefunds(db, request.id)) >= MAX_REFUNDS) {
    throw conflict(
      "too_many_refunds",
      `A job can have ${MAX_REFUNDS} refunds. Contact support for more.`,
    );
  }

  const planned = planParts(await selectRefundableCaptures(db, request.id), fields.amount_cents);
  const balance = await lockBalance(db, request.provider_id);
  if (isByProvider) assertCovered(planned, balance);

  const created_at = clock.now();
  const refund = { ...fields, request_id: request.id, issued_by: actor.id, created_at };
  const parts = await insertRefund(db, refund, planned);
  if (parts.length === 0) return null;

  for (const part of parts) await debitRefundPart(db, request, part, created_at);
  const details = { refund_id: refund.id, amount_cents: sumOf(parts, "amount_cents") };
  await recordEvent(tx, actor, request, "refund", details);
  publishChange(tx, request, "money");
  return refund;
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
