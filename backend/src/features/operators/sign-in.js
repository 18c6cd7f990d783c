import { CODE_MINUTES } from "@fourways/domain/schemas/accounts";

import { consumeCode, createCode } from "#src/features/accounts/sign-in";
import { transact } from "#src/platform/context";
import { invalid } from "#src/platform/errors";
import { sendTo } from "#src/platform/messengers";

import { findOperator } from "./operator-sql.js";
import { startOperatorSession } from "./sessions.js";

// The same address can have an app account. Its codes and quotas are separate from these.
const toCodeKey = (address) => `operator:${address}`;

/** Does the same work for any address, so that the response does not reveal who is an operator. */
export async function sendOperatorCode(context, identity, ip) {
  const { channel, address } = identity;
  const code = await createCode(context, { channel, address: toCodeKey(address) }, ip);
  if (!(await findOperator(context.db, address))) return;

  // Not awaited: the sender's latency would reveal it too.
  sendTo(context, identity, {
    subject: "Your Fourways console code",
    text: `Your Fourways console code is ${code}. It works for ${CODE_MINUTES} minutes. Don't share it with anyone.`,
  }).catch((err) => context.log.error({ err, channel }, "operator's sign-in code not sent"));
}

export async function redeemOperatorCode(context, { address }, code, ip) {
  const problem = await transact(context, (tx) => consumeCode(tx, toCodeKey(address), code, ip));
  if (problem) throw invalid({ code: problem });

  const operator = await findOperator(context.db, address);
  if (!operator) throw invalid({ code: "That address is no longer an operator's." });
  return { token: await startOperatorSession(context, operator.id), name: operator.name };
}
