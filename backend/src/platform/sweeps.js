import { setTimeout as sleep } from "node:timers/promises";

import { SECOND } from "@fourways/domain/time";
import pTimeout from "p-timeout";

import { forEachRow } from "./batches.js";

// A row that is still unfinished by then is left as a crash would leave it.
const STOP_TIMEOUT = 15 * SECOND;

/**
 * Runs each `{ name, every, run(context) }` now, and then again at its interval. A sweep works from
 * what the database holds and locks what it changes, so a crash loses nothing and every server can
 * run it at once. Returns a function that stops them and waits for the rows under way.
 */
export function startSweeps(context, sweeps) {
  const stopping = new AbortController();

  const loops = sweeps.map(async ({ name, every, run }) => {
    const signal = AbortSignal.any([stopping.signal]);
    const logFailure = (err) => context.log.error({ err, sweep: name }, "sweep failed");
    while (!signal.aborted) {
      await run({ ...context, stopSignal: signal }).catch(logFailure);
      await sleep(every, null, { signal }).catch(() => {});
    }
  });

  return async () => {
    stopping.abort();
    await pTimeout(Promise.all(loops), { milliseconds: STOP_TIMEOUT, message: false });
  };
}

/**
 * The loop of every sweep. Runs `processRow` on each row of `selectPage({ after, limit })`, where
 * `after` is the last row of the previous page. A row that fails holds up no other: the first error
 * is thrown after the last row. No row starts once `context.stopSignal` is aborted.
 */
export function sweepRows({ stopSignal }, selectPage, processRow, { concurrency, batchSize } = {}) {
  return forEachRow(
    (page) => (stopSignal?.aborted ? [] : selectPage(page)),
    async (row) => {
      if (!stopSignal?.aborted) await processRow(row);
    },
    concurrency,
    batchSize,
  );
}
