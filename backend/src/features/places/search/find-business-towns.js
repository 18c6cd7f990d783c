import { splitBusiness } from "../text/businesses.js";
import { readLocality } from "../text/locality.js";
import { findTowns, FIT, isInArea } from "./find-towns.js";
import { townMatch } from "./matches.js";

async function findWholeName(db, text, near) {
  const towns = await findTowns(db, readLocality(text), near, { allowsTypos: false });
  return towns.filter(({ head }) => !head);
}

/** For "Love's Davenport": the town, with the business kept in `as_typed`. */
export async function findBusinessTowns(db, text, near) {
  const parts = splitBusiness(text);
  // "Loves Park" and "Pilot Point" are towns themselves.
  if (!parts?.rest || (await findWholeName(db, text, near)).length > 0) return [];

  const towns = (await findWholeName(db, parts.rest, near)).filter(({ fit }) => fit === FIT.exact);
  const nearby = towns.filter((town) => near && isInArea(town, near));
  return [...new Set([...nearby, ...towns])].map((town) =>
    townMatch({ ...town, head: parts.business }),
  );
}
