import { sql } from "#src/platform/database";

/** Adds `facts` to the `later_facts` of a request's pending quotes. Resolves to their providers' ids. */
export async function appendLaterFacts(db, requestId, facts) {
  const rows = await db.all(sql`
    update quotes set later_facts = later_facts || (
      select coalesce(jsonb_agg(fact), '[]')
      from jsonb_array_elements(${JSON.stringify(facts)}::jsonb) fact
      where not later_facts @> jsonb_build_array(fact))
    where request_id = ${requestId} and status = 'pending'
    returning provider_id`);
  return rows.map((row) => row.provider_id);
}
