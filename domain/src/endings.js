import { METERS_IN_A_MILE } from "./flat-map.js";
import { milesBetween } from "./geo.js";
import { canTake, isAwaitingArrival } from "./lifecycle.js";
import {
  FREE_CALL_OFF_NOTICE,
  MAX_EARLY_ARRIVAL,
  MAX_PROVIDER_ENDING_FEE_CENTS,
  NO_SHOW_GRACE,
  ON_SITE_WINDOW,
  VERIFIED_ARRIVAL_MILES,
} from "./limits.js";
import { after, hasPassed, MINUTE } from "./time.js";

/**
 * Every way in which a party ends a request without completing it, keyed by its transition.
 *
 *   reason                       its name in POST /requests/:id/cancel
 *   getRefusal(request, now)     the error code that forbids it, or null; it is allowed if omitted
 *   getFee(request, quote, now)  the cents that the trucker pays; it is free if omitted
 */
export const ENDINGS = {
  cancel: { reason: null },
  call_off: { reason: null, getRefusal: getCallOffRefusal, getFee: getCallOffFee },
  no_show: { reason: "no_show", getRefusal: getNoShowRefusal },
  truck_gone: { reason: "truck_gone", getFee: getProviderEndingFee },
  cannot_repair: { reason: "cannot_repair", getFee: getProviderEndingFee },
  back_out: { reason: "backed_out" },
};

/** The error code with which `action` is refused at `now`, or null if it is allowed. */
export function getEndingRefusal(action, request, now) {
  if (!canTake(action, request)) return "wrong_status";
  return ENDINGS[action].getRefusal?.(request, now) ?? null;
}

/** What the trucker pays when `action` ends a job that was booked on `quote`. */
export const getEndingFee = (action, request, quote, now) =>
  ENDINGS[action].getFee?.(request, quote, now) ?? 0;

/** The best ending that is open to the trucker, if there is one. */
export const getDriverEnding = (request, now) =>
  ["no_show", "cancel", "call_off"].find((action) => !getEndingRefusal(action, request, now));

/** A phone that gives only its approximate location can be miles from the point that it reports. */
export const isAtPin = (request, position) =>
  milesBetween(request, position) <= VERIFIED_ARRIVAL_MILES &&
  (position.accuracy_m ?? 0) <= VERIFIED_ARRIVAL_MILES * METERS_IN_A_MILE;

/** Whether the provider was told not to roll, because the job's hold could not be renewed. */
export const isWaitingForCard = (request) =>
  isAwaitingArrival(request.status) && request.unheld_cents > 0;

/** Whole minutes past the promised arrival, for a provider who is still awaited. */
export function getMinutesLate(request, now) {
  if (!isAwaitingArrival(request.status) || isWaitingForCard(request)) return 0;
  return Math.max(0, Math.floor((new Date(now) - new Date(request.promised_at)) / MINUTE));
}

const getGraceEnd = (request) => after(request.promised_at, NO_SHOW_GRACE);

/** When "Nobody's here" has stood long enough to end the job, or null if it does not stand. */
export const getAbsenceDeadline = ({ absence_reported_at }) =>
  absence_reported_at ? after(absence_reported_at, ON_SITE_WINDOW) : null;

/** From when a no-show can be reported if nothing else changes, or null if it never can. */
export function getNoShowTime(request) {
  if (request.arrival_verified) return null;
  if (request.status !== "on_site") return getGraceEnd(request);
  const absenceDeadline = getAbsenceDeadline(request);
  return absenceDeadline && new Date(Math.max(absenceDeadline, getGraceEnd(request)));
}

function hasAbsenceStood(request, now) {
  const deadline = getAbsenceDeadline(request);
  return deadline !== null && hasPassed(deadline, now);
}

function getCallOffRefusal(request, now) {
  if (request.status !== "on_site") return null;
  if (request.work_authorized_at) return "work_started";
  const isWithinWindow = !hasPassed(after(request.arrived_at, ON_SITE_WINDOW), now);
  return isWithinWindow || hasAbsenceStood(request, now) ? null : "work_started";
}

function getNoShowRefusal(request, now) {
  if (isWaitingForCard(request)) return "not_late_yet";
  if (request.arrival_verified) return "work_started";
  if (request.status === "on_site" && !hasAbsenceStood(request, now)) return "work_started";
  return hasPassed(getGraceEnd(request), now) ? null : "not_late_yet";
}

/** Until when a scheduled job can be called off free. Null if that time has passed, or it has none. */
export function getFreeCallOffEnd({ scheduled_for }, quote, now) {
  if (!scheduled_for) return null;
  const end = after(scheduled_for, -FREE_CALL_OFF_NOTICE - quote.eta_minutes * MINUTE);
  return hasPassed(end, now) ? null : end;
}

function getCallOffFee(request, quote, now) {
  const noShowTime = getNoShowTime(request);
  const isFree =
    (noShowTime && hasPassed(noShowTime, now)) || getFreeCallOffEnd(request, quote, now);
  return isFree ? 0 : quote.callout_fee_cents;
}

/** Why a provider on site earns no fee by ending the job: "unverified", "late", "early" or null. */
export function getArrivalFault(request) {
  const { arrival_verified, arrived_at, scheduled_for } = request;
  if (!hasPassed(arrived_at, getGraceEnd(request))) return "late";
  if (scheduled_for && !hasPassed(after(scheduled_for, -MAX_EARLY_ARRIVAL), arrived_at)) {
    return "early";
  }
  return arrival_verified ? null : "unverified";
}

function getProviderEndingFee(request, quote) {
  if (getArrivalFault(request)) return 0;
  return Math.min(quote.callout_fee_cents, MAX_PROVIDER_ENDING_FEE_CENTS);
}
