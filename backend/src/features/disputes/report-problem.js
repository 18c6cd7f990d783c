import { alertPayer } from "#src/features/notifications/alert-payer";
import { randomUUID } from "node:crypto";

import {
  DISPUTE_REASON_LABELS,
  isInReportWindow,
  REPORT_WINDOW,
  RESPONSE_TIMEOUT,
} from "@fourways/domain/disputes";
import { after, DAY, HOUR } from "@fourways/domain/time";

import { lockBalance } from "#src/features/earnings/balance-sql";
import { alertText } from "#src/features/notifications/alert-text";
import { notifyUsers } from "#src/features/notifications/notify-users";
import { alertOperators } from "#src/features/operators/operator-alerts";
import { lockRequestAs } from "#src/features/requests/request-access";
import {
  createStatusError,
  publishChange,
  recordEvent,
} from "#src/features/requests/request-state";
import { SYSTEM_ACTOR } from "#src/platform/actors";
import { transact } from "#src/platform/context";
import { conflict } from "#src/platform/errors";
import { insertOnce } from "#src/platform/idempotency";

import {
  findExistingDispute,
  insertDispute,
  selectOpenDisputes,
  selectReportingState,
} from "./dispute-sql.js";
import { DISPUTE_ALERT_KEY } from "./dispute-state.js";

const RESPONSE_HOURS = RESPONSE_TIMEOUT / HOUR;

/** Opens the one dispute that `actor` can have on a job, and resolves to it. */
export const reportProblem = (context, actor, requestId, { id = randomUUID(), ...report }) =>
  transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, requestId, "dispute");
    return insertOnce(actor, {
      name: "report",
      body: { requestId, ...report },
      findExisting: () => findExistingDispute(tx.db, id),
      async insert(body_hash) {
        await assertCanReport(tx, actor, request);
        const fields = { ...report, id, body_hash, reporter: actor, automatic: false };
        return openDispute(tx, actor, request, fields);
      },
    });
  });

/** For a locked job that was completed while the driver's "Nobody's here" stood. */
export async function openNobodyCameDispute(tx, request) {
  const reason = "nobody_came";
  const disputes = await selectOpenDisputes(tx.db, request.id);
  if (disputes.some((dispute) => dispute.reason === reason)) return;

  const reporter = { kind: "trucker", id: request.trucker_id };
  const fields = { id: randomUUID(), reason, reporter, automatic: true };
  await openDispute(tx, SYSTEM_ACTOR, request, fields);
  await notifyUsers(tx, request, [request.trucker_id], {
    title: "We opened a report for you",
    body: "You said nobody was there, so the provider isn't paid until this is settled.",
  });
}

async function assertCanReport({ db, clock }, actor, request) {
  const { captured_at, has_reported } = await selectReportingState(db, request.id, actor.id);
  if (has_reported) {
    throw conflict("already_reported", "You've already reported a problem with this job.");
  }
  if (isInReportWindow({ ...request, captured_at }, clock.now())) return;
  if (!captured_at) throw createStatusError(request);
  throw conflict(
    "report_window_closed",
    `A problem can be reported for ${REPORT_WINDOW / DAY} days after the charge. Contact support.`,
  );
}

async function openDispute(tx, actor, request, fields) {
  // A payout that is being assembled either commits first, or sees this job as frozen.
  await lockBalance(tx.db, request.provider_id);
  const now = tx.clock.now();
  const dispute = await insertDispute(tx.db, {
    ...fields,
    request_id: request.id,
    deadline_at: after(now, RESPONSE_TIMEOUT),
    created_at: now,
  });
  if (!dispute) return null;

  request.disputed = true;
  await recordEvent(tx, actor, request, "open_dispute", {
    dispute_id: dispute.id,
    reason: dispute.reason,
  });
  publishChange(tx, request, "dispute");

  const reasonLabel = DISPUTE_REASON_LABELS[dispute.reason];
  await notifyUsers(tx, request, [request.provider_id], {
    title: `Problem reported: ${reasonLabel}`,
    body: `Job ${request.number}. Respond within ${RESPONSE_HOURS} hours, or you lose its unpaid earnings.`,
    alert: alertText`A problem was reported. Respond within ${RESPONSE_HOURS} hours, or you lose this job's unpaid earnings.`,
    alertKey: DISPUTE_ALERT_KEY,
  });
  if (fields.reporter.kind === "trucker") {
    await alertPayer(tx, request, { alert: alertText`The driver reported a problem.` });
  }
  await alertOperators(tx, {
    key: `dispute:${dispute.id}`,
    alert: alertText`Dispute on job ${Number(request.number)}: ${{ disputeReason: dispute.reason }}.`,
  });
  return dispute;
}
