import {
  approvalSchema,
  optionalReasonSchema,
  requiredReasonSchema,
} from "@fourways/domain/schemas/moderation";

import { resolveAccountId } from "#src/features/accounts/resolve-account";
import { suspendAccount, unsuspendAccount } from "#src/features/suspension/suspend-account";
import { approveVerification } from "#src/features/verification/decide-verification";
import { COMMAND_LINE_ACTOR } from "#src/platform/actors";
import { validate } from "#src/platform/validate";

import { describeAccount } from "./describe-account.js";

/** A command that applies `operation` with the options that `schema` reads, and prints the account. */
const createAccountChange =
  (operation, schema) =>
  async (context, { args, options: { reason, expiresOn }, print }) => {
    const input = validate(schema, { reason, expires_on: expiresOn });
    const userId = await resolveAccountId(context.db, args[0]);
    await operation(context, COMMAND_LINE_ACTOR, userId, input);
    print(await describeAccount(context, userId));
  };

export const accountCommands = [
  {
    group: "accounts",
    usage: "show <account>",
    summary: "show an account, given its id, phone or email",
    async run(context, { args, print }) {
      print(await describeAccount(context, await resolveAccountId(context.db, args[0])));
    },
  },
  {
    group: "accounts",
    usage: "verify <account>",
    summary: "verify a provider until its insurance expires, or for a year if it sent no papers",
    options: [
      ["--expires-on <date>", "another last day"],
      ["--reason <text>", "for the activity log"],
    ],
    run: createAccountChange(approveVerification, approvalSchema),
  },
  {
    group: "accounts",
    usage: "suspend <account>",
    summary: "stop an account from posting, booking, matching and quoting, and hold its payouts",
    options: [["--reason <text>", "what its owner is told"]],
    run: createAccountChange(suspendAccount, requiredReasonSchema),
  },
  {
    group: "accounts",
    usage: "unsuspend <account>",
    summary: "end a suspension",
    options: [["--reason <text>", "for the activity log"]],
    run: createAccountChange(unsuspendAccount, optionalReasonSchema),
  },
];
