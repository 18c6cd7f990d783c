import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { colors, gradients, radius, space, tint } from "#src/design/tokens";

import { Tap } from "./tap.js";

/**
 * The glass card. `leading` marks the one that matters most, `tone` outlines it in a meaning, and
 * `selected` fills it. With `onPress` and `label` it is a button.
 */
export function Panel({ leading, tone, selected, style, children, ...rest }) {
  const Frame = rest.onPress ? Tap : View;
  const outline = selected ? "accent" : tone;
  return (
    <Frame
      testID={leading ? "leading-card" : undefined}
      style={[
        styles.panel,
        leading && styles.leading,
        outline && { borderColor: tint(outline, 0.55) },
        selected && styles.selected,
        style,
      ]}
      {...rest}
    >
      {!selected && <PanelFill />}
      {children}
    </Frame>
  );
}

const PanelFill = memo(function PanelFill() {
  return (
    <LinearGradient colors={gradients.panel} style={[StyleSheet.absoluteFill, styles.behind]} />
  );
});

const styles = StyleSheet.create({
  panel: {
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.panel,
    overflow: "hidden",
  },
  behind: { zIndex: -1 },
  leading: { borderColor: colors.leadingBorder, borderRadius: radius.leading },
  selected: { backgroundColor: tint("accent", 0.11) },
});
