import { conflict, invalid } from "#src/platform/errors";

import { selectRepostState } from "./posting-sql.js";

/** Refuses a second active copy of the request `originalId`. The caller holds the account's lock. */
export async function assertRepostable({ db, clock }, actor, originalId) {
  const state = await selectRepostState(db, actor.id, originalId, clock.now());
  if (!state) throw invalid({ repost_of: "Name one of your own requests." });
  if (state.active_id) {
    throw conflict("already_reposted", "That request has already been posted again.", {
      request_id: state.active_id,
    });
  }
}
