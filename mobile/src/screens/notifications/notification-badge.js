import { IconBadge } from "#src/components/icon";

const LOOKS = {
  new_lead: { name: "radar", tone: "amber" },
  quote_received: { name: "receipt-text", tone: "accent" },
  quote_accepted: { name: "badge-check", tone: "success" },
  status_changed: { tone: "blue" },
  message: { name: "message-circle", tone: "violet" },
};
const EMERGENCY_LOOK = { name: "siren", tone: "amber" };

export function NotificationBadge({ notification: { type, service_icon, is_emergency_lead } }) {
  const { name, tone } = is_emergency_lead ? EMERGENCY_LOOK : LOOKS[type];
  return <IconBadge name={name ?? service_icon ?? "route"} tone={tone} size={40} />;
}
