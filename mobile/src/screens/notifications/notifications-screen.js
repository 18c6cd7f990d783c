import { router } from "expo-router";
import { memo, useDeferredValue, useEffect, useState } from "react";

import { Button } from "#src/components/button";
import { TabHeader } from "#src/components/header";
import { QueryList, section } from "#src/components/query-list";
import { Screen } from "#src/components/screen";
import { EmptyState } from "#src/components/states";
import { useUser } from "#src/hooks/use-account";
import { useIsAttended } from "#src/hooks/use-is-attended";
import { useIsLooking } from "#src/hooks/use-is-looking";
import { useInbox, useMarkRead, useNotifications } from "#src/hooks/use-notifications";
import { useNow } from "#src/hooks/use-now";
import { useOfflineExpiry } from "#src/hooks/use-offline-expiry";

import { ActiveJobRow, PendingRow } from "./agenda-rows.js";
import { HistoryRow } from "./history-row.js";

// Enough to act on, without pushing the active jobs out of reach.
const LEADS_SHOWN = 4;

const WHEN_EMPTY = {
  trucker: {
    message: "Quotes, job updates and messages will show up here.",
    next: { label: "Ask for help", onPress: () => router.push("/new-request") },
  },
  provider: {
    message: "Leads, accepted quotes and messages will show up here.",
    next: { label: "See leads", onPress: () => router.navigate("/leads") },
  },
};

export const NotificationsScreen = memo(function NotificationsScreen() {
  // Deferred, because leaving the tab clears the ids, and the hidden list need not delay that tap.
  const newIds = useDeferredValue(useNewThisVisit(useInbox()));
  return <NotificationList newIds={newIds} />;
});

const NotificationList = memo(function NotificationList({ newIds }) {
  const { role } = useUser();
  const now = useNow();
  const query = useNotifications();
  const applyExpiry = useOfflineExpiry();
  const pending = query.data?.pending.filter((item) => applyExpiry(item).status !== "expired");

  return (
    <Screen scroll={false} header={<TabHeader title="Notifications" />}>
      <QueryList
        query={query}
        items={query.data ? buildRows({ ...query.data, pending }, newIds) : []}
        renderItem={({ Row, item, isNew }) => (
          <Row item={item} isNew={isNew} role={role} now={now} />
        )}
        empty={
          <EmptyState icon="bell" title="You're all caught up" message={WHEN_EMPTY[role].message}>
            <Button variant="secondary" size="compact" {...WHEN_EMPTY[role].next} />
          </EmptyState>
        }
      />
    </Screen>
  );
});

const AllLeadsRow = () => (
  <Button label="See all leads" variant="link" onPress={() => router.navigate("/leads")} />
);

/** Each row holds its `item` by reference, so that an unchanged one is not rendered again. */
function buildRows({ pending, active, items }, newIds) {
  const hiddenLeads = pending
    .filter((item) => item.status === "open" && item.reason !== "quotes")
    .slice(LEADS_SHOWN);
  const pendingRows = pending
    .filter((item) => !hiddenLeads.includes(item))
    .map((item) => ({ id: `${item.reason}/${item.id}`, item, Row: PendingRow }));
  if (hiddenLeads.length > 0) pendingRows.push({ id: "all-leads", Row: AllLeadsRow });

  const activeRows = active.map((item) => ({ id: item.id, item, Row: ActiveJobRow }));
  const historyRows = items.map((item) => ({
    id: item.id,
    item,
    isNew: newIds.includes(item.id),
    Row: HistoryRow,
  }));
  return [
    ...section("Pending", pendingRows),
    ...section("Active jobs", activeRows),
    ...section("History", historyRows),
  ];
}

/** Looking at the list clears the tab's badge. What was unread stays marked until one leaves. */
function useNewThisVisit(data) {
  const isLooking = useIsLooking();
  const isAttended = useIsAttended();
  const markRead = useMarkRead();
  const [ids, setIds] = useState([]);

  const unseen = data?.items.filter((item) => !item.read && !ids.includes(item.id)) ?? [];
  if (isLooking && unseen.length > 0) setIds([...ids, ...unseen.map(({ id }) => id)]);
  if (!isLooking && ids.length > 0) setIds([]);

  useEffect(() => {
    if (isLooking && isAttended && data?.unread > 0) markRead();
  }, [isLooking, isAttended, data, markRead]);
  return ids;
}
