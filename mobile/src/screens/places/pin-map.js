import { METERS_IN_A_MILE } from "@fourways/domain/flat-map";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "#src/components/icon";
import { Row } from "#src/components/layout";
import { Tap } from "#src/components/tap";
import { colors, radius, space, tint, touch } from "#src/design/tokens";

import { MapCard } from "./map-card.js";

const SHORT_SCREEN = 700;
const MILES_ACROSS = [0.4, 1.5, 5, 15, 60, 250, 1000];
const TOWN_ZOOM = MILES_ACROSS.indexOf(15);
const REGION_ZOOM = MILES_ACROSS.indexOf(250);

const ZoomButton = ({ icon, ...tap }) => (
  <Tap isRepeatable style={styles.target} {...tap}>
    <View style={styles.disc}>
      <Icon name={icon} size={18} />
    </View>
  </Tap>
);

/**
 * The map on which a `picker` (see usePin) moves its pin, ringed by `radiusMiles` or else by the
 * doubt of a rough fix. Its buttons zoom, since a gloved hand cannot pinch.
 */
export function PinMap({ picker: { pin, focus, focusOn, place }, marker, radiusMiles, badge }) {
  const screenHeight = useWindowDimensions().height;
  const ringMiles = radiusMiles ?? (pin?.isApproximate && pin.accuracy / METERS_IN_A_MILE);
  const isFarOut = radiusMiles || (focus.point?.source === "hand" && focus.point.isApproximate);

  // A chosen zoom lasts until the map is sent somewhere else, or the radius changes.
  const [chosen, setChosen] = useState(null);
  const isChosen = chosen?.key === focus.key && chosen.radiusMiles === radiusMiles;
  const openingZoom = isFarOut ? REGION_ZOOM : TOWN_ZOOM;
  const zoom = isChosen ? chosen.zoom : openingZoom;

  const zoomBy = (step) => ({
    disabled: !MILES_ACROSS[zoom + step],
    onPress() {
      setChosen({ zoom: zoom + step, key: focus.key + 1, radiusMiles });
      focusOn(pin);
    },
  });

  return (
    <MapCard
      markers={pin ? [{ id: "pin", lat: pin.lat, lng: pin.lng, ...marker }] : []}
      circle={pin && ringMiles ? { lat: pin.lat, lng: pin.lng, miles: ringMiles } : undefined}
      milesAcross={radiusMiles && !isChosen ? undefined : MILES_ACROSS[zoom]}
      height={screenHeight < SHORT_SCREEN ? 176 : 228}
      onPlace={place}
      {...{ focus, badge }}
    >
      {pin && (
        <Row gap="none" style={styles.zoom}>
          <ZoomButton label="Zoom out" icon="minus" {...zoomBy(1)} />
          <ZoomButton label="Zoom in" icon="plus" {...zoomBy(-1)} />
        </Row>
      )}
    </MapCard>
  );
}

const styles = StyleSheet.create({
  zoom: { position: "absolute", left: space.xxs, bottom: space.xxs },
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
