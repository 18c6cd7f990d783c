import { sumOf } from "@fourways/domain/earnings";
import { formatMoney } from "@fourways/domain/money";

import { notify } from "#src/features/notifications/notify";
import { getPartyIds } from "#src/features/requests/request-state";

const centsThatAre = (status, { parts }) =>
  sumOf(
    parts.filter((part) => part.status === status),
    "amount_cents",
  );

/** A sentence about what the processor refused of a refund, or null if it refused nothing. */
export function failureOf(refund) {
  const failed = centsThatAre("failed", refund);
  if (failed === 0) return null;
  const rest = sumOf(refund.parts, "amount_cents") - failed;
  const outcome = rest > 0 ? `The other ${formatMoney(rest)} was sent.` : "No money moved.";
  return `The card's bank refused a refund of ${formatMoney(failed)}. ${outcome}`;
}

/** Tells the parties how a refund ended, once every part of it has an outcome. */
export async function notifyOfRefund(tx, request, refund) {
  const tell = (to, title, body) =>
    notify(tx, { to, type: "status_changed", requestId: request.id, title, body });
  const isOperators = refund.issued_by === null;

  const refunded = centsThatAre("refunded", refund);
  if (refunded > 0) {
    const title = `${formatMoney(refunded)} refunded`;
    const job = request.service_label;
    await tell([request.trucker_id], title, `${job}. It can take a few days to reach your card.`);
    if (isOperators) {
      await tell(
        [request.provider_id],
        `${title} by support`,
        `${job}. It comes off your balance.`,
      );
    }
  }

  const failure = failureOf(refund);
  if (failure) await tell(getPartyIds(request), "A refund didn't go through", failure);
}
