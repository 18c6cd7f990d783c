import { relativeToTown, townLabel } from "@fourways/domain/address";
import { milesBetween } from "@fourways/domain/geo";
import { ADDRESS_LENGTH } from "@fourways/domain/limits";

import { movePoint } from "../lines.js";
import { findLocatorPoints, findPassingPoints } from "./find-highway-points.js";
import { findSurroundings } from "./find-surroundings.js";
import { moveAlongHighway, snapToHighway, sortByDistance } from "./highway-geometry.js";
import { findLocalities } from "./highway-sql.js";
import { matchAt, MAX_MATCHES } from "./matches.js";

// How far a point can be from what vouches for it, in miles.
const REACH = { certainTown: 40, uncertainTown: 15, nearOnAnyHighway: 25, near: 150 };
// With no side given, a larger offset says too little about where the truck is.
const MAX_UNSIDED_OFFSET_MILES = 15;
const RELATION_TO_TOWN = /(?:\b(?:of|from|and|past|before|after|outside|around|on|off|the)|&) $/i;

/** The `points` that agree with the typed town, or else with the state, or else with `near`. */
function selectPlausible(points, { road }, { towns, states }, near) {
  const ranked = near ? sortByDistance(points, near) : points;
  const isByTown = (point, town) =>
    milesBetween(point, town) <= (town.isCertain ? REACH.certainTown : REACH.uncertainTown);
  const byTown = towns.flatMap((town) =>
    sortByDistance(points, town).filter((point) => isByTown(point, town)),
  );

  if (byTown.length > 0 || towns.some((town) => town.isCertain)) return [...new Set(byTown)];
  if (!near || (states && road)) return ranked;
  const reach = road || states ? REACH.near : REACH.nearOnAnyHighway;
  return ranked.filter((point) => milesBetween(point, near) <= reach);
}

async function locateOnHighway(db, location, surroundings, near) {
  const filters = {
    states: surroundings.states,
    near: surroundings.towns.find((town) => town.isCertain) ?? near,
  };
  for await (const points of findLocatorPoints(db, location, filters)) {
    const plausible = selectPlausible(points, location, surroundings, near).slice(0, MAX_MATCHES);
    if (plausible.length > 0) return plausible;
  }
  return [];
}

async function applyOffset(db, points, offset) {
  if (offset?.bearing === null && offset.miles > MAX_UNSIDED_OFFSET_MILES) return [];
  const isMoved = offset?.miles > 0 && offset.bearing !== null;
  return Promise.all(
    points.map((point) => {
      if (!point.highway) return isMoved ? { ...point, ...movePoint(point, offset) } : point;
      if (isMoved) return moveAlongHighway(db, point, offset);
      return point.isExit ? { ...point, isApproximate: Boolean(offset) } : snapToHighway(db, point);
    }),
  );
}

/** The exit or mile; else the highway by the town; else the town; else the highway by `near`. */
async function findPoints(db, location, surroundings, near) {
  const { road, offset } = location;
  const located = await locateOnHighway(db, location, surroundings, near);
  if (located.length > 0) return applyOffset(db, located, offset?.isFromTown ? null : offset);

  const names = road?.names ?? [];
  const towns = surroundings.towns.filter((town) => town.isCertain || town.isIntroduced || !near);
  const passing = await findPassingPoints(db, names, towns);
  if (passing.length > 0) return applyOffset(db, passing, offset);

  const centers = towns
    .filter((town) => town.isCertain || (town.isIntroduced && !near))
    .map((town) => ({ lat: town.lat, lng: town.lng, town }));
  if (centers.length > 0 || !near) return applyOffset(db, centers, offset);

  const nearby = await findPassingPoints(db, names, [near]);
  const localities = await findLocalities(db, nearby, surroundings.states);
  return nearby.filter((_point, index) => localities[index].is_in_states);
}

/** The typed `text` without the town or state at its end, which a match spells out itself. */
function getOwnWords(text, { offset }, townText) {
  if (!townText || offset?.isFromTown || !text.endsWith(townText)) return text;
  const head = text.slice(0, -townText.length);
  return RELATION_TO_TOWN.test(head) ? text : head.replace(/[ ,]*(?:\b(?:near|in|at|by) )?$/i, "");
}

function toMatch(point, town, { ownWords, hasSpareWords }) {
  const locality = point.town?.zip ? `${townLabel(town)} ${town.zip}` : relativeToTown(point, town);
  const address = [point.label ?? point.highway, locality].filter(Boolean).join(", ");
  const precision = (point.isExit && "exit") || (point.highway ? "highway" : "town");
  const match = matchAt(point, address, precision);
  match.approximate ||= Boolean(point.isApproximate);

  const isFullyDescribed = point.label ? !hasSpareWords : ownWords === point.highway;
  if (isFullyDescribed) return match;
  const withLocality = `${ownWords}, ${locality}`;
  return {
    ...match,
    as_typed: withLocality.length <= ADDRESS_LENGTH.max ? withLocality : ownWords,
  };
}

/** The spots that `text`, parsed as the highway `location`, may mean. None is better than a far one. */
export async function findHighwaySpots(db, text, location, near) {
  const surroundings = await findSurroundings(db, location, near);
  const points = await findPoints(db, location, surroundings, near);
  if (points.length === 0) return [];

  const { townText = "" } = surroundings;
  const spareText = location.rest
    .replace(townText, "")
    .replace(/\b(?:at|on|in|of|near|the)\b/gi, "");
  const wording = {
    ownWords: getOwnWords(text, location, townText),
    hasSpareWords:
      /[\p{L}\d]/u.test(spareText) ||
      location.hasCrossRoad ||
      location.offset?.isFromTown === false,
  };
  const isBesideExit = /\b(?:past|before|after|beyond|of) (?:the )?\|/i.test(location.rest);
  const localities = await findLocalities(db, points, null);
  return points.map((point, index) => {
    // With no highway, spare words may name a road that the data lacks.
    const isApproximate =
      point.isApproximate || isBesideExit || (!location.road && wording.hasSpareWords);
    return toMatch({ ...point, isApproximate }, point.town ?? localities[index].town, wording);
  });
}
