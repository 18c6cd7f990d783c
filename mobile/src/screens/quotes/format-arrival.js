import { promisedArrival } from "@fourways/domain/lifecycle";
import { formatMinutes, hasPassed } from "@fourways/domain/time";

import { formatMoment } from "#src/design/format";

/** "Fri 8:00 AM" once booked or if `quote` meets the scheduled time, otherwise "in 35 min". */
export function formatArrival(request, quote) {
  if (request.promised_at) return formatMoment(request.promised_at);
  const arrival = promisedArrival(request, quote, Date.now());
  const meetsSchedule = request.scheduled_for && hasPassed(arrival, request.scheduled_for);
  return meetsSchedule ? formatMoment(arrival) : `in ${formatMinutes(quote.eta_minutes)}`;
}
