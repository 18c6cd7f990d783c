import { milesBetween } from "@fourways/domain/geo";

import { mayNameTown, splitPhrases } from "../text/phrases.js";
import { FIT, findTowns } from "./find-towns.js";

const MAX_PHRASE_COUNT = 4;
const NEARBY_MILES = 25;

async function findNamedTowns(db, { locality, isBusiness, isIntroduced }, states, near) {
  if (isBusiness) return [];
  const isStated = Boolean(locality.states || locality.zip);
  // With no state, only a whole phrase can be a town: "Old Jackson" is not Jackson.
  const readings = locality.readings
    .filter(({ head, isGuess }) => !isGuess && (isStated || !head || isIntroduced))
    .map((reading) => ({ ...reading, states: reading.states ?? (isStated ? null : states) }));

  // "Near Walcot IA" is a typo for Walcott, but "under the bridge MT" is none for Bridger.
  const allowsTypos = isStated && isIntroduced;
  const towns = await findTowns(db, { ...locality, readings }, near, { allowsTypos });
  return towns.filter(
    (town) =>
      town.isZip ||
      town.fit === FIT.exact ||
      (town.isStated && !town.head && town.fit === FIT.oneTypo),
  );
}

/**
 * The `states` and `towns` that the rest of a highway `location` names, and the `townText` that
 * names them. A town `isCertain` with its state or ZIP, or close to `near`. Any other may be a
 * street or a business of the same name, and counts only if the highway data agrees with it.
 */
export async function findSurroundings(db, { road, rest, offset }, near) {
  const phrases = splitPhrases(rest).slice(0, MAX_PHRASE_COUNT);
  const typedStates = phrases.find(({ locality }) => locality.states)?.locality.states;
  const states = typedStates ?? (road?.state ? [road.state] : null);
  const isNearby = (town) =>
    near && milesBetween(town, near) <= NEARBY_MILES + (offset?.miles ?? 0);

  for (const phrase of phrases) {
    const { locality, isIntroduced, text } = phrase;
    if (!mayNameTown(locality)) continue;
    const found = await findNamedTowns(db, phrase, states, near);
    if (found.length === 0) continue;

    const isStated = (town) => town.zip || (town.isStated && (locality.states || isIntroduced));
    const towns = found
      .map((town) => ({
        ...town,
        isIntroduced,
        isCertain: Boolean(isStated(town) || isNearby(town)),
      }))
      .sort((a, b) => Boolean(isNearby(b)) - Boolean(isNearby(a)));
    const townText = text.slice(found[0].head.length).replace(/^[ ,]+/, "");
    // In "Fort Washington", what was read as a state is part of the name.
    const isStateInName = locality.states && !found[0].isStated && !found[0].isZip;
    return { states: isStateInName ? null : states, towns, townText };
  }
  return { states, towns: [], townText: phrases.find(({ locality }) => !locality.townless)?.text };
}
