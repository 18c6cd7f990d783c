import { useState } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "#src/components/button";
import { frameOfPoints, isInView } from "#src/design/map-frame";
import { tint } from "#src/design/tokens";
import { usePorts } from "#src/hooks/use-ports";

const MIN_MILES_ACROSS = 3;
// Both leave room for a marker's caption. The gap between them is how far it can drift outward.
const FIT_MARGIN = 72;
const VIEW_MARGIN = 54;
const REFIT_ZOOM_RATIO = 2.5;

function isFrameUsable(frame, bestFrame, markers, corner) {
  const hasSameSize = frame.width === bestFrame.width && frame.height === bestFrame.height;
  return (
    hasSameSize &&
    bestFrame.scale < frame.scale * REFIT_ZOOM_RATIO &&
    markers.every((marker) => isInView(frame, marker, { corner, margin: VIEW_MARGIN }))
  );
}

/**
 * A map of moving markers. It refits only when one is about to leave it or they have closed in a
 * good deal, and not at all once a finger has moved it.
 */
export function SteadyMap({ size, corner, markers }) {
  const { MapView } = usePorts();
  const bestFrame = frameOfPoints(size, markers, {
    milesAcross: MIN_MILES_ACROSS,
    corner,
    margin: FIT_MARGIN,
  });
  const [frame, setFrame] = useState({ ...bestFrame, key: 0 });
  const [isMovedByHand, setMovedByHand] = useState(false);

  const refitFrame = () => setFrame({ ...bestFrame, key: frame.key + 1 });
  const isBestFrame = Object.keys(bestFrame).every((key) => frame[key] === bestFrame[key]);
  if (!isMovedByHand && !isBestFrame && !isFrameUsable(frame, bestFrame, markers, corner)) {
    refitFrame();
  }

  function recenterMap() {
    setMovedByHand(false);
    refitFrame();
  }

  return (
    <>
      <MapView frame={frame} markers={markers} onMove={() => setMovedByHand(true)} />
      {isMovedByHand && (
        <IconButton
          icon="locate-fixed"
          label="Recenter the map"
          style={styles.recenter}
          onPress={recenterMap}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  recenter: { position: "absolute", top: 10, left: 10, backgroundColor: tint("page", 0.88) },
});
