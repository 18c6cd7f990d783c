import { publishAccountChange } from "#src/features/accounts/account-events";
import { lockUser } from "#src/features/accounts/account-sql";
import { withdrawUnmatchedInquiries } from "#src/features/inquiries/withdraw-inquiries";
import { withdrawUnmatchedQuotes } from "#src/features/quotes/withdraw-quote";
import { transact } from "#src/platform/context";
import { unauthenticated } from "#src/platform/errors";
import { toPage } from "#src/platform/paging";

import { deleteBlock, findBlockOnRequest, insertBlock, selectBlocks } from "./block-sql.js";
import { resolveSubject } from "./resolve-subject.js";

/** The pair stops matching. A job that they already share goes on. The author is not notified. */
export const blockAuthor = (context, actor, target) =>
  transact(context, async (tx) => {
    if (!(await lockUser(tx.db, actor.id))) throw unauthenticated();
    // A block hides its own lead, so a retry could not resolve it.
    if (await findBlockOnRequest(tx.db, actor.id, target)) return;

    const subject = await resolveSubject(tx, actor, target);
    await insertBlock(tx.db, actor.id, subject, tx.clock.now());
    const providerId = actor.kind === "provider" ? actor.id : subject.author_id;
    await withdrawUnmatchedQuotes(tx, actor, providerId);
    await withdrawUnmatchedInquiries(tx, providerId);
    publishAccountChange(tx, [actor.id]);
  });

export async function removeBlock(context, actor, blockId) {
  if (await deleteBlock(context.db, actor.id, blockId)) publishAccountChange(context, [actor.id]);
}

export async function listBlocks({ db }, actor, { cursor, limit }) {
  const rows = await selectBlocks(db, actor.id, { cursor, limit: limit + 1 });
  return toPage(rows, limit, (row) => [row.created_at, row.id]);
}
