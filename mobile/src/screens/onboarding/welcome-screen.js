import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { BrandMark } from "#src/components/brand-mark";
import { Button } from "#src/components/button";
import { Column } from "#src/components/layout";
import { Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { Screen } from "#src/components/screen";
import { Text } from "#src/components/text";
import { useIsNarrow } from "#src/design/breakpoints";
import { radius, space, tint } from "#src/design/tokens";

const PITCH = [
  {
    icon: "map-pin",
    title: "Post where you are",
    caption: "Nearby providers hear about it at once",
  },
  {
    icon: "badge-check",
    iconTone: "success",
    title: "Pick price, time and rating",
    caption: "No charge grows without your approval",
  },
  {
    icon: "receipt-text",
    iconTone: "violet",
    title: "Pay when the job is done",
    caption: "With a receipt for your carrier",
  },
];

export function WelcomeScreen() {
  const isNarrow = useIsNarrow();
  return (
    <Screen
      footer={
        <>
          <Button label="Sign in" onPress={() => router.navigate("/sign-in")} />
          <Text variant="caption" align="center">
            New here? The same button sets you up.
          </Text>
        </>
      }
    >
      <View style={styles.above} />
      <Column align="center" gap="xxs">
        <View style={styles.glow}>
          <BrandMark size={76} />
        </View>
        <Text role="heading" variant="amount">
          Fourways
        </Text>
        <Text variant="heading" weight="medium" tone="soft" align="center">
          {"Broken down? Get firm prices\nfrom providers near your truck."}
        </Text>
      </Column>
      <Panel leading style={styles.pitch}>
        {PITCH.map(({ caption, ...point }) => (
          <Summary key={point.title} caption={!isNarrow && caption} {...point} />
        ))}
      </Panel>
      <View style={styles.below} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  above: { flexGrow: 1 },
  below: { flexGrow: 2 },
  glow: {
    marginBottom: space.lg,
    borderRadius: radius.leading,
    boxShadow: `0 0 56px 6px ${tint("accent", 0.24)}`,
  },
  pitch: { gap: space.lg, marginTop: space.lg },
});
