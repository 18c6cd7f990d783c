import { formatMoney } from "@fourways/domain/money";
import { StyleSheet, View } from "react-native";

import { Column, Row } from "#src/components/layout";
import { Pill } from "#src/components/pill";
import { Text } from "#src/components/text";
import { StepDot } from "#src/components/timeline";
import { colors, space } from "#src/design/tokens";

/** Lays out the result of `listDisputeSteps`. */
export const DisputeSteps = ({ steps, formatTime }) => (
  <Column role="list" gap="none">
    {steps.map((step, index) => (
      <Step
        key={index}
        {...step}
        time={step.time && formatTime(step.time)}
        isLast={index === steps.length - 1}
      />
    ))}
  </Column>
);

const Step = ({ title, time, quote, text, refundedCents, isLast }) => (
  <Row role="listitem" align="stretch">
    <Column gap="none" align="center">
      <StepDot state={time ? "done" : "current"} />
      {!isLast && <View style={styles.connector} />}
    </Column>
    <Column gap="xxs" grow style={!isLast && styles.spaced}>
      <Row gap="none" justify="space-between" wrap>
        <Text weight="semibold" style={styles.title}>
          {title}
        </Text>
        {time && <Text variant="caption">{time}</Text>}
      </Row>
      {(quote || text) && (
        <Text variant="label" weight="medium" tone="soft">
          {[quote && `“${quote}”`, text].filter(Boolean).join("\n")}
        </Text>
      )}
      {refundedCents > 0 && (
        <Row>
          <Pill label={`${formatMoney(refundedCents)} refunded`} tone="success" icon="banknote" />
        </Row>
      )}
    </Column>
  </Row>
);

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2, backgroundColor: colors.accent },
  spaced: { paddingBottom: space.md },
  title: { flexShrink: 1, paddingRight: space.xs },
});
