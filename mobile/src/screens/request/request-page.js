import { STATUS_LABELS } from "@fourways/domain/lifecycle";

import { announceMessage } from "#src/components/announce";
import { Header } from "#src/components/header";
import { LastUpdated } from "#src/components/last-updated";
import { Screen } from "#src/components/screen";
import { StatusPill } from "#src/components/status-pill";
import { useStatusChange } from "#src/hooks/use-status-change";

const announceStatus = ({ service_label, status }) =>
  announceMessage(`${service_label}: ${STATUS_LABELS[status]}`);

/** The frame that Request Detail, Lead Detail and Job Detail share. */
export function RequestPage({ query, subtitle, badge, onStatusChange, children, ...screen }) {
  const request = query.data;
  useStatusChange(request, () => {
    announceStatus(request);
    onStatusChange?.(request);
  });

  return (
    <Screen
      header={
        <Header
          title={request.service_label}
          subtitle={subtitle}
          badge={badge ?? <StatusPill status={request.status} />}
        />
      }
      onRefresh={query.refetch}
      {...screen}
    >
      <LastUpdated query={query} at="head" />
      {children}
      <LastUpdated query={query} at="foot" />
    </Screen>
  );
}
