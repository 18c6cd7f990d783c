import { formatMoney } from "@fourways/domain/money";
import { cancelSchema } from "@fourways/domain/schemas/bookings";

import { completeJob } from "#src/features/bookings/complete-job";
import { endRequest } from "#src/features/bookings/end-request";
import { settlePayments } from "#src/features/bookings/settle-payments";
import { findPayment } from "#src/features/payments/payment-sql";
import { lockRequestAs } from "#src/features/requests/request-access";
import { selectRequest } from "#src/features/requests/request-sql";
import { resolveRequestId } from "#src/features/requests/resolve-request";
import { COMMAND_LINE_ACTOR } from "#src/platform/actors";
import { transact } from "#src/platform/context";
import { validate } from "#src/platform/validate";

export const requestCommands = [
  {
    group: "requests",
    usage: "cancel <job>",
    summary: "cancel a running job, and void its holds",
    options: [["--note <text>", "what both parties are told"]],
    needsProcessor: true,
    run: createOverride((tx, request, options) => {
      const { note } = validate(cancelSchema, options);
      if (request.ending === "operator_cancel") return [];
      return endRequest(tx, COMMAND_LINE_ACTOR, request, "operator_cancel", { note });
    }),
  },
  {
    group: "requests",
    usage: "complete <job>",
    summary: "complete a running job, and capture what the trucker approved",
    needsProcessor: true,
    run: createOverride((tx, request) =>
      completeJob(tx, COMMAND_LINE_ACTOR, request, "operator_complete"),
    ),
  },
];

/** A command that applies `operation` to a locked request, and then prints its payments. */
function createOverride(operation) {
  return async (context, { args, options, print }) => {
    const requestId = await resolveRequestId(context.db, args[0]);
    const unsettled = await transact(context, async (tx) => {
      const request = await lockRequestAs(tx, COMMAND_LINE_ACTOR, requestId, "override");
      return operation(tx, request, options);
    });
    await settlePayments(context, unsettled);

    print(`Request ${requestId} is ${(await selectRequest(context.db, requestId)).status}.`);
    for (const payment of unsettled) {
      const { amount_cents, state } = await findPayment(context.db, payment.id);
      print(`Payment ${payment.id} of ${formatMoney(amount_cents)} is ${state}.`);
    }
  };
}
