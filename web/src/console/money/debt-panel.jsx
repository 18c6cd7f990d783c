import { formatMoney } from "@fourways/domain/money";

import { DecisionForm } from "#console/components/decision-form.jsx";
import { JobLink } from "#console/components/links.jsx";
import { Panel } from "#shared/components/panel.jsx";

const WaiverForm = ({ path, amount }) => (
  <DecisionForm
    actions={[
      { label: `Waive ${amount}`, variant: "danger", path, confirmation: `${amount} waived.` },
    ]}
  />
);

export function DebtPanel({ debt: { request_id, number, amount_cents } }) {
  const amount = formatMoney(amount_cents);
  return (
    <Panel title={`${amount} unpaid`} note={<JobLink id={request_id} number={number} />}>
      <p className="caption">
        A driver who owes this can book again once it is waived. The provider is not paid for it.
      </p>
      <WaiverForm path={`/jobs/${request_id}/waive`} amount={amount} />
    </Panel>
  );
}

export function InheritedDebtPanel({ account: { id, inherited_debt_cents } }) {
  const amount = formatMoney(inherited_debt_cents);
  return (
    <Panel title={`${amount} inherited`}>
      <p className="caption">
        A deleted account with the same sign-in left this debt, and it comes off this one&apos;s
        earnings. Waive it if the number or address has a new owner.
      </p>
      <WaiverForm path={`/accounts/${id}/waive`} amount={amount} />
    </Panel>
  );
}
