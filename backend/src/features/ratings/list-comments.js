import { notFound } from "#src/platform/errors";
import { toPage } from "#src/platform/paging";

import { findProvider, selectComments } from "./rating-sql.js";

export async function listComments({ db }, actor, providerId, { cursor, limit }) {
  const rows = await selectComments(db, providerId, {
    viewerId: actor.id,
    cursor,
    limit: limit + 1,
  });
  if (rows.length === 0 && !(await findProvider(db, providerId))) throw notFound("provider");
  return toPage(rows, limit, (row) => [row.created_at, row.id]);
}
