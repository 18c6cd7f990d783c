import { MILES_IN_A_DEGREE, squeezeAt } from "@fourways/domain/flat-map";
import { milesBetween } from "@fourways/domain/geo";

// A line is a list of [lng, lat]. Its segments are short enough to be treated as flat.

const pointOf = ([lng, lat]) => ({ lat, lng });

export const interpolatePoint = (from, to, share) => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lng: from.lng + (to.lng - from.lng) * share,
});

/** The point `miles` from `point`, at a `bearing` in radians from north. */
export const movePoint = (point, { miles, bearing }) => ({
  lat: point.lat + (miles / MILES_IN_A_DEGREE) * Math.cos(bearing),
  lng: point.lng + ((miles / MILES_IN_A_DEGREE) * Math.sin(bearing)) / squeezeAt(point.lat),
});

function segmentsOf(line) {
  let total = 0;
  const segments = line.slice(1).map((end, index) => {
    const [from, to] = [pointOf(line[index]), pointOf(end)];
    const segment = { from, to, start: total, length: milesBetween(from, to) };
    total += segment.length;
    return segment;
  });
  return { segments, total };
}

/** The `spot` of a line that is nearest to a point, the `miles` to it, and its `share` of the way. */
export function nearestOnLine(line, point) {
  const { segments, total } = segmentsOf(line);
  const squeeze = squeezeAt(point.lat) ** 2;

  return segments
    .map(({ from, to, start, length }) => {
      const along = ({ lat, lng }) =>
        (lng - from.lng) * (to.lng - from.lng) * squeeze + (lat - from.lat) * (to.lat - from.lat);
      const part = Math.min(Math.max(along(point) / along(to) || 0, 0), 1);
      const spot = interpolatePoint(from, to, part);
      return {
        spot,
        miles: milesBetween(spot, point),
        share: (start + part * length) / total || 0,
      };
    })
    .reduce((best, next) => (next.miles < best.miles ? next : best));
}

/** The point at a `share` of the way along a line. */
export function alongLine(line, share) {
  const { segments, total } = segmentsOf(line);
  const { from, to, start, length } = segments.findLast((each) => each.start <= share * total);
  return interpolatePoint(from, to, (share * total - start) / length || 0);
}

/** The box around a line, as PostgreSQL reads it. */
export function boundsOf(line) {
  const corner = (pick) =>
    [0, 1].map((axis) => line.reduce((far, pair) => pick(far, pair[axis]), line[0][axis]));
  return `(${corner(Math.min)}),(${corner(Math.max)})`;
}
