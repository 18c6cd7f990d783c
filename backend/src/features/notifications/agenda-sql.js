import { PAGE_SIZE } from "@fourways/domain/limits";

import { unreadMessagesOf } from "#src/features/chat/message-sql";
import { milesFromBase, providerMatches } from "#src/features/requests/matching-sql";
import { requestColumns } from "#src/features/requests/request-sql";
import { sql } from "#src/platform/database";

// Each source gives (request_id, reason, count, amount_cents, distance_miles, since).

const waitingOnTrucker = (truckerId, now) => sql`
  select r.id, 'quotes', count(*), min(q.price_cents), null::float8, max(q.created_at)
  from service_requests r join quotes q on q.request_id = r.id and q.status = 'pending'
  where r.trucker_id = ${truckerId} and r.ended_at is null and r.expires_at > ${now}
  group by r.id
  union all
  select r.id, 'extras', count(*), sum(e.amount_cents), null, max(e.created_at)
  from service_requests r join extras e on e.request_id = r.id and e.status = 'pending'
  where r.trucker_id = ${truckerId} and r.ended_at is null
  group by r.id
  union all
  select request_id, 'payment_failed', count(*), sum(amount_cents), null, max(updated_at)
  from payments where trucker_id = ${truckerId} and state = 'uncollected'
  group by request_id`;

const waitingOnProvider = (providerId, now) => sql`
  (
    select r.id, case when q.id is null then 'lead' else 'quoted' end, 1, q.price_cents,
      ${milesFromBase}, coalesce(q.created_at, r.created_at) as since
    from provider_profiles p join service_requests r on ${providerMatches}
      left join quotes q on q.request_id = r.id and q.provider_id = p.user_id and q.status = 'pending'
    where p.user_id = ${providerId} and r.status = 'open' and r.expires_at > ${now}
    order by since desc limit ${PAGE_SIZE.default}
  )
  union all
  select r.id, 'payment_failed', count(*), sum(y.amount_cents), null, max(y.updated_at)
  from service_requests r join payments y on y.request_id = r.id and y.state = 'uncollected'
  where r.provider_id = ${providerId} and r.ended_at is null
  group by r.id`;

export function selectPending(db, user, now) {
  const waitingOn = user.role === "trucker" ? waitingOnTrucker : waitingOnProvider;
  return db.all(sql`
    select ${requestColumns}, waiting.*
    from (${waitingOn(user.id, now)})
        waiting (request_id, reason, count, amount_cents, distance_miles, since)
      join service_requests r on r.id = waiting.request_id
    order by since desc`);
}

export function selectActiveJobs(db, user) {
  const parties = [sql`r.trucker_id`, sql`r.provider_id`];
  const [own, other] = user.role === "trucker" ? parties : parties.reverse();
  return db.all(sql`
    select ${requestColumns}, r.id as request_id, ${unreadMessagesOf(user.id)} as unread_messages,
      (select display_name from users where id = ${other}) as other_party
    from service_requests r
    where ${own} = ${user.id} and r.ended_at is null and r.provider_id is not null
    order by r.updated_at desc limit ${PAGE_SIZE.max}`);
}
