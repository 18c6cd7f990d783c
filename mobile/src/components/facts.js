import { StyleSheet } from "react-native";

import { colors, radius, space } from "#src/design/tokens";

import { Icon } from "./icon.js";
import { Column, Row } from "./layout.js";
import { Text } from "./text.js";

/** A left-aligned `label` and a right-aligned `value`. The longer of the two wraps. */
export function Fact({ label, caption, value, tone }) {
  const isLabelLonger = label.length > value.length;
  return (
    <Column gap="none">
      <Row align="flex-start">
        <Text tone="soft" grow={isLabelLonger} style={!isLabelLonger && styles.shorterText}>
          {label}
        </Text>
        <Text
          weight="semibold"
          tone={tone}
          align="right"
          figures
          grow={!isLabelLonger}
          style={isLabelLonger && styles.shorterText}
        >
          {value}
        </Text>
      </Row>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Column>
  );
}

/** One figure in a row of tiles. */
export function Stat({ icon, iconTone = "accent", value, label }) {
  return (
    <Column gap="xxs" style={styles.tile}>
      {icon && <Icon name={icon} tone={iconTone} size={18} />}
      <Text weight="semibold">{value}</Text>
      <Text variant="caption">{label}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  shorterText: { maxWidth: "55%" },
  tile: {
    flexGrow: 1,
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
});
