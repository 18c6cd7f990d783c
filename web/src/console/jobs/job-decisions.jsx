import { DecisionForm } from "#console/components/decision-form.jsx";
import { sumOf } from "@fourways/domain/earnings";
import { isRunning } from "@fourways/domain/lifecycle";

import { DebtPanel } from "#console/money/debt-panel.jsx";
import { Panel } from "#shared/components/panel.jsx";

import { EndJobForm } from "./end-job-form.jsx";
import { JobMoneyPanel } from "./job-money-panel.jsx";
import { NearestShopsPanel } from "./nearest-shops-panel.jsx";
import { RefundPanel, ResolutionPanel } from "./refund-panels.jsx";

function MainDecision({ job }) {
  const { request } = job;
  if (isRunning(request.status)) {
    return (
      <Panel
        variant={request.disputed ? "attention" : "leading"}
        title={request.disputed ? "Resolve the dispute" : "End the job"}
      >
        {request.disputed && <p className="caption">End the job first. Then decide on a refund.</p>}
        <EndJobForm request={request} />
      </Panel>
    );
  }
  if (request.disputed) return <ResolutionPanel job={job} />;
  return sumOf(job.refundable_captures, "gross_cents") > 0 && <RefundPanel job={job} />;
}

const TakedownPanel = ({ request }) => (
  <Panel title="Take it down">
    <p className="caption">Shops stop seeing the request, and its quotes are turned down.</p>
    <DecisionForm
      hint="Logged. The driver reads it."
      actions={[
        {
          label: "Take down request",
          variant: "danger",
          path: `/jobs/${request.id}/cancel`,
          confirmation: `Request ${request.number} is taken down.`,
        },
      ]}
    />
  </Panel>
);

export function JobDecisions({ job }) {
  const { id, number, status, provider_id, due_cents } = job.request;
  if (!provider_id) {
    return (
      <>
        <NearestShopsPanel job={job} />
        {status === "open" && <TakedownPanel request={job.request} />}
      </>
    );
  }
  return (
    <>
      <JobMoneyPanel job={job} />
      <MainDecision job={job} />
      {due_cents > 0 && <DebtPanel debt={{ request_id: id, number, amount_cents: due_cents }} />}
    </>
  );
}
