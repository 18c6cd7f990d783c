import { DecisionForm } from "#console/components/decision-form.jsx";
import { formatLocalDate } from "#console/format.js";
import { Fact, Panel } from "#shared/components/panel.jsx";

export function SuspensionPanel({ account: { id, role, suspended_at, suspension_reason } }) {
  if (suspended_at) {
    return (
      <Panel title="Suspension">
        <Fact label={`Suspended on ${formatLocalDate(suspended_at)}`}>{suspension_reason}</Fact>
        <DecisionForm
          actions={[
            {
              label: "Lift suspension",
              path: `/accounts/${id}/unsuspend`,
              confirmation: "Suspension lifted.",
            },
          ]}
        />
      </Panel>
    );
  }
  return (
    <Panel title="Suspension">
      <p className="caption">
        {role === "provider"
          ? "Stops leads, quotes and payouts."
          : "Stops new requests and bookings."}{" "}
        Running jobs can be finished.
      </p>
      <DecisionForm
        hint="Logged. The account's owner reads it."
        actions={[
          {
            label: "Suspend",
            variant: "danger",
            path: `/accounts/${id}/suspend`,
            confirmation: "Account suspended.",
          },
        ]}
      />
    </Panel>
  );
}
