import { PAYOUT_STATUS_LABELS, sumOf } from "@fourways/domain/earnings";
import { formatMoney } from "@fourways/domain/money";
import { typedMoney } from "@fourways/domain/schemas/fields";
import { newRefundSchema, REFUND_CENTS } from "@fourways/domain/schemas/refunds";

import { runPayouts } from "#src/features/earnings/run-payouts";
import { logOperatorAction } from "#src/features/operators/activity-log";
import { issueRefund } from "#src/features/refunds/issue-refund";
import { describeRefundStatus } from "#src/features/refunds/refund-outcome";
import { resolveRequestId } from "#src/features/requests/resolve-request";
import { COMMAND_LINE_ACTOR } from "#src/platform/actors";
import { validate } from "#src/platform/validate";

const refundOptions = newRefundSchema
  .omit({ amount_cents: true })
  .extend({ amount: typedMoney(REFUND_CENTS).optional() });

export const moneyCommands = [
  {
    group: "payments",
    usage: "refund <job>",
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
      print(describeRefundStatus(refund));
    },
  },
  {
    group: "payouts",
    usage: "run",
    summary: "pay providers what is payable now, without waiting for the daily payout",
    needsProcessor: true,
    async run(context, { print }) {
      await logOperatorAction(context, COMMAND_LINE_ACTOR, "run_payouts");
      const payouts = await runPayouts(context);
      for (const { provider_id, amount_cents, status, delayReason } of payouts) {
        print(`${formatMoney(amount_cents)} to ${provider_id}: ${PAYOUT_STATUS_LABELS[status]}`);
        if (delayReason) print(`  ${delayReason} Run payments reconcile.`);
      }
      const sent = payouts.filter(({ status }) => ["in_transit", "paid"].includes(status));
      const total = formatMoney(sumOf(sent, "amount_cents"));
      print(`Sent ${sent.length} of ${payouts.length} payouts, ${total} in all.`);
      return sent.length === payouts.length ? 0 : 1;
    },
  },
];
