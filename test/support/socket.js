import { once } from "node:events";

import { WebSocket } from "ws";

const PATIENCE = 20_000;

const socketUrl = ({ apiUrl }, token) => `${apiUrl.replace(/^http/, "ws")}/ws?token=${token}`;

/**
 * A person's socket to a server or world, which keeps every event that it gets. A `wanted` is an
 * event's type, or a test of the event.
 */
export async function openSocket(server, person, options) {
  const raw = new WebSocket(socketUrl(server, person.token), options);
  const events = [];
  const taken = new Set();
  const matching = (wanted) =>
    typeof wanted === "string" ? (event) => event.type === wanted : wanted;
  const send = (event) => raw.send(JSON.stringify(event));

  raw.on("message", (data) => events.push(JSON.parse(data)));
  const closed = new Promise((resolve) => raw.on("close", resolve));
  await once(raw, "open");
  raw.on("error", () => {});

  async function next(wanted) {
    const signal = AbortSignal.timeout(PATIENCE);
    for (;;) {
      const event = events.find((each) => !taken.has(each) && matching(wanted)(each));
      if (event) return taken.add(event) && event;
      await once(raw, "message", { signal }).catch(() => {
        throw new Error(`No ${wanted} came. The last were ${JSON.stringify(events.slice(-3))}`);
      });
    }
  }

  /** Frames are served in order, so the pong comes after the answers to all that went before. */
  function settled() {
    send({ type: "ping" });
    return next("pong");
  }

  return {
    raw,
    send,
    settled,
    /** Resolves to the close code. */
    closed,
    /** The earliest such event that no call has returned yet. */
    next,
    all: (wanted) => events.filter(matching(wanted)),
    join(request) {
      send({ type: "join", request_id: request.id });
      return settled();
    },
    /** Sends a text, or a message's fields, and resolves to its echo or its error. */
    say(request, content) {
      const fields = typeof content === "string" ? { text: content } : content;
      send({ type: "message", request_id: request.id, ...fields });
      return next((event) => event.type === "error" || event.sender_id === person.id);
    },
  };
}
