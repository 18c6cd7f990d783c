import { MAX_REFUNDS, splitRefund, sumOf } from "@fourways/domain/earnings";
import { formatMoney } from "@fourways/domain/money";

import { getRefundCover, lockBalance } from "#src/features/earnings/balance-sql";
import { debitRefundPart } from "#src/features/earnings/entry-sql";
import { publishChange, recordEvent } from "#src/features/requests/request-state";
import { conflict, invalid } from "#src/platform/errors";

import { countRefunds, insertRefund, selectRefundableCaptures } from "./refund-sql.js";

/**
 * Records a refund of a locked job: `fields.amount_cents`, or else all that is left. It debits the
 * provider's balance at once, so that no payout can also send the amount. Only the provider's own
 * refunds are limited, in number and by that balance. Resolves to null if the id is taken.
 */
export async function createRefund(tx, actor, request, fields) {
  const { db, clock } = tx;
  const isByProvider = actor.kind === "provider";
  if (isByProvider && (await countRefunds(db, request.id)) >= MAX_REFUNDS) {
    throw conflict(
      "too_many_refunds",
      `A job can have ${MAX_REFUNDS} refunds. Contact support for more.`,
    );
  }

  const planned = planParts(await selectRefundableCaptures(db, request.id), fields.amount_cents);
  await lockBalance(db, request.provider_id);
  const created_at = clock.now();
  if (isByProvider) assertCovered(planned, await getRefundCover(db, request, created_at));

  const amount_cents = sumOf(planned, "amount_cents");
  const refund = {
    ...fields,
    amount_cents,
    request_id: request.id,
    issued_by: actor.id,
    created_at,
  };
  const parts = await insertRefund(db, refund, planned);
  if (parts.length === 0) return null;

  for (const part of parts) await debitRefundPart(db, request, part, created_at);
  await recordEvent(tx, actor, request, "refund", { refund_id: refund.id, amount_cents });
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

function assertCovered(parts, coverCents) {
  const cost = sumOf(parts, "amount_cents") - sumOf(parts, "fee_cents");
  if (cost <= coverCents) return;
  throw conflict(
    "balance_too_low",
    `This refund costs you ${formatMoney(cost)}, and you have ${formatMoney(coverCents)} to cover it. ` +
      "Try once more of your earnings are payable, or contact support.",
  );
}
