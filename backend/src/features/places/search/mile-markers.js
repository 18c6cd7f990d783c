import { milesBetween } from "@fourways/domain/geo";

import { interpolatePoint } from "../lines.js";
import { sortByDistance } from "./highway-geometry.js";

/** Exits numbered this far from a mile can place it, or show that exit numbers are not miles. */
export const MILE_WINDOW = 45;

const SAME_STRETCH_MILES = 60;
// An exit's number is its mile rounded, and its point is one of its ramps.
const NUMBERING_TOLERANCE_MILES = 1.5;
// A road is rarely longer than this multiple of the straight line.
const MAX_WINDING_RATIO = 1.8;
// Closer exits fit any numbering.
const MIN_EVIDENCE_MILES = 4;
const EVIDENCE_COUNT = 8;
const MIN_AGREEING_SHARE = 0.6;
const MAX_MILES_PAST_LAST_EXIT = 3;

/** Whether the difference of two exits' numbers can be the road miles between them. */
function isMileSpaced(a, b) {
  const [miles, difference] = [milesBetween(a, b), Math.abs(a.number - b.number)];
  return (
    miles <= difference + NUMBERING_TOLERANCE_MILES &&
    difference <= miles * MAX_WINDING_RATIO + NUMBERING_TOLERANCE_MILES
  );
}

function placeOnStretch(mile, anchor, exits) {
  const isDistant = (exit) =>
    Math.max(milesBetween(anchor, exit), Math.abs(exit.number - anchor.number)) >=
    MIN_EVIDENCE_MILES;
  const distant = sortByDistance(exits.filter(isDistant), anchor);
  const agreeing = distant.filter((exit) => isMileSpaced(anchor, exit));
  // Farther off, a shared stretch can carry another highway's numbers.
  const evidence = distant.slice(0, EVIDENCE_COUNT);
  const agreeingCount = evidence.filter((exit) => agreeing.includes(exit)).length;
  if (agreeingCount === 0 || agreeingCount < evidence.length * MIN_AGREEING_SHARE) return null;

  const remaining = mile - anchor.number;
  const next = exits.find(
    (exit) => (exit.number - mile) * remaining > 0 && isMileSpaced(anchor, exit),
  );
  if (!next && Math.abs(remaining) > MAX_MILES_PAST_LAST_EXIT) return null;
  const point = next
    ? interpolatePoint(anchor, next, remaining / (next.number - anchor.number))
    : anchor;
  return { lat: point.lat, lng: point.lng, highway: anchor.highway, state: anchor.state, agreeing };
}

/**
 * The points at `mile`, one for each stretch of highway among `exits` whose numbers are miles. A
 * highway starts again at each state line, and some states number exits in sequence. The points
 * with the most `agreeing` exits come first.
 */
export function locateMile(mile, exits) {
  const points = [];
  let remaining = exits.toSorted((a, b) => Math.abs(a.number - mile) - Math.abs(b.number - mile));
  const sorted = remaining;

  while (remaining.length > 0) {
    const [anchor] = remaining;
    const stretch = sorted.filter(
      (exit) =>
        exit.highway === anchor.highway &&
        exit.state === anchor.state &&
        milesBetween(anchor, exit) <= SAME_STRETCH_MILES,
    );
    const point = placeOnStretch(mile, anchor, stretch);
    if (point) points.push(point);

    // An exit that carries another highway's number rules out only the exits that agree with it.
    const used = new Set(point ? stretch : stretch.filter((exit) => isMileSpaced(anchor, exit)));
    remaining = remaining.filter((exit) => !used.has(exit));
  }
  return points.sort((a, b) => b.agreeing.length - a.agreeing.length);
}
