import { publishAccountChange } from "#src/features/accounts/account-events";

import { incrementErasureCounts } from "./erasure-sql.js";

/** Has other users' phones drop their saved copies of what was erased about `userId`. */
export async function recordErasure(tx, userId) {
  const rows = await incrementErasureCounts(tx.db, userId);
  const counterpartyIds = rows.map((row) => row.user_id);
  publishAccountChange(tx, counterpartyIds);
}
