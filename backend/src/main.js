import { createServer } from "./create-server.js";
import { systemClock } from "./platform/context.js";
import { openDiskStore } from "./platform/disk-store.js";
import { createLogger } from "./platform/logging.js";
import { loadOperatorModule } from "./platform/operator-module.js";
import { readConfig } from "./platform/settings.js";

try {
  const config = readConfig(process.env);
  const log = createLogger(config.logLevel);
  const server = await createServer({
    config,
    log,
    clock: systemClock,
    processor: await loadOperatorModule(process.env, "PROCESSOR_MODULE"),
    sms: await loadOperatorModule(process.env, "SMS_MODULE"),
    photoStore: await openDiskStore(config.photoDir),
  });
  log.info({ host: config.host, port: server.port }, "listening");
  for (const signal of ["SIGTERM", "SIGINT"]) process.once(signal, () => server.close());
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
