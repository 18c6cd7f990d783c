import { once } from "node:events";
import net from "node:net";

import { migrate } from "@fourways/backend/migrate";
import { createLogger } from "@fourways/backend/platform/logging";

import { watchWeb, WEB_WATCH_DIRECTORY } from "./built-web.js";
import { createDatabaseIfMissing, devDatabaseUrl, onDatabaseServer } from "./database.js";
import { inRepo } from "./expo.js";
import { startMetro } from "./metro-preview.js";
import { assertSafeToSeed, seed } from "./seed/index.js";
import { startStack } from "./stack.js";
import { createOutbox } from "./stand-ins/outbox.js";

const {
  HOST: host = "127.0.0.1",
  PORT = 4000,
  PREVIEW_PORT = 8081,
  LOG_LEVEL = "warn",
} = process.env;

async function freePort(port, setting) {
  const probe = net.createServer();
  await once(probe.listen(Number(port), host), "listening").catch((error) => {
    if (error.code !== "EADDRINUSE") throw error;
    throw new Error(`Port ${port} is taken. Stop what is using it, or set ${setting} to another.`);
  });
  await once(probe.close(), "close");
  return Number(port);
}

async function start() {
  const apiPort = await freePort(PORT, "PORT");
  const sitePort = await freePort(PREVIEW_PORT, "PREVIEW_PORT");
  const log = createLogger(LOG_LEVEL);
  const databaseUrl = devDatabaseUrl;
  await onDatabaseServer((client) => createDatabaseIfMissing(client, databaseUrl));
  await assertSafeToSeed({ databaseUrl, log });

  console.log("Starting Fourways. The first build takes about a minute.");
  const metro = await startMetro();
  await migrate({ databaseUrl, log });
  const outbox = createOutbox(({ to, text }) => console.log(`To ${to}: ${text}`));
  const photoDir = inRepo(".cache/photos");
  const stack = await startStack({
    databaseUrl,
    photoDir,
    host,
    apiPort,
    sitePort,
    outbox,
    log,
    preview: metro.preview,
    webDirectory: WEB_WATCH_DIRECTORY,
  });
  const [stopWatchingWeb] = await Promise.all([watchWeb(), seed(stack), metro.warmUp()]);

  console.log(`
Fourways is running.

  Both phones   ${stack.siteUrl}/both
  One phone     ${stack.siteUrl}
  As a trucker  ${stack.siteUrl}/dev/login/trucker
  As a shop     ${stack.siteUrl}/dev/login/provider
  Console       ${stack.siteUrl}/dev/login/operator
  API           ${stack.apiUrl}

Sign-in codes appear here and beside the phone. Ctrl-C stops it all.
`);
  return () => Promise.all([metro.stop(), stopWatchingWeb(), stack.close()]);
}

let stop, stopping;
for (const signal of ["SIGINT", "SIGTERM"]) {
  // npm passes on a signal that the terminal has already sent, so each can come twice.
  process.on(signal, async () => {
    await (stopping ??= stop?.());
    process.exit(0);
  });
}

try {
  stop = await start();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
