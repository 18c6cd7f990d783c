import { once } from "node:events";
import { STATUS_CODES } from "node:http";

import { MAX_JSON_BYTES } from "@fourways/domain/limits";
import { SECOND } from "@fourways/domain/time";
import { WebSocketServer } from "ws";

import { assertActorKind } from "./actors.js";
import { createAuthenticator, readBearerToken } from "./authentication.js";
import { notFound, ApiError, tooMany } from "./errors.js";
import { Connection, RECONNECT, SIGNED_OUT } from "./socket-connection.js";
import { createFrameHandler } from "./socket-frames.js";

const HEARTBEAT = 25 * SECOND;
const SOCKETS_BY_ACCOUNT = 50;

/** Closes a user's sockets on every server: those of one session, or all of them. */
export const closeSockets = ({ events }, { userId, sessionId }) =>
  events.publish([userId], { type: "signed_out", session_id: sessionId });

function signOut(_context, { connection, event: { session_id } }) {
  if (!session_id || session_id === connection.actor.session_id) connection.close(SIGNED_OUT);
}

const forward = (_context, { connection, event }) => connection.send(event);

/**
 * Serves `/ws` to the kinds in `socketActors`, and passes each published event to its
 * recipients' sockets. Features list their `socketEvents` as plain data:
 *
 *   type
 *   actors, body, handle(context, { actor, body, connection })   for one that a client may send
 *   deliver(context, { connection, event })   for one that takes more than forwarding
 */
export function attachSocket(server, context, { socketActors, socketEvents, authenticate }) {
  const sockets = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_JSON_BYTES,
    closeTimeout: 2 * SECOND,
  });
  const onFrame = createFrameHandler(context, { socketEvents, authenticate });
  const deliveries = new Map(socketEvents.map(({ type, deliver }) => [type, deliver]));
  deliveries.set("signed_out", signOut);

  const byUser = new Map();
  const connectionsOf = (userId) => byUser.get(userId) ?? [];
  const withEach = (act) => byUser.forEach((connections) => connections.forEach(act));
  const closeAll = () => withEach((connection) => connection.close(RECONNECT));

  const requireActor = createAuthenticator(context, authenticate);

  async function authorizeUpgrade(req) {
    const [path, query] = req.url.split("?");
    if (path !== "/ws") throw notFound("address");
    const token = readBearerToken(req) ?? new URLSearchParams(query).get("token");
    const actor = await requireActor(req, token);
    assertActorKind(actor, socketActors);
    if (connectionsOf(actor.id).length >= SOCKETS_BY_ACCOUNT * context.config.rateLimitFactor) {
      throw tooMany(HEARTBEAT / SECOND);
    }
    return { actor, token };
  }

  function keep(socket, stream, { actor, token }) {
    const connection = new Connection({ socket, stream, actor, token, onFrame });
    byUser.set(actor.id, [...connectionsOf(actor.id), connection]);
    socket.on("close", () => {
      const others = connectionsOf(actor.id).filter((other) => other !== connection);
      if (others.length > 0) byUser.set(actor.id, others);
      else byUser.delete(actor.id);
    });
  }

  function refuse(stream, err) {
    if (!(err instanceof ApiError)) context.log.error({ err }, "socket upgrade failed");
    const status = err.status ?? 503;
    const head = [`HTTP/1.1 ${status} ${STATUS_CODES[status]}`, "Connection: close"];
    if (err.details?.retry_after) head.push(`Retry-After: ${err.details.retry_after}`);
    stream.end(`${head.join("\r\n")}\r\n\r\n`);
    stream.destroySoon();
  }

  server.on("upgrade", async (req, stream, head) => {
    stream.on("error", stream.destroy);
    try {
      const caller = await authorizeUpgrade(req);
      sockets.handleUpgrade(req, stream, head, (socket) => keep(socket, stream, caller));
    } catch (error) {
      refuse(stream, error);
    }
  });

  context.events.subscribe((userIds, event) => {
    const deliver = deliveries.get(event.type) ?? forward;
    for (const connection of userIds.flatMap(connectionsOf))
      deliver(context, { connection, event });
  });
  // Every client already catches up after a reconnect, which also rechecks a missed sign-out.
  context.events.onGap(closeAll);
  const heartbeat = setInterval(() => withEach((connection) => connection.beat()), HEARTBEAT);

  return {
    async close() {
      clearInterval(heartbeat);
      sockets.close();
      closeAll();
      await once(sockets, "close");
    },
  };
}
