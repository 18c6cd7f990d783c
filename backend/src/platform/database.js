import pg from "pg";

import { runTransaction } from "./transaction.js";

export { default as sql, empty } from "sql-template-tag";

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

function createQueryMethods({ query, enqueue = query }) {
  return {
    all: async (statement) => (await query(nameStatement(statement))).rows,
    first: async (statement) => (await query(nameStatement(statement))).rows[0],
    /** Resolves to the number of rows changed. */
    run: async (statement) => (await query(nameStatement(statement))).rowCount,
    /**
     * For a write whose result is not needed. In a transaction it resolves at once and shares the
     * round trip of the next statement, or of the commit, which rejects if this one failed.
     */
    enqueue: async (statement) => void (await enqueue(nameStatement(statement))),
  };
}

export function openDatabase({ url, log, poolSize = 10, statementTimeout = 10_000 }) {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: poolSize,
    pipeline: true,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    statement_timeout: statementTimeout,
  });
  // Without listeners a dropped connection ends the process, whether it is idle or checked out.
  const logDisconnect = (err) => log.warn({ err }, "database connection lost");
  pool.on("connect", (client) => client.on("error", logDisconnect));
  pool.on("error", () => {});

  const attemptTransaction = (operation) =>
    runTransaction(pool, (connection) => operation(createQueryMethods(connection)));

  return {
    ...createQueryMethods({ query: (statement) => pool.query(statement) }),
    /**
     * Statements execute in call order, so those in one `Promise.all` share a round trip and each
     * still sees the effects and locks of those before it. A deadlock is retried once, so
     * `operation` must have no effect outside the database.
     */
    transaction: (operation) =>
      attemptTransaction(operation).catch((error) =>
        error.code === DEADLOCK ? attemptTransaction(operation) : Promise.reject(error),
      ),
    close: () => pool.end(),
  };
}
