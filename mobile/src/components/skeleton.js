import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { radius, space, tint } from "#src/design/tokens";

import { Column, Row } from "./layout.js";
import { Panel } from "./panel.js";

function Pulse({ children }) {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)),
    [opacity],
  );
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** A placeholder for `rows` list rows, each followed by `lineCount` lines of text. */
export const Skeleton = ({ rows = 3, lineCount = 0 }) => (
  <Pulse>
    {Array.from({ length: rows }, (_, rowIndex) => (
      <Panel key={rowIndex} style={styles.row}>
        <Row>
          <View style={styles.icon} />
          <Column gap="xs" grow>
            <View style={[styles.line, styles.title]} />
            <View style={[styles.line, styles.caption]} />
          </Column>
        </Row>
        {Array.from({ length: lineCount }, (_, lineIndex) => (
          <View key={lineIndex} style={styles.line} />
        ))}
      </Panel>
    ))}
  </Pulse>
);

/** A placeholder for a map or a photo. */
export const ImageSkeleton = ({ height }) => (
  <Pulse>
    <Panel style={{ height }} />
  </Pulse>
);

const shape = { borderRadius: radius.round, backgroundColor: tint("track", 0.55) };

const styles = StyleSheet.create({
  list: { gap: space.sm },
  row: { padding: space.sm },
  icon: { ...shape, width: 44, height: 44 },
  line: { ...shape, height: 10 },
  title: { width: "45%", height: 14 },
  caption: { width: "70%" },
});
