import { OVERDUE_AFTER } from "@fourways/domain/limits";
import { after } from "@fourways/domain/time";

import { drainInBatches } from "#src/platform/batches";
import { transact } from "#src/platform/context";

import { nameOfJob, tell } from "./announce.js";
import { markOverdueJobsReminded } from "./overdue-sql.js";

const BATCH_SIZE = 50;

/** Reminds both parties, once, of a job that is still running a day after its promised arrival. */
export const remindOverdueJobs = (context) =>
  drainInBatches(BATCH_SIZE, (limit) =>
    transact(context, async (tx) => {
      const now = tx.clock.now();
      const overdue = await markOverdueJobsReminded(tx.db, after(now, -OVERDUE_AFTER), now, limit);
      for (const request of overdue) await remind(tx, request);
      return overdue.length;
    }),
  );

async function remind(tx, request) {
  await tell(tx, request, [request.trucker_id], {
    title: "Is this job still going?",
    body: `${request.service_label}. Your card stays on hold until it is completed or cancelled.`,
  });
  await tell(tx, request, [request.provider_id], {
    title: "Is this job still going?",
    body: `${nameOfJob(request)}. Complete it to get paid, or back out.`,
  });
}
