import { STATUS_LABELS } from "@fourways/domain/lifecycle";

import { formatJobMoment } from "#src/design/format";
import { statusTones } from "#src/design/tokens";

import { Pill } from "./pill.js";

export const StatusPill = ({ status }) => (
  <Pill label={STATUS_LABELS[status]} tone={statusTones[status]} />
);

export function UrgencyPill({ request }) {
  const { urgency, scheduled_for } = request;
  if (urgency === "emergency") return <Pill label="Emergency" icon="siren" tone="amber" />;
  return (
    <Pill
      label={scheduled_for ? formatJobMoment(scheduled_for, request) : "Scheduled"}
      icon="calendar"
      tone="violet"
    />
  );
}
