import { canTake, isEnded, STATUS_LABELS, TRANSITIONS } from "@fourways/domain/lifecycle";

import { conflict } from "#src/platform/errors";

import { assertPermission } from "./request-access.js";
import {
  insertRequestEvent,
  updateArrival,
  updateRequestState,
  updateVersion,
} from "./request-sql.js";

// Each write here takes a locked request, and keeps that object equal to its row. Where one takes
// `ctes`, those are further writes, such as a notification's, that share its statement.

export const getPartyIds = ({ trucker_id, payer_id, provider_id }) => [
  ...new Set([trucker_id, payer_id, provider_id].filter(Boolean)),
];

/** The trucker, and whoever pays for them. */
export const getCustomerIds = (request) =>
  getPartyIds(request).filter((id) => id !== request.provider_id);

export const createStatusError = ({ status }) =>
  conflict(
    "wrong_status",
    `That can't be done while the request is ${STATUS_LABELS[status].toLowerCase()}.`,
  );

/** For a change to the request's view that has no place in its history. */
export async function incrementVersion({ db }, request) {
  await updateVersion(db, request.id);
  request.version += 1;
}

/** Appends what `actor` did to the request's history. `details` holds ids and amounts only. */
export async function recordEvent({ db, clock }, actor, request, type, details, ctes) {
  await insertRequestEvent(db, request.id, { type, actor, details, created_at: clock.now() }, ctes);
  request.version += 1;
}

/** Sends the parties the request's new version. `change` is one of the `status` event's values. */
export function publishChange({ events }, request, change) {
  const { id: request_id, status, version } = request;
  events.publish(getPartyIds(request), { type: "status", request_id, status, version, change });
}

/** Writes `changes` to the arrival times or the trucker's answer to On site, as the event `type`. */
export async function changeArrival(tx, actor, request, type, { details, ...changes }) {
  Object.assign(request, changes, { version: request.version + 1 });
  await updateArrival(tx.db, request, { type, actor, details, created_at: tx.clock.now() });
  publishChange(tx, request, "arrival");
}

/**
 * The only writer of a request's status. Applies the transition `action` of the lifecycle table,
 * with any column `changes` that belong to it, and records the event at the actor's `position`.
 */
export async function transitionRequest(tx, actor, request, action, options = {}) {
  const { position, ctes, ...changes } = options;
  const now = tx.clock.now();
  const { permission, to: status } = TRANSITIONS[action];
  assertPermission(actor, request, permission);
  if (!canTake(action, request)) throw createStatusError(request);

  const wasOpen = request.status === "open";
  Object.assign(request, { updated_at: now, ...changes, status, version: request.version + 1 });
  if (isEnded(status)) Object.assign(request, { ending: action, ended_at: request.updated_at });
  const event = { type: action, status, actor, position, created_at: request.updated_at };
  const leadProviderIds = await updateRequestState(tx.db, request, event, { wasOpen, ctes });

  publishChange(tx, request, "status");
  tx.events.publish(leadProviderIds, { type: "lead", request_id: request.id, status });
}
