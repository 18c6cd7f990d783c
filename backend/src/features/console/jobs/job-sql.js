import { payerAddress } from "#src/features/payers/payer-sql";
import { buildOperatorName } from "#src/features/operators/operator-sql";
import { hasBlocked } from "#src/features/requests/blocking-sql";
import { isVerified } from "#src/features/requests/matching-sql";
import { isPassed } from "#src/features/requests/pass-sql";
import { sql } from "#src/platform/database";

import { buildUserName } from "../fragments-sql.js";

const NEAREST_COUNT = 5;
// The index sorts by degrees, which overstates distances east and west, so more are measured.
const CANDIDATE_COUNT = 40;

export const selectJobEvents = (db, requestId) =>
  db.all(sql`
    select id, type, actor_kind, details, position, created_at,
      coalesce(${buildUserName(sql`actor_id`)},
        (select ${buildOperatorName(sql`o`)} from operators o where o.id = actor_id)) as actor_name
    from request_events where request_id = ${requestId} order by id`);

export const selectJobTotals = (db, requestId, now) =>
  db.first(sql`
    select coalesce((select last_seq from chat_channels where request_id = r.id), 0) as message_count,
      ${payerAddress} as payer_contact,
      (
        select json_build_object(
          'net_cents', sum(net_cents), 'available_at', iso_time(max(available_at)),
          'status', case
            when bool_and(payout_id is not null) filter (where net_cents > 0) then 'paid_out'
            when r.disputed then 'frozen'
            when max(available_at) > ${now} then 'held'
            else 'payable' end)
        from earning_entries where request_id = r.id having count(*) > 0
      ) as earnings
    from service_requests r where r.id = ${requestId}`);

/** The nearest shops that offer the request's service, in range or not and available or not. */
export function selectNearestProviders(db, { id, lat, lng, service_type, trucker_id }, now) {
  const [providerId, truckerId] = [sql`p.user_id`, sql`${trucker_id}::uuid`];
  return db.all(sql`
    select * from (
      select p.user_id as id, p.business_name, u.phone, p.available, p.radius_miles,
        miles_between(p.base_lat, p.base_lng, ${lat}, ${lng}) as miles,
        ${isVerified(sql`p`, now)} as is_verified, ${isPassed(providerId, sql`${id}::uuid`)} as has_passed
      from provider_profiles p join users u on u.id = p.user_id
      where ${service_type} = any (p.service_types) and not p.suspended and u.deleted_at is null
        and not ${hasBlocked(providerId, truckerId)} and not ${hasBlocked(truckerId, providerId)}
      order by point(p.base_lng, p.base_lat) <-> point(${lng}, ${lat}) limit ${CANDIDATE_COUNT}
    ) candidates
    order by miles, id limit ${NEAREST_COUNT}`);
}
