import { drawLabels } from "./draw-labels.js";
import { drawLines } from "./draw-lines.js";

/** The markers, the badge and the buttons, as boxes on the canvas for labels to keep out of. */
function coveredBoxes(canvas) {
  const root = canvas.parentElement;
  const origin = canvas.getBoundingClientRect();
  return [...root.querySelectorAll(".leaflet-marker-icon"), ...root.parentElement.children]
    .filter((element) => element !== root)
    .map((element) => element.getBoundingClientRect())
    .map(({ x, y, width, height }) => ({
      x: x - origin.x + width / 2,
      y: y - origin.y + height / 2,
      isMarker: width === height,
      width: width - 6,
      height: height - 6,
    }));
}

/** Keeps `canvas` showing the land under a Leaflet map, loading it for each new view. */
export function attachLand(map, canvas, { loadLand, toCssFont }) {
  let land, asked, nextPaint;
  let isGone = false;

  function paint() {
    if (!land || isGone || !canvas.clientWidth) return;
    const { x: width, y: height } = map.getSize();
    canvas.width = width * window.devicePixelRatio;
    canvas.height = height * window.devicePixelRatio;
    const pen = canvas.getContext("2d");
    pen.scale(window.devicePixelRatio, window.devicePixelRatio);

    const corner = map.getPixelBounds().min;
    const project = ([lng, lat]) => map.project([lat, lng]).subtract(corner);
    const view = { width, height, project, corner, zoom: map.getZoom(), toCssFont };
    drawLines(pen, view, land);
    drawLabels(pen, view, land, coveredBoxes(canvas));
  }

  function repaint() {
    cancelAnimationFrame(nextPaint);
    nextPaint = requestAnimationFrame(paint);
  }

  async function load() {
    const bounds = map.getBounds().pad(0.25).toBBoxString();
    if (bounds === asked) return;
    asked = bounds;
    // With no connection the map keeps the land that it has.
    const loaded = await loadLand(bounds).catch(() => land);
    if (bounds !== asked) return;
    land = loaded;
    repaint();
  }

  map.on("moveend", load).on("move resize layeradd", repaint);
  map.on("unload", () => (isGone = true));
  new ResizeObserver(repaint).observe(canvas);
}
