import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Column, Row } from "#src/components/layout";
import { Tap } from "#src/components/tap";
import { Text } from "#src/components/text";
import { dotted, formatAge } from "#src/design/format";
import { colors, radius, space, touch } from "#src/design/tokens";
import { screenOf } from "#src/hooks/use-notifications";

import { NotificationBadge } from "./notification-badge.js";

export const HistoryRow = memo(function HistoryRow({ item: notification, isNew, now }) {
  const { title, body } = notification;
  // A lead's title already names its service.
  const service = notification.type !== "new_lead" && notification.service_label;
  const about = dotted(service, formatAge(notification.created_at, now));

  return (
    <Tap
      label={[isNew && "New", title, body, about].filter(Boolean).join(", ")}
      onPress={() => router.push(screenOf(notification))}
      style={styles.row}
    >
      <NotificationBadge notification={notification} />
      <Row align="flex-start" gap="xs" grow style={styles.words}>
        <Column gap="none" grow>
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="label" weight="medium" tone="soft" numberOfLines={3}>
            {body}
          </Text>
          <Text variant="caption">{about}</Text>
        </Column>
        <View style={[styles.dot, isNew && styles.lit]} />
      </Row>
    </Tap>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: touch.min, flexDirection: "row", gap: space.sm },
  words: { paddingBottom: space.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: radius.round },
  lit: { backgroundColor: colors.accent },
});
