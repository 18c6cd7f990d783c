import { OVERDUE_AFTER } from "@fourways/domain/limits";
import { after } from "@fourways/domain/time";

import { notifyUsers } from "#src/features/notifications/notify-users";
import { transact } from "#src/platform/context";
import { sweepRows } from "#src/platform/sweeps";

import { describeJob } from "./describe-job.js";
import { markJobReminded, selectOverdueJobs } from "./overdue-sql.js";

/** Reminds both parties, once, of a job that is still running a day after its promised arrival. */
export const remindOverdueJobs = (context) =>
  sweepRows(
    context,
    (page) => selectOverdueJobs(context.db, after(context.clock.now(), -OVERDUE_AFTER), page),
    ({ id }) => transact(context, (tx) => remindParties(tx, id)),
  );

async function remindParties(tx, id) {
  const request = await markJobReminded(tx.db, id, tx.clock.now());
  if (!request) return;

  await notifyUsers(tx, request, [request.trucker_id], {
    title: "Is this job still going?",
    body: `${request.service_label}. The payment stays on hold until it is completed or cancelled.`,
  });
  await notifyUsers(tx, request, [request.provider_id], {
    title: "Is this job still going?",
    body: `${describeJob(request)}. Complete it to get paid, or back out.`,
  });
}
