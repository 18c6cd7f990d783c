import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { colors, radius, space } from "#src/design/tokens";

import { Button } from "./button.js";
import { IconBadge } from "./icon.js";
import { Column } from "./layout.js";
import { Text } from "./text.js";

export function Skeleton({ rows = 3, height = 72 }) {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)),
    [opacity],
  );
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.bones, pulse]}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.bone, { height }]} />
      ))}
    </Animated.View>
  );
}

/** `children` are the next step, usually a button. */
export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <Column align="center" style={styles.empty}>
      <IconBadge name={icon} tone={tone} size={64} />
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
  bones: { gap: space.sm },
  bone: { borderRadius: radius.panel, backgroundColor: colors.control },
  empty: { paddingVertical: space.xl, paddingHorizontal: space.md },
});
