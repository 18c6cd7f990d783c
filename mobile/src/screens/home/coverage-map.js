import { MAX_COVERAGE_COUNT } from "@fourways/domain/limits";
import { StyleSheet } from "react-native";

import { ListRow } from "#src/components/list-row";
import { ImageSkeleton } from "#src/components/skeleton";
import { countOf } from "#src/design/format";
import { space } from "#src/design/tokens";
import { useCoverage } from "#src/hooks/use-coverage";
import { usePosition } from "#src/hooks/use-position";
import { MapCard } from "#src/screens/places/map-card";
import { truckMarker } from "#src/screens/request/markers";

const HEIGHT = 188;

const NO_POSITION = {
  undetermined: "Share your location to see. It also saves you typing when you need help.",
  denied:
    "Location is off for Fourways. Turn it on in your phone's settings, or type an address when you ask.",
  unavailable: "No GPS fix yet. Tap to try again.",
};

export function CoverageMap() {
  const { position, status, request } = usePosition();
  if (position) return <MapAround position={position} />;
  if (status === "locating") return <ImageSkeleton height={HEIGHT} />;
  return (
    <ListRow
      icon="locate-fixed"
      title="Who covers this spot?"
      caption={NO_POSITION[status]}
      onPress={request}
      style={[styles.prompt, status === "unavailable" && styles.mapSized]}
    />
  );
}

function MapAround({ position }) {
  const providers = useCoverage(position);
  const badge =
    providers === undefined
      ? undefined
      : {
          title:
            providers < MAX_COVERAGE_COUNT
              ? countOf(providers, "provider")
              : `${providers}+ providers`,
          caption: `${providers === 1 ? "covers" : "cover"} this spot`,
        };
  return <MapCard markers={[truckMarker(position)]} badge={badge} height={HEIGHT} />;
}

const styles = StyleSheet.create({
  prompt: { padding: space.sm },
  // A fix can fail or arrive at any moment, and Get Help must not move when it does.
  mapSized: { minHeight: HEIGHT, justifyContent: "center" },
});
