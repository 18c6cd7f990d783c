import { useQueryClient } from "@tanstack/react-query";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

import { announceMessage } from "#src/components/announce";
import { useIdleTimer, useIsAttended } from "#src/hooks/use-is-attended";
import { useIsForeground } from "#src/hooks/use-is-foreground";
import { useLiveQueries } from "#src/hooks/use-live-queries";
import { screenOf, useInbox, useMarkRead } from "#src/hooks/use-notifications";
import { usePorts } from "#src/hooks/use-ports";
import { usePushPermission } from "#src/hooks/use-push-permission";
import { useStayConnected } from "#src/hooks/use-realtime";
import { formatAnnouncement, PushBanner } from "#src/screens/notifications/push-banner";
import { buzz } from "#src/services/haptics";
import { startReadMarkSender } from "#src/services/read-marks";
import { startMessageSender } from "#src/services/send-messages";

/** From a request's chat, payment or receipt, this returns to the request without stacking a copy. */
function openNotification(notification, pathname) {
  const path = screenOf(notification);
  if (pathname.startsWith(`${path}/`)) router.dismissTo(path);
  else if (pathname !== path) router.push(path);
}

/** Keeps the signed-in app current, and shows its news as it comes. */
export function LiveUpdates() {
  useLiveQueries();
  useStayConnected();
  useSenders();
  useIdleTimer();
  useReadOnSight();
  return <Pushes />;
}

function useSenders() {
  const ports = usePorts();
  const queryClient = useQueryClient();
  useEffect(() => startMessageSender(ports), [ports]);
  useEffect(() => startReadMarkSender({ ...ports, queryClient }), [ports, queryClient]);
}

function Pushes() {
  const { push, notifier, alarm } = usePorts();
  const pathname = usePathname();
  const isForeground = useIsForeground();
  const isAllowed = usePushPermission().status === "granted";
  const [banner, setBanner] = useState(null);
  if (banner && banner.shownOn !== pathname) setBanner(null);

  const showNotification = useEffectEvent((notification) => {
    if (!isForeground) return notifier.show(notification);
    if (notification.is_emergency_lead) alarm.play();
    if (notification.type === "quote_received") buzz();
    // The current screen updates in place without a banner, which a screen reader would miss.
    if (screenOf(notification) === pathname) announceMessage(formatAnnouncement(notification));
    else setBanner({ notification, shownOn: pathname });
  });
  const openFromTray = useEffectEvent((notification) => openNotification(notification, pathname));
  useEffect(() => push.onMessage((notification) => showNotification(notification)), [push]);
  useEffect(() => notifier.onOpen((notification) => openFromTray(notification)), [notifier]);
  useEffect(() => {
    if (isAllowed) push.register();
  }, [push, isAllowed]);

  if (!banner) return null;
  return (
    <PushBanner
      key={banner.notification.id}
      notification={banner.notification}
      onOpen={() => openNotification(banner.notification, pathname)}
      onDismiss={() => setBanner(null)}
    />
  );
}

/** Whoever is looking at a request has had its news. */
function useReadOnSight() {
  const pathname = usePathname();
  const isAttended = useIsAttended();
  const markRead = useMarkRead();
  const inSight = useInbox()
    ?.items.filter((notification) => !notification.read && screenOf(notification) === pathname)
    .map(({ id }) => id)
    .join();

  useEffect(() => {
    if (inSight && isAttended) markRead(inSight.split(","));
  }, [inSight, isAttended, markRead]);
}
