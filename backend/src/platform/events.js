import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import { SECOND } from "@fourways/domain/time";
import pTimeout from "p-timeout";

import { createBatcher } from "./batcher.js";
import { openEventChannel } from "./event-channel.js";

// A NOTIFY payload must stay under 8,000 bytes.
const PIECES = /.{1,7900}/g;
// Under load, this lets the events of several calls share one NOTIFY.
const MIN_BATCH_INTERVAL_MS = 5;
const LAST_FLUSH_WITHIN = 5 * SECOND;

/** Each payload is `origin index count piece`, and the pieces join into the batch. */
function pack(origin, batch) {
  const pieces = Buffer.from(JSON.stringify(batch)).toString("base64").match(PIECES);
  return pieces.map((piece, index) => `${origin} ${index} ${pieces.length} ${piece}`);
}

/**
 * Carries live events to whichever servers hold the users' sockets: to this one at once, and to
 * the others through PostgreSQL, in order. Events are hints, and a crash can lose them.
 */
export async function openEventBus({ config, log }) {
  const self = randomUUID();
  const emitter = new EventEmitter();
  let pieces = [];

  function unpack(payload) {
    const [origin, index, count, piece] = payload.split(" ");
    if (origin === self) return;
    if (index === "0") pieces = [];
    if (pieces.push(piece) !== Number(count)) return;
    const batch = JSON.parse(Buffer.from(pieces.join(""), "base64"));
    for (const [userIds, event] of batch) emitter.emit("event", userIds, event);
  }

  const channel = await openEventChannel({
    url: config.database.url,
    log,
    onPayload: unpack,
    onGap: () => emitter.emit("gap"),
  });
  const outgoing = createBatcher((batch) =>
    Promise.all([channel.send(pack(self, batch)), sleep(MIN_BATCH_INTERVAL_MS)]),
  );

  return {
    publish(userIds, event) {
      if (userIds.length === 0) return;
      outgoing.add([userIds, event]);
      emitter.emit("event", userIds, event);
    },
    subscribe: (subscriber) => void emitter.on("event", subscriber),
    /** `listener` is called after a spell in which other servers' events could not be heard. */
    onGap: (listener) => void emitter.on("gap", listener),
    async close() {
      await pTimeout(outgoing.drained(), { milliseconds: LAST_FLUSH_WITHIN, message: false });
      await channel.close();
    },
  };
}
