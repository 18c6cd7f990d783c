import { STATUS_LABELS } from "@fourways/domain/lifecycle";
import { statusTones } from "@fourways/mobile/design/tokens";

export const Pill = ({ tone = "accent", icon: Icon, children }) => (
  <span className="pill" data-tone={tone}>
    {Icon && <Icon size={14} />}
    {children}
  </span>
);

export const StatusPill = ({ status }) => (
  <Pill tone={statusTones[status]}>{STATUS_LABELS[status]}</Pill>
);
