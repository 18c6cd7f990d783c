import { milesBetween } from "@fourways/domain/geo";

import { interpolatePoint, movePoint, nearestOnLine } from "../lines.js";
import { findHighwayGeometry } from "./highway-sql.js";

// The usual straight line between two points of an interstate, as a share of the road miles.
const STRAIGHT_SHARE = 0.97;
const SNAP_MILES = 5;

export const sortByDistance = (points, origin) =>
  points.toSorted((a, b) => milesBetween(a, origin) - milesBetween(b, origin));

/** The nearest point of a highway within `miles`, as `{ highway, lat, lng }`, if there is one. */
export async function findHighwayPoint(db, names, origin, { miles, usesExits = true }) {
  const { lines, exits } = await findHighwayGeometry(db, names, origin, miles);
  const linePoints = lines.map(({ highway, line }) => ({
    highway,
    ...nearestOnLine(line, origin).spot,
  }));
  const [nearest] = sortByDistance(usesExits ? [...linePoints, ...exits] : linePoints, origin);
  return nearest && milesBetween(nearest, origin) <= miles ? nearest : undefined;
}

/** Moves a `point` that was computed on a straight line onto its highway, if roads are imported. */
export async function snapToHighway(db, point) {
  const options = { miles: SNAP_MILES, usesExits: false };
  return { ...point, ...(await findHighwayPoint(db, [point.highway], point, options)) };
}

/** Follows the highway of `start` for `miles`. A road that is signed west can run southwest. */
export async function moveAlongHighway(db, start, { miles, bearing }) {
  const straight = movePoint(start, { miles, bearing });
  const toward =
    (await findHighwayPoint(db, [start.highway], straight, { miles: miles * 0.9 })) ?? straight;
  const share = (miles * STRAIGHT_SHARE) / milesBetween(start, toward);
  return snapToHighway(db, { highway: start.highway, ...interpolatePoint(start, toward, share) });
}
