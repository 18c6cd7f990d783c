import { METERS_IN_A_MILE } from "@fourways/domain/flat-map";
import Constants from "expo-constants";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import NativeMap, { Circle, Marker, PROVIDER_GOOGLE } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";

import { MapMarker } from "#src/components/map-marker";
import { PlainMap } from "#src/components/plain-map";
import { getCircleStyle, mapColors, MARKER_CAPTION_SIZE, MARKER_SIZE } from "#src/design/map";
import { fromScreen, getMilesAcross } from "#src/design/map-frame";

const ANIMATION_MS = 250;
const CENTER = { x: 0.5, y: 0.5 };

const hasGoogleKey = Constants.expoConfig.extra.hasMapsKey[Platform.OS];

const paint = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

const NIGHT_STYLE = [
  paint("all", "geometry", mapColors.land),
  paint("all", "labels.text.fill", mapColors.label),
  paint("all", "labels.text.stroke", mapColors.land),
  paint("administrative", "geometry.stroke", mapColors.state),
  paint("water", "geometry", mapColors.water),
  paint("road", "geometry", mapColors.street),
  paint("road.highway", "geometry", mapColors.highway),
  paint("road.highway.controlled_access", "geometry", mapColors.interstate),
  { featureType: "poi", elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  { featureType: "transit", stylers: [{ visibility: "off" }] },
];

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function regionOf(frame) {
  const northeast = fromScreen(frame, { x: frame.width, y: 0 });
  return {
    ...coordinateOf(frame),
    latitudeDelta: 2 * (northeast.lat - frame.lat),
    longitudeDelta: 2 * (northeast.lng - frame.lng),
  };
}

function isSameRegion(a, b) {
  const tolerance = a.longitudeDelta / 200;
  return ["latitude", "longitude", "longitudeDelta"].every(
    (key) => Math.abs(a[key] - b[key]) < tolerance,
  );
}

function StreetMap({ frame, markers, circle, onPlace, onMove, onMoveEnd }) {
  const mapRef = useRef(null);
  const shownRegion = useRef(regionOf(frame));
  // `isGesture` is set only on Google's maps.
  const wasTouched = useRef(false);
  const [isReady, setReady] = useState(false);
  const isMotionReduced = useReducedMotion();

  const animateToFrame = useEffectEvent(() => {
    // A frame that only follows a drag must not interrupt the next drag.
    if (isSameRegion(regionOf(frame), shownRegion.current)) return;
    wasTouched.current = false;
    mapRef.current.animateToRegion(regionOf(frame), isMotionReduced ? 0 : ANIMATION_MS);
  });
  useEffect(() => {
    if (isReady) animateToFrame();
  }, [isReady, frame.lat, frame.lng, frame.scale, frame.key]);

  const toPoint = ({ latitude: lat, longitude: lng }) => ({
    lat,
    lng,
    milesAcross: getMilesAcross(lat, shownRegion.current.longitudeDelta),
  });

  function placePin({ nativeEvent: { coordinate, action } }) {
    if (action !== "marker-press") onPlace?.(toPoint(coordinate));
  }

  function startMove() {
    wasTouched.current = true;
    onMove?.();
  }

  function endMove(region, { isGesture }) {
    shownRegion.current = region;
    if (isGesture || wasTouched.current) onMoveEnd?.(toPoint(region));
    wasTouched.current = false;
  }

  const isMovable = Boolean(onPlace || onMove);
  const circleStyle = circle && getCircleStyle(circle);

  return (
    <NativeMap
      ref={mapRef}
      provider={hasGoogleKey ? PROVIDER_GOOGLE : undefined}
      customMapStyle={NIGHT_STYLE}
      userInterfaceStyle="dark"
      initialRegion={regionOf(frame)}
      onMapReady={() => setReady(true)}
      onPress={placePin}
      onPoiClick={placePin}
      onTouchMove={startMove}
      onRegionChangeComplete={endMove}
      scrollDuringRotateOrZoomEnabled={!onMoveEnd}
      scrollEnabled={isMovable}
      zoomEnabled={isMovable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      style={StyleSheet.absoluteFill}
    >
      {circle && (
        <Circle
          center={coordinateOf(circle)}
          radius={circle.miles * METERS_IN_A_MILE}
          strokeColor={circleStyle.stroke}
          fillColor={circleStyle.fill}
          lineDashPattern={circleStyle.dashPattern}
        />
      )}
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          accessibilityLabel={marker.label}
          coordinate={coordinateOf(marker)}
          anchor={CENTER}
          onPress={() => marker.onPress?.()}
        >
          <View collapsable={false} style={marker.caption && styles.captionRoom}>
            <MapMarker {...marker} />
          </View>
        </Marker>
      ))}
    </NativeMap>
  );
}

/**
 * The map port, a component that fills its parent:
 *
 *   frame     what to show (see design/map-frame); it moves only when that, or its `key`, changes
 *   markers   `[{ id, lat, lng, icon, tone, label, isStale?, caption?, onPress? }]`
 *   circle    `{ lat, lng, miles, isRough? }`: a service area, or where a truck roughly is
 *   onPlace({ lat, lng, milesAcross })   makes it pan and zoom, and is told of a tap
 *   onMove()   makes it pan and zoom, and is told when a finger does so
 *   onMoveEnd({ lat, lng, milesAcross })   is told its center once a finger has moved it
 *
 * Without a key, iOS shows the system's own map. Android has none, and Google's would crash.
 */
export const MapView = hasGoogleKey || Platform.OS === "ios" ? StreetMap : PlainMap;

const styles = StyleSheet.create({
  // A native marker is clipped to its view. Equal room on each side keeps the disc on the spot.
  captionRoom: {
    paddingHorizontal: (MARKER_CAPTION_SIZE.width - MARKER_SIZE) / 2,
    paddingVertical: MARKER_CAPTION_SIZE.height,
  },
});
