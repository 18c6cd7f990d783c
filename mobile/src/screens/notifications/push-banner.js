import { SECOND } from "@fourways/domain/time";
import { useEffect, useEffectEvent } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "#src/components/announce";
import { Icon } from "#src/components/icon";
import { Column } from "#src/components/layout";
import { Tap } from "#src/components/tap";
import { Text } from "#src/components/text";
import { colors, radius, space, touch } from "#src/design/tokens";

import { NotificationBadge } from "./notification-badge.js";

const DISPLAY_DURATION = 4 * SECOND;
const EMERGENCY_DISPLAY_DURATION = 10 * SECOND;

export const formatAnnouncement = ({ title, body }) => `${title}. ${body}`;

export function PushBanner({ notification, onOpen, onDismiss }) {
  const top = useSafeAreaInsets().top + space.xs;
  const announcement = formatAnnouncement(notification);
  useAnnouncement(announcement);

  const isEmergency = notification.is_emergency_lead;
  const duration = isEmergency ? EMERGENCY_DISPLAY_DURATION : DISPLAY_DURATION;
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const timer = setTimeout(() => dismiss(), duration);
    return () => clearTimeout(timer);
  }, [duration]);

  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      style={[styles.banner, isEmergency && styles.emergency, { top }]}
    >
      <Tap label={`Notification: ${announcement}`} onPress={onOpen} style={styles.news}>
        <NotificationBadge notification={notification} />
        <Column gap="none" grow>
          <Text variant="heading" numberOfLines={2}>
            {notification.title}
          </Text>
          <Text variant="label" weight="medium" tone="soft" numberOfLines={2}>
            {notification.body}
          </Text>
        </Column>
      </Tap>
      <Tap label="Dismiss notification" onPress={onDismiss} style={styles.dismiss}>
        <Icon name="x" tone="muted" />
      </Tap>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    left: space.sm,
    right: space.sm,
    flexDirection: "row",
    borderWidth: 1,
    borderColor: colors.leadingBorder,
    borderRadius: radius.leading,
    backgroundColor: colors.sheet,
    boxShadow: `0 10px 28px ${colors.scrim}`,
  },
  emergency: { borderWidth: 2, borderColor: colors.amber },
  news: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: space.sm,
    paddingRight: 0,
  },
  dismiss: { width: touch.min, alignItems: "center", justifyContent: "center" },
});
