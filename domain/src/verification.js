import { toCalendarDate } from "./calendar-date.js";
import { after, DAY, hasPassed, HOUR } from "./time.js";

export const VERIFICATION_STATUSES = ["none", "pending", "verified", "rejected", "lapsed"];

/** How long before a verification lapses its provider is reminded. */
export const RENEWAL_WINDOW = 14 * DAY;
const MAX_TERM_YEARS = 5;

// The profile fields that say who and where a provider is.
const IDENTITY_FIELDS = ["business_name", "base_address", "base_lat", "base_lng"];

// Midnight in Hawaii, so that the expiry date is a whole day in every state.
const END_OF_DATE_OFFSET = DAY + 10 * HOUR;

/** When a verification that runs through the calendar date `expiresOn` lapses. */
export const getLapseTime = (expiresOn) => after(expiresOn, END_OF_DATE_OFFSET);

/** The inverse of `getLapseTime`. */
export const getExpiryDate = (lapseTime) => toCalendarDate(after(lapseTime, -END_OF_DATE_OFFSET));

/** The twin of the server's `isVerified` SQL. */
export const isVerifiedAt = ({ verified_until }, now) =>
  Boolean(verified_until) && !hasPassed(verified_until, now);

/** Whether saving `profile` over `storedProfile` ends a verification. */
export const isIdentityChange = (storedProfile, profile) =>
  IDENTITY_FIELDS.some((field) => profile[field] !== storedProfile[field]);

/** Whether sending `submission` after `storedSubmission` ends a verification. */
export const isLegalIdentityChange = (storedSubmission, submission) =>
  ["legal_name", "street_address"].some((field) => submission[field] !== storedSubmission[field]);

/** Why a verification cannot run through `expiresOn`, or null if it can. */
export function getExpiryProblem(expiresOn, now) {
  if (hasPassed(getLapseTime(expiresOn), now)) {
    return "That date has passed. The insurance must be current.";
  }
  if (hasPassed(expiresOn, after(now, MAX_TERM_YEARS * 366 * DAY))) return null;
  return `That is over ${MAX_TERM_YEARS} years away. Check the year.`;
}
