import { hasPassed } from "@fourways/domain/time";

import { Notice } from "#src/components/notice";
import { formatJobMoment } from "#src/design/format";
import { useNow } from "#src/hooks/use-now";

/** Says that an open request's scheduled time has gone by, and nothing until then. */
export function MissedScheduleNotice({ request }) {
  const now = useNow();
  const { scheduled_for } = request;
  if (!scheduled_for || !hasPassed(scheduled_for, now)) return null;
  return (
    <Notice
      icon="clock"
      title={`${formatJobMoment(scheduled_for, request, now)} has passed`}
      message="Each quote now says how soon that provider can come."
    />
  );
}
