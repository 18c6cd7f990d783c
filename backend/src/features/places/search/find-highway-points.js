import { milesBetween } from "@fourways/domain/geo";

import { interpolatePoint } from "../lines.js";
import { findHighwayPoint, sortByDistance } from "./highway-geometry.js";
import { findExits, findExitsInRange, findLocalities } from "./highway-sql.js";
import { locateMile, MILE_WINDOW } from "./mile-markers.js";

// Each function here resolves to points with a `highway`, and a `label` if it says more than that.

const SAME_EXIT_MILES = 2;
const MAX_EXIT_RANGE_MILES = 50;
const PASSES_MILES = 15;
const MAX_TOWN_COUNT = 3;

async function findExitPoints(db, { names, exit, states, near }) {
  const exits = await findExits(db, { names, number: exit.number, states, near });
  const isSameExit = (a, b) => a.highway === b.highway && milesBetween(a, b) <= SAME_EXIT_MILES;
  return exits
    .filter((ramp) => exits.find((other) => isSameExit(ramp, other)) === ramp)
    .map(
      (ramp) => exits.find((other) => other.sign === exit.sign && isSameExit(ramp, other)) ?? ramp,
    )
    .map((ramp) => ({ ...ramp, label: `${ramp.highway} exit ${ramp.sign}`, isExit: true }));
}

async function findRangePoints(db, { exitRange, ...filters }) {
  const [firstExits, lastExits] = await Promise.all(
    exitRange.map((number) => findExitPoints(db, { ...filters, exit: { number } })),
  );
  return firstExits.flatMap((first) => {
    const [last] = sortByDistance(
      lastExits.filter(({ highway }) => highway === first.highway),
      first,
    );
    if (!last || milesBetween(first, last) > MAX_EXIT_RANGE_MILES) return [];
    const label = `${first.highway} between exits ${exitRange.join(" and ")}`;
    return { highway: first.highway, label, ...interpolatePoint(first, last, 0.5) };
  });
}

async function findMilePoints(db, { names, mile, states }) {
  if (!names) return [];
  const range = { first: Math.floor(mile - MILE_WINDOW), last: Math.ceil(mile + MILE_WINDOW) };
  const points = locateMile(mile, await findExitsInRange(db, { names, states, ...range }));
  if (!states || points.every((point) => point.state)) return points;

  // A low mile is on a state line, so the state is read at the middle of the stretch.
  const middles = points.map(({ agreeing }) => agreeing[Math.floor(agreeing.length / 2)]);
  const localities = await findLocalities(db, middles, states);
  return points.filter((_point, index) => localities[index].is_in_states);
}

/** Yields the points that a location's exit or mile may mean, from its best evidence to its worst. */
export async function* findLocatorPoints(db, { road, exit, exitRange, mile }, { states, near }) {
  const filters = { names: road?.names ?? null, states, near };
  if (mile !== null) {
    const points = await findMilePoints(db, { ...filters, mile });
    yield points.map((point) => ({ ...point, label: `${point.highway} mile ${mile}` }));
  }
  if (exitRange) yield findRangePoints(db, { ...filters, exitRange });
  if (exit) yield findExitPoints(db, { ...filters, exit });
  // The data can lack an exit, whose number is still its mile.
  if (exit) yield findMilePoints(db, { ...filters, mile: exit.number });
  if (exitRange) yield findMilePoints(db, { ...filters, mile: (exitRange[0] + exitRange[1]) / 2 });
}

/** Where the highways with these `names` pass each of `places`. */
export async function findPassingPoints(db, names, places) {
  const points = await Promise.all(
    places
      .slice(0, MAX_TOWN_COUNT)
      .map((place) => findHighwayPoint(db, names, place, { miles: PASSES_MILES })),
  );
  return points.filter(Boolean);
}
