import { readFileSync } from "node:fs";

import { parse } from "csv-parse/sync";
import * as fc from "fast-check";

const CENSUS_FILE = new URL("../../backend/data/census-places-2022.csv", import.meta.url);

const TYPOS = [
  (name, at) => name.slice(0, at) + name.slice(at + 1),
  (name, at, letter) => name.slice(0, at) + letter + name.slice(at),
  (name, at, letter) => name.slice(0, at) + letter + name.slice(at + 1),
  (name, at) => name.slice(0, at) + name.slice(at + 1, at + 2) + name[at] + name.slice(at + 2),
];

/** Random Census places, each also `mistyped` by one dropped, added, wrong or swapped letter. */
export function sampleCensusPlaces(count, seed) {
  const rows = parse(readFileSync(CENSUS_FILE), { columns: true });
  const draws = fc.tuple(fc.nat(rows.length - 1), fc.constantFrom(...TYPOS), fc.nat(), fc.nat(25));

  return fc
    .sample(draws, { numRuns: count, seed, unbiased: true })
    .map(([row, typo, at, letter]) => {
      const { NAME, USPS, INTPTLAT, INTPTLONG } = rows[row];
      const name = NAME.replace(/( [a-z()]+| CDP)+$/, "");
      return {
        name,
        mistyped: typo(name, at % name.length, String.fromCharCode(97 + letter)),
        state: USPS,
        lat: Number(INTPTLAT),
        lng: Number(INTPTLONG),
      };
    });
}

const spelling = new Intl.Collator("en", { sensitivity: "base", ignorePunctuation: true });
const abridged = (name) => name.replace(/\bSaint(e?) /, "St$1 ");

/** Whether a match is a place of that name in that state, however the sources punctuate it. */
export const isPlace = (match, { name, state }) =>
  Boolean(match) && spelling.compare(abridged(match.address), abridged(`${name}, ${state}`)) === 0;
