import { StyleSheet } from "react-native";

import { colors, radius, space, touch } from "#src/design/tokens";

import { Icon } from "./icon.js";
import { Row } from "./layout.js";
import { Tap } from "./tap.js";
import { Text } from "./text.js";

/** Two or three `{ value, label, icon?, tone? }` options side by side, of which one is on. */
export function Segmented({ label, options, value, onChange }) {
  return (
    <Row role="radiogroup" aria-label={label} gap="xxs" wrap style={styles.track}>
      {options.map((option) => {
        const isOn = option.value === value;
        const tone = isOn ? "ink" : "soft";
        return (
          <Tap
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isOn}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isOn && { backgroundColor: colors[option.tone ?? "accent"] }]}
          >
            {option.icon && <Icon name={option.icon} tone={tone} size={18} />}
            <Text variant="heading" tone={tone}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: space.xxs, borderRadius: radius.panel, backgroundColor: colors.control },
  segment: {
    flexGrow: 1,
    minHeight: touch.min,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
});
