import { BadgeCheck, Banknote, Clock, Flag, MessageSquareText, Siren } from "lucide-react";

/** A kind with `opensJob` is decided on the job's page, and any other in the side pane. */
export const QUEUE_KIND_STYLES = {
  unquoted: {
    label: "No quotes",
    plural: "No quotes",
    tone: "amber",
    icon: Siren,
    opensJob: true,
    isUrgent: true,
  },
  late: {
    label: "Late",
    plural: "Late",
    tone: "amber",
    icon: Clock,
    opensJob: true,
    isUrgent: true,
  },
  dispute: { label: "Dispute", plural: "Disputes", tone: "danger", icon: Flag, opensJob: true },
  verification: {
    label: "Verification",
    plural: "Verifications",
    tone: "violet",
    icon: BadgeCheck,
  },
  report: { label: "Report", plural: "Reports", tone: "soft", icon: MessageSquareText },
  finding: { label: "Money", plural: "Money", tone: "success", icon: Banknote },
};
