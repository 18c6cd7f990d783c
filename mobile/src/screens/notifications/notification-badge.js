import { IconBadge } from "#src/components/icon";

const LOOKS = {
  new_lead: { name: "radar", tone: "amber" },
  quote_received: { name: "receipt-text", tone: "accent" },
  quote_accepted: { name: "badge-check", tone: "success" },
  status_changed: { name: "route", tone: "blue" },
  message: { name: "message-circle", tone: "violet" },
};

export const NotificationBadge = ({ notification }) => (
  <IconBadge {...LOOKS[notification.type]} size={40} />
);
