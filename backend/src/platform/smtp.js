import { createTransport } from "nodemailer";

/** The mail port, through any SMTP server. */
export function createSmtpMail({ url, from }) {
  const transport = createTransport(url, { from });
  return { send: (message) => transport.sendMail(message) };
}
