import { relativeToTown } from "@fourways/domain/address";
import { MILES_IN_A_DEGREE, squeezeAt } from "@fourways/domain/flat-map";

import { readLocality } from "../text/locality.js";
import { findTowns } from "./find-towns.js";
import { matchAt } from "./matches.js";

/** The spots that lie so many miles from each town that the text may mean. */
export async function findOffsetSpots(db, { miles, bearing, from }, near) {
  const degrees = miles / MILES_IN_A_DEGREE;
  const towns = await findTowns(db, readLocality(from), near);
  return towns.map((town) => {
    const spot = {
      lat: town.lat + degrees * Math.cos(bearing),
      lng: town.lng + (degrees * Math.sin(bearing)) / squeezeAt(town.lat),
    };
    return matchAt(spot, relativeToTown(spot, town), "town");
  });
}
