import { describeRate, formatMoney, lineAmount } from "@fourways/domain/money";
import { readLines } from "@fourways/domain/quote-lines";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Fact } from "#src/components/facts";
import { Icon } from "#src/components/icon";
import { Column } from "#src/components/layout";
import { Tap } from "#src/components/tap";
import { Text } from "#src/components/text";
import { space, touch } from "#src/design/tokens";

import { LineFields } from "./line-fields.js";

const CAVEAT_NOTES = {
  straight_line:
    "Measured in a straight line. The road is longer, so enter the miles you'll drive.",
  approximate:
    "A straight line between approximate spots, so it could be miles off. Ask the driver, or enter the miles you'll drive.",
};

/**
 * The line at `index` of `typedLines`, as it will read on the quote. It opens by itself while it is
 * unfinished, and only a tap closes it.
 */
export function LineEditor({ control, typedLines, index, getCaveat, onRemove }) {
  const typed = typedLines[index];
  const { line } = readLines(typedLines.slice(0, index + 1))[index];
  const [isOpen, setOpen] = useState(false);
  if (!line && !isOpen) setOpen(true);

  const title = typed.preset ? typed.label : `Line ${index + 1}`;
  const caveat = getCaveat(typed);
  const amount = line ? formatMoney(lineAmount(line)) : "No price yet";

  return (
    <Column gap="none">
      <Tap
        label={`${typed.label || title}, ${amount}`}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.summary}
      >
        <Column grow>
          <Fact
            label={typed.label || title}
            caption={line && describeRate(line)}
            value={amount}
            tone={line ? "text" : "muted"}
          />
        </Column>
        <Icon name={isOpen ? "chevron-up" : "pencil"} tone="muted" size={16} />
      </Tap>
      {isOpen && (
        <Column gap="xs" style={styles.fields}>
          <LineFields
            {...{ control, title, typed, onRemove }}
            name={`line_items.${index}`}
            precedingLines={typedLines.slice(0, index)}
          />
        </Column>
      )}
      {caveat && (
        <Text variant="caption" tone="amber" style={styles.fields}>
          {CAVEAT_NOTES[caveat]}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: touch.min, flexDirection: "row", alignItems: "center", gap: space.xs },
  fields: { paddingBottom: space.xs },
});
