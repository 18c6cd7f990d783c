import pLimit from "p-limit";

import { empty, sql } from "./database.js";

const BATCH_SIZE = 250;

/** Reads any number of rows in batches. `select({ after, limit })` gets the last row it returned. */
export async function* batchesOf(select, batchSize = BATCH_SIZE) {
  let rows = [];
  do {
    rows = await select({ after: rows.at(-1), limit: batchSize });
    yield rows;
  } while (rows.length === batchSize);
}

/**
 * One batch of `query`, in the order of its `id` column. It is materialized so that the planner
 * uses the index of its conditions, and never scans the primary key for that order.
 */
export const selectBatch = (db, query, { after, limit }) =>
  db.all(sql`
    with selected as materialized (${query})
    select * from selected ${after ? sql`where id > ${after.id}` : empty} order by id limit ${limit}`);

/** Runs `work` on every row, `concurrency` at a time. The first error is thrown after the last row. */
export async function forEachRow(select, work, concurrency = 4, batchSize = BATCH_SIZE) {
  const limit = pLimit(concurrency);
  const failures = [];
  for await (const rows of batchesOf(select, batchSize)) {
    await limit.map(rows, (row) => work(row).catch((error) => failures.push(error)));
  }
  if (failures.length > 0) throw failures[0];
}
