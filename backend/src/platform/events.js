/** Carries live events to whoever holds the users' sockets. Events are hints, and can be lost. */
export async function openEventBus() {
  const subscribers = new Set();
  return {
    publish(userIds, event) {
      for (const subscriber of subscribers) subscriber(userIds, event);
    },
    subscribe: (subscriber) => subscribers.add(subscriber),
    close: async () => subscribers.clear(),
  };
}
