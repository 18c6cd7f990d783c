import { useProviderPosition } from "#src/hooks/use-tracking";
import { TrackingMap } from "#src/screens/request/tracking-map";

const NO_POSITION = { badge: { title: "On the way", caption: "no position shared" } };

export const ProviderMap = ({ request }) => (
  <TrackingMap
    request={request}
    position={useProviderPosition(request)}
    milesSuffix="away"
    showsLiveAge
    fallback={NO_POSITION}
  />
);
