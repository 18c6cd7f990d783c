import { sql } from "#src/platform/database";

// In each of these, `request` is the SQL alias of a service_requests row.

/** Whether the request has expired, though the sweep has not yet recorded it. The twin of `asOf`. */
export const isPastExpiry = (request, now) =>
  sql`(${request}.status = 'open' and ${request}.expires_at <= ${now})`;

export const isOpen = (request, now) =>
  sql`(${request}.status = 'open' and not ${isPastExpiry(request, now)})`;

export const isActive = (request, now) =>
  sql`(${request}.ended_at is null and not ${isPastExpiry(request, now)})`;

// Phrased to use the index of a trucker's active requests, not that of all open ones.
export const isOpenRequestOf = (request, truckerId, now) => sql`(
  ${request}.trucker_id = ${truckerId} and ${isActive(request, now)} and ${request}.provider_id is null)`;

/** Selects a user's requests for bulk changes. `getPermissions` decides access. */
export const isParty = (request, userId) =>
  sql`(${request}.trucker_id = ${userId} or ${request}.provider_id = ${userId})`;

/** Whether account deletion must, for now, leave what the user wrote or sent on the request. */
export const isRetained = (requestId, userId) =>
  sql`${requestId} in (select request_id from retained_evidence where user_id = ${userId})`;

const LIST_COLUMNS = { trucker: sql`trucker_id`, provider: sql`provider_id` };

/** Whether the request is in the lists of `actor`: a trucker's requests or a provider's jobs. */
export const isListedFor = (request, actor) =>
  sql`${request}.${LIST_COLUMNS[actor.kind]} = ${actor.id}`;
