import { formatMoney } from "@fourways/domain/money";

import { DAYS_OPTION, getAuditStart } from "#src/features/audit/audit-period";
import { selectDeletedProviderDebts } from "#src/features/audit/earnings-sql";
import { selectDebts } from "#src/features/audit/payments-sql";
import { auditBooks } from "#src/features/audit/run-audit";

export const auditCommand = {
  group: "payments",
  usage: "audit",
  summary: "compare our records with the processor's; exits 1 if anything is stuck or differs",
  options: [DAYS_OPTION],
  needsProcessor: true,
  run: runAudit,
};

async function runAudit(context, { options, print }) {
  const since = getAuditStart(options, context.clock.now());
  const { checkedCount, problems } = await auditBooks(context, since);

  // Both sets of books agree on a debt, so it is listed without failing the audit.
  for (const debt of await selectDebts(context.db)) {
    print(`${describeDebtor(debt)} owes ${formatMoney(debt.cents)} on request ${debt.request_id}.`);
  }
  for (const { user_id, cents } of await selectDeletedProviderDebts(context.db)) {
    print(`Deleted account ${user_id} has a balance of ${formatMoney(cents)}.`);
  }
  for (const problem of problems) print(problem);
  print(`Payments checked: ${checkedCount}. Problems: ${problems.length}.`);
  return problems.length > 0 ? 1 : 0;
}

function describeDebtor({ is_company, is_deleted }) {
  if (is_company) return "The company";
  return is_deleted ? "A deleted account" : "The trucker";
}
