import { hash, randomBytes } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { migrate, MIGRATIONS_DIR } from "@fourways/backend/migrate";
import { createLogger } from "@fourways/backend/platform/logging";
import { createDatabaseIfMissing, databaseUrlFor, onDatabaseServer } from "@fourways/dev/database";

const TEMPLATE_PREFIX = "fourways_template_";

const migrations = readdirSync(MIGRATIONS_DIR).map((file) =>
  readFileSync(path.join(MIGRATIONS_DIR, file)),
);
const template = TEMPLATE_PREFIX + hash("sha256", Buffer.concat(migrations)).slice(0, 12);

async function refreshTemplate(client) {
  const { rows: outdated } = await client.query(
    "select datname from pg_database where starts_with(datname, $1) and datname <> $2",
    [TEMPLATE_PREFIX, template],
  );
  for (const { datname } of outdated) await client.query(`drop database ${datname}`);

  const databaseUrl = databaseUrlFor(template);
  await createDatabaseIfMissing(client, databaseUrl);
  await migrate({ databaseUrl, log: createLogger("error") });
}

async function createDatabase(createWithName) {
  const name = `fourways_test_${randomBytes(6).toString("hex")}`;
  await onDatabaseServer((client) => createWithName(client, name));
  return {
    url: databaseUrlFor(name),
    drop: () => onDatabaseServer((client) => client.query(`drop database ${name} with (force)`)),
  };
}

export const createEmptyDatabase = () =>
  createDatabase((client, name) => client.query(`create database ${name}`));

/** A migrated database of one's own, copied from a template that is migrated only once. */
export const createTestDatabase = () =>
  createDatabase(async (client, name) => {
    await client.query("select pg_advisory_lock(hashtext($1))", [TEMPLATE_PREFIX]);
    await refreshTemplate(client);
    await client.query(`create database ${name} template ${template}`);
  });

/** A backup of `database`, which must have no connections. */
export const copyDatabase = (database) =>
  createDatabase((client, name) =>
    client.query(`create database ${name} template ${new URL(database.url).pathname.slice(1)}`),
  );
