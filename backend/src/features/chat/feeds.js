import { PAGE_SIZE } from "@fourways/domain/limits";

import { readRequestAs } from "#src/features/requests/request-access";
import { RECONNECT } from "#src/platform/socket-connection";

import { findLastSeq, selectMessages } from "./message-sql.js";

// For each connection, the threads that it has joined. A feed is a promise of the last `seq` sent,
// so deliveries take turns; it comes to null for a join that was refused.
const feedsByConnection = new WeakMap();

function feedsOf(connection) {
  if (!feedsByConnection.has(connection)) feedsByConnection.set(connection, new Map());
  return feedsByConnection.get(connection);
}

/** From now on the connection gets each message of the thread. Resolves to the last one before. */
export async function joinThread(context, connection, requestId) {
  const feeds = feedsOf(connection);
  if (feeds.has(requestId)) return feeds.get(requestId);

  const start = readRequestAs(context, connection.actor, requestId, "chat").then(() =>
    findLastSeq(context.db, requestId),
  );
  function refuse() {
    feeds.delete(requestId);
    return null;
  }
  feeds.set(requestId, start.catch(refuse));
  return start;
}

/**
 * Events from different servers can cross, repeat or be lost. A socket still gets each message
 * once and in order, so that `?after=` the last one it has never skips any.
 */
export function deliverMessage({ db, log }, { connection, event }) {
  const feeds = feedsByConnection.get(connection);
  const feed = feeds?.get(event.request_id);
  if (!feed) return;

  async function advance(seq) {
    if (seq === null || event.seq <= seq) return seq;
    const missing = event.seq - seq - 1;
    if (missing > PAGE_SIZE.max) return startOver();
    if (missing > 0) {
      const missed = await selectMessages(db, event.request_id, {
        side: "after",
        seq,
        limit: missing,
      });
      for (const message of missed) connection.send({ type: "message", ...message });
    }
    connection.send(event);
    return event.seq;
  }

  function startOver(err) {
    log.warn({ err }, "chat feed fell behind");
    connection.close(RECONNECT);
    return null;
  }

  feeds.set(event.request_id, feed.then(advance).catch(startOver));
}
