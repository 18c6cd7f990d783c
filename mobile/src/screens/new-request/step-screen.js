import { createContext, use } from "react";
import { StyleSheet, View } from "react-native";

import { Header } from "#src/components/header";
import { Row } from "#src/components/layout";
import { Screen } from "#src/components/screen";
import { Text } from "#src/components/text";
import { colors, radius, tint } from "#src/design/tokens";
import { STEP } from "#src/state/request-draft";

const STEPS = Object.values(STEP);

/** What the form shares between its steps: `{ step, formTitle, onBack, picker }`. */
export const StepFrame = createContext(null);

/** The frame of one step of New Request. `title` is its question; the rest goes to Screen. */
export function StepScreen({ title, children, ...screen }) {
  const { step, formTitle, onBack } = use(StepFrame);
  const header = (
    <>
      <Header title={formTitle} subtitle={`Step ${step} of ${STEPS.length}`} onBack={onBack} />
      <Row aria-hidden gap="xs">
        {STEPS.map((each) => (
          <View key={each} style={[styles.segment, each <= step && styles.reached]} />
        ))}
      </Row>
    </>
  );

  return (
    <Screen header={header} {...screen}>
      {title && (
        <Text role="heading" variant="title">
          {title}
        </Text>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 4, borderRadius: radius.round, backgroundColor: tint("text", 0.12) },
  reached: { backgroundColor: colors.accent },
});
