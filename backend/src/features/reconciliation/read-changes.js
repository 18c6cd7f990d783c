import { createPayoutFinding } from "#src/features/earnings/payout-refs";
import { openFinding } from "#src/features/payments/findings";
import { scheduleLookups } from "#src/features/payments/ledger-sql";
import { askProcessor, UNKNOWN } from "#src/features/payments/processor";
import { transact } from "#src/platform/context";
import { sweepRows } from "#src/platform/sweeps";

import {
  advanceCursor,
  deleteUnknownChange,
  findAccountOwner,
  getCursor,
  insertUnknownChanges,
  schedulePayoutRechecks,
  selectUnknownChanges,
} from "./change-sql.js";

/** Follows the optional `listChanges`. A change that cannot be looked up stays queued. */
export async function readChanges(context) {
  let hasMore = Boolean(context.processor.listChanges);
  while (hasMore && !context.stopSignal?.aborted) hasMore = await readPage(context);
  await sweepRows(
    context,
    (page) => selectUnknownChanges(context.db, page),
    (change) => reportUnknownChange(context, change),
  );
}

async function readPage(context) {
  const { db, clock } = context;
  const cursor = await getCursor(db);
  const page = await askProcessor(context, "listChanges", { cursor });
  if (page === UNKNOWN || page.cursor === null || page.cursor === cursor) return false;

  const refs = page.changes.map(({ ref }) => ref);
  await scheduleLookups(db, refs, clock.now());
  await schedulePayoutRechecks(db, refs, clock.now());

  // A ref is committed before it is sent, so one that we lack was lost with a restore.
  await insertUnknownChanges(db, page.changes);
  return (await advanceCursor(db, cursor, page.cursor)) > 0;
}

async function reportUnknownChange(context, change) {
  const lookUp = change.type === "charge" ? lookUpCharge : lookUpPayout;
  const finding = await lookUp(context, change);
  if (finding === UNKNOWN) return;

  await transact(context, async (tx) => {
    const isClaimed = (await deleteUnknownChange(tx.db, change.id)) > 0;
    if (isClaimed && finding) await openFinding(tx, finding);
  });
}

// Each lookup resolves to a finding, to null if no money is involved, or to UNKNOWN.

async function lookUpCharge(context, { id: ref }) {
  const charge = await askProcessor(context, "lookup", { ref });
  if (charge === UNKNOWN) return UNKNOWN;
  if (!["authorized", "captured"].includes(charge.state)) return null;
  return { kind: "unknown_charge", ref, amount_cents: charge.capturedCents };
}

async function lookUpPayout(context, { id: ref, account_ref: accountRef }) {
  const payout = await askProcessor(context, "lookupPayout", { ref });
  if (payout === UNKNOWN) return UNKNOWN;
  if (["failed", "not_found"].includes(payout.state)) return null;
  return createPayoutFinding(ref, (await findAccountOwner(context.db, accountRef))?.id, payout);
}
