import { buildProviderSummary } from "#src/features/accounts/provider-summary-sql";
import {
  buildMessageCount,
  buildUnreadCount,
  hasDeletedParty,
} from "#src/features/chat/message-sql";
import { buildInquiryList } from "#src/features/inquiries/inquiry-sql";
import { payerSummary } from "#src/features/payers/payer-sql";
import { buildPaymentAction } from "#src/features/payments/attempt-sql";
import { buildDisputeList } from "#src/features/disputes/dispute-sql";
import { buildMoneyTotals } from "#src/features/payments/money-totals-sql";
import { buildPhotoList } from "#src/features/photos/photo-sql";
import {
  buildPendingQuote,
  buildPendingQuoteCount,
  buildQuoteList,
} from "#src/features/quotes/quote-sql";
import { buildRating, isRatingRemoved } from "#src/features/ratings/rating-sql";
import { buildDistance, buildLeadDistance, isMatch } from "#src/features/requests/matching-sql";
import { isPassed } from "#src/features/requests/pass-sql";
import { isActive, isListedFor, isOpen } from "#src/features/requests/predicates-sql";
import { buildRequestViewColumns, buildTimeline } from "#src/features/requests/request-sql";
import { buildProviderPosition } from "#src/features/tracking/position-sql";
import { buildJsonRow, empty, sql } from "#src/platform/database";

import { buildLeadContext } from "./lead-view.js";
import { buildMoney } from "./money-view.js";

// Each view is one statement, to which the other features contribute their own part.

const r = sql`r`;
const p = sql`p`;
const viewColumns = buildRequestViewColumns(r);

const detailColumns = sql`
  ${viewColumns}, r.answers, r.facts, r.providers_notified, r.ending_note,
  ${buildTimeline(r)} as timeline,
  (select json_build_object('display_name', display_name, 'phone', phone, 'truck_unit', truck_unit)
    from users where id = r.trucker_id) as trucker,
  (select ${buildProviderSummary(sql`r.provider_id`)} || jsonb_build_object('phone', phone)
    from users where id = r.provider_id) as provider,
  ${buildProviderPosition(r)} as provider_position,
  ${buildMessageCount(r)} as message_count, ${hasDeletedParty(r)} as party_deleted,
  ${buildPhotoList(r)} as photos,
  ${buildQuoteList(r)} as quotes,
  ${buildInquiryList(r)} as inquiries, coalesce(r.own_words, r.description) as own_words,
  ${buildDisputeList(r)} as disputes,
  r.payment_link_id is not null as has_payment_link, ${payerSummary} as payer,
  ${isRatingRemoved(sql`r.id`)} as rating_removed,
  ${buildRating(r)} as rating`;

const roleIds = sql`json_build_object('trucker_id', r.trucker_id, 'provider_id', r.provider_id,
  'payer_id', r.payer_id, 'debtor_id', r.debtor_id, 'payment_link_id', r.payment_link_id)`;

/** The `distance_miles` from a provider and, unless the job is its own, its lead's match and context. */
const buildProviderContext = (providerId, now) => sql`(
  select case when p.user_id = r.provider_id
    then json_build_object('distance_miles', ${buildDistance(p, r)})
    else json_build_object('distance_miles', ${buildLeadDistance(p, r, now)},
      'is_match', ${isMatch(p, r)}, 'lead_context', ${buildLeadContext(p, r, now)}) end
  from provider_profiles p where p.user_id = ${providerId}
)`;

export const selectRequestDetail = (db, id, viewer, now) =>
  db.first(sql`
    select ${buildMoney(r, viewer)} as money, ${roleIds} as role_ids,
      ${viewer.kind === "provider" ? buildProviderContext(viewer.id, now) : sql`null`} as provider_context,
      ${buildJsonRow(sql`${detailColumns}, ${buildUnreadCount(r, viewer.id)} as unread_messages`)} as request
    from service_requests r where r.id = ${id}`);

// A job that only waits for its payment needs nobody on the road, so it is due last.
const dueAt = sql`case when r.status = 'completed' then '9999-01-01Z'
  else coalesce(r.promised_at, r.scheduled_for, r.created_at) end`;

const LIST_ORDERS = {
  newest: { sortKey: sql`r.created_at`, direction: sql`desc`, comparison: sql`<` },
  due: { sortKey: dueAt, direction: sql`asc`, comparison: sql`>` },
};

export function selectOwnRequests(db, actor, { group, order = "newest", cursor, limit, now }) {
  const { sortKey, direction, comparison } = LIST_ORDERS[order];
  const groupFilters = {
    active: sql`and ${isActive(r, now)}`,
    past: sql`and not ${isActive(r, now)}`,
  };
  const columns = sql`
    ${viewColumns}, ${buildPendingQuoteCount(r, now)} as quote_count,
    ${buildPaymentAction(r, actor.id)} as payment_action,
    (select display_name from users where id = r.trucker_id) as trucker_name`;
  return db.all(sql`
    select ${buildJsonRow(columns)} as request, ${buildMoneyTotals(r)} as money,
      iso_time(${sortKey}) as sort_key
    from service_requests r
    where ${isListedFor(r, actor)}
      ${groupFilters[group] ?? empty}
      ${cursor ? sql`and (${sortKey}, r.id) ${comparison} (${cursor[0]}, ${cursor[1]})` : empty}
    order by ${sortKey} ${direction}, r.id ${direction}
    limit ${limit}`);
}

const buildLeadJson = (providerId) =>
  buildJsonRow(sql`${viewColumns}, distance_miles, ${buildPhotoList(r)} as photos,
    ${buildPendingQuote(r, providerId)} as own_quote`);

// Every match is counted and sorted, so only the sort keys are read until the page is known.
export const selectLeads = (db, providerId, { cursor, limit, now }) =>
  db.all(sql`
    with matches as (
      select r.id, r.urgency, ${buildLeadDistance(p, r, now)} as distance_miles,
        count(*) over () as total
      from provider_profiles p join service_requests r on ${isMatch(p, r)}
      where p.user_id = ${providerId} and ${isOpen(r, now)}
        and not ${isPassed(providerId, sql`r.id`)}
    ), page as (
      select * from matches
      ${cursor ? sql`where (urgency, distance_miles, id) > (${cursor[0]}, ${cursor[1]}, ${cursor[2]})` : empty}
      order by urgency, distance_miles, id limit ${limit}
    )
    select ${buildLeadJson(providerId)} as request, total, ${buildLeadContext(p, r, now)} as lead_context
    from page join service_requests r using (id) join provider_profiles p on p.user_id = ${providerId}
    order by page.urgency, distance_miles, page.id`);
