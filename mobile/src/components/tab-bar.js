import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { colors, gradients, radius, space, tabBarHeight, tint, touch } from "#src/design/tokens";

import { Frost } from "./frost.js";
import { Icon } from "./icon.js";
import { CountBadge } from "./pill.js";
import { useFootMargin } from "./screen.js";
import { Tap } from "./tap.js";
import { Text } from "./text.js";

/** The floating bar. Each tab is `{ name, label, icon, count? }`. */
export function TabBar({ tabs, current, onSelect }) {
  const paddingBottom = useFootMargin();
  return (
    <LinearGradient colors={gradients.bottomFade} style={[styles.backdrop, { paddingBottom }]}>
      <View role="tablist" style={styles.bar}>
        <Frost />
        {tabs.map((tab) => (
          <Tab
            key={tab.name}
            {...tab}
            isCurrent={tab.name === current}
            isEven={tabs.length <= 3}
            onSelect={onSelect}
          />
        ))}
      </View>
    </LinearGradient>
  );
}

const Tab = memo(function Tab({ name, label, icon, count, isCurrent, isEven, onSelect }) {
  const tone = isCurrent ? "text" : "muted";
  return (
    <Tap
      role="tab"
      label={count ? `${label}, ${count} unread` : label}
      aria-selected={isCurrent}
      onPress={() => onSelect(name)}
      style={[styles.tab, isEven && styles.evenTab, isCurrent && styles.current]}
    >
      <View>
        <Icon name={icon} tone={tone} />
        <CountBadge count={count} style={styles.count} />
      </View>
      <Text variant="tiny" tone={tone} allowFontScaling={false}>
        {label}
      </Text>
    </Tap>
  );
});

const styles = StyleSheet.create({
  // Hides the content that would scroll into view between the bar and the bottom edge.
  backdrop: { position: "absolute", left: 0, right: 0, bottom: 0, alignItems: "center" },
  bar: {
    width: "93%",
    height: tabBarHeight,
    flexDirection: "row",
    padding: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.leading,
    overflow: "hidden",
  },
  tab: {
    flexGrow: 1,
    minWidth: touch.min,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radius.panel,
  },
  evenTab: { flexBasis: 0 },
  current: { backgroundColor: tint("accent", 0.16) },
  count: { position: "absolute", top: -6, left: space.sm },
});
