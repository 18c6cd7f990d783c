import { sql } from "#src/platform/database";

import { isStateIn } from "./state-groups.js";

/** An aggregate over `payments`. */
export const buildPaymentSum = (condition) =>
  sql`coalesce(sum(amount_cents) filter (where ${condition}), 0)`;

/**
 * The fields that `summarizeJobMoney` reads, as arguments of a json_build_object over the request's
 * payments. Pending refunds count, and failed ones do not.
 */
export const buildMoneyTotalFields = (request) => sql`
  'total_cents', case when ${request}.provider_id is not null
    then ${buildPaymentSum(isStateIn(sql`state`, "approved"))} end,
  'captured_cents', ${buildPaymentSum(isStateIn(sql`state`, "collected"))},
  'due_cents', ${buildPaymentSum(sql`state = 'uncollected'`)},
  'refunded_cents', (
    select coalesce(sum(part.amount_cents), 0)
    from refunds refund join refund_parts part on part.refund_id = refund.id
    where refund.request_id = ${request}.id and part.status <> 'failed'),
  'chargeback_cents', coalesce(sum(chargeback_cents), 0),
  'waived_cents', ${request}.waived_cents,
  'unpaid_reason', case when ${request}.waived_cents > 0 or bool_or(state = 'uncollected')
    then ${request}.unpaid_reason end`;

export const buildMoneyTotals = (request) => sql`(
  select json_build_object(${buildMoneyTotalFields(request)})
  from payments where request_id = ${request}.id
)`;
