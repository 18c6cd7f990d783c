import { MILES_IN_A_DEGREE, squeezeAt } from "@fourways/domain/flat-map";

// A frame is what a map shows: its center's `lat` and `lng`, its `width` and `height` in points,
// and its `scale` in points to a degree of latitude.

const MARKER_MARGIN = 36;
const CIRCLE_MARGIN = 12;

export const toScreen = (frame, { lat, lng }) => ({
  x: frame.width / 2 + (lng - frame.lng) * squeezeAt(frame.lat) * frame.scale,
  y: frame.height / 2 - (lat - frame.lat) * frame.scale,
});

export const fromScreen = (frame, { x, y }) => ({
  lat: frame.lat - (y - frame.height / 2) / frame.scale,
  lng: frame.lng + (x - frame.width / 2) / (squeezeAt(frame.lat) * frame.scale),
});

/** The width in miles of a map at `lat` that spans `lngDegrees`. */
export const getMilesAcross = (lat, lngDegrees) => lngDegrees * squeezeAt(lat) * MILES_IN_A_DEGREE;

function extent(values) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return { middle: (low + high) / 2, span: high - low };
}

function fit(size, points, { milesAcross, margin }, { top = 0, right = 0 }) {
  const lat = extent(points.map((point) => point.lat));
  const lng = extent(points.map((point) => point.lng));
  const room = (length) => Math.max(length - 2 * margin, 1);
  const scale = Math.min(
    (size.width * MILES_IN_A_DEGREE) / milesAcross,
    room(size.height - top) / lat.span,
    room(size.width - right) / (lng.span * squeezeAt(lat.middle)),
  );
  const centered = { ...size, lat: lat.middle, lng: lng.middle, scale };
  const center = { x: (size.width + right) / 2, y: (size.height - top) / 2 };
  return { ...centered, ...fromScreen(centered, center) };
}

function isUnderCorner(frame, point, { corner, margin }) {
  if (!corner) return false;
  const { x, y } = toScreen(frame, point);
  return x > frame.width - corner.width - margin / 2 && y < corner.height + margin / 2;
}

/** Whether `point` is `margin` inside the frame's edges, and clear of its top right `corner`. */
export function isInView(frame, point, { corner, margin }) {
  const { x, y } = toScreen(frame, point);
  const edgeDistance = Math.min(x, y, frame.width - x, frame.height - y);
  return edgeDistance >= margin && !isUnderCorner(frame, point, { corner, margin });
}

/** The closest frame, at least `milesAcross`, that keeps `points` out of the top right `corner`. */
export function frameOfPoints(size, points, { milesAcross, corner, margin = MARKER_MARGIN }) {
  const limits = { milesAcross, margin };
  const whole = fit(size, points, limits, {});
  if (!points.some((point) => isUnderCorner(whole, point, { corner, margin }))) return whole;

  const below = fit(size, points, limits, { top: corner.height - CIRCLE_MARGIN });
  const beside = fit(size, points, limits, { right: corner.width - CIRCLE_MARGIN });
  return below.scale >= beside.scale ? below : beside;
}

/** Zooms in steps, so that a circle is seen to grow rather than the land to shrink under it. */
export function frameOfCircle(size, { lat, lng, miles }, corner) {
  const reach = [25, 60, 100, 150].find((step) => step >= miles) ?? miles;
  const radius = Math.min(size.width, size.height) / 2 - CIRCLE_MARGIN;
  const centered = { ...size, lat, lng, scale: (radius * MILES_IN_A_DEGREE) / reach };
  const aside = Math.min((corner?.width ?? 0) / 4, size.width / 2 - radius - CIRCLE_MARGIN);
  return {
    ...centered,
    ...fromScreen(centered, { x: size.width / 2 + aside, y: size.height / 2 }),
  };
}

export const frameOfCountry = (size) => ({
  ...size,
  lat: 38.5,
  lng: -96,
  scale: Math.min(size.width / 50, size.height / 28),
});
