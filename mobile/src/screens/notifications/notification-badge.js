import { IconBadge } from "#src/components/icon";

const LOOKS = {
  new_lead: { name: "radar", tone: "amber" },
  quote_received: { name: "receipt-text", tone: "accent" },
  quote_accepted: { name: "badge-check", tone: "success" },
  status_changed: { tone: "blue" },
  message: { name: "message-circle", tone: "violet" },
};

export function NotificationBadge({ notification: { type, service_icon } }) {
  const { name, tone } = LOOKS[type];
  return <IconBadge name={name ?? service_icon ?? "route"} tone={tone} size={40} />;
}
