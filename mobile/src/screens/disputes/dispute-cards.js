import { listDisputeSteps } from "@fourways/domain/dispute-steps";
import { DISPUTE_REASON_LABELS, isAwaitingResponse } from "@fourways/domain/disputes";
import { formatInZone } from "@fourways/domain/job-time";

import { Button } from "#src/components/button";
import { Row } from "#src/components/layout";
import { Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { dotted, formatJobMoment } from "#src/design/format";
import { useUser } from "#src/hooks/use-account";
import { useNow } from "#src/hooks/use-now";
import { GiveRefund } from "#src/screens/earnings/give-refund";

import { DisputeSteps } from "./dispute-steps.js";
import { RespondButton } from "./respond-button.js";
import { WithdrawReportLink } from "./withdraw-report-link.js";

const findNewestOpen = ({ disputes }) => disputes.findLast(({ status }) => status === "open");

/** A job's disputes for either party, the newest first. */
export const DisputeCards = ({ request }) =>
  [...request.disputes]
    .reverse()
    .map((dispute) => (
      <DisputeCard
        key={dispute.id}
        {...{ dispute, request }}
        isLeading={dispute === findNewestOpen(request)}
      />
    ));

function getTitle({ reporter, status }, role) {
  if (reporter === role) return `Your report is ${status}`;
  return status === "open" ? "A problem was reported" : "The report is closed";
}

function DisputeCard({ dispute, request, isLeading }) {
  const role = useUser()?.role;
  const now = useNow();
  const formatTime = (time) => formatJobMoment(time, request, now);
  const isOpen = dispute.status === "open";
  const canRespond = isOpen && role === "provider";

  return (
    <Panel
      leading={isLeading}
      tone={canRespond && isAwaitingResponse(dispute) ? "amber" : undefined}
    >
      <Summary
        icon="flag"
        iconTone={isOpen ? "amber" : "muted"}
        title={getTitle(dispute, role)}
        caption={dotted(
          DISPUTE_REASON_LABELS[dispute.reason],
          formatInZone(dispute.created_at, request.time_zone, "day"),
        )}
      />
      <DisputeSteps
        steps={listDisputeSteps(dispute, request, role, formatTime)}
        formatTime={formatTime}
      />
      {canRespond && (
        <Row gap="xs">
          <GiveRefund
            request={request}
            renderTrigger={(onPress) => (
              <Button label="Refund" variant="secondary" grow onPress={onPress} />
            )}
          />
          {!dispute.response && <RespondButton {...{ dispute, request, isLeading }} />}
        </Row>
      )}
      {isOpen && dispute.reporter === role && (
        <WithdrawReportLink dispute={dispute} request={request} />
      )}
    </Panel>
  );
}
