import { once } from "node:events";

import { SECOND } from "@fourways/domain/time";

// Longer than a call that waits twice on the processor, and inside a supervisor's usual 30 seconds.
export const DRAIN_LIMIT = 25 * SECOND;
const IDLE_CHECK = SECOND / 10;

/** Stops taking connections, and resolves once the calls under way have been answered. */
export async function drain(server) {
  // `close` leaves a busy connection open, and a proxy would go on sending calls down it.
  server.prependListener("request", (_req, res) => res.setHeader("Connection", "close"));
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_LIMIT);

  await once(server.close(), "close");
  clearInterval(idleCheck);
  clearTimeout(deadline);
}
