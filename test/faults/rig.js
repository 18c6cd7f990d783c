import assert from "node:assert/strict";
import { once } from "node:events";

import { openContext } from "@fourways/backend/platform/context";
import { sql } from "@fourways/backend/platform/database";
import { createLogger } from "@fourways/backend/platform/logging";
import { createClient } from "@fourways/dev/client";
import { createSettableClock } from "@fourways/dev/stand-ins/clock";
import { createProcessor } from "@fourways/dev/stand-ins/processor/index";
import { MINUTE } from "@fourways/domain/time";
import express from "express";

import { assertCleanAudit, operator } from "#test/support/books";
import { createTestDatabase } from "#test/support/database";
import { peopleOf } from "#test/support/people";
import { startServerProcess } from "#test/support/server-process";
import { until } from "#test/support/until";

async function serveProcessor(databaseUrl, clock) {
  const app = express().use(express.json());
  const listener = app.listen(0, "127.0.0.1");
  await once(listener, "listening");
  const url = `http://127.0.0.1:${listener.address().port}`;

  const processor = await createProcessor({ databaseUrl, clock, pagesUrl: url });
  app.use(processor.pages).post("/port/:method", (req, res) =>
    processor[req.params.method](req.body).then(
      (answer) => res.json(answer ?? null),
      () => res.sendStatus(502),
    ),
  );
  return { processor, url, listener };
}

/** The production entry point as a process to kill, with a database and a processor that live on. */
export async function startRig() {
  const database = await createTestDatabase();
  const clock = createSettableClock();
  const { processor, url, listener } = await serveProcessor(database.url, clock);
  const context = await openContext({
    config: { database: { url: database.url } },
    log: createLogger("error"),
    clock,
    processor,
  });

  // Each start takes a new port, and the people's clients follow it.
  let server, apiUrl;
  const client = (token) => createClient({ toString: () => apiUrl }, token);

  async function start() {
    server = startServerProcess({
      databaseUrl: database.url,
      env: {
        PROCESSOR_MODULE: "test/faults/remote-processor.js",
        PROCESSOR_URL: url,
        PROCESSOR_METHODS: Object.keys(processor).join(),
        CLOCK_AHEAD: clock.now() - Date.now(),
        RATE_LIMIT_FACTOR: 1000,
      },
    });
    ({ apiUrl } = await server);
  }
  await start();

  const rig = {
    ...peopleOf({ context, client }),
    context,
    clock,
    processor,
    db: context.db,
    databaseUrl: database.url,
    start,
    kill: async (signal = "SIGKILL") => (await server).kill(signal),

    /** Starts the server again a minute later. With no other help, it must put the books right. */
    async recover() {
      clock.advance(MINUTE);
      await start();
      const isDue = sql`select from payments where check_at <= ${clock.now()}`;
      await until(async () => (await context.db.run(isDue)) === 0);
      await until(async () => (await operator(rig, "payments audit")).exitCode === 0).catch(() =>
        assertCleanAudit(rig),
      );
      const errors = (await server).logs.filter(({ level }) => level >= 50);
      assert.deepEqual(errors, []);
    },

    async close() {
      await rig.kill();
      listener.close().closeAllConnections();
      await Promise.all([context.close(), processor.close()]);
      await database.drop();
    },
  };
  return rig;
}
