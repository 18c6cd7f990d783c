import { PAGE_SIZE } from "@fourways/domain/limits";

import { buildUnreadCount } from "#src/features/chat/message-sql";
import { buildLeadContext } from "#src/features/request-views/lead-view";
import { buildLeadDistance, isMatch } from "#src/features/requests/matching-sql";
import { isPassed } from "#src/features/requests/pass-sql";
import { isListedFor, isOpen, isOpenRequestOf } from "#src/features/requests/predicates-sql";
import { buildRequestViewColumns } from "#src/features/requests/request-sql";
import { buildJsonRow, sql } from "#src/platform/database";

const r = sql`r`;
const p = sql`p`;
const viewColumns = buildRequestViewColumns(r);

// Each source gives (request_id, reason, count, amount_cents, distance_miles, since).

const buildTruckerItems = (truckerId, now) => sql`
  select r.id, 'quotes', count(*), min(q.price_cents), null::float8, max(q.created_at)
  from service_requests r join quotes q on q.request_id = r.id and q.status = 'pending'
  where ${isOpenRequestOf(r, truckerId, now)}
  group by r.id
  union all
  select r.id, 'extras', count(*), sum(e.amount_cents), null, max(e.created_at)
  from service_requests r join extras e on e.request_id = r.id and e.status = 'pending'
  where r.trucker_id = ${truckerId} and r.ended_at is null
  group by r.id
  union all
  select request_id, 'payment_failed', count(*), sum(amount_cents), null, max(updated_at)
  from payments where payer_id = ${truckerId} and state = 'uncollected'
  group by request_id`;

const buildProviderItems = (providerId, now) => sql`
  (
    select r.id, case when q.id is null then 'lead' else 'quoted' end, 1, q.price_cents,
      ${buildLeadDistance(p, r, now)}, coalesce(q.created_at, r.created_at) as since
    from provider_profiles p join service_requests r on ${isMatch(p, r)}
      left join quotes q on q.request_id = r.id and q.provider_id = p.user_id and q.status = 'pending'
    where p.user_id = ${providerId} and ${isOpen(r, now)}
      and not ${isPassed(providerId, sql`r.id`)}
    order by since desc limit ${PAGE_SIZE.default}
  )
  union all
  select r.id, 'payment_failed', count(*), sum(y.amount_cents), null, max(y.updated_at)
  from service_requests r join payments y on y.request_id = r.id and y.state = 'uncollected'
  where r.provider_id = ${providerId} and r.ended_at is null
  group by r.id`;

const pendingJson =
  buildJsonRow(sql`${viewColumns}, waiting.request_id, reason, count, amount_cents,
  distance_miles, iso_time(since) as since`);

export function selectPending(db, actor, now) {
  const buildItems = { trucker: buildTruckerItems, provider: buildProviderItems }[actor.kind];
  return db.all(sql`
    select ${pendingJson} as item,
      case when reason in ('lead', 'quoted') then ${buildLeadContext(p, r, now)} end as lead_context
    from (${buildItems(actor.id, now)})
        waiting (request_id, reason, count, amount_cents, distance_miles, since)
      join service_requests r on r.id = waiting.request_id
      left join provider_profiles p on p.user_id = ${actor.id}
    order by since desc`);
}

export const selectActiveJobs = (db, actor) =>
  db.all(sql`
    select ${viewColumns}, r.id as request_id, ${buildUnreadCount(r, actor.id)} as unread_messages,
      (select display_name from users
        where id in (r.trucker_id, r.provider_id) and id <> ${actor.id}) as other_party
    from service_requests r
    where ${isListedFor(r, actor)} and r.ended_at is null and r.provider_id is not null
    order by r.updated_at desc limit ${PAGE_SIZE.max}`);

/** Resolves to nothing unless the provider has quoted the request or has a notification about it. */
export const selectKnownLead = (db, providerId, requestId, now) =>
  db.first(sql`
    select r.service_label, r.service_icon, r.status, r.provider_id, p.available, p.suspended,
      ${isOpen(r, now)} as is_open, ${isMatch(p, r)} as is_match, to_json(quote) as quote
    from service_requests r
      join provider_profiles p on p.user_id = ${providerId}
      left join lateral (
        select price_cents, eta_minutes, status from quotes
        where request_id = r.id and provider_id = p.user_id order by created_at desc limit 1
      ) quote on true
    where r.id = ${requestId} and (quote.status is not null
      or exists (select from notifications where request_id = r.id and user_id = p.user_id))`);
