import { platformFee } from "@fourways/domain/money";

import { sql } from "#src/platform/database";

/** Lapses a job's pending extras. Resolves to their count, and to its holds from the oldest on. */
export const closeApprovals = (db, requestId) =>
  db.first(sql`
    with lapsed as (
      update extras set status = 'lapsed' where request_id = ${requestId} and status = 'pending'
      returning id
    )
    select (select count(*) from lapsed) as lapsed_extra_count,
      coalesce(json_agg(json_build_object('id', p.id, 'amount_cents', p.amount_cents)
        order by extra.answered_at nulls first, p.position), '[]') as holds
    from payments p left join extras extra on extra.id = p.extra_id
    where p.request_id = ${requestId} and p.state = 'authorized'`);

/** Sets how much of a hold is captured. */
export const lowerHold = (db, paymentId, amountCents) =>
  db.run(sql`
    update payments
    set amount_cents = ${amountCents}, platform_fee_cents = ${platformFee(amountCents)}
    where id = ${paymentId}`);
