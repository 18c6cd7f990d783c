/**
 * Hands items to `flush` in order, one batch at a time. A lone item leaves at once, and under load
 * each batch holds whatever gathered during the one before. `flush` must not reject.
 */
export function createBatcher(flush) {
  let gathered = [];
  let flushed = Promise.resolve();

  function flushGathered() {
    const batch = gathered;
    gathered = [];
    return flush(batch);
  }

  return {
    add(item) {
      if (gathered.push(item) === 1) flushed = flushed.then(flushGathered);
    },
    drained: () => flushed,
  };
}
