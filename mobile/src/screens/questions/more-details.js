import { useState } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "#src/components/icon";
import { Tap } from "#src/components/tap";
import { Text } from "#src/components/text";
import { space, touch } from "#src/design/tokens";

import { Question } from "./question.js";

/** The questions that seldom change a price. It opens by itself when one of them has an error. */
export function MoreDetails({ states }) {
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && states.some((state) => state.error)) setOpen(true);
  const answered = states.filter((state) => state.answer !== undefined).length;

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
        <Text variant="caption" align="right" grow>
          {answered > 0 ? `${answered} added` : "Optional"}
        </Text>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} tone="accent" />
      </Tap>
      {isOpen && states.map((state) => <Question key={state.question.key} state={state} />)}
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
