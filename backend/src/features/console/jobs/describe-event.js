import { formatInZone } from "@fourways/domain/job-time";
import { formatMoney } from "@fourways/domain/money";
import { after, formatMinutes, MINUTE } from "@fourways/domain/time";

const EVENT_LABELS = {
  edit: "Added to the request",
  relocate: "Moved the pin",
  send_inquiry: "Asked a question",
  answer_inquiry: "Answered a question",
  withdraw_quote: "Withdrew a quote",
  share_link: "Made a payment link",
  revoke_link: "Revoked the payment link",
  depart: "En route",
  authorize_work: "Authorized the work",
  report_absence: "Said nobody's here",
  propose_extra: "Asked for an extra",
  approve_extra: "Approved the extra",
  decline_extra: "Declined the extra",
  settle: "Paid",
  expire: "Expired",
  cancel: "Cancelled",
  call_off: "Called off",
  no_show: "Reported a no-show",
  truck_gone: "Found the truck gone",
  cannot_repair: "Could not repair",
  back_out: "Backed out",
  operator_cancel: "Cancelled by support",
  refund: "Refunded",
  fail_capture: "Charge failed",
  pay_again: "Paid again",
  waive_debt: "Waived the debt",
  leave_unpaid: "Left unpaid",
  open_dispute: "Reported a problem",
  respond_to_dispute: "Responded",
  close_dispute: "Closed the dispute",
  reopen_dispute: "Refund refused, dispute reopened",
  remove_rating: "Removed the rating",
  remove_comment: "Removed the comment",
  renew_hold: "Renewed the hold",
  fail_renewal: "Hold not renewed",
  postpone_arrival: "Moved the promise, after the wait for a card",
  short_capture: "Charged short",
  failed_capture: "Charge reversed",
  chargeback: "Charged back",
  chargeback_reversed: "Chargeback reversed",
  reversed_refund: "Refund returned",
};

const formatClock = (time, request) => formatInZone(time, request.time_zone, "clock");

function describeArrival({ created_at }, { promised_at }) {
  const minutesLate = Math.floor((created_at - new Date(promised_at)) / MINUTE);
  return minutesLate > 0 ? `On site, ${formatMinutes(minutesLate)} late` : "On site";
}

const describeCompletion = (_event, { final_amount_cents }) =>
  final_amount_cents ? `Completed, lowered to ${formatMoney(final_amount_cents)}` : "Completed";

const DESCRIBERS_BY_TYPE = {
  post: (_event, { urgency }) =>
    urgency === "emergency" ? "Posted an emergency" : "Posted a request",
  send_quote: ({ details }) =>
    `Quoted ${formatMoney(details.price_cents)}, ${formatMinutes(details.eta_minutes)}`,
  accept: (_event, request) =>
    `Accepted, promised for ${formatClock(request.promised_at, request)}`,
  update_eta: ({ details, created_at }, request) =>
    `Moved arrival to ${formatClock(after(created_at, details.eta_minutes * MINUTE), request)}`,
  arrive: describeArrival,
  complete: describeCompletion,
  operator_complete: describeCompletion,
  rate: ({ details }) => `Rated ${details.stars} of 5`,
};

/** One line of a job's history. */
export function describeEvent(event, request) {
  const { type, details } = event;
  if (DESCRIBERS_BY_TYPE[type]) return DESCRIBERS_BY_TYPE[type](event, request);

  const label = EVENT_LABELS[type] ?? type[0].toUpperCase() + type.slice(1).replaceAll("_", " ");
  const amountCents = type === request.ending ? request.total_cents : details.amount_cents;
  return amountCents ? `${label}, ${formatMoney(amountCents)}` : label;
}
