import { MARKER_SIZE } from "@fourways/mobile/design/map";
import { frameOfPoints } from "@fourways/mobile/design/map-frame";
import { divIcon, marker as createMarker } from "leaflet";
import { use, useCallback, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";

import { ApiContext } from "../api-context.js";
import { toCssFont } from "../theme.js";
import { createMap, getZoom } from "./create-map.js";

const MIN_MILES_ACROSS = 12;
const NUMBER_SIZE = 22;
const BADGE_DISTANCE = 24;

/** Badges stand around the marker at their position, so that they hide neither it nor each other. */
function getBadgeAnchor(number) {
  const angle = (number - 1) * 1.1;
  return [Math.cos(angle), Math.sin(angle)].map((unit) => NUMBER_SIZE / 2 - unit * BADGE_DISTANCE);
}

function Marker({ map, marker: { lat, lng, label, tone, icon: Icon, number, isBadge } }) {
  const [element] = useState(() => document.createElement("div"));
  const size = Icon ? MARKER_SIZE : NUMBER_SIZE;

  useEffect(() => {
    const iconAnchor = isBadge ? getBadgeAnchor(number) : undefined;
    const icon = divIcon({ html: element, className: "", iconSize: [size, size], iconAnchor });
    // The smaller of two markers is drawn above the other.
    const marker = createMarker([lat, lng], { icon, keyboard: false, zIndexOffset: -100 * size });
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, element, lat, lng, size, number, isBadge]);

  return createPortal(
    <div
      role="img"
      aria-label={label}
      title={label}
      className={Icon ? "map-marker" : "map-number"}
      data-tone={tone}
    >
      {Icon ? <Icon size={19} /> : number}
    </div>,
    element,
  );
}

/** Frames its `markers`, each `{ lat, lng, label }` with a `tone` and an `icon`, or a `number`. */
export default function MarkerMap({ markers, milesAcross = MIN_MILES_ACROSS }) {
  const api = use(ApiContext);
  const [map, setMap] = useState(null);

  const mountMap = useCallback(
    (root) => {
      const loadLand = (bounds) => api.get("/map", { bounds });
      const created = createMap(root, { isMovable: false, loadLand, toCssFont });
      setMap(created);
      return () => void created.remove();
    },
    [api],
  );

  const frameMarkers = useEffectEvent(() => {
    const { x: width, y: height } = map.getSize();
    const frame = frameOfPoints({ width, height }, markers, { milesAcross });
    map.setView([frame.lat, frame.lng], getZoom(frame.lat, frame.scale), { animate: false });
  });
  const coordinates = markers.map(({ lat, lng }) => `${lat},${lng}`).join(" ");
  useEffect(() => {
    if (!map) return;
    frameMarkers();
    const handleResize = () => frameMarkers();
    map.on("resize", handleResize);
    return () => void map.off("resize", handleResize);
  }, [map, coordinates]);

  return (
    <div ref={mountMap}>
      <canvas />
      <div />
      {map && markers.map((marker) => <Marker key={marker.label} map={map} marker={marker} />)}
    </div>
  );
}
