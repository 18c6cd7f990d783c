import { relativeToTown } from "@fourways/domain/address";

import { movePoint } from "../lines.js";
import { readLocality } from "../text/locality.js";
import { findTowns } from "./find-towns.js";
import { matchAt } from "./matches.js";

/** For "5 miles west of Walcott": that spot by each town that the text may mean. */
export async function findOffsetSpots(db, { offset, rest }, near) {
  const towns = await findTowns(db, readLocality(rest.replace(/^.*\| (?:of|from) /i, "")), near);
  return towns.map((town) => {
    const spot = movePoint(town, offset);
    return matchAt(spot, relativeToTown(spot, town), "town");
  });
}
