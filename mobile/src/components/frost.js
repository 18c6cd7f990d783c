import { BlurView } from "expo-blur";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { tint } from "#src/design/tokens";

/** The backing of whatever floats. It is dense enough to read on where there is no blur. */
export const Frost = memo(function Frost() {
  return (
    <BlurView tint="dark" intensity={60} style={StyleSheet.absoluteFill}>
      <View style={{ flex: 1, backgroundColor: tint("sheet", 0.95) }} />
    </BlurView>
  );
});
