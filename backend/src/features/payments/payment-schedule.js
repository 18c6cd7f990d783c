import { after, DAY, HOUR, MINUTE } from "@fourways/domain/time";

// The shortest that an online hold lasts on a major card network: Visa's, when merchant-initiated.
const DEFAULT_HOLD_LIFETIME = 4 * DAY + 18 * HOUR;
const RENEWAL_MARGIN = DAY;
// A bank can drop a hold before its expiry, without notice.
const HOLD_CHECK_INTERVAL = 15 * MINUTE;

// Days after a capture. It can fail within days, and be charged back for months.
const RECHECK_DAYS = [1, 3, 7, 14, 21, 30, 45, 60, 90, 120, 180];

export function getHoldExpiry(charge, placedAt) {
  const reported = new Date(charge.expiresAt ?? 0);
  return reported > placedAt ? reported : after(placedAt, DEFAULT_HOLD_LIFETIME);
}

/** A day before the hold expires, or halfway through one that lasts less than two days. */
export function getRenewalTime({ created_at, hold_expires_at }) {
  const lifetime = hold_expires_at - new Date(created_at);
  return after(hold_expires_at, -Math.min(RENEWAL_MARGIN, lifetime / 2));
}

export function getNextHoldCheckTime(hold, now) {
  const times = [after(now, HOLD_CHECK_INTERVAL), getRenewalTime(hold), hold.hold_expires_at];
  return new Date(Math.min(...times.filter((time) => time > now)));
}

/** Undefined after the last recheck. */
export const getNextCaptureRecheckTime = (capturedAt, now) =>
  RECHECK_DAYS.map((days) => after(capturedAt, days * DAY)).find((time) => time > now);
