import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";

import { openDatabase, sql } from "@fourways/backend/platform/database";
import { createLogger } from "@fourways/backend/platform/logging";

import { createTestDatabase } from "#test/support/database";
import { until } from "#test/support/until";

const UNIQUE_VIOLATION = { code: "23505" };

const database = await createTestDatabase();
const db = openDatabase({ url: database.url, log: createLogger("silent") });
await db.run(sql`create table counters (id integer primary key, value integer default 0)`);

beforeEach(() => db.run(sql`delete from counters`));
after(() => db.close().then(database.drop));

const insertCounter = (id) => sql`insert into counters (id) values (${id})`;
const incrementCounter = (id) => sql`update counters set value = value + 1 where id = ${id}`;
const selectCounters = sql`select id, value from counters order by id`;

const waitForBlockedStatement = () =>
  until(() =>
    db.run(sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`),
  );

test("a statement sees the writes before it", async () => {
  const rows = await db.transaction(async (transaction) => {
    await transaction.run(insertCounter(1));
    return transaction.all(selectCounters);
  });
  assert.deepEqual(rows, [{ id: 1, value: 0 }]);
});

test("a failed write rejects the transaction and rolls back", async () => {
  const result = db.transaction(async (transaction) => {
    await transaction.run(insertCounter(1));
    await transaction.run(insertCounter(1));
  });
  await assert.rejects(result, UNIQUE_VIOLATION);
  assert.deepEqual(await db.all(selectCounters), []);
});

test("a write with an unserializable value rolls back", async () => {
  const result = db.transaction(async (transaction) => {
    await transaction.run(insertCounter(1));
    await transaction.run(sql`select ${{ value: 1n }}::json`);
  });
  await assert.rejects(result, TypeError);
  assert.deepEqual(await db.all(selectCounters), []);
});

test("a transaction whose statement error was caught still rejects", async () => {
  const result = db.transaction(async (transaction) => {
    await transaction.run(insertCounter(1));
    await transaction.run(insertCounter(1)).catch(() => {});
  });
  await assert.rejects(result, /returned ROLLBACK/);
});

test("outside a transaction, a write rejects with its own error", async () => {
  await db.run(insertCounter(1));
  await assert.rejects(db.run(insertCounter(1)), UNIQUE_VIOLATION);
});

test("a statement issued after the rollback is not executed", async () => {
  let rolledBack;
  const result = db.transaction((transaction) => {
    rolledBack = transaction;
    throw new RangeError();
  });
  await assert.rejects(result, RangeError);

  await assert.rejects(rolledBack.run(insertCounter(1)), /after its transaction ended/);
  assert.deepEqual(await db.all(selectCounters), []);
});

test("a read after a lock sees what the lock's holder committed", async () => {
  await db.run(insertCounter(1));
  let readerResult;
  await db.transaction(async (writer) => {
    await writer.run(incrementCounter(1));
    readerResult = db.transaction(async (reader) => {
      await reader.run(sql`select from counters for update`);
      return reader.all(selectCounters);
    });
    await waitForBlockedStatement();
  });

  assert.deepEqual(await readerResult, [{ id: 1, value: 1 }]);
});

test("a deadlock in a write is retried", async () => {
  for (const id of [1, 2]) await db.run(insertCounter(id));
  let secondResult;
  await db.transaction(async (first) => {
    await first.run(incrementCounter(1));
    if (!secondResult) {
      secondResult = db.transaction(async (second) => {
        for (const id of [2, 1]) await second.run(incrementCounter(id));
      });
      await waitForBlockedStatement();
    }
    await first.run(incrementCounter(2));
  });
  await secondResult;

  assert.deepEqual(await db.all(selectCounters), [
    { id: 1, value: 2 },
    { id: 2, value: 2 },
  ]);
});

test("a connection lost before the commit rejects and rolls back", async () => {
  const result = db.transaction(async (transaction) => {
    await transaction.run(insertCounter(1));
    await transaction.run(sql`select pg_terminate_backend(pg_backend_pid())`);
  });
  await assert.rejects(result, { code: "57P01" });
  assert.deepEqual(await db.all(selectCounters), []);
});
