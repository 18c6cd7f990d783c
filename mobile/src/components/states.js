import { StyleSheet, View } from "react-native";

import { radius, space, tint } from "#src/design/tokens";

import { Button } from "./button.js";
import { IconBadge } from "./icon.js";
import { Column } from "./layout.js";
import { Skeleton } from "./skeleton.js";
import { Text } from "./text.js";

/** Centers itself in the available height. `children` are the next action, usually a button. */
export function EmptyState({ icon, tone = "accent", title, message, children }) {
  return (
    <Column gap="md" align="center" justify="center" style={styles.empty}>
      <View
        style={[styles.halo, { borderColor: tint(tone, 0.14), backgroundColor: tint(tone, 0.04) }]}
      >
        <IconBadge name={icon} tone={tone} size={60} />
      </View>
      <Column gap="xxs">
        <Text variant="section" align="center">
          {title}
        </Text>
        <Text tone="muted" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

/** What stands in for a react-query result that has no data yet: a skeleton, or why not. */
export function QueryFallback({ query, ...skeleton }) {
  if (!query.isError) return <Skeleton {...skeleton} />;
  const isOffline = query.error.code === "offline";
  return (
    <EmptyState
      icon={isOffline ? "wifi-off" : "circle-alert"}
      tone={isOffline ? "amber" : "danger"}
      title={isOffline ? "Not saved on this phone yet" : "Couldn't load this"}
      message={query.error.message}
    >
      <Button
        label="Retry"
        icon="refresh-cw"
        variant="secondary"
        size="compact"
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingVertical: space.md, paddingHorizontal: space.xs },
  halo: { padding: space.xs, borderWidth: 1, borderRadius: radius.round },
});
