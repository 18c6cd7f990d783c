import { SECOND } from "@fourways/domain/time";

import { useConnection } from "#src/state/connection";

const LONGEST_PAUSE = 15 * SECOND;

const isOnline = () => useConnection.getState().isOnline;

/** Ends early when the connection comes or goes, or `signal` aborts. */
const pause = (milliseconds, signal) =>
  new Promise((resolve) => {
    function end() {
      clearTimeout(timer);
      stopWatching();
      signal.removeEventListener("abort", end);
      resolve();
    }
    const timer = setTimeout(end, milliseconds);
    const stopWatching = useConnection.subscribe(
      (now, was) => now.isOnline !== was.isOnline && end(),
    );
    signal.addEventListener("abort", end);
  });

/** Runs `attempt` whenever we are online, with growing pauses, until `signal` aborts. */
export async function keepTrying(signal, attempt) {
  for (let tries = 0; !signal.aborted; tries++) {
    if (isOnline()) await attempt();
    else tries = 0;
    if (signal.aborted) return;
    await pause(isOnline() ? Math.min(2 ** tries * SECOND, LONGEST_PAUSE) : LONGEST_PAUSE, signal);
  }
}
