import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "#src/components/text";
import { mapColors } from "#src/design/map";
import { frameOfCircle, frameOfCountry, frameOfPoints } from "#src/design/map-frame";
import { colors, radius, space, tint } from "#src/design/tokens";
import { usePorts } from "#src/hooks/use-ports";

import { SteadyMap } from "./steady-map.js";

const NEIGHBORHOOD_MILES = 21;

/** A view's size. A screen behind another can measure zero, and then keeps the size that it had. */
function useSize() {
  const [size, setSize] = useState(null);
  const onLayout = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && setSize({ width: layout.width, height: layout.height });
  return [size, onLayout];
}

function frameFor(size, { points, circle, milesAcross, corner }) {
  const fitsCircle = circle && points.length <= 1 && !milesAcross;
  if (fitsCircle) return frameOfCircle(size, { ...circle, ...points[0] }, corner);
  if (points.length === 0) return frameOfCountry(size);
  return frameOfPoints(size, points, { milesAcross: milesAcross ?? NEIGHBORHOOD_MILES, corner });
}

/**
 * A map with one fact in its corner. It fits its markers, or the circle around a lone one, or else
 * the country; a `center` stays in its very middle. One that `isLive` has markers that move. For
 * `onPlace` and `onMoveEnd`, see device/map-view.
 */
export function MapCard({
  markers = [],
  circle,
  badge,
  height = 190,
  milesAcross,
  center,
  isLive,
  onPlace,
  onMoveEnd,
  style,
  children,
}) {
  const { MapView } = usePorts();
  const [size, measure] = useSize();
  const [corner, measureCorner] = useSize();

  const shown = (center ? [center] : [...markers, circle?.isRough && circle]).filter(Boolean);
  const points = shown.map(({ lat, lng }) => ({ lat, lng }));
  const coveredCorner = badge && !center ? corner : undefined;
  const frame = size && frameFor(size, { points, circle, milesAcross, corner: coveredCorner });

  return (
    <View role="group" aria-label="Map" onLayout={measure} style={[styles.card, { height }, style]}>
      {size && isLive && <SteadyMap size={size} corner={coveredCorner} markers={markers} />}
      {frame && !isLive && <MapView {...{ frame, markers, circle, onPlace, onMoveEnd }} />}
      {badge && (
        <View onLayout={measureCorner} style={styles.corner}>
          <View style={styles.badge}>
            <Text variant="heading" maxFontSizeMultiplier={1.3}>
              {badge.title}
            </Text>
            {badge.caption && (
              <Text variant="caption" tone="soft" maxFontSizeMultiplier={1.3}>
                {badge.caption}
              </Text>
            )}
          </View>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: colors.leadingBorder,
    borderRadius: radius.leading,
    backgroundColor: mapColors.land,
    overflow: "hidden",
  },
  corner: {
    position: "absolute",
    top: 0,
    right: 0,
    paddingTop: 10,
    paddingRight: 10,
    pointerEvents: "none",
  },
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.panel,
    backgroundColor: tint("page", 0.88),
  },
});
