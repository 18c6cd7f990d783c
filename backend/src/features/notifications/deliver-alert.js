import { TimeoutError } from "p-timeout";

import { isPermanentRefusal, openChannels, sendTo } from "#src/platform/messengers";

import { markConsentNoticeSent } from "./alert-sql.js";
import { composeAlert } from "./compose-alert.js";

const MAX_COPIES = 2;

/** A whole batch is sent at once, so that none of it waits while its claim runs out. */
export const DELIVERY_BATCH = { batchSize: 50, concurrency: 50 };

/** `unconfirmed_count` includes the try that was just claimed. */
export const canDeliver = (context, { recipient, unconfirmed_count }) =>
  openChannels(context).includes(recipient?.channel) && unconfirmed_count <= MAX_COPIES;

/**
 * Resolves to "finished" if the alert was sent or permanently refused, "failed" if it was certainly
 * not sent, and "unconfirmed" after a timeout.
 */
export async function deliverAlert(context, recipient, content) {
  const { user_id, channel, has_consent_notice } = recipient;
  try {
    await sendTo(context, recipient, composeAlert(recipient, content));
  } catch (err) {
    context.log.warn({ err, user_id }, "alert not sent");
    if (err instanceof TimeoutError) return "unconfirmed";
    return isPermanentRefusal(err) ? "finished" : "failed";
  }
  if (user_id && channel === "phone" && !has_consent_notice) {
    await markConsentNoticeSent(context.db, user_id);
  }
  return "finished";
}
