import os from "node:os";

import pg from "pg";

const MAINTENANCE_DATABASE = "postgres";

// pg would take its default user from $USER, which is often unset.
const serverUrl =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(os.userInfo().username)}@127.0.0.1:5432`;

const SETTING_EXAMPLE = "DATABASE_URL=postgres://user:password@host:port";
if (!URL.canParse(serverUrl)) {
  console.error(`DATABASE_URL is not a URL. Set ${SETTING_EXAMPLE}.`);
  process.exit(1);
}

const nameIn = (url) => decodeURIComponent(new URL(url).pathname.slice(1));

/** The address of a database on the server that development and the tests use. */
export const databaseUrlFor = (name) =>
  Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href;

export const devDatabaseUrl = ["", MAINTENANCE_DATABASE].includes(nameIn(serverUrl))
  ? databaseUrlFor("fourways_dev")
  : serverUrl;

/** Runs `work` with a connection from which databases can be created and dropped. */
export async function onDatabaseServer(work) {
  const client = new pg.Client(databaseUrlFor(MAINTENANCE_DATABASE));
  await client.connect().catch((error) => {
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        `Start it, or set ${SETTING_EXAMPLE}.`,
    );
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(client, url) {
  const { rowCount } = await client.query("select from pg_database where datname = $1", [
    nameIn(url),
  ]);
  if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(nameIn(url))}`);
}
