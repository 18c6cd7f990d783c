import { runner } from "node-pg-migrate";

import { referenceData } from "./features/index.js";
import { openDatabase, sql } from "./platform/database.js";
import { MIGRATIONS_DIR } from "./platform/schema-version.js";

export { MIGRATIONS_DIR };

/** Brings the schema and the data that ships with it up to date. Servers take turns at it. */
export async function migrate({ databaseUrl, log }) {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIR,
    direction: "up",
    migrationsTable: "migrations",
    advisoryLockMode: "wait",
    log: (message) => log.debug(message),
  });

  const db = openDatabase({ url: databaseUrl, log, statementTimeout: 0 });
  try {
    await db.transaction(async (transaction) => {
      await transaction.run(sql`select pg_advisory_xact_lock(hashtext('reference data'))`);
      for (const load of referenceData) await load(transaction);
    });
  } finally {
    await db.close();
  }
}
