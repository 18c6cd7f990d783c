import { AUDIT_DAYS } from "@fourways/domain/operator-queue";
import { after, DAY, MINUTE } from "@fourways/domain/time";
import pTimeout from "p-timeout";

import {
  claimDueAudit,
  markAuditDue,
  updateLatestAudit,
} from "#src/features/audit/latest-audit-sql";
import { auditBooks } from "#src/features/audit/run-audit";
import { logOperatorAction } from "#src/features/operators/activity-log";
import { transact } from "#src/platform/context";

const AUDIT_TIMEOUT = 30 * MINUTE;

/** An audit calls the processor for each payment, so a sweep runs it and the call returns at once. */
export const requestAudit = (context, actor) =>
  transact(context, async (tx) => {
    if (await markAuditDue(tx.db, tx.clock.now())) await logOperatorAction(tx, actor, "run_audit");
  });

export async function runRequestedAudit(context) {
  const { db, clock, stopSignal: signal } = context;
  if (!(await claimDueAudit(db, clock.now(), after(clock.now(), AUDIT_TIMEOUT)))) return;
  try {
    const since = after(clock.now(), -AUDIT_DAYS * DAY);
    await pTimeout(auditBooks(context, since), { milliseconds: AUDIT_TIMEOUT, signal });
  } catch (error) {
    await updateLatestAudit(db, { checkedCount: null, problems: [] }, clock.now());
    throw error;
  }
}
