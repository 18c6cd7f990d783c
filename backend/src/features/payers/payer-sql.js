import { PAYER_TOKEN_LIFETIME } from "@fourways/domain/limits";
import { after } from "@fourways/domain/time";

import { buildPaymentSum } from "#src/features/payments/money-totals-sql";
import { isStateIn } from "#src/features/payments/state-groups";
import { sql } from "#src/platform/database";

// In these fragments, `r` is a service_requests row and `payer` one of its payers.

const isWithinTokenLifetime = (now) =>
  sql`(r.ended_at is null or r.ended_at > ${after(now, -PAYER_TOKEN_LIFETIME)})`;

// Whoever booked the request or, until someone has, anyone who came by its current link.
const isCurrentPayer = sql`coalesce(
  payer.id = r.payer_id, payer.payment_link_id = r.payment_link_id, false)`;

export const hasValidToken = (now) => sql`(${isCurrentPayer} and ${isWithinTokenLifetime(now)})`;

export const findLinkActor = (db, linkId, now) =>
  db.first(sql`
    select 'link' as kind, payment_link_id as id, payment_link_id as link_id, r.id as request_id
    from service_requests r where payment_link_id = ${linkId} and ${isWithinTokenLifetime(now)}`);

export const findPayerActor = (db, payerId, now) =>
  db.first(sql`
    select 'payer' as kind, payer.id, payer.payment_link_id as link_id, r.id as request_id,
      r.payer_id is not null as has_booked, u.suspended_at is not null as is_trucker_suspended
    from payers payer join service_requests r on r.id = payer.request_id
      join users u on u.id = r.trucker_id
    where payer.id = ${payerId} and ${hasValidToken(now)}`);

export const updatePaymentLink = (db, requestId, linkId) =>
  db.run(sql`update service_requests set payment_link_id = ${linkId} where id = ${requestId}`);

export const insertPayer = (db, request, payer, now) =>
  db.first(sql`
    insert into payers (request_id, payment_link_id, name, company, po_number, channel, address,
      created_at)
    values (${request.id}, ${request.payment_link_id}, ${payer.name}, ${payer.company},
      ${payer.po_number}, ${payer.channel}, ${payer.address}, ${now})
    returning id`);

// Whoever booked the request by its link, or the latest to begin paying for an open one.
const shownPayer = sql`
  from payers payer
  where payer.request_id = r.id and payer.company is not null and ${isCurrentPayer}
    and (r.payer_id is not null or r.status = 'open')
  order by payer.created_at desc limit 1`;

export const payerAddress = sql`(select payer.address ${shownPayer})`;

/** The `payer` field of request `r`. */
export const payerSummary = sql`(
  select (
    select json_build_object('name', payer.name, 'company', payer.company,
      'po_number', payer.po_number,
      'covered_cents', ${buildPaymentSum(sql`${isStateIn(sql`state`, "approved")} and state <> 'uncollected'`)},
      'due_cents', ${buildPaymentSum(sql`state = 'uncollected'`)})
    from payments where request_id = r.id and payer_id = payer.id)
  ${shownPayer}
)`;
