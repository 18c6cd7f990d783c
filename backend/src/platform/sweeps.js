import { setTimeout as sleep } from "node:timers/promises";

/**
 * Runs each `{ name, every, run(context) }` now, and then again at its interval. A sweep works from
 * what the database holds and locks what it changes, so a crash loses nothing and every server can
 * run it at once. Returns a function that stops them and waits for any that is under way.
 */
export function startSweeps(context, sweeps) {
  const stopping = new AbortController();

  const loops = sweeps.map(async ({ name, every, run }) => {
    const signal = AbortSignal.any([stopping.signal]);
    while (!signal.aborted) {
      await run(context).catch((err) => context.log.error({ err, sweep: name }, "sweep failed"));
      await sleep(every, null, { signal }).catch(() => {});
    }
  });

  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
