import { promisedArrival } from "@fourways/domain/lifecycle";
import { formatMinutes, hasPassed } from "@fourways/domain/time";

import { formatMoment } from "#src/design/format";

/** "arrives Fri 8:00 AM" if `quote` can meet the scheduled time, otherwise "arrives in 35 min". */
export function formatArrival(request, quote, now = Date.now()) {
  const arrival = promisedArrival(request, quote, now);
  const meetsSchedule = request.scheduled_for && hasPassed(arrival, request.scheduled_for);
  return `arrives ${meetsSchedule ? formatMoment(arrival) : `in ${formatMinutes(quote.eta_minutes)}`}`;
}
