import { auditEarnings } from "./audit-earnings.js";
import { auditPayments } from "./audit-payments.js";
import { updateLatestAudit } from "./latest-audit-sql.js";

/** Resolves to `{ checkedCount, problems }`, which it also stores for the console. */
export async function auditBooks(context, since) {
  const payments = await auditPayments(context, since);
  const problems = [...payments.problems, ...(await auditEarnings(context))];
  const result = { checkedCount: payments.checked, problems };
  await updateLatestAudit(context.db, result, context.clock.now());
  return result;
}
