import { formatMoney } from "@fourways/domain/money";
import { cancelSchema } from "@fourways/domain/schemas/bookings";
import { id, wholeNumber } from "@fourways/domain/schemas/fields";
import { after, DAY } from "@fourways/domain/time";
import * as z from "zod";

import { auditEarnings } from "#src/features/earnings/audit-earnings";
import { auditPayments } from "#src/features/payments/audit-payments";
import { selectDebts } from "#src/features/payments/audit-sql";
import { findPayment } from "#src/features/payments/payment-sql";
import { selectRequest } from "#src/features/requests/request-sql";
import { lockRequest } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { numberInQuery, validate } from "#src/platform/validate";

import { completeJob } from "./advance-job.js";
import { endRequest } from "./end-request.js";
import { settlePayments } from "./settle-payments.js";

const auditOptions = z.object({
  days: numberInQuery(
    wholeNumber({ min: 1, max: 36_500 }, "--days takes a number of days."),
  ).optional(),
});

export const commands = [
  {
    group: "payments",
    usage: "audit",
    summary: "compare our records with the processor's; exits 1 if anything is stuck or differs",
    options: [["--days <days>", "leave out payments that were settled longer ago"]],
    needsProcessor: true,
    run: audit,
  },
  {
    group: "requests",
    usage: "cancel <request-id>",
    summary: "cancel a running job, and void its holds",
    options: [["--note <text>", "what both parties are told"]],
    needsProcessor: true,
    run: overrule((tx, request, options) => {
      const { note } = validate(cancelSchema, options);
      if (request.ending === "operator_cancel") return [];
      return endRequest(tx, request, "operator_cancel", { note });
    }),
  },
  {
    group: "requests",
    usage: "complete <request-id>",
    summary: "complete a running job, and capture what the trucker approved",
    needsProcessor: true,
    run: overrule((tx, request) => completeJob(tx, request, "operator_complete")),
  },
];

async function audit(context, { options, print }) {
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

/** A command that applies `ruling` to a locked request, and then reports how its money stands. */
function overrule(ruling) {
  return async (context, { args, options, print }) => {
    const requestId = validate(id, args[0]);
    const unsettled = await transact(context, async (tx) =>
      ruling(tx, await lockRequest(tx, requestId), options),
    );
    await settlePayments(context, unsettled);

    print(`Request ${requestId} is ${(await selectRequest(context.db, requestId)).status}.`);
    for (const payment of unsettled) {
      const { amount_cents, state } = await findPayment(context.db, payment.id);
      print(`Payment ${payment.id} of ${formatMoney(amount_cents)} is ${state}.`);
    }
  };
}
