import { formatMoney } from "@fourways/domain/money";
import { optionalReasonSchema } from "@fourways/domain/schemas/moderation";

import { findPayment } from "#src/features/payments/payment-sql";
import { selectRequest } from "#src/features/requests/request-sql";
import { resolveRequestId } from "#src/features/requests/resolve-request";
import { COMMAND_LINE_ACTOR } from "#src/platform/actors";
import { validate } from "#src/platform/validate";

import { cancelJobAsOperator, completeJobAsOperator } from "./job-operations.js";

export const requestCommands = [
  {
    group: "requests",
    usage: "cancel <job>",
    summary: "cancel an open request or a running job, and void its holds",
    options: [["--note <text>", "what both parties are told"]],
    needsProcessor: true,
    run: createOverride(cancelJobAsOperator),
  },
  {
    group: "requests",
    usage: "complete <job>",
    summary: "complete a running job, and capture what the trucker approved",
    options: [["--reason <text>", "for the activity log"]],
    needsProcessor: true,
    run: createOverride(completeJobAsOperator),
  },
];

/** A command that applies `operation` to a job, and then prints its payments. */
function createOverride(operation) {
  return async (context, { args, options, print }) => {
    const input = validate(optionalReasonSchema, { reason: options.note ?? options.reason });
    const requestId = await resolveRequestId(context.db, args[0]);
    const payments = await operation(context, COMMAND_LINE_ACTOR, requestId, input);

    print(`Request ${requestId} is ${(await selectRequest(context.db, requestId)).status}.`);
    for (const payment of payments) {
      const { amount_cents, state } = await findPayment(context.db, payment.id);
      print(`Payment ${payment.id} of ${formatMoney(amount_cents)} is ${state}.`);
    }
  };
}
