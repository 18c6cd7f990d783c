import { once } from "node:events";
import http from "node:http";

import { authenticate } from "./features/accounts/sessions.js";
import { routes, socketEvents, sweeps } from "./features/index.js";
import { openContext } from "./platform/context.js";
import { createHttpApp } from "./platform/http.js";
import { attachSocket } from "./platform/socket.js";
import { startSweeps } from "./platform/sweeps.js";

/** Takes `{ config, log, clock, processor, sms, mail, photoStore }` and starts serving. */
export async function createServer(parts) {
  const context = await openContext(parts);
  const server = http.createServer(createHttpApp(context, { routes, authenticate }));
  const socket = attachSocket(server, context, { socketEvents, authenticate });

  try {
    await once(server.listen(context.config.port, context.config.host), "listening");
  } catch (error) {
    await socket.close();
    await context.close();
    throw error;
  }
  const stopSweeps = startSweeps(context, sweeps);

  return {
    context,
    port: server.address().port,
    async close() {
      const drained = once(server.close(), "close");
      await Promise.all([socket.close(), stopSweeps(), drained]);
      await context.close();
    },
  };
}
