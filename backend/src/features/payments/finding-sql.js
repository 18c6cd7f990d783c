import { sql } from "#src/platform/database";

// The predicate of the index one_finding_until_recorded.
const isUnrecorded = sql`resolved_at is null and starts_with(kind, 'unknown_')`;

/** Whether the processor may know money of the provider aliased `profile` that our records lack. */
export const hasUnrecordedMoney = (profile) => sql`exists (
  select from money_findings where provider_id = ${profile}.user_id and ${isUnrecorded}
  union all select from missed_payouts where provider_id = ${profile}.user_id
)`;

/** Unrecorded money that is found again updates its open finding. */
export const upsertFinding = (db, finding, now) =>
  db.first(sql`
    insert into money_findings (kind, ref, request_id, provider_id, amount_cents, created_at)
    values (${finding.kind}, ${finding.ref}, ${finding.request_id}, ${finding.provider_id},
      ${finding.amount_cents}, ${now})
    on conflict (kind, ref) where ${isUnrecorded} do update set amount_cents = excluded.amount_cents
    returning id`);

export const findFinding = (db, id) => db.first(sql`select * from money_findings where id = ${id}`);

export const selectOpenFindings = (db) =>
  db.all(sql`select * from money_findings where resolved_at is null order by created_at, id`);

/** Resolves to 0 if it was already resolved. */
export const markFindingResolved = (db, id, now) =>
  db.run(sql`
    update money_findings set resolved_at = ${now} where id = ${id} and resolved_at is null`);

export const hasFinding = async (db, { kind, ref }) =>
  (await db.run(sql`select from money_findings where ref = ${ref} and kind = ${kind}`)) > 0;
