/** Stands in for both the SMS and the mail port, and keeps what would have been sent. */
export function createOutbox(onSend = () => {}) {
  const messages = [];
  return {
    messages,
    async send(message) {
      messages.push({ ...message, sent_at: new Date() });
      onSend(message);
    },
    lastCodeFor: (address) =>
      messages
        .map(({ to, text }) => to === address && text.match(/\b\d{6}\b/)?.[0])
        .findLast(Boolean),
  };
}
