import { sql } from "#src/platform/database";

import { isUnheld } from "./hold-sql.js";
import { isStateIn } from "./state-groups.js";

// Only whoever started a bank check can finish it.
const isBankCheckOf = (viewerId) => sql`(state = 'awaiting_bank' and payer_id = ${viewerId})`;

/** An aggregate of the `payments` that wait on the processor or on the viewer. */
export const buildAttemptList = (viewerId) => sql`coalesce(
  json_agg(json_build_object('quote_id', quote_id, 'extra_id', extra_id,
    'status', case when state = 'awaiting_bank' then 'awaiting_bank' else 'processing' end)
    order by position)
  filter (where ${isStateIn(sql`state`, "processing")} or ${isBankCheckOf(viewerId)}), '[]')`;

/** What the viewer must do before a payment of an active request can go on, or null. */
export const buildPaymentAction = (
  request,
  viewerId,
) => sql`case when ${request}.ended_at is null then (
  select case when ${isUnheld} then 'new_card' else 'bank_check' end
  from payments where request_id = ${request}.id
    and (${isBankCheckOf(viewerId)} or (${isUnheld} and ${request}.trucker_id = ${viewerId}))
  order by position limit 1
) end`;
