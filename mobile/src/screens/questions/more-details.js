import { useState } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "#src/components/icon";
import { Tap } from "#src/components/tap";
import { Text } from "#src/components/text";
import { space, touch } from "#src/design/tokens";

/** Folds `questions` away behind their names. It opens by itself when one of them `needsLook`. */
export function MoreDetails({ questions, needsLook, children }) {
  const [isOpen, setOpen] = useState(false);
  if (needsLook && !isOpen) setOpen(true);

  return (
    <>
      <Tap
        label="More details"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.row}
      >
        <Text variant="label" tone="accent">
          More details
        </Text>
        <Text variant="caption" numberOfLines={1} grow>
          {isOpen ? "All optional" : questions.map((question) => question.label).join(" · ")}
        </Text>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} tone="accent" />
      </Tap>
      {isOpen && children}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touch.min,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    marginVertical: -space.xs,
  },
});
