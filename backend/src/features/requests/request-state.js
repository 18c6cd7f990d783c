import { asOf, canTake, isEnded, STATUS_LABELS, TRANSITIONS } from "@fourways/domain/lifecycle";

import { conflict, notFound } from "#src/platform/errors";

import { findMatchingProviderIds } from "./matching-sql.js";
import { selectRequest, selectRequestForUpdate, updateRequestState } from "./request-sql.js";

export const getPartyIds = (request) => [request.trucker_id, request.provider_id].filter(Boolean);

export const notInThisState = ({ status }) =>
  conflict(
    "wrong_status",
    `That can't be done while the request is ${STATUS_LABELS[status].toLowerCase()}.`,
  );

function current(row, clock) {
  if (!row) throw notFound("request");
  return asOf(row, clock.now());
}

function ownedBy(user, request) {
  if (!getPartyIds(request).includes(user.id)) throw notFound("request");
  return request;
}

/** Every change to a request, its quotes or its money takes this lock first. */
export const lockRequest = async ({ db, clock }, id) =>
  current(await selectRequestForUpdate(db, id), clock);

/** As `lockRequest`, for the request's trucker or its assigned provider; 404 to anyone else. */
export const lockOwnRequest = async (tx, user, id) => ownedBy(user, await lockRequest(tx, id));

/** As `lockOwnRequest`, without the lock. */
export const readOwnRequest = async ({ db, clock }, user, id) =>
  ownedBy(user, current(await selectRequest(db, id), clock));

/**
 * The only writer of a request's status. Takes a locked request through one transition of the
 * lifecycle table, along with any `changes` that belong to that step, and returns it as moved.
 */
export async function transitionRequest({ db, clock, events }, request, action, changes = {}) {
  const now = clock.now();
  if (!canTake(action, request, now)) throw notInThisState(request);

  const moved = { ...request, updated_at: now, ...changes, status: TRANSITIONS[action].to };
  if (isEnded(moved.status)) Object.assign(moved, { ending: action, ended_at: moved.updated_at });
  await updateRequestState(db, moved);

  const news = { request_id: moved.id, status: moved.status };
  events.publish(getPartyIds(moved), { type: "status", ...news });
  if (request.status === "open") {
    events.publish(await findMatchingProviderIds(db, request), { type: "lead", ...news });
  }
  return moved;
}
