import { formatJobClock } from "@fourways/domain/job-time";
import { formatContact, isEmail } from "@fourways/domain/phone";
import { dotted } from "@fourways/mobile/design/format";

import { LiveMark, PageTitle } from "#pay/components/page.jsx";
import { RequestPanel } from "#pay/components/request-panel.jsx";

import { DisputePanel } from "./dispute-panel.jsx";
import { ExtraApproval } from "./extra-approval.jsx";
import { HoldPanel, OutstandingPayment } from "./money-panels.jsx";
import { ProviderStatus } from "./provider-status.jsx";
import { ReceiptPanel } from "./receipt-panel.jsx";
import { ReportProblem } from "./report-problem.jsx";
import { Timeline } from "./timeline.jsx";

const SupportLink = ({ contact }) => (
  <a className="button button-link" href={`${isEmail(contact) ? "mailto" : "tel"}:${contact}`}>
    Support: {formatContact(contact)}
  </a>
);

/** The live job, for the payer who booked it. */
export function JobPage({ link, request, now, isLive }) {
  const pendingExtras = request.extras.filter(({ status }) => status === "pending");
  return (
    <>
      <PageTitle
        title={request.service_label}
        subtitle={dotted(request.trucker.display_name, request.trucker.truck_unit)}
      />
      <div className="job-columns">
        <div className="stack">
          <Timeline request={request} />
          <OutstandingPayment link={link} request={request} />
          {pendingExtras.map((extra, index) => (
            <ExtraApproval key={extra.id} {...{ link, request, extra, index }} />
          ))}
          {request.disputes.map((dispute) => (
            <DisputePanel key={dispute.id} {...{ request, dispute, now }} />
          ))}
          {request.captured_cents > 0 && <ReceiptPanel request={request} />}
        </div>
        <RequestPanel request={request} now={now}>
          <ProviderStatus request={request} now={now} />
        </RequestPanel>
        <div className="stack job-footer">
          {request.held_cents > 0 && <HoldPanel request={request} />}
          {isLive && (
            <LiveMark>Live · Last updated {formatJobClock(now, request.time_zone)}</LiveMark>
          )}
          <ReportProblem request={request} now={now} />
          {link.support_contact && <SupportLink contact={link.support_contact} />}
        </div>
      </div>
    </>
  );
}
