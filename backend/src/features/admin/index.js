import { accountCommands } from "./account-commands.js";
import { auditCommand } from "./audit-command.js";
import { moneyCommands } from "./money-commands.js";
import { requestCommands } from "./request-commands.js";

export const admin = {
  commands: [auditCommand, ...accountCommands, ...moneyCommands, ...requestCommands],
};
