import { lockRequest } from "#src/features/requests/request-access";
import { incrementVersion } from "#src/features/requests/request-state";

import { closeInquiry, selectUnmatchedTextInquiries } from "./inquiry-sql.js";
import { publishDetails } from "./publish-details.js";

/** Stops prompting drivers with the typed questions of a provider that was blocked or suspended. */
export async function withdrawUnmatchedInquiries(tx, providerId) {
  const inquiries = await selectUnmatchedTextInquiries(tx.db, providerId, tx.clock.now());
  for (const { id, request_id } of inquiries) {
    const request = await lockRequest(tx, request_id);
    await closeInquiry(tx.db, id, "skipped");
    await incrementVersion(tx, request);
    await publishDetails(tx, request);
  }
}
