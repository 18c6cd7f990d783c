import { setTimeout as sleep } from "node:timers/promises";

import { SECOND } from "@fourways/domain/time";
import pLimit from "p-limit";
import pg from "pg";

const CHANNEL = "fourways_events";
const NOTIFY_STATEMENT = { name: "notify", text: "select pg_notify($1, unnest($2::text[]))" };
const PATIENCE = 10 * SECOND;
const RETRY_EVERY = SECOND / 2;

/**
 * One connection that both LISTENs and NOTIFYs, and replaces itself when it dies. `onGap` is called
 * once it is listening again, since whatever others sent meanwhile is gone.
 */
export async function openEventChannel({ url, log, onPayload, onGap }) {
  let isClosed = false;
  let client = await connect();
  let restored;

  async function connect() {
    const fresh = new pg.Client({
      connectionString: url,
      application_name: CHANNEL,
      connectionTimeoutMillis: PATIENCE,
      query_timeout: PATIENCE,
    });
    fresh.on("notification", ({ payload }) => onPayload(payload));
    fresh.on("error", () => {});
    try {
      await fresh.connect();
      await fresh.query(`listen ${CHANNEL}`);
      return fresh.on("error", (err) => replace(fresh, err));
    } catch (error) {
      await fresh.end();
      throw error;
    }
  }

  function replace(broken, err) {
    if (broken !== client || isClosed) return;
    log.warn({ err }, "event connection lost");
    client = null;
    broken.end();
    restored = restore();
  }

  async function restore() {
    while (!client && !isClosed) client = await connect().catch(() => sleep(RETRY_EVERY, null));
    if (!isClosed) onGap();
  }

  async function notify(payloads) {
    while (!isClosed) {
      const current = client;
      try {
        if (!current) await restored;
        else return await current.query({ ...NOTIFY_STATEMENT, values: [CHANNEL, payloads] });
      } catch (err) {
        replace(current, err);
        await sleep(RETRY_EVERY);
      }
    }
  }

  const inTurn = pLimit(1);
  const send = (payloads) => inTurn(notify, payloads);

  // A connection that only listens would never learn that the network has dropped it.
  const probe = setInterval(() => client && send([]), PATIENCE);

  return {
    /** Listeners get the payloads together and in order. Waits out a lost connection. */
    send,
    async close() {
      isClosed = true;
      clearInterval(probe);
      await restored;
      await client?.end();
    },
  };
}
