import { setImmediate as nextTurn } from "node:timers/promises";

/**
 * Hands items to `flush` in order, one batch at a time. A lone item leaves at once, and under load
 * each batch holds whatever gathered during the one before. `flush` must not reject.
 */
export function createBatcher(flush) {
  let gathered = [];
  let flushed = Promise.resolve();

  async function flushGathered() {
    await nextTurn();
    const batch = gathered;
    gathered = [];
    await flush(batch);
  }

  return {
    add(item) {
      if (gathered.push(item) === 1) flushed = flushed.then(flushGathered);
    },
    drained: () => flushed,
  };
}
