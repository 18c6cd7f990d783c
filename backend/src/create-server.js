import { once } from "node:events";

import {
  sweeps as allSweeps,
  authenticateToken as authenticate,
  enclosures,
  pages,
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

/** Starts serving, given `{ config, log, clock, processor, sms, mail, photoStore, webDirectory }`. */
export async function createServer({ sweeps = allSweeps, webDirectory, ...parts }) {
  const context = await openContext({ enclosures, ...parts });
  const web = { directory: webDirectory, pages };
  const app = createHttpApp(context, { routes, web, authenticate });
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
