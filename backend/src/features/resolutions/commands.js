import { NOTE_LENGTH } from "@fourways/domain/limits";
import { formatMoney } from "@fourways/domain/money";
import { resolutionSchema } from "@fourways/domain/schemas/disputes";
import { text, typedMoney } from "@fourways/domain/schemas/fields";
import { REFUND_CENTS } from "@fourways/domain/schemas/refunds";
import * as z from "zod";

import { resolveAccountId } from "#src/features/accounts/resolve-account";
import { describeRefundStatus } from "#src/features/refunds/refund-outcome";
import { resolveRequestId } from "#src/features/requests/resolve-request";
import { COMMAND_LINE_ACTOR } from "#src/platform/actors";
import { validate } from "#src/platform/validate";

import { resolveDisputes } from "./resolve-disputes.js";
import { waiveDebt, waiveInheritedBalance } from "./waive-debt.js";

const resolveOptions = resolutionSchema.pick({ note: true }).extend({
  refund: z
    .string("Give --refund in dollars, or 0 for none.")
    .pipe(typedMoney({ ...REFUND_CENTS, min: 0 })),
});

const waiverOptions = z.object({ reason: text({ min: 1, ...NOTE_LENGTH }, "Give a --reason.") });

/** `resolveId(db, argument)` finds the id that the operation `waive` takes. */
const createWaiverCommand = (description, resolveId, waive) => ({
  ...description,
  options: [["--reason <text>", "why, for the activity log (required)"]],
  async run(context, { args, options, print }) {
    const waiver = validate(waiverOptions, options);
    const id = await resolveId(context.db, args[0]);
    print(`Waived ${formatMoney(await waive(context, COMMAND_LINE_ACTOR, id, waiver))}.`);
  },
});

export const commands = [
  createWaiverCommand(
    { group: "payments", usage: "waive <job>", summary: "cancel what a job's payer still owes" },
    resolveRequestId,
    waiveDebt,
  ),
  createWaiverCommand(
    {
      group: "accounts",
      usage: "waive <account>",
      summary: "cancel the negative balance that a provider inherited",
    },
    resolveAccountId,
    waiveInheritedBalance,
  ),
  {
    group: "disputes",
    usage: "resolve <job>",
    summary: "close a job's disputes, and refund all, part or none of its charge",
    options: [
      ["--refund <dollars>", "how much; 0 for none (required)"],
      ["--note <text>", "why, as both sides will read it (required)"],
    ],
    needsProcessor: true,
    async run(context, { args: [job], options, print }) {
      const { refund: refund_cents, note } = validate(resolveOptions, options);
      const requestId = await resolveRequestId(context.db, job);
      const { refund } = await resolveDisputes(context, COMMAND_LINE_ACTOR, requestId, {
        refund_cents,
        note,
      });
      print(`The dispute is closed, with a refund of ${formatMoney(refund_cents)}.`);
      if (refund) print(describeRefundStatus(refund));
    },
  },
];
