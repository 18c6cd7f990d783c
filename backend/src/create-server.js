import { once } from "node:events";

import { authenticate } from "./features/accounts/sessions.js";
import {
  sweeps as allSweeps,
  enclosures,
  routes,
  socketActors,
  socketEvents,
} from "./features/index.js";
import { openContext } from "./platform/context.js";
import { drain } from "./platform/drain.js";
import { createHttpApp } from "./platform/http.js";
import { createHttpServer } from "./platform/http-server.js";
import { blaming } from "./platform/settings.js";
import { attachSocket } from "./platform/socket.js";
import { startSweeps } from "./platform/sweeps.js";

/** Takes `{ config, log, clock, processor, sms, mail, photoStore }` and starts serving. */
export async function createServer({ sweeps = allSweeps, ...parts }) {
  const context = await openContext({ enclosures, ...parts });
  const app = createHttpApp(context, { routes, authenticate });
  const server = createHttpServer(app);
  const socket = attachSocket(server, context, { socketActors, socketEvents, authenticate });

  try {
    const { port, host } = context.config;
    await blaming("HOST or PORT", () => once(server.listen(port, host), "listening"));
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
      await Promise.all([drain(server), socket.close(), stopSweeps()]);
      await context.close();
    },
  };
}
