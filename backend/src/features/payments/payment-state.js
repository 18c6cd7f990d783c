import { after, DAY, MINUTE, SECOND } from "@fourways/domain/time";

import {
  getHoldExpiry,
  getNextCaptureRecheckTime,
  getNextHoldCheckTime,
} from "./payment-schedule.js";
import { insertPayment, updateCheckTime, updatePayment, updatePaymentsOf } from "./payment-sql.js";
import { STATE_GROUPS } from "./state-groups.js";

const BANK_CHECK_WINDOW = 15 * MINUTE;

const within = (delay) => (now) => after(now, delay);
// Whoever commits an intent gets the first try at it.
const shortly = within(5 * SECOND);

/**
 * Every state of a payment, and those that it can follow. A state with `checkAt` is unfinished:
 * unless something moves the payment on first, the sweep takes it up at that time. `getColumns`
 * gives what else a payment gets on entering the state.
 */
const STATES = {
  // We are asking for a hold.
  authorizing: { from: ["awaiting_bank"], checkAt: within(30 * SECOND) },
  // The bank wants to hear from the cardholder first.
  awaiting_bank: {
    from: STATE_GROUPS.undecided,
    checkAt: (_now, payment) => after(payment.created_at, BANK_CHECK_WINDOW),
  },
  declined: { from: STATE_GROUPS.undecided },
  // We gave up on the attempt. It can never be captured, and any hold that turns up is voided.
  abandoned: { from: [...STATE_GROUPS.undecided, "abandoned"], checkAt: within(0) },

  // The hold stands behind a running job. The sweep checks it, and renews it before it expires.
  authorized: { from: STATE_GROUPS.undecided, getColumns: getHoldColumns },
  voiding: { from: ["authorized"], checkAt: shortly },
  // An uncollected payment is voided when its debt is waived.
  voided: { from: ["voiding", "abandoned", "uncollected"] },

  capturing: { from: ["authorized"], checkAt: shortly },
  // The capture failed, so the trucker owes this. What is left of the hold is released.
  uncollected: { from: ["capturing"], checkAt: shortly },
  // A newer payment has taken its place: it was paid again, or renewed (see `markHoldReplaced`).
  replaced: { from: ["uncollected"] },
  // Of two tries at once, one can be refused and the other go through.
  captured: { from: ["capturing", "uncollected"], getColumns: getCaptureColumns },
  refunded: { from: ["captured"] },
};

function getHoldColumns(now, { created_at }, charge) {
  const hold_expires_at = getHoldExpiry(charge, created_at);
  return { hold_expires_at, check_at: getNextHoldCheckTime({ created_at, hold_expires_at }, now) };
}

function getCaptureColumns(now) {
  return { captured_at: now, recheck_at: getNextCaptureRecheckTime(now, now) };
}

export const isCollected = (payment) => STATE_GROUPS.collected.includes(payment.state);

const LEDGER_FIELDS = ["state", "chargeback_cents", "min_refunded_cents", "max_refunded_cents"];

/** Compares two readings of one payment from ledger-sql.js. */
export const hasSameLedger = (first, second) =>
  LEDGER_FIELDS.every((field) => first[field] === second[field]);

/** The columns that change when `payment` enters `state`, on the word of the processor's `charge`. */
const changesFor = (state, now, payment, charge = {}) => ({
  state,
  updated_at: now,
  check_at: STATES[state].checkAt?.(now, payment),
  processor_txn_id: charge.txnId,
  decline_code: charge.declineCode,
  action_url: charge.actionUrl,
  ...STATES[state].getColumns?.(now, payment, charge),
});

/** Records the intent to ask for a hold on `card`. */
export const startPayment = ({ db, clock }, payment, card) =>
  insertPayment(db, { ...payment, ...changesFor("authorizing", clock.now()) }, card);

/**
 * Moves a payment to `state` and returns it. Resolves to nothing if the payment has meanwhile gone
 * where that is not allowed, so of any callers who race, only one gets to act on the move.
 */
export const transitionPayment = ({ db, clock }, payment, state, charge) =>
  updatePayment(
    db,
    payment.id,
    STATES[state].from,
    changesFor(state, clock.now(), payment, charge),
  );

/** Moves each of a locked request's payments that can go to `state`, and returns those. */
export const transitionRequestPayments = ({ db, clock }, request, state) =>
  updatePaymentsOf(db, request.id, STATES[state].from, changesFor(state, clock.now()));

/** Leaves a payment to the sweep, after an answer that settled nothing. */
export function checkLater({ db, clock }, payment, charge) {
  const now = clock.now();
  const delay = delayAfter(payment, charge, now - payment.updated_at);
  return updateCheckTime(db, payment, delay && after(now, delay));
}

export const stopChecking = ({ db }, payment) => updateCheckTime(db, payment, null);

// Money that may be held is chased for ever. A hold that has not appeared is awaited for a day.
function delayAfter(payment, charge, waited) {
  const isOnlyWatched =
    payment.state === "abandoned" && ["not_found", "requires_action"].includes(charge.state);

  if (waited < MINUTE) return 10 * SECOND;
  if (waited < 15 * MINUTE || !isOnlyWatched) return 50 * SECOND;
  return waited < DAY ? 15 * MINUTE : null;
}
