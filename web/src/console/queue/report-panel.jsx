import { REPORT_REASONS } from "@fourways/domain/schemas/reports";

import { DecisionForm } from "#console/components/decision-form.jsx";
import { AccountLink, JobLink } from "#console/components/links.jsx";
import { Panel, Fact } from "#shared/components/panel.jsx";

const CONTENT_LABELS = {
  request: "The request says",
  comment: "The comment says",
  question: "The provider asked",
};

export function ReportPanel({ item }) {
  const { report } = item;
  const closePath = `/reports/${item.id}/close`;
  const canTakeDown = report.subject === "request" && report.is_request_open;
  const takedownPaths = canTakeDown ? [`/jobs/${item.request_id}/cancel`] : [];
  return (
    <Panel variant="leading" title={REPORT_REASONS[report.reason]}>
      <p className="caption">
        A {report.subject} on <JobLink id={item.request_id} number={item.number} />
      </p>
      <Fact label="About">
        <AccountLink id={item.user_id}>{report.reported_name}</AccountLink>
      </Fact>
      <Fact label="Reported by">
        <AccountLink id={report.reporter_id}>{report.reporter_name}</AccountLink>
        {report.description && <q className="user-text">{report.description}</q>}
      </Fact>
      {report.content && (
        <Fact label={CONTENT_LABELS[report.subject]}>
          <q className="user-text">{report.content}</q>
        </Fact>
      )}
      <DecisionForm
        hint={
          canTakeDown
            ? "Logged. The driver reads it if you take the request down, which suspending does too."
            : "Logged. If you suspend, the account's owner reads it."
        }
        actions={[
          report.subject === "comment" &&
            report.content && {
              label: "Remove comment",
              variant: "danger",
              path: [`/ratings/${report.rating_id}/remove-comment`, closePath],
              confirmation: "Comment removed, and report closed.",
            },
          canTakeDown && {
            label: "Take down",
            variant: "danger",
            path: [...takedownPaths, closePath],
            confirmation: "Request taken down, and report closed.",
          },
          {
            label: "Suspend",
            variant: "danger",
            path: [`/accounts/${item.user_id}/suspend`, ...takedownPaths, closePath],
            confirmation: `${report.reported_name} is suspended.`,
          },
          {
            label: "Close report",
            variant: "primary",
            path: closePath,
            confirmation: "Report closed.",
          },
        ]}
      />
    </Panel>
  );
}
