import { formatJobTime } from "@fourways/domain/job-time";
import { isAwaitingArrival } from "@fourways/domain/lifecycle";
import { after, MINUTE } from "@fourways/domain/time";

import { notifyUsers } from "#src/features/notifications/notify-users";
import { lockRequestAs } from "#src/features/requests/request-access";
import { changeArrival, createStatusError } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";

/** Moves `expected_at` to `etaMinutes` from now. Lateness is still counted from `promised_at`. */
export const updateEta = (context, actor, requestId, etaMinutes) =>
  transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, requestId, "work");
    if (!isAwaitingArrival(request.status)) throw createStatusError(request);

    const now = tx.clock.now();
    const expectedAt = after(now, etaMinutes * MINUTE);
    // A retry would move the time by seconds.
    if (Math.abs(expectedAt - new Date(request.expected_at)) < MINUTE) return;

    await changeArrival(tx, actor, request, "update_eta", {
      expected_at: expectedAt,
      details: { eta_minutes: etaMinutes },
    });
    const formatTime = (time) => formatJobTime(time, request.time_zone, { now });
    await notifyUsers(tx, request, [request.trucker_id], {
      title: `Now expected ${formatTime(expectedAt)}`,
      body: `Your provider updated their arrival. They promised ${formatTime(request.promised_at)}.`,
    });
  });
