import { DECLINE_REASONS, NOT_CHARGED } from "@fourways/domain/schemas/payments";

import { conflict, paymentRefused, processorTimeout } from "#src/platform/errors";

export const noPaymentMethod = (methodId) =>
  paymentRefused(
    "no_payment_method",
    methodId ? "That card is no longer saved. Pick another." : "Add a card to pay with.",
  );

export const balanceDue = (requestId) =>
  paymentRefused("balance_due", "An earlier job is still unpaid. Pay for it first.", {
    request_id: requestId,
  });

export const paymentInProgress = () =>
  conflict("payment_in_progress", "Another payment for this request is under way. Wait a moment.");

export const notCharged = () => processorTimeout(NOT_CHARGED);

export function declined({ decline_code }) {
  const code = Object.hasOwn(DECLINE_REASONS, decline_code) ? decline_code : "declined";
  return paymentRefused(code, DECLINE_REASONS[code]);
}

/** The error for an attempt that has not become a hold. */
export function createAttemptError(attempt) {
  if (attempt.state === "declined") return declined(attempt);
  if (attempt.state !== "awaiting_bank") return notCharged();
  return paymentRefused("action_required", "Your bank wants to confirm this payment.", {
    action_url: attempt.action_url,
  });
}
