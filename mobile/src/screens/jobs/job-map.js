import { formatMiles } from "#src/design/format";
import { useUser } from "#src/hooks/use-account";
import { useIsSharing } from "#src/hooks/use-tracking";
import { baseMarker, truckMarker } from "#src/screens/request/markers";
import { TrackingMap } from "#src/screens/request/tracking-map";
import { useOwnPosition } from "#src/state/position-sharing";

/** The truck, with this phone while it shares its position, and with the shop's base otherwise. */
export function JobMap({ request }) {
  const { provider } = useUser();
  const isSharing = useIsSharing(request.id);
  const position = useOwnPosition((state) => (isSharing ? state.position : null));
  const fallback = {
    markers: [baseMarker(provider), truckMarker(request)],
    badge: {
      title: `${formatMiles(request.distance_miles)} from base`,
      caption: "in a straight line",
    },
  };
  return (
    <TrackingMap
      request={request}
      position={position}
      height={230}
      milesSuffix="to go"
      fallback={fallback}
    />
  );
}
