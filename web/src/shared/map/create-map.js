import "./map.css";

import { map as createLeafletMap } from "leaflet";

import { attachLand } from "./land.js";

/** Leaflet's zoom for a frame's `scale`. At zoom 0 the world is 256 pixels around the equator. */
export const getZoom = (lat, scale) =>
  Math.log2((scale * Math.cos((lat * Math.PI) / 180) * 360) / 256);

/**
 * A Leaflet map over land that is drawn from our own data. The children of `root` are a canvas and
 * the map's container. `loadLand(bounds)` resolves to the response of `GET /map`, and
 * `toCssFont({ fontFamily, fontSize })` gives the font of a label.
 */
export function createMap(root, { isMovable, loadLand, toCssFont }) {
  const [canvas, container] = root.children;
  const map = createLeafletMap(container, {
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
  attachLand(map, canvas, { loadLand, toCssFont });
  // A screen behind another has no size, and Leaflet must not take that for the map's.
  const resizeObserver = new ResizeObserver(() => root.clientWidth && map.invalidateSize());
  resizeObserver.observe(root);
  return map.on("unload", () => resizeObserver.disconnect());
}
