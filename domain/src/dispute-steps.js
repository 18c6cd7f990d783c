import { DECISION_TIMEOUT, isAwaitingResponse, RESPONSE_TIMEOUT } from "./disputes.js";
import { sumOf } from "./earnings.js";
import { summarizeJobMoney } from "./job-money.js";
import { isRunning } from "./lifecycle.js";
import { formatMoney } from "./money.js";
import { DAY, hasPassed, HOUR } from "./time.js";

const REPORTER_NAMES = { trucker: "The driver", payer: "The company" };

/**
 * A dispute's history and what comes next, as `viewer` reads it: "trucker", "payer" or "provider".
 * Each step is `{ title, time?, quote?, text?, refundedCents? }`. One with no time is still to come.
 */
export function listDisputeSteps(dispute, request, viewer, formatTime) {
  const isProvider = viewer === "provider";
  const reporterName = viewer === dispute.reporter ? "You" : REPORTER_NAMES[dispute.reporter];
  const providerName = isProvider ? "You" : request.provider.business_name;

  const steps = [describeReport(dispute, reporterName)];
  if (dispute.responded_at) steps.push(describeResponse(dispute, request, providerName));
  if (dispute.closed_at) return [...steps, describeOutcome(dispute, request, reporterName)];
  if (!isAwaitingResponse(dispute)) return [...steps, describeNextDecision(request, isProvider)];

  const deadline = formatTime(dispute.deadline_at);
  const consequence = describeTimeout(request);
  const options = summarizeJobMoney(request).paidCents > 0 ? "Respond or refund" : "Respond";
  const nextResponse = isProvider
    ? { title: "Next: you respond", text: `${options} by ${deadline}, or ${consequence}.` }
    : {
        title: `Next: ${providerName} responds`,
        text: `If they don't by ${deadline}, ${consequence}.`,
      };
  return [...steps, nextResponse];
}

function describeReport({ automatic, description, created_at: time }, reporterName) {
  if (!automatic) return { title: `${reporterName} reported a problem`, time, quote: description };
  return {
    title: `${reporterName} said nobody was there`,
    time,
    text: "The job was then marked complete, so we opened this report.",
  };
}

function describeResponse(dispute, { refunds }, providerName) {
  const refundsWhileOpen = refunds.filter(
    ({ id, created_at }) =>
      id !== dispute.refund_id &&
      hasPassed(dispute.created_at, created_at) &&
      hasPassed(created_at, dispute.closed_at ?? created_at),
  );
  return {
    title: `${providerName} responded`,
    time: dispute.responded_at,
    quote: dispute.response,
    refundedCents: sumOf(refundsWhileOpen, "amount_cents"),
  };
}

function describeOutcome(dispute, request, reporterName) {
  const refundedCents = request.refunds.find(({ id }) => id === dispute.refund_id)?.amount_cents;
  const refundText = refundedCents ? undefined : describeNoRefund(request);
  const stepsByOutcome = {
    refunded: { title: "Refunded in full" },
    withdrawn: { title: `${reporterName} withdrew the report` },
    resolved: { title: "Fourways decided", quote: dispute.note, text: refundText },
    unanswered: { title: `No response in ${RESPONSE_TIMEOUT / HOUR} hours`, text: refundText },
    expired: { title: `No decision in ${DECISION_TIMEOUT / DAY} days`, text: refundText },
  };
  return { ...stepsByOutcome[dispute.outcome], time: dispute.closed_at, refundedCents };
}

function describeNoRefund({ total_cents, refunded_cents }) {
  if (total_cents === 0) return "Nothing was charged.";
  return refunded_cents > 0 ? "Nothing more was refunded." : "Nothing was refunded.";
}

function describeTimeout({ status, frozen_cents, due_cents }) {
  if (isRunning(status)) return "we cancel the job at no charge";
  if (frozen_cents > 0) return `we refund ${formatMoney(frozen_cents)}`;
  if (due_cents > 0) return `we waive the ${formatMoney(due_cents)} still due`;
  return "the report closes, unless we decide on it first";
}

function describeNextDecision(request, isProvider) {
  const sentences = [`We ${describeDecisionOptions(request)}, and tell you both why.`];
  if (request.frozen_cents > 0) {
    sentences.push(`${isProvider ? "You aren't" : "The provider isn't"} paid until then.`);
  }
  return { title: "Next: Fourways decides", text: sentences.join(" ") };
}

function describeDecisionOptions(request) {
  if (isRunning(request.status)) return "cancel or complete the job";
  const { paidCents } = summarizeJobMoney(request);
  if (paidCents === 0) return "review the job, decide";
  const remainder = request.refunded_cents > 0 ? "the other" : "the";
  return `refund all, part or none of ${remainder} ${formatMoney(paidCents)}`;
}

/** What withdrawing `dispute` does, for its reporter. */
export function describeWithdrawal(dispute, request) {
  const effect = describeWithdrawalEffect(dispute, request);
  return dispute.automatic ? effect : `${effect} You can't report this job again.`;
}

function describeWithdrawalEffect(dispute, request) {
  if (request.disputes.some(({ id, closed_at }) => id !== dispute.id && !closed_at)) {
    return "The other report on this job stays open.";
  }
  if (request.total_cents === 0) return "Nothing was charged, and that stays so.";
  return `The ${formatMoney(summarizeJobMoney(request).amountCents)} charge stands, and the provider gets paid.`;
}
