import { milesBetween } from "@fourways/domain/geo";

import { findTownsByLikeness, findTownsByStart, findZip } from "./town-sql.js";

// How well a town fits what was typed, from best to worst.
export const FIT = { exact: 0, stillTyping: 1, oneTypo: 2, cutShort: 3, twoTypos: 4 };

const SHORTEST = { start: 2, typoInState: 3, typoAnywhere: 5, twoTypos: 7 };
const LONGEST_KEY = 60;
const SAME_AREA_MILES = 40;

const lettersOf = (key) => [...key].sort().join("");

export const isInArea = (town, point) => milesBetween(town, point) <= SAME_AREA_MILES;

function fitOf(town, { key, states, isGuess, isLiteral }) {
  if (town.key === key) return isGuess ? FIT.stillTyping : FIT.exact;
  if (isGuess) return undefined;

  // A name that a state follows is finished, so there a near miss beats a longer name.
  const isStart = town.key.startsWith(key);
  if (isStart && !states) return FIT.stillTyping;
  if (isLiteral) return undefined;
  if (town.edits === 1 || lettersOf(town.key) === lettersOf(key)) return FIT.oneTypo;
  if (isStart) return FIT.cutShort;
  return key.length >= SHORTEST.twoTypos ? FIT.twoTypos : undefined;
}

// "Nrth Liberty IA" is a typo in a town, sooner than a place called "Nrth" in Liberty.
const doubtOf = ({ fit, head }) => fit + (head ? FIT.oneTypo + 0.5 : 0);

/** In "Main St at Jackson", the last word names a town only if that town is close by. */
function isPlausible(town, { head, states, isSetOff }, near) {
  const isAddress = town.fit === FIT.exact && (isSetOff || /^\d+ /.test(head));
  return !near || !head || Boolean(states) || isAddress || isInArea(town, near);
}

function ranked(towns, readings, near) {
  const fitting = towns
    .map((town) => {
      const reading = readings[town.reading];
      const isStated = Boolean(reading.states);
      return { ...town, head: reading.head, isStated, fit: fitOf(town, reading) };
    })
    .filter((town) => town.fit !== undefined && isPlausible(town, readings[town.reading], near))
    .sort((a, b) => doubtOf(a) - doubtOf(b) || a.head.length - b.head.length || b.pull - a.pull);
  return fitting.filter(({ head }) => head === fitting[0].head);
}

async function findByName(db, allReadings, near, allowsTypos) {
  const readings = allReadings.filter(
    ({ key }) => key.length >= SHORTEST.start && key.length <= LONGEST_KEY,
  );
  if (readings.length === 0) return [];
  const started = await findTownsByStart(db, readings, near);
  const found = ranked(started, readings, near);

  const [best] = found;
  const isSettled = best?.fit <= FIT.stillTyping && (!best.head || /\d/.test(best.head));
  const doubtful = readings.filter(
    ({ key, states, isGuess }) =>
      !isGuess && key.length >= (states ? SHORTEST.typoInState : SHORTEST.typoAnywhere),
  );
  if (isSettled || !allowsTypos || doubtful.length === 0) return found;

  const alike = (await findTownsByLikeness(db, doubtful, near)).map((town) => ({
    ...town,
    reading: readings.indexOf(doubtful[town.reading]),
  }));
  const withTypos = ranked([...alike, ...started], readings, near);
  return withTypos[0]?.fit === FIT.exact ? found : withTypos;
}

/**
 * The towns that a locality (see text/locality) may mean, best first, each with the `head` of text
 * that came before it. A ZIP stands in, marked `isZip`, where no town agrees with it.
 */
export async function findTowns(
  db,
  { zip, townless, readings },
  near,
  { allowsTypos = true } = {},
) {
  const area = zip && (await findZip(db, zip));
  const towns = await findByName(db, readings, area || near, allowsTypos);
  if (!area) return towns;

  const agreeing = towns.find((town) => isInArea(town, area));
  if (agreeing) return [{ ...agreeing, zip }];
  const named = towns.filter(({ fit, isStated }) => fit === FIT.exact && isStated);
  return [...named, { ...area, head: townless, isZip: true }];
}
