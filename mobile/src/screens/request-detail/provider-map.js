import { useIsNarrow } from "#src/design/breakpoints";
import { useProviderPosition } from "#src/hooks/use-tracking";
import { TrackingMap } from "#src/screens/request/tracking-map";

const NO_POSITION = { badge: { title: "On the way", caption: "no position shared" } };

export function ProviderMap({ request }) {
  const position = useProviderPosition(request);
  const isNarrow = useIsNarrow();
  return (
    <TrackingMap
      request={request}
      position={position}
      height={isNarrow ? 220 : 300}
      milesSuffix="away"
      showsLiveAge
      fallback={NO_POSITION}
    />
  );
}
