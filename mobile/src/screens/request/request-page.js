import { STATUS_LABELS } from "@fourways/domain/lifecycle";
import { useEffect, useRef } from "react";

import { announceMessage } from "#src/components/announce";
import { Header } from "#src/components/header";
import { LastUpdated } from "#src/components/last-updated";
import { Screen } from "#src/components/screen";
import { usePorts } from "#src/hooks/use-ports";
import { useStatusChange } from "#src/hooks/use-status-change";

import { RequestPill } from "./request-pill.js";

const announceStatus = ({ service_label, status }) =>
  announceMessage(`${service_label}: ${STATUS_LABELS[status]}`);

/** Extra work or a cancellation appears at the top of the page, with no banner while it is open. */
function useScrollToTopOnNotification(requestId, scrollRef) {
  const { push } = usePorts();
  useEffect(() => {
    return push.onMessage(({ type, request_id }) => {
      if (request_id === requestId && type === "status_changed") {
        scrollRef.current?.scrollTo({ y: 0 });
      }
    });
  }, [push, requestId, scrollRef]);
}

/** The frame that Request Detail, Lead Detail and Job Detail share. */
export function RequestPage({ query, subtitle, badge, onStatusChange, children, ...screen }) {
  const request = query.data;
  useStatusChange(request, () => {
    announceStatus(request);
    onStatusChange?.(request);
  });
  const defaultScrollRef = useRef(null);
  const scrollRef = screen.scrollRef ?? defaultScrollRef;
  useScrollToTopOnNotification(request.id, scrollRef);

  return (
    <Screen
      header={
        <Header
          title={request.service_label}
          subtitle={subtitle}
          badge={badge ?? <RequestPill request={request} />}
        />
      }
      onRefresh={query.refetch}
      {...screen}
      scrollRef={scrollRef}
    >
      <LastUpdated query={query} />
      {children}
    </Screen>
  );
}
