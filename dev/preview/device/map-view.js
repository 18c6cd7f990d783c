import { METERS_IN_A_MILE } from "@fourways/domain/flat-map";
import { MapMarker } from "@fourways/mobile/components/map-marker";
import { Tap } from "@fourways/mobile/components/tap";
import { getCircleStyle, MARKER_SIZE } from "@fourways/mobile/design/map";
import { getMilesAcross } from "@fourways/mobile/design/map-frame";
import { createMap, getZoom } from "@fourways/web/map/create-map.js";
import L from "leaflet";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";

const FILL = { position: "absolute", inset: 0, width: "100%", height: "100%", zIndex: 0 };

const loadLand = async (bounds) => (await fetch(`/dev/map?bounds=${bounds}`)).json();
const toCssFont = ({ fontFamily, fontSize }) => `${fontSize}px ${fontFamily}`;

function toPoint(map, latlng) {
  const bounds = map.getBounds();
  return {
    ...latlng.wrap(),
    milesAcross: getMilesAcross(latlng.lat, bounds.getEast() - bounds.getWest()),
  };
}

function Marker({ map, marker: { lat, lng, label, onPress, ...look } }) {
  const [element] = useState(() => document.createElement("div"));

  useEffect(() => {
    const face = L.divIcon({ html: element, className: "", iconSize: [MARKER_SIZE, MARKER_SIZE] });
    const marker = L.marker([lat, lng], { icon: face, keyboard: false }).addTo(map);
    return () => void marker.remove();
  }, [map, element, lat, lng]);

  const face = <MapMarker {...look} />;
  return createPortal(
    onPress ? (
      <Tap label={label} onPress={onPress}>
        {face}
      </Tap>
    ) : (
      <div role="img" aria-label={label}>
        {face}
      </div>
    ),
    element,
  );
}

function Circle({ map, lat, lng, miles, isRough }) {
  useEffect(() => {
    const { stroke, fill, dashPattern } = getCircleStyle({ isRough });
    const circle = L.circle([lat, lng], {
      radius: miles * METERS_IN_A_MILE,
      color: stroke,
      dashArray: dashPattern,
      weight: 1.5,
      fillColor: fill,
      fillOpacity: 1,
      interactive: false,
    }).addTo(map);
    return () => void circle.remove();
  }, [map, lat, lng, miles, isRough]);
}

/** The map port in a browser: Leaflet, over land that is drawn from our own data. */
export function MapView({
  frame: { lat, lng, scale, key },
  markers,
  circle,
  onPlace,
  onMove,
  onMoveEnd,
}) {
  const [map, setMap] = useState(null);
  const isMovable = Boolean(onPlace || onMove);

  const mount = useCallback(
    (root) => {
      const created = createMap(root, { isMovable, loadLand, toCssFont });
      setMap(created);
      return () => void created.remove();
    },
    [isMovable],
  );

  useEffect(() => {
    map?.setView([lat, lng], getZoom(lat, scale), { animate: false });
  }, [map, lat, lng, scale, key]);

  const tapped = useEffectEvent(({ latlng }) => onPlace?.(toPoint(map, latlng)));
  useEffect(() => void map?.on("click", (event) => tapped(event)), [map]);
  const dragged = useEffectEvent(() => onMove?.());
  useEffect(() => void map?.on("dragstart", () => dragged()), [map]);
  const endMove = useEffectEvent(() => onMoveEnd?.(toPoint(map, map.getCenter())));
  useEffect(() => void map?.on("dragend", () => map.once("moveend", () => endMove())), [map]);

  return (
    <div ref={mount} style={FILL}>
      <canvas style={FILL} />
      <div style={FILL} />
      {map && circle && <Circle map={map} {...circle} />}
      {map && markers.map((marker) => <Marker key={marker.id} {...{ map, marker, onPlace }} />)}
    </div>
  );
}
