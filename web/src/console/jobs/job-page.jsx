import { describePlace } from "@fourways/domain/address";
import { DISPUTE_REASON_LABELS } from "@fourways/domain/disputes";
import { getMinutesLate } from "@fourways/domain/endings";
import { formatInZone } from "@fourways/domain/job-time";
import { formatMinutes } from "@fourways/domain/time";
import { Clock, Flag } from "lucide-react";
import { useParams } from "react-router";

import { OperatorNotes } from "#console/activity/operator-notes.jsx";
import { Page, SplitView } from "#console/components/page.jsx";
import { dotted } from "#console/format.js";
import { LIVE, useConsoleQuery } from "#console/queries.js";
import { Pill, StatusPill } from "#shared/components/pill.jsx";
import { QueryState } from "#shared/components/states.jsx";

import { ChatPanel } from "./chat-panel.jsx";
import { HistoryPanel } from "./history-panel.jsx";
import { JobDecisions } from "./job-decisions.jsx";
import { JobMap, JobPhotos, RequestPanel } from "./job-evidence.jsx";
import { PartiesPanel } from "./parties-panel.jsx";

function JobBadges({ request, now }) {
  const minutesLate = getMinutesLate(request, now);
  return (
    <>
      <StatusPill status={request.status} />
      {minutesLate > 0 && (
        <Pill tone="amber" icon={Clock}>
          {formatMinutes(minutesLate)} late
        </Pill>
      )}
      {request.disputes.map(({ id, reason, closed_at }) => (
        <Pill key={id} tone={closed_at ? "soft" : "danger"} icon={Flag}>
          {closed_at ? "Dispute closed" : `Dispute: ${DISPUTE_REASON_LABELS[reason].toLowerCase()}`}
        </Pill>
      ))}
    </>
  );
}

function describeLocation(request) {
  const { headline, detail } = describePlace(request);
  const zoneName = formatInZone(request.created_at, request.time_zone, "clockWithZone")
    .split(" ")
    .at(-1);
  return dotted(headline, detail, `Times in ${zoneName}`);
}

export function JobPage() {
  const { id } = useParams();
  const query = useConsoleQuery(`/jobs/${encodeURIComponent(id)}`, LIVE);
  const request = query.data?.request;
  const now = query.dataUpdatedAt;

  return (
    <Page
      parentPath="/jobs"
      title={request ? dotted(`Job ${request.number}`, request.service_label) : "Job"}
      badges={request && <JobBadges request={request} now={now} />}
      subtitle={request && describeLocation(request)}
    >
      <QueryState query={query}>
        {(job) => (
          <SplitView pane={<JobDecisions job={job} />}>
            <PartiesPanel job={job} />
            <div className="job-columns">
              <div className="stack">
                <HistoryPanel job={job} />
                <RequestPanel request={request} />
                <OperatorNotes search={{ request_id: request.id }} />
              </div>
              <div className="stack">
                <JobMap job={job} now={now} />
                <JobPhotos request={request} />
                {request.provider_id && (
                  <ChatPanel request={request} messageCount={job.message_count} />
                )}
              </div>
            </div>
          </SplitView>
        )}
      </QueryState>
    </Page>
  );
}
