import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { formatRating } from "#src/design/format";
import { colors, radius, space, tint } from "#src/design/tokens";

import { Icon } from "./icon.js";
import { Row } from "./layout.js";
import { Text } from "./text.js";

export const Pill = memo(function Pill({ label, tone = "accent", icon, filledIcon }) {
  return (
    <Row gap="xxs" style={[styles.pill, { backgroundColor: tint(tone, 0.13) }]}>
      {icon && <Icon name={icon} tone={tone} size={14} filled={filledIcon} />}
      <Text variant="caption" weight="semibold" tone={tone}>
        {label}
      </Text>
    </Row>
  );
});

/** Shows nothing for a provider with no ratings, which is not the same as a bad one. */
export const RatingPill = ({ provider }) =>
  provider.rating_count > 0 && (
    <Pill label={formatRating(provider)} tone="amber" icon="star" filledIcon />
  );

export function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.count, style]}>
      <Text variant="tiny" weight="bold" tone="ink" maxFontSizeMultiplier={1.2}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.round, paddingHorizontal: 10, paddingVertical: 3 },
  count: {
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: space.xxs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.amber,
  },
});
