import { PAYOUT_TOTAL_DAYS } from "@fourways/domain/operator-queue";
import { after, DAY } from "@fourways/domain/time";

import { selectLatestAudit } from "#src/features/audit/latest-audit-sql";

import { listQueue } from "../queue/list-queue.js";
import { selectBalanceSummary, selectFailedPayouts, selectJobDebts } from "./money-sql.js";

const ROW_LIMIT = 100;

export async function showMoney(context) {
  const { db } = context;
  const now = context.clock.now();
  const options = { now, limit: ROW_LIMIT, paidSince: after(now, -PAYOUT_TOTAL_DAYS * DAY) };
  const { provider_debts, ...totals } = await selectBalanceSummary(db, options);
  const debts = [...(await selectJobDebts(db, options)), ...provider_debts];
  return {
    totals,
    findings: (await listQueue(context, ["finding"], ROW_LIMIT)).items,
    failed_payouts: await selectFailedPayouts(db, options),
    debts: debts.sort((a, b) => b.amount_cents - a.amount_cents),
    audit: await selectLatestAudit(db),
  };
}
