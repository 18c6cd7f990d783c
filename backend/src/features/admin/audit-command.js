import { formatMoney } from "@fourways/domain/money";
import { wholeNumber } from "@fourways/domain/schemas/fields";
import { after, DAY } from "@fourways/domain/time";
import * as z from "zod";

import { auditEarnings } from "#src/features/audit/audit-earnings";
import { auditPayments } from "#src/features/audit/audit-payments";
import { selectDebts } from "#src/features/audit/payments-sql";
import { numberInQuery, validate } from "#src/platform/validate";

const auditOptions = z.object({
  days: numberInQuery(
    wholeNumber({ min: 1, max: 36_500 }, "--days takes a number of days."),
  ).optional(),
});

export const auditCommand = {
  group: "payments",
  usage: "audit",
  summary: "compare our records with the processor's; exits 1 if anything is stuck or differs",
  options: [["--days <days>", "leave out payments that were settled longer ago"]],
  needsProcessor: true,
  run: runAudit,
};

async function runAudit(context, { options, print }) {
  const { days } = validate(auditOptions, options);
  const since = days && after(context.clock.now(), -days * DAY);
  const payments = await auditPayments(context, since);
  const problems = [...payments.problems, ...(await auditEarnings(context))];

  // Both sets of books agree on a debt, so it is listed without failing the audit.
  for (const { request_id, cents, is_deleted } of await selectDebts(context.db)) {
    const debtor = is_deleted ? "A deleted account" : "The trucker";
    print(`${debtor} owes ${formatMoney(cents)} on request ${request_id}.`);
  }
  for (const problem of problems) print(problem);
  print(`Payments checked: ${payments.checked}. Problems: ${problems.length}.`);
  return problems.length > 0 ? 1 : 0;
}
