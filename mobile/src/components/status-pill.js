import { STATUS_LABELS } from "@fourways/domain/lifecycle";

import { formatMoment } from "#src/design/format";

import { Pill } from "./pill.js";

const TONES = {
  open: "accent",
  assigned: "violet",
  en_route: "accent",
  on_site: "success",
  completed: "amber",
  paid: "success",
  cancelled: "danger",
  expired: "soft",
};

export const StatusPill = ({ status }) => (
  <Pill label={STATUS_LABELS[status]} tone={TONES[status]} />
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
