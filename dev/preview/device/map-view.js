import "./map/map.css";

import { METERS_IN_A_MILE } from "@fourways/domain/flat-map";
import { MapMarker } from "@fourways/mobile/components/map-marker";
import { Tap } from "@fourways/mobile/components/tap";
import { mapColors, MARKER_SIZE } from "@fourways/mobile/design/map";
import L from "leaflet";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";

import { attachLand } from "./map/land.js";

const FILL = { position: "absolute", inset: 0, width: "100%", height: "100%", zIndex: 0 };

// At zoom 0, Leaflet's world is 256 pixels around the equator.
const zoomOf = (lat, scale) => Math.log2((scale * Math.cos((lat * Math.PI) / 180) * 360) / 256);

function Marker({ map, marker: { lat, lng, icon, tone, label, onPress }, onPlace }) {
  const [element] = useState(() => document.createElement("div"));
  const draggable = Boolean(onPlace);
  const dropped = useEffectEvent(({ target }) => onPlace({ ...target.getLatLng().wrap() }));

  useEffect(() => {
    const face = L.divIcon({ html: element, className: "", iconSize: [MARKER_SIZE, MARKER_SIZE] });
    const marker = L.marker([lat, lng], { icon: face, draggable, keyboard: false });
    marker.on("dragend", (event) => dropped(event)).addTo(map);
    return () => void marker.remove();
  }, [map, element, lat, lng, draggable]);

  const face = <MapMarker icon={icon} tone={tone} />;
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

function Circle({ map, lat, lng, miles }) {
  useEffect(() => {
    const circle = L.circle([lat, lng], {
      radius: miles * METERS_IN_A_MILE,
      color: mapColors.circleEdge,
      weight: 1.5,
      fillColor: mapColors.circleFill,
      fillOpacity: 1,
      interactive: false,
    }).addTo(map);
    return () => void circle.remove();
  }, [map, lat, lng, miles]);
}

/** The map port in a browser: Leaflet, over land that is drawn from our own data. */
export function MapView({ frame: { lat, lng, scale, key }, markers, circle, onPlace }) {
  const [map, setMap] = useState(null);
  const isMovable = Boolean(onPlace);

  const mount = useCallback(
    (root) => {
      const [canvas, container] = root.children;
      const created = L.map(container, {
        attributionControl: false,
        zoomControl: false,
        zoomAnimation: false,
        zoomSnap: 0,
        minZoom: 2,
        maxZoom: 17,
        trackResize: false,
        keyboard: false,
        boxZoom: false,
        doubleClickZoom: false,
        scrollWheelZoom: false,
        dragging: isMovable,
        touchZoom: isMovable,
      });
      attachLand(created, canvas);
      // A screen behind another has no size, and Leaflet must not take that for the map's.
      const resizes = new ResizeObserver(() => root.clientWidth && created.invalidateSize());
      resizes.observe(root);
      setMap(created);
      return () => {
        resizes.disconnect();
        created.remove();
      };
    },
    [isMovable],
  );

  useEffect(() => {
    map?.setView([lat, lng], zoomOf(lat, scale), { animate: false });
  }, [map, lat, lng, scale, key]);

  const tapped = useEffectEvent(({ latlng }) => onPlace?.({ ...latlng.wrap() }));
  useEffect(() => void map?.on("click", (event) => tapped(event)), [map]);

  return (
    <div ref={mount} style={FILL}>
      <canvas style={FILL} />
      <div style={FILL} />
      {map && circle && <Circle map={map} {...circle} />}
      {map && markers.map((marker) => <Marker key={marker.id} {...{ map, marker, onPlace }} />)}
    </div>
  );
}
