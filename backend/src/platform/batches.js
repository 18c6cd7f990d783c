import pLimit from "p-limit";

const BATCH_SIZE = 250;

/** Reads any number of rows in batches. `select({ after, limit })` gets the last row it returned. */
export async function* batchesOf(select) {
  let rows = [];
  do {
    rows = await select({ after: rows.at(-1), limit: BATCH_SIZE });
    yield rows;
  } while (rows.length === BATCH_SIZE);
}

/** Runs `work` on every row, `concurrency` at a time. The first error is thrown after the last row. */
export async function forEachRow(select, work, concurrency = 4) {
  const limit = pLimit(concurrency);
  const failures = [];
  for await (const rows of batchesOf(select)) {
    await limit.map(rows, (row) => work(row).catch((error) => failures.push(error)));
  }
  if (failures.length > 0) throw failures[0];
}

/**
 * Repeats `processBatch(batchSize)`, which resolves to its row count, until a batch is not full.
 * For work that removes its rows from the query that selects them, and so needs no cursor.
 */
export async function drainInBatches(batchSize, processBatch) {
  let rowCount = batchSize;
  while (rowCount === batchSize) rowCount = await processBatch(batchSize);
}
