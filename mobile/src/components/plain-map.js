import { MILES_IN_A_DEGREE } from "@fourways/domain/flat-map";
import { Pressable, StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { getCircleStyle, mapColors, MARKER_SIZE } from "#src/design/map";
import { fromScreen, toScreen } from "#src/design/map-frame";

import { MapMarker } from "./map-marker.js";
import { Tap } from "./tap.js";

const RING_RADII = [50, 100, 150, 200];

function PlacedMarker({ frame, marker }) {
  const { x, y } = toScreen(frame, marker);
  const spot = { position: "absolute", left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 };
  const face = <MapMarker {...marker} />;
  return marker.onPress ? (
    <Tap label={marker.label} onPress={marker.onPress} style={spot}>
      {face}
    </Tap>
  ) : (
    <View role="img" aria-label={marker.label} style={[spot, styles.untouchable]}>
      {face}
    </View>
  );
}

/** A MapView with no land on it: markers on range rings, where a tap still places the pin. */
export function PlainMap({ frame, markers, circle, onPlace }) {
  const center = circle && toScreen(frame, circle);
  const circleStyle = circle && getCircleStyle(circle);
  const place = ({ nativeEvent }) =>
    onPlace({
      ...fromScreen(frame, { x: nativeEvent.locationX, y: nativeEvent.locationY }),
      milesAcross: (frame.width / frame.scale) * MILES_IN_A_DEGREE,
    });

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={frame.width} height={frame.height}>
        {RING_RADII.map((r) => (
          <Circle key={r} cx="50%" cy="50%" r={r} fill="none" stroke={mapColors.county} />
        ))}
        {circle && (
          <Circle
            cx={center.x}
            cy={center.y}
            r={(circle.miles / MILES_IN_A_DEGREE) * frame.scale}
            fill={circleStyle.fill}
            stroke={circleStyle.stroke}
            strokeDasharray={circleStyle.dashPattern}
          />
        )}
      </Svg>
      {onPlace && (
        <Pressable aria-label="Place the pin" onPress={place} style={StyleSheet.absoluteFill} />
      )}
      {markers.map((marker) => (
        <PlacedMarker key={marker.id} frame={frame} marker={marker} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: "none" } });
