import { wordsOf } from "./words.js";

const pairs = (list) => list.split(/,\s+/).map((pair) => pair.split(" "));

const DIRECTIONS = pairs(`north n, south s, east e, west w,
  northeast ne, northwest nw, southeast se, southwest sw`);

const TYPES =
  pairs(`alley aly, avenue ave, av ave, boulevard blvd, bypass byp, circle cir, court ct,
  cove cv, crossing xing, drive dr, expressway expy, freeway fwy, highway hwy, landing lndg, lane ln,
  loop loop, parkway pkwy, pike pike, place pl, plaza plz, road rd, route rte, rt rte, square sq,
  street st, terrace ter, trail trl, turnpike tpke, way way`);

const OTHERS = pairs(`saint st, mount mt, fort ft, county co, point pt, extension ext, first 1st,
  second 2nd, third 3rd, fourth 4th, fifth 5th, sixth 6th, seventh 7th, eighth 8th, ninth 9th,
  tenth 10th`);

const SHORT = new Map([...DIRECTIONS, ...TYPES, ...OTHERS]);
const isAmong = (list) => (word) => list.some((pair) => pair.includes(word));
const isDirection = isAmong(DIRECTIONS);
export const isStreetType = isAmong(TYPES);

const HOUSE_NUMBER = /^(\d{1,7})(?:-?[a-z]|\s+1\/2)?[\s,]+(?=\S)/i;
const UNIT = /(?:\b(?:apt|suite|ste|unit|bldg|dock|door)\b\.?|#)\s*#?(?:\w*\d\w*|[a-z])$/i;

/** "West Iowa 80 Road" as `{ direction: "w", key: "iowa80", type: "rd" }`. */
export function readStreet(name) {
  const words = wordsOf(name).map((word) => SHORT.get(word) ?? word);
  const take = (index, fits) =>
    words.length > 1 && fits(words.at(index)) ? words.splice(index, 1)[0] : "";

  const after = take(-1, isDirection);
  const type = take(-1, isStreetType);
  const direction = take(0, isDirection) + after;
  return { direction, key: words.join(""), type };
}

/** A street with its house `number`, if any, past a business name before it and a unit after it. */
export function readStreetAddress(text) {
  const parts = text.split(/(?<!^\d+),/).map((part) => part.trim());
  const line = parts.find((part) => HOUSE_NUMBER.test(part)) ?? parts.at(-1);
  const number = line.match(HOUSE_NUMBER)?.[1];
  return {
    ...readStreet(line.replace(HOUSE_NUMBER, "").replace(UNIT, "")),
    number: number ? Number(number) : null,
  };
}

/** A direction or a type may be left out, but "E Main St" is never "W Main St" or "E Main Ave". */
export const couldMean = (typed, street) =>
  ["direction", "type"].every(
    (part) => !typed[part] || !street[part] || typed[part] === street[part],
  );
