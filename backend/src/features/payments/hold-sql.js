import { sql } from "#src/platform/database";

import { paymentColumns } from "./payment-sql.js";
import { isStateIn } from "./state-groups.js";

/** Whether a payment is a hold that has lapsed, or soon will, and could not be renewed. */
export const isUnheld = sql`(state = 'authorized' and renewal_failed_at is not null)`;

export const findDueHold = (db, id, now) =>
  db.first(sql`
    select ${paymentColumns}, card_brand, card_last4, hold_expires_at, renewal_count, renewal_failed_at
    from payments where id = ${id} and state = 'authorized' and check_at <= ${now}`);

export const findUnheld = (db, requestId) =>
  db.all(sql`
    select ${paymentColumns}, renewal_failed_at from payments where request_id = ${requestId} and ${isUnheld}
    order by extra_id is not null, position`);

export const updateHoldSchedule = (db, hold, checkAt) =>
  db.run(sql`
    update payments set check_at = ${checkAt}, hold_expires_at = ${hold.hold_expires_at},
      renewal_count = ${hold.renewal_count}
    where id = ${hold.id}`);

/** Resolves to 0 if the payment is already marked, or is no longer a hold. */
export const markRenewalFailed = (db, id, now) =>
  db.run(sql`
    update payments set renewal_failed_at = ${now}
    where id = ${id} and state = 'authorized' and renewal_failed_at is null`);

/** Gives up the hold that `attempt` renews, unless the attempt itself was given up. */
export const markHoldReplaced = (db, attempt, now) =>
  db.run(sql`
    update payments hold set state = 'replaced', updated_at = ${now}, check_at = ${now}
    from payments attempt
    where attempt.id = ${attempt.id} and ${isStateIn(sql`attempt.state`, "undecided")}
      and hold.id = attempt.renews_id and hold.state = 'authorized'`);

export const findHolds = (db, requestId) =>
  db.all(sql`select id from payments where request_id = ${requestId} and state = 'authorized'`);
