/** Makes the statements of one tick share a single write to the socket. */
function corkUntilNextTick({ connection: { stream } }) {
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/**
 * Runs `operation({ query, enqueue })` in a transaction, on a client of a pool in pipeline mode.
 * Statements execute in the order of the calls, whether or not each is awaited. After the first
 * failure, every later statement rejects with that same error and nothing commits.
 */
export async function runTransaction(pool, operation) {
  const client = await pool.connect();
  let firstError;

  function enqueue(statement, onSettled) {
    if (firstError) throw firstError;
    corkUntilNextTick(client);
    // With a callback, pg reports an unserializable value synchronously, before COMMIT is sent.
    client.query(statement, (error, result) => {
      firstError ??= error;
      onSettled?.(result);
    });
  }

  async function query(statement) {
    const result = await new Promise((resolve) => enqueue(statement, resolve));
    if (!firstError) return result;
    // The original stack trace leads to the socket, not to the caller.
    Error.captureStackTrace(firstError);
    throw firstError;
  }

  try {
    enqueue("begin");
    const result = await operation({ query, enqueue });
    await query("commit");
    client.release();
    return result;
  } catch (error) {
    // Keeps a concurrent branch of `operation` from using the client after its release.
    firstError ??= error;
    await client.query("rollback").then(() => client.release(), client.release);
    throw error;
  }
}
