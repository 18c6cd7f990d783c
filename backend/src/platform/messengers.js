import { SECOND } from "@fourways/domain/time";
import pTimeout from "p-timeout";

export const SEND_TIMEOUT = 10 * SECOND;

/** The ways of reaching people that the operator has set up. */
export const openChannels = ({ sms, mail }) => [sms && "phone", mail && "email"].filter(Boolean);

/**
 * Writes to a phone number or an email address. The SMS port is `send({ to, text })`, with `to` in
 * E.164, and the mail port is `send({ to, subject, text, attachments? })`. Each rejects if it could
 * not send.
 */
export async function sendTo({ sms, mail }, { channel, address: to }, message) {
  const sending =
    channel === "phone" ? sms.send({ to, text: message.text }) : mail.send({ to, ...message });
  await pTimeout(Promise.resolve(sending), { milliseconds: SEND_TIMEOUT });
}

/** A port sets `permanent` on an error that no retry can fix, such as a recipient's STOP. */
export const isPermanentRefusal = (error) => error?.permanent === true;
