import { id } from "@fourways/domain/schemas/fields";
import { requiredReasonSchema } from "@fourways/domain/schemas/moderation";

import { findAccount } from "#src/features/accounts/account-sql";
import { COMMAND_LINE_ACTOR } from "#src/platform/actors";
import { notFound } from "#src/platform/errors";
import { validate } from "#src/platform/validate";

import { deleteAccount } from "./delete-account.js";

// Not a phone number, which another account can list as its contact.
const deletionSchema = requiredReasonSchema.extend({ id });

export const commands = [
  {
    group: "accounts",
    usage: "delete <id>",
    summary: "delete an account for good, when its owner asks and cannot use the app",
    options: [["--reason <text>", "for the activity log"]],
    async run(context, { args, options, print }) {
      const { id: userId, reason } = validate(deletionSchema, {
        id: args[0],
        reason: options.reason,
      });
      const account = await findAccount(context.db, userId);
      if (!account) throw notFound("account");

      const owner = { kind: account.role ?? "newcomer", id: account.id };
      await deleteAccount(context, owner, { performedBy: COMMAND_LINE_ACTOR, reason });
      print(`Deleted account ${account.id}.`);
    },
  },
];
