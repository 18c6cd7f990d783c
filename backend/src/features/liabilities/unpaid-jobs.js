import { publishChange, recordEvent } from "#src/features/requests/request-state";

import { updateUnpaidJob } from "./unpaid-job-sql.js";

const EVENT_TYPES = { waived: "waive_debt", account_deleted: "leave_unpaid" };

/** Moves a locked job with `amountCents` uncollected to both parties' Past, and records why. */
export async function markJobUnpaid(tx, actor, request, reason, amountCents) {
  request.ended_at ??= tx.clock.now();
  await updateUnpaidJob(tx.db, request, reason, reason === "waived" ? amountCents : 0);
  await recordEvent(tx, actor, request, EVENT_TYPES[reason], { amount_cents: amountCents });
  publishChange(tx, request, "money");
}
