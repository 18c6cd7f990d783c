import { after, DAY, hasPassed, HOUR } from "./time.js";

/** From a job's latest capture. */
export const REPORT_WINDOW = 30 * DAY;
/** From the report. If the provider has not responded by then, what is frozen is refunded. */
export const RESPONSE_TIMEOUT = 72 * HOUR;
/** From the response. If the operator has not decided by then, the earnings unfreeze. */
export const DECISION_TIMEOUT = 14 * DAY;

export const DISPUTE_REASON_LABELS = {
  nobody_came: "Nobody came",
  not_fixed: "Not fixed",
  overcharged: "Overcharged",
  damage: "Damage",
  other: "Something else",
};

export const DISPUTE_OUTCOMES = ["refunded", "withdrawn", "resolved", "unanswered", "expired"];

/** From On site until `REPORT_WINDOW` after the request's `captured_at`. */
export function isInReportWindow({ status, ended_at, captured_at }, now) {
  if (!ended_at && ["on_site", "completed"].includes(status)) return true;
  return Boolean(captured_at) && !hasPassed(after(captured_at, REPORT_WINDOW), now);
}

/** Whether to offer "Report a problem" to `reporter`, which is "trucker" or "payer". */
export function canReportProblem(request, reporter, now) {
  const ownDisputes = request.disputes.filter((dispute) => dispute.reporter === reporter);
  return (
    isInReportWindow(request, now) &&
    ownDisputes.every((dispute) => dispute.automatic && dispute.closed_at)
  );
}

/** Whether the dispute's deadline refunds what is frozen. Otherwise the deadline unfreezes it. */
export const isAwaitingResponse = (dispute) => !dispute.responded_at && !dispute.refund_failed_at;
