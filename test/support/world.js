import { mkdtemp, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";

import { sweeps } from "@fourways/backend/features/index";
import { sql } from "@fourways/backend/platform/database";
import { createClient } from "@fourways/dev/client";
import { startStack } from "@fourways/dev/stack";

import { createTestDatabase } from "./database.js";
import { peopleOf } from "./people.js";
import { createResponseChecker } from "./response-check.js";

/**
 * The dev stack on a database of its own, with ways to make people and to let time pass. No sweep
 * runs in the background, where it would race a test, unless `options.sweeps` lists it.
 */
export async function startWorld({ database, ...options } = {}) {
  database ??= await createTestDatabase();
  const photoDir = await mkdtemp(path.join(os.tmpdir(), "fourways-photos-"));
  const stack = await startStack({ databaseUrl: database.url, photoDir, sweeps: [], ...options });
  const { context } = stack;
  const client = (token) => createClient(stack.apiUrl, token, createResponseChecker());

  return {
    ...stack,
    ...peopleOf({ context, client }),
    client,
    db: context.db,
    databaseUrl: database.url,
    photoDir,
    async sweep() {
      for (const { run } of sweeps) await run(context);
    },
    /** Takes earlier tests' providers and open requests off the market. */
    async clearMarket() {
      stack.clock.reset();
      stack.processor.faults.clear();
      await context.db.run(sql`update provider_profiles set available = false where available`);
      await context.db.run(sql`
        update service_requests
        set status = 'cancelled', ending = 'cancel', ended_at = updated_at, version = version + 1
        where status = 'open'`);
    },
    async close() {
      await stack.close();
      await database.drop();
      await rm(photoDir, { recursive: true });
    },
  };
}
