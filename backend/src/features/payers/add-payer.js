import { consumeLinkQuota } from "#src/features/payments/link-quotas";
import { assertPermission, lockRequest } from "#src/features/requests/request-access";
import {
  createStatusError,
  incrementVersion,
  publishChange,
} from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { invalid } from "#src/platform/errors";
import { openChannels } from "#src/platform/messengers";

import { insertPayer } from "./payer-sql.js";
import { signToken } from "./tokens.js";

const CLOSED_CHANNEL_MESSAGES = {
  phone: "We can't send texts. Enter an email address.",
  email: "We can't send email. Enter a phone number.",
};

/** Resolves to the new payer's `{ token }`. Nothing is sent to its address unless it books. */
export async function addPayer(context, actor, requestId, details) {
  const channel = details.phone ? "phone" : "email";
  if (!openChannels(context).includes(channel)) {
    throw invalid({ [channel]: CLOSED_CHANNEL_MESSAGES[channel] });
  }

  return transact(context, async (tx) => {
    const request = await lockRequest(tx, requestId);
    if (request.id === actor.request_id && request.status !== "open") {
      throw createStatusError(request);
    }
    assertPermission(actor, request, "view_shared");
    await consumeLinkQuota(tx, "payers", actor.link_id);

    const payer = { ...details, channel, address: details[channel] };
    const { id } = await insertPayer(tx.db, request, payer, tx.clock.now());
    await incrementVersion(tx, request);
    publishChange(tx, request, "money");
    return { token: signToken(tx.config, { kind: "payer", id }) };
  });
}
