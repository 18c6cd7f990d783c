import { buildProviderSummary } from "#src/features/accounts/provider-summary-sql";
import { isMatch } from "#src/features/requests/matching-sql";
import { buildPassDelete } from "#src/features/requests/pass-sql";
import { isOpen } from "#src/features/requests/predicates-sql";
import { sql } from "#src/platform/database";

import { buildDefaultsUpsert } from "./defaults-sql.js";

const quoteColumns = sql`
  q.id, q.request_id, q.provider_id, q.price_cents, q.callout_fee_cents, q.eta_minutes, q.note,
  q.line_items, q.grade, q.grade_label, q.later_facts, q.status,
  iso_time(q.created_at) as created_at,
  ${buildProviderSummary(sql`q.provider_id`)} as provider`;

export const buildQuoteList = (request) => sql`(
  select coalesce(json_agg(quote order by created_at, id), '[]')
  from (select ${quoteColumns} from quotes q where q.request_id = ${request}.id) quote
)`;

export const buildPendingQuoteCount = (request, now) => sql`case when ${isOpen(request, now)}
  then (select count(*) filter (where status = 'pending') from quotes where request_id = ${request}.id)
  else 0 end`;

export const buildPendingQuote = (request, providerId) => sql`(
  select json_build_object('id', id, 'price_cents', price_cents, 'eta_minutes', eta_minutes)
  from quotes where provider_id = ${providerId} and request_id = ${request}.id and status = 'pending'
)`;

export const findQuote = (db, id) =>
  db.first(sql`select ${quoteColumns} from quotes q where id = ${id}`);

export const findQuotePrice = (db, requestId, id) =>
  db.first(
    sql`select price_cents, status from quotes where id = ${id} and request_id = ${requestId}`,
  );

export const findPendingQuote = (db, requestId, providerId) =>
  db.first(sql`
    select id from quotes
    where provider_id = ${providerId} and request_id = ${requestId} and status = 'pending'`);

export async function findExistingQuote(db, id) {
  const origin = await db.first(
    sql`select provider_id as owner_id, body_hash from quotes where id = ${id}`,
  );
  return origin && { ...origin, ...(await findQuote(db, id)) };
}

const quoteCount = ({ request_id, provider_id }) =>
  sql`select count(*) from quotes where request_id = ${request_id} and provider_id = ${provider_id}`;

export const countQuotes = (db, bidder) => db.first(quoteCount(bidder));

/** Resolves to nothing if the id is taken, or the provider has a pending quote here, or `maxCount`. */
export const insertQuote = (db, quote, maxCount) =>
  db.first(sql`
    with quote as (
      insert into quotes as q (id, request_id, provider_id, price_cents, callout_fee_cents,
        eta_minutes, note, grade, grade_label, line_items, body_hash, created_at)
      select ${quote.id}, ${quote.request_id}, ${quote.provider_id}, ${quote.price_cents},
        ${quote.callout_fee_cents}, ${quote.eta_minutes}, ${quote.note},
        ${quote.grade}, ${quote.grade_label},
        ${JSON.stringify(quote.line_items)}, ${quote.body_hash}, ${quote.created_at}
      where (${quoteCount(quote)}) < ${maxCount}
      on conflict do nothing
      returning ${quoteColumns}
    ), defaults as (${buildDefaultsUpsert(sql`quote`, quote.service_type)}),
    pass as (${buildPassDelete(quote.provider_id, quote.request_id)})
    select * from quote`);

export const updatePendingQuote = (db, id, status) =>
  db.first(sql`
    update quotes q set status = ${status} where id = ${id} and status = 'pending'
    returning ${quoteColumns}`);

export const updatePendingQuotesOf = (db, requestId, status) =>
  db.all(sql`
    update quotes set status = ${status} where request_id = ${requestId} and status = 'pending'
    returning id, request_id, provider_id, status`);

/** Accepts `quoteId` and declines the request's other pending quotes. Resolves to them all. */
export const decidePendingQuotes = (db, requestId, quoteId) =>
  db.all(sql`
    update quotes set status = case id when ${quoteId} then 'accepted' else 'declined' end::quote_status
    where request_id = ${requestId} and status = 'pending'
    returning id, provider_id, status, price_cents, eta_minutes`);

export const selectUnmatchedQuotes = (db, providerId, now) =>
  db.all(sql`
    select q.id, q.request_id
    from quotes q join service_requests r on r.id = q.request_id
      join provider_profiles p on p.user_id = q.provider_id
    where q.provider_id = ${providerId} and q.status = 'pending'
      and ${isOpen(sql`r`, now)} and not ${isMatch(sql`p`, sql`r`)}
    order by q.request_id`);
