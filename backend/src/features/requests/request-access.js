import { asOf } from "@fourways/domain/lifecycle";
import { getPermissions } from "@fourways/domain/permissions";

import { notFound, wrongRole } from "#src/platform/errors";

import { selectRequest, selectRequestForUpdate } from "./request-sql.js";

/** Throws a 403 to an actor who can view the request, and a 404 to any other. */
export function assertPermission(actor, request, permission) {
  const permissions = getPermissions(actor, request);
  if (permissions.has(permission)) return;
  if (permissions.has("view")) throw wrongRole("Someone else on this job has to do that.");
  throw notFound("request");
}

function toCurrentRequest(row, clock) {
  if (!row) throw notFound("request");
  return asOf(row, clock.now());
}

/** Every change to a request, its quotes or its money takes this lock first. */
export const lockRequest = async ({ db, clock }, id) =>
  toCurrentRequest(await selectRequestForUpdate(db, id), clock);

/** As `lockRequest`, if `actor` has `permission` on it. */
export async function lockRequestAs(tx, actor, id, permission) {
  const request = await lockRequest(tx, id);
  assertPermission(actor, request, permission);
  return request;
}

export const readRequest = async ({ db, clock }, id) =>
  toCurrentRequest(await selectRequest(db, id), clock);

/** As `lockRequestAs`, without the lock. */
export async function readRequestAs(context, actor, id, permission) {
  const request = await readRequest(context, id);
  assertPermission(actor, request, permission);
  return request;
}
