import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { Circle, Path, Svg } from "react-native-svg";

import { colors } from "#src/design/tokens";

import { IconBadge } from "./icon.js";

const SIZE = 68;
const TURN = { duration: 2800, easing: Easing.linear };
// Sectors that share their leading edge, so that the beam fades behind it.
const BEAM = [20, 45, 70, 90].map((degrees) => {
  const angle = (degrees * Math.PI) / 180;
  return `M0 0V-33A33 33 0 0 0 ${-33 * Math.sin(angle)} ${-33 * Math.cos(angle).toFixed(4)}Z`;
});

/** Turns for as long as a request is looking for providers. */
export function Radar() {
  const degrees = useSharedValue(0);
  useEffect(() => degrees.set(withRepeat(withTiming(360, TURN), -1)), [degrees]);
  const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));

  return (
    <View aria-hidden style={styles.radar}>
      <Animated.View style={[StyleSheet.absoluteFill, turning]}>
        <Svg width={SIZE} height={SIZE} viewBox="-34 -34 68 68">
          <Circle r={33} fill="none" stroke={colors.accent} strokeOpacity={0.35} />
          {BEAM.map((sector) => (
            <Path key={sector} d={sector} fill={colors.accent} fillOpacity={0.1} />
          ))}
        </Svg>
      </Animated.View>
      <IconBadge name="truck" size={36} />
    </View>
  );
}

const styles = StyleSheet.create({
  radar: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
});
