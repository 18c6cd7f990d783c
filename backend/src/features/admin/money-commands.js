import { PAYOUT_STATUS_LABELS, sumOf } from "@fourways/domain/earnings";
import { formatMoney } from "@fourways/domain/money";
import { id, typedMoney } from "@fourways/domain/schemas/fields";
import { newRefundSchema, REFUND_CENTS } from "@fourways/domain/schemas/refunds";

import { runPayouts } from "#src/features/earnings/run-payouts";
import { findReceiptByNumber } from "#src/features/receipts/receipt-sql";
import { issueRefund } from "#src/features/refunds/issue-refund";
import { COMMAND_LINE_ACTOR } from "#src/platform/actors";
import { notFound } from "#src/platform/errors";
import { validate } from "#src/platform/validate";

const refundOptions = newRefundSchema
  .omit({ amount_cents: true })
  .extend({ amount: typedMoney(REFUND_CENTS).optional() });

/** People quote a receipt's number to support, since the app never shows them an id. */
async function resolveRequestId(db, job) {
  const number = job.match(/^#?(\d{1,15})$/)?.[1];
  const requestId = number
    ? (await findReceiptByNumber(db, number))?.request_id
    : id.safeParse(job).data;
  if (!requestId) throw notFound("request id or receipt number");
  return requestId;
}

export const moneyCommands = [
  {
    group: "payments",
    usage: "refund <request-id-or-receipt-number>",
    summary: "return all or part of what a job's trucker paid",
    options: [
      ["--reason <text>", "why, as both parties will read it (required)"],
      ["--amount <dollars>", "how much; without it, all that is left"],
      ["--id <uuid>", "an id for the refund, which makes it safe to run the command again"],
    ],
    needsProcessor: true,
    async run(context, { args: [job], options, print }) {
      const { amount, ...given } = validate(refundOptions, options);
      const requestId = await resolveRequestId(context.db, job);
      const refund = await issueRefund(context, COMMAND_LINE_ACTOR, requestId, {
        ...given,
        amount_cents: amount,
      });
      const outcome =
        refund.status === "refunded" ? "is done" : "is pending, and the server will finish it";
      print(`Refund ${refund.id} of ${formatMoney(refund.amount_cents)} ${outcome}.`);
    },
  },
  {
    group: "payouts",
    usage: "run",
    summary: "pay providers their balances now, without waiting for the daily payout",
    needsProcessor: true,
    async run(context, { print }) {
      const payouts = await runPayouts(context);
      for (const { provider_id, amount_cents, status } of payouts) {
        print(`${formatMoney(amount_cents)} to ${provider_id}: ${PAYOUT_STATUS_LABELS[status]}`);
      }
      const sent = payouts.filter(({ status }) => ["in_transit", "paid"].includes(status));
      const total = formatMoney(sumOf(sent, "amount_cents"));
      print(`Sent ${sent.length} of ${payouts.length} payouts, ${total} in all.`);
      return sent.length === payouts.length ? 0 : 1;
    },
  },
];
