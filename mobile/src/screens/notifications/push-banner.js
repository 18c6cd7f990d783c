import { SECOND } from "@fourways/domain/time";
import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "#src/components/icon";
import { Column } from "#src/components/layout";
import { Tap } from "#src/components/tap";
import { Text } from "#src/components/text";
import { colors, radius, space, touch } from "#src/design/tokens";

import { NotificationBadge } from "./notification-badge.js";

const SHOWN_FOR = 4 * SECOND;

export function PushBanner({ notification, onOpen, onDismiss }) {
  const top = useSafeAreaInsets().top + space.xs;
  const spoken = `${notification.title}. ${notification.body}`;

  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spoken);
    const timer = setTimeout(() => dismiss(), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [spoken]);

  return (
    <Animated.View entering={FadeInUp.duration(180)} style={[styles.banner, { top }]}>
      <Tap label={`Notification: ${spoken}`} onPress={onOpen} style={styles.news}>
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
