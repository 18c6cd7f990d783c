/** The newest sign-in code among the `messages` that went to `address`. */
export const lastCodeIn = (messages, address) =>
  messages
    .map(({ to, text }) => to === address && text.match(/code is (\d{6})\b/)?.[1])
    .findLast(Boolean);

/** Stands in for both the SMS and the mail port, and keeps what would have been sent. */
export function createOutbox(onSend = () => {}) {
  const messages = [];
  return {
    messages,
    async send(message) {
      messages.push({ ...message, sent_at: new Date() });
      onSend(message);
    },
    lastCodeFor: (address) => lastCodeIn(messages, address),
  };
}
