import { SECOND } from "@fourways/domain/time";
import pTimeout from "p-timeout";

const SEND_TIMEOUT = 10 * SECOND;

/** The ways of reaching people that the operator has set up. */
export const openChannels = ({ sms, mail }) => [sms && "phone", mail && "email"].filter(Boolean);

/**
 * Writes to a phone number or an email address. The SMS port is `send({ to, text })`, with `to` in
 * E.164, and the mail port is `send({ to, subject, text })`. Each rejects if it could not send.
 */
export async function sendTo({ sms, mail }, { channel, address: to }, { subject, text }) {
  const sending = channel === "phone" ? sms.send({ to, text }) : mail.send({ to, subject, text });
  await pTimeout(Promise.resolve(sending), { milliseconds: SEND_TIMEOUT });
}
