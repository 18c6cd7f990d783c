import { relativeToTown } from "@fourways/domain/address";
import { milesBetween } from "@fourways/domain/geo";

import { nearestOnLine } from "../lines.js";
import { readLocality } from "../text/locality.js";
import { findTowns } from "./find-towns.js";
import { matchAt, townMatch } from "./matches.js";
import { findExits, findHighwayPieces } from "./road-sql.js";

const PASSES_TOWN_MILES = 15;
const EXIT_NEAR_TOWN_MILES = 40;
const EXITS_AROUND_A_MILE = 4;

// After a route, "west" is the way of travel, unless it starts a town such as West Branch.
const LONE_HEADING = /^\W*(?:north|south|east|west|[nsew])\b/i;

async function readSurroundings(db, rest, near) {
  const whole = readLocality(rest);
  const bare = readLocality(rest.replace(LONE_HEADING, ""));
  const stateOnly = [whole, bare].find(({ townless, zip }) => !zip && !/\w/.test(townless));
  if (stateOnly) return { states: stateOnly.states, towns: [] };

  const towns = await findTowns(db, whole, near);
  return {
    states: whole.states,
    towns: towns.length > 0 ? towns : await findTowns(db, bare, near),
  };
}

const exitMatch = (exit) =>
  matchAt(exit, `${exit.highway} exit ${exit.sign}, ${relativeToTown(exit, exit.town)}`, "exit");

async function whereItPasses(db, highways, town) {
  const [nearest] = (await findHighwayPieces(db, highways, town, PASSES_TOWN_MILES))
    .map(({ name, line }) => ({ name, ...nearestOnLine(line, town) }))
    .filter(({ miles }) => miles <= PASSES_TOWN_MILES)
    .sort((a, b) => a.miles - b.miles);
  if (!nearest) return [];
  const { name, spot } = nearest;
  return [matchAt(spot, `${name}, ${relativeToTown(spot, town)}`, "highway")];
}

/** The exit that was typed, or else the highway where it passes the town, or else the town. */
export async function findHighwaySpots(db, { highways, exit, mile, rest }, near) {
  const { states, towns } = await readSurroundings(db, rest, near);

  // Most states number exits by the mile, so those around a marker are a fair place to start.
  const wanted =
    exit ?? (mile && highways && { number: Number(mile), spread: EXITS_AROUND_A_MILE });
  if (wanted) {
    const isByTown = (found) =>
      towns.length === 0 || towns.some((town) => milesBetween(town, found) <= EXIT_NEAR_TOWN_MILES);
    const exits = await findExits(db, { highways, exit: wanted, states, near: towns[0] ?? near });
    const matches = exits
      .filter(isByTown)
      .map((found) => ({ ...exitMatch(found), approximate: !exit }));
    if (matches.length > 0) return matches;
  }

  const passed = highways ? towns.slice(0, 3) : [];
  const spots = (await Promise.all(passed.map((town) => whereItPasses(db, highways, town)))).flat();
  if (spots.length > 0) return spots;

  const head = [highways?.at(-1), exit && `exit ${exit.sign}`].filter(Boolean).join(" ");
  return towns.map((town) => townMatch({ ...town, head }));
}
