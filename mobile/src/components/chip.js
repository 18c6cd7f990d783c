import { StyleSheet } from "react-native";

import { colors, radius, space, tint, touch } from "#src/design/tokens";

import { Icon } from "./icon.js";
import { Row } from "./layout.js";
import { Tap } from "./tap.js";
import { Text } from "./text.js";

/**
 * `role` is "radio" for single selection, "checkbox" for multiple selection, or "button" for an
 * action. Chips fill their row, which maximizes each touch target, unless `grow` is false.
 */
export function Chip({
  label,
  spokenLabel = label,
  icon,
  selected = false,
  role = "radio",
  grow = true,
  style,
  ...rest
}) {
  return (
    <Tap
      label={spokenLabel}
      role={role}
      aria-checked={role === "button" ? undefined : selected}
      style={[styles.chip, grow && styles.grow, selected && styles.selected, style]}
      {...rest}
    >
      {icon && <Icon name={icon} tone={selected ? "accent" : "soft"} size={18} />}
      <Text variant="label" tone={selected ? "text" : "soft"} align="center" style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

export const ChipGroup = ({ label, ...rest }) => (
  <Row role="group" aria-label={label} gap="xs" wrap {...rest} />
);

const styles = StyleSheet.create({
  chip: {
    minHeight: touch.min,
    minWidth: touch.min,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
  grow: { flexGrow: 1, paddingHorizontal: space.xs },
  selected: { borderColor: tint("accent", 0.65), backgroundColor: tint("accent", 0.14) },
  label: { flexShrink: 1 },
});
