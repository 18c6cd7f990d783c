import { sumOf } from "@fourways/domain/earnings";
import { formatMoney } from "@fourways/domain/money";

import { alertText } from "#src/features/notifications/alert-text";
import { notifyUsers } from "#src/features/notifications/notify-users";
import { getPartyIds } from "#src/features/requests/request-state";

function sumParts(refund, status) {
  const parts = refund.parts.filter((part) => part.status === status);
  return sumOf(parts, "amount_cents");
}

/** A sentence about the parts of `refund` that failed, or null if none did. */
export function describeRefundFailure(refund) {
  const failedCents = sumParts(refund, "failed");
  if (failedCents === 0) return null;
  const otherCents = sumOf(refund.parts, "amount_cents") - failedCents;
  const outcome =
    otherCents > 0 ? `The other ${formatMoney(otherCents)} was sent.` : "No money moved.";
  return `The card's bank refused a refund of ${formatMoney(failedCents)}. ${outcome}`;
}

/** What a command prints about a refund that it has sent. */
export function describeRefundStatus({ id, amount_cents, status }) {
  const outcome = status === "refunded" ? "is done" : "is pending, and the server will finish it";
  return `Refund ${id} of ${formatMoney(amount_cents)} ${outcome}.`;
}

/** Tells each of those who paid how much of `refund` goes to their own card. */
async function notifyCardholders(tx, request, { parts }) {
  for (const payerId of new Set(parts.map((part) => part.payer_id))) {
    const ownParts = parts.filter((part) => part.payer_id === payerId);
    const cents = sumParts({ parts: ownParts }, "refunded");
    if (cents === 0) continue;
    await notifyUsers(tx, request, [payerId], {
      title: `${formatMoney(cents)} refunded`,
      body: `${request.service_label}. It can take a few days to reach your card.`,
      payerAlert: alertText`${{ cents }} refunded. It can take a few days to reach your card.`,
    });
  }
}

/** Notifies the parties, once every part of `refund` has an outcome. */
export async function notifyOfRefund(tx, request, refund) {
  const refundedCents = sumParts(refund, "refunded");
  const title = `${formatMoney(refundedCents)} refunded`;
  await notifyCardholders(tx, request, refund);
  if (refundedCents > 0 && refund.issued_by !== request.provider_id) {
    await notifyUsers(tx, request, [request.provider_id], {
      title: `${title} by support`,
      body: `${request.service_label}. It comes off your balance.`,
    });
  }

  const failure = describeRefundFailure(refund);
  if (failure) {
    await notifyUsers(tx, request, getPartyIds(request), {
      title: "A refund didn't go through",
      body: failure,
      payerAlert: alertText`A refund didn't go through.`,
    });
  }
}
