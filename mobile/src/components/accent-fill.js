import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { StyleSheet } from "react-native";

import { gradients } from "#src/design/tokens";

/** Fills its parent, which clips it, with the gradient that marks the next step. */
export const AccentFill = memo(function AccentFill() {
  return (
    <LinearGradient
      colors={gradients.accent}
      start={[0, 0.5]}
      end={[1, 0.5]}
      style={StyleSheet.absoluteFill}
    />
  );
});
