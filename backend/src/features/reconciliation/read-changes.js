import { createPayoutFinding } from "#src/features/earnings/payout-refs";
import { openFinding } from "#src/features/payments/findings";
import { scheduleLookups } from "#src/features/payments/ledger-sql";
import { askProcessor, UNKNOWN } from "#src/features/payments/processor";
import { transact } from "#src/platform/context";

import {
  advanceCursor,
  findAccountOwner,
  getCursor,
  schedulePayoutRechecks,
  selectUnknownRefs,
} from "./change-sql.js";

/** Follows the optional `listChanges`. A page that cannot be finished is read again next time. */
export async function readChanges(context) {
  let hasMore = Boolean(context.processor.listChanges);
  while (hasMore && !context.stopSignal?.aborted) hasMore = await readPage(context);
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
  const unknownRefs = await selectUnknownRefs(db, refs);
  for (const change of page.changes.filter(({ ref }) => unknownRefs.includes(ref))) {
    const lookUp = change.type === "charge" ? lookUpCharge : lookUpPayout;
    const finding = await lookUp(context, change);
    if (finding === UNKNOWN) return false;
    if (finding) await transact(context, (tx) => openFinding(tx, finding));
  }
  return (await advanceCursor(db, cursor, page.cursor)) > 0;
}

// Each lookup resolves to a finding, to null if no money is involved, or to UNKNOWN.

async function lookUpCharge(context, { ref }) {
  const charge = await askProcessor(context, "lookup", { ref });
  if (charge === UNKNOWN) return UNKNOWN;
  if (!["authorized", "captured"].includes(charge.state)) return null;
  return { kind: "unknown_charge", ref, amount_cents: charge.capturedCents };
}

async function lookUpPayout(context, { ref, accountRef }) {
  const payout = await askProcessor(context, "lookupPayout", { ref });
  if (payout === UNKNOWN) return UNKNOWN;
  if (["failed", "not_found"].includes(payout.state)) return null;
  return createPayoutFinding(ref, (await findAccountOwner(context.db, accountRef))?.id, payout);
}
