import { milesBetween } from "@fourways/domain/geo";
import { SECOND } from "@fourways/domain/time";
import { describePositionAge, isPositionLive } from "@fourways/domain/tracking";

import { useNow } from "#src/hooks/use-now";
import { MapCard } from "#src/screens/places/map-card";

import { truckMarker } from "./markers.js";

const CAPTION_GAP_MILES = 1;

/**
 * The truck, and the service truck at `position` with its miles. With no position it shows the
 * `fallback` props of a MapCard, at the same height so that nothing moves when one arrives.
 */
export function TrackingMap({ request, position, height, milesSuffix, showsLiveAge, fallback }) {
  const now = useNow(5 * SECOND);
  if (!position) return <MapCard markers={[truckMarker(request)]} height={height} {...fallback} />;

  const isLive = isPositionLive(position, now);
  const age = describePositionAge(position, now);
  const miles = milesBetween(request, position);
  // The caption faces away from the truck. A long one would run under the badge, so it goes between
  // the markers if they are far enough apart.
  const isCaptionAbove = position.lat > request.lat && (isLive || miles < CAPTION_GAP_MILES);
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
      side: isCaptionAbove ? "above" : "below",
    },
  };
  const badge = {
    title: `${miles.toFixed(1)} mi ${milesSuffix}`,
    caption: isLive ? "in a straight line" : "when last seen",
  };
  return (
    <MapCard isLive markers={[truckMarker(request), serviceTruck]} badge={badge} height={height} />
  );
}
