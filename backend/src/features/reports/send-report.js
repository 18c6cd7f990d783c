import { MAX_DAILY_REPORTS } from "@fourways/domain/limits";
import { after, DAY, SECOND } from "@fourways/domain/time";

import { lockUser } from "#src/features/accounts/account-sql";
import { transact } from "#src/platform/context";
import { tooMany, unauthenticated } from "#src/platform/errors";

import { countReportsSince, upsertReport } from "./report-sql.js";
import { resolveSubject } from "./resolve-subject.js";

export const sendReport = (context, actor, report) =>
  transact(context, async (tx) => {
    const now = tx.clock.now();
    if (!(await lockUser(tx.db, actor.id))) throw unauthenticated();
    const subject = await resolveSubject(tx, actor, report);
    await upsertReport(tx.db, actor.id, { ...report, ...subject }, now);

    const { count, oldest } = await countReportsSince(tx.db, actor.id, after(now, -DAY));
    if (count > Math.ceil(MAX_DAILY_REPORTS * tx.config.rateLimitFactor)) {
      const delay = after(oldest, DAY) - now;
      throw tooMany(delay / SECOND, "You've sent too many reports today. Contact support.");
    }
  });
