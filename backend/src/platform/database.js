import pg from "pg";

export { default as sql, empty, raw } from "sql-template-tag";

const { builtins } = pg.types;
const DEADLOCK = "40P01";

// Sums, counts and averages stay far below 2^53, and the API promises numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

const statementNames = new Map();

/** Every statement is prepared once on each connection, so its text must come from a fixed set. */
function nameStatement({ text, values }) {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return { name: statementNames.get(text), text, values };
}

function createQueryMethods(query) {
  return {
    all: async (statement) => (await query(nameStatement(statement))).rows,
    first: async (statement) => (await query(nameStatement(statement))).rows[0],
    /** Resolves to the number of rows changed. */
    run: async (statement) => (await query(nameStatement(statement))).rowCount,
  };
}

async function runTransaction(pool, operation) {
  const client = await pool.connect();
  let isOpen = true;
  function query(statement) {
    // A released client may already be inside another caller's transaction.
    if (!isOpen) throw new Error(`Statement issued after its transaction ended: ${statement.text}`);
    return client.query(statement);
  }

  try {
    await client.query("begin");
    const result = await operation(createQueryMethods(query));
    isOpen = false;
    // PostgreSQL turns COMMIT into ROLLBACK if `operation` caught a statement's error.
    const { command } = await client.query("commit");
    if (command !== "COMMIT")
      throw new Error(`COMMIT of a failed transaction returned ${command}.`);
    client.release();
    return result;
  } catch (error) {
    isOpen = false;
    await client.query("rollback").then(() => client.release(), client.release);
    throw error;
  }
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
  const logDisconnect = (err) => log.warn({ err }, "database connection lost");
  pool.on("connect", (client) => client.on("error", logDisconnect));
  pool.on("error", () => {});

  return {
    ...createQueryMethods((statement) => pool.query(statement)),
    /**
     * `operation` awaits each statement before it issues the next. A deadlock is retried once, so
     * it must have no effect outside the database.
     */
    transaction: (operation) =>
      runTransaction(pool, operation).catch((error) =>
        error.code === DEADLOCK ? runTransaction(pool, operation) : Promise.reject(error),
      ),
    close: () => pool.end(),
  };
}
