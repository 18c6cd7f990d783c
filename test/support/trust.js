import { suspendAccount } from "@fourways/backend/features/suspension/suspend-account";
import { approveVerification } from "@fourways/backend/features/verification/decide-verification";
import { COMMAND_LINE_ACTOR } from "@fourways/backend/platform/actors";

export const verify = ({ context }, provider, decision = {}) =>
  approveVerification(context, COMMAND_LINE_ACTOR, provider.id, decision);

export const suspend = ({ context }, person, reason = "Reports of unpaid work") =>
  suspendAccount(context, COMMAND_LINE_ACTOR, person.id, { reason });
