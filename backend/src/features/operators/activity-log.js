import { OPERATOR_ACTION_LABELS } from "@fourways/domain/operator-actions";

import { sql } from "#src/platform/database";

/**
 * Appends to the activity log, in the transaction of the action itself. Other kinds of `actor` are
 * ignored, so an operation that they share can call it. `details` holds ids and amounts only.
 */
export async function logOperatorAction({ db, clock }, actor, action, subject = {}) {
  if (actor.kind !== "operator") return;
  if (!OPERATOR_ACTION_LABELS[action]) throw new Error(`Unknown operator action "${action}".`);

  const { reason, requestId, userId, details = {} } = subject;
  await db.run(sql`
    insert into operator_actions (operator_id, action, reason, request_id, user_id, details, created_at)
    values (${actor.id}, ${action}, ${reason}, ${requestId}, ${userId}, ${JSON.stringify(details)},
      ${clock.now()})`);
}
