import { getNoShowTime } from "@fourways/domain/endings";
import { ON_SITE_WINDOW } from "@fourways/domain/limits";
import { after, hasPassed } from "@fourways/domain/time";

import { ListRow, Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { Text } from "#src/components/text";
import { formatJobMoment } from "#src/design/format";
import { useNow } from "#src/hooks/use-now";
import { getLeadingCard } from "#src/screens/request/leading-card";

function describeAbsence(request, now) {
  const noShowTime = getNoShowTime(request);
  const advice = "Call them, and ask for a yes before you start.";
  if (!noShowTime) return `${advice} Until then they can call off the job.`;
  const when = hasPassed(noShowTime, now)
    ? "now"
    : `at ${formatJobMoment(noShowTime, request, now)}`;
  return `${advice} They can cancel free ${when}.`;
}

function describeWait(request, now) {
  const windowEnd = after(request.arrived_at, ON_SITE_WINDOW);
  if (hasPassed(windowEnd, now)) return "You can do the work and complete the job without one.";
  return `Ask for a yes before you start. Without one, they can call off until ${formatJobMoment(windowEnd, request, now)}.`;
}

/** Tells a provider who is on site what the trucker answered. */
export function AuthorizationCard({ request }) {
  const now = useNow();
  const { work_authorized_at, absence_reported_at, arrival_verified, trucker } = request;
  const formatTime = (time) => formatJobMoment(time, request, now);
  const isLeading = getLeadingCard(request, "provider") === "status";

  if (work_authorized_at) {
    return (
      <ListRow
        leading={isLeading}
        tone="success"
        icon="check"
        iconTone="success"
        title="Work authorized"
        caption={`${trucker.display_name} said yes at ${formatTime(work_authorized_at)}`}
      />
    );
  }
  if (absence_reported_at) {
    return (
      <Panel leading={isLeading} tone="amber">
        <Summary
          icon="triangle-alert"
          iconTone="amber"
          title="The driver says nobody's there"
          caption={`Since ${formatTime(absence_reported_at)}`}
        />
        <Text tone="soft">{describeAbsence(request, now)}</Text>
      </Panel>
    );
  }
  return (
    <Panel leading={isLeading}>
      <Summary
        icon="hourglass"
        title="No answer from the driver yet"
        caption={`GPS ${arrival_verified ? "confirmed" : "didn't confirm"} your arrival`}
      />
      <Text tone="soft">{describeWait(request, now)}</Text>
    </Panel>
  );
}
