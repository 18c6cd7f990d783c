import { readRouteName } from "../text/highways.js";
import { degreesIn, nameIn, pairOnTheMap, refuse, stateIn, unformatted } from "./cells.js";
import { readCsv } from "./csv-file.js";

const LAYOUT = {
  columns: {
    interstate: ["interstate", "interstate_name"],
    exit: ["exit", "exit_number", "exit_ref", "ref"],
    lat: ["lat", "latitude"],
    lon: ["lon", "lng", "longitude"],
    state: ["state"],
  },
  optional: ["state"],
};

// What a spreadsheet makes of exit "1-2", and of "1A" where it reads that as one in the morning.
const DATE_OR_TIME = /jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|\d[-/.]\d+[-/.]\d|\d:\d\d/i;

/** Exit "10-11-12" looks like a date, but lists three exits in a row. */
function isExitSequence(exit) {
  const numbers = exit.split(/[-/]/).map(Number);
  return numbers.every((number, index) => Math.abs(number - numbers[0]) === index);
}

function highwayIn(value) {
  const name = unformatted("interstate", nameIn("interstate", value));
  return readRouteName(/^[AH]?\d/.test(name) ? `I-${name}` : name)?.name ?? name;
}

/** A row for each number on the sign, since "72;73" is searched for as either. No number, no row. */
export function exitRows({ interstate, exit, lat, lon, state }) {
  if (DATE_OR_TIME.test(exit) && !isExitSequence(exit)) {
    refuse("exit", exit, "A spreadsheet made a date or time of it: format the column as text.");
  }
  if (exit.startsWith("#")) refuse("exit", exit, "Give an exit number, like 284 or 11A-B.");
  const place = {
    highway: highwayIn(interstate),
    state: state ? stateIn("state", state) : null,
    spot: `(${pairOnTheMap([degreesIn("lon", lon), degreesIn("lat", lat)])})`,
  };
  if (!/\d/.test(exit)) return [];

  // No exit reaches a thousand, so "123,124" is two of them.
  const listed = nameIn("exit", exit).replace(/ ?[;,] ?(?!0)/g, "/");
  const sign = unformatted("exit", listed).toUpperCase();
  const numbers = new Set(sign.match(/\d{1,4}/g).map(Number));
  return [...numbers].map((number) => ({ ...place, number, sign }));
}

export const readExits = (file) => readCsv(file, LAYOUT, exitRows);
