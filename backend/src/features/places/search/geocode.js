import { milesBetween } from "@fourways/domain/geo";
import { isHighwayLocation, parseHighwayLocation } from "@fourways/domain/highway-location/parse";

import { reverse } from "../reverse.js";
import { readCoordinates } from "../text/coordinates.js";
import { findAddresses } from "./find-addresses.js";
import { findBusinessTowns } from "./find-business-towns.js";
import { findHighwaySpots } from "./find-highway-spots.js";
import { findOffsetSpots } from "./find-offset-spots.js";
import { MAX_MATCHES } from "./matches.js";

const SAME_PLACE_MILES = 2;

const nameOf = ({ address }) => address.split(",")[0];

// An exit has a point for each ramp, and a town can have two names for one point.
function isSamePlace(a, b) {
  const miles = milesBetween(a, b);
  const isNamesake = a.precision === "exit" ? nameOf(a) === nameOf(b) : a.address === b.address;
  return miles === 0 || (isNamesake && miles <= SAME_PLACE_MILES);
}

async function findByWords(db, text, near) {
  const location = parseHighwayLocation(text);
  if (isHighwayLocation(location)) return findHighwaySpots(db, text, location, near);
  if (location.offset?.isFromTown && location.offset.bearing !== null) {
    return findOffsetSpots(db, location, near);
  }

  const businessTowns = await findBusinessTowns(db, text, near);
  return businessTowns.length > 0 ? businessTowns : findAddresses(db, text, near);
}

/** The places that typed text may mean, best first. */
export async function geocode(context, { query, near }) {
  const text = query.replace(/\s*\n\s*/g, ", ").replace(/\s+/g, " ");

  const point = readCoordinates(text);
  if (point) {
    const place = await reverse(context, point);
    return place ? [{ ...place, ...point, approximate: false }] : [];
  }

  const matches = await findByWords(context.db, text, near);
  return matches
    .filter((match, index) => !matches.slice(0, index).some((other) => isSamePlace(match, other)))
    .slice(0, MAX_MATCHES);
}
