/** The PushService port without a socket. The person says `answer` when asked; `emit` pushes. */
export function createLocalPush({ status = "undetermined", answer = "granted" } = {}) {
  const handlers = new Set();
  return {
    emit: (notification) => handlers.forEach((handler) => handler(notification)),
    permissionStatus: async () => status,
    async register() {
      if (status === "undetermined") status = answer;
      return status;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
