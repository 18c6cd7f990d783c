import { formatMoney } from "@fourways/domain/money";

import { DecisionForm } from "#console/components/decision-form.jsx";
import { JobLink } from "#console/components/links.jsx";
import { Panel } from "#shared/components/panel.jsx";

export function DebtPanel({ debt: { request_id, number, amount_cents } }) {
  const amount = formatMoney(amount_cents);
  return (
    <Panel title={`${amount} unpaid`} note={<JobLink id={request_id} number={number} />}>
      <p className="caption">
        Waiving lets the driver book again. The provider is not paid for it.
      </p>
      <DecisionForm
        actions={[
          {
            label: `Waive ${amount}`,
            variant: "danger",
            path: `/jobs/${request_id}/waive`,
            confirmation: `${amount} waived.`,
          },
        ]}
      />
    </Panel>
  );
}
