import { logOperatorAction } from "#src/features/operators/activity-log";
import { transact } from "#src/platform/context";
import { notFound } from "#src/platform/errors";

import { lockReport, updateClosedAt } from "./report-sql.js";

/** Takes a report off the operators' queue. Repeating the call changes nothing. */
export const closeReport = (context, actor, reportId, { reason }) =>
  transact(context, async (tx) => {
    const report = await lockReport(tx.db, reportId);
    if (!report) throw notFound("report");
    if (report.closed_at) return;

    await updateClosedAt(tx.db, reportId, tx.clock.now());
    await logOperatorAction(tx, actor, "close_report", {
      reason,
      requestId: report.request_id,
      userId: report.reported_id,
      details: { report_id: reportId },
    });
  });
