import { PAYOUT_STATUS_LABELS, sumOf } from "./earnings.js";
import { isRunning } from "./lifecycle.js";
import { formatMoney } from "./money.js";
import { hasPassed } from "./time.js";

// The one account of a job's money. Lists, details, Earnings, the CSV and receipts only lay it out.

/** The states that say more than the request's status does. */
const MARKS_BY_STATE = {
  unpaid: { label: "Unpaid", tone: "amber" },
  partly_paid: { label: "Partly paid", tone: "amber" },
  waived: { label: "Waived", tone: "violet" },
  refunded: { label: "Refunded", tone: "violet" },
  charged_back: { label: "Chargeback", tone: "violet" },
};

function getMoneyState(request, paidCents) {
  const { total_cents, captured_cents, due_cents, refunded_cents, waived_cents } = request;
  if (isRunning(request.status)) return "running";
  if (due_cents > 0) return paidCents > 0 ? "partly_paid" : "unpaid";
  if (captured_cents < total_cents) return "processing";
  if (captured_cents === 0) return waived_cents > 0 ? "waived" : "none";
  if (paidCents > 0) return "paid";
  return refunded_cents === captured_cents ? "refunded" : "charged_back";
}

/**
 * Where the payer's side of a request stands.
 *
 *   state        none, running, processing, paid, or a key of MARKS_BY_STATE
 *   mark         the `{ label, tone }` to show instead of the status, if that would mislead
 *   amountCents  the one figure to show beside the mark or the status
 *   paidCents    what was collected, and neither refunded nor charged back
 *   breakdown    each amount that applies, as in ["$640.00 paid", "$67.00 refunded"]
 */
export function summarizeJobMoney(request) {
  const { total_cents, captured_cents, due_cents, refunded_cents, waived_cents } = request;
  const paidCents = Math.max(captured_cents - refunded_cents - request.chargeback_cents, 0);
  const state = getMoneyState(request, paidCents);
  const amountsByState = {
    unpaid: due_cents,
    partly_paid: paidCents + due_cents,
    waived: waived_cents,
    refunded: refunded_cents,
    paid: paidCents,
  };
  const amountsByWord = {
    paid: captured_cents,
    refunded: refunded_cents,
    "charged back": request.chargeback_cents,
    "still due": due_cents,
    waived: waived_cents,
  };
  return {
    state,
    mark: MARKS_BY_STATE[state],
    amountCents: amountsByState[state] ?? total_cents ?? 0,
    paidCents,
    breakdown: Object.entries(amountsByWord)
      .filter(([, cents]) => cents > 0)
      .map(([word, cents]) => `${formatMoney(cents)} ${word}`),
  };
}

// From the least settled to the most.
const PAYOUT_STATUSES = ["failed", "pending", "in_transit", "paid"];
const CAPTURE_KINDS = ["job", "extra", "callout_fee"];

const isSent = ({ payout_status }) => ["in_transit", "paid"].includes(payout_status);
const getUnsentCents = (entries) =>
  sumOf(
    entries.filter((entry) => !isSent(entry)),
    "net_cents",
  );

/** That of the job's least settled entry. A refund that waits to be deducted does not count. */
export function getJobPayoutStatus(entries) {
  const counted =
    getUnsentCents(entries) > 0
      ? entries
      : entries.filter(({ kind }) => CAPTURE_KINDS.includes(kind));
  return PAYOUT_STATUSES.find((status) => counted.some((entry) => entry.payout_status === status));
}

const EARNINGS_LABELS = {
  ...PAYOUT_STATUS_LABELS,
  held: PAYOUT_STATUS_LABELS.pending,
  frozen: "Frozen",
  refunded: MARKS_BY_STATE.refunded.label,
  charged_back: MARKS_BY_STATE.charged_back.label,
  unpaid: MARKS_BY_STATE.unpaid.label,
};

const STATES_BY_CAUSE = { chargeback: "charged_back", failed_capture: "unpaid" };

function getEarningsState({ entries, net_cents, disputed, available_at }, now) {
  if (net_cents === 0) return STATES_BY_CAUSE[entries.at(-1).cause] ?? "refunded";
  if (getUnsentCents(entries) > 0 && disputed) return "frozen";
  if (getUnsentCents(entries) > 0 && !hasPassed(available_at, now)) return "held";
  return getJobPayoutStatus(entries);
}

/**
 * Where the provider's side of a row of `GET /earnings` stands. `state` is a key of EARNINGS_LABELS.
 * `deductionCents` is what refunds will take off a later payout.
 */
export function summarizeJobEarnings(job, now) {
  const state = getEarningsState(job, now);
  return {
    state,
    label: EARNINGS_LABELS[state],
    sentCents: sumOf(job.entries.filter(isSent), "net_cents"),
    deductionCents: Math.max(-getUnsentCents(job.entries), 0),
  };
}
