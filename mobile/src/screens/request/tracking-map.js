import { milesBetween } from "@fourways/domain/geo";
import { SECOND } from "@fourways/domain/time";
import { describePositionAge, isPositionLive } from "@fourways/domain/tracking";

import { useNow } from "#src/hooks/use-now";
import { MapCard } from "#src/screens/places/map-card";

import { truckMarker } from "./markers.js";

/**
 * The truck, and the service truck at `position` with its miles. With no position it shows the
 * `fallback` props of a MapCard, at the same height so that nothing moves when one arrives.
 */
export function TrackingMap({ request, position, height, milesSuffix, showsLiveAge, fallback }) {
  const now = useNow(5 * SECOND);
  if (!position) return <MapCard markers={[truckMarker(request)]} height={height} {...fallback} />;

  const isLive = isPositionLive(position, now);
  const age = describePositionAge(position, now);
  const serviceTruck = {
    id: "service-truck",
    lat: position.lat,
    lng: position.lng,
    icon: "wrench",
    tone: isLive ? "accent" : "muted",
    isStale: !isLive,
    label: `The service truck. ${age}`,
    caption: (showsLiveAge || !isLive) && {
      text: age,
      side: position.lat > request.lat ? "above" : "below",
    },
  };
  const badge = {
    title: `${milesBetween(request, position).toFixed(1)} mi ${milesSuffix}`,
    caption: isLive ? "in a straight line" : "when last seen",
  };
  return (
    <MapCard isLive markers={[truckMarker(request), serviceTruck]} badge={badge} height={height} />
  );
}
