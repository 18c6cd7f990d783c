import { SECOND } from "@fourways/domain/time";
import pg from "pg";
import sql from "sql-template-tag";

import { DatabaseUnavailableError } from "./errors.js";

export { sql };
export { empty, raw } from "sql-template-tag";

/** The SQL `columns` as one JSON value, which pg decodes much faster than a wide row. */
export const buildJsonRow = (columns) =>
  sql`(select to_json(fields) from (select ${columns}) fields)`;

const { builtins } = pg.types;
const DEADLOCK = "40P01";
const RESPONSE_TIMEOUT = 4 * SECOND;
// pg's own errors about a lost or silent connection have no code.
const CONNECTION_FAILURE =
  /^(Connection terminated|Query read timeout|timeout exceeded when|Client .* not queryable)/;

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

function rethrowClassified(error) {
  // A refused connection to a host with several addresses is an AggregateError.
  const isSocketError = error.syscall !== undefined || error instanceof AggregateError;
  const isUnavailable =
    isSocketError || error.severity === "FATAL" || CONNECTION_FAILURE.test(error.message);
  throw isUnavailable ? new DatabaseUnavailableError(error) : error;
}

/** For a `lookup` that takes no lock, and so is slow only while the database is not answering. */
export function withResponseTimeout(lookup) {
  // p-timeout captures a stack trace on each call, and this runs for every token.
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new DatabaseUnavailableError(new Error(`No response in ${RESPONSE_TIMEOUT} ms.`)));
    }, RESPONSE_TIMEOUT);
    lookup.then(resolve, reject).finally(() => clearTimeout(timer));
  });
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
  const client = await pool.connect().catch(rethrowClassified);
  const send = (statement) => client.query(statement).catch(rethrowClassified);
  let isOpen = true;
  function query(statement) {
    // A released client may already be inside another caller's transaction.
    if (!isOpen) throw new Error(`Statement issued after its transaction ended: ${statement.text}`);
    return send(statement);
  }

  try {
    await send("begin");
    const result = await operation(createQueryMethods(query));
    isOpen = false;
    // PostgreSQL turns COMMIT into ROLLBACK if `operation` caught a statement's error.
    const { command } = await send("commit");
    if (command !== "COMMIT")
      throw new Error(`COMMIT of a failed transaction returned ${command}.`);
    client.release();
    return result;
  } catch (error) {
    isOpen = false;
    if (error instanceof DatabaseUnavailableError) client.release(error);
    else await client.query("rollback").then(() => client.release(), client.release);
    throw error;
  }
}

export function openDatabase({ url, log, poolSize = 10, statementTimeout = 10_000 }) {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: poolSize,
    connectionTimeoutMillis: 5 * SECOND,
    idleTimeoutMillis: 300_000,
    // A frozen server cannot enforce its own timeout.
    query_timeout: statementTimeout && statementTimeout + SECOND,
    // PgBouncer refuses these settings as startup parameters. JIT compiles a statement on every
    // call once its tables are large, which takes longer than running it.
    onConnect: (client) =>
      client.query(
        "select set_config('statement_timeout', $1, false), set_config('jit', 'off', false)",
        [statementTimeout],
      ),
  });
  // Without listeners a dropped connection ends the process, whether it is idle or checked out.
  const logDisconnect = (err) => log.warn({ err }, "database connection lost");
  pool.on("connect", (client) => client.on("error", logDisconnect));
  pool.on("error", () => {});

  return {
    ...createQueryMethods((statement) => pool.query(statement).catch(rethrowClassified)),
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
