import { openDatabase } from "./database.js";
import { openEventBus } from "./events.js";

/** The clock port: `now()` returns a Date. SQL is handed this time, and never asks for its own. */
export const systemClock = { now: () => new Date() };

/** Everything that an operation can reach: settings, the database, events and the outer ports. */
export async function openContext({ config, log, ...ports }) {
  const db = openDatabase({ ...config.database, log });
  const events = await openEventBus({ db, config, log });
  return {
    ...ports,
    config,
    log,
    db,
    events,
    async close() {
      await events.close();
      await db.close();
    },
  };
}

/**
 * Runs `work` in one transaction. Its context has no outer ports, so nothing can wait on a third
 * party while holding locks, and its events go out only after the commit.
 */
export async function transact({ db, events, clock, config }, work) {
  const { result, held } = await db.transaction(async (transaction) => {
    const held = [];
    const publish = (...event) => held.push(event);
    return { held, result: await work({ db: transaction, events: { publish }, clock, config }) };
  });
  for (const event of held) events.publish(...event);
  return result;
}
