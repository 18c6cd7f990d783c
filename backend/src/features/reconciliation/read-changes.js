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
import { reportMissedPayouts } from "./missed-payouts.js";
import { clearMissedPayouts } from "./payout-sql.js";

/**
 * Follows the optional `listChanges`. A change that cannot be looked up stays queued. The whole
 * list also shows which missed payouts were sent; without it, only the operator can tell.
 */
export async function readChanges(context) {
  if (!context.processor.listChanges) return reportMissedPayouts(context);

  const isUpToDate = await readPages(context);
  await sweepRows(
    context,
    (page) => selectUnknownChanges(context.db, page),
    (change) => reportUnknownChange(context, change),
  );
  if (isUpToDate) await clearMissedPayouts(context.db);
}

/** Resolves to whether it reached the end of the list. */
async function readPages(context) {
  const { db, clock } = context;
  while (!context.stopSignal?.aborted) {
    const cursor = await getCursor(db);
    const page = await askProcessor(context, "listChanges", { cursor });
    if (page === UNKNOWN) return false;
    if (page.cursor === null || page.cursor === cursor) return true;

    const refs = page.changes.map(({ ref }) => ref);
    await scheduleLookups(db, refs, clock.now());
    await schedulePayoutRechecks(db, refs, clock.now());

    // A ref is committed before it is sent, so one that we lack was lost with a restore.
    await insertUnknownChanges(db, page.changes);
    const isTakenOver = (await advanceCursor(db, cursor, page.cursor)) === 0;
    if (isTakenOver) return false;
  }
  return false;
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
