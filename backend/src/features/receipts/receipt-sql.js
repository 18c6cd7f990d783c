import { isStateIn } from "#src/features/payments/state-groups";
import { buildRefundList } from "#src/features/refunds/refund-sql";
import { isParty } from "#src/features/requests/predicates-sql";
import { buildRequestViewColumns, buildTimeline } from "#src/features/requests/request-sql";
import { sql } from "#src/platform/database";

/** Issues a job's receipt at its first capture, and notes who the two parties were. */
export const buildReceiptInsert = (requestId, now) => sql`
    insert into receipts (request_id, issued_at, trucker, provider)
    select r.id, ${now},
      jsonb_build_object('name', t.display_name, 'phone', t.phone, 'unit', t.truck_unit),
      jsonb_build_object('name', p.business_name, 'phone', u.phone, 'address', p.base_address)
    from service_requests r
      left join users t on t.id = r.trucker_id and t.deleted_at is null
      left join users u on u.id = r.provider_id and u.deleted_at is null
      left join provider_profiles p on p.user_id = u.id
    where r.id = ${requestId} and not exists (select from receipts where request_id = r.id)`;

export const eraseReceiptParty = (db, userId) =>
  db.run(sql`
    update receipts
    set trucker = case when r.trucker_id = ${userId} then '{}' else trucker end,
      provider = case when r.provider_id = ${userId} then '{}' else provider end
    from service_requests r
    where r.id = request_id and ${isParty(sql`r`, userId)}`);

/** All that goes on a receipt. `issued_at` is null until a capture. */
export const selectReceiptRecord = (db, requestId) =>
  db.first(sql`
    select receipt.issued_at, receipt.trucker, receipt.provider,
      ${buildRequestViewColumns(sql`r`)}, r.payer_id, r.debtor_id, r.facts, ${buildTimeline(sql`r`)} as timeline,
      (select line_items from quotes where id = r.accepted_quote_id),
      (
        select coalesce(json_agg(waived order by approved_at), '[]') from (
          select 'extra' as kind, amount_cents as approved_cents, description, answered_at as approved_at
          from extras extra
          where request_id = r.id and status = 'approved' and not exists (
            select from payments p
            where p.request_id = r.id and p.extra_id = extra.id and ${isStateIn(sql`p.state`, "charged")})
        ) waived
      ) as waived_extras,
      (
        select json_agg(capture order by kind, approved_at) from (
          select p.kind, p.amount_cents, p.card_brand, p.card_last4,
            coalesce(extra.amount_cents, quote.price_cents, p.amount_cents) as approved_cents,
            extra.description, extra.answered_at as approved_at
          from payments p left join extras extra on extra.id = p.extra_id
            left join quotes quote on quote.id = p.quote_id and p.kind = 'job'
          where p.request_id = r.id and ${isStateIn(sql`p.state`, "collected")}
        ) capture
      ) as captures,
      ${buildRefundList(sql`r`)} as refunds
    from service_requests r left join receipts receipt on receipt.request_id = r.id
    where r.id = ${requestId}`);
