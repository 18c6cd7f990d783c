import pg from "pg";

// Large, and only ever loaded from public data.
const MAP_TABLES = ["towns", "zip_codes"];

/** Searches every column of every other table. Resolves to "table: text" for each text that it finds. */
export async function findStored(databaseUrl, texts) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    const { rows: tables } = await client.query(
      "select tablename as name from pg_tables where schemaname = 'public' and tablename <> all ($1)",
      [MAP_TABLES],
    );
    const everyRow = tables.map(({ name }) => `select '${name}' as name, t::text from ${name} t`);
    const { rows } = await client.query(
      `with stored as materialized (${everyRow.join(" union all ")})
       select distinct name || ': ' || wanted as found
       from stored, unnest($1::text[]) wanted where strpos(t, wanted) > 0 order by 1`,
      [texts],
    );
    return rows.map(({ found }) => found);
  } finally {
    await client.end();
  }
}
