import { LEAD_WAVES } from "@fourways/domain/alerts";
import { after } from "@fourways/domain/time";

import { transact } from "#src/platform/context";
import { sweepRows } from "#src/platform/sweeps";

import {
  cancelObsoleteWaves,
  insertWaveAlerts,
  lockDueWave,
  recordWave,
  selectDueWaves,
} from "./lead-sql.js";

/** Queues each emergency's next wave of lead alerts. */
export async function startWaves(context) {
  await cancelObsoleteWaves(context.db, context.clock.now());
  await sweepRows(
    context,
    (page) => selectDueWaves(context.db, context.clock.now(), page),
    ({ id }) => transact(context, (tx) => startWave(tx, id)),
  );
}

async function startWave({ db, clock }, requestId) {
  const now = clock.now();
  const lead = await lockDueWave(db, requestId, now);
  if (!lead) return;

  const count = Math.min(LEAD_WAVES.size, LEAD_WAVES.maxProviders - lead.alerted_ids.length);
  if (!lead.is_open || count === 0) return recordWave(db, requestId, [], null);

  const nextWaveAt = after(now, LEAD_WAVES.interval);
  // The waves only pause, because a quote can be withdrawn.
  if (lead.verified_quote_count >= LEAD_WAVES.verifiedQuoteCount) {
    return recordWave(db, requestId, [], nextWaveAt);
  }
  const providerIds = await insertWaveAlerts(db, lead, count, now);
  return recordWave(db, requestId, providerIds, providerIds.length > 0 ? nextWaveAt : null);
}
