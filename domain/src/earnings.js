import { platformFee } from "./money.js";
import { DAY, HOUR } from "./time.js";

export const ENTRY_LABELS = {
  job: "Quoted work",
  extra: "Extra work",
  callout_fee: "Callout fee",
  refund: "Refund",
};

export const ENTRY_CAUSE_LABELS = {
  chargeback: "Chargeback",
  failed_capture: "Payment failed",
  carried_forward: "Moved to a later payout",
};

export const PAYOUT_STATUS_LABELS = {
  pending: "Pending",
  in_transit: "In transit",
  paid: "Paid out",
  failed: "Payout failed",
};

/** How many refunds a provider can ask for on one job. The operator has no such limit. */
export const MAX_REFUNDS = 20;

export const sumOf = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

export const monthOf = (date) => date.slice(0, "YYYY-MM".length);

export const STANDARD_HOLD = 48 * HOUR;
export const EXTENDED_HOLD = 7 * DAY;

/** How long a capture's earnings are held. */
export const getEarningsHold = (request, provider) =>
  provider.verified || request.work_authorized_at ? STANDARD_HOLD : EXTENDED_HOLD;

// 10:00 UTC, before any American bank opens.
const PAYOUT_TIME = 10 * HOUR;

export const nextPayoutAfter = (time) =>
  new Date((Math.floor((new Date(time) - PAYOUT_TIME) / DAY) + 1) * DAY + PAYOUT_TIME);

/**
 * Spreads a refund over `captures`, which come newest first, each with the `gross_cents` and
 * `fee_cents` that earlier refunds left. The platform keeps the fee on what remains and returns the
 * rest, so rounding never builds up and the last cent refunded takes the last of the fee.
 */
export function splitRefund(amountCents, captures) {
  let unplaced = amountCents;
  return captures.flatMap(({ payment_id, gross_cents, fee_cents }) => {
    const amount_cents = Math.min(unplaced, gross_cents);
    if (amount_cents === 0) return [];
    unplaced -= amount_cents;
    // A refund that failed after a later one was given can leave the fee a cent off its 10%.
    const surplus = Math.max(fee_cents - platformFee(gross_cents - amount_cents), 0);
    return { payment_id, amount_cents, fee_cents: Math.min(surplus, amount_cents) };
  });
}
