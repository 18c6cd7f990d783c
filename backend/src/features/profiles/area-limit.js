import { MAX_DAILY_AREA_CHANGES } from "@fourways/domain/limits";
import { after, DAY, formatMinutes, MINUTE, SECOND } from "@fourways/domain/time";

import { tooMany } from "#src/platform/errors";

import { appendAreaChange } from "./profile-sql.js";

/** Without this limit one account could sweep the country's leads. */
export async function countAreaChange({ db, clock, config }, providerId) {
  const now = clock.now();
  const maxCount = Math.ceil(MAX_DAILY_AREA_CHANGES * config.rateLimitFactor);
  const { times } = await appendAreaChange(db, providerId, now, after(now, -DAY));
  if (times.length <= maxCount) return;

  const delay = after(times[0], DAY) - now;
  throw tooMany(
    delay / SECOND,
    `You can change your base or radius ${maxCount} times a day. ` +
      `Try again in ${formatMinutes(Math.ceil(delay / MINUTE))}.`,
  );
}
