import { milesBetween } from "@fourways/domain/geo";

import { localityOf, spotOfNumber } from "../address-ranges.js";
import { alongLine } from "../lines.js";
import { readLocality } from "../text/locality.js";
import { couldMean, readStreet, readStreetAddress } from "../text/streets.js";
import { findTowns } from "./find-towns.js";
import { fallingShortOf, matchAt, townMatch } from "./matches.js";
import { findRangesAnywhere, findRangesAround } from "./road-sql.js";

const TOWNS_SEARCHED = 3;
const OUTSKIRTS_MILES = 4;
const SHORTEST_START = 3;

function rangeMatch(range, { number }) {
  const street = `${range.street}, ${localityOf(range, range.town)}`;
  if (range.has_number)
    return matchAt(spotOfNumber(range, number), `${number} ${street}`, "address");
  const match = matchAt(alongLine(range.line, 0.5), street, "street");
  return number === null ? match : fallingShortOf(`${number} ${street}`, match);
}

/** The ranges that `typed` could mean, as matches: its very street first, then those with its number. */
function matchesAmong(ranges, typed) {
  const likeness = ({ parts }) =>
    ["key", "direction", "type"].every((part) => parts[part] === typed[part]);
  return ranges
    .map((range) => ({ ...range, parts: readStreet(range.street) }))
    .filter(({ parts }) => couldMean(typed, parts))
    .sort((a, b) => likeness(b) - likeness(a) || b.has_number - a.has_number)
    .map((range) => rangeMatch(range, typed));
}

/** The town's own streets of the typed name, and the same house number in the towns around it. */
async function searchTown(db, town) {
  const typed = readStreetAddress(town.head);
  const ranges = await findRangesAround(db, typed, town);

  const byMail = ranges.filter((range) =>
    town.zip ? range.zip === town.zip : range.post_office === town.name,
  );
  const byDistance = ranges.filter(
    (range) => milesBetween(alongLine(range.line, 0.5), town) <= OUTSKIRTS_MILES,
  );
  return {
    own: matchesAmong([...new Set([...byMail, ...byDistance])], typed),
    around: matchesAmong(ranges, typed).filter((match) => !match.approximate),
  };
}

/** Text that may be a street with no town after it, perhaps because it is still being typed. */
async function searchWithoutTown(db, text, states, near) {
  const typed = readStreetAddress(text);
  if (typed.number === null && !typed.type) return [];

  const isUnfinished = !typed.type && typed.key.length >= SHORTEST_START;
  const nearby =
    near && !states ? await findRangesAround(db, { ...typed, isUnfinished }, near) : [];
  const ranges = nearby.length > 0 ? nearby : await findRangesAnywhere(db, typed, states, near);
  return matchesAmong(ranges, typed);
}

/** Houses, streets, towns and ZIPs. A town stands in for an address in it that we do not have. */
export async function findAddresses(db, text, near) {
  const locality = readLocality(text);
  const [towns, townless] = await Promise.all([
    findTowns(db, locality, near),
    locality.zip || text.includes(",") ? [] : searchWithoutTown(db, text, null, near),
  ]);
  if (towns.length === 0 && townless.length === 0 && locality.states) {
    return searchWithoutTown(db, locality.townless, locality.states, near);
  }
  if (!towns[0]?.head) return [...towns.map(townMatch), ...townless];

  const likeliest = towns.filter(({ fit }) => fit === towns[0].fit).slice(0, TOWNS_SEARCHED);
  const found = await Promise.all(likeliest.map((town) => searchTown(db, town)));
  const own = found.flatMap((result) => result.own);
  const [nearest, ...others] = own.length > 0 ? [] : towns.map(townMatch);
  const around = found.flatMap((result) => result.around);
  return [...townless, ...own, nearest, ...around, ...others].filter(Boolean);
}
