import { DECISION_TIMEOUT, RESPONSE_TIMEOUT } from "@fourways/domain/disputes";
import { after, DAY, HOUR } from "@fourways/domain/time";

import { cancelAlerts } from "#src/features/notifications/alert-sql";
import { alertText } from "#src/features/notifications/alert-text";
import { notifyUsers } from "#src/features/notifications/notify-users";
import { alertOperators } from "#src/features/operators/operator-alerts";
import { getPartyIds, publishChange, recordEvent } from "#src/features/requests/request-state";
import { SYSTEM_ACTOR } from "#src/platform/actors";

import {
  markDisputesAnswered,
  updateClosedDisputes,
  updateReopenedDisputes,
} from "./dispute-sql.js";

// Each operation here takes a locked request.

export const DISPUTE_ALERT_KEY = "dispute";

const NOTIFICATIONS_BY_OUTCOME = {
  refunded: { title: "Report closed", body: "The job was refunded in full." },
  withdrawn: { title: "Report withdrawn", body: "It no longer holds up this job's earnings." },
  resolved: {
    title: "Fourways decided on the report",
    alert: alertText`We have decided on the problem that was reported.`,
  },
  unanswered: {
    title: "Report closed: no response",
    body: `The provider didn't respond within ${RESPONSE_TIMEOUT / HOUR} hours.`,
  },
  expired: {
    title: "Report closed",
    body: `No decision was made within ${DECISION_TIMEOUT / DAY} days, so the charge stands.`,
  },
};

const getIds = (disputes) => disputes.map((dispute) => dispute.id);

export function markAnswered({ db, clock }, disputes) {
  const now = clock.now();
  return markDisputesAnswered(db, getIds(disputes), now, after(now, DECISION_TIMEOUT));
}

/** `closure` is `{ outcome, note?, refund_id? }`. */
export async function closeDisputes(tx, actor, request, disputes, closure) {
  const { outcome, note } = closure;
  request.disputed = await updateClosedDisputes(tx.db, request.id, getIds(disputes), {
    ...closure,
    closed_at: tx.clock.now(),
  });
  for (const { id } of disputes) {
    await recordEvent(tx, actor, request, "close_dispute", { dispute_id: id, outcome });
  }
  publishChange(tx, request, "dispute");

  if (!request.disputed) await cancelAlerts(tx.db, request.id, DISPUTE_ALERT_KEY);
  const otherPartyIds = getPartyIds(request).filter((id) => id !== actor.id);
  await notifyUsers(tx, request, otherPartyIds, {
    body: note,
    payerAlert: alertText`The report on your job is closed.`,
    ...NOTIFICATIONS_BY_OUTCOME[outcome],
  });
}

/** Freezes the job's earnings again, if the bank has refused a refund that closed its dispute. */
export async function reopenDisputes(tx, request, refund) {
  const now = tx.clock.now();
  const reopenedCount = await updateReopenedDisputes(
    tx.db,
    refund,
    now,
    after(now, DECISION_TIMEOUT),
  );
  if (reopenedCount === 0) return;

  request.disputed = true;
  await recordEvent(tx, SYSTEM_ACTOR, request, "reopen_dispute", { refund_id: refund.id });
  await alertOperators(tx, {
    key: `dispute_refund:${refund.id}`,
    alert: alertText`The bank refused the refund on job ${Number(request.number)}, so its dispute is open again.`,
  });
}
