import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Column, Row } from "#src/components/layout";
import { Tap } from "#src/components/tap";
import { Text } from "#src/components/text";
import { formatAge } from "#src/design/format";
import { colors, radius, space, touch } from "#src/design/tokens";
import { screenOf } from "#src/hooks/use-notifications";

import { NotificationBadge } from "./notification-badge.js";

export function HistoryRow({ item: notification, now }) {
  const { title, body, isNew } = notification;
  const age = formatAge(notification.created_at, now);

  return (
    <Tap
      label={[isNew && "New", title, body, age].filter(Boolean).join(", ")}
      onPress={() => router.push(screenOf(notification))}
      style={styles.row}
    >
      <NotificationBadge notification={notification} />
      <Row align="flex-start" gap="xs" grow style={styles.words}>
        <Column gap="none" grow>
          <Text weight="semibold" tone={isNew ? "text" : "soft"} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="label" weight="medium" tone={isNew ? "soft" : "muted"} numberOfLines={3}>
            {body}
          </Text>
        </Column>
        <Column gap="xs" align="flex-end" style={styles.age}>
          <Text variant="caption">{age}</Text>
          {isNew && <View style={styles.dot} />}
        </Column>
      </Row>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: touch.min, flexDirection: "row", gap: space.sm },
  words: { paddingBottom: space.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
  age: { paddingTop: 2 },
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.accent },
});
