import { TEXT_CONSENT_NOTICE } from "@fourways/domain/alerts";
import anyAscii from "any-ascii";

// Two segments of a concatenated message.
const MAX_TEXT_LENGTH = 2 * 153;
// Of printable ASCII, these are missing from GSM-7's basic set. One such character changes the
// whole message's encoding, or counts twice.
const NOT_GSM_7 = /[^\n -~]|[`^{}\\[\]~|]/g;
const ELLIPSIS = "...";

export const formatSubject = ({ service_label, town }) =>
  town ? `${service_label} near ${town}` : service_label;

function composeText(recipient, { text, link }) {
  const ending = [
    link ? ` ${link}` : recipient.user_id && " Open the app.",
    !recipient.has_consent_notice && `\n${TEXT_CONSENT_NOTICE}`,
  ]
    .filter(Boolean)
    .join("");

  const start = anyAscii(`Fourways: ${text}`).replace(NOT_GSM_7, "");
  const maxLength = MAX_TEXT_LENGTH - ending.length;
  if (start.length <= maxLength) return start + ending;
  return start.slice(0, Math.max(0, maxLength - ELLIPSIS.length)) + ELLIPSIS + ending;
}

function composeMail(recipient, { text, link, attachments }) {
  const [firstSentence] = text.split(/\.(?: |$)|(?<=\?) /);
  const footer =
    recipient.user_id && "Open the app for details. You can turn alerts off in Settings.";
  return {
    subject: firstSentence,
    text: [`Fourways: ${text}`, link, footer].filter(Boolean).join("\n\n"),
    ...(attachments && { attachments }),
  };
}

/** The message for `sendTo`, from `content`'s `text` and optional `link` and `attachments`. */
export const composeAlert = (recipient, content) =>
  recipient.channel === "phone"
    ? { text: composeText(recipient, content) }
    : composeMail(recipient, content);
