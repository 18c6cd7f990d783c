import { OVERDUE_AFTER } from "@fourways/domain/limits";
import { after } from "@fourways/domain/time";

import { notifyUsers } from "#src/features/notifications/notify-users";
import { drainInBatches } from "#src/platform/batches";
import { transact } from "#src/platform/context";

import { describeJob } from "./describe-job.js";
import { markOverdueJobsReminded } from "./overdue-sql.js";

const BATCH_SIZE = 50;

/** Reminds both parties, once, of a job that is still running a day after its promised arrival. */
export const remindOverdueJobs = (context) =>
  drainInBatches(BATCH_SIZE, (limit) =>
    transact(context, async (tx) => {
      const now = tx.clock.now();
      const overdue = await markOverdueJobsReminded(tx.db, after(now, -OVERDUE_AFTER), now, limit);
      for (const { request } of overdue) await remindParties(tx, request);
      return overdue.length;
    }),
  );

async function remindParties(tx, request) {
  await notifyUsers(tx, request, [request.trucker_id], {
    title: "Is this job still going?",
    body: `${request.service_label}. Your card stays on hold until it is completed or cancelled.`,
  });
  await notifyUsers(tx, request, [request.provider_id], {
    title: "Is this job still going?",
    body: `${describeJob(request)}. Complete it to get paid, or back out.`,
  });
}
