import { getPermissions } from "@fourways/domain/permissions";

import { conflict, notFound } from "#src/platform/errors";

import { lockMatchingProvider } from "./matching-sql.js";

/** Throws unless `actor` has the locked `request` as a lead. Resolves to its locked profile. */
export async function lockBidder({ db }, actor, request) {
  const profile = await lockMatchingProvider(db, actor.id, request);
  if (!profile) throw notFound("request");
  if (!getPermissions(actor, request, { isMatch: true }).has("quote")) {
    throw conflict("wrong_status", "This job is no longer available.");
  }
  return profile;
}
