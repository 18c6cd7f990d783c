import { splitBusiness } from "./businesses.js";
import { readLocality } from "./locality.js";

const FILLER =
  /\b(?:(?:on|off|exit|entrance)[ -]?ramp|ramp|(?:right|left) (?:shoulder|lane|side)|shoulder|median|(?:over|under)pass|i['’]?m|broke(?:n)? down|stuck|stopped|parked|about|approx(?:imately)?|just)\b/gi;
// What follows one of the first is a place that the truck is by, and one of the second a street.
const TOWN_PREPOSITIONS = "near|in|outside|around|of|between|past|before|after|by";
const STREET_PREPOSITIONS = "at|on|off|and|the|from";
// "IN" at the end is Indiana.
const SEPARATOR = new RegExp(
  String.raw`(\|+|[@&;()/]| - |\b(?:${TOWN_PREPOSITIONS}|${STREET_PREPOSITIONS}|to|towards?)\b(?=[ ,]*[^ ,.\d]))`,
  "i",
);
const TOWN_PREPOSITION = new RegExp(`^(?:${TOWN_PREPOSITIONS})$`, "i");

export const mayNameTown = ({ townless, zip }) => Boolean(townless || zip);

/**
 * Splits the `rest` of a highway location into phrases, the last first. Each has its `text` without
 * any business name, its `locality`, and `isIntroduced` if a word such as "near" comes before it.
 */
export function splitPhrases(rest) {
  // A state's code stays in its phrase, though "IN" is spelled like a preposition.
  const parts = rest
    .replace(FILLER, "|")
    .replace(/(?<=[a-z],? )IN\b|^IN(?= \|)/g, "Indiana")
    .split(SEPARATOR);
  return parts
    .flatMap((part, index) => {
      const separator = parts[index - 1] ?? "";
      const typed = part.replace(/^[ ,.:-]+|[ ,:-]+$/g, "");
      // "Toward Chicago" is not where the truck is.
      if (index % 2 === 1 || !/[\p{L}\d]/u.test(typed) || /^to/i.test(separator)) return [];

      const isIntroduced = TOWN_PREPOSITION.test(separator);
      const afterBusiness = splitBusiness(typed)?.rest;
      const texts = [afterBusiness, typed].filter(Boolean);
      // "Pilot, VA" is a truck stop in Virginia, sooner than the village of that name.
      const isBusiness = afterBusiness !== undefined && !mayNameTown(readLocality(afterBusiness));
      return texts.map((text) => ({
        text,
        isIntroduced,
        isBusiness,
        locality: readLocality(text),
      }));
    })
    .reverse();
}
