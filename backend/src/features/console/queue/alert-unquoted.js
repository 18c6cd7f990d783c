import { alertText } from "#src/features/notifications/alert-text";
import { alertOperators, hasAlertedOperators } from "#src/features/operators/operator-alerts";
import { selectBatch } from "#src/platform/batches";
import { transact } from "#src/platform/context";
import { sql } from "#src/platform/database";
import { sweepRows } from "#src/platform/sweeps";

import { isUnquoted } from "./queue-sql.js";

const alertKey = sql`'unquoted:' || r.id`;

// An emergency past its driver's daily limit alerts nobody, though the queue lists it.
const buildUnalertedQuery = (now) => sql`
  select r.id, r.number, r.service_label, r.town, r.providers_notified, ${alertKey} as key
  from service_requests r
  where ${isUnquoted(sql`r`, now)} and not ${hasAlertedOperators(alertKey)}
    and not exists (select from leads where request_id = r.id and not has_alerts)`;

function describeEmergency(request) {
  const problem = request.providers_notified === 0 ? alertText`No provider` : alertText`No quote`;
  return alertText`${problem} for emergency ${Number(request.number)}. ${{ request }}.`;
}

export const alertUnquotedEmergencies = (context) =>
  sweepRows(
    context,
    (page) => selectBatch(context.db, buildUnalertedQuery(context.clock.now()), page),
    (request) =>
      transact(context, (tx) =>
        alertOperators(tx, { key: request.key, alert: describeEmergency(request) }),
      ),
  );
