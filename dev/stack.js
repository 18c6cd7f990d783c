import { once } from "node:events";
import http from "node:http";

import { createServer } from "@fourways/backend/create-server";
import { openDiskStore } from "@fourways/backend/platform/disk-store";
import { createLogger } from "@fourways/backend/platform/logging";

import { WEB_BUILD_DIRECTORY } from "./built-web.js";
import { serveSite } from "./site.js";
import { createSettableClock } from "./stand-ins/clock.js";
import { createOutbox } from "./stand-ins/outbox.js";
import { createProcessor } from "./stand-ins/processor/index.js";

/** The real server on a migrated database, with stand-ins at its outer edge and a site in front. */
export async function startStack({
  databaseUrl,
  photoDir,
  host = "127.0.0.1",
  apiPort = 0,
  sitePort = 0,
  preview,
  webDirectory = WEB_BUILD_DIRECTORY,
  config,
  sweeps,
  outbox = createOutbox(),
  log = createLogger("error"),
}) {
  const site = http.createServer();
  await once(site.listen(sitePort, host), "listening");
  const siteUrl = `http://${host}:${site.address().port}`;

  const clock = createSettableClock();
  const processor = await createProcessor({
    databaseUrl,
    clock,
    pagesUrl: `${siteUrl}/dev/processor`,
    quirks: process.env.PROCESSOR_QUIRKS,
  });
  const server = await createServer({
    config: {
      database: { url: databaseUrl },
      appSecret: "a secret for development, and for nothing else",
      supportContact: "support@fourways.example",
      termsUrl: "https://fourways.example/terms",
      privacyUrl: "https://fourways.example/privacy",
      publicUrl: `${siteUrl}/api`,
      host,
      port: apiPort,
      trustProxy: false,
      rateLimitFactor: 1,
      ...config,
    },
    sweeps,
    log,
    clock,
    processor,
    sms: outbox,
    mail: outbox,
    webDirectory,
    photoStore: await openDiskStore(photoDir),
  });
  const apiUrl = `http://${host}:${server.port}`;
  serveSite(site, { apiUrl, context: server.context, outbox, processor, preview });

  return {
    apiUrl,
    siteUrl,
    context: server.context,
    clock,
    outbox,
    processor,
    async close() {
      site.close().closeAllConnections();
      await server.close();
      await processor.close();
    },
  };
}
