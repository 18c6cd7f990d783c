import { moneyOfRequest, totalOfRequest } from "#src/features/bookings/money-view";
import { unreadMessagesOf } from "#src/features/chat/message-sql";
import { photosOfRequest } from "#src/features/photos/photo-sql";
import {
  pendingQuoteCount,
  pendingQuoteOfProvider,
  quotesOfRequest,
} from "#src/features/quotes/quote-sql";
import { ratingOfRequest } from "#src/features/ratings/rating-sql";
import { empty, sql } from "#src/platform/database";

import { milesFromBase, providerMatches } from "./matching-sql.js";
import { requestViewColumns } from "./request-sql.js";

// Each view is one statement, to which the other features contribute their own part.

const buildDetailColumns = (viewerId) => sql`
  ${requestViewColumns}, r.answers, r.facts, r.timeline, r.providers_notified, r.ending_note,
  case when p.user_id is not null then ${milesFromBase} end as distance_miles,
  (select json_build_object('display_name', display_name, 'phone', phone, 'truck_unit', truck_unit)
    from users where id = r.trucker_id) as trucker,
  (select json_build_object('business_name', business_name, 'phone', phone,
      'rating_avg', rating_avg, 'rating_count', rating_count)
    from provider_profiles join users on id = user_id where user_id = r.provider_id) as provider,
  ${photosOfRequest} as photos,
  ${quotesOfRequest(viewerId)} as quotes,
  ${ratingOfRequest} as rating,
  ${unreadMessagesOf(viewerId)} as unread_messages`;

// pg decodes one JSON column faster than it does thirty-odd separate ones.
export const selectRequestDetail = (db, id, viewerId) =>
  db.first(sql`
    select (select to_json(detail) from (select ${buildDetailColumns(viewerId)}) detail) as request,
      ${moneyOfRequest} as money, ${providerMatches} as matches_viewer
    from service_requests r left join provider_profiles p on p.user_id = ${viewerId}
    where r.id = ${id}`);

export function selectOwnRequests(db, user, { group, cursor, limit, now }) {
  const isActive = sql`(r.ended_at is null and (r.status <> 'open' or r.expires_at > ${now}))`;
  const inGroup = { active: sql`and ${isActive}`, past: sql`and not ${isActive}` };
  return db.all(sql`
    select ${requestViewColumns}, ${pendingQuoteCount(now)} as quote_count, ${totalOfRequest} as total_cents
    from service_requests r
    where ${user.role === "trucker" ? sql`r.trucker_id` : sql`r.provider_id`} = ${user.id}
      ${inGroup[group] ?? empty}
      ${cursor ? sql`and (r.created_at, r.id) < (${cursor[0]}, ${cursor[1]})` : empty}
    order by r.created_at desc, r.id desc
    limit ${limit}`);
}

// Every match is counted and sorted, so only the sort keys are read until the page is known.
export const selectLeads = (db, providerId, { cursor, limit, now }) =>
  db.all(sql`
    with matches as (
      select r.id, r.urgency, ${milesFromBase} as distance_miles, count(*) over () as total
      from provider_profiles p join service_requests r on ${providerMatches}
      where p.user_id = ${providerId} and r.status = 'open' and r.expires_at > ${now}
    ), page as (
      select * from matches
      ${cursor ? sql`where (urgency, distance_miles, id) > (${cursor[0]}, ${cursor[1]}, ${cursor[2]})` : empty}
      order by urgency, distance_miles, id limit ${limit}
    )
    select ${requestViewColumns}, distance_miles, total, ${photosOfRequest} as photos,
      ${pendingQuoteOfProvider(providerId)} as own_quote
    from page join service_requests r using (id)
    order by page.urgency, distance_miles, page.id`);
