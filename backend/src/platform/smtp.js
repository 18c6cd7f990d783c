import { createTransport } from "nodemailer";

/** The mail port, through any SMTP server. */
export function createSmtpMail({ url, from }) {
  const transport = createTransport(url, { from });
  return { send: (message) => transport.sendMail(message).catch(rethrowClassified) };
}

// Only a 5xx response to the recipient is permanent. Others can be the operator's own settings.
function rethrowClassified(error) {
  throw Object.assign(error, {
    permanent: error.command === "RCPT TO" && error.responseCode >= 500,
  });
}
