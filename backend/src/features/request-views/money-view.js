import { buildUnpaidGross } from "#src/features/earnings/entry-sql";
import { buildExtraList } from "#src/features/extras/extra-sql";
import { buildAttemptList } from "#src/features/payments/attempt-sql";
import { isCardVisible } from "#src/features/payments/card-visibility-sql";
import { isUnheld } from "#src/features/payments/hold-sql";
import { buildMoneyTotalFields, buildPaymentSum } from "#src/features/payments/money-totals-sql";
import { isStateIn } from "#src/features/payments/state-groups";
import { buildRefundList } from "#src/features/refunds/refund-sql";
import { sql } from "#src/platform/database";

const isApproved = isStateIn(sql`state`, "approved");

const buildNetCents = (request) => sql`
  coalesce(sum(amount_cents - platform_fee_cents) filter (where ${isApproved}), 0)
  + (select coalesce(sum(net_cents), 0) from earning_entries
     where request_id = ${request}.id and kind = 'refund' and cause is distinct from 'failed_capture')`;

const hasVisibleCard = (request, viewer) =>
  sql`card_last4 is not null and ${isCardVisible(request, viewer)}`;

const buildChargedCards = (request, viewer) => sql`coalesce(
  jsonb_agg(distinct jsonb_build_object('brand', card_brand, 'last4', card_last4))
    filter (where ${isApproved} and state <> 'uncollected' and ${hasVisibleCard(request, viewer)}),
  '[]')`;

// A renewal that never became a hold is left out.
const buildQuotePayment = (request, viewer) => sql`(
  select to_json(payment) from (
    select id, request_id, amount_cents, platform_fee_cents, currency, processor_txn_id, status,
      iso_time(updated_at) as updated_at,
      case when ${hasVisibleCard(request, viewer)}
        then json_build_object('brand', card_brand, 'last4', card_last4) end as card
    from payments where request_id = ${request}.id and extra_id is null and status is not null
      and (renews_id is null or hold_expires_at is not null)
    order by position desc limit 1
  ) payment
)`;

/** The money fields of a request, or null if it has no payment. */
export const buildMoney = (request, viewer) => sql`(
  select json_build_object(
    'payment', ${buildQuotePayment(request, viewer)},
    'payment_pending', bool_or(${isStateIn(sql`state`, "processing")}),
    'payment_attempts', ${buildAttemptList(viewer.id)},
    'extras', ${buildExtraList(request)},
    ${buildMoneyTotalFields(request)},
    'held_cents', ${buildPaymentSum(sql`status = 'authorized' and not ${isUnheld}`)},
    'unheld_cents', ${buildPaymentSum(isUnheld)},
    'captured_at', iso_time(max(captured_at)),
    'available_at', iso_time(greatest(max(captured_at),
      (select max(available_at) from earning_entries where request_id = ${request}.id))),
    'frozen_cents', case when ${request}.disputed then ${buildUnpaidGross(sql`${request}.id`)} else 0 end,
    'refunds', ${buildRefundList(request)},
    'net_cents', ${buildNetCents(request)},
    'cards', ${buildChargedCards(request, viewer)})
  from payments where request_id = ${request}.id having count(*) > 0
)`;

export const NO_MONEY = {
  payment: null,
  payment_pending: false,
  payment_attempts: [],
  extras: [],
  total_cents: null,
  held_cents: 0,
  unheld_cents: 0,
  chargeback_cents: 0,
  captured_cents: 0,
  captured_at: null,
  due_cents: 0,
  waived_cents: 0,
  unpaid_reason: null,
  available_at: null,
  frozen_cents: 0,
  refunds: [],
  refunded_cents: 0,
  net_cents: 0,
  cards: [],
};
