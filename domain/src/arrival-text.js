import { promisedArrival } from "./lifecycle.js";
import { formatMinutes, hasPassed } from "./time.js";

/**
 * When the provider of `quote` arrives: a time, written by `formatTime`, once the job is booked or
 * if the quote meets the scheduled time, and otherwise "in 35 min".
 */
export function describeArrival(request, quote, now, formatTime) {
  if (request.promised_at) return formatTime(request.promised_at);
  const arrival = promisedArrival(request, quote, now);
  const meetsSchedule = request.scheduled_for && hasPassed(arrival, request.scheduled_for);
  return meetsSchedule ? formatTime(arrival) : `in ${formatMinutes(quote.eta_minutes)}`;
}
