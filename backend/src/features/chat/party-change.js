import { CHAT_STAYS_OPEN } from "@fourways/domain/limits";
import { after } from "@fourways/domain/time";

import { selectRecentJobs } from "#src/features/requests/request-sql";
import { publishChange } from "#src/features/requests/request-state";

/** Announces a user's new name or number on each job whose chat can still be open. */
export async function publishPartyChange(tx, actor) {
  const endedAfter = after(tx.clock.now(), -CHAT_STAYS_OPEN);
  for (const request of await selectRecentJobs(tx.db, actor, endedAfter)) {
    publishChange(tx, request, "party");
  }
}
