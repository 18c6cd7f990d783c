import { OVERDUE_AFTER } from "@fourways/domain/limits";
import { after } from "@fourways/domain/time";

import { transact } from "#src/platform/context";

import { nameOfJob, tell } from "./announce.js";
import { markOverdueJobsReminded } from "./overdue-sql.js";

const BATCH = 50;

/** Reminds both parties, once, of a job that is still running a day after its promised arrival. */
export async function remindOverdueJobs(context) {
  let reminded;
  do {
    reminded = await transact(context, async (tx) => {
      const now = tx.clock.now();
      const overdue = await markOverdueJobsReminded(tx.db, after(now, -OVERDUE_AFTER), now, BATCH);
      for (const request of overdue) await remind(tx, request);
      return overdue.length;
    });
  } while (reminded === BATCH);
}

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
