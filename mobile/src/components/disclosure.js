import { StyleSheet } from "react-native";

import { space, touch } from "#src/design/tokens";

import { Icon } from "./icon.js";
import { Tap } from "./tap.js";
import { Text } from "./text.js";

/** A link that shows and hides `children` below it. */
export const Disclosure = ({ label, caption, isOpen, onChange, children }) => (
  <>
    <Tap label={label} aria-expanded={isOpen} onPress={() => onChange(!isOpen)} style={styles.row}>
      <Text variant="label" tone="accent">
        {label}
      </Text>
      <Text variant="caption" align="right" grow>
        {caption}
      </Text>
      <Icon name={isOpen ? "chevron-up" : "chevron-down"} tone="accent" />
    </Tap>
    {isOpen && children}
  </>
);

const styles = StyleSheet.create({
  row: {
    minHeight: touch.min,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    marginVertical: -space.xs,
  },
});
