import { buildLeadDistance, isMatch } from "#src/features/requests/matching-sql";
import { isPassed } from "#src/features/requests/pass-sql";
import { isOpen } from "#src/features/requests/predicates-sql";
import { sql } from "#src/platform/database";

import { buildRecipient } from "./alert-sql.js";

const [p, r] = [sql`p`, sql`r`];

/** The open leads of alert `a` that its provider has not read or answered, nearest first. */
const buildUnseenLeads = (now) => sql`(
  select coalesce(json_agg(lead order by distance_miles, created_at desc), '[]') from (
    select r.service_label, r.town, r.created_at, ${buildLeadDistance(p, r, now)} as distance_miles
    from provider_profiles p, service_requests r
    where p.user_id = a.provider_id and r.id = any (a.request_ids)
      and (${isOpen(r, now)} and ${isMatch(p, r)}) is true
      and not ${isPassed(sql`p.user_id`, sql`r.id`)}
      and not exists (select from quotes where request_id = r.id and provider_id = p.user_id)
      and exists (
        select from notifications
        where request_id = r.id and user_id = p.user_id and type = 'new_lead' and read is not true)
  ) lead)`;

/** Schedules each provider's next alert before this one is sent, so a crash needs no further write. */
export const claimDueLeadAlerts = (db, { now, nextAt, limit }) =>
  db.all(sql`
    with claimed as (
      update lead_alerts set unconfirmed_count = unconfirmed_count + 1, due_at = ${nextAt}
      where provider_id = any (array(
        select provider_id from lead_alerts where due_at <= ${now}
        order by due_at limit ${limit} for update skip locked))
      returning *
    )
    select a.provider_id, a.request_ids, a.unconfirmed_count,
      ${buildRecipient(sql`a.provider_id`)} as recipient, ${buildUnseenLeads(now)} as leads
    from claimed a`);

/** Resolves to 0 if a wave has added a lead since the claim. */
export const deleteLeadAlert = (db, alert) =>
  db.run(sql`
    delete from lead_alerts
    where provider_id = ${alert.provider_id} and request_ids <@ ${alert.request_ids}`);

/** Keeps only the leads that were added since the claim. */
export const finishLeadAlert = (db, alert, nextAt) =>
  db.run(sql`
    update lead_alerts
    set request_ids = array(select unnest(request_ids) except select unnest(${alert.request_ids}::uuid[])),
      unconfirmed_count = 0, due_at = ${nextAt}
    where provider_id = ${alert.provider_id}`);

export const recordFailedLeadAlert = (db, alert, retryAt) =>
  db.run(sql`
    update lead_alerts set unconfirmed_count = greatest(unconfirmed_count - 1, 0), due_at = ${retryAt}
    where provider_id = ${alert.provider_id}`);
