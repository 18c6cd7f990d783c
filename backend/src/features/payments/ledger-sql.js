import { sql } from "#src/platform/database";

import { paymentColumns } from "./payment-sql.js";
import { isStateIn } from "./state-groups.js";

/**
 * Payments with all that is compared against the processor's charges. A pending refund may or may
 * not have reached the processor, hence the range.
 */
export const ledgerQuery = sql`
  select ${paymentColumns}, renewal_failed_at, captured_at, recheck_at, chargeback_cents, refunded.*
  from payments, lateral (
    select coalesce(sum(amount_cents) filter (where status = 'refunded'), 0) as min_refunded_cents,
      coalesce(sum(amount_cents) filter (where status <> 'failed'), 0) as max_refunded_cents
    from refund_parts where payment_id = payments.id
  ) refunded`;

export const findLedgerPayment = (db, id) => db.first(sql`${ledgerQuery} where id = ${id}`);

/** Makes the sweeps look up each hold and capture among `ids` next. */
export const scheduleLookups = (db, ids, now) =>
  db.run(sql`
    update payments
    set check_at = case when state = 'authorized' then ${now} else check_at end,
      recheck_at = case when state = 'authorized' then recheck_at else ${now} end
    where id = any (${ids}) and (state = 'authorized' or ${isStateIn(sql`state`, "collected")})`);
