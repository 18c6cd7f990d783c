import pg from "pg";

export { default as sql, empty } from "sql-template-tag";

const { builtins } = pg.types;
const DEADLOCK = "40P01";

// Sums, counts and averages stay far below 2^53, and the API promises numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

const statementNames = new Map();

/** Every statement is prepared once on each connection, so its text must come from a fixed set. */
function prepared({ text, values }) {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return { name: statementNames.get(text), text, values };
}

function queriesOn(connection) {
  const all = async (statement) => (await connection.query(prepared(statement))).rows;
  return {
    all,
    first: async (statement) => (await all(statement))[0],
    /** Resolves to the number of rows changed. */
    run: async (statement) => (await connection.query(prepared(statement))).rowCount,
  };
}

export function openDatabase({ url, log, poolSize = 10, statementTimeout = 10_000 }) {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    statement_timeout: statementTimeout,
  });
  // Without listeners a dropped connection ends the process, whether it is idle or checked out.
  const noteDrop = (err) => log.warn({ err }, "database connection lost");
  pool.on("connect", (client) => client.on("error", noteDrop));
  pool.on("error", () => {});

  async function attempt(work) {
    const client = await pool.connect();
    try {
      await client.query("begin");
      const result = await work(queriesOn(client));
      await client.query("commit");
      client.release();
      return result;
    } catch (error) {
      await client.query("rollback").then(() => client.release(), client.release);
      throw error;
    }
  }

  return {
    ...queriesOn(pool),
    /** A deadlock's loser runs again, so `work` must change nothing outside the database. */
    transaction: (work) =>
      attempt(work).catch((error) =>
        error.code === DEADLOCK ? attempt(work) : Promise.reject(error),
      ),
    close: () => pool.end(),
  };
}
