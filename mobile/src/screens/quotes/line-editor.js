import { describeRate, formatMoney, lineAmount } from "@fourways/domain/money";
import { isCallout, readLine } from "@fourways/domain/quote-form";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { IconButton } from "#src/components/button";
import { Fact } from "#src/components/facts";
import { Icon } from "#src/components/icon";
import { Column, Row } from "#src/components/layout";
import { Tap } from "#src/components/tap";
import { Text } from "#src/components/text";
import { FormField, MoneyField } from "#src/components/text-field";
import { space, touch } from "#src/design/tokens";

/** A line reads as it will on the quote, and opens for editing. One that lacks something stays open. */
export function LineEditor({ control, index, isStraightLine, onRemove }) {
  const name = `line_items.${index}`;
  const typed = useWatch({ control, name });
  const line = readLine(typed);
  const [wasOpened, setOpened] = useState(!line);
  const isOpen = wasOpened || !line;
  const title = typed.preset ? typed.label : `Line ${index + 1}`;
  const amount = line ? formatMoney(lineAmount(line)) : "No price yet";

  return (
    <Column gap="none">
      <Tap
        label={`${typed.label || title}, ${amount}`}
        aria-expanded={isOpen}
        onPress={() => setOpened(!isOpen)}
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
      {isStraightLine(typed) && (
        <Text variant="caption" tone="amber" style={styles.fields}>
          Measured in a straight line. The road is longer, so enter the miles you&apos;ll drive.
        </Text>
      )}
      {isOpen && (
        <Column gap="xs" style={styles.fields}>
          {!typed.preset && (
            <FormField
              control={control}
              name={`${name}.label`}
              label={`${title} name`}
              hideLabel
              placeholder="What it's for"
            />
          )}
          <Row gap="xs" align="flex-start">
            {isCallout(typed) ? (
              <Text variant="caption" grow>
                Your callout fee is set in your profile.
              </Text>
            ) : (
              <>
                <FormField
                  control={control}
                  name={`${name}.quantity`}
                  label={`${title} quantity`}
                  hideLabel
                  hint="Quantity"
                  inputMode="decimal"
                  style={styles.quantity}
                />
                <MoneyField
                  control={control}
                  name={`${name}.rate_cents`}
                  label={`${title} rate`}
                  hideLabel
                  hint={typed.unit ? `Rate per ${typed.unit}` : "Rate"}
                  style={styles.rate}
                />
              </>
            )}
            <IconButton
              icon="trash-2"
              label={`Remove ${title}`}
              tone="danger"
              onPress={onRemove}
              style={styles.remove}
            />
          </Row>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: touch.min, flexDirection: "row", alignItems: "center", gap: space.xs },
  fields: { paddingBottom: space.xs },
  quantity: { flex: 2 },
  rate: { flex: 3 },
  // Centers the button on the taller inputs.
  remove: { marginTop: 3 },
});
