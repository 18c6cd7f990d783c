import { RUNNING_STATUSES } from "@fourways/domain/lifecycle";

import { buildPaymentSum } from "#src/features/payments/money-totals-sql";
import { isStateIn } from "#src/features/payments/state-groups";
import { empty, raw, sql } from "#src/platform/database";

/** `userId` is a SQL expression. A provider or a payer is named by its business. */
export const buildUserName = (userId) =>
  sql`coalesce(
    (select named.display_name from users named where named.id = ${userId}),
    (select named.company from payers named where named.id = ${userId}))`;

/** What the job costs as it stands, before refunds. */
export const buildTotal = (request) => sql`(
  select ${buildPaymentSum(isStateIn(sql`state`, "approved"))}
  from payments where request_id = ${request}.id)`;

// Literals, so that PostgreSQL can use the partial index.
const runningStatuses = raw(RUNNING_STATUSES.map((status) => `'${status}'`).join());

export const isRunningJob = (request) => sql`${request}.status in (${runningStatuses})`;

/** Ends a query whose `where` is open, with one page of the rows aliased `row`, newest first. */
export const buildNewestPage = (row, { cursor, limit }) => sql`
  ${cursor ? sql`and (${row}.created_at, ${row}.id) < (${cursor[0]}, ${cursor[1]})` : empty}
  order by ${row}.created_at desc, ${row}.id desc limit ${limit + 1}`;

export const getTimeAndId = (row) => [row.created_at, row.id];
