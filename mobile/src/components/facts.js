import { StyleSheet } from "react-native";

import { colors, radius, space } from "#src/design/tokens";

import { Icon } from "./icon.js";
import { Column, Row } from "./layout.js";
import { Text } from "./text.js";

/** A label on the left and its value on the right. */
export function Fact({ label, caption, value, tone }) {
  return (
    <Row align="flex-start" gap="md">
      <Column gap="none" grow>
        <Text tone="soft">{label}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Column>
      <Text weight="semibold" tone={tone} align="right" figures style={styles.value}>
        {value}
      </Text>
    </Row>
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
  value: { maxWidth: "62%" },
  tile: {
    flexGrow: 1,
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
});
