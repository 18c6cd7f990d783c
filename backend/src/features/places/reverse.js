import { relativeToTown } from "@fourways/domain/address";
import { milesBetween } from "@fourways/domain/geo";

import { localityOf, numberAt } from "./address-ranges.js";
import { nearestOnLine } from "./lines.js";
import { findSurroundings } from "./reverse-sql.js";

// How far, in miles, a thing may be and still describe a point. Highway lines can be coarse.
const REACH = { town: 75, exit: 1, highway: 0.25, street: 0.05 };
const ON_THE_ROAD = 0.1;
const ON_THE_PAVEMENT = 0.025;

// Where routes run together their lines differ a little, so the lesser road counts as further off.
const HANDICAP = { interstate: 0, us: 0.12, state: 0.16, street: 0.2 };
const HANDICAP_WITHOUT_EXIT = 0.03;

const least = (things, measure) =>
  things.reduce((best, next) => (measure(next) < measure(best) ? next : best), things[0]);

const nearestWithin = (miles, things) =>
  least(
    things.filter((thing) => thing.miles <= miles),
    (thing) => thing.miles,
  );

function likeliestRoad(roads, exits) {
  // An exit marks its highway even where no line has been imported for it.
  const marked = exits.map(({ highway, miles }) => ({ name: highway, kind: "interstate", miles }));
  const exitsOf = (road) => exits.filter((exit) => exit.highway === road.name);
  const candidates = [...roads, ...marked]
    .filter(({ kind, miles }) => miles <= (kind === "street" ? REACH.street : REACH.highway))
    .map((road) => ({ ...road, exit: nearestWithin(REACH.exit, exitsOf(road)) }));

  return least(
    candidates,
    ({ kind, miles, exit }) => miles + HANDICAP[kind] + (exit ? 0 : HANDICAP_WITHOUT_EXIT),
  );
}

function describeRoad({ name, kind, miles, exit }, locality) {
  if (exit) return { address: `${name} near exit ${exit.sign}, ${locality}`, precision: "exit" };
  return {
    address: `${miles > ON_THE_ROAD ? "Near " : ""}${name}, ${locality}`,
    precision: kind === "street" ? "street" : "highway",
  };
}

/** The best `{ address, precision }` that the data has for a point, or null far from any. */
export async function reverse({ db }, point) {
  const { town, roads, exits, ranges } = await findSurroundings(db, point, REACH);
  if (!town || milesBetween(town, point) > REACH.town) return null;

  const measured = (thing) => ({ ...thing, ...nearestOnLine(thing.line, point) });
  const range = nearestWithin(REACH.street, ranges.map(measured));
  const road = likeliestRoad(
    roads.map(measured),
    exits.map((exit) => ({ ...exit, miles: milesBetween(exit, point) })),
  );

  // An interstate has no doors: a street beside or above it is not where the truck is.
  const isOnInterstate =
    road?.kind === "interstate" && road.miles <= Math.max(ON_THE_PAVEMENT, range?.miles ?? 0);
  if (range && !isOnInterstate) {
    const house = `${numberAt(range, range.share)} ${range.street}`;
    return { address: `${house}, ${localityOf(range, town)}`, precision: "address" };
  }

  const locality = relativeToTown(point, town);
  return road ? describeRoad(road, locality) : { address: locality, precision: "town" };
}
