import { STATUS_LABELS } from "@fourways/domain/lifecycle";

import { formatMoment } from "#src/design/format";
import { statusTones } from "#src/design/tokens";

import { Pill } from "./pill.js";

export const StatusPill = ({ status }) => (
  <Pill label={STATUS_LABELS[status]} tone={statusTones[status]} />
);

export function UrgencyPill({ request: { urgency, scheduled_for } }) {
  if (urgency === "emergency") return <Pill label="Emergency" icon="siren" tone="amber" />;
  return (
    <Pill
      label={scheduled_for ? formatMoment(scheduled_for) : "Scheduled"}
      icon="calendar"
      tone="violet"
    />
  );
}
