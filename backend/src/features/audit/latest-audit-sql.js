import { sql } from "#src/platform/database";

const MAX_STORED_PROBLEMS = 200;

export const selectLatestAudit = (db) =>
  db.first(sql`
    select due_at is not null as is_running, finished_at, checked_count, problem_count, problems
    from latest_audit`);

/** Resolves to 0 if an audit is already requested. */
export const markAuditDue = (db, now) =>
  db.run(sql`update latest_audit set due_at = ${now} where due_at is null`);

/** Resolves to 1 if this server should run the audit. Another takes it over at `retryAt`. */
export const claimDueAudit = (db, now, retryAt) =>
  db.run(sql`update latest_audit set due_at = ${retryAt} where due_at <= ${now}`);

export const updateLatestAudit = (db, { checkedCount, problems }, now) =>
  db.run(sql`
    update latest_audit
    set due_at = null, finished_at = ${now}, checked_count = ${checkedCount},
      problem_count = ${problems.length}, problems = ${problems.slice(0, MAX_STORED_PROBLEMS)}`);
