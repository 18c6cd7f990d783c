import { refundedOfRequest, refundsOfRequest } from "#src/features/earnings/refund-sql";
import { sql } from "#src/platform/database";

import { extrasOfRequest } from "./extra-sql.js";

// The SQL here is for a query that has a request `r`.

const sumWhere = (condition) => sql`coalesce(sum(amount_cents) filter (where ${condition}), 0)`;

const isApproved = sql`state in ('authorized', 'capturing', 'uncollected', 'captured', 'refunded')`;
const approvedCents = sumWhere(isApproved);

const netCents = sql`
  coalesce(sum(amount_cents - platform_fee_cents) filter (where ${isApproved}), 0)
  + (select coalesce(sum(net_cents), 0) from earning_entries
     where request_id = r.id and kind = 'refund')`;

const chargedCards = sql`coalesce(
  jsonb_agg(distinct jsonb_build_object('brand', card_brand, 'last4', card_last4))
    filter (where ${isApproved} and state <> 'uncollected' and card_last4 is not null),
  '[]')`;

/** What the job costs as it stands, before refunds. Null until a quote is accepted. */
export const totalOfRequest = sql`case when r.provider_id is not null
  then (select ${approvedCents} from payments where request_id = r.id) end`;

const latestPaymentOfQuote = sql`(
  select to_json(payment) from (
    select id, request_id, amount_cents, platform_fee_cents, currency, processor_txn_id, status,
      iso_time(updated_at) as updated_at,
      case when card_last4 is not null
        then json_build_object('brand', card_brand, 'last4', card_last4) end as card
    from payments where request_id = r.id and extra_id is null and status is not null
    order by position desc limit 1
  ) payment
)`;

export const moneyOfRequest = sql`(
  select json_build_object(
    'payment', ${latestPaymentOfQuote},
    'payment_pending', bool_or(state in ('authorizing', 'capturing')),
    'extras', ${extrasOfRequest},
    'total_cents', case when r.provider_id is not null then ${approvedCents} end,
    'held_cents', ${sumWhere(sql`status = 'authorized'`)},
    'captured_cents', ${sumWhere(sql`state in ('captured', 'refunded')`)},
    'due_cents', ${sumWhere(sql`state = 'uncollected'`)},
    'refunds', ${refundsOfRequest},
    'refunded_cents', ${refundedOfRequest},
    'net_cents', ${netCents},
    'cards', ${chargedCards})
  from payments where request_id = r.id having count(*) > 0
)`;

const NO_MONEY = {
  payment: null,
  payment_pending: false,
  extras: [],
  total_cents: null,
  held_cents: 0,
  captured_cents: 0,
  due_cents: 0,
  refunds: [],
  refunded_cents: 0,
  net_cents: 0,
  cards: [],
};

/** The money fields of a request's response. `money` is null if there is none that the viewer may see. */
export const presentMoney = (money) => money ?? NO_MONEY;
