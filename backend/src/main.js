import { fileURLToPath } from "node:url";

import { SECOND } from "@fourways/domain/time";
import pTimeout from "p-timeout";

import { createServer } from "./create-server.js";
import { systemClock } from "./platform/context.js";
import { openDiskStore } from "./platform/disk-store.js";
import { DRAIN_LIMIT } from "./platform/drain.js";
import { createLogger } from "./platform/logging.js";
import { loadOperatorModule } from "./platform/operator-module.js";
import { assertMigrated } from "./platform/schema-version.js";
import { blaming, readConfig } from "./platform/settings.js";
import { createSmtpMail } from "./platform/smtp.js";

async function start(env) {
  const config = readConfig(env);
  const log = createLogger(config.logLevel);
  await blaming("DATABASE_URL", () => assertMigrated(config.database, log));

  const server = await createServer({
    config,
    log,
    clock: systemClock,
    webDirectory: fileURLToPath(new URL("../../web/dist", import.meta.url)),
    photoStore: await blaming("PHOTO_DIR", () => openDiskStore(config.photoDir)),
    processor: await loadOperatorModule(env, "PROCESSOR_MODULE"),
    sms: config.sendsTexts && (await loadOperatorModule(env, "SMS_MODULE")),
    mail: config.smtp && createSmtpMail(config.smtp),
  });
  return { config, log, server };
}

const { config, log, server } = await start(process.env).catch((error) => {
  console.error(error.message);
  process.exit(1);
});

// The listeners stay, because npm passes on a signal that the whole process group already got.
const stopSignal = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
log.info({ host: config.host, port: server.port }, "listening");

log.info({ signal: await stopSignal }, "draining");
// Connections to a frozen database never close.
await pTimeout(server.close(), { milliseconds: DRAIN_LIMIT + SECOND, message: false });
log.info("stopped");
// An operator's module may keep connections open.
process.exit(0);
