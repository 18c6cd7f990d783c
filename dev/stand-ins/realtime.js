/**
 * The realtime port without a server. It echoes each message as sent by `senderId`, plays `script`
 * whenever it connects, and passes on whatever is given to `emit`.
 */
export function createLocalRealtime({ senderId, script = [] } = {}) {
  const listeners = new Set();
  const lastSeqs = new Map();

  function emit(event) {
    const played = event.type === "message" ? numbered(event) : event;
    listeners.forEach((listener) => listener(played));
  }

  function numbered(message) {
    const seq = (lastSeqs.get(message.request_id) ?? 0) + 1;
    lastSeqs.set(message.request_id, seq);
    return { seq, text: null, image_key: null, created_at: new Date().toISOString(), ...message };
  }

  return {
    emit,
    connect() {
      [{ type: "connected" }, ...script].forEach(emit);
      return () => emit({ type: "disconnected" });
    },
    reconnect() {},
    send(event) {
      if (event.type === "message") emit({ ...event, sender_id: senderId });
    },
    onEvent(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
