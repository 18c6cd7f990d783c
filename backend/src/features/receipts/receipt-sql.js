import { payerSummary } from "#src/features/payers/payer-sql";
import { isCardVisible } from "#src/features/payments/card-visibility-sql";
import { buildMoneyTotals } from "#src/features/payments/money-totals-sql";
import { isStateIn } from "#src/features/payments/state-groups";
import { buildRefundList } from "#src/features/refunds/refund-sql";
import { isParty } from "#src/features/requests/predicates-sql";
import { buildRequestViewColumns, buildTimeline } from "#src/features/requests/request-sql";
import { sql } from "#src/platform/database";

import { buildInvoiceDetailsQuery } from "./invoice-sql.js";

const buildInsert = (condition, now) => sql`
    insert into receipts (request_id, issued_at, trucker, provider)
    select r.id, ${now},
      jsonb_build_object('name', t.display_name, 'phone', t.phone, 'unit', t.truck_unit),
      jsonb_build_object('name', p.business_name, 'phone', u.phone,
      'address', coalesce(invoice.street_address, p.base_address),
      'legal_name', invoice.legal_name, 'tax_number', invoice.tax_number)
    from service_requests r
      left join users t on t.id = r.trucker_id and t.deleted_at is null
      left join users u on u.id = r.provider_id and u.deleted_at is null
      left join provider_profiles p on p.user_id = u.id
      left join lateral (${buildInvoiceDetailsQuery(sql`u.id`)}) invoice on true
    where ${condition} and not exists (select from receipts where request_id = r.id)`;

/** Issues a job's receipt at its first capture, and notes who the two parties were. */
export const buildReceiptInsert = (requestId, now) => buildInsert(sql`r.id = ${requestId}`, now);

/** Notes the name of a provider that is being deleted, on each job that may still be paid. */
export const insertUnpaidJobReceipts = (db, providerId, now) =>
  db.run(
    buildInsert(
      sql`r.provider_id = ${providerId} and exists (
        select from payments where request_id = r.id and ${isStateIn(sql`state`, "charged")})`,
      now,
    ),
  );

/** A business's name stays, since its customer's books need it. */
export const eraseReceiptParty = (db, userId) =>
  db.run(sql`
    update receipts
    set trucker = case when r.trucker_id = ${userId} then '{}' else trucker end,
      billing = case when r.trucker_id <> ${userId} then billing
        when r.payer_id <> ${userId} then billing - '{unit,trailer_number,vin}'::text[] end,
      provider = case when r.provider_id = ${userId}
        then jsonb_build_object('name', provider -> 'name') else provider end
    from service_requests r
    where r.id = request_id and ${isParty(sql`r`, userId)}`);

/** All that goes on a receipt. `captures` is null until there is one. */
export const selectReceiptRecord = (db, requestId, viewer) =>
  db.first(sql`
    select receipt.issued_at, receipt.trucker, receipt.provider, receipt.billing,
      ${payerSummary} as payer,
      ${buildRequestViewColumns(sql`r`)}, r.payer_id, r.debtor_id, r.facts, r.own_words,
      ${buildTimeline(sql`r`)} as timeline,
      quote.line_items, quote.price_cents, ${buildMoneyTotals(sql`r`)} as money,
      (
        select coalesce(json_agg(extra order by answered_at), '[]') from (
          select amount_cents, description, answered_at from extras
          where request_id = r.id and status = 'approved'
        ) extra
      ) as extras,
      (
        select json_agg(capture order by extra_id is not null, position) from (
          select extra_id, position, amount_cents, card_brand, card_last4, payer_id,
            ${isCardVisible(sql`r`, viewer)} as is_card_visible
          from payments
          where request_id = r.id and ${isStateIn(sql`state`, "collected")}
        ) capture
      ) as captures,
      ${buildRefundList(sql`r`)} as refunds
    from service_requests r left join receipts receipt on receipt.request_id = r.id
      left join quotes quote on quote.id = r.accepted_quote_id
    where r.id = ${requestId}`);
