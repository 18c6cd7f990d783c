const createReviewKind = (label, explanation) => ({
  label,
  explanation,
  actionLabel: "Mark reviewed",
  isUnrecorded: false,
});

const createUnrecordedKind = (label, explanation) => ({
  label,
  explanation,
  actionLabel: "Record it",
  isUnrecorded: true,
});

/** Our records lack the money of a finding that `isUnrecorded`, so its provider's payouts stop. */
export const FINDING_KINDS = {
  chargeback: createReviewKind(
    "Chargeback",
    "The cardholder's bank took it back, and it came off the provider's earnings. Contest it at the processor.",
  ),
  chargeback_reversed: createReviewKind(
    "Chargeback won",
    "The bank returned it, and it is back in the provider's earnings.",
  ),
  failed_capture: createReviewKind(
    "Capture failed later",
    "It came off the provider's earnings, and whoever paid was asked to pay again.",
  ),
  short_capture: createReviewKind(
    "Short capture",
    "The processor took this much less than was asked. Whoever paid was asked for the rest.",
  ),
  reversed_refund: createReviewKind(
    "Refund came back",
    "The cardholder did not get it, and it is back in the provider's earnings. Refund it again.",
  ),
  unknown_payout: createUnrecordedKind(
    "Unrecorded payout",
    "The provider's payouts are stopped. Recording it marks their oldest earnings as paid out.",
  ),
  unknown_legacy_payout: createUnrecordedKind(
    "Payout to confirm",
    "It came due before the upgrade, so release 1.0 may have sent it after this database was dumped. The provider's payouts are stopped. Record the amount that was sent, or 0 if none was.",
  ),
  unknown_refund: createUnrecordedKind(
    "Unrecorded refund",
    "The provider's payouts are stopped. Recording it takes it off their earnings.",
  ),
  unknown_capture: createUnrecordedKind(
    "Unrecorded capture",
    "The provider's payouts are stopped. Recording it completes the job for what was captured.",
  ),
  unknown_charge: createUnrecordedKind(
    "Charge that no job owes",
    "Recording it releases a hold. Money that was captured must be settled at the processor.",
  ),
};

/** Whether the operator must give the amount, because the processor did not. */
export const needsAmount = ({ kind, amount_cents }) =>
  amount_cents === null && ["unknown_payout", "unknown_legacy_payout"].includes(kind);
