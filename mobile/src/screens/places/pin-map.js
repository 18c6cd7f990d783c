import { METERS_IN_A_MILE } from "@fourways/domain/flat-map";
import { milesBetween } from "@fourways/domain/geo";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "#src/components/icon";
import { Row } from "#src/components/layout";
import { MapMarker } from "#src/components/map-marker";
import { Tap } from "#src/components/tap";
import { MARKER_SIZE } from "#src/design/map";
import { colors, radius, space, tint, touch } from "#src/design/tokens";

import { MapCard } from "./map-card.js";

const SHORT_SCREEN = 700;
const MILES_ACROSS = [0.4, 1.5, 5, 15, 60, 250, 1000];
const TOWN_MILES_ACROSS = 15;
const REGION_MILES_ACROSS = 250;
// A pinch can shift the center by up to this share of the map's width without moving the pin.
const PINCH_DRIFT_SHARE = 0.01;

const ZoomButton = ({ icon, ...tap }) => (
  <Tap isRepeatable style={styles.target} {...tap}>
    <View style={styles.disc}>
      <Icon name={icon} size={18} />
    </View>
  </Tap>
);

/**
 * The map that moves under the pin of a `picker` (see usePin), ringed by `radiusMiles` or else by the
 * doubt of a rough fix. Its buttons zoom, since a gloved hand cannot pinch.
 */
export function PinMap({ picker: { pin, jumpCount, place }, marker, radiusMiles, badge }) {
  const screenHeight = useWindowDimensions().height;
  const ringMiles = radiusMiles ?? (pin?.isApproximate && pin.accuracy / METERS_IN_A_MILE);

  // A chosen zoom lasts until the map is sent somewhere else, or the radius changes.
  const [zoom, setZoom] = useState(null);
  const setMilesAcross = (milesAcross) => setZoom({ milesAcross, jumpCount, radiusMiles });
  const isChosen = zoom?.jumpCount === jumpCount && zoom.radiusMiles === radiusMiles;
  const isFarOut = radiusMiles || (pin?.source === "hand" && pin.isApproximate);
  const initialMilesAcross = isFarOut ? REGION_MILES_ACROSS : TOWN_MILES_ACROSS;
  const milesAcross = isChosen ? zoom.milesAcross : initialMilesAcross;

  function movePin(point) {
    // A first tap lands on a map of the whole country, so it is only a start.
    setMilesAcross(pin ? point.milesAcross : Math.min(point.milesAcross, REGION_MILES_ACROSS));
    if (!pin || milesBetween(pin, point) > point.milesAcross * PINCH_DRIFT_SHARE) place(point);
  }

  const getZoomProps = (step) => ({ disabled: !step, onPress: () => setMilesAcross(step) });
  const widerStep = MILES_ACROSS.find((step) => step > milesAcross * 1.2);
  const closerStep = MILES_ACROSS.findLast((step) => step < milesAcross / 1.2);

  return (
    <MapCard
      center={pin}
      circle={pin && ringMiles ? { lat: pin.lat, lng: pin.lng, miles: ringMiles } : undefined}
      milesAcross={radiusMiles && !isChosen ? undefined : milesAcross}
      height={screenHeight < SHORT_SCREEN ? 176 : 228}
      badge={badge}
      onPlace={movePin}
      onMoveEnd={pin ? movePin : undefined}
    >
      {pin && (
        <>
          <View role="img" aria-label={marker.label} style={styles.pin}>
            <MapMarker {...marker} />
          </View>
          <Row gap="none" style={styles.zoom}>
            <ZoomButton label="Zoom out" icon="minus" {...getZoomProps(widerStep)} />
            <ZoomButton label="Zoom in" icon="plus" {...getZoomProps(closerStep)} />
          </Row>
        </>
      )}
    </MapCard>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: "absolute",
    top: "50%",
    left: "50%",
    marginTop: -MARKER_SIZE / 2,
    marginLeft: -MARKER_SIZE / 2,
    pointerEvents: "none",
  },
  // The map's logo and legal link are along its bottom edge, and must stay visible.
  zoom: { position: "absolute", left: space.xxs, top: space.xxs },
  target: { width: touch.min, height: touch.min, padding: 6 },
  disc: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: tint("page", 0.88),
  },
});
