import { readFileSync } from "node:fs";
import { cp } from "node:fs/promises";

import { migrate, MIGRATIONS_DIR } from "@fourways/backend/migrate";
import { createLogger } from "@fourways/backend/platform/logging";
import { createProcessor } from "@fourways/dev/stand-ins/processor/index";
import { runner } from "node-pg-migrate";
import pg from "pg";

import { createEmptyDatabase } from "#test/support/database";
import { startWorld } from "#test/support/world";

const FIXTURE_DIRECTORY = new URL("1.0/", import.meta.url);

export const readFixture = (name) => readFileSync(new URL(name, FIXTURE_DIRECTORY), "utf8");

export const manifest = JSON.parse(readFixture("manifest.json"));

async function createUpgradedDatabase(laterStatements) {
  const database = await createEmptyDatabase();
  await runner({
    databaseUrl: database.url,
    dir: MIGRATIONS_DIR,
    direction: "up",
    migrationsTable: "migrations",
    count: Object.keys(manifest.migrationHashes).length,
    log: () => {},
  });
  // The dump includes the stand-in processor's ledger, whose schema this creates.
  const processor = await createProcessor({ databaseUrl: database.url });
  await processor.close();

  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(readFixture("database.sql") + laterStatements).finally(() => client.end());
  await migrate({ databaseUrl: database.url, log: createLogger("error") });
  return database;
}

/**
 * This release, serving the migrated fixture at its capture time. Sweeps run only on `sweep()`.
 * `accounts` has an API client for each account of the manifest. `laterStatements` is SQL that
 * changes the 1.0 data before it is migrated.
 */
export async function startUpgradedWorld({ laterStatements = "", ...options } = {}) {
  const database = await createUpgradedDatabase(laterStatements);
  const world = await startWorld({ database, ...options });
  world.clock.set(manifest.capturedAt);
  await cp(new URL("photos", FIXTURE_DIRECTORY), world.photoDir, { recursive: true });

  const accounts = {};
  for (const [name, { id, token }] of Object.entries(manifest.accounts)) {
    accounts[name] = { ...world.client(token), id };
  }
  return { ...world, accounts };
}
