import { useState } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "#src/components/button";
import { Column } from "#src/components/layout";
import { tint } from "#src/design/tokens";

import { MapCard } from "./map-card.js";

const MILES_ACROSS = [0.4, 1.5, 5, 15, 60, 250, 1000];
const USUAL_ZOOM = MILES_ACROSS.indexOf(15);
const ROUGH_ZOOM = MILES_ACROSS.indexOf(250);

/** The map on which a `picker` (see usePin) moves its pin. Its buttons zoom, since gloves can't pinch. */
export function PinMap({ picker: { pin, focus, focusOn, place }, marker, circle, badge }) {
  const [chosen, setChosen] = useState(null);
  const isRough = focus.point?.source === "hand" && focus.point.isApproximate;
  const openingZoom = isRough ? ROUGH_ZOOM : USUAL_ZOOM;
  const zoom = chosen?.key === focus.key ? chosen.zoom : openingZoom;

  const zoomButton = (label, icon, step) => (
    <IconButton
      {...{ label, icon }}
      disabled={!MILES_ACROSS[zoom + step]}
      onPress={() => {
        setChosen({ zoom: zoom + step, key: focus.key + 1 });
        focusOn(pin);
      }}
      style={styles.button}
    />
  );

  return (
    <MapCard
      markers={pin ? [{ id: "pin", lat: pin.lat, lng: pin.lng, ...marker }] : []}
      milesAcross={MILES_ACROSS[zoom]}
      height={228}
      onPlace={place}
      {...{ focus, circle, badge }}
    >
      {pin && !circle && (
        <Column gap="xxs" style={styles.zoom}>
          {zoomButton("Zoom in", "plus", -1)}
          {zoomButton("Zoom out", "minus", 1)}
        </Column>
      )}
    </MapCard>
  );
}

const styles = StyleSheet.create({
  zoom: { position: "absolute", left: 10, bottom: 10 },
  button: { backgroundColor: tint("page", 0.8) },
});
