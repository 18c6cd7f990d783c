import { cancelAlerts } from "#src/features/notifications/alert-sql";
import { alertText } from "#src/features/notifications/alert-text";
import { notifyUsers } from "#src/features/notifications/notify-users";
import { lockRequestAs } from "#src/features/requests/request-access";
import { changeArrival, createStatusError } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { conflict } from "#src/platform/errors";

import { describeJob } from "./describe-job.js";

/** Records whether the trucker sees the provider who marked On site. A repeat changes nothing. */
export const answerArrival = (context, actor, requestId, isPresent) =>
  transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, requestId, "authorize_work");
    const isRepeat = isPresent ? request.work_authorized_at : request.absence_reported_at;
    if (isRepeat) return;
    if (request.status !== "on_site") throw createStatusError(request);

    if (isPresent) await confirmPresence(tx, actor, request);
    else await reportAbsence(tx, actor, request);
  });

/** Verifies the arrival at a locked job, and withdraws any "Nobody's here". It cannot be undone. */
export async function authorizeWork(tx, actor, request) {
  if (request.work_authorized_at) return;
  await cancelAlerts(tx.db, request.id, "arrival");
  await changeArrival(tx, actor, request, "authorize_work", {
    arrival_verified: true,
    work_authorized_at: tx.clock.now(),
    absence_reported_at: null,
  });
}

async function confirmPresence(tx, actor, request) {
  await authorizeWork(tx, actor, request);
  await notifyUsers(tx, request, [request.provider_id], {
    title: "Work authorized",
    body: describeJob(request),
  });
}

async function reportAbsence(tx, actor, request) {
  if (request.work_authorized_at) {
    throw conflict(
      "work_started",
      "You already authorized the work. If something is wrong, report a problem.",
    );
  }
  await cancelAlerts(tx.db, request.id, "arrival");
  await changeArrival(tx, actor, request, "report_absence", {
    absence_reported_at: tx.clock.now(),
  });
  await notifyUsers(tx, request, [request.provider_id], {
    title: "The driver says nobody's there",
    body: `${describeJob(request)}. Call them now.`,
    alert: alertText`The driver says nobody's there. Call them now.`,
    alertStatuses: ["on_site"],
    alertKey: "arrival",
    isImmediate: true,
  });
}
