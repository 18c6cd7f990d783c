/** A clock that runs at the usual pace from wherever it has been set. */
export function createSettableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance(milliseconds) {
      offset += milliseconds;
    },
    set(time) {
      offset = new Date(time) - Date.now();
    },
    reset() {
      offset = 0;
    },
  };
}
