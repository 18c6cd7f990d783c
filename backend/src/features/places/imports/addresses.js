import { cellOf } from "../address-ranges.js";
import { boundsOf } from "../lines.js";
import { readStreet } from "../text/streets.js";
import { degreesIn, houseNumberIn, nameIn, pairOnTheMap, refuse, stateIn, zipIn } from "./cells.js";
import { readCsv } from "./csv-file.js";

const COLUMNS = ["from", "to", "interpolation", "street", "state", "postcode", "geometry"];
const LAYOUT = { columns: Object.fromEntries(COLUMNS.map((name) => [name, [name]])), optional: [] };

const PARITIES = ["even", "odd"];

function lineIn(geometry) {
  const [, list = ""] = geometry.match(/^LINESTRING\s*\((.+)\)$/is) ?? [];
  const pairs = list.split(",").map((pair) => pair.trim().split(/\s+/));
  if (pairs.length < 2 || pairs.some((pair) => pair.length !== 2)) {
    refuse("geometry", geometry, "Give a whole LINESTRING(lon lat,lon lat,…).");
  }
  return pairs.map((pair) => pairOnTheMap(pair.map((value) => degreesIn("geometry", value))));
}

/** The ends of a range, drawn in to its own side of the street where they are not on it. */
function numbersIn({ from, to, interpolation }) {
  const [first, last] = [houseNumberIn("from", from), houseNumberIn("to", to)];
  const side = interpolation.toLowerCase();
  if (side === "all") return { first_number: first, last_number: last, step: 1 };
  if (!PARITIES.includes(side)) refuse("interpolation", interpolation, "Give odd, even or all.");

  const inward = (end, other) => (PARITIES[end % 2] === side ? end : end + Math.sign(other - end));
  return { first_number: inward(first, last), last_number: inward(last, first), step: 2 };
}

export function addressRows(cells) {
  const line = lineIn(cells.geometry);
  // TIGER numbers some lanes that it has no name for.
  if (!cells.street) return [];

  const street = nameIn("street", cells.street);
  const [lng, lat] = line[0];
  return [
    {
      ...numbersIn(cells),
      street,
      key: readStreet(street).key,
      state: stateIn("state", cells.state),
      zip: cells.postcode ? zipIn("postcode", cells.postcode) : null,
      cell: cellOf({ lat, lng }),
      line,
      bounds: boundsOf(line),
    },
  ];
}

export const readAddresses = (file) => readCsv(file, LAYOUT, addressRows);
