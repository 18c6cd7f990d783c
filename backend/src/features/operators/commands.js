import { NAME_LENGTH } from "@fourways/domain/limits";
import { formatContact, isEmail } from "@fourways/domain/phone";
import { operatorAddress } from "@fourways/domain/schemas/console";
import { optionalText } from "@fourways/domain/schemas/fields";

import { COMMAND_LINE_ACTOR } from "#src/platform/actors";
import { validate } from "#src/platform/validate";

import { addOperator, removeOperator } from "./manage-operators.js";
import { selectOperators } from "./operator-sql.js";

function parseIdentity(text) {
  const address = validate(operatorAddress, text);
  return { channel: isEmail(address) ? "email" : "phone", address };
}

export const commands = [
  {
    group: "operators",
    usage: "add <address>",
    summary: "let a phone number or an email address sign in to the console",
    options: [["--name <text>", "how the console and the activity log name the operator"]],
    async run(context, { args, options, print }) {
      const identity = parseIdentity(args[0]);
      const name = validate(optionalText(NAME_LENGTH), options.name);
      await addOperator(context, COMMAND_LINE_ACTOR, { ...identity, name });
      print(`${formatContact(identity.address)} can sign in at /console.`);
    },
  },
  {
    group: "operators",
    usage: "remove <address>",
    summary: "end an operator's access at once",
    async run(context, { args, print }) {
      const { address } = parseIdentity(args[0]);
      await removeOperator(context, COMMAND_LINE_ACTOR, address);
      print(`${formatContact(address)} is no longer an operator.`);
    },
  },
  {
    group: "operators",
    usage: "list",
    summary: "print each operator",
    async run({ db }, { print }) {
      const operators = await selectOperators(db);
      if (operators.length === 0) print("There are no operators. Add one with `operators add`.");
      for (const { address, name } of operators) {
        print([formatContact(address), name].filter(Boolean).join("  "));
      }
    },
  },
];
