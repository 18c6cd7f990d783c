import { hash } from "node:crypto";

import { openFinding } from "#src/features/payments/findings";
import { askProcessor, UNKNOWN } from "#src/features/payments/processor";
import { transact } from "#src/platform/context";

import { countPayouts, isPayoutRecorded } from "./payout-check-sql.js";

// A year of daily payouts. It ends the scan of a module that never responds `not_found`.
const MAX_SCAN_LENGTH = 366;

/** A version 8 UUID. Changing this function would hide earlier payouts from a restored database. */
const derivePayoutRef = (providerId, index) =>
  hash("sha256", `payout ${providerId} ${index}`).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    "$1-$2-8$3-8$4-$5",
  );

/**
 * A provider's payouts are numbered, and a ref is derived from its number. So a database that was
 * restored from before a payout arrives at the same ref again, and finds it at the processor.
 *
 * Resolves to the first unused ref and a finding for each payout on the way that our records lack.
 * `nextRef` is null if the processor did not respond.
 */
export async function scanPayoutRefs(context, providerId) {
  const findings = [];
  const firstIndex = await countPayouts(context.db, providerId);
  for (let index = firstIndex; index < firstIndex + MAX_SCAN_LENGTH; index++) {
    const ref = derivePayoutRef(providerId, index);
    const response = await askProcessor(context, "lookupPayout", { ref });
    if (response === UNKNOWN) break;

    // Read after the lookup, since another server may have just sent it.
    if (await isPayoutRecorded(context.db, ref)) continue;
    if (response.state === "not_found") return { nextRef: ref, findings };
    if (response.state !== "failed") findings.push(createPayoutFinding(ref, providerId, response));
  }
  return { nextRef: null, findings };
}

export const createPayoutFinding = (ref, provider_id, { amountCents }) => ({
  kind: "unknown_payout",
  ref,
  provider_id,
  amount_cents: amountCents,
});

/** As `scanPayoutRefs`, and opens the findings. Resolves to a ref only if it is safe to pay out. */
export async function getNextPayoutRef(context, providerId) {
  const { nextRef, findings } = await scanPayoutRefs(context, providerId);
  for (const finding of findings) await transact(context, (tx) => openFinding(tx, finding));
  return findings.length === 0 ? nextRef : null;
}
